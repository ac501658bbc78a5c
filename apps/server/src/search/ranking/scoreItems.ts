import type { SearchResult } from '@tuckaway/contract';
import type { KeywordMatch } from '../keywords/matchKeywords';
import {
  containsKeywords,
  groupHitsByItem,
  isTitleOrTextHit,
  type HitsByItem,
} from './itemHits';
import {
  computeKeywordRelevance,
  computeKeywordWeights,
  countItemsPerKeyword,
  findBestChunkIndex,
} from './keywordRelevance';
import type { SemanticMatches } from './semanticMatches';

const SEMANTIC_WEIGHT = 0.6;
const KEYWORD_WEIGHT = 0.4;
/** An item whose text has every keyword reaches this without any semantic similarity. */
const MIN_STRONG_SCORE = 0.28;
const MIN_RELATED_SCORE = 0.08;
/** Shorter tokens, such as "5k", occur by chance. */
const MIN_NAME_LENGTH = 4;
/** Makes an exact match strong however many there are. */
const MIN_EXACTNESS = 0.1;

/** What scores depend on besides the item itself. A cursor carries them to later pages. */
export interface CollectionStatistics {
  itemCounts: number[];
  exactMatchCount: number;
}

export interface ScoredItems {
  /** Holds the matches only. */
  scoresByItem: Map<string, number>;
  statistics: CollectionStatistics;
  getBestChunkIndex(itemId: string): number;
}

export function getMatchType(score: number): SearchResult['matchType'] {
  return score >= MIN_STRONG_SCORE ? 'strong' : 'related';
}

function findKeywordIndexes(
  matches: KeywordMatch[],
  predicate: (match: KeywordMatch) => boolean,
): number[] {
  return matches.flatMap((match, index) => (predicate(match) ? index : []));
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

function collectStatistics(
  matches: KeywordMatch[],
  hitsByItem: HitsByItem,
): CollectionStatistics {
  const identifyingKeywords = findIdentifyingKeywords(matches);
  const exactMatches = [...hitsByItem.values()].filter(hits =>
    containsKeywords(hits, identifyingKeywords),
  );
  return {
    itemCounts: countItemsPerKeyword(hitsByItem, matches.length),
    exactMatchCount: exactMatches.length,
  };
}

export function scoreItems({
  keywordMatches,
  semanticMatches,
  firstPageStatistics,
}: {
  keywordMatches: KeywordMatch[];
  semanticMatches: SemanticMatches;
  firstPageStatistics?: CollectionStatistics;
}): ScoredItems {
  const hitsByItem = groupHitsByItem(keywordMatches);
  const statistics =
    firstPageStatistics ?? collectStatistics(keywordMatches, hitsByItem);
  const keywordWeights = computeKeywordWeights(statistics.itemCounts);
  const quotedKeywords = findKeywordIndexes(
    keywordMatches,
    match => match.keyword.isQuoted,
  );
  const identifyingKeywords = findIdentifyingKeywords(keywordMatches);

  function computeScore(itemId: string): number {
    const hits = hitsByItem.get(itemId) ?? [];
    if (!containsKeywords(hits, quotedKeywords)) return 0;

    // The encoder knows no names or codes, but one of few exact matches is what was meant.
    const exactness = containsKeywords(hits, identifyingKeywords)
      ? Math.max(MIN_EXACTNESS, 1 / Math.max(statistics.exactMatchCount, 1))
      : 0;
    const similarity = semanticMatches.get(itemId)?.similarity ?? 0;
    const score =
      SEMANTIC_WEIGHT * (similarity + (1 - similarity) * exactness) +
      KEYWORD_WEIGHT * computeKeywordRelevance(hits, keywordWeights);
    return Math.round(score * 1e4) / 1e4;
  }

  const scoresByItem = new Map<string, number>();
  for (const itemId of new Set([
    ...hitsByItem.keys(),
    ...semanticMatches.keys(),
  ])) {
    const score = computeScore(itemId);
    if (score >= MIN_RELATED_SCORE) scoresByItem.set(itemId, score);
  }

  return {
    scoresByItem,
    statistics,
    getBestChunkIndex(itemId) {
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
