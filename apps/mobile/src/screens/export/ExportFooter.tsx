import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { spacing, useColors } from '../../theme';
import { formatFileSize } from '../../utils/formatFileSize';
import { useExportDownload } from './useExportDownload';

export default function ExportFooter({ fileName }: { fileName: string }) {
  const colors = useColors();
  const { download, startDownload, cancelDownload, shareFile } =
    useExportDownload(fileName);

  if (download.status === 'completed') {
    const { file } = download;
    return (
      <>
        <Banner
          message={`Your export is ready (${formatFileSize(file.size)}). Anyone who has the file can read it.`}
        />
        <Button
          icon={Share}
          label="Save or send the file"
          onPress={() => shareFile(file)}
        />
      </>
    );
  }

  return (
    <>
      {download.status === 'failed' && (
        <Banner
          tone="error"
          message="The export couldn't be downloaded. Check your connection and free space, then try again."
        />
      )}
      {download.status === 'running' ? (
        <>
          <View accessible style={styles.progress}>
            <ActivityIndicator color={colors.primary} />
            <Text color="textMuted">
              Downloading… {formatFileSize(download.byteCount)}
            </Text>
          </View>
          <Button variant="outlined" label="Cancel" onPress={cancelDownload} />
        </>
      ) : (
        <Button
          icon={Download}
          label="Export my saves"
          onPress={() => void startDownload()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
