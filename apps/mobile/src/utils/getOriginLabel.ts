import {
  getDisplayHost,
  ITEM_KIND_LABELS,
  type ItemSummary,
} from '@tuckaway/contract';

/** Returns a link's host, or the kind of any other item. */
export function getOriginLabel({
  url,
  kind,
}: Pick<ItemSummary, 'url' | 'kind'>): string {
  return url ? getDisplayHost(url) : ITEM_KIND_LABELS[kind];
}
