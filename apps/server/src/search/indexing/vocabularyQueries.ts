import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database';

/** Removes the marks of one Space with a stale vocabulary, and returns its id. */
export async function dequeueStaleSpaceId(
  queryable: Queryable,
): Promise<string | undefined> {
  const row = await queryable.queryFirstRow<{ spaceId: string }>(sql`
    WITH deleted_marks AS (
      DELETE FROM stale_vocabularies
      WHERE space_id = (SELECT space_id FROM stale_vocabularies LIMIT 1)
      RETURNING space_id
    )
    SELECT space_id FROM deleted_marks LIMIT 1`);
  return row?.spaceId;
}

/** Returns the Space's vocabulary, and the terms that its items have now. */
export function listWordsAndTerms(
  queryable: Queryable,
  spaceId: string,
): Promise<{ words: string[]; terms: string[] }> {
  const isInSpace = sql`item_id IN (SELECT id FROM items WHERE space_id = ${spaceId})`;
  return queryable.queryOneRow(sql`
    SELECT ARRAY(SELECT word FROM space_words WHERE space_id = ${spaceId}) AS words,
      ARRAY(
        SELECT unnest(tsvector_to_array(terms)) FROM item_chunks WHERE ${isInSpace}
        UNION
        SELECT unnest(tsvector_to_array(terms)) FROM item_related_terms WHERE ${isInSpace}
      ) AS terms`);
}

export async function deleteWords(
  queryable: Queryable,
  spaceId: string,
  words: string[],
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM space_words WHERE space_id = ${spaceId} AND word = ANY (${words})`,
  );
}
