import { getWordKeys, splitWords } from '../../../nlp/getPhraseKey';
import food from './food.json';
import health from './health.json';
import home from './home.json';
import leisure from './leisure.json';
import money from './money.json';
import shopping from './shopping.json';
import synonyms from './synonyms.json';
import tech from './tech.json';
import travel from './travel.json';
import work from './work.json';

const MAX_PHRASE_WORD_COUNT = 4;

/** Any of `phrases` in a text implies each word of `concept`. */
export const THESAURUS_ENTRIES = [
  ...[food, health, home, leisure, money, shopping, tech, travel, work].flatMap(
    section => Object.entries<string>(section),
  ),
  ...synonyms.map(phraseList => [phraseList, phraseList] as const),
].map(([concept, phraseList]) => ({
  concept,
  phrases: phraseList.split(', '),
}));

function listNgrams(words: string[]): string[] {
  return words.flatMap((_word, start) =>
    Array.from({ length: MAX_PHRASE_WORD_COUNT }, (_, offset) =>
      words.slice(start, start + offset + 1).join(' '),
    ),
  );
}

/** Covers what WordNet lacks, such as brands, dishes and jargon: "Roomba" gives "vacuum cleaner". */
export function findConcepts(text: string): string[] {
  // A singular phrase also matches its plural, but "slacks" does not match "Slack".
  const ngrams = new Set(
    [splitWords(text), getWordKeys(text)].flatMap(listNgrams),
  );
  return THESAURUS_ENTRIES.filter(({ phrases }) =>
    phrases.some(phrase => ngrams.has(phrase)),
  ).map(({ concept }) => concept);
}
