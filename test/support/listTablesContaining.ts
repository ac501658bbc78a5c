import sql, { raw } from 'sql-template-tag';
import type { Queryable } from '../../apps/server/src/db/database';

/** Searches every column of every table, the job queue included, for any of `values`. */
export async function listTablesContaining(
  database: Queryable,
  values: string[],
): Promise<string[]> {
  const tables = await database.queryRows<{ name: string }>(sql`
    SELECT relid::regclass::text AS name FROM pg_stat_user_tables ORDER BY name`);

  const tableNames = [];
  for (const { name } of tables) {
    const rowCount = await database.execute(sql`
      SELECT FROM ${raw(name)} AS table_row, unnest(${values}::text[]) AS searched_value
      WHERE strpos(table_row::text, searched_value) > 0 LIMIT 1`);
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}
