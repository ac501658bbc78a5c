import type { Transaction } from '../db/database';
import { createSpace } from '../spaces/createSpace';
import { getUser, getUserByEmail, insertUser, type NewUser } from './queries';
import type { UserRecord } from './user';

/**
 * The caller must have proven that the person owns `newUser.email`. Without an
 * address, the account is always a new one.
 */
export async function findOrCreateUser(
  transaction: Transaction,
  newUser: NewUser,
): Promise<UserRecord> {
  const insertedUser = await insertUser(transaction, newUser);
  if (!insertedUser) return getUserByEmail(transaction, newUser.email);

  await createSpace(transaction, {
    ownerId: insertedUser.id,
    name: 'Personal',
    isPersonal: true,
  });
  return getUser(transaction, insertedUser.id);
}
