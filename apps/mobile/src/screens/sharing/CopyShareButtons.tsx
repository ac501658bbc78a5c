import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { spacing } from '../../theme';

interface Props {
  onCopy: () => void;
  onShare: () => void;
  isDisabled?: boolean;
}

export default function CopyShareButtons({
  onCopy,
  onShare,
  isDisabled,
}: Props) {
  return (
    <View style={styles.buttons}>
      <Button
        variant="tonal"
        icon={Copy}
        label="Copy"
        isDisabled={isDisabled}
        onPress={onCopy}
        style={styles.button}
      />
      <Button
        icon={Share2}
        label="Share"
        isDisabled={isDisabled}
        onPress={onShare}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
