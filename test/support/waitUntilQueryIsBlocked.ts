import sql from 'sql-template-tag';
import type { Queryable } from '../../apps/server/src/db/database';
import { waitUntil } from './waitUntil';

/** Resolves when a statement of another connection waits for a lock. */
export async function waitUntilQueryIsBlocked(
  queryable: Queryable,
): Promise<void> {
  await waitUntil(() =>
    queryable.queryFirstRow(sql`
      SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`),
  );
}
