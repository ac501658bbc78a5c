import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import { useModal } from '../../components/useModal';
import { spacing } from '../../theme';

interface Props {
  hasText: boolean;
  isPreviewing: boolean;
  isSaving: boolean;
  onTogglePreview: () => void;
  onDiscard: () => void;
  onSave: () => void;
}

export default function NoteActions({
  hasText,
  isPreviewing,
  isSaving,
  onTogglePreview,
  onDiscard,
  onSave,
}: Props) {
  const discardDialog = useModal();

  return (
    <View style={styles.actions}>
      <IconButton
        icon={Trash2}
        size={20}
        color="textMuted"
        label="Discard draft"
        isDisabled={!hasText}
        onPress={discardDialog.open}
      />
      <Button
        variant="text"
        icon={isPreviewing ? Pencil : Eye}
        label={isPreviewing ? 'Edit' : 'Preview'}
        isDisabled={!hasText}
        onPress={onTogglePreview}
      />
      <Button
        label="Save"
        isDisabled={!hasText}
        isLoading={isSaving}
        onPress={onSave}
        style={styles.save}
      />
      <ConfirmDialog
        modal={discardDialog}
        title="Discard this draft?"
        message="What you typed here hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={onDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  save: { minWidth: '44%', marginLeft: 'auto' },
});
