import { hasLemma, PARTS_OF_SPEECH, type PartOfSpeech } from './wordNet';

/** Regular inflections, as pairs of a suffix and its replacement. */
const SUFFIX_RULES: Record<PartOfSpeech, [string, string][]> = {
  noun: [
    ['s', ''],
    ['es', ''],
    ['ies', 'y'],
    ['ves', 'f'],
    ['ves', 'fe'],
    ['men', 'man'],
  ],
  verb: [
    ['s', ''],
    ['es', ''],
    ['ies', 'y'],
    ['ied', 'y'],
    ['ed', 'e'],
    ['ed', ''],
    ['ing', 'e'],
    ['ing', ''],
  ],
  adjective: [
    ['er', ''],
    ['est', ''],
    ['er', 'e'],
    ['est', 'e'],
    ['ier', 'y'],
    ['iest', 'y'],
  ],
  adverb: [],
};

/** Returns the form under which WordNet lists a lower-case `word`. */
export function findLemma(
  word: string,
  partOfSpeech: PartOfSpeech,
): string | undefined {
  const baseForms = SUFFIX_RULES[partOfSpeech]
    .filter(([suffix]) => word.endsWith(suffix))
    .map(
      ([suffix, replacement]) => word.slice(0, -suffix.length) + replacement,
    );
  // "stopped" and "bigger" double the last consonant.
  const undoubledForms = baseForms
    .filter(form => /([^aeiou])\1$/.test(form))
    .map(form => form.slice(0, -1));
  return [word, ...baseForms, ...undoubledForms].find(form =>
    hasLemma(form, partOfSpeech),
  );
}

export function isWordNetWord(word: string): boolean {
  return PARTS_OF_SPEECH.some(partOfSpeech => findLemma(word, partOfSpeech));
}
