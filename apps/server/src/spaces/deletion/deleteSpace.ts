import type { Transaction } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { requireManagedSpace } from '../access';
import { purgeSpaceJob } from './jobs';
import { deleteMembersAndInvites } from './queries';

/** Ends everyone's access to the Space, and leaves its content to a job. */
export async function deleteSpace(
  transaction: Transaction,
  userId: string,
  spaceId: string,
): Promise<void> {
  await requireManagedSpace(transaction, userId, spaceId);
  await deleteMembersAndInvites(transaction, spaceId);
  await enqueueJob(transaction, purgeSpaceJob, { spaceId });
}
