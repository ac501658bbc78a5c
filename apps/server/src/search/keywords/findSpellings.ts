import getEditDistance from 'damerau-levenshtein';
import { stem } from 'porter2';
import type { SearchScope } from '../searchScope';
import type { Keyword } from './extractKeywords';
import { listSimilarWords, listWordsByPrefix } from './queries';

/** A keyword as it was typed, or a word of the caller's collection that it may stand for. */
export interface Spelling {
  keyword: Keyword;
  kind: 'exact' | 'completion' | 'correction';
  word: string;
  terms: string[];
}

const MIN_PREFIX_LENGTH = 2;
const MIN_CORRECTED_LENGTH = 4;
/** Each alternative costs an index lookup. */
const MAX_ALTERNATIVE_COUNT = 16;

function getMaxEditDistance(word: string): number {
  // A code that differs by one character is another code.
  if (word.length < MIN_CORRECTED_LENGTH || /\p{N}/u.test(word)) return 0;
  return word.length < 8 ? 1 : 2;
}

async function findNearestWords(
  scope: SearchScope,
  word: string,
): Promise<string[]> {
  const maxDistance = getMaxEditDistance(word);
  if (maxDistance === 0) return [];

  // With one letter replaced, almost any four letters are a word.
  const requiredLetters =
    word.length === MIN_CORRECTED_LENGTH ? Array.from(word) : [];
  const candidates = (
    await listSimilarWords(scope, { word, maxDistance })
  ).filter(candidate =>
    requiredLetters.every(letter => candidate.includes(letter)),
  );
  const distances = candidates.map(
    candidate => getEditDistance(word, candidate).steps,
  );
  const minDistance = distances.includes(1) ? 1 : maxDistance;
  return candidates
    .filter((_, index) => distances[index] === minDistance)
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

/** Keeps the first word of each stem other than the keyword's own. */
function createAlternatives(
  keyword: Keyword,
  kind: Spelling['kind'],
  words: string[],
): Spelling[] {
  const seenTerms = new Set(keyword.terms);
  return words.flatMap(word => {
    const term = stem(word);
    if (seenTerms.has(term)) return [];
    seenTerms.add(term);
    return { keyword, kind, word, terms: [term] };
  });
}

/**
 * Completes the last word, and any word that the collection lacks. Corrects a
 * word that is neither English nor the start of a word in the collection.
 */
async function findAlternatives(
  scope: SearchScope,
  keyword: Keyword,
  completions: string[],
): Promise<Spelling[]> {
  if (completions.includes(keyword.word) && !keyword.isUnfinished) return [];
  if (completions.length > 0 || keyword.isEnglish)
    return createAlternatives(keyword, 'completion', completions);
  const corrections = await findNearestWords(scope, keyword.word);
  return createAlternatives(keyword, 'correction', corrections);
}

function canHaveAlternatives({ word, terms, isQuoted }: Keyword): boolean {
  return !isQuoted && terms.length === 1 && word.length >= MIN_PREFIX_LENGTH;
}

function createExactSpelling(keyword: Keyword): Spelling {
  return { keyword, kind: 'exact', word: keyword.word, terms: keyword.terms };
}

/** Returns everything to look up for `keywords`: each one itself, and its alternatives. */
export async function findSpellings(
  scope: SearchScope,
  keywords: Keyword[],
): Promise<Spelling[]> {
  const expandableKeywords = keywords.filter(canHaveAlternatives);
  const wordsByPrefix = await listWordsByPrefix(scope, {
    prefixes: expandableKeywords.map(keyword => keyword.word),
    limit: MAX_ALTERNATIVE_COUNT,
  });
  const alternatives = await Promise.all(
    expandableKeywords.map(keyword =>
      findAlternatives(scope, keyword, wordsByPrefix.get(keyword.word) ?? []),
    ),
  );
  return [...keywords.map(createExactSpelling), ...alternatives.flat()];
}
