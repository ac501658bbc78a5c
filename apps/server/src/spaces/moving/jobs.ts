import { defineJob } from '../../jobs/job';

export const sortMovedItemJob = defineJob<{ itemId: string }>({
  name: 'sort_moved_item',
  pool: 'pipeline',
  maxAttempts: 3,
});
