import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { spacing, useColors } from '../theme';
import { FAB_CLEARANCE } from './Fab';
import ListCell from './ListCell';

// FlashList otherwise keeps the first visible row in place, which scrolls a new save out of view.
const SCROLL_ANCHORING = { disabled: true };

interface CardListProps<Row> extends Omit<FlashListProps<Row>, 'onRefresh'> {
  header?: ReactNode;
  empty?: ReactElement;
  /** The indicator shows until the returned promise settles. */
  onRefresh: () => unknown;
  isLoadingMore?: boolean;
  /** The list scrolls to its start when this changes. */
  scrollResetKey?: unknown;
}

/** The empty view adds a gap below `children`, and none if they render nothing. */
function ListHeader({ children }: { children: ReactNode }) {
  return (
    <View style={styles.header}>
      {children}
      <View />
    </View>
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

export default function CardList<Row>({
  header,
  empty,
  onRefresh,
  isLoadingMore = false,
  scrollResetKey,
  ...listProps
}: CardListProps<Row>) {
  const colors = useColors();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  async function refreshRows() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReachedThreshold={1}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={<ListHeader>{header}</ListHeader>}
      ListEmptyComponent={empty}
      ListFooterComponent={
        isLoadingMore ? (
          <ActivityIndicator
            aria-label="Loading more"
            color={colors.primary}
            style={styles.footer}
          />
        ) : null
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshRows()}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // flexGrow centers an empty state, as `Screen` does.
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: FAB_CLEARANCE,
  },
  header: { gap: spacing.sm },
  separator: { height: spacing.sm },
  footer: { padding: spacing.xl },
});
