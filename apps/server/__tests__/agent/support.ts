import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { AGENT_INBOUND_SECRET } from '../../../../dev/chat/startFakeChatProviders';
import { waitUntil } from '../../../../test/support/waitUntil';

export const FIXTURES_DIRECTORY = new URL('./fixtures/', import.meta.url);

export function readFixture(name) {
  return readFileSync(new URL(`${name}.json`, FIXTURES_DIRECTORY), 'utf8');
}

/** Returns a small PNG that differs from every other. */
export async function createImageFile(name = 'image.png') {
  const raw = { width: 8, height: 8, channels: 3 };
  const bytes = await sharp(randomBytes(8 * 8 * 3), { raw })
    .png()
    .toBuffer();
  return new File([bytes], name, { type: 'image/png' });
}

/** Resolves when every stored event is handled and every reply is sent or dropped. */
export function waitUntilQueuesEmpty({ database }) {
  return waitUntil(
    async () =>
      (await database.execute(sql`SELECT FROM agent_queue_entries`)) === 0,
  );
}

/** Waits until a job is scheduled for later, runs it now, and returns its delay in seconds. */
export async function skipJobDelay({ database }, jobName) {
  const { id, delaySeconds } = await waitUntil(() =>
    database.queryFirstRow(sql`
      SELECT id, ceil(extract(epoch FROM run_at - updated_at))::int AS delay_seconds
      FROM graphile_worker.jobs WHERE task_identifier = ${jobName} AND run_at > now()`),
  );
  await database.execute(
    sql`SELECT graphile_worker.reschedule_jobs(${[id]}, run_at => now())`,
  );
  return delaySeconds;
}

/** Like `waitUntilQueuesEmpty`, without waiting for any backoff. */
export function drainQueues({ database }) {
  return waitUntil(async () => {
    await database.execute(sql`
      SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      FROM graphile_worker.jobs WHERE run_at > now()`);
    return (await database.execute(sql`SELECT FROM agent_queue_entries`)) === 0;
  });
}

/** The fixtures have fixed sender and message ids, which each test uses anew. */
export async function resetChatState({ database }) {
  await database.execute(sql`DELETE FROM channel_links`);
  await database.execute(sql`DELETE FROM agent_receipts`);
  await database.execute(sql`DELETE FROM rate_limits`);
}

export function postInbound({ api }, body, secret = AGENT_INBOUND_SECRET) {
  return api.post('/agent/inbound', body, {
    headers: { Authorization: `Bearer ${secret}` },
  });
}

/** Returns the user's items with their long text, oldest first. */
export async function listFullItems(user) {
  const items = await user.listItems();
  return Promise.all(items.toReversed().map(item => user.getItem(item.id)));
}

export async function getUsageCounts(user) {
  const { saveCount, agentMessageCount } = (await user.getAccount()).usage;
  return { saveCount, agentMessageCount };
}

export const NO_USAGE = { saveCount: 0, agentMessageCount: 0 };

/** A text file whose download from the fake provider stalls until `resumeDownload`. */
export function createStalledFile(text) {
  const file = {
    name: 'plan.txt',
    type: 'text/plain',
    size: text.length,
    isRequested: false,
  };
  const resumption = new Promise(resolve => {
    file.resumeDownload = resolve;
  });
  file.arrayBuffer = async () => {
    file.isRequested = true;
    await resumption;
    return new Blob([text]).arrayBuffer();
  };
  return file;
}
