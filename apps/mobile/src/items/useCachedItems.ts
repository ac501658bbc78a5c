import type { Item } from '@tuckaway/contract';
import { useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import { toPartialItem } from './itemConversions';
import { selectCurrentItems } from './selectors';

/** Returns every item on the device, newest first, with its long text if cached. */
export function useCachedItems(): Item[] {
  const items = useAppSelector(selectCurrentItems);
  const details = useAppSelector(state => state.itemCache.details);

  return useMemo(() => {
    const detailsById = new Map(details.map(detail => [detail.id, detail]));
    return items.map(item =>
      toPartialItem({ ...detailsById.get(item.id), ...item }),
    );
  }, [items, details]);
}
