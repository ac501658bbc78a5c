import { TITLE_CHUNK_INDEX } from '../indexing/listItemChunks';

/** One way in which an item matches one keyword. */
export interface Hit {
  keywordIndex: number;
  chunkIndex: number | null;
  confidence: number;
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

/** Whether the item contains each of the keywords itself, not just a related or longer word. */
export function containsKeywords(
  hits: Hit[],
  keywordIndexes: number[],
): boolean {
  return keywordIndexes.every(keywordIndex =>
    hits.some(hit => hit.keywordIndex === keywordIndex && hit.confidence === 1),
  );
}
