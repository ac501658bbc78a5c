import { collapseWhitespace, truncateText } from '@tuckaway/contract';
import { parseSentences } from '../../nlp/parseEnglish';
import { tokenizeText } from '../../search/analysis/tokenizeText';
import { isWholeSentence, rateSentence } from './rateSentence';
import { splitArticle, type ArticleSentence } from './splitArticle';
import type { Article } from './summarizer';

/** The summary has one sentence from each of these parts, given as shares of the article. */
const SECTIONS = [
  [0, 0.1],
  [0.1, 0.4],
  [0.4, 0.7],
  [0.7, 1],
] as const;

const TITLE_TERM_FACTOR = 1.5;
// Makes later sentences say something new.
const USED_TERM_FACTOR = 0.5;
const MAX_OPENING_LENGTH = 400;

interface Candidate {
  text: string;
  terms: Set<string>;
  rating: number;
}

type TermWeights = Map<string, number>;

function createCandidate(sentence: ArticleSentence, index: number): Candidate {
  const contentWords = parseSentences(sentence.text)
    .flat()
    .filter(token => !token.isStopWord)
    .map(token => token.text);
  // An article usually states its subject in its first sentences.
  const leadFactor = 1 + 1.5 / (1 + index);
  return {
    text: sentence.text,
    terms: new Set(
      tokenizeText(contentWords.join(' ')).map(({ term }) => term),
    ),
    rating: rateSentence(sentence) * leadFactor,
  };
}

function listCandidates(text: string): Candidate[] {
  const sentences = splitArticle(text).filter(isWholeSentence);
  const sentenceByText = new Map(
    sentences.map(sentence => [sentence.text, sentence]),
  );
  return Array.from(sentenceByText.values(), createCandidate);
}

function scaleWeights(
  weights: TermWeights,
  terms: Set<string>,
  factor: number,
): void {
  for (const term of terms)
    weights.set(term, (weights.get(term) ?? 0) * factor);
}

/** A term weighs more the more sentences have it. */
function computeTermWeights(
  candidates: Candidate[],
  title: string,
): TermWeights {
  const counts = new Map<string, number>();
  for (const term of candidates.flatMap(({ terms }) => [...terms])) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  const weights = new Map(
    Array.from(counts, ([term, count]) => [term, Math.log(count)]),
  );
  scaleWeights(
    weights,
    new Set(tokenizeText(title).map(({ term }) => term)),
    TITLE_TERM_FACTOR,
  );
  return weights;
}

function findBestCandidate(
  candidates: Candidate[],
  weights: TermWeights,
): Candidate | undefined {
  const scores = candidates.map(({ terms, rating }) => {
    const totalWeight = [...terms].reduce(
      (sum, term) => sum + (weights.get(term) ?? 0),
      0,
    );
    return (rating * totalWeight) / Math.sqrt(terms.size + 1);
  });
  return candidates[scores.indexOf(Math.max(...scores))];
}

function selectSentences(candidates: Candidate[], title: string): Candidate[] {
  if (candidates.length <= SECTIONS.length) return candidates;
  const weights = computeTermWeights(candidates, title);
  const selected: Candidate[] = [];
  for (const [start, end] of SECTIONS) {
    const section = candidates.slice(
      Math.ceil(start * candidates.length),
      Math.ceil(end * candidates.length),
    );
    const best = findBestCandidate(section, weights);
    if (!best) continue;
    selected.push(best);
    scaleWeights(weights, best.terms, USED_TERM_FACTOR);
  }
  return selected;
}

/** Selects the article's own sentences. A text without any, such as a table, gives its opening. */
export function summarizeArticle({ title, text }: Article): string {
  const sentences = selectSentences(listCandidates(text), title).map(
    sentence => sentence.text,
  );
  return (
    sentences.join(' ') ||
    truncateText(collapseWhitespace(text), MAX_OPENING_LENGTH)
  );
}
