import { createMatchText, type Span } from './phrases';

/** Words that join a filter phrase to the topic, as in "that I saved last week about". */
const CONNECTING_WORD = `(?:${[
  "i(?:'ve| have| had)?(?: really)?(?: add| added| found| got| read| save| saw| sent| shared| watched)?",
  'saved|bookmarked|forwarded',
  'show me|find me|what(?: did)?(?= i\\b)',
  'about|all|and|for|from|my|of|on|only|or|that|the|those|where|which|with',
].join('|')})`;
/** Connecting only before another connecting word, so "things to do" keeps its noun. */
const GENERIC_NOUN =
  '(?:anything|everything|items?|links?|posts?|saves|something|stuff|things?)';

const SEPARATOR = '[ ,;.:!?()]';
const CONNECTING_WORD_OR_END = `(?:${CONNECTING_WORD}(?: |$)|$)`;
const LEADING_WORDS = new RegExp(
  `^(?:${SEPARATOR}*(?: |$))?(?:${CONNECTING_WORD}(?: |$)|(?:${GENERIC_NOUN}|find|show)(?: |$)(?=${CONNECTING_WORD_OR_END}))*`,
);
const TRAILING_WORDS = new RegExp(`(?: ${CONNECTING_WORD})*${SEPARATOR}*$`);

function trimConnectingWords(segment: string): string {
  const matchText = createMatchText(segment);
  const start = LEADING_WORDS.exec(matchText)?.[0].length;
  return segment.slice(start, matchText.search(TRAILING_WORDS));
}

/** Returns `query` without `spans` and without the connecting words around them. */
export function extractSearchText(query: string, spans: Span[]): string {
  if (spans.length === 0) return query;

  const segments: string[] = [];
  let segmentStart = 0;
  for (const span of spans.toSorted(
    (left, right) => left.start - right.start,
  )) {
    segments.push(query.slice(segmentStart, span.start));
    segmentStart = span.end;
  }
  segments.push(query.slice(segmentStart));

  const text = segments.map(trimConnectingWords).filter(Boolean).join(' ');
  return text !== '' && query.endsWith(' ') ? `${text} ` : text;
}
