import { SOURCES, type SearchFacets } from '@tuckaway/contract';
import type { ItemGroup } from './loadItemGroups';

/** A result's sort key; results descend by it. */
export interface RankedItem {
  score: number;
  saveTime: number;
  id: string;
}

interface PageRequest {
  after?: RankedItem;
  limit: number;
}

interface Ranking {
  page: RankedItem[];
  totalCount: number;
  facets: SearchFacets;
}

type MatchGroup = ItemGroup & { matches: RankedItem[] };

function compareRanks(a: RankedItem, b: RankedItem): number {
  return (
    b.score - a.score ||
    b.saveTime - a.saveTime ||
    b.id.localeCompare(a.id, 'en')
  );
}

/** Sorts at most twice `limit` items at a time, so the cost is linear in the matches. */
function selectPage(
  groups: MatchGroup[],
  { after, limit }: PageRequest,
): RankedItem[] {
  let page: RankedItem[] = [];
  let lastItem: RankedItem | undefined;
  for (const { matches } of groups) {
    for (const match of matches) {
      if (after && compareRanks(match, after) <= 0) continue;
      if (lastItem && compareRanks(match, lastItem) > 0) continue;
      page.push(match);
      if (page.length < 2 * limit) continue;
      page = page.sort(compareRanks).slice(0, limit);
      lastItem = page.at(-1);
    }
  }
  return page.sort(compareRanks).slice(0, limit);
}

function countMatches(groups: MatchGroup[]): number {
  return groups.reduce((count, group) => count + group.matches.length, 0);
}

/** Each facet ignores its own filter, so it tells what choosing it would give. */
function countFacets(groups: MatchGroup[]): SearchFacets {
  const facets: SearchFacets = {
    source: {},
    liked: countMatches(
      groups.filter(group => group.passesSourceFilter && group.liked),
    ),
  };
  for (const source of SOURCES) {
    const count = countMatches(
      groups.filter(
        group => group.passesLikedFilter && group.origins.includes(source),
      ),
    );
    if (count > 0) facets.source[source] = count;
  }
  return facets;
}

/** `getScore` returns 0 for an item that does not match. */
export function rankItems(
  itemGroups: ItemGroup[],
  getScore: (itemId: string) => number,
  pageRequest: PageRequest,
): Ranking {
  const groups = itemGroups.map(group => {
    const matches: RankedItem[] = [];
    group.itemIds.forEach((id, index) => {
      const score = getScore(id);
      if (score > 0)
        matches.push({ score, saveTime: group.saveTimes[index] ?? 0, id });
    });
    return { ...group, matches };
  });
  const resultGroups = groups.filter(
    group => group.passesSourceFilter && group.passesLikedFilter,
  );
  return {
    page: selectPage(resultGroups, pageRequest),
    totalCount: countMatches(resultGroups),
    facets: countFacets(groups),
  };
}
