import { nanoid } from '@reduxjs/toolkit';
import type { ItemSummary } from '@tuckaway/contract';
import { api } from '../api/baseApi';
import { toRequestError } from '../api/requestError';
import {
  putOperations,
  removeOperations,
  selectQueuedEdit,
  type EditOperation,
  type UpdateOperation,
} from '../offline/outbox';
import { createOperation } from '../offline/outboxActions';
import { showSnackbar } from '../store/snackbar';
import type { AppThunk } from '../store/types';
import { formatCount } from '../utils/formatCount';

/** Shows a like or a move at once, and sends it when the API is reachable. */
export function updateItems(
  items: ItemSummary[],
  changes: UpdateOperation['changes'],
): AppThunk {
  return dispatch => {
    const operations = items.map(({ id }) =>
      dispatch(createOperation({ type: 'update', itemId: id, changes })),
    );
    dispatch(putOperations(operations));
  };
}

export function updateItem(
  item: ItemSummary,
  changes: UpdateOperation['changes'],
): AppThunk {
  return updateItems([item], changes);
}

/**
 * Shows `changes` at once. They merge into the item's unsent edit, so that a
 * retry of the older text cannot overwrite the newer.
 */
export function editItem(
  item: ItemSummary,
  changes: EditOperation['changes'],
): AppThunk {
  return (dispatch, getState) => {
    const unsentEdit = selectQueuedEdit(getState(), item.id);
    const operation = dispatch(
      createOperation({
        id: `edit-${item.id}`,
        type: 'edit',
        itemId: item.id,
        itemTitle: changes.title ?? item.title,
        changes: { ...unsentEdit?.changes, ...changes },
        failure: null,
      }),
    );
    dispatch(putOperations([operation]));
  };
}

/** Hides `items` at once. The requests are sent when Undo is no longer offered. */
export function deleteItems(items: Pick<ItemSummary, 'id'>[]): AppThunk {
  return dispatch => {
    const snackbarId = nanoid();
    const operations = items.map(({ id }) =>
      dispatch(createOperation({ type: 'delete', itemId: id, snackbarId })),
    );
    const text =
      items.length === 1
        ? 'Deleted'
        : `${formatCount(items.length, 'item')} deleted`;
    const action = { label: 'Undo', dispatches: removeOperations(operations) };
    dispatch(showSnackbar({ text, action }, snackbarId));
    dispatch(putOperations(operations));
  };
}

export function deleteItem(item: Pick<ItemSummary, 'id'>): AppThunk {
  return deleteItems([item]);
}

/** Runs the pipeline again for an item whose status is `failed`. */
export function retryItem(item: ItemSummary): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    try {
      await httpClient.post(`/v1/items/${item.id}/retry`);
      dispatch(api.util.invalidateTags(['items']));
    } catch (error) {
      dispatch(showSnackbar({ text: toRequestError(error).message }));
    }
  };
}
