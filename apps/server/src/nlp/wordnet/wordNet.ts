// The file formats are those of WordNet's manual page wndb(5WN).
import { findLine, loadWordNetFile, readLineAt } from './wordNetFiles';

export const PARTS_OF_SPEECH = ['noun', 'verb', 'adjective', 'adverb'] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

type Relation = 'hypernym' | 'holonym';

interface Pointer {
  relation: Relation;
  partOfSpeech: PartOfSpeech;
  byteOffset: number;
}

/** One meaning, with the words that express it. */
export interface Synset {
  words: string[];
  definition: string;
  pointers: Pointer[];
}

const FILE_EXTENSIONS: Record<PartOfSpeech, string> = {
  noun: 'noun',
  verb: 'verb',
  adjective: 'adj',
  adverb: 'adv',
};

const PART_OF_SPEECH_BY_CODE: Record<string, PartOfSpeech> = {
  n: 'noun',
  v: 'verb',
  a: 'adjective',
  r: 'adverb',
};

const RELATION_BY_SYMBOL: Record<string, Relation> = {
  '@': 'hypernym',
  '@i': 'hypernym',
  '#p': 'holonym',
  '#s': 'holonym',
};

function parsePointers(header: string): Pointer[] {
  const matches = header.matchAll(/ (\S+) (\d{8}) ([nvar]) /g);
  return Array.from(matches).flatMap(([, symbol = '', offset, code = '']) => {
    const relation = RELATION_BY_SYMBOL[symbol];
    const partOfSpeech = PART_OF_SPEECH_BY_CODE[code];
    return relation && partOfSpeech
      ? { relation, partOfSpeech, byteOffset: Number(offset) }
      : [];
  });
}

function parseWords(header: string): string[] {
  const [, , , hexWordCount = '0', ...fields] = header.split(' ');
  // Each word is followed by a sense id; an adjective may end in a marker such as "(p)".
  return fields
    .slice(0, 2 * parseInt(hexWordCount, 16))
    .filter((_, index) => index % 2 === 0)
    .map(word => word.replace(/\(\w+\)$/, '').replaceAll('_', ' '));
}

function readSynset(partOfSpeech: PartOfSpeech, byteOffset: number): Synset {
  const file = loadWordNetFile(`data.${FILE_EXTENSIONS[partOfSpeech]}`);
  const [header = '', gloss = ''] = readLineAt(file, byteOffset).split(' | ');
  return {
    words: parseWords(header),
    // Quoted usage examples follow the definition.
    definition: gloss.replace(/[;:] ".*/, '').trim(),
    pointers: parsePointers(header),
  };
}

function findIndexLine(
  lemma: string,
  partOfSpeech: PartOfSpeech,
): string | undefined {
  // The license lines at the top of the file start with a space.
  if (lemma === '') return undefined;
  const file = loadWordNetFile(`index.${FILE_EXTENSIONS[partOfSpeech]}`);
  return findLine(file, `${lemma.replaceAll(' ', '_')} `);
}

export function hasLemma(lemma: string, partOfSpeech: PartOfSpeech): boolean {
  return findIndexLine(lemma, partOfSpeech) !== undefined;
}

/** Returns the meanings of a lower-case `lemma`, the most frequent first. */
export function findSynsets(
  lemma: string,
  partOfSpeech: PartOfSpeech,
): Synset[] {
  const offsets = findIndexLine(lemma, partOfSpeech)?.match(/ \d{8}/g) ?? [];
  return offsets.map(offset => readSynset(partOfSpeech, Number(offset)));
}

export function followPointers(
  synset: Synset,
  relations: Relation[],
): Synset[] {
  return synset.pointers
    .filter(pointer => relations.includes(pointer.relation))
    .map(pointer => readSynset(pointer.partOfSpeech, pointer.byteOffset));
}
