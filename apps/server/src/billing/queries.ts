import type { Store, Subscription } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { UserRecord } from '../account/user';
import type { Queryable, Transaction } from '../db/database';
import type { StoreSubscription } from './stores/storeClient';

export interface SubscriptionKey {
  store: Store;
  externalId: string;
}

/** The result of one read of a store's API. */
export interface SubscriptionSnapshot
  extends SubscriptionKey, StoreSubscription {
  readNumber: number;
  readAt: Date;
}

export async function allocateReadNumber(
  queryable: Queryable,
): Promise<number> {
  const { readNumber } = await queryable.queryOneRow<{ readNumber: number }>(
    sql`SELECT nextval('subscription_read_numbers') AS read_number`,
  );
  return readNumber;
}

/** The lock is advisory because the row may not exist yet. Take it before `lockUser`. */
export async function lockSubscription(
  transaction: Transaction,
  { store, externalId }: SubscriptionKey,
): Promise<void> {
  const lockName = `subscription:${store}:${externalId}`;
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`,
  );
}

/** A deleted account owns nothing. */
export async function findOwnerId(
  queryable: Queryable,
  { store, externalId }: SubscriptionKey,
): Promise<string | undefined> {
  const owner = await queryable.queryFirstRow<{ id: string }>(sql`
    SELECT users.id FROM subscriptions JOIN users ON users.id = user_id
    WHERE store = ${store} AND external_id = ${externalId} AND users.deleted_at IS NULL`);
  return owner?.id;
}

/** Keeps the stored row if it comes from a later read. */
export async function upsertSubscription(
  transaction: Transaction,
  snapshot: SubscriptionSnapshot,
  userId: string,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO subscriptions AS stored (
      store, external_id, user_id, product_id, status, expires_at, is_renewing,
      replaced_external_id, read_number, read_at
    ) VALUES (
      ${snapshot.store}, ${snapshot.externalId}, ${userId}, ${snapshot.productId},
      ${snapshot.status}, ${snapshot.expiresAt}, ${snapshot.isRenewing},
      ${snapshot.replacedExternalId}, ${snapshot.readNumber}, ${snapshot.readAt}
    )
    ON CONFLICT (store, external_id) DO UPDATE SET
      user_id = excluded.user_id,
      product_id = excluded.product_id,
      status = excluded.status,
      expires_at = excluded.expires_at,
      is_renewing = excluded.is_renewing,
      read_number = excluded.read_number,
      read_at = excluded.read_at
    WHERE stored.read_number < excluded.read_number`);
}

/** Does nothing before the subscription's expiry. */
export async function markLapsedSubscriptionExpired(
  queryable: Queryable,
  { store, externalId }: SubscriptionKey,
  now: Date,
): Promise<void> {
  await queryable.execute(sql`
    UPDATE subscriptions SET status = 'expired'
    WHERE store = ${store} AND external_id = ${externalId} AND expires_at < ${now}`);
}

/** Returns the user's subscriptions that are neither expired nor replaced, latest expiry first. */
export function listSubscriptions(
  queryable: Queryable,
  userId: string,
): Promise<Subscription[]> {
  return queryable.queryRows(sql`
    SELECT store, product_id, status, expires_at, is_renewing FROM subscriptions
    WHERE user_id = ${userId} AND status <> 'expired' AND NOT EXISTS (
      SELECT FROM subscriptions AS successor
      WHERE successor.store = subscriptions.store
        AND successor.replaced_external_id = subscriptions.external_id
    )
    ORDER BY expires_at DESC`);
}

/** Returns the subscriptions that reached their expiry in the last day, or were not read in it. */
export function listStaleSubscriptions(
  queryable: Queryable,
  now: Date,
): Promise<SubscriptionKey[]> {
  const dayAgo = sql`${now}::timestamptz - interval '1 day'`;
  return queryable.queryRows(sql`
    SELECT store, external_id FROM subscriptions
    WHERE status <> 'expired'
      AND (read_at < ${dayAgo} OR expires_at BETWEEN ${dayAgo} AND ${now})`);
}

export type PlanFields = Pick<
  UserRecord,
  'plan' | 'proExpiresAt' | 'isProRenewing'
>;

export async function updatePlan(
  transaction: Transaction,
  userId: string,
  { plan, proExpiresAt, isProRenewing }: PlanFields,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE users
    SET plan = ${plan}, pro_expires_at = ${proExpiresAt}, is_pro_renewing = ${isProRenewing}
    WHERE id = ${userId}`);
}
