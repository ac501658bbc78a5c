import sql from 'sql-template-tag';
import { handleWhatsAppFailureJob } from '../../apps/server/src/agent/jobs';
import { deliverReminderJob } from '../../apps/server/src/reminders/jobs';
import type { TestUser } from './createTestUser';
import type { TestServer } from './startTestServer';
import { waitUntil } from './waitUntil';

const DELIVERY_JOBS = [deliverReminderJob, handleWhatsAppFailureJob];

/** Makes the waiting `jobs` due now. Returns how many are waiting or running. */
export async function skipJobDelays(
  { database }: TestServer,
  jobs: { name: string }[] = DELIVERY_JOBS,
): Promise<number> {
  const { jobCount } = await database.queryOneRow<{ jobCount: number }>(sql`
    WITH waiting AS (
      SELECT array_agg(id) AS ids, count(*) AS job_count FROM graphile_worker.jobs
      WHERE task_identifier = ANY(${jobs.map(job => job.name)})
    )
    SELECT job_count, (SELECT count(*) FROM graphile_worker.reschedule_jobs(ids, run_at => now()))
    FROM waiting`);
  // Workers otherwise poll only every two seconds.
  await database.execute(
    sql`SELECT pg_notify('jobs:insert', ${JSON.stringify({ count: jobCount })})`,
  );
  return jobCount;
}

/** Runs `jobs`, and the retries that they enqueue, without their delays. */
export async function runReminderJobs(
  server: TestServer,
  jobs?: { name: string }[],
): Promise<void> {
  await waitUntil(async () => (await skipJobDelays(server, jobs)) === 0);
}

export function listSentPushes({ standIns }: TestServer, user: TestUser) {
  return standIns.pushCapture.notifications.filter(
    ({ userId }) => userId === user.id,
  );
}

export function listSentEmails({ standIns }: TestServer, user: TestUser) {
  return standIns.smtpCapture.emails.filter(({ to }) => to === user.email);
}
