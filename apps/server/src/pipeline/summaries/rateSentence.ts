import { countWords } from './countWords';
import type { ArticleSentence } from './splitArticle';

const MIN_WORD_COUNT = 6;
const MAX_WORD_COUNT = 60;
const IDEAL_WORD_COUNT = 22;
const PARAGRAPH_START_FACTOR = 1.25;

const FACTORS: { pattern: RegExp; factor: number }[] = [
  // Depends on the sentence before it.
  {
    pattern:
      /^(?:it|its|this|that|these|those|they|their|he|she|his|her|such|and|but|or|so|also|then|thus|hence|however|therefore|instead|otherwise|here|now|again|yet|still|both|another|similarly|likewise|additionally|furthermore|moreover|meanwhile|finally|next|second|third|note|see|alternatively|conversely|for (?:example|instance)|in (?:addition|other words|contrast|particular|fact)|as a result|on the other hand)\b/i,
    factor: 0.4,
  },
  {
    pattern:
      /\b(?:above|below|following|previous|the latter|the former|figure \d|table \d|section \d)\b/i,
    factor: 0.5,
  },
  { pattern: /\b(?:this|these|those|also)\b/i, factor: 0.8 },
  // Boilerplate of a web page.
  {
    pattern:
      /\b(?:subscribe|sign up|newsletter|uses? cookies|click|copyright|all rights reserved|affiliate|advertisement|follow (?:us|me)|photo by|read more|please)\b/i,
    factor: 0.1,
  },
  // Code, addresses and omissions.
  { pattern: /[{}<>=|\\[\]_@…]|:\/\/|\(\)|--\w/, factor: 0.35 },
  { pattern: /[(:;"“”]/, factor: 0.8 },
  { pattern: /[?!]\W?$/, factor: 0.5 },
  // States a finding or a conclusion.
  {
    pattern:
      /\b(?:in (?:short|summary|conclusion)|overall|found that|shows? that|the (?:main|key|goal|purpose)|most important)\b/i,
    factor: 1.25,
  },
];

function isBalanced(text: string): boolean {
  return (text.match(/["“”()]/g)?.length ?? 0) % 2 === 0;
}

export function isWholeSentence({ text }: ArticleSentence): boolean {
  const wordCount = countWords(text);
  return (
    wordCount >= MIN_WORD_COUNT &&
    wordCount <= MAX_WORD_COUNT &&
    /^["“]?[\p{Lu}\p{Lo}]/u.test(text) &&
    /[.!?。！？।]["”]?$/.test(text) &&
    isBalanced(text)
  );
}

/** Rates how well a sentence reads out of its context; 1 is neutral. */
export function rateSentence({
  text,
  isParagraphStart,
}: ArticleSentence): number {
  const lengthFactor =
    1 / (1 + Math.log(countWords(text) / IDEAL_WORD_COUNT) ** 2);
  return FACTORS.filter(({ pattern }) => pattern.test(text)).reduce(
    (rating, { factor }) => rating * factor,
    lengthFactor * (isParagraphStart ? PARAGRAPH_START_FACTOR : 1),
  );
}
