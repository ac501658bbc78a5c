import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';

export async function getDatabaseCreationTime(
  queryable: Queryable,
): Promise<Date> {
  const { createdAt } = await queryable.queryOneRow<{ createdAt: string }>(
    sql`SELECT min(run_on)::timestamptz AS created_at FROM migrations`,
  );
  return new Date(createdAt);
}

/** Must name every column that refers to a stored file. */
export function listUnreferencedFiles(
  queryable: Queryable,
  refs: string[],
): Promise<{ ref: string }[]> {
  return queryable.queryRows(sql`
    SELECT unnest(${refs}::text[]) AS ref
    EXCEPT SELECT file_ref FROM items
    EXCEPT SELECT thumbnail_ref FROM items
    EXCEPT SELECT file_ref FROM imports`);
}
