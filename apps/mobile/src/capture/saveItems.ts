import { saveItem, type NewSave } from '../offline/saveItem';
import type { AppThunk } from '../store/types';

/** Queues `saves` in order and resolves to their item ids. A rejection keeps the earlier ones. */
export function saveItems(saves: NewSave[]): AppThunk<Promise<Set<string>>> {
  return async dispatch => {
    const itemIds = new Set<string>();
    for (const save of saves) itemIds.add(await dispatch(saveItem(save)));
    return itemIds;
  };
}
