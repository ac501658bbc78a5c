import type { KeywordMatch } from '../keywords/matchKeywords';
import { groupItemsByHits, listHits } from './hitPatterns';
import {
  containsKeywords,
  findMaxWeight,
  getConfidence,
  isTitleOrTextHit,
  type Hit,
} from './itemHits';
import {
  computeKeywordRelevance,
  computeKeywordWeights,
  findBestChunkIndex,
} from './keywordRelevance';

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

export interface KeywordScore {
  relevance: number;
  /** 0 unless the item is an exact match; 1 for the only exact match. */
  exactness: number;
  hasQuotedKeywords: boolean;
}

export interface KeywordScores {
  statistics: CollectionStatistics;
  /** The items that match any keyword. */
  itemIds: string[];
  getScore(itemId: string): KeywordScore;
  /** Returns nothing for an item that contains no keyword. */
  findSnippetChunkIndex(itemId: string): number | undefined;
}

interface CountedHits {
  hits: Hit[];
  itemCount: number;
}

/** An item that matches with less confidence counts in part. */
function countMatchingItems(
  countedHits: CountedHits[],
  keywordIndex: number,
): number {
  let count = 0;
  for (const { hits, itemCount } of countedHits) {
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
  countedHits: CountedHits[],
  identifyingKeywords: number[],
): number {
  return countedHits
    .filter(({ hits }) => containsKeywords(hits, identifyingKeywords))
    .reduce((count, pattern) => count + pattern.itemCount, 0);
}

export function scoreKeywords(
  matches: KeywordMatch[],
  firstPageStatistics?: CollectionStatistics,
): KeywordScores {
  const { patterns, patternsByItemId } = groupItemsByHits(matches);
  const countedHits = patterns.map(pattern => ({
    hits: listHits(pattern),
    itemCount: pattern.itemCount,
  }));
  const quotedKeywords = matches.flatMap(({ keyword }, index) =>
    keyword.isQuoted ? index : [],
  );
  const identifyingKeywords = findIdentifyingKeywords(matches);
  const statistics = firstPageStatistics ?? {
    itemCounts: matches.map((_, index) =>
      countMatchingItems(countedHits, index),
    ),
    exactMatchCount: countExactMatches(countedHits, identifyingKeywords),
  };
  const keywordWeights = computeKeywordWeights(statistics.itemCounts);
  const exactness = Math.max(
    MIN_EXACTNESS,
    1 / Math.max(statistics.exactMatchCount, 1),
  );

  const scoreHits = (hits: Hit[]): KeywordScore => ({
    relevance: computeKeywordRelevance(hits, keywordWeights),
    exactness: containsKeywords(hits, identifyingKeywords) ? exactness : 0,
    hasQuotedKeywords: containsKeywords(hits, quotedKeywords),
  });
  const scoreWithoutHits = scoreHits([]);
  const scoresByPattern = new Map(
    patterns.map(pattern => [pattern, scoreHits(listHits(pattern))]),
  );

  return {
    statistics,
    itemIds: [...patternsByItemId.keys()],
    getScore(itemId) {
      const pattern = patternsByItemId.get(itemId);
      return (pattern && scoresByPattern.get(pattern)) ?? scoreWithoutHits;
    },
    findSnippetChunkIndex(itemId) {
      const pattern = patternsByItemId.get(itemId);
      const hits = pattern ? listHits(pattern) : [];
      // Tags, file names and URLs often repeat words that the text shows in context.
      return (
        findBestChunkIndex(hits.filter(isTitleOrTextHit), keywordWeights) ??
        findBestChunkIndex(hits, keywordWeights)
      );
    },
  };
}
