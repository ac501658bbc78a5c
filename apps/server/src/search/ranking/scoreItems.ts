import type { SearchResult } from '@tuckaway/contract';
import type { KeywordScore, KeywordScores } from './scoreKeywords';
import type { SemanticMatch } from './semanticMatches';

const SEMANTIC_WEIGHT = 0.6;
const KEYWORD_WEIGHT = 0.4;
const MIN_STRONG_SCORE = 0.31;
const MIN_RELATED_SCORE = 0.08;

export interface ItemScores {
  /** Returns 0 for an item that is not a match. */
  getScore: (itemId: string) => number;
  getSnippetChunkIndex: (itemId: string) => number;
}

export function getMatchType(score: number): SearchResult['matchType'] {
  return score >= MIN_STRONG_SCORE ? 'strong' : 'related';
}

function computeScore(
  { relevance, exactness, hasQuotedKeywords }: KeywordScore,
  similarity: number,
): number {
  if (!hasQuotedKeywords) return 0;
  // The encoder knows no names or codes, but one of few exact matches is what was meant.
  const semanticScore = similarity + (1 - similarity) * exactness;
  return SEMANTIC_WEIGHT * semanticScore + KEYWORD_WEIGHT * relevance;
}

/** `semanticMatches` must descend by similarity. */
export function scoreItems(
  keywordScores: KeywordScores,
  semanticMatches: SemanticMatch[],
): ItemScores {
  const keywordOnlyMatch: SemanticMatch = {
    itemIds: keywordScores.itemIds,
    chunkIndex: 0,
    similarity: 0,
  };
  const results = new Map<string, { score: number; chunkIndex: number }>();
  for (const match of [...semanticMatches, keywordOnlyMatch]) {
    const { itemIds, chunkIndex, similarity } = match;
    for (const itemId of itemIds) {
      const score = computeScore(keywordScores.getScore(itemId), similarity);
      // An item's first match is its best.
      if (score < MIN_RELATED_SCORE || results.has(itemId)) continue;
      results.set(itemId, { score: Math.round(score * 1e4) / 1e4, chunkIndex });
    }
  }

  return {
    getScore: itemId => results.get(itemId)?.score ?? 0,
    getSnippetChunkIndex: itemId =>
      keywordScores.findSnippetChunkIndex(itemId) ??
      results.get(itemId)?.chunkIndex ??
      0,
  };
}
