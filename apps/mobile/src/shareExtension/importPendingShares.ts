import { splitShareIntoSaves } from '@tuckaway/contract';
import { toRequestError } from '../api/requestError';
import type { PendingShare, ShareExtension } from '../device/shareExtension';
import { saveItem } from '../offline/saveItem';
import { selectSession } from '../session/session';
import { showSnackbar } from '../store/snackbar';
import type { AppThunk } from '../store/types';

/** Resolves to `false` when the share belongs to an account that is not signed in. */
function queueShare(share: PendingShare): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    for (const save of splitShareIntoSaves(share)) {
      const userId = selectSession(getState())?.userId;
      if (!userId || (share.userId ?? userId) !== userId) return false;
      await dispatch(saveItem({ ...save, file: share.file ?? undefined }));
    }
    return true;
  };
}

/**
 * Moves the extension's unsent shares into the save queue. A share is deleted
 * only after it is queued; importing it again repeats the same save ids.
 */
export function importPendingShares(
  shareExtension: ShareExtension,
): AppThunk<Promise<void>> {
  return async dispatch => {
    for (const share of await shareExtension.listPendingShares()) {
      try {
        const isQueued = await dispatch(queueShare(share));
        if (isQueued) await shareExtension.deletePendingShare(share.id);
      } catch (error) {
        dispatch(showSnackbar({ text: toRequestError(error).message }));
      }
    }
  };
}
