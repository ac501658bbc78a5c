import sql, { type Sql } from 'sql-template-tag';
import type { Queryable, Transaction } from '../db/database';
import { enqueueJob, type Job } from '../jobs/job';
import { getChatKey, type Chat } from './channelAdapter';

// A FIFO queue for each chat. Only the oldest entry of a chat has a job, and
// completing it enqueues the job of the next one. Chats thus run concurrently
// without graphile-worker's named queues, which slow every pool when there are
// many and let later jobs overtake one that is retried.

export interface ChatQueueJobPayload {
  entryId: number;
  retryCount: number;
}

export interface QueueEntry<Payload> extends Chat {
  id: number;
  payload: Payload;
}

interface Insertion {
  id: number;
  isFirst: boolean;
}

interface Completion {
  deletedCount: number;
  nextId: number | null;
  nextRunAt: string;
}

export function createChatQueue<Payload>(
  job: Job<ChatQueueJobPayload>,
  priority: number,
) {
  const selectEntries = sql`SELECT id, channel, external_id, payload FROM agent_queue_entries`;
  const matchChat = ({ channel, externalId }: Chat) =>
    sql`external_id = ${externalId} AND channel = ${channel} AND job_name = ${job.name}`;

  /** Locks the chat's queue first. Call it after every row lock, so that only the commit follows. */
  async function queryLockedQueue<Row>(
    transaction: Transaction,
    chat: Chat,
    statement: Sql,
  ): Promise<Row> {
    const lockKey = `${job.name}:${getChatKey(chat)}`;
    const [, row] = await Promise.all([
      transaction.execute(
        sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`,
      ),
      transaction.queryOneRow<Row>(statement),
    ]);
    return row;
  }

  function scheduleEntry(
    queryable: Queryable,
    payload: ChatQueueJobPayload,
    runAt?: Date,
  ) {
    return enqueueJob(queryable, job, payload, {
      runAt,
      priority,
      jobKey: `agent_queue_entry:${payload.entryId}`,
    });
  }

  return {
    scheduleEntry,

    async appendEntry(
      transaction: Transaction,
      { chat, payload, runAt }: { chat: Chat; payload: Payload; runAt?: Date },
    ): Promise<void> {
      const statement = sql`
        INSERT INTO agent_queue_entries (job_name, channel, external_id, payload, run_at)
        VALUES (${job.name}, ${chat.channel}, ${chat.externalId}, ${JSON.stringify(payload)}, ${runAt})
        RETURNING id, NOT EXISTS (SELECT FROM agent_queue_entries WHERE ${matchChat(chat)}) AS is_first`;
      const { id, isFirst } = await queryLockedQueue<Insertion>(
        transaction,
        chat,
        statement,
      );
      if (isFirst)
        await scheduleEntry(transaction, { entryId: id, retryCount: 0 }, runAt);
    },

    findEntry(
      queryable: Queryable,
      entryId: number,
    ): Promise<QueueEntry<Payload> | undefined> {
      return queryable.queryFirstRow(
        sql`${selectEntries} WHERE id = ${entryId}`,
      );
    },

    listEntries(
      queryable: Queryable,
      chat: Chat,
      limit: number,
    ): Promise<QueueEntry<Payload>[]> {
      return queryable.queryRows(
        sql`${selectEntries} WHERE ${matchChat(chat)} ORDER BY id LIMIT ${limit}`,
      );
    },

    /** Throws, and thus rolls `transaction` back, if another worker has completed an entry. */
    async completeEntries(
      transaction: Transaction,
      chat: Chat,
      entryIds: number[],
    ): Promise<void> {
      const statement = sql`
        WITH
          deleted AS (DELETE FROM agent_queue_entries WHERE id = ANY (${entryIds}) RETURNING id),
          next_entry AS (
            SELECT id, run_at FROM agent_queue_entries
            WHERE ${matchChat(chat)} AND id <> ALL (${entryIds}) ORDER BY id LIMIT 1
          )
        SELECT
          (SELECT count(*) FROM deleted) AS deleted_count,
          (SELECT id FROM next_entry) AS next_id,
          coalesce((SELECT run_at FROM next_entry), now()) AS next_run_at`;
      const { deletedCount, nextId, nextRunAt } =
        await queryLockedQueue<Completion>(transaction, chat, statement);
      if (deletedCount < entryIds.length) {
        throw new Error(
          `Queue entries ${entryIds.join(', ')} are already completed`,
        );
      }
      if (nextId !== null) {
        await scheduleEntry(
          transaction,
          { entryId: nextId, retryCount: 0 },
          new Date(nextRunAt),
        );
      }
    },
  };
}
