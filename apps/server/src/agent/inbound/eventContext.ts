import type { Database, Transaction } from '../../db/database';
import type { FileStore } from '../../files/fileStore';
import type { Logger } from '../../logging/logger';
import type { Embedder } from '../../nlp/embedder';
import type { Clock } from '../../time/clock';
import type { Chat } from '../channelAdapter';
import type { ChannelAdapters } from '../enabledChannels';

export interface InboundDependencies {
  config: { publicUrl: string; encryptionKey: Buffer };
  database: Database;
  clock: Clock;
  logger: Logger;
  fileStore: FileStore;
  embedder: Embedder;
  channelAdapters: ChannelAdapters;
}

export interface EventContext extends InboundDependencies {
  chat: Chat;
  /**
   * Runs `applyEffects` in the transaction that removes the event from its
   * queue, so that the effects happen exactly once. A handler calls this once,
   * after any download or search.
   */
  completeEvent<Result>(
    applyEffects: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
}
