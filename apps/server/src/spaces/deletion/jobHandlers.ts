import type { Database } from '../../db/database';
import { createJobHandler, enqueueJob, type JobHandler } from '../../jobs/job';
import { purgeSpaceJob } from './jobs';
import { purgeSpaceBatch } from './purgeSpaceBatch';

export function createSpaceDeletionJobHandlers({
  database,
}: {
  database: Database;
}): JobHandler[] {
  return [
    createJobHandler(purgeSpaceJob, ({ spaceId }) =>
      database.runTransaction(async transaction => {
        const { isComplete } = await purgeSpaceBatch(transaction, spaceId);
        if (!isComplete)
          await enqueueJob(transaction, purgeSpaceJob, { spaceId });
      }),
    ),
  ];
}
