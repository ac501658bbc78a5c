import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { collapseWhitespace } from '@tuckaway/contract';

const MAX_RECENT_SEARCHES = 8;

interface RecentSearchesState {
  /** Most recent first. */
  queries: string[];
}

const initialState: RecentSearchesState = { queries: [] };

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearch(state, { payload }: PayloadAction<string>) {
      const query = collapseWhitespace(payload);
      if (query === '') return;
      const otherQueries = state.queries.filter(
        other => other.toLowerCase() !== query.toLowerCase(),
      );
      state.queries = [query, ...otherQueries].slice(0, MAX_RECENT_SEARCHES);
    },
    removeRecentSearch(state, { payload }: PayloadAction<string>) {
      state.queries = state.queries.filter(query => query !== payload);
    },
    clearRecentSearches: () => initialState,
  },
  selectors: { selectRecentSearches: state => state.queries },
});

export const { addRecentSearch, removeRecentSearch, clearRecentSearches } =
  recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
