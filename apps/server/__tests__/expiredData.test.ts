import sql, { raw } from 'sql-template-tag';
import { expect, it } from 'vitest';
import { createInvite, createSharedSpace } from '../../../test/support/sharing';
import { useTestServer } from '../../../test/support/useTestServer';
import { createJobHandlers } from '../src/jobHandlers';

const EXPIRING_TABLES = [
  'agent_receipts',
  'channel_link_codes',
  'email_codes',
  'invites',
  'pairing_codes',
  'rate_limits',
  'sessions',
  'sign_in_attempts',
  'sign_in_codes',
];

const server = useTestServer({ environment: { ROLE: 'api' } });

async function fillExpiringTables() {
  const user = await server.createUser();
  await createInvite(user, await createSharedSpace(user));
  await user.api.post('/v1/channel-link-codes', { channel: 'telegram' });
  await user.api.post('/v1/pairing-codes');
  await server.api.post('/v1/auth/email-codes', { email: user.email });
  await server.api.post('/v1/auth/sign-in-attempts', { provider: 'google' });
  await server.api.post(
    '/agent/inbound',
    { channel: 'telegram', externalId: '1001', messageId: user.id, text: 'Hi' },
    {
      headers: {
        Authorization: `Bearer ${server.environment.AGENT_INBOUND_SECRET}`,
      },
    },
  );
  await server.database.execute(sql`
    INSERT INTO sign_in_codes (code_hash, verifier_hash, provider, subject, expires_at)
    VALUES (${user.id}, 'verifier', 'google', 'subject', now() + interval '10 minutes')`);
}

async function runCleanupJobs() {
  for (const { job, run } of createJobHandlers(server.services)) {
    if (job.schedule) await run({}, { attempt: 1, isLastAttempt: false });
  }
}

async function listNonEmptyTables() {
  const rows = await Promise.all(
    EXPIRING_TABLES.map(table =>
      server.database.queryFirstRow(sql`SELECT FROM ${raw(table)}`),
    ),
  );
  return EXPIRING_TABLES.filter((_table, index) => rows[index]);
}

it('keeps codes, sessions and webhook receipts until they expire', async () => {
  await fillExpiringTables();

  await runCleanupJobs();

  expect(await listNonEmptyTables()).toEqual(EXPIRING_TABLES);
});

it('deletes every kind of expired code, session and webhook receipt', async () => {
  await fillExpiringTables();
  server.clock.advanceTime({ days: 181 });

  await runCleanupJobs();

  expect(await listNonEmptyTables()).toEqual([]);
});
