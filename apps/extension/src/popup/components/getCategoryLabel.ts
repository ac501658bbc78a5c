import type { ItemSummary } from '@tuckaway/contract';

export function getCategoryLabel({
  categoryName,
  status,
}: ItemSummary): string {
  return categoryName ?? (status === 'failed' ? 'Not sorted' : 'Sorting…');
}
