import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  Category,
  Space,
  SpaceListResponse,
  SpaceMember,
  User,
} from '@tuckaway/contract';
import {
  adjustItemCounts,
  type CategoryChange,
} from '../items/adjustItemCounts';

interface AccountCacheState {
  user?: User;
  spaces?: Space[];
  /** The categories of every Space. */
  categories: Category[];
  /** The members of every Space that has been opened. */
  members: SpaceMember[];
}

const initialState: AccountCacheState = { categories: [], members: [] };

export const accountCacheSlice = createSlice({
  name: 'accountCache',
  initialState,
  reducers: {
    cacheUser(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
    },
    cacheSpaces(state, { payload }: PayloadAction<SpaceListResponse>) {
      const spaceIds = new Set(payload.spaces.map(space => space.id));
      state.spaces = payload.spaces;
      state.categories = state.categories.filter(({ spaceId }) =>
        spaceIds.has(spaceId),
      );
      state.members = state.members.filter(({ spaceId }) =>
        spaceIds.has(spaceId),
      );
    },
    cacheMembers(
      state,
      { payload }: PayloadAction<{ spaceId: string; members: SpaceMember[] }>,
    ) {
      state.members = state.members
        .filter(({ spaceId }) => spaceId !== payload.spaceId)
        .concat(payload.members);
    },
    cacheCategories(
      state,
      { payload }: PayloadAction<{ spaceId: string; categories: Category[] }>,
    ) {
      state.categories = state.categories
        .filter(({ spaceId }) => spaceId !== payload.spaceId)
        .concat(payload.categories);
    },
    cacheCategoryChange(state, { payload }: PayloadAction<CategoryChange>) {
      state.categories = adjustItemCounts(state.categories, [payload]);
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectSpaces: state => state.spaces,
    selectCategories: state => state.categories,
    selectMembers: state => state.members,
  },
});

export const {
  cacheUser,
  cacheSpaces,
  cacheMembers,
  cacheCategories,
  cacheCategoryChange,
} = accountCacheSlice.actions;
export const { selectUser, selectSpaces, selectCategories, selectMembers } =
  accountCacheSlice.selectors;
