import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import type { SearchFilters } from '../filters';
import { UNPREPARED } from '../queryOptions';
import { aggregateList } from '../sqlLists';
import {
  matchItemFilters,
  selectFilteredItemIds,
  selectLikedItemIds,
} from './filterConditions';

/** What the items of a group have in common: the source and liked filters treat them alike. */
export interface ItemGroupKey {
  /** The source, and how the items arrived: the source filter matches any of these. */
  origins: (string | null)[];
  liked: boolean;
  passesSourceFilter: boolean;
  passesLikedFilter: boolean;
}

interface ItemGroupRow extends ItemGroupKey {
  itemIdList: string;
  saveTimeList: string;
  /** What `computeItemChecksum` returns for the same snapshot. */
  checksum: string;
}

function hashIds(subquery: Sql): Sql {
  return sql`(SELECT bit_xor(uuid_hash_extended(id, 0)) FROM (${subquery}) AS ids)`;
}

/** Covers every change to the groups, because an item's origins and save time are immutable. */
function selectChecksum(filters: SearchFilters): Sql {
  return sql`
    SELECT concat(
      ${hashIds(selectFilteredItemIds(filters))}, ':', ${hashIds(selectLikedItemIds(filters.userId))}
    ) AS checksum`;
}

export async function computeItemChecksum(
  queryable: Queryable,
  filters: SearchFilters,
): Promise<string | undefined> {
  const [row] = await queryable.queryRows<{ checksum: string }>(
    selectChecksum(filters),
    UNPREPARED,
  );
  return row?.checksum;
}

export function listItemGroupRows(
  queryable: Queryable,
  filters: SearchFilters,
): Promise<ItemGroupRow[]> {
  const { userId, sources, liked } = filters;
  const origins = sql`ARRAY[source, agent_channel, saved_via]`;
  return queryable.queryRows(
    sql`
      SELECT ${origins} AS origins, liked,
        ${sources ? sql`${origins} && ${sources}` : sql`true`} AS passes_source_filter,
        ${liked === undefined ? sql`true` : sql`liked = ${liked}`} AS passes_liked_filter,
        ${aggregateList(sql`id`)} AS item_id_list,
        ${aggregateList(sql`(date_part('epoch', saved_at) * 1000)::bigint`)} AS save_time_list,
        (${selectChecksum(filters)})
      FROM (
        SELECT *, id IN (${selectLikedItemIds(userId)}) AS liked
        FROM items WHERE ${matchItemFilters(filters)}
      ) AS filtered_items
      ${liked ? sql`WHERE liked` : empty}
      GROUP BY source, agent_channel, saved_via, liked`,
    UNPREPARED,
  );
}
