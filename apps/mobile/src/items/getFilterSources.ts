import type { ItemSummary, Source } from '@tuckaway/contract';

/** Returns the source filters that match `item`: its origin and how it arrived. */
export function getFilterSources(item: ItemSummary): Source[] {
  const sources = new Set([item.source]);
  if (item.agentChannel) sources.add(item.agentChannel);
  if (item.savedVia === 'extension') sources.add('extension');
  return [...sources];
}
