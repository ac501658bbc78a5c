import { createSelector } from '@reduxjs/toolkit';
import { selectIsOffline } from '../store/connection';
import { selectSnackbar } from '../store/snackbar';
import { hasContent, selectOperations, type Operation } from './outbox';

/** Returns the oldest operation that can be sent now. */
export const selectNextOperation = createSelector(
  [selectOperations, selectSnackbar, selectIsOffline],
  (operations, snackbar, isOffline): Operation | undefined => {
    if (isOffline) return undefined;

    const suspendedItemIds = new Set(
      operations
        .filter(
          operation =>
            operation.type === 'delete' ||
            (operation.type === 'save' && operation.failure),
        )
        .map(({ itemId }) => itemId),
    );
    return operations.find(operation => {
      if (operation.type === 'delete')
        return operation.snackbarId !== snackbar?.id;
      if (hasContent(operation) && operation.failure) return false;
      return !suspendedItemIds.has(operation.itemId);
    });
  },
);
