import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { StoreDependencies } from '../store/dependencies';
import { showSnackbar } from '../store/snackbar';
import { putOperations, removeOperations } from './outbox';

/** Mirrors changes of the outbox to disk. */
export function createOutboxMiddleware({
  outboxStorage,
  services,
}: StoreDependencies) {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    actionCreator: putOperations,
    async effect({ payload: operations }, { dispatch }) {
      try {
        await Promise.all(operations.map(outboxStorage.writeOperation));
      } catch {
        dispatch(
          showSnackbar({
            text: "Couldn't store that change on your phone. Keep Tuckaway open and online to send it.",
          }),
        );
      }
    },
  });

  startListening({
    actionCreator: removeOperations,
    async effect({ payload: operations }) {
      for (const operation of operations) {
        // In this order, a crash cannot leave a save without its file.
        await outboxStorage.deleteOperation(operation);
        if (operation.type === 'save' && operation.file) {
          await services.files.deleteQueuedFile(operation.itemId);
        }
      }
    },
  });

  return middleware;
}
