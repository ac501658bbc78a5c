import {
  collapseWhitespace,
  sanitizeText,
  type Item,
  type SearchResult,
  type Snippet,
  type SnippetField,
} from '@tuckaway/contract';

/** In order of preference for the snippet. The title is on the row already. */
const SNIPPET_FIELDS = [
  'body',
  'ocrText',
  'pageText',
  'tags',
  'fileName',
  'url',
] as const;

const SNIPPET_LENGTH = 120;
const SNIPPET_CONTEXT_LENGTH = 30;

const STOP_WORDS = new Set(
  'a about an and at for from i in it me my of on or that the this to with'.split(
    ' ',
  ),
);

const DIACRITICS = '[\\u0300-\\u036f]*';

/** Returns one pattern per word of `text`. They match text in Unicode form NFD. */
export function createTermPatterns(text: string): RegExp[] {
  const words: string[] =
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(new RegExp(DIACRITICS, 'g'), '')
      .match(/[\p{L}\p{M}\p{N}\p{So}]+/gu) ?? [];
  const keywords = words.filter(word => !STOP_WORDS.has(word));

  return [...new Set(keywords.length > 0 ? keywords : words)].map(term => {
    // `\b` knows only ASCII words; other scripts match at any position.
    const boundary = /^\w/.test(term) ? '\\b' : '';
    return new RegExp(boundary + term.replace(/./gu, `$&${DIACRITICS}`), 'i');
  });
}

function getFieldText(item: Item, field: SnippetField): string {
  const text = field === 'tags' ? item.tags.join(', ') : item[field];
  return text?.normalize('NFD') ?? '';
}

function createSnippet(
  field: SnippetField,
  fieldText: string,
  patterns: RegExp[],
): Snippet {
  const anyTerm = new RegExp(
    patterns.map(({ source }) => source).join('|'),
    'gi',
  );
  const matchIndex = fieldText.search(anyTerm);
  const start = Math.max(0, matchIndex - SNIPPET_CONTEXT_LENGTH);
  const end = start + SNIPPET_LENGTH;
  const text = [
    start > 0 ? '…' : '',
    collapseWhitespace(sanitizeText(fieldText.slice(start, end))),
    end < fieldText.length ? '…' : '',
  ].join('');
  const highlights = [...text.matchAll(anyTerm)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  return { text, field, highlights };
}

/** Scores `item` by the share of `patterns` that it matches. */
export function matchItem(item: Item, patterns: RegExp[]): SearchResult {
  if (patterns.length === 0)
    return { item, score: 1, matchType: 'strong', snippet: null };

  const fields = SNIPPET_FIELDS.map(field => ({
    field,
    text: getFieldText(item, field),
  }));
  const texts = [
    getFieldText(item, 'title'),
    ...fields.map(({ text }) => text),
  ];
  const matched = patterns.filter(pattern =>
    texts.some(text => pattern.test(text)),
  );
  const source = fields.find(({ text }) =>
    matched.some(pattern => pattern.test(text)),
  );

  return {
    item,
    score: matched.length / patterns.length,
    matchType: matched.length === patterns.length ? 'strong' : 'related',
    snippet: source ? createSnippet(source.field, source.text, matched) : null,
  };
}
