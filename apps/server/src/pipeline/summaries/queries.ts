import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/database';

/** Also removes the summary of a text that an edit has made too short. */
export async function setSummarizable(
  queryable: Queryable,
  itemId: string,
  isSummarizable: boolean,
): Promise<void> {
  await queryable.execute(sql`
    UPDATE items SET is_summarizable = ${isSummarizable}, summary = CASE WHEN ${isSummarizable} THEN summary END
    WHERE id = ${itemId} AND is_summarizable <> ${isSummarizable}`);
}

export async function setSummary(
  queryable: Queryable,
  itemId: string,
  summary: string,
): Promise<void> {
  await queryable.execute(
    sql`UPDATE items SET summary = ${summary} WHERE id = ${itemId}`,
  );
}

export function listUnsummarizedItems(
  queryable: Queryable,
  {
    userId,
    afterItemId,
    limit,
  }: { userId: string; afterItemId?: string; limit: number },
): Promise<{ id: string }[]> {
  return queryable.queryRows(sql`
    SELECT id FROM items
    WHERE creator_id = ${userId} AND is_summarizable AND summary IS NULL
      ${afterItemId ? sql`AND id > ${afterItemId}` : empty}
    ORDER BY id LIMIT ${limit}`);
}
