import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import { formatVector } from '../formatVector';
import type { KeywordRows } from './buildKeywordRows';
import type { RelatedTermRows } from './buildRelatedTermRows';

interface ItemKey {
  id: string;
  spaceId: string;
}

/** Adds `words` to the vocabulary of the Space of the statement's `item` row. */
function insertNewWords(words: string[]): Sql {
  return sql`
    INSERT INTO space_words (space_id, word)
    SELECT space_id, unnest(${words}::text[]) FROM item
    EXCEPT
    SELECT space_id, word FROM space_words
    WHERE space_id = (SELECT space_id FROM item) AND word = ANY (${words}::text[])`;
}

/** Writes the chunks of the statement's `item` row, skipping unchanged ones. */
function upsertChunks(chunks: KeywordRows['chunks']): Sql {
  return sql`
    INSERT INTO item_chunks AS stored (item_id, space_id, chunk_index, field, terms, text)
    SELECT * FROM item, unnest(
      ${chunks.map(chunk => chunk.chunkIndex)}::integer[],
      ${chunks.map(chunk => chunk.field)}::text[],
      ${chunks.map(chunk => chunk.terms)}::tsvector[],
      ${chunks.map(chunk => chunk.text)}::text[]
    )
    ON CONFLICT (item_id, chunk_index) DO UPDATE
    SET space_id = excluded.space_id, field = excluded.field,
      terms = excluded.terms, text = excluded.text
    WHERE (stored.space_id, stored.field, stored.text)
      <> (excluded.space_id, excluded.field, excluded.text)`;
}

/** One statement, because it is part of every save. */
export async function replaceKeywordRows(
  queryable: Queryable,
  { id, spaceId }: ItemKey,
  { chunks, words }: KeywordRows,
): Promise<void> {
  const chunkIndexes = chunks.map(chunk => chunk.chunkIndex);
  await queryable.execute(sql`
    WITH item (id, space_id) AS (VALUES (${id}::uuid, ${spaceId}::uuid)),
    deleted_chunks AS (
      DELETE FROM item_chunks
      WHERE item_id = ${id} AND chunk_index <> ALL (${chunkIndexes}::integer[])
    ), moved_embeddings AS (
      UPDATE item_embeddings SET space_id = ${spaceId}
      WHERE item_id = ${id} AND space_id <> ${spaceId}
    ), moved_related_terms AS (
      UPDATE item_related_terms SET space_id = ${spaceId}
      WHERE item_id = ${id} AND space_id <> ${spaceId}
    ), new_words AS (${insertNewWords(words)})
    ${upsertChunks(chunks)}`);
}

/** Leaves the item's other chunks as they are. */
export async function updateKeywordRows(
  queryable: Queryable,
  { id, spaceId }: ItemKey,
  { chunks, words }: KeywordRows,
): Promise<void> {
  await queryable.execute(sql`
    WITH item (id, space_id) AS (VALUES (${id}::uuid, ${spaceId}::uuid)),
    new_words AS (${insertNewWords(words)})
    ${upsertChunks(chunks)}`);
}

/** No row for a deleted item; the lock keeps the item in its Space until the write commits. */
function selectLockedItem(itemId: string): Sql {
  return sql`SELECT id, space_id FROM items WHERE id = ${itemId} FOR SHARE`;
}

export async function replaceRelatedTerms(
  queryable: Queryable,
  itemId: string,
  { groups, words }: RelatedTermRows,
): Promise<void> {
  const weights = groups.map(group => group.weight);
  await queryable.execute(sql`
    WITH item AS (${selectLockedItem(itemId)}), deleted_groups AS (
      DELETE FROM item_related_terms
      WHERE item_id = (SELECT id FROM item) AND weight <> ALL (${weights}::real[])
    ), new_words AS (${insertNewWords(words)})
    INSERT INTO item_related_terms (item_id, space_id, weight, terms)
    SELECT * FROM item, unnest(${weights}::real[], ${groups.map(group => group.terms)}::tsvector[])
    ON CONFLICT (item_id, weight) DO UPDATE SET terms = excluded.terms`);
}

interface ChunkEmbeddings {
  modelId: string;
  chunkIndexes: number[];
  embeddings: Float32Array[];
  searchEmbeddings: Float32Array[];
}

export async function replaceEmbeddings(
  queryable: Queryable,
  itemId: string,
  { modelId, chunkIndexes, embeddings, searchEmbeddings }: ChunkEmbeddings,
): Promise<void> {
  await queryable.execute(sql`
    WITH item AS (${selectLockedItem(itemId)}), deleted_embeddings AS (
      DELETE FROM item_embeddings
      WHERE item_id = (SELECT id FROM item) AND chunk_index <> ALL (${chunkIndexes}::integer[])
    )
    INSERT INTO item_embeddings (model_id, item_id, space_id, chunk_index, embedding, search_embedding)
    SELECT ${modelId}, * FROM item, unnest(
      ${chunkIndexes}::integer[],
      ${embeddings.map(formatVector)}::halfvec[],
      ${searchEmbeddings.map(formatVector)}::halfvec[]
    )
    ON CONFLICT (item_id, chunk_index) DO UPDATE
    SET model_id = excluded.model_id, embedding = excluded.embedding,
      search_embedding = excluded.search_embedding`);
}
