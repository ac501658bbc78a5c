import pluralize from 'pluralize';
import type { UserRecord } from '../../account/user';
import type { Transaction } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { getUsage } from '../../usage/usage';
import { countNewEntries } from './queries';

/** Duplicates and invalid entries cost nothing. The user's other running imports have a prior claim. */
export async function assertWithinQuota(
  transaction: Transaction,
  { user, importId, now }: { user: UserRecord; importId: string; now: Date },
): Promise<void> {
  const { saveCount, saveLimit } = await getUsage(transaction, user, now);
  if (saveLimit === null) return;

  const { requiredCount, reservedCount } = await countNewEntries(
    transaction,
    user.id,
    importId,
  );
  const remainingCount = Math.max(saveLimit - saveCount - reservedCount, 0);
  if (requiredCount > remainingCount) {
    throw new ApiError(
      'save_limit_reached',
      `This file has ${requiredCount.toLocaleString('en-US')} new ${pluralize('save', requiredCount)}, and you have ${remainingCount} of ${saveLimit} left this month. Nothing was imported. Pro has no limit.`,
    );
  }
}
