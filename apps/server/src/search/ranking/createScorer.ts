import type { SearchResult } from '@tuckaway/contract';
import type { KeywordMatch } from '../keywords/matchKeywords';
import {
  containsKeywords,
  findMaxWeight,
  getConfidence,
  groupHitsByItem,
  isTitleOrTextHit,
  type HitsByItem,
} from './itemHits';
import {
  computeKeywordRelevance,
  computeKeywordWeights,
  findBestChunkIndex,
} from './keywordRelevance';
import type { SemanticMatches } from './semanticMatches';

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

interface Scorer {
  statistics: CollectionStatistics;
  /** Returns 0 for an item that is not a match. */
  scoreItem(itemId: string, semanticMatches: SemanticMatches): number;
  findSnippetChunkIndex(
    itemId: string,
    semanticMatches: SemanticMatches,
  ): number;
}

export function getMatchType(score: number): SearchResult['matchType'] {
  return score >= MIN_STRONG_SCORE ? 'strong' : 'related';
}

/** An item that matches with less confidence counts in part. */
function countMatchingItems(
  hitsByItem: HitsByItem,
  keywordIndex: number,
): number {
  let itemCount = 0;
  for (const hits of hitsByItem.values()) {
    itemCount += findMaxWeight(hits, keywordIndex, getConfidence) ** 2;
  }
  return Math.round(itemCount);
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
  hitsByItem: HitsByItem,
  identifyingKeywords: number[],
): number {
  return [...hitsByItem.values()].filter(hits =>
    containsKeywords(hits, identifyingKeywords),
  ).length;
}

export function createScorer(
  matches: KeywordMatch[],
  firstPageStatistics?: CollectionStatistics,
): Scorer {
  const hitsByItem = groupHitsByItem(matches);
  const quotedKeywords = matches.flatMap(({ keyword }, index) =>
    keyword.isQuoted ? index : [],
  );
  const identifyingKeywords = findIdentifyingKeywords(matches);
  const statistics = firstPageStatistics ?? {
    itemCounts: matches.map((_, index) =>
      countMatchingItems(hitsByItem, index),
    ),
    exactMatchCount: countExactMatches(hitsByItem, identifyingKeywords),
  };
  const keywordWeights = computeKeywordWeights(statistics.itemCounts);
  const exactness = Math.max(
    MIN_EXACTNESS,
    1 / Math.max(statistics.exactMatchCount, 1),
  );

  function computeScore(itemId: string, similarity: number): number {
    const hits = hitsByItem.get(itemId);
    if (!hits)
      return quotedKeywords.length > 0 ? 0 : SEMANTIC_WEIGHT * similarity;
    if (!containsKeywords(hits, quotedKeywords)) return 0;

    // The encoder knows no names or codes, but one of few exact matches is what was meant.
    const semanticScore = containsKeywords(hits, identifyingKeywords)
      ? similarity + (1 - similarity) * exactness
      : similarity;
    return (
      SEMANTIC_WEIGHT * semanticScore +
      KEYWORD_WEIGHT * computeKeywordRelevance(hits, keywordWeights)
    );
  }

  return {
    statistics,
    scoreItem(itemId, semanticMatches) {
      const score = computeScore(
        itemId,
        semanticMatches.get(itemId)?.similarity ?? 0,
      );
      return score < MIN_RELATED_SCORE ? 0 : Math.round(score * 1e4) / 1e4;
    },
    findSnippetChunkIndex(itemId, semanticMatches) {
      const hits = hitsByItem.get(itemId) ?? [];
      // Tags, file names and URLs often repeat words that the text shows in context.
      return (
        findBestChunkIndex(hits.filter(isTitleOrTextHit), keywordWeights) ??
        findBestChunkIndex(hits, keywordWeights) ??
        semanticMatches.get(itemId)?.chunkIndex ??
        0
      );
    },
  };
}
