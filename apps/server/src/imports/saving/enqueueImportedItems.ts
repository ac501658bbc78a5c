import type { Transaction } from '../../db/database';
import {
  enqueueItemProcessing,
  enqueueRestoredItem,
} from '../../pipeline/jobs';
import { listItemStatuses } from './batchQueries';

/** An item that is not `processing` was restored from an export, and needs only some steps. */
export async function enqueueImportedItems(
  transaction: Transaction,
  itemIds: string[],
): Promise<void> {
  for (const { id, creatorId, status } of await listItemStatuses(
    transaction,
    itemIds,
  )) {
    if (status === 'processing') {
      await enqueueItemProcessing(transaction, {
        id,
        creatorId,
        savedVia: 'import',
      });
    } else {
      await enqueueRestoredItem(transaction, id);
    }
  }
}
