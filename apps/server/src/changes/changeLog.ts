import {
  CHANGE_TOPICS,
  type ChangesResponse,
  type ChangeTopic,
} from '@tuckaway/contract';
import { LRUCache } from 'lru-cache';

const MAX_ENTRY_COUNT = 50_000;

/**
 * The recent `publish_change` payloads, in commit order. PostgreSQL delivers
 * them in the same order to every process, so a payload is a cursor that any
 * API process understands.
 */
export interface ChangeLog {
  /** Returns the id of the user or Space that changed. */
  append(payload: string): string;
  readChanges(cursor: string | undefined, scopeIds: string[]): ChangesResponse;
  clear(): void;
}

export function createChangeLog(): ChangeLog {
  // Both caches evict in the order of writing, and the second gains keys no
  // faster than the first. It thus has every change after any known cursor.
  const positionByPayload = new LRUCache<string, number>({
    max: MAX_ENTRY_COUNT,
  });
  const lastPositionByTopicAndScope = new LRUCache<string, number>({
    max: MAX_ENTRY_COUNT,
  });
  let lastPosition = 0;
  let lastPayload = '';

  return {
    append(payload) {
      const [topic = '', scopeId = ''] = payload.split(':');
      lastPosition += 1;
      lastPayload = payload;
      positionByPayload.set(payload, lastPosition);
      lastPositionByTopicAndScope.set(`${topic}:${scopeId}`, lastPosition);
      return scopeId;
    },
    readChanges(cursor, scopeIds) {
      const cursorPosition = positionByPayload.peek(cursor ?? '');
      const hasChanged = (topic: ChangeTopic) =>
        cursorPosition === undefined ||
        scopeIds.some(
          scopeId =>
            (lastPositionByTopicAndScope.peek(`${topic}:${scopeId}`) ?? 0) >
            cursorPosition,
        );
      return { cursor: lastPayload, topics: CHANGE_TOPICS.filter(hasChanged) };
    },
    clear() {
      positionByPayload.clear();
      lastPositionByTopicAndScope.clear();
    },
  };
}
