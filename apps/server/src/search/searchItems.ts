import type { SearchQuery, SearchResponse } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import { encodeCursor } from '../http/cursor';
import { requireSpace } from '../spaces/access';
import type { Clock } from '../time/clock';
import { combineFilters, hasItemFilter, type SearchFilters } from './filters';
import { loadResults } from './loadResults';
import { parseQuery } from './query/parseQuery';
import type { QueryEmbeddingDependencies } from './queryEmbedding';
import { loadItemGroups } from './ranking/loadItemGroups';
import { rankItems } from './ranking/rankItems';
import { decodeSearchCursor, type SearchCursor } from './searchCursor';
import { loadSearchScope } from './searchScope';
import { startTextSearch } from './startTextSearch';

export interface SearchDependencies extends QueryEmbeddingDependencies {
  database: Queryable;
  clock: Clock;
}

/** Without text, every item matches equally, which lists the newest first. */
const getConstantScore = () => 1;

export async function searchItems(
  dependencies: SearchDependencies,
  {
    user,
    query,
  }: { user: { id: string; timezone: string }; query: SearchQuery },
): Promise<SearchResponse> {
  const { database, clock } = dependencies;
  const { id: userId, timezone } = user;
  const { after, firstPageStatistics } = decodeSearchCursor(query.cursor);
  const parsedQuery = parseQuery(query.q, {
    now: clock.getCurrentTime(),
    timezone,
    literal: query.literal,
  });
  const { text, dateRange, queryFilters } = parsedQuery;
  if (query.spaceId) await requireSpace(database, userId, query.spaceId);

  const scope = await loadSearchScope(database, userId);
  const { spaceIds } = scope;
  const matchText =
    text.trim() === ''
      ? undefined
      : startTextSearch(dependencies, { text, scope, firstPageStatistics });

  async function findMatches(filters: SearchFilters) {
    const [itemGroups, textMatches] = await Promise.all([
      loadItemGroups(database, filters),
      matchText?.(filters),
    ]);
    const getScore = textMatches?.getScore ?? getConstantScore;
    // One item past the page shows whether another page follows.
    const ranking = rankItems(itemGroups, getScore, {
      after,
      limit: query.limit + 1,
    });
    return { ranking, textMatches };
  }

  const filters = combineFilters({ userId, spaceIds }, query, parsedQuery);
  const { ranking, textMatches } = await findMatches(filters);
  const isEmptiedByFilters =
    ranking.totalCount === 0 &&
    (Boolean(query.spaceId) || hasItemFilter(filters));
  const unfiltered = isEmptiedByFilters
    ? await findMatches({ userId, spaceIds })
    : undefined;

  const page = ranking.page.slice(0, query.limit);
  const nextCursor: SearchCursor = {
    after: page.at(-1),
    firstPageStatistics: textMatches?.statistics,
  };
  return {
    results: await loadResults(database, { userId, page, textMatches }),
    totalCount: ranking.totalCount,
    unfilteredCount: unfiltered?.ranking.totalCount ?? null,
    searchText: text,
    dateRange,
    queryFilters,
    facets: ranking.facets,
    notices: [...parsedQuery.notices, ...(textMatches?.notices ?? [])],
    nextCursor:
      ranking.page.length > query.limit ? encodeCursor(nextCursor) : null,
  };
}
