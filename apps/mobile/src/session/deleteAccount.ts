import type { DeleteAccountRequest } from '@tuckaway/contract';
import type { ShareExtension } from '../device/shareExtension';
import { deleteDrafts } from '../drafts/useStoredDraft';
import { removeOperations } from '../offline/outbox';
import { showSnackbar } from '../store/snackbar';
import type { AppThunk } from '../store/types';
import {
  markDeletionPending,
  selectIsDeletionPending,
  selectSession,
} from './session';
import { endSession } from './sessionActions';

function deleteOutbox(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { outboxStorage }) => {
    dispatch(removeOperations(await outboxStorage.readOperations(userId)));
  };
}

async function deletePendingShares(
  shareExtension: ShareExtension | null,
  userId: string,
): Promise<void> {
  if (!shareExtension) return;
  for (const share of await shareExtension.listPendingShares()) {
    if (share.userId === userId) {
      await shareExtension.deletePendingShare(share.id);
    }
  }
}

/** Signs out, and deletes what even a sign-out keeps on the device. */
export function finishAccountDeletion(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const userId = selectSession(getState())?.userId;
    if (!userId) return;

    await dispatch(endSession());
    await Promise.allSettled([
      dispatch(deleteOutbox(userId)),
      deleteDrafts(userId),
      deletePendingShares(services.shareExtension, userId),
    ]);
    dispatch(showSnackbar({ text: 'Your account was deleted.' }));
  };
}

/** If the response is lost, the session's next 401 confirms the deletion instead. */
export function deleteAccount(
  request: DeleteAccountRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    // Proves that the session is valid, so that a later 401 cannot mean its expiry.
    await httpClient.get('/v1/me');
    dispatch(markDeletionPending());
    await httpClient.delete('/v1/me', { data: request });
    // Another request's 401 may have finished the deletion already.
    if (selectIsDeletionPending(getState()))
      await dispatch(finishAccountDeletion());
  };
}
