import type { ExportSummary } from '@tuckaway/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Globe from 'lucide-react-native/icons/globe';
import Images from 'lucide-react-native/icons/images';
import Card from '../../components/Card';
import Footnote from '../../components/Footnote';
import InfoRow from '../../components/InfoRow';
import ScreenIntroduction from '../../components/ScreenIntroduction';
import { formatCount } from '../../utils/formatCount';
import { formatFileSize } from '../../utils/formatFileSize';

export default function ExportContents({
  summary: { itemCount, fileCount, fileByteCount },
  exceedsImportLimits,
}: {
  summary: ExportSummary;
  exceedsImportLimits: boolean;
}) {
  return (
    <>
      <ScreenIntroduction>
        Download everything you saved as one ZIP file.
      </ScreenIntroduction>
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
      <Footnote>
        Reminders, sorting rules and other people's saves aren't in the file.
        {!exceedsImportLimits &&
          ' You can import it into any Tuckaway account.'}
      </Footnote>
    </>
  );
}
