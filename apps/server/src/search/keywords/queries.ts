import sql, { type Sql } from 'sql-template-tag';
import { UNPREPARED } from '../queryOptions';
import { matchCategories } from '../ranking/filterConditions';
import type { SearchScope } from '../searchScope';
import { aggregateList, splitList } from '../sqlLists';

/** A term that more items imply, such as "person", tells nothing about any of them. */
const MAX_RELATED_ITEM_COUNT = 500;

/** A range condition, which an index serves. */
function matchPrefix(column: Sql, prefix: Sql): Sql {
  return sql`${column} BETWEEN ${prefix} AND ${prefix} || U&'\\+10FFFF'`;
}

/** Returns the `limit` shortest words that start with each prefix, which may be one of them. */
export async function listWordsByPrefix(
  { database, spaceIds }: SearchScope,
  { prefixes, limit }: { prefixes: string[]; limit: number },
): Promise<Map<string, string[]>> {
  const rows = await database.queryRows<{ prefix: string; words: string[] }>(
    sql`
    SELECT prefix, ARRAY(
      SELECT word FROM space_words
      WHERE space_id = ANY (${spaceIds}) AND ${matchPrefix(sql`word`, sql`prefix`)}
      GROUP BY word ORDER BY length(word), word LIMIT ${limit}
    ) AS words
    FROM unnest(${prefixes}::text[]) AS prefix`,
    UNPREPARED,
  );
  return new Map(rows.map(({ prefix, words }) => [prefix, words]));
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
  /** `null` when the items imply the phrase without containing it. */
  chunkIndex: number | null;
  /** 1 when the items contain the phrase. */
  weight: number;
  itemIds: string[];
}

/** Returns the posting lists of each phrase, a sequence of terms, from both indexes. */
export async function listPostings(
  { database, spaceIds }: SearchScope,
  phrases: string[][],
): Promise<PostingList[][]> {
  const textQueries = phrases.map(terms =>
    terms.map(term => `'${term}'`).join(' <-> '),
  );
  const isMatch = sql`space_id = ANY (${spaceIds}) AND terms @@ phrase.query`;
  const rows = await database.queryRows<
    Omit<PostingList, 'itemIds'> & { phraseIndex: number; itemIdList: string }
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
  return phrases.map((_, phraseIndex) =>
    rows
      .filter(row => row.phraseIndex === phraseIndex)
      .map(({ chunkIndex, weight, itemIdList }) => ({
        chunkIndex,
        weight,
        itemIds: splitList(itemIdList),
      })),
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
