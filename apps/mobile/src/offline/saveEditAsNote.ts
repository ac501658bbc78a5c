import { toRequestError } from '../api/requestError';
import { showSnackbar } from '../store/snackbar';
import type { AppThunk } from '../store/types';
import { removeOperations, type EditOperation } from './outbox';
import { saveItem } from './saveItem';

/** Replaces an edit that the server refuses with a new note in the Personal Space. */
export function saveEditAsNote(edit: EditOperation): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { body, tags } = edit.changes;
    try {
      await dispatch(
        saveItem({
          id: services.randomIds.createId(),
          kind: 'note',
          savedVia: 'manual',
          title: edit.itemTitle,
          body: [body, tags?.join(', ')].filter(Boolean).join('\n\n'),
        }),
      );
      dispatch(removeOperations([edit]));
      dispatch(showSnackbar({ text: 'Kept as a new note in Personal' }));
    } catch (error) {
      dispatch(showSnackbar({ text: toRequestError(error).message }));
    }
  };
}
