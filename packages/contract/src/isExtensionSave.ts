import type { ItemSummary } from './item';

/** Whether the browsers paired with `userId` may edit and delete `item`. */
export function isExtensionSave(item: ItemSummary, userId: string): boolean {
  return item.savedVia === 'extension' && item.creatorId === userId;
}
