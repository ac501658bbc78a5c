import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import ProgressBar from '../components/ProgressBar';
import Text from '../components/Text';
import { selectOperations } from '../offline/outbox';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/types';
import { spacing } from '../theme';
import { formatCount } from '../utils/formatCount';

function selectUnsentFileCount(state: RootState): number {
  return selectOperations(state).filter(
    operation =>
      operation.type === 'save' && operation.file && !operation.failure,
  ).length;
}

/** Shows the running upload. It draws nothing while there is none. */
export default function UploadProgress({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const upload = useAppSelector(state => state.outbox.upload);
  const fileCount = useAppSelector(selectUnsentFileCount);

  if (!upload) return null;

  const label = `Uploading ${formatCount(fileCount, 'file')}`;
  return (
    <View style={[styles.progress, style]}>
      <Text aria-hidden variant="captionStrong" numberOfLines={1}>
        {label}
      </Text>
      <ProgressBar label={label} value={upload.fraction} max={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
