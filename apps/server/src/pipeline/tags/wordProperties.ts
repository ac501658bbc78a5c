import pluralize from 'pluralize';
import { findLemma, isWordNetWord } from '../../nlp/wordnet/findLemma';
import {
  findSynsets,
  followPointers,
  hasLemma,
  type PartOfSpeech,
  type Synset,
} from '../../nlp/wordnet/wordNet';

const MAX_SPECIFIC_SENSE_COUNT = 4;
const VAGUE_HYPERNYMS = ['person', 'location', 'area'];
// Many names start with a shorter word by chance: "kin" in "kintsugi".
const LEADING_WORD_LENGTHS = [4, 5, 6, 7, 8, 9];

export function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word);
}

function countSenses(word: string, partOfSpeech: PartOfSpeech): number {
  return findSynsets(findLemma(word, partOfSpeech) ?? '', partOfSpeech).length;
}

/** Corrects the parser, which mistakes verbs and adjectives in terse text for nouns. */
export function isMostlyNoun(word: string): boolean {
  const nounSenseCount = countSenses(word, 'noun');
  return (
    nounSenseCount >= countSenses(word, 'verb') &&
    nounSenseCount >=
      2 * (countSenses(word, 'adjective') + countSenses(word, 'adverb'))
  );
}

/** "Japan" is a name, although it is also a lacquer; "centre" is not, although it is also a region. */
export function isKnownName(word: string): boolean {
  const senses = findSynsets(word, 'noun');
  const nameSenses = senses.filter(({ words }) =>
    words.some(name => isCapitalized(name) && name.toLowerCase() === word),
  );
  return (
    nameSenses.length > 0 &&
    nameSenses[0] === senses[0] &&
    nameSenses.length >= senses.length / 2
  );
}

/** Keeps a plural that has its own meaning, such as "glasses". */
export function getBaseForm(word: string): string {
  const singular = pluralize.singular(word);
  return !hasLemma(word, 'noun') && hasLemma(singular, 'noun')
    ? singular
    : word;
}

/** Whether `word` is unknown but starts with a known one, like the hashtag "easydinner". */
export function isConcatenation(word: string): boolean {
  return (
    !isWordNetWord(word) &&
    LEADING_WORD_LENGTHS.some(length => isWordNetWord(word.slice(0, length)))
  );
}

/** Returns the words of `synset` and of every more general meaning. */
function listHypernymWords(synset: Synset): string[] {
  return [
    ...synset.words,
    ...followPointers(synset, ['hypernym']).flatMap(listHypernymWords),
  ];
}

/** Whether a noun is a number, a unit or a period, like "litre" and "lifetime". */
export function isMeasure(noun: string): boolean {
  const [mainSense] = findSynsets(noun, 'noun');
  return mainSense ? listHypernymWords(mainSense).includes('quantity') : false;
}

/**
 * Whether a noun says little alone: it has many senses, like "stock", is
 * abstract, like "fuss", or is a kind of person or place, like "winner".
 */
export function isVagueNoun(noun: string): boolean {
  const senses = findSynsets(noun, 'noun');
  if (!senses[0]) return false;
  const hypernymWords = listHypernymWords(senses[0]);
  return (
    senses.length > MAX_SPECIFIC_SENSE_COUNT ||
    !hypernymWords.includes('physical entity') ||
    VAGUE_HYPERNYMS.some(word => hypernymWords.includes(word))
  );
}
