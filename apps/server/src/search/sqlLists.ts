import sql, { type Sql } from 'sql-template-tag';

/**
 * Aggregates `column` into a comma-separated list. For thousands of items, this
 * is built and parsed several times faster than one row per item.
 */
export function aggregateList(column: Sql): Sql {
  return sql`string_agg(${column}::text, ',')`;
}

export function splitList(list: string | null): string[] {
  return list?.split(',') ?? [];
}
