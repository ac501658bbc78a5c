import type { Database } from '../db/database';
import { createJobHandler, type JobHandler } from '../jobs/job';
import { purgeAccountJob } from './jobs';
import { purgeAccount } from './purgeAccount';

export function createAccountDeletionJobHandlers({
  database,
}: {
  database: Database;
}): JobHandler[] {
  return [
    createJobHandler(purgeAccountJob, ({ userId }) =>
      purgeAccount(database, userId),
    ),
  ];
}
