import { createItemRequestSchema } from '@tuckaway/contract';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';
import { spacing } from '../../theme';
import AddScreenFrame from './AddScreenFrame';
import NoteActions from './NoteActions';
import NoteEditor from './NoteEditor';
import NotePreview from './NotePreview';
import { EMPTY_DRAFT, hasDraftText, useNoteDraft } from './useNoteDraft';
import { useSubmission } from './useSubmission';

const noteSchema = createItemRequestSchema.pick({ title: true, body: true });

export default function AddNoteScreen({
  navigation,
  route,
}: RootScreenProps<'AddNote'>) {
  const dispatch = useAppDispatch();
  const submission = useSubmission(route.params.spaceId);
  const { draft, isStored, updateDraft } = useNoteDraft();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [lengthError, setLengthError] = useState<string>();
  const hasText = draft !== undefined && hasDraftText(draft);
  const hasUnsavedText = hasText && submission.isEditing;

  useEffect(() => {
    if (!hasUnsavedText || !isStored) return;
    return navigation.addListener('beforeRemove', () =>
      dispatch(showSnackbar({ text: 'Draft kept for later' })),
    );
  }, [dispatch, navigation, hasUnsavedText, isStored]);

  function clearDraft() {
    updateDraft(EMPTY_DRAFT);
    setIsPreviewing(false);
    setLengthError(undefined);
  }

  async function saveNote() {
    const { data: note, error } = noteSchema.safeParse(draft);
    const issue = error?.issues[0];
    const fieldName = issue?.path[0] === 'title' ? 'title' : 'note';
    setLengthError(issue && `The ${fieldName} is too long. ${issue.message}`);
    if (!note) return;

    const isSaved = await submission.submitContent({ kind: 'note', ...note });
    if (isSaved) updateDraft(EMPTY_DRAFT);
  }

  return (
    <AddScreenFrame
      title="Note"
      submission={submission}
      isScrollable={false}
      footer={
        <>
          {lengthError ? <Banner tone="error" message={lengthError} /> : null}
          <NoteActions
            hasText={hasText}
            isPreviewing={isPreviewing}
            isSaving={!submission.isEditing}
            onTogglePreview={() => setIsPreviewing(!isPreviewing)}
            onDiscard={clearDraft}
            onSave={() => void saveNote()}
          />
        </>
      }
    >
      <Card isPadded={false} style={styles.page}>
        {draft && isPreviewing && <NotePreview draft={draft} />}
        {draft && !isPreviewing && (
          <NoteEditor draft={draft} onChange={updateDraft} />
        )}
      </Card>
      <DiscardChangesDialog hasChanges={hasUnsavedText && !isStored} />
    </AddScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginTop: spacing.xs, marginHorizontal: spacing.lg },
});
