import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import {
  listSentEmails,
  runReminderJobs,
  skipJobDelays,
} from '../../../../test/support/reminderDelivery';
import {
  createReminder,
  getTimeInHours,
} from '../../../../test/support/reminders';
import { spawnWorker } from '../../../../test/support/spawnWorker';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';

const server = useTestServer({ environment: { ROLE: 'api' } });

it('sends a reminder that came due while no worker was running', async () => {
  const user = await server.createUser();
  await createReminder(user, { channel: 'email' });
  await skipJobDelays(server);

  await spawnWorker(server);

  const email = await waitUntil(() => listSentEmails(server, user)[0]);
  expect(email.subject).toBe('Reminder: “Renew the passport”');
});

it('sends each reminder once with two workers', async () => {
  const user = await server.createUser();
  const titles = Array.from({ length: 40 }, (_, index) => `Note ${index}`);
  for (const title of titles)
    await createReminder(user, { title, channel: 'email' });
  await Promise.all([spawnWorker(server), spawnWorker(server)]);

  await runReminderJobs(server);

  const subjects = listSentEmails(server, user).map(email => email.subject);
  expect(subjects.sort()).toEqual(
    titles.map(title => `Reminder: “${title}”`).sort(),
  );
});

it('keeps one job for an edited reminder, due at the new time', async () => {
  const user = await server.createUser();
  const { id } = await createReminder(user);
  const fireAt = getTimeInHours(5);

  await user.api.patch(`/v1/reminders/${id}`, { fireAt });

  expect(
    await server.database.queryRows(
      sql`SELECT run_at FROM graphile_worker.jobs WHERE key = ${`reminder:${id}`}`,
    ),
  ).toEqual([{ runAt: fireAt }]);
});
