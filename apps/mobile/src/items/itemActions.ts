import { nanoid } from '@reduxjs/toolkit';
import type { ItemSummary, UpdateItemRequest } from '@tuckaway/contract';
import { api } from '../api/baseApi';
import { toRequestError } from '../api/requestError';
import { putOperations, removeOperations } from '../offline/outbox';
import { createOperation } from '../offline/outboxActions';
import { showSnackbar } from '../store/snackbar';
import type { AppThunk } from '../store/types';
import { formatCount } from '../utils/formatCount';

/** Shows `changes` at once and sends them when the API is reachable. */
export function updateItem(
  item: ItemSummary,
  changes: UpdateItemRequest,
): AppThunk {
  return dispatch => {
    const operation = dispatch(
      createOperation({ type: 'update', itemId: item.id, changes }),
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
