import type {
  DateRange,
  QueryFilter,
  QueryFilterType,
  SearchNotice,
} from '@tuckaway/contract';
import { DateTime } from 'luxon';
import { findDatePhrase, type DatePhrase } from './dates/findDatePhrase';
import { resolveDatePhrase } from './dates/resolveDatePhrase';
import { extractSearchText } from './extractSearchText';
import {
  findLikedPhrases,
  findSourcePhrases,
  type SourcePhrase,
} from './filterPhrases';
import { createMatchText, maskSpans, type Span } from './phrases';

interface ParseQueryOptions {
  now: Date;
  /** IANA name of the user's time zone. */
  timezone: string;
  /** Filter types whose words stay in `text`. */
  literal: readonly QueryFilterType[];
}

export interface ParsedQuery {
  /** What is left to search for. Keeps quotation marks and a trailing space. */
  text: string;
  dateRange: DateRange | null;
  /** At most one filter of each type. */
  queryFilters: QueryFilter[];
  notices: SearchNotice[];
}

interface ParsedDate extends Pick<ParsedQuery, 'dateRange' | 'notices'> {
  /** The parts of the query that are not searched as text. */
  spans: Span[];
}

const NO_DATE: ParsedDate = { dateRange: null, notices: [], spans: [] };

function joinSpans(query: string, spans: Span[]): string {
  return spans.map(({ start, end }) => query.slice(start, end)).join(' ');
}

function parseDate(
  query: string,
  phrase: DatePhrase,
  now: DateTime,
): ParsedDate {
  const datePhrase = joinSpans(query, [phrase]);
  const resolution = resolveDatePhrase(phrase, now);
  if (resolution.status === 'valid') {
    const { from, to } = resolution;
    return {
      dateRange: { from, to, datePhrase },
      notices: [],
      spans: [phrase],
    };
  }

  const isTopic = resolution.status === 'topic';
  const outcome = isTopic ? 'searched as text' : 'ignored';
  const message = `“${datePhrase}” was ${outcome} because ${resolution.cause}.`;
  return {
    dateRange: null,
    notices: [{ code: 'date_ignored', message }],
    spans: isTopic ? [] : [phrase],
  };
}

function createQueryFilters(
  query: string,
  sourcePhrases: SourcePhrase[],
  likedPhrases: Span[],
): QueryFilter[] {
  const filters: QueryFilter[] = [];
  if (likedPhrases.length > 0) {
    filters.push({ type: 'liked', phrase: joinSpans(query, likedPhrases) });
  }
  if (sourcePhrases.length > 0) {
    filters.push({
      type: 'source',
      sources: [...new Set(sourcePhrases.flatMap(({ sources }) => sources))],
      phrase: joinSpans(query, sourcePhrases),
    });
  }
  return filters;
}

/** Finds phrases of every type, so that one literal type does not change the others. */
function findPhrases(query: string) {
  const matchText = createMatchText(query);
  const date = findDatePhrase(matchText);
  const textWithoutDate = maskSpans(matchText, date ? [date] : []);
  const source = findSourcePhrases(textWithoutDate);
  const liked = findLikedPhrases(maskSpans(textWithoutDate, source));
  return { date, source, liked };
}

/** Splits `q` into search text and filters, as docs/search-syntax.md describes. */
export function parseQuery(
  q: string,
  { now, timezone, literal }: ParseQueryOptions,
): ParsedQuery {
  const query = q.replace(/\s+/g, ' ');
  const phrases = findPhrases(query);
  const sourcePhrases = literal.includes('source') ? [] : phrases.source;
  const likedPhrases = literal.includes('liked') ? [] : phrases.liked;
  const date =
    phrases.date && !literal.includes('date')
      ? parseDate(
          query,
          phrases.date,
          DateTime.fromJSDate(now, { zone: timezone }),
        )
      : NO_DATE;

  return {
    text: extractSearchText(query, [
      ...date.spans,
      ...sourcePhrases,
      ...likedPhrases,
    ]),
    dateRange: date.dateRange,
    queryFilters: createQueryFilters(query, sourcePhrases, likedPhrases),
    notices: [...date.notices],
  };
}
