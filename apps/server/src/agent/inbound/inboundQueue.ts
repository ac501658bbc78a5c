import sql from 'sql-template-tag';
import { hashText } from '../../crypto/secrets';
import type { Database, Transaction } from '../../db/database';
import { addDuration } from '../../time/addDuration';
import type { Clock } from '../../time/clock';
import { getChatKey } from '../channelAdapter';
import { createChatQueue } from '../chatQueue';
import { handleInboundEventJob, INBOUND_EVENT_PRIORITY } from '../jobs';
import type { InboundEnvelope, InboundEvent } from './inboundEvent';

// An album has no count and no end marker, so its first part waits for the others.
const ALBUM_DELAY = { seconds: 1 };

export const inboundQueue = createChatQueue<InboundEvent>(
  handleInboundEventJob,
  INBOUND_EVENT_PRIORITY,
);

export interface InboundQueueDependencies {
  database: Database;
  clock: Clock;
}

/** Returns false if the event has been received before. */
async function tryInsertReceipt(
  transaction: Transaction,
  { chat, eventId }: InboundEnvelope,
  now: Date,
): Promise<boolean> {
  if (eventId === undefined) return true;
  const keyHash = hashText(JSON.stringify([getChatKey(chat), eventId]));
  const insertedCount = await transaction.execute(sql`
    INSERT INTO agent_receipts (key_hash, received_at) VALUES (${keyHash}, ${now})
    ON CONFLICT DO NOTHING`);
  return insertedCount > 0;
}

/** Stores the event for the worker, unless it is a redelivery. */
export function enqueueInboundEvent(
  { database, clock }: InboundQueueDependencies,
  envelope: InboundEnvelope,
): Promise<void> {
  const { chat, event } = envelope;
  const isAlbumPart = event.type === 'message' && event.albumId !== undefined;
  const runAt = isAlbumPart ? addDuration(new Date(), ALBUM_DELAY) : undefined;

  return database.runTransaction(async transaction => {
    if (await tryInsertReceipt(transaction, envelope, clock.getCurrentTime())) {
      await inboundQueue.appendEntry(transaction, {
        chat,
        payload: event,
        runAt,
      });
    }
  });
}
