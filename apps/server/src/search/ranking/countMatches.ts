import { SOURCES, type SearchFacets } from '@tuckaway/contract';
import type { MatchGroup } from './queries';

function sumCounts(groups: MatchGroup[]): number {
  return groups.reduce((sum, group) => sum + group.count, 0);
}

export function countResults(groups: MatchGroup[]): number {
  return sumCounts(
    groups.filter(group => group.passesSourceFilter && group.passesLikedFilter),
  );
}

/** Each facet ignores its own filter, so it tells what choosing it would give. */
export function countFacets(groups: MatchGroup[]): SearchFacets {
  const facets: SearchFacets = {
    source: {},
    liked: sumCounts(
      groups.filter(group => group.passesSourceFilter && group.liked),
    ),
  };
  for (const source of SOURCES) {
    const count = sumCounts(
      groups.filter(
        group => group.passesLikedFilter && group.origins.includes(source),
      ),
    );
    if (count > 0) facets.source[source] = count;
  }
  return facets;
}
