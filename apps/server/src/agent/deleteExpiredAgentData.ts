import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';
import { addDuration } from '../time/addDuration';

export async function deleteExpiredAgentData(
  queryable: Queryable,
  now: Date,
): Promise<void> {
  // An expired code stays for a day, so that its sender is told that it has expired.
  await queryable.execute(sql`
    DELETE FROM channel_link_codes WHERE expires_at < ${addDuration(now, { days: -1 })}`);
  // WhatsApp redelivers a webhook for up to 7 days.
  await queryable.execute(sql`
    DELETE FROM agent_receipts WHERE received_at < ${addDuration(now, { days: -8 })}`);
  await queryable.execute(sql`
    DELETE FROM agent_albums WHERE received_at < ${addDuration(now, { hours: -1 })}`);
  await queryable.execute(sql`
    DELETE FROM agent_item_replies WHERE sent_at < ${addDuration(now, { days: -2 })}`);
}
