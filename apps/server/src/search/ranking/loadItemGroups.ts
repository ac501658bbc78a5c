import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../db/database';
import type { SearchFilters } from '../filters';
import { splitList } from '../sqlLists';
import {
  computeItemChecksum,
  listItemGroupRows,
  type ItemGroupKey,
} from './itemGroupQueries';

export interface ItemGroup extends ItemGroupKey {
  itemIds: string[];
  /** The `savedAt` of each item, in milliseconds since 1970. */
  saveTimes: number[];
}

interface CacheEntry {
  checksum: string | undefined;
  groups: ItemGroup[];
}

const MAX_CACHE_ENTRY_COUNT = 2000;
/** About 50 MB. */
const MAX_CACHED_ITEM_COUNT = 500_000;

const cache = new LRUCache<string, CacheEntry>({
  max: MAX_CACHE_ENTRY_COUNT,
  maxSize: MAX_CACHED_ITEM_COUNT,
  // The size of an entry must be positive.
  sizeCalculation: ({ groups }) =>
    groups.reduce((count, group) => count + group.itemIds.length, 1),
});

/**
 * Returns every item that passes `filters`, and the others that a facet counts.
 * Each keystroke needs the same items, so they are cached. Their checksum takes
 * a fifth of the time of listing them, and shows whether the entry is current.
 */
export async function loadItemGroups(
  queryable: Queryable,
  filters: SearchFilters,
): Promise<ItemGroup[]> {
  const cacheKey = JSON.stringify(filters);
  const cachedEntry = cache.get(cacheKey);
  if (cachedEntry) {
    const checksum = await computeItemChecksum(queryable, filters);
    if (checksum === cachedEntry.checksum) return cachedEntry.groups;
  }

  const rows = await listItemGroupRows(queryable, filters);
  const groups = rows.map(({ itemIdList, saveTimeList, ...groupKey }) => ({
    ...groupKey,
    itemIds: splitList(itemIdList),
    saveTimes: splitList(saveTimeList).map(Number),
  }));
  cache.set(cacheKey, { checksum: rows[0]?.checksum, groups });
  return groups;
}
