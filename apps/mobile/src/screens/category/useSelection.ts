import { useFocusEffect } from '@react-navigation/native';
import type { ItemSummary } from '@tuckaway/contract';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import type { ItemListResult } from '../../items/useItemList';

export type Selection = ReturnType<typeof useSelection>;

/** A selection among the items of `list`. While it is active, Android's back button ends it. */
export function useSelection(list: ItemListResult) {
  const {
    data: items = [],
    error,
    isFetching,
    hasNextPage,
    fetchNextPage,
  } = list;
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const isActive = selectedIds !== undefined;

  // "Select all" first fetches the remaining pages.
  const isLoadingPages = isFetching || (hasNextPage && !error);
  useEffect(() => {
    if (isSelectingAll && !isFetching) fetchNextPage();
  }, [isSelectingAll, isFetching, fetchNextPage]);
  if (isSelectingAll && !isLoadingPages) {
    setIsSelectingAll(false);
    setSelectedIds(new Set(items.map(({ id }) => id)));
  }

  const toggleItem = useCallback(({ id }: ItemSummary) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  const endSelection = useCallback(() => {
    setIsSelectingAll(false);
    setSelectedIds(undefined);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          endSelection();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isActive, endSelection]),
  );

  return {
    isActive,
    isSelectingAll,
    selectedIds,
    selectedItems: items.filter(({ id }) => selectedIds?.has(id)),
    toggleItem,
    selectAllItems: () => setIsSelectingAll(true),
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
  };
}
