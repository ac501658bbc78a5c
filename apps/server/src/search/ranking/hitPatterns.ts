import type { KeywordMatch } from '../keywords/matchKeywords';
import type { Hit } from './itemHits';

/**
 * All the hits of an item, as a linked list. Thousands of items share a few
 * patterns, so that each combination of hits is scored once.
 */
export interface HitPattern {
  hit: Hit;
  previous: HitPattern | undefined;
  /** The number of items with exactly these hits. */
  itemCount: number;
}

export function listHits(pattern: HitPattern): Hit[] {
  const hits = [pattern.hit];
  for (let node = pattern.previous; node; node = node.previous)
    hits.push(node.hit);
  return hits;
}

export function groupItemsByHits(matches: KeywordMatch[]): {
  patterns: HitPattern[];
  patternsByItemId: Map<string, HitPattern>;
} {
  const patterns: HitPattern[] = [];
  const patternsByItemId = new Map<string, HitPattern>();

  /** Moves each item from its pattern to the one that also has `hit`. */
  function addHit(itemIds: string[], hit: Hit) {
    const patternsByPrevious = new Map<HitPattern | undefined, HitPattern>();
    for (const itemId of itemIds) {
      const previous = patternsByItemId.get(itemId);
      let pattern = patternsByPrevious.get(previous);
      if (!pattern) {
        pattern = { hit, previous, itemCount: 0 };
        patternsByPrevious.set(previous, pattern);
        patterns.push(pattern);
      }
      if (previous) previous.itemCount--;
      pattern.itemCount++;
      patternsByItemId.set(itemId, pattern);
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
