import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createJobHandler, defineJob, enqueueJob } from '../../src/jobs/job';
import { startWorker } from '../../src/jobs/startWorker';
import { createLogger } from '../../src/logging/logger';
import { runDuringOutage } from './runDuringOutage';

const JOB_COUNT = 5;
const job = defineJob({ name: 'test_job', pool: 'pipeline', maxAttempts: 2 });

const server = useTestServer({ environment: { ROLE: 'api' } });
let logLines;
let worker;

async function startTestWorker(runJob) {
  const logger = createLogger('warn', { write: line => logLines.push(line) });
  worker = await startWorker({ ...server.services, logger }, [
    createJobHandler(job, runJob),
  ]);
}

function countLogLines(text) {
  return logLines.filter(line => line.includes(text)).length;
}

beforeEach(() => {
  logLines = [];
});

afterEach(async () => {
  vi.restoreAllMocks();
  await worker.stop();
});

it('repeats the jobs that finished one after another during an outage', async () => {
  const firstAttemptResolvers = [];
  let repeatCount = 0;
  await startTestWorker(async (_payload, { attempt }) => {
    if (attempt > 1) repeatCount++;
    else await new Promise(resolve => firstAttemptResolvers.push(resolve));
  });
  for (let index = 0; index < JOB_COUNT; index++)
    await enqueueJob(server.database, job, {});
  await waitUntil(() => firstAttemptResolvers.length === JOB_COUNT);

  await runDuringOutage(server.environment.DATABASE_URL, async () => {
    for (const [index, finishJob] of firstAttemptResolvers.entries()) {
      finishJob();
      await waitUntil(() => countLogLines('Failed to complete jobs') > index);
    }
  });

  await expect.poll(() => repeatCount, { timeout: 20_000 }).toBe(JOB_COUNT);
});

it('prints no stack trace outside the log', async () => {
  const trace = vi.spyOn(console, 'trace');
  let runCount = 0;
  // Each job enqueues two more, so that fetches are running when the outage starts.
  await startTestWorker(async () => {
    runCount++;
    await enqueueJob(server.database, job, {});
    await enqueueJob(server.database, job, {});
  });
  await enqueueJob(server.database, job, {});
  await waitUntil(() => runCount > 100);

  await runDuringOutage(server.environment.DATABASE_URL, async () => {
    await waitUntil(() => countLogLines('Error with notify listener'));
    runCount = 0;
  });
  await waitUntil(() => runCount > 0);

  expect(trace).not.toHaveBeenCalled();
});
