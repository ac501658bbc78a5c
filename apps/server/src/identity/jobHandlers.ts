import { createJobHandler, type JobHandler } from '../jobs/job';
import type { IdentityDependencies } from './dependencies';
import { decryptGrant } from './grantEncryption';
import { revokeAppleGrantJob } from './jobs';
import { requireClient } from './providers/identityClients';

export function createIdentityJobHandlers({
  config,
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
  ];
}
