import { nanoid } from '@reduxjs/toolkit';
import { createChunkedStorage } from '../store/chunkedStorage';
import type { Operation, OperationIdentity } from './outbox';

export interface OutboxStorage {
  createIdentity: (userId: string) => OperationIdentity;
  /** Omits records that cannot be read. They stay on disk for the next call. */
  readOperations: (userId: string) => Promise<Operation[]>;
  writeOperation: (operation: Operation) => Promise<void>;
  deleteOperation: (operation: Operation) => Promise<void>;
}

function getKey({ userId, id }: Operation): string {
  return `${userId}/${id}`;
}

/**
 * Each operation has its own key, so no write depends on an earlier read and a
 * failed read cannot lead to an overwrite.
 */
export function createOutboxStorage(): OutboxStorage {
  const storage = createChunkedStorage('outbox');
  let lastSequence = 0;

  async function readOperation(key: string): Promise<Operation[]> {
    const json = await storage.getItem(key);
    if (json === null) return [];
    const operation = JSON.parse(json) as Operation;
    lastSequence = Math.max(lastSequence, operation.sequence);
    return [operation];
  }

  return {
    createIdentity(userId) {
      lastSequence = Math.max(lastSequence + 1, Date.now());
      return { id: nanoid(), userId, sequence: lastSequence };
    },
    async readOperations(userId) {
      const keys = await storage.getAllKeys();
      const results = await Promise.allSettled(
        keys.filter(key => key.startsWith(`${userId}/`)).map(readOperation),
      );
      return results.flatMap(result =>
        result.status === 'fulfilled' ? result.value : [],
      );
    },
    writeOperation: operation =>
      storage.setItem(getKey(operation), JSON.stringify(operation)),
    deleteOperation: operation => storage.removeItem(getKey(operation)),
  };
}
