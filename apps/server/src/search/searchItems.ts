import {
  idSchema,
  timestampSchema,
  type SearchQuery,
  type SearchResponse,
} from '@tuckaway/contract';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { requireSpace } from '../spaces/access';
import type { Clock } from '../time/clock';
import { combineFilters, hasItemFilter } from './filters';
import { loadResults } from './loadResults';
import { parseQuery } from './query/parseQuery';
import { countFacets, countResults } from './ranking/countMatches';
import {
  listMemberSpaceIds,
  rankItems,
  type RankedItem,
} from './ranking/queries';
import {
  searchText,
  type TextSearch,
  type TextSearchDependencies,
} from './searchText';

export interface SearchDependencies extends TextSearchDependencies {
  clock: Clock;
}

const cursorSchema = z.object({
  after: z.object({
    score: z.number(),
    savedAt: timestampSchema,
    id: idSchema,
  }),
  firstPageStatistics: z
    .object({
      itemCounts: z.array(z.int().min(0)),
      exactMatchCount: z.int().min(0),
    })
    .optional(),
});

/** Without text, every item matches equally, which lists the newest first. */
async function findMatches(
  dependencies: SearchDependencies,
  search: TextSearch & { after?: RankedItem; limit: number },
) {
  const textMatches =
    search.text.trim() === ''
      ? undefined
      : await searchText(dependencies, search);
  const ranking = await rankItems(dependencies.database, {
    ...search,
    scoresByItem: textMatches?.scoresByItem,
  });
  return { ...ranking, textMatches, totalCount: countResults(ranking.groups) };
}

export async function searchItems(
  dependencies: SearchDependencies,
  {
    user,
    query,
  }: { user: { id: string; timezone: string }; query: SearchQuery },
): Promise<SearchResponse> {
  const { database, clock } = dependencies;
  const userId = user.id;
  const cursor = query.cursor
    ? decodeCursor(query.cursor, cursorSchema)
    : undefined;
  const parsedQuery = parseQuery(query.q, {
    now: clock.getCurrentTime(),
    timezone: user.timezone,
    literal: query.literal,
  });
  if (query.spaceId) await requireSpace(database, userId, query.spaceId);

  const spaceIds = await listMemberSpaceIds(database, userId);
  const unfilteredSearch = {
    text: parsedQuery.text,
    spaceIds,
    filters: { userId, spaceIds },
    limit: 0,
  };
  const filters = combineFilters(unfilteredSearch.filters, query, parsedQuery);
  // One row past the page shows whether another page follows.
  const matches = await findMatches(dependencies, {
    ...unfilteredSearch,
    ...cursor,
    filters,
    limit: query.limit + 1,
  });
  const { textMatches, totalCount } = matches;
  const page = matches.page.slice(0, query.limit);

  const isEmptiedByFilters =
    totalCount === 0 && (Boolean(query.spaceId) || hasItemFilter(filters));
  const unfilteredMatches = isEmptiedByFilters
    ? await findMatches(dependencies, unfilteredSearch)
    : undefined;

  return {
    results: await loadResults(database, { userId, page, textMatches }),
    totalCount,
    unfilteredCount: unfilteredMatches?.totalCount ?? null,
    searchText: parsedQuery.text,
    dateRange: parsedQuery.dateRange,
    queryFilters: parsedQuery.queryFilters,
    facets: countFacets(matches.groups),
    notices: [...parsedQuery.notices, ...(textMatches?.notices ?? [])],
    nextCursor:
      matches.page.length > query.limit
        ? encodeCursor({
            after: page.at(-1),
            firstPageStatistics: textMatches?.statistics,
          })
        : null,
  };
}
