import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import Screen from '../../components/Screen';
import type { TabParamList } from '../../navigation/types';
import { selectIsOffline } from '../../store/connection';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addRecentSearch } from '../../store/recentSearches';
import OfflineSearch from './OfflineSearch';
import OnlineSearch from './OnlineSearch';
import SearchBar from './SearchBar';
import { toSearchRequest } from './searchCriteria';
import { useDebouncedValue } from './useDebouncedValue';
import { useSearchForm } from './useSearchForm';

/** Long enough to skip keystrokes in a burst, short enough to look immediate. */
const DEBOUNCE_DELAY_MS = 120;

export default function SearchScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Search'>) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const form = useSearchForm(route.params);
  const criteria = useDebouncedValue(form.criteria, DEBOUNCE_DELAY_MS);
  const request = useMemo(() => toSearchRequest(criteria), [criteria]);

  return (
    <Screen
      isScrollable={false}
      header={
        <SearchBar
          text={form.criteria.text}
          onChangeText={form.changeText}
          onSubmit={() => dispatch(addRecentSearch(form.criteria.text))}
        />
      }
    >
      {isOffline ? (
        <OfflineSearch form={form} request={request} />
      ) : (
        <OnlineSearch form={form} request={request} />
      )}
    </Screen>
  );
}
