import type { Transaction } from '../db/database';
import { createSpace } from '../spaces/createSpace';
import { getUserByEmail, insertUser, type NewUser } from './queries';
import type { UserRecord } from './user';

/** The caller must have proven that the person owns `newUser.email`. */
export async function findOrCreateUser(
  transaction: Transaction,
  newUser: NewUser,
): Promise<UserRecord> {
  const insertedUser = await insertUser(transaction, newUser);
  if (insertedUser) {
    await createSpace(transaction, {
      ownerId: insertedUser.id,
      name: 'Personal',
      isPersonal: true,
    });
  }
  return getUserByEmail(transaction, newUser.email);
}
