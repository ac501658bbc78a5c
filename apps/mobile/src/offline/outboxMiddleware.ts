import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { StoreDependencies } from '../store/dependencies';
import { putOperations, removeOperations } from './outbox';

/** Mirrors changes of the outbox to disk. */
export function createOutboxMiddleware({
  outboxStorage,
  services,
}: StoreDependencies) {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    actionCreator: putOperations,
    async effect({ payload: operations }) {
      await Promise.all(operations.map(outboxStorage.writeOperation));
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
