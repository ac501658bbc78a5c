import { showSnackbar } from '../store/snackbar';
import type { AppThunk } from '../store/types';
import { finishAccountDeletion } from './deleteAccount';
import { selectIsDeletionPending } from './session';
import { endSession } from './sessionActions';

/** Ends a session that the server no longer accepts. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsDeletionPending(getState())) {
      await dispatch(finishAccountDeletion());
      return;
    }
    await dispatch(endSession());
    dispatch(
      showSnackbar({ text: 'You were signed out. Sign in again to continue.' }),
    );
  };
}
