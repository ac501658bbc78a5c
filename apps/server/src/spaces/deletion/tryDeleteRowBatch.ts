import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database';

const ROW_BATCH_SIZE = 10_000;

/** Returns false if no row of `table` matches `condition`. */
export async function tryDeleteRowBatch(
  queryable: Queryable,
  table: Sql,
  condition: Sql,
): Promise<boolean> {
  const rowCount = await queryable.execute(sql`
    DELETE FROM ${table}
    WHERE ctid = ANY (ARRAY(SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${ROW_BATCH_SIZE}))`);
  return rowCount > 0;
}
