import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import { formatVector } from '../formatVector';
import type { KeywordRows } from './buildKeywordRows';

/** One statement, because it is part of every save. It rewrites only changed chunks. */
export async function replaceKeywordRows(
  queryable: Queryable,
  { id, spaceId }: { id: string; spaceId: string },
  { chunks, words }: KeywordRows,
): Promise<void> {
  const chunkIndexes = chunks.map(chunk => chunk.chunkIndex);
  await queryable.execute(sql`
    WITH deleted_chunks AS (
      DELETE FROM item_chunks
      WHERE item_id = ${id} AND chunk_index <> ALL (${chunkIndexes}::integer[])
    ), moved_embeddings AS (
      UPDATE item_embeddings SET space_id = ${spaceId}
      WHERE item_id = ${id} AND space_id <> ${spaceId}
    ), moved_related_terms AS (
      UPDATE item_related_terms SET space_id = ${spaceId}
      WHERE item_id = ${id} AND space_id <> ${spaceId}
    ), new_words AS (
      INSERT INTO space_words (space_id, word)
      SELECT ${spaceId}::uuid, unnest(${words}::text[])
      EXCEPT
      SELECT space_id, word FROM space_words
      WHERE space_id = ${spaceId} AND word = ANY (${words}::text[])
    )
    INSERT INTO item_chunks AS stored (item_id, space_id, chunk_index, field, terms, text)
    SELECT ${id}, ${spaceId}, * FROM unnest(
      ${chunkIndexes}::integer[],
      ${chunks.map(chunk => chunk.field)}::text[],
      ${chunks.map(chunk => chunk.terms)}::tsvector[],
      ${chunks.map(chunk => chunk.text)}::text[]
    )
    ON CONFLICT (item_id, chunk_index) DO UPDATE
    SET space_id = excluded.space_id, field = excluded.field,
      terms = excluded.terms, text = excluded.text
    WHERE (stored.space_id, stored.field, stored.text)
      <> (excluded.space_id, excluded.field, excluded.text)`);
}

/** No row for a deleted item; the lock keeps the item in its Space until the write commits. */
function selectLockedItem(itemId: string): Sql {
  return sql`SELECT id, space_id FROM items WHERE id = ${itemId} FOR SHARE`;
}

export async function replaceRelatedTerms(
  queryable: Queryable,
  itemId: string,
  terms: string,
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO item_related_terms (item_id, space_id, terms)
    SELECT id, space_id, ${terms}::tsvector FROM (${selectLockedItem(itemId)}) AS item
    ON CONFLICT (item_id) DO UPDATE SET terms = excluded.terms`);
}

export interface ChunkEmbeddings {
  modelId: string;
  chunkIndexes: number[];
  embeddings: Float32Array[];
}

export async function replaceEmbeddings(
  queryable: Queryable,
  itemId: string,
  { modelId, chunkIndexes, embeddings }: ChunkEmbeddings,
): Promise<void> {
  await queryable.execute(sql`
    WITH item AS (${selectLockedItem(itemId)}), deleted_embeddings AS (
      DELETE FROM item_embeddings
      WHERE item_id = (SELECT id FROM item) AND chunk_index <> ALL (${chunkIndexes}::integer[])
    )
    INSERT INTO item_embeddings (item_id, space_id, model_id, chunk_index, embedding)
    SELECT item.id, item.space_id, ${modelId}, chunk.*
    FROM item, unnest(
      ${chunkIndexes}::integer[],
      ${embeddings.map(formatVector)}::halfvec[]
    ) AS chunk
    ON CONFLICT (item_id, chunk_index) DO UPDATE
    SET model_id = excluded.model_id, embedding = excluded.embedding`);
}
