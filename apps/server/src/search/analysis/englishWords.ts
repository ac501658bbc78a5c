import { findLemma } from '../../nlp/wordnet/findLemma';
import { PARTS_OF_SPEECH } from '../../nlp/wordnet/wordNet';
import { isStopWord } from './stopWords';

/** Shorter dictionary words also occur in random letters. */
const MIN_ROOT_LENGTH = 5;

export function isEnglishWord(word: string): boolean {
  if (isStopWord(word)) return true;
  return (
    /^[a-z]+$/.test(word) &&
    PARTS_OF_SPEECH.some(partOfSpeech => findLemma(word, partOfSpeech))
  );
}

/** Also accepts a coinage that starts or ends with an English word, such as "doomscrolling". */
export function hasEnglishRoot(word: string): boolean {
  if (isEnglishWord(word)) return true;
  if (!/^[a-z]+$/.test(word)) return false;
  for (let length = MIN_ROOT_LENGTH; length < word.length; length++) {
    if ([word.slice(0, length), word.slice(-length)].some(isEnglishWord))
      return true;
  }
  return false;
}
