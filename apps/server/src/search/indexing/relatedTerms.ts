import { setImmediate } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { findLemma } from '../../nlp/wordnet/findLemma';
import {
  findSynsets,
  followPointers,
  type Synset,
} from '../../nlp/wordnet/wordNet';
import { isStopWord } from '../analysis/stopWords';
import { tokenizeText } from '../analysis/tokenizeText';

interface RelatedTerm {
  word: string;
  term: string;
  /** From 0 to 1: how strongly the text implies the term. */
  weight: number;
}

const MAX_SOURCE_WORD_COUNT = 100;
const MAX_SENSE_COUNT = 4;
const MAX_RELATED_TERM_COUNT = 250;
const MIN_WEIGHT = 0.2;

const PART_OF_SPEECH_WEIGHTS = [
  ['noun', 1],
  ['adjective', 0.5],
  ['verb', 0.5],
] as const;

const expansionCache = new LRUCache<string, RelatedTerm[]>({
  max: 5000,
  memoMethod: word => expandWord(word),
});

/** Returns the texts that describe a meaning, each with its weight. */
function describeSynset(synset: Synset): [string, number][] {
  const listAncestorWords = (relation: 'hypernym' | 'holonym') =>
    followPointers(synset, [relation])
      .flatMap(parent => [parent, ...followPointers(parent, [relation])])
      .flatMap(ancestor => ancestor.words);
  return [
    [synset.words.join(' '), 0.8],
    [synset.definition, 0.7],
    [listAncestorWords('holonym').join(' '), 0.7],
    [listAncestorWords('hypernym').join(' '), 0.5],
  ];
}

function expandWord(sourceWord: string): RelatedTerm[] {
  const senses = PART_OF_SPEECH_WEIGHTS.flatMap(
    ([partOfSpeech, senseWeight]) => {
      const lemma = findLemma(sourceWord, partOfSpeech);
      const synsets = lemma ? findSynsets(lemma, partOfSpeech) : [];
      return synsets.map((synset, rank) => ({ synset, rank, senseWeight }));
    },
  );

  const relatedTerms = new Map<string, RelatedTerm>();
  for (const { synset, senseWeight } of senses.filter(
    ({ rank }) => rank < MAX_SENSE_COUNT,
  )) {
    for (const [text, relationWeight] of describeSynset(synset)) {
      // The more meanings a word has, the less it implies any one of them.
      const weight = (senseWeight * relationWeight) / Math.sqrt(senses.length);
      for (const { word, term } of tokenizeText(text)) {
        if (isStopWord(word) || weight <= (relatedTerms.get(term)?.weight ?? 0))
          continue;
        relatedTerms.set(term, { word, term, weight });
      }
    }
  }
  return [...relatedTerms.values()];
}

/** Returns the most frequent words, and word pairs such as "ice cream", the earliest first. */
function selectSourceWords(words: string[]): string[] {
  const isContentWord = (word: string) =>
    /^[a-z]{2,}$/.test(word) && !isStopWord(word);
  const counts = new Map<string, number>();
  const countWord = (word: string) =>
    counts.set(word, (counts.get(word) ?? 0) + 1);
  words.forEach((word, index) => {
    if (!isContentWord(word)) return;
    countWord(word);
    const nextWord = words[index + 1] ?? '';
    const pair = `${word} ${nextWord}`;
    if (isContentWord(nextWord) && findLemma(pair, 'noun')) countWord(pair);
  });
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_SOURCE_WORD_COUNT)
    .map(([word]) => word);
}

/** Returns the terms that WordNet associates with the words of `text`, and that it lacks. */
export async function findRelatedTerms(text: string): Promise<RelatedTerm[]> {
  const tokens = tokenizeText(text);
  const relatedTerms = new Map<string, RelatedTerm>();
  for (const sourceWord of selectSourceWords(tokens.map(token => token.word))) {
    // An uncached word takes up to a millisecond; requests are served in between.
    if (!expansionCache.has(sourceWord)) await setImmediate();
    for (const { word, term, weight } of expansionCache.memo(sourceWord)) {
      // Several words that imply a term combine like independent probabilities.
      const earlierWeight = relatedTerms.get(term)?.weight ?? 0;
      relatedTerms.set(term, {
        word,
        term,
        weight: earlierWeight + (1 - earlierWeight) * weight,
      });
    }
  }

  for (const { term } of tokens) relatedTerms.delete(term);
  return [...relatedTerms.values()]
    .filter(({ weight }) => weight >= MIN_WEIGHT)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_RELATED_TERM_COUNT);
}
