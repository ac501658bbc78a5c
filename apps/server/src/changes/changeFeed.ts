import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  CHANGE_POLL_TIMEOUT_MS,
  type ChangesResponse,
} from '@tuckaway/contract';
import pg from 'pg';
import { CONNECTION_OPTIONS } from '../db/database';
import type { Logger } from '../logging/logger';
import { createChangeLog } from './changeLog';

const RECONNECT_DELAY_MS = 1000;
/** Ends every wait. The other events are named by user and Space ids. */
const RESET_EVENT = 'reset';

export interface ChangeFeed {
  /** Resolves once a user or Space in `scopeIds` has changed after `cursor`, or at the timeout. */
  waitForChanges(
    cursor: string | undefined,
    scopeIds: string[],
  ): Promise<ChangesResponse>;
  /** Ends all waits. */
  stop(): Promise<void>;
}

export function startChangeFeed(
  databaseUrl: string,
  logger: Logger,
): ChangeFeed {
  const changeLog = createChangeLog();
  const events = new EventEmitter().setMaxListeners(Infinity);
  const stopController = new AbortController();
  const { signal } = stopController;

  async function listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString: databaseUrl,
      application_name: 'tuckaway-change-feed',
    });
    client.on('error', error =>
      logger.warn({ err: error }, 'Change feed connection lost'),
    );
    client.on('notification', ({ payload = '' }) =>
      events.emit(changeLog.append(payload)),
    );
    try {
      await client.connect();
      await client.query('LISTEN changes');
      // Changes may have been missed, so every earlier cursor is invalid. A change
      // that concerns nobody becomes the first valid one.
      changeLog.clear();
      await client.query(`SELECT publish_change('account', gen_random_uuid())`);
      events.emit(RESET_EVENT);
      await once(client, 'end', { signal });
    } finally {
      await client.end();
    }
  }

  async function listenUntilStopped(): Promise<void> {
    for (;;) {
      try {
        await listenUntilDisconnected();
      } catch (error) {
        if (signal.aborted) return;
        logger.warn({ err: error }, 'Change feed is reconnecting');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  function waitForEvent(eventNames: string[]): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(endWait, CHANGE_POLL_TIMEOUT_MS);
      function endWait() {
        clearTimeout(timer);
        for (const name of eventNames) events.off(name, endWait);
        resolve();
      }
      for (const name of eventNames) events.on(name, endWait);
    });
  }

  const listening = listenUntilStopped();

  return {
    async waitForChanges(cursor, scopeIds) {
      const changes = changeLog.readChanges(cursor, scopeIds);
      if (changes.topics.length > 0 || signal.aborted) return changes;
      await waitForEvent([...scopeIds, RESET_EVENT]);
      return changeLog.readChanges(cursor, scopeIds);
    },
    async stop() {
      stopController.abort();
      events.emit(RESET_EVENT);
      await listening;
    },
  };
}
