import sql from 'sql-template-tag';
import { beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

beforeEach(async () => {
  await server.database.execute(sql`DROP TABLE IF EXISTS numbers`);
  await server.database.execute(sql`CREATE TABLE numbers (value integer)`);
});

const listNumbers = queryable => queryable.queryRows(sql`TABLE numbers`);
const insertNumber = (queryable, value) =>
  queryable.execute(sql`INSERT INTO numbers VALUES (${value})`);

it('runs statements that start together in their order', async () => {
  const [, rows] = await server.database.runTransaction(transaction =>
    Promise.all([
      insertNumber(transaction, 1),
      listNumbers(transaction),
      insertNumber(transaction, 2),
    ]),
  );

  expect(rows).toEqual([{ value: 1 }]);
});

it('rolls back the statements that started together with a failed one', async () => {
  const result = server.database.runTransaction(transaction =>
    Promise.all([
      insertNumber(transaction, 1),
      insertNumber(transaction, 'not a number'),
      insertNumber(transaction, 2),
    ]),
  );

  await expect(result).rejects.toThrow('invalid input syntax');
  expect(await listNumbers(server.database)).toEqual([]);
});

it('refuses a statement after its transaction has ended', async () => {
  const endedTransaction = await server.database.runTransaction(
    async transaction => transaction,
  );

  await expect(insertNumber(endedTransaction, 1)).rejects.toThrow(
    'already ended',
  );
});
