import { ScrollView, StyleSheet } from 'react-native';
import { toQueryResult } from '../../api/queryResult';
import {
  useSearchItemsInfiniteQuery,
  type SearchRequest,
} from '../../api/search';
import { useFetchNextPage } from '../../api/useFetchNextPage';
import QueryFallback from '../../components/QueryFallback';
import ConnectionBanner from '../../offline/ConnectionBanner';
import { spacing } from '../../theme';
import FilterChips from './filters/FilterChips';
import SearchResults from './SearchResults';
import { useMergedPages } from './useMergedPages';
import type { SearchForm } from './useSearchForm';

interface Props {
  form: SearchForm;
  request: SearchRequest;
}

export default function OnlineSearch({ form, request }: Props) {
  const query = useSearchItemsInfiniteQuery(request);
  // `data` keeps the previous search on screen while this one loads, and would keep it after a failure.
  const page = useMergedPages(
    (query.isError ? query.currentData : query.data)?.pages,
  );
  const search = toQueryResult(query, page);
  const fetchNextPage = useFetchNextPage(query);

  return (
    <>
      <FilterChips form={form} page={page} />
      {page ? (
        <SearchResults
          form={form}
          page={page}
          banner={<ConnectionBanner error={search.error} />}
          isLoadingMore={query.isFetchingNextPage}
          onEndReached={fetchNextPage}
          onRefresh={search.refetch}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fallback}
        >
          <QueryFallback query={search} />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, padding: spacing.lg },
});
