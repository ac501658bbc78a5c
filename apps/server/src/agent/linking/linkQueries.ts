import type { Channel, ChannelStatus } from '@tuckaway/contract';
import sql, { type Sql } from 'sql-template-tag';
import { USER_COLUMNS } from '../../account/queries';
import type { UserRecord } from '../../account/user';
import type { Queryable, Transaction } from '../../db/database';
import type { Chat } from '../channelAdapter';

function matchChat({ channel, externalId }: Chat): Sql {
  return sql`channel = ${channel} AND external_id = ${externalId}`;
}

export async function findChannelLink(
  queryable: Queryable,
  chat: Chat,
): Promise<{ user: UserRecord; isBlocked: boolean } | undefined> {
  const row = await queryable.queryFirstRow<
    UserRecord & { isBlocked: boolean }
  >(sql`
    SELECT ${USER_COLUMNS}, is_blocked
    FROM channel_links JOIN users ON users.id = user_id AND users.deleted_at IS NULL
    WHERE ${matchChat(chat)}`);
  if (!row) return undefined;
  const { isBlocked, ...user } = row;
  return { user, isBlocked };
}

export function listChannelStatuses(
  queryable: Queryable,
  userId: string,
  channels: Channel[],
): Promise<ChannelStatus[]> {
  return queryable.queryRows(sql`
    SELECT
      ${userId}::uuid AS user_id, enabled.channel, external_id, verified_at,
      CASE is_blocked WHEN true THEN 'blocked' WHEN false THEN 'connected' ELSE 'disconnected' END AS state
    FROM unnest(${channels}::text[]) AS enabled (channel)
    LEFT JOIN channel_links ON channel_links.channel = enabled.channel AND user_id = ${userId}
    ORDER BY enabled.channel`);
}

/** Replaces the user's link on the chat's channel, and a deleted account's link to the chat. */
export async function replaceChannelLink(
  transaction: Transaction,
  { userId, chat, now }: { userId: string; chat: Chat; now: Date },
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM channel_links WHERE ${matchChat(chat)}`,
  );
  await transaction.execute(sql`
    INSERT INTO channel_links (user_id, channel, external_id, verified_at)
    VALUES (${userId}, ${chat.channel}, ${chat.externalId}, ${now})
    ON CONFLICT (user_id, channel) DO UPDATE
    SET external_id = excluded.external_id, verified_at = excluded.verified_at, is_blocked = false`);
}

export async function deleteChannelLink(
  queryable: Queryable,
  userId: string,
  channel: Channel,
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM channel_links WHERE user_id = ${userId} AND channel = ${channel}`,
  );
}

export async function setChatBlocked(
  queryable: Queryable,
  chat: Chat,
  isBlocked: boolean,
): Promise<void> {
  await queryable.execute(
    sql`UPDATE channel_links SET is_blocked = ${isBlocked} WHERE ${matchChat(chat)}`,
  );
}

/** Changes nothing if `newExternalId` is already linked. */
export async function updateExternalId(
  queryable: Queryable,
  chat: Chat,
  newExternalId: string,
): Promise<void> {
  await queryable.execute(sql`
    UPDATE channel_links SET external_id = ${newExternalId}
    WHERE ${matchChat(chat)}
      AND NOT EXISTS (SELECT FROM channel_links WHERE ${matchChat({ ...chat, externalId: newExternalId })})`);
}
