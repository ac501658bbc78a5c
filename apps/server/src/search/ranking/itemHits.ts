import { TITLE_CHUNK_INDEX } from '../indexing/listItemChunks';
import type { KeywordMatch } from '../keywords/matchKeywords';

/** One way in which an item matches one keyword. */
export interface Hit {
  keywordIndex: number;
  chunkIndex: number | null;
  confidence: number;
}

export type HitsByItem = Map<string, Hit[]>;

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

export function groupHitsByItem(matches: KeywordMatch[]): HitsByItem {
  const hitsByItem: HitsByItem = new Map();
  matches.forEach((match, keywordIndex) => {
    for (const { itemIds, chunkIndex, confidence } of match.hitGroups) {
      const hit = { keywordIndex, chunkIndex, confidence };
      for (const itemId of itemIds) {
        const hits = hitsByItem.get(itemId);
        if (hits) hits.push(hit);
        else hitsByItem.set(itemId, [hit]);
      }
    }
  });
  return hitsByItem;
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
