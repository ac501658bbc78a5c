import { useFocusEffect } from '@react-navigation/native';
import type { ItemSummary } from '@tuckaway/contract';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

export type Selection = ReturnType<typeof useSelection>;

/** A selection among `items`. While it is active, Android's back button ends it. */
export function useSelection(items: ItemSummary[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isActive = selectedIds !== undefined;

  const toggleItem = useCallback(({ id }: ItemSummary) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setSelectedIds(undefined);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isActive]),
  );

  return {
    isActive,
    selectedIds,
    selectedItems: items.filter(({ id }) => selectedIds?.has(id)),
    toggleItem,
    selectAllItems: () => setSelectedIds(new Set(items.map(({ id }) => id))),
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(undefined),
  };
}
