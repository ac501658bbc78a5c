import { findMaxWeight, getConfidence, isTextHit, type Hit } from './itemHits';

/** A label (title, tags, file name or URL) has the weight 1. */
const SAME_CHUNK_WEIGHT = 0.7;
/** A long document contains most words somewhere, so words that are far apart count less. */
const OTHER_CHUNK_WEIGHT = 0.4;
/** Above 1, so that one of several keywords does not outrank a match by meaning. */
const COVERAGE_EXPONENT = 1.5;

/** Rare keywords weigh more. The weights sum to 1, and need no count of the whole collection. */
export function computeKeywordWeights(itemCounts: number[]): number[] {
  const rarities = itemCounts.map(itemCount => 1 / Math.sqrt(itemCount + 2));
  const totalRarity = rarities.reduce((sum, rarity) => sum + rarity, 0);
  return rarities.map(rarity => rarity / totalRarity);
}

function computeCoverage(
  hits: Hit[],
  keywordWeights: number[],
  getWeight: (hit: Hit) => number,
): number {
  return keywordWeights.reduce(
    (coverage, keywordWeight, keywordIndex) =>
      coverage + keywordWeight * findMaxWeight(hits, keywordIndex, getWeight),
    0,
  );
}

/** Text comes before labels, earlier text before later, and the title before other labels. */
function compareChunkIndexes(a: number, b: number): number {
  return Number(a < 0) - Number(b < 0) || Math.abs(a) - Math.abs(b);
}

/** Returns the chunk that covers most of the query, if the item contains any keyword. */
export function findBestChunkIndex(
  hits: Hit[],
  keywordWeights: number[],
): number | undefined {
  if (hits.length <= 1) return hits[0]?.chunkIndex ?? undefined;

  const hitsByChunk = new Map<number, Hit[]>();
  for (const hit of hits) {
    if (hit.chunkIndex === null) continue;
    hitsByChunk.set(hit.chunkIndex, [
      ...(hitsByChunk.get(hit.chunkIndex) ?? []),
      hit,
    ]);
  }
  const chunks = Array.from(hitsByChunk, ([chunkIndex, chunkHits]) => ({
    chunkIndex,
    coverage: computeCoverage(chunkHits, keywordWeights, getConfidence),
  }));
  chunks.sort(
    (a, b) =>
      b.coverage - a.coverage ||
      compareChunkIndexes(a.chunkIndex, b.chunkIndex),
  );
  return chunks[0]?.chunkIndex;
}

/** From 0 to 1: the weighted share of the keywords that the item's labels and best chunk cover. */
export function computeKeywordRelevance(
  hits: Hit[],
  keywordWeights: number[],
): number {
  const bestChunkIndex = findBestChunkIndex(
    hits.filter(isTextHit),
    keywordWeights,
  );
  const coverage = computeCoverage(hits, keywordWeights, hit => {
    if (!isTextHit(hit)) return hit.confidence;
    const isInBestChunk = hit.chunkIndex === bestChunkIndex;
    return (
      hit.confidence * (isInBestChunk ? SAME_CHUNK_WEIGHT : OTHER_CHUNK_WEIGHT)
    );
  });
  return coverage ** COVERAGE_EXPONENT;
}
