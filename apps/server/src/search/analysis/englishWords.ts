import { isWordNetWord } from '../../nlp/wordnet/findLemma';
import { isStopWord } from './stopWords';

/** Shorter dictionary words also occur in random letters. */
const MIN_ROOT_LENGTH = 4;
const PREFIXES = new Set(
  'e co de on re un up air bio eco mis non off pre sub'.split(' '),
);

export function isEnglishWord(word: string): boolean {
  if (isStopWord(word)) return true;
  return /^[a-z]+$/.test(word) && isWordNetWord(word);
}

function isEnglishRoot(part: string): boolean {
  return part.length >= MIN_ROOT_LENGTH && isEnglishWord(part);
}

/** Accepts coinages that the dictionary lacks, such as "upcycling" and "doomscrolling". */
export function isEnglishCompound(word: string): boolean {
  for (let offset = 1; offset < word.length; offset++) {
    const head = word.slice(0, offset);
    if (
      (PREFIXES.has(head) || isEnglishRoot(head)) &&
      isEnglishRoot(word.slice(offset))
    )
      return true;
  }
  return false;
}
