import * as z from 'zod';
import type { ItemSummary } from './item';
import { MAX_QUERY_LENGTH } from './limits';
import { idSchema, paginationSchema, timestampSchema } from './primitives';
import { SOURCES, type Source } from './source';
import { createTextSchema } from './text';

/** The filters that words in `q` can set. */
export const QUERY_FILTER_TYPES = ['date', 'source', 'liked'] as const;
export type QueryFilterType = (typeof QUERY_FILTER_TYPES)[number];

function createListSchema<const Value extends string>(
  values: readonly Value[],
) {
  return z
    .string()
    .transform(list => list.split(',').filter(Boolean))
    .pipe(z.array(z.enum(values)));
}

export const searchQuerySchema = paginationSchema.extend({
  q: createTextSchema(MAX_QUERY_LENGTH).default(''),
  source: createListSchema(SOURCES).default([]),
  liked: z.stringbool().optional(),
  spaceId: idSchema.optional(),
  categoryId: idSchema.optional(),
  from: timestampSchema.optional(),
  /** Exclusive. */
  to: timestampSchema.optional(),
  /** Filter types whose words in `q` are searched as text. */
  literal: createListSchema(QUERY_FILTER_TYPES).default([]),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export type SnippetField =
  'title' | 'tags' | 'body' | 'pageText' | 'ocrText' | 'fileName' | 'url';

export interface Snippet {
  text: string;
  field: SnippetField;
  /** UTF-16 offsets into `text`; `end` is exclusive. */
  highlights: { start: number; end: number }[];
}

export interface SearchResult {
  item: ItemSummary;
  score: number;
  matchType: 'strong' | 'related';
  snippet: Snippet | null;
}

export interface DateRange {
  from: string | null;
  /** Exclusive. */
  to: string | null;
  /** The words of `q` that the range was parsed from. */
  datePhrase: string;
}

/** A source or liked filter, with the words of `q` that it was parsed from. */
export type QueryFilter =
  | { type: 'source'; sources: Source[]; phrase: string }
  | { type: 'liked'; phrase: string };

/** The result count of each choice, with all other filters applied. */
export interface SearchFacets {
  source: Partial<Record<Source, number>>;
  liked: number;
}

export interface SearchNotice {
  code: 'date_ignored' | 'query_corrected' | 'keyword_only';
  message: string;
}

export interface SearchResponse {
  results: SearchResult[];
  totalCount: number;
  /** Matches without any filter; set only when the filters leave no result. */
  unfilteredCount: number | null;
  /** `q` without the words that became filters. */
  searchText: string;
  dateRange: DateRange | null;
  queryFilters: QueryFilter[];
  facets: SearchFacets;
  notices: SearchNotice[];
  nextCursor: string | null;
}

/** `GET /v1/items/:id/similar` */
export interface SimilarItemsResponse {
  items: ItemSummary[];
}
