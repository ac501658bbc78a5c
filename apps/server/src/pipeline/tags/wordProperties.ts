import pluralize from 'pluralize';
import { findLemma } from '../../nlp/wordnet/findLemma';
import {
  findSynsets,
  followPointers,
  hasLemma,
  type PartOfSpeech,
  type Synset,
} from '../../nlp/wordnet/wordNet';

const MAX_SPECIFIC_SENSE_COUNT = 4;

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

export function isKnownName(word: string): boolean {
  const [mainSense] = findSynsets(word, 'noun');
  return (
    mainSense?.words.some(
      name => isCapitalized(name) && name.toLowerCase() === word,
    ) ?? false
  );
}

/** Keeps a plural that has its own meaning, such as "glasses". */
export function getBaseForm(word: string): string {
  const singular = pluralize.singular(word);
  return !hasLemma(word, 'noun') && hasLemma(singular, 'noun')
    ? singular
    : word;
}

function isPhysical(synset: Synset): boolean {
  return (
    synset.words.includes('physical entity') ||
    followPointers(synset, ['hypernym']).some(isPhysical)
  );
}

/** Whether a noun says little alone: it has many senses, like "stock", or is abstract, like "fuss". */
export function isVagueNoun(noun: string): boolean {
  const senses = findSynsets(noun, 'noun');
  return (
    senses.length > MAX_SPECIFIC_SENSE_COUNT ||
    !senses.slice(0, 1).every(isPhysical)
  );
}
