import type { SearchResult } from '@tuckaway/contract';
import type { KeywordMatch } from '../keywords/matchKeywords';
import {
  containsKeywords,
  findMaxWeight,
  getConfidence,
  groupItemsByHits,
  isTitleOrTextHit,
  type HitPattern,
} from './itemHits';
import {
  computeKeywordRelevance,
  computeKeywordWeights,
  findBestChunkIndex,
} from './keywordRelevance';
import type { SemanticMatch } from './semanticMatches';

const SEMANTIC_WEIGHT = 0.6;
const KEYWORD_WEIGHT = 0.4;
const MIN_STRONG_SCORE = 0.31;
const MIN_RELATED_SCORE = 0.08;
/** Shorter tokens, such as "a4", occur by chance. */
const MIN_NAME_LENGTH = 4;
/** Makes an item with every keyword in one chunk strong, however many such items there are. */
const MIN_EXACTNESS = 0.15;

/** What scores depend on besides the item itself. A cursor carries them to later pages. */
export interface CollectionStatistics {
  /** One per keyword. */
  itemCounts: number[];
  exactMatchCount: number;
}

export interface ItemScores {
  /** Returns 0 for an item that is not a match. */
  getScore: (itemId: string) => number;
  getSnippetChunkIndex: (itemId: string) => number;
}

interface Scorer {
  statistics: CollectionStatistics;
  scoreItems(semanticMatches: SemanticMatch[]): ItemScores;
}

export function getMatchType(score: number): SearchResult['matchType'] {
  return score >= MIN_STRONG_SCORE ? 'strong' : 'related';
}

/** An item that matches with less confidence counts in part. */
function countMatchingItems(
  patterns: HitPattern[],
  keywordIndex: number,
): number {
  let count = 0;
  for (const { hits, itemCount } of patterns) {
    count += itemCount * findMaxWeight(hits, keywordIndex, getConfidence) ** 2;
  }
  return Math.round(count);
}

function countCertainHits({ hitGroups }: KeywordMatch): number {
  return hitGroups
    .filter(group => group.confidence === 1)
    .reduce((count, group) => count + group.itemIds.length, 0);
}

/** The keywords of an exact match: the query's rarest name or code, or else all of its words. */
function findIdentifyingKeywords(matches: KeywordMatch[]): number[] {
  const [rarestName] = matches
    .filter(
      ({ keyword }) =>
        !keyword.isEnglish && keyword.word.length >= MIN_NAME_LENGTH,
    )
    .filter(match => countCertainHits(match) > 0)
    .sort((a, b) => countCertainHits(a) - countCertainHits(b));
  return rarestName ? [matches.indexOf(rarestName)] : [...matches.keys()];
}

function countExactMatches(
  patterns: HitPattern[],
  identifyingKeywords: number[],
): number {
  return patterns
    .filter(({ hits }) => containsKeywords(hits, identifyingKeywords))
    .reduce((count, pattern) => count + pattern.itemCount, 0);
}

export function createScorer(
  matches: KeywordMatch[],
  firstPageStatistics?: CollectionStatistics,
): Scorer {
  const { patterns, patternsByItemId } = groupItemsByHits(matches);
  const quotedKeywords = matches.flatMap(({ keyword }, index) =>
    keyword.isQuoted ? index : [],
  );
  const identifyingKeywords = findIdentifyingKeywords(matches);
  const statistics = firstPageStatistics ?? {
    itemCounts: matches.map((_, index) => countMatchingItems(patterns, index)),
    exactMatchCount: countExactMatches(patterns, identifyingKeywords),
  };
  const keywordWeights = computeKeywordWeights(statistics.itemCounts);
  const exactness = Math.max(
    MIN_EXACTNESS,
    1 / Math.max(statistics.exactMatchCount, 1),
  );

  const keywordScores = new Map(
    patterns.map(pattern => [
      pattern,
      {
        relevance: computeKeywordRelevance(pattern.hits, keywordWeights),
        hasQuotedKeywords: containsKeywords(pattern.hits, quotedKeywords),
        isExactMatch: containsKeywords(pattern.hits, identifyingKeywords),
      },
    ]),
  );

  function computeScore(
    pattern: HitPattern | undefined,
    similarity: number,
  ): number {
    const keywordScore = pattern && keywordScores.get(pattern);
    if (!keywordScore)
      return quotedKeywords.length > 0 ? 0 : SEMANTIC_WEIGHT * similarity;
    if (!keywordScore.hasQuotedKeywords) return 0;

    // The encoder knows no names or codes, but one of few exact matches is what was meant.
    const semanticScore = keywordScore.isExactMatch
      ? similarity + (1 - similarity) * exactness
      : similarity;
    return (
      SEMANTIC_WEIGHT * semanticScore + KEYWORD_WEIGHT * keywordScore.relevance
    );
  }

  function findKeywordChunkIndex(itemId: string): number | undefined {
    const hits = patternsByItemId.get(itemId)?.hits ?? [];
    // Tags, file names and URLs often repeat words that the text shows in context.
    return (
      findBestChunkIndex(hits.filter(isTitleOrTextHit), keywordWeights) ??
      findBestChunkIndex(hits, keywordWeights)
    );
  }

  function scoreItems(semanticMatches: SemanticMatch[]): ItemScores {
    const results = new Map<string, { score: number; chunkIndex: number }>();

    /** The first result of an item stays, because it is that of its best chunk. */
    function addResult(itemId: string, score: number, chunkIndex = 0) {
      if (score < MIN_RELATED_SCORE || results.has(itemId)) return;
      results.set(itemId, { score: Math.round(score * 1e4) / 1e4, chunkIndex });
    }

    for (const { itemIds, similarity, chunkIndex } of semanticMatches) {
      for (const itemId of itemIds) {
        const score = computeScore(patternsByItemId.get(itemId), similarity);
        addResult(itemId, score, chunkIndex);
      }
    }
    patternsByItemId.forEach((pattern, itemId) =>
      addResult(itemId, computeScore(pattern, 0)),
    );
    return {
      getScore: itemId => results.get(itemId)?.score ?? 0,
      getSnippetChunkIndex: itemId =>
        findKeywordChunkIndex(itemId) ?? results.get(itemId)?.chunkIndex ?? 0,
    };
  }

  return { statistics, scoreItems };
}
