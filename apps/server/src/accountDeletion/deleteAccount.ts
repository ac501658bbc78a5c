import { lockUser } from '../account/queries';
import type { Transaction } from '../db/database';
import { unlinkIdentities } from '../identity/unlinkIdentities';
import { enqueueJob } from '../jobs/job';
import { leaveAllSpaces } from '../spaces/leaveSpace';
import { purgeAccountJob } from './jobs';
import {
  deleteCredentials,
  deleteShareLinksToItems,
  lockAffectedSpaces,
  markUserDeleted,
} from './queries';

/** Ends every kind of access to the account, and leaves its content to a job. */
export async function deleteAccount(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const user = await lockUser(transaction, userId);
  // A concurrent request has deleted the account.
  if (!user) return;
  await lockAffectedSpaces(transaction, userId);

  // Deleting a membership also deletes the user's share links and reminders in that Space.
  await leaveAllSpaces(transaction, userId);

  await deleteShareLinksToItems(transaction, userId);
  await deleteCredentials(transaction, user);
  await unlinkIdentities(transaction, userId);
  await markUserDeleted(transaction, userId, now);
  await enqueueJob(transaction, purgeAccountJob, { userId });
}
