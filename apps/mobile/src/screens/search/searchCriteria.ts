import type { QueryFilterType, Source } from '@tuckaway/contract';
import type { SearchRequest } from '../../api/search';
import { getDateBounds, type DateFilter } from './filters/dateFilter';

/** The filters that the user sets with chips. */
export interface SearchFilters {
  sources: Source[];
  isLiked: boolean;
  spaceId?: string;
  categoryId?: string;
  date?: DateFilter;
}

/** Words of the query that the server reads as a filter. */
export interface FilterPhrase {
  type: QueryFilterType;
  phrase: string;
}

export interface SearchCriteria {
  text: string;
  filters: SearchFilters;
  /** Phrases whose chip the user removed. They are searched as text. */
  literalPhrases: FilterPhrase[];
}

export const NO_FILTERS: SearchFilters = { sources: [], isLiked: false };

export function toSearchRequest({
  text,
  filters,
  literalPhrases,
}: SearchCriteria): SearchRequest {
  return {
    // A trailing space tells the server that the last word is complete.
    q: text.trimStart(),
    source: filters.sources,
    liked: filters.isLiked ? true : undefined,
    spaceId: filters.spaceId,
    categoryId: filters.categoryId,
    literal: literalPhrases.map(({ type }) => type),
    ...(filters.date && getDateBounds(filters.date)),
  };
}

export function hasChipFilters({
  source,
  liked,
  spaceId,
  categoryId,
  from,
  to,
}: SearchRequest): boolean {
  return (
    source.length > 0 || [liked, spaceId, categoryId, from, to].some(Boolean)
  );
}

export function isEmptyRequest(request: SearchRequest): boolean {
  return request.q === '' && !hasChipFilters(request);
}
