import type { SearchResponse, SearchResult } from '@tuckaway/contract';
import { formatCount } from '../../utils/formatCount';

export type ResultListRow =
  | { type: 'heading'; key: string; title: string }
  | ({ type: 'result'; key: string } & SearchResult);

function createSection(
  results: SearchResult[],
  matchType: SearchResult['matchType'],
  title: string,
): ResultListRow[] {
  const rows = results
    .filter(result => result.matchType === matchType)
    .map((result): ResultListRow => ({
      type: 'result',
      key: result.item.id,
      ...result,
    }));
  return rows.length > 0
    ? [{ type: 'heading', key: matchType, title }, ...rows]
    : [];
}

/** Returns the strong matches under the result count, then the related ones. */
export function createResultRows({
  results,
  totalCount,
}: SearchResponse): ResultListRow[] {
  return [
    ...createSection(results, 'strong', formatCount(totalCount, 'result')),
    ...createSection(results, 'related', 'Closest saves'),
  ];
}
