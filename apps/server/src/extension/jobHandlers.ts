import type { Database } from '../db/database';
import { createJobHandler, defineJob, type JobHandler } from '../jobs/job';
import type { Clock } from '../time/clock';
import { deleteExpiredPairingCodes } from './queries';

const deleteExpiredPairingCodesJob = defineJob({
  name: 'delete_expired_pairing_codes',
  pool: 'background',
  maxAttempts: 3,
  schedule: '30 * * * *',
});

export function createExtensionJobHandlers({
  database,
  clock,
}: {
  database: Database;
  clock: Clock;
}): JobHandler[] {
  return [
    createJobHandler(deleteExpiredPairingCodesJob, () =>
      deleteExpiredPairingCodes(database, clock.getCurrentTime()),
    ),
  ];
}
