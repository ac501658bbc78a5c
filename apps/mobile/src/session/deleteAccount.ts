import type { DeleteAccountRequest } from '@tuckaway/contract';
import type { ShareExtension } from '../device/shareExtension';
import { deleteDrafts } from '../drafts/useStoredDraft';
import { removeOperations } from '../offline/outbox';
import { showSnackbar } from '../store/snackbar';
import type { AppThunk } from '../store/types';
import { selectSession } from './session';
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

/** Deletes the account on the server, then what even a sign-out keeps on the device. */
export function deleteAccount(
  request: DeleteAccountRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient, services }) => {
    const userId = selectSession(getState())?.userId;
    if (!userId) return;

    // Not a mutation: another request's 401 can end the session first, which would abort it.
    await httpClient.delete('/v1/me', { data: request });

    await dispatch(endSession());
    await Promise.allSettled([
      dispatch(deleteOutbox(userId)),
      deleteDrafts(userId),
      deletePendingShares(services.shareExtension, userId),
    ]);
    dispatch(showSnackbar({ text: 'Your account was deleted.' }));
  };
}
