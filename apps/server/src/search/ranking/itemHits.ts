import { TITLE_CHUNK_INDEX } from '../indexing/listItemChunks';
import type { KeywordMatch } from '../keywords/matchKeywords';

/** One way in which an item matches one keyword. */
export interface Hit {
  keywordIndex: number;
  chunkIndex: number | null;
  confidence: number;
}

/** All the hits of an item. Thousands of items share a few patterns, which are scored once each. */
export interface HitPattern {
  hits: Hit[];
  /** The number of items with exactly these hits. */
  itemCount: number;
}

export function isTextHit(hit: Hit): boolean {
  return hit.chunkIndex !== null && hit.chunkIndex >= 0;
}

export function isTitleOrTextHit(hit: Hit): boolean {
  return hit.chunkIndex === TITLE_CHUNK_INDEX || isTextHit(hit);
}

export function getConfidence(hit: Hit): number {
  return hit.confidence;
}

/** Returns the weight of an item's best hit for one keyword, or 0. */
export function findMaxWeight(
  hits: Hit[],
  keywordIndex: number,
  getWeight: (hit: Hit) => number,
): number {
  let maxWeight = 0;
  for (const hit of hits) {
    if (hit.keywordIndex === keywordIndex)
      maxWeight = Math.max(maxWeight, getWeight(hit));
  }
  return maxWeight;
}

export function groupItemsByHits(matches: KeywordMatch[]): {
  patterns: HitPattern[];
  patternsByItemId: Map<string, HitPattern>;
} {
  const patterns: HitPattern[] = [];
  const patternsByItemId = new Map<string, HitPattern>();

  /** Moves each item from its pattern to the one that also has `hit`. */
  function addHit(itemIds: string[], hit: Hit) {
    const nextPatterns = new Map<HitPattern | undefined, HitPattern>();
    for (const itemId of itemIds) {
      const pattern = patternsByItemId.get(itemId);
      let nextPattern = nextPatterns.get(pattern);
      if (!nextPattern) {
        nextPattern = { hits: [...(pattern?.hits ?? []), hit], itemCount: 0 };
        nextPatterns.set(pattern, nextPattern);
        patterns.push(nextPattern);
      }
      if (pattern) pattern.itemCount--;
      nextPattern.itemCount++;
      patternsByItemId.set(itemId, nextPattern);
    }
  }

  matches.forEach(({ hitGroups }, keywordIndex) => {
    for (const { itemIds, chunkIndex, confidence } of hitGroups)
      addHit(itemIds, { keywordIndex, chunkIndex, confidence });
  });
  return {
    patterns: patterns.filter(pattern => pattern.itemCount > 0),
    patternsByItemId,
  };
}

/** Whether the item contains each of the keywords itself, not just a related or longer word. */
export function containsKeywords(
  hits: Hit[],
  keywordIndexes: number[],
): boolean {
  return keywordIndexes.every(keywordIndex =>
    hits.some(hit => hit.keywordIndex === keywordIndex && hit.confidence === 1),
  );
}
