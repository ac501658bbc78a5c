import { isEnglishCompound } from '../analysis/englishWords';
import { isUnspacedScript } from '../analysis/tokenizeText';
import type { KeywordMatch } from './matchKeywords';

// Shorter random strings often occur in the items, in the dictionary, or near a word.
const MIN_MATCHED_WORD_LENGTH = 3;
const MIN_DICTIONARY_WORD_LENGTH = 4;
const MIN_REPLACED_WORD_LENGTH = 6;
/** That of a category name or a thesaurus concept, such as "TV". */
const MIN_IMPLIED_WORD_CONFIDENCE = 0.6;

/**
 * Items imply thousands of words that nobody saved, so a completion or
 * correction counts only if an item contains it.
 */
function hasDirectHits({ hitGroups, hasExactHits }: KeywordMatch): boolean {
  return hitGroups.some(
    ({ chunkIndex, confidence }) =>
      chunkIndex !== null ||
      (hasExactHits && confidence >= MIN_IMPLIED_WORD_CONFIDENCE),
  );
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

/** A query without a reliable word is gibberish if it has an unknown word, or no direct hit. */
export function isGibberish(matches: KeywordMatch[]): boolean {
  if (matches.some(isReliableWord)) return false;
  const hasUnknownWord = matches.some(
    match => !hasDirectHits(match) && !isDictionaryWord(match),
  );
  return hasUnknownWord || !matches.some(hasDirectHits);
}
