import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ItemSummary } from '@tuckaway/contract';
import { useCallback, useMemo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { SearchPage } from '../../api/search';
import Banner from '../../components/Banner';
import CardList from '../../components/CardList';
import SectionHeader from '../../components/SectionHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppDispatch } from '../../store/hooks';
import { addRecentSearch } from '../../store/recentSearches';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import NoResults from './NoResults';
import ResultRow from './ResultRow';
import { createResultRows, type ResultListRow } from './resultRows';
import { hasChipFilters, isEmptyRequest } from './searchCriteria';
import SearchSuggestions from './SearchSuggestions';
import type { SearchForm } from './useSearchForm';

interface Props {
  form: SearchForm;
  page: SearchPage;
  banner: ReactNode;
  isLoadingMore?: boolean;
  onEndReached?: () => void;
  onRefresh: () => unknown;
}

function hasFilters({ request, dateRange, queryFilters }: SearchPage): boolean {
  return (
    hasChipFilters(request) || dateRange !== null || queryFilters.length > 0
  );
}

export default function SearchResults({
  form,
  page,
  banner,
  ...listProps
}: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { request, notices } = page;
  const isIdle = isEmptyRequest(request);
  const rows = useMemo(
    () => (isIdle ? [] : createResultRows(page)),
    [isIdle, page],
  );
  const isFocused = useIsFocused();
  useAnnouncement(
    isFocused && !isIdle ? formatCount(page.totalCount, 'result') : null,
  );

  const openItem = useCallback(
    (item: ItemSummary) => {
      Keyboard.dismiss();
      dispatch(addRecentSearch(request.q));
      navigation.navigate('Item', { itemId: item.id });
    },
    [dispatch, navigation, request.q],
  );
  const clearAction = hasFilters(page)
    ? { label: 'Clear filters', onPress: () => form.resetForm(page.searchText) }
    : undefined;

  function renderRow({
    item: row,
    index,
  }: {
    item: ResultListRow;
    index: number;
  }) {
    return row.type === 'heading' ? (
      <SectionHeader
        title={row.title}
        action={index === 0 ? clearAction : undefined}
      />
    ) : (
      <ResultRow item={row.item} snippet={row.snippet} onPress={openItem} />
    );
  }

  return (
    <CardList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      scrollResetKey={JSON.stringify(request)}
      header={
        <View style={styles.banners}>
          {banner}
          {notices.map(({ code, message }) => (
            <Banner
              key={code}
              tone={code === 'query_corrected' ? 'info' : 'warning'}
              message={message}
            />
          ))}
        </View>
      }
      empty={
        isIdle ? (
          <SearchSuggestions onSelect={form.resetForm} />
        ) : (
          <NoResults
            unfilteredCount={page.unfilteredCount}
            clearAction={clearAction}
            onReset={() => form.resetForm('')}
          />
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // Moves the list header's padding above the banners: the heading below has its own.
  banners: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
});
