import type { AuthProvider } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../db/database';
import type { UserRecord } from './user';

export const USER_COLUMNS = sql`
  users.id, users.email, users.auth_provider, users.plan, users.pro_expires_at,
  users.is_pro_renewing, users.timezone, users.created_at,
  (SELECT id FROM spaces WHERE owner_id = users.id AND is_personal) AS personal_space_id`;

const SELECT_ACTIVE_USERS = sql`SELECT ${USER_COLUMNS} FROM users WHERE deleted_at IS NULL`;

export function findUser(
  queryable: Queryable,
  userId: string,
): Promise<UserRecord | undefined> {
  return queryable.queryFirstRow(
    sql`${SELECT_ACTIVE_USERS} AND id = ${userId}`,
  );
}

export function getUserByEmail(
  queryable: Queryable,
  email: UserRecord['email'],
): Promise<UserRecord> {
  return queryable.queryOneRow(
    sql`${SELECT_ACTIVE_USERS} AND email = ${email}`,
  );
}

/** Serializes a user's saves and usage. Lock in this order: user, Space, item. */
export function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<UserRecord | undefined> {
  return transaction.queryFirstRow(
    sql`${SELECT_ACTIVE_USERS} AND id = ${userId} FOR NO KEY UPDATE`,
  );
}

export interface NewUser {
  email: string | null;
  authProvider: AuthProvider;
  timezone?: string;
}

export function getUser(
  queryable: Queryable,
  userId: string,
): Promise<UserRecord> {
  return queryable.queryOneRow(sql`${SELECT_ACTIVE_USERS} AND id = ${userId}`);
}

/** Returns nothing if the email address already has an account. */
export function insertUser(
  queryable: Queryable,
  { email, authProvider, timezone = 'UTC' }: NewUser,
): Promise<{ id: string } | undefined> {
  return queryable.queryFirstRow(sql`
    INSERT INTO users (email, auth_provider, timezone)
    VALUES (${email}, ${authProvider}, ${timezone})
    ON CONFLICT DO NOTHING
    RETURNING id`);
}

export async function isEmailInUse(
  queryable: Queryable,
  email: string,
): Promise<boolean> {
  const rowCount = await queryable.execute(
    sql`${SELECT_ACTIVE_USERS} AND email = ${email}`,
  );
  return rowCount > 0;
}

/** Returns false if the account already has an email address, or is deleted. */
export async function trySetEmail(
  queryable: Queryable,
  userId: string,
  email: string,
): Promise<boolean> {
  const rowCount = await queryable.execute(sql`
    UPDATE users SET email = ${email} WHERE id = ${userId} AND email IS NULL AND deleted_at IS NULL`);
  return rowCount > 0;
}

export async function updateTimezone(
  queryable: Queryable,
  userId: string,
  timezone: string,
): Promise<void> {
  await queryable.execute(
    sql`UPDATE users SET timezone = ${timezone} WHERE id = ${userId}`,
  );
}
