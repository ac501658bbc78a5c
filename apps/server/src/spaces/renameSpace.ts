import type { Space } from '@tuckaway/contract';
import type { Transaction } from '../db/database';
import { requireManagedSpace } from './access';
import { updateSpaceName } from './queries';

export async function renameSpace(
  transaction: Transaction,
  { userId, spaceId, name }: { userId: string; spaceId: string; name: string },
): Promise<Space> {
  const space = await requireManagedSpace(transaction, userId, spaceId);
  await updateSpaceName(transaction, spaceId, name);
  return { ...space, name };
}
