import { LRUCache } from 'lru-cache';
import pluralize from 'pluralize';

// These look like plurals, but their singular means something else.
const INVARIANT_WORDS = new Set(
  `abs aws bonds boots cors dns doms glasses https ios irs jeans locals macros mars mice nas
  oscars roses ruins savings shorts slides tls`.split(/\s+/),
);

// pluralize tries dozens of regular expressions on each word.
const singularByWord = new LRUCache<string, string>({
  max: 10_000,
  memoMethod: word => pluralize.singular(word),
});

/** Returns the words of `text` without case, accents and possessive endings. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['’]s\b/g, '');
  return foldedText.match(/[\p{L}\p{N}\p{M}]{1,40}/gu) ?? [];
}

export function getWordKeys(text: string): string[] {
  return splitWords(text).map(word =>
    word.length > 2 && !INVARIANT_WORDS.has(word)
      ? singularByWord.memo(word)
      : word,
  );
}

/** Forms of one phrase share a key: "Road trips", "road-trip" and "#roadtrip". */
export function getPhraseKey(phrase: string): string {
  return getWordKeys(phrase).join('');
}
