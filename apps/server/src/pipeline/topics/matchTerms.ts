import { getWordKeys } from '../../nlp/getPhraseKey';
import type { Excerpt } from '../excerpt';
import { TOPICS, type Topic } from './topics';

const TERM_LISTS = ['keywords', 'strongCues', 'weakCues'] as const;
const MAX_TERM_WORD_COUNT = 4;
const WEAK_CUE_WEIGHT = 0.35;
const TITLE_WEIGHT = 1.6;
const URL_OR_HANDLE = /(?:https?:\/\/|www\.|@)\S+/g;

interface Term {
  text: string;
  list: (typeof TERM_LISTS)[number];
  topic: Topic;
}

export interface TermMatch extends Term {
  isInTitle: boolean;
  /** 1 for a single mention of an unambiguous term outside the title. */
  weight: number;
}

function listTerms(topic: Topic): Term[] {
  return TERM_LISTS.flatMap(list =>
    (topic[list]?.split(', ') ?? []).map(text => ({ text, list, topic })),
  );
}

/** A phrase is also indexed without its spaces, as hashtags spell it. */
function indexTerms(): Map<string, Term[]> {
  const index = new Map<string, Term[]>();
  for (const term of TOPICS.flatMap(listTerms)) {
    const wordKeys = getWordKeys(term.text);
    for (const key of new Set([wordKeys.join(' '), wordKeys.join('')])) {
      index.set(key, [...(index.get(key) ?? []), term]);
    }
  }
  return index;
}

let termsByKey: Map<string, Term[]> | undefined;

/** The longest term wins, so "running shoes" is not about running. */
function findLongestTerm(wordKeys: string[]): {
  terms: Term[];
  wordCount: number;
} {
  termsByKey ??= indexTerms();
  for (let wordCount = wordKeys.length; wordCount > 0; wordCount--) {
    const terms = termsByKey.get(wordKeys.slice(0, wordCount).join(' '));
    if (terms) return { terms, wordCount };
  }
  return { terms: [], wordCount: 1 };
}

/** Returns each occurrence of a lexicon term in `text`. */
export function findTerms(text: string): Term[] {
  const wordKeys = getWordKeys(text.replace(URL_OR_HANDLE, ' '));
  const occurrences: Term[] = [];
  let index = 0;
  while (index < wordKeys.length) {
    const { terms, wordCount } = findLongestTerm(
      wordKeys.slice(index, index + MAX_TERM_WORD_COUNT),
    );
    occurrences.push(...terms);
    index += wordCount;
  }
  return occurrences;
}

/** Returns each lexicon term of the excerpt once, weighted by its position and frequency. */
export function matchTerms({ title, text }: Excerpt): TermMatch[] {
  const titleTerms = findTerms(title);
  const counts = new Map<Term, number>();
  for (const term of [...titleTerms, ...findTerms(text)]) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return Array.from(counts, ([term, count]) => {
    const isInTitle = titleTerms.includes(term);
    const weight =
      (term.list === 'weakCues' ? WEAK_CUE_WEIGHT : 1) *
      (isInTitle ? TITLE_WEIGHT : 1) *
      (1 + Math.log(count) / 2);
    return { ...term, isInTitle, weight };
  });
}
