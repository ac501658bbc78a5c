import {
  CHANGE_TOPICS,
  type ChangesResponse,
  type ChangeTopic,
} from '@tuckaway/contract';
import { LRUCache } from 'lru-cache';
import { hashText } from '../crypto/secrets';

export const MAX_ENTRY_COUNT = 50_000;

/**
 * The recent `publish_change` payloads, in commit order. PostgreSQL delivers
 * them in the same order to every process, so any API process understands a
 * cursor. It is the hash of a payload, which may name another user.
 */
interface ChangeLog {
  /** Returns the id of the user or Space that changed. */
  append(payload: string): string;
  readChanges(cursor: string | undefined, scopeIds: string[]): ChangesResponse;
  clear(): void;
}

export function createChangeLog(): ChangeLog {
  // Both caches evict in the order of writing, and the second gains keys no
  // faster than the first. It thus has every change after any known cursor.
  const positionByCursor = new LRUCache<string, number>({
    max: MAX_ENTRY_COUNT,
  });
  const lastPositionByTopicAndScope = new LRUCache<string, number>({
    max: MAX_ENTRY_COUNT,
  });
  let lastPosition = 0;
  let lastCursor = '';

  return {
    append(payload) {
      const [topic = '', scopeId = ''] = payload.split(':');
      lastPosition += 1;
      lastCursor = hashText(payload);
      positionByCursor.set(lastCursor, lastPosition);
      lastPositionByTopicAndScope.set(`${topic}:${scopeId}`, lastPosition);
      return scopeId;
    },
    readChanges(cursor, scopeIds) {
      const cursorPosition = positionByCursor.peek(cursor ?? '');
      const hasChanged = (topic: ChangeTopic) =>
        cursorPosition === undefined ||
        scopeIds.some(
          scopeId =>
            (lastPositionByTopicAndScope.peek(`${topic}:${scopeId}`) ?? 0) >
            cursorPosition,
        );
      return { cursor: lastCursor, topics: CHANGE_TOPICS.filter(hasChanged) };
    },
    clear() {
      positionByCursor.clear();
      lastPositionByTopicAndScope.clear();
    },
  };
}
