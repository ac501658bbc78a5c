import type { Import } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';

const RECENT_IMPORT_COUNT = 5;

export const IMPORT_COLUMNS = sql`
  id, state, file_name, total_count, created_count, duplicate_count,
  failed_count, failures, warning_count, warnings, created_at`;

export function findImport(
  queryable: Queryable,
  userId: string,
  importId: string,
): Promise<Import | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT ${IMPORT_COLUMNS} FROM imports WHERE user_id = ${userId} AND id = ${importId}`);
}

export function listRecentImports(
  queryable: Queryable,
  userId: string,
): Promise<Import[]> {
  return queryable.queryRows(sql`
    SELECT ${IMPORT_COLUMNS} FROM imports WHERE user_id = ${userId}
    ORDER BY state = 'running' DESC, created_at DESC LIMIT ${RECENT_IMPORT_COUNT}`);
}

export async function countRunningImports(
  queryable: Queryable,
  userId: string,
): Promise<number> {
  const { count } = await queryable.queryOneRow<{ count: number }>(sql`
    SELECT count(*) FROM imports WHERE user_id = ${userId} AND state = 'running'`);
  return count;
}
