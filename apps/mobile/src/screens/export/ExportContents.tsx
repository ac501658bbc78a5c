import type { ExportSummary } from '@tuckaway/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Globe from 'lucide-react-native/icons/globe';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import InfoRow from '../../components/InfoRow';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { formatFileSize } from '../../utils/formatFileSize';

export default function ExportContents({
  summary: { itemCount, fileCount, fileByteCount },
}: {
  summary: ExportSummary;
}) {
  return (
    <>
      <SectionHeader title="One ZIP file with" />
      <Card isPadded={false}>
        <InfoRow
          icon={Bookmark}
          tint="orange"
          title={formatCount(itemCount, 'save')}
          subtitle="With their categories, tags, likes, dates and text."
        />
        {fileCount > 0 && (
          <InfoRow
            icon={Images}
            tint="purple"
            title={`${formatCount(fileCount, 'file')} · ${formatFileSize(fileByteCount)}`}
            subtitle="Your original photos, screenshots and documents."
          />
        )}
        <InfoRow
          icon={Globe}
          tint="blue"
          title="Your links as bookmarks"
          subtitle="For a browser or another bookmark app."
        />
      </Card>
      <Text variant="secondary" color="textMuted" style={styles.footnote}>
        You can import the file into any Tuckaway account. Reminders, sorting
        rules and other people's saves aren't in it.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { padding: spacing.xs },
});
