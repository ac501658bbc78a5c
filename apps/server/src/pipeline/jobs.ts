import type { Item } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import { defineJob, enqueueJob } from '../jobs/job';

export const processItemJob = defineJob<{ itemId: string }>({
  name: 'process_item',
  pool: 'pipeline',
  maxAttempts: 5,
});

export function enqueueItemProcessing(
  queryable: Queryable,
  item: Item,
): Promise<void> {
  return enqueueJob(queryable, processItemJob, { itemId: item.id });
}
