import sql from 'sql-template-tag';
import { beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { enqueueBacklogJob, promoteBacklogJob } from '../../src/jobs/backlog';

const server = useTestServer({ environment: { ROLE: 'api' } });

beforeEach(() => server.database.execute(sql`DELETE FROM backlog_jobs`));

/** Returns the names of the `jobs` that one promotion moves to the queue. */
function listPromotedNames(jobs) {
  // now() is constant in a transaction.
  return server.database.runTransaction(async transaction => {
    for (const { name, priority = 0, age } of jobs) {
      const job = { name, pool: 'backlog', maxAttempts: 1 };
      await enqueueBacklogJob(transaction, job, {}, { priority });
      await transaction.execute(sql`
        UPDATE backlog_jobs SET created_at = now() - ${age}::interval WHERE name = ${name}`);
    }
    await promoteBacklogJob(transaction);
    const rows = await transaction.queryRows(sql`
      SELECT task_identifier FROM graphile_worker.jobs WHERE created_at = now()`);
    return rows.map(row => row.taskIdentifier);
  });
}

it('promotes the oldest job of the lowest priority', async () => {
  expect(
    await listPromotedNames([
      { name: 'first', priority: 2, age: '3 s' },
      { name: 'second', priority: 1, age: '2 s' },
      { name: 'third', priority: 1, age: '1 s' },
    ]),
  ).toEqual(['second']);
});

it('promotes no job during a burst', async () => {
  expect(
    await listPromotedNames([
      { name: 'first', age: '1 s' },
      { name: 'second', age: '10 ms' },
    ]),
  ).toEqual([]);
});

it('promotes a job that a burst has delayed by more than 5 seconds', async () => {
  expect(
    await listPromotedNames([
      { name: 'first', age: '6 s' },
      { name: 'second', age: '10 ms' },
    ]),
  ).toEqual(['first']);
});
