import type { ItemSummary } from '@tuckaway/contract';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import MoveSheet from '../categories/MoveSheet';
import type { ItemListResult } from '../items/useItemList';
import ConnectionBanner from '../offline/ConnectionBanner';
import CardList from './CardList';
import ItemRow from './ItemRow';
import QueryFallback from './QueryFallback';
import { useModal } from './useModal';

interface Props {
  query: ItemListResult;
  header?: ReactNode;
  empty?: ReactElement;
  /** Defaults to refetching `query`. */
  onRefresh?: () => unknown;
  getCaption?: (item: ItemSummary) => string;
  selectedIds?: ReadonlySet<string>;
  /** When set, rows are checkboxes. */
  onToggleSelected?: (item: ItemSummary) => void;
}

/** A paginated list of items in all its states. A long press moves an item. */
export default function ItemList({
  query,
  header,
  empty,
  onRefresh = query.refetch,
  getCaption,
  selectedIds,
  onToggleSelected,
}: Props) {
  const moveSheet = useModal();
  const [pressedItem, setPressedItem] = useState<ItemSummary>();

  const { open: openMoveSheet } = moveSheet;
  const startMove = useCallback(
    (item: ItemSummary) => {
      setPressedItem(item);
      openMoveSheet();
    },
    [openMoveSheet],
  );

  return (
    <>
      <CardList
        data={query.data}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <ItemRow
            item={item}
            caption={getCaption?.(item)}
            onLongPress={
              item.canEdit && !onToggleSelected ? startMove : undefined
            }
            onToggleSelected={onToggleSelected}
            isSelected={selectedIds?.has(item.id)}
          />
        )}
        header={
          query.data && (
            <>
              <ConnectionBanner error={query.error} />
              {header}
            </>
          )
        }
        empty={query.data ? empty : <QueryFallback query={query} />}
        onRefresh={onRefresh}
        // Unloading a page would drop its selected items.
        onStartReached={onToggleSelected ? undefined : query.unloadLaterPages}
        onEndReached={query.fetchNextPage}
        isLoadingMore={query.isFetchingNextPage}
      />
      {pressedItem && (
        <MoveSheet
          modal={moveSheet}
          spaceId={pressedItem.spaceId}
          items={[pressedItem]}
        />
      )}
    </>
  );
}
