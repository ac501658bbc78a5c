import getEditDistance from 'damerau-levenshtein';
import { stem } from 'porter2';
import type { Keyword } from './extractKeywords';
import {
  listSimilarWords,
  listWordsByPrefix,
  type SearchScope,
} from './queries';

/** A word of the caller's collection that a keyword may stand for. */
export interface Alternative {
  kind: 'completion' | 'correction';
  word: string;
  term: string;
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
  kind: Alternative['kind'],
  words: string[],
): Alternative[] {
  const seenTerms = new Set(keyword.terms);
  return words.flatMap(word => {
    const term = stem(word);
    if (seenTerms.has(term)) return [];
    seenTerms.add(term);
    return { kind, word, term };
  });
}

/**
 * Completes the last word, and any word that the collection lacks. Corrects a
 * word that is neither English nor the start of a word in the collection.
 */
export async function findAlternatives(
  scope: SearchScope,
  keyword: Keyword,
): Promise<Alternative[]> {
  const { word } = keyword;
  const isPhrase = keyword.isQuoted || keyword.terms.length > 1;
  if (isPhrase || word.length < MIN_PREFIX_LENGTH) return [];

  const completions = await listWordsByPrefix(scope, {
    prefix: word,
    limit: MAX_ALTERNATIVE_COUNT,
  });
  if (completions.includes(word) && !keyword.isUnfinished) return [];
  return completions.length > 0 || keyword.isEnglish
    ? createAlternatives(keyword, 'completion', completions)
    : createAlternatives(
        keyword,
        'correction',
        await findNearestWords(scope, word),
      );
}
