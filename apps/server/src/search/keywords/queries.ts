import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import { UNPREPARED } from '../queryOptions';
import { matchCategories } from '../ranking/filterConditions';
import { aggregateList, splitList } from '../sqlLists';

/** The Spaces of the caller. No lookup reads words or counts from any other. */
export interface SearchScope {
  database: Queryable;
  spaceIds: string[];
}

/** A term that more items imply, such as "person", tells nothing about any of them. */
const MAX_RELATED_ITEM_COUNT = 500;

/** A range condition, which an index serves. */
function matchPrefix(column: Sql, prefix: Sql): Sql {
  return sql`${column} BETWEEN ${prefix} AND ${prefix} || U&'\\+10FFFF'`;
}

/** Returns the shortest words that start with `prefix`, which may be one of them. */
export async function listWordsByPrefix(
  { database, spaceIds }: SearchScope,
  { prefix, limit }: { prefix: string; limit: number },
): Promise<string[]> {
  const rows = await database.queryRows<{ word: string }>(sql`
    SELECT word FROM space_words
    WHERE space_id = ANY (${spaceIds}) AND ${matchPrefix(sql`word`, sql`${prefix}`)}
    GROUP BY word ORDER BY length(word), word LIMIT ${limit}`);
  return rows.map(row => row.word);
}

/**
 * Returns the words of about the length of `word` that share its first two
 * letters or its last half. One typo cannot change both.
 */
export async function listSimilarWords(
  { database, spaceIds }: SearchScope,
  { word, maxDistance }: { word: string; maxDistance: number },
): Promise<string[]> {
  const isCandidate = sql`
    space_id = ANY (${spaceIds}) AND length(word) > 3
    AND abs(length(word) - length(${word})) <= ${maxDistance}`;
  const prefix = sql`left(${word}, 2)`;
  const reversedSuffix = sql`left(reverse(${word}), (length(${word}) - 1) / 2)`;
  const rows = await database.queryRows<{ word: string }>(
    sql`
      SELECT word FROM space_words WHERE ${isCandidate} AND ${matchPrefix(sql`word`, prefix)}
      UNION
      SELECT word FROM space_words
      WHERE ${isCandidate} AND ${matchPrefix(sql`reverse(word)`, reversedSuffix)}
      ORDER BY word`,
    UNPREPARED,
  );
  return rows.map(row => row.word);
}

/** Items that contain a phrase in the same chunk, or that imply it with the same weight. */
export interface PostingList {
  phraseIndex: number;
  /** `null` when the items imply the phrase without containing it. */
  chunkIndex: number | null;
  /** 1 when the items contain the phrase. */
  weight: number;
  itemIds: string[];
}

/** Looks up each phrase, a sequence of terms, in both indexes. */
export async function listPostings(
  { database, spaceIds }: SearchScope,
  phrases: string[][],
): Promise<PostingList[]> {
  const textQueries = phrases.map(terms =>
    terms.map(term => `'${term}'`).join(' <-> '),
  );
  const isMatch = sql`space_id = ANY (${spaceIds}) AND terms @@ phrase.query`;
  const rows = await database.queryRows<
    Omit<PostingList, 'itemIds'> & { itemIdList: string }
  >(
    sql`
      SELECT phrase.position - 1 AS phrase_index, postings.*
      FROM unnest(${textQueries}::tsquery[]) WITH ORDINALITY AS phrase (query, position)
      CROSS JOIN LATERAL (
        SELECT chunk_index, 1 AS weight, ${aggregateList(sql`item_id`)} AS item_id_list
        FROM item_chunks WHERE ${isMatch} GROUP BY chunk_index
        UNION ALL
        SELECT NULL, weight, ${aggregateList(sql`item_id`)}
        FROM (
          SELECT *, count(*) OVER () AS item_count FROM (
            SELECT item_id, weight FROM item_related_terms
            WHERE ${isMatch} LIMIT ${MAX_RELATED_ITEM_COUNT + 1}
          ) AS limited_items
        ) AS related_items
        WHERE item_count <= ${MAX_RELATED_ITEM_COUNT} GROUP BY weight
      ) AS postings`,
    UNPREPARED,
  );
  return rows.map(({ itemIdList, ...row }) => ({
    ...row,
    itemIds: splitList(itemIdList),
  }));
}

export function listCategoryNames({
  database,
  spaceIds,
}: SearchScope): Promise<{ id: string; name: string }[]> {
  return database.queryRows(
    sql`SELECT id, name FROM categories WHERE space_id = ANY (${spaceIds})`,
  );
}

/** Includes the items of their sub-categories. */
export async function listCategoryItemIds(
  { database, spaceIds }: SearchScope,
  categoryIds: string[],
): Promise<string[]> {
  const { itemIdList } = await database.queryOneRow<{
    itemIdList: string | null;
  }>(sql`
    SELECT ${aggregateList(sql`id`)} AS item_id_list FROM items
    WHERE ${matchCategories(spaceIds, categoryIds)}`);
  return splitList(itemIdList);
}
