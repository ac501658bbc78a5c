import { isEnglishCompound } from '../analysis/englishWords';
import { isUnspacedScript } from '../analysis/tokenizeText';
import type { KeywordMatch } from './matchKeywords';

// Shorter random strings often occur in the items, in the dictionary, or near a word.
const MIN_MATCHED_WORD_LENGTH = 3;
const MIN_DICTIONARY_WORD_LENGTH = 4;
const MIN_REPLACED_WORD_LENGTH = 6;

function hasHits({ hitGroups }: KeywordMatch): boolean {
  return hitGroups.length > 0;
}

function isDictionaryWord({ keyword }: KeywordMatch): boolean {
  return keyword.isEnglish || isEnglishCompound(keyword.word);
}

function isReliableWord(match: KeywordMatch): boolean {
  const { word } = match.keyword;
  if (match.hasExactHits)
    return word.length >= MIN_MATCHED_WORD_LENGTH || isUnspacedScript(word);
  if (match.replacement) return word.length >= MIN_REPLACED_WORD_LENGTH;
  return isDictionaryWord(match) && word.length >= MIN_DICTIONARY_WORD_LENGTH;
}

/** A query without a reliable word is gibberish if it has an unknown word, or no hit at all. */
export function isGibberish(matches: KeywordMatch[]): boolean {
  if (matches.some(isReliableWord)) return false;
  const hasUnknownWord = matches.some(
    match => !hasHits(match) && !isDictionaryWord(match),
  );
  return hasUnknownWord || !matches.some(hasHits);
}
