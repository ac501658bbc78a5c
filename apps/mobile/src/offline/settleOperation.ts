import { describeRoutingRule, isRefusal, type Item } from '@tuckaway/contract';
import { api } from '../api/baseApi';
import type { RequestError } from '../api/requestError';
import { cacheCategoryChange } from '../store/accountCache';
import {
  adoptItemId,
  cacheItemDetail,
  removeCachedItem,
} from '../store/itemCache';
import { showSnackbar } from '../store/snackbar';
import type { AppThunk, RootState } from '../store/types';
import {
  hasContent,
  putOperations,
  removeOperations,
  selectOperations,
  type Operation,
} from './outbox';
import type { OperationResult } from './sendOperation';

function selectItemOperations(state: RootState, itemId: string): Operation[] {
  return selectOperations(state).filter(
    operation => operation.itemId === itemId,
  );
}

/** False when a newer edit replaced `operation` during its request. */
function isInOutbox(state: RootState, operation: Operation): boolean {
  return selectOperations(state).includes(operation);
}

/**
 * Points a duplicate save's later likes at the existing item. A deletion keeps
 * the save's id: the user removed the new save, not the item they already had.
 */
function adoptExistingItem(saveId: string, itemId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(adoptItemId({ saveId, itemId }));
    for (const operation of selectItemOperations(getState(), saveId)) {
      if (operation.type === 'update')
        dispatch(putOperations([{ ...operation, itemId }]));
    }
  };
}

/** `item` is `null` after a deletion. */
function cacheConfirmedItem(itemId: string, item: Item | null): AppThunk {
  return (dispatch, getState) => {
    const cachedItem = getState().itemCache.summaries[itemId];
    if (cachedItem) {
      // A refetch overtook the reply, and no later one would correct it.
      if (item && item.updatedAt < cachedItem.updatedAt) return;
      dispatch(
        cacheCategoryChange({
          fromCategoryId: cachedItem.categoryId,
          toCategoryId: item?.categoryId ?? null,
        }),
      );
    }
    dispatch(
      item
        ? cacheItemDetail({ item, requestedAt: performance.now() })
        : removeCachedItem(itemId),
    );
  };
}

/** Moves an operation that the server accepted from the outbox into the cache. */
export function confirmOperation(
  operation: Operation,
  { item, isDuplicate, learnedRule }: OperationResult,
): AppThunk {
  return (dispatch, getState) => {
    const { itemId } = operation;
    dispatch(cacheConfirmedItem(itemId, item));
    if (!item) {
      dispatch(removeOperations(selectItemOperations(getState(), itemId)));
      return;
    }

    if (item.id !== itemId) dispatch(adoptExistingItem(itemId, item.id));
    if (isInOutbox(getState(), operation))
      dispatch(removeOperations([operation]));
    if (isDuplicate) dispatch(showSnackbar({ text: 'Already saved' }));
    if (learnedRule) {
      const text = `Got it. ${describeRoutingRule(learnedRule)}.`;
      dispatch(showSnackbar({ text }));
    }
  };
}

/** Keeps a failed save or edit visible with its reason; rolls any other operation back. */
export function failOperation(
  operation: Operation,
  failure: RequestError,
): AppThunk {
  return (dispatch, getState) => {
    if (!isInOutbox(getState(), operation)) return;
    if (hasContent(operation)) {
      dispatch(putOperations([{ ...operation, failure }]));
      return;
    }

    dispatch(removeOperations([operation]));
    dispatch(api.util.invalidateTags(['items']));
    const summary =
      operation.type === 'delete'
        ? "Couldn't delete that."
        : "Couldn't save that change.";
    dispatch(
      showSnackbar({
        text: `${summary} ${failure.message}`,
        action: isRefusal(failure)
          ? undefined
          : { label: 'Retry', dispatches: putOperations([operation]) },
      }),
    );
  };
}
