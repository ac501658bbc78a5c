import type { RequestError } from '../api/requestError';
import { selectSession } from '../session/session';
import { showSnackbar } from '../store/snackbar';
import type { AppThunk } from '../store/types';
import {
  addStoredOperations,
  hasContent,
  putOperations,
  selectOperations,
  type ContentOperation,
  type OperationIdentity,
  type SaveOperation,
} from './outbox';

/** Assigns `fields` to the signed-in account and to the end of its outbox. */
export function createOperation<const Fields>(
  fields: Fields,
): AppThunk<OperationIdentity & Fields> {
  return (_dispatch, getState, { outboxStorage }) => {
    const session = selectSession(getState());
    if (!session) throw new Error('An outbox operation requires a session.');
    return { ...outboxStorage.createIdentity(session.userId), ...fields };
  };
}

/** Reads the signed-in account's operations from disk. */
export function loadOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { outboxStorage }) => {
    const session = selectSession(getState());
    if (!session) return;
    try {
      const operations = await outboxStorage.readOperations(session.userId);
      if (selectSession(getState()) === session)
        dispatch(addStoredOperations(operations));
    } catch {
      dispatch(
        showSnackbar({
          text: "Couldn't read your queued saves. Restart Tuckaway to send them.",
        }),
      );
    }
  };
}

export function retryOperation(operation: ContentOperation) {
  return putOperations([{ ...operation, failure: null }]);
}

export function retrySaveInPersonalSpace(save: SaveOperation) {
  return retryOperation({
    ...save,
    request: { ...save.request, spaceId: undefined },
  });
}

export function retryFailedOperations(
  shouldRetry: (failure: RequestError) => boolean,
): AppThunk {
  return (dispatch, getState) => {
    for (const operation of selectOperations(getState())) {
      if (!hasContent(operation) || !operation.failure) continue;
      if (shouldRetry(operation.failure)) dispatch(retryOperation(operation));
    }
  };
}
