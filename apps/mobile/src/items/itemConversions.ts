import type { Item, ItemSummary } from '@tuckaway/contract';

export function toItemSummary({
  body,
  description,
  pageText,
  ocrText,
  summary,
  isSummarizable,
  isUnreadable,
  categorizedBy,
  fileRef,
  fileName,
  fileMimeType,
  fileSize,
  ...itemSummary
}: Item): ItemSummary {
  return itemSummary;
}

/** Returns an item in which the fields that lists omit are empty. */
export function toPartialItem(itemSummary: ItemSummary): Item {
  return {
    body: null,
    description: null,
    pageText: null,
    ocrText: null,
    summary: null,
    isSummarizable: false,
    isUnreadable: false,
    categorizedBy: null,
    fileRef: null,
    fileName: null,
    fileMimeType: null,
    fileSize: null,
    ...itemSummary,
  };
}

/** The order of the server's lists. */
export function compareNewestFirst(
  first: ItemSummary,
  second: ItemSummary,
): number {
  if (first.savedAt === second.savedAt) return first.id < second.id ? 1 : -1;
  return first.savedAt < second.savedAt ? 1 : -1;
}
