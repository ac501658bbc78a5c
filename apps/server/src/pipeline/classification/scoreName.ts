import type { Embedder } from '../../nlp/embedder';
import { getWordKeys } from '../../nlp/getPhraseKey';
import { computeDotProduct } from '../../nlp/vectors';
import { isGenericWord } from '../tags/genericWords';
import { findTerms } from '../topics/matchTerms';
import type { Subject } from '../topics/topics';
import type { ClassifierInput } from './classifier';

const SIMILARITY_WEIGHT = 0.8;
const WORD_SCORE = { inTitleOrTags: 0.45, related: 0.2 };
const NAME_SEPARATOR = /[&,/+]| and /i;

/** Returns a function that rates how well the item fits a category's name. */
export function createNameScorer(
  embedder: Embedder,
  { title, text, tags, embedding }: ClassifierInput,
  subject: Subject,
): (name: string) => Promise<number> {
  const labelKeys = new Set([title, ...tags].flatMap(getWordKeys));
  const textKeys = new Set(getWordKeys(text));

  function scoreWord(wordKey: string): number {
    if (labelKeys.has(wordKey)) return WORD_SCORE.inTitleOrTags;
    const isRelated =
      textKeys.has(wordKey) ||
      findTerms(wordKey).some(({ topic }) => tags.includes(topic.name));
    return isRelated ? WORD_SCORE.related : 0;
  }

  /** Every word must fit. For "trip" in "Japan trip", it is enough that the item is about travel. */
  function scorePhrase(phrase: string): number {
    const wordKeys = getWordKeys(phrase).filter(key => !isGenericWord(key));
    const isMatchingWord = (key: string) =>
      scoreWord(key) > 0 ||
      findTerms(key).some(({ topic }) => topic.subject === subject);
    return wordKeys.every(isMatchingWord)
      ? Math.max(0, ...wordKeys.map(scoreWord))
      : 0;
  }

  return async name => {
    const wordScore = Math.max(...name.split(NAME_SEPARATOR).map(scorePhrase));
    if (!embedding) return wordScore;
    const [nameEmbedding] = await embedder.embedTexts([name]);
    return (
      wordScore +
      (nameEmbedding
        ? SIMILARITY_WEIGHT * computeDotProduct(nameEmbedding, embedding)
        : 0)
    );
  };
}
