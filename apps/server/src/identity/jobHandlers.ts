import { createJobHandler, type JobHandler } from '../jobs/job';
import type { IdentityDependencies } from './dependencies';
import { decryptGrant } from './grantEncryption';
import { deleteExpiredSignInsJob, revokeAppleGrantJob } from './jobs';
import { requireClient } from './providers/identityClients';
import { deleteExpiredSignIns } from './signInQueries';

export function createIdentityJobHandlers({
  config,
  database,
  clock,
  logger,
  identityClients,
}: IdentityDependencies): JobHandler[] {
  return [
    createJobHandler(
      revokeAppleGrantJob,
      async ({ encryptedGrant }, { isLastAttempt }) => {
        try {
          await requireClient(identityClients, 'apple').revokeGrant(
            await decryptGrant(config.encryptionKey, encryptedGrant),
          );
        } catch (error) {
          if (!isLastAttempt) throw error;
          // A job that fails its last attempt would stay in the database, with the token.
          logger.error({ err: error }, "Revoking Apple's token failed");
        }
      },
    ),
    createJobHandler(deleteExpiredSignInsJob, () =>
      deleteExpiredSignIns(database, clock.getCurrentTime()),
    ),
  ];
}
