import type { Item, ItemSummary } from '@tuckaway/contract';
import { compareNewestFirst } from '../items/itemConversions';

const MAX_SUMMARY_COUNT = 1_000;
const MAX_DETAIL_COUNT = 200;

/** In characters. It leaves room for one note of the largest size. */
const MAX_TOTAL_TEXT_LENGTH = 1_500_000;

function getTextLength({ body, pageText, ocrText }: Item): number {
  return (body?.length ?? 0) + (pageText?.length ?? 0) + (ocrText?.length ?? 0);
}

/** Keeps the earliest entries of `details` that fit within the limits. */
export function limitDetails(details: Item[]): Item[] {
  let remainingLength = MAX_TOTAL_TEXT_LENGTH;
  return details.slice(0, MAX_DETAIL_COUNT).filter(item => {
    const textLength = getTextLength(item);
    if (textLength > remainingLength) return false;
    remainingLength -= textLength;
    return true;
  });
}

/** Keeps the newest summaries, and those of the items in `details`. */
export function limitSummaries(
  summaries: Record<string, ItemSummary>,
  details: Item[],
): Record<string, ItemSummary> {
  const detailIds = new Set(details.map(item => item.id));
  return Object.fromEntries(
    Object.values(summaries)
      .sort(compareNewestFirst)
      .filter(({ id }, index) => index < MAX_SUMMARY_COUNT || detailIds.has(id))
      .map(item => [item.id, item]),
  );
}
