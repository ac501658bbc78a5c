import type { Category, Item } from '@tuckaway/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo } from 'react';
import type { SearchPage, SearchRequest } from '../../api/search';
import Banner from '../../components/Banner';
import { useCachedItems } from '../../items/useCachedItems';
import { searchCachedItems } from '../../offline/searchCachedItems';
import { selectCategories } from '../../store/accountCache';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { retryQueries } from '../../sync/connectionActions';
import FilterChips from './filters/FilterChips';
import { hasChipFilters } from './searchCriteria';
import SearchResults from './SearchResults';
import type { SearchForm } from './useSearchForm';

interface Props {
  form: SearchForm;
  request: SearchRequest;
}

function createCachedPage(
  items: Item[],
  categories: Category[],
  request: SearchRequest,
): SearchPage {
  const {
    q: text,
    source: sources,
    liked,
    spaceId,
    categoryId,
    from,
    to,
  } = request;
  const categoryIds = categories
    .filter(({ id, parentId }) => id === categoryId || parentId === categoryId)
    .map(({ id }) => id);
  const { results, facets } = searchCachedItems(items, {
    text,
    sources,
    liked,
    spaceId,
    categoryIds,
    from,
    to,
  });
  const isEmptiedByFilters = results.length === 0 && hasChipFilters(request);

  return {
    request,
    results,
    facets,
    totalCount: results.length,
    unfilteredCount: isEmptiedByFilters
      ? searchCachedItems(items, { text }).results.length
      : null,
    searchText: text,
    dateRange: null,
    queryFilters: [],
    notices: [],
    nextCursor: null,
  };
}

export default function OfflineSearch({ form, request }: Props) {
  const dispatch = useAppDispatch();
  const items = useCachedItems();
  const categories = useAppSelector(selectCategories);
  const page = useMemo(
    () => createCachedPage(items, categories, request),
    [items, categories, request],
  );
  const retryConnection = () => dispatch(retryQueries());

  return (
    <>
      <FilterChips form={form} page={page} />
      <SearchResults
        form={form}
        page={page}
        banner={
          <Banner
            tone="warning"
            icon={CloudOff}
            message="Offline. Searching the saves on this phone by exact words. For dates, sources and likes, use the filters."
            actions={[
              { label: 'Retry', onPress: () => void retryConnection() },
            ]}
          />
        }
        onRefresh={retryConnection}
      />
    </>
  );
}
