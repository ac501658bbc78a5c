import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import type { Item, ItemListResponse, ItemSummary } from '@tuckaway/contract';
import { toItemSummary } from '../items/itemConversions';
import { cacheSpaces } from './accountCache';
import { limitDetails, limitSummaries } from './itemCacheLimits';

export interface ItemFilter {
  spaceId?: string;
  categoryId?: string;
}

/** Items as the server last returned them. Unsent changes are in the outbox. */
interface ItemCacheState {
  summaries: Record<string, ItemSummary>;
  /** Items with their long text, most recently fetched first. */
  details: Item[];
  /** By item id, `performance.now()` at the latest request that returned it. */
  requestTimes: Record<string, number>;
  removedIds: Record<string, boolean>;
  /** By the id of a save that was a duplicate, the id of the existing item. */
  adoptedIds: Record<string, string>;
}

interface ItemPage extends ItemListResponse {
  filter: ItemFilter;
  /** `savedAt` of the previous page's last item. */
  savedBefore: string | undefined;
  requestedAt: number;
}

const initialState: ItemCacheState = {
  summaries: {},
  details: [],
  requestTimes: {},
  removedIds: {},
  adoptedIds: {},
};

/** Responses can arrive out of order; the later request wins. */
function isOutdated(state: ItemCacheState, id: string, requestedAt: number) {
  return requestedAt < (state.requestTimes[id] ?? 0);
}

function writeSummaries(
  state: ItemCacheState,
  items: ItemSummary[],
  requestedAt: number,
) {
  const previousSummaries = original(state).summaries;
  for (const item of items) {
    const previous = previousSummaries[item.id];
    const isNewer = previous && item.updatedAt > previous.updatedAt;
    if (!isNewer && isOutdated(state, item.id, requestedAt)) continue;
    // An unchanged item keeps its identity, so that its row does not render.
    state.summaries[item.id] = copyWithStructuralSharing(previous, item);
    state.requestTimes[item.id] = Math.max(
      requestedAt,
      state.requestTimes[item.id] ?? 0,
    );
    if (state.removedIds[item.id]) state.removedIds[item.id] = false;
  }
}

function evictItems(
  state: ItemCacheState,
  shouldEvict: (item: ItemSummary) => boolean,
) {
  // Reading the original avoids an Immer proxy for every cached item.
  for (const item of Object.values(original(state).summaries)) {
    if (shouldEvict(item)) Reflect.deleteProperty(state.summaries, item.id);
  }
  state.details = state.details.filter(({ id }) => id in state.summaries);
}

/** Whether the server would have included `item` in `page`. */
function isInPageRange(item: ItemSummary, page: ItemPage): boolean {
  const { spaceId, categoryId } = page.filter;
  const savedAfter = page.nextCursor && page.items.at(-1)?.savedAt;
  return (
    (!spaceId || item.spaceId === spaceId) &&
    (!categoryId || item.categoryId === categoryId) &&
    (!page.savedBefore || item.savedAt < page.savedBefore) &&
    (!savedAfter || item.savedAt > savedAfter)
  );
}

export const itemCacheSlice = createSlice({
  name: 'itemCache',
  initialState,
  reducers: {
    cacheItems: {
      prepare: (
        items: ItemSummary[],
        requestedAt: number = performance.now(),
      ) => ({
        payload: { items, requestedAt },
      }),
      reducer(
        state,
        {
          payload,
        }: PayloadAction<{ items: ItemSummary[]; requestedAt: number }>,
      ) {
        writeSummaries(state, payload.items, payload.requestedAt);
      },
    },
    /** Also evicts items that are missing from the page, having been deleted elsewhere. */
    cacheItemPage(state, { payload: page }: PayloadAction<ItemPage>) {
      const ids = new Set(page.items.map(item => item.id));
      evictItems(
        state,
        item =>
          !ids.has(item.id) &&
          isInPageRange(item, page) &&
          !isOutdated(state, item.id, page.requestedAt),
      );
      writeSummaries(state, page.items, page.requestedAt);
    },
    cacheItemDetail(
      state,
      { payload }: PayloadAction<{ item: Item; requestedAt: number }>,
    ) {
      const { item, requestedAt } = payload;
      const cached = state.details.find(({ id }) => id === item.id);
      writeSummaries(state, [toItemSummary(item)], requestedAt);
      if (state.removedIds[item.id]) return;
      if (cached && cached.updatedAt > item.updatedAt) return;
      state.details = limitDetails([
        item,
        ...state.details.filter(({ id }) => id !== item.id),
      ]);
    },
    removeCachedItem: {
      prepare: (id: string) => ({
        payload: { id, removedAt: performance.now() },
      }),
      reducer(
        state,
        { payload }: PayloadAction<{ id: string; removedAt: number }>,
      ) {
        evictItems(state, item => item.id === payload.id);
        state.requestTimes[payload.id] = payload.removedAt;
        state.removedIds[payload.id] = true;
      },
    },
    adoptItemId(
      state,
      { payload }: PayloadAction<{ saveId: string; itemId: string }>,
    ) {
      state.adoptedIds[payload.saveId] = payload.itemId;
    },
  },
  extraReducers: builder => {
    builder.addCase(cacheSpaces, (state, { payload }) => {
      const spaceIds = new Set(payload.spaces.map(space => space.id));
      evictItems(state, item => !spaceIds.has(item.spaceId));
    });
  },
});

export const {
  cacheItems,
  cacheItemPage,
  cacheItemDetail,
  removeCachedItem,
  adoptItemId,
} = itemCacheSlice.actions;

/** Returns the part of the cache that is written to disk. */
export function toPersistedItemCache({
  summaries,
  details,
}: ItemCacheState): ItemCacheState {
  return {
    ...initialState,
    summaries: limitSummaries(summaries, details),
    details,
  };
}
