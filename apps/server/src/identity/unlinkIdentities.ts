import type { Transaction } from '../db/database';
import { enqueueJob } from '../jobs/job';
import { deleteIdentities } from './identityQueries';
import { revokeAppleGrantJob } from './jobs';

/** Each revocation is a job of its own, so that an outage at Apple delays nothing else. */
export async function unlinkIdentities(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const identities = await deleteIdentities(transaction, userId);
  for (const { encryptedGrant } of identities) {
    if (encryptedGrant) {
      await enqueueJob(transaction, revokeAppleGrantJob, { encryptedGrant });
    }
  }
}
