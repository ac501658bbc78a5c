import { skipToken } from '@reduxjs/toolkit/query/react';
import type {
  Category,
  CategoryListResponse,
  CreateCategoryRequest,
  UpdateCategoryRequest,
} from '@tuckaway/contract';
import { useMemo } from 'react';
import { selectCurrentCategories } from '../items/selectors';
import { cacheCategories, selectSpaces } from '../store/accountCache';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/types';
import { api } from './baseApi';
import { toQueryResult, type QueryResult } from './queryResult';
import { NOT_FOUND_ERROR } from './requestError';
import { useSpaces } from './spaces';

const categoriesApi = api.injectEndpoints({
  endpoints: build => ({
    listCategories: build.query<CategoryListResponse, string>({
      query: spaceId => ({
        url: `/v1/spaces/${spaceId}/categories`,
        toCacheAction: ({ categories }: CategoryListResponse) =>
          cacheCategories({ spaceId, categories }),
      }),
      // The list includes item counts.
      providesTags: ['categories', 'items'],
    }),
    createCategory: build.mutation<
      Category,
      CreateCategoryRequest & { spaceId: string }
    >({
      query: ({ spaceId, ...data }) => ({
        url: `/v1/spaces/${spaceId}/categories`,
        method: 'POST',
        data,
      }),
      invalidatesTags: ['categories'],
    }),
    updateCategory: build.mutation<
      Category,
      UpdateCategoryRequest & { id: string }
    >({
      query: ({ id, ...data }) => ({
        url: `/v1/categories/${id}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: ['categories', 'items'],
    }),
    deleteCategory: build.mutation<unknown, string>({
      query: id => ({ url: `/v1/categories/${id}`, method: 'DELETE' }),
      invalidatesTags: ['categories', 'items'],
    }),
  }),
});

export const {
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  useDeleteCategoryMutation,
} = categoriesApi;

/** Returns the categories and sub-categories of a Space as one list. */
export function useCategories(
  spaceId: string | undefined,
): QueryResult<Category[]> {
  const query = categoriesApi.useListCategoriesQuery(spaceId ?? skipToken);
  const allCategories = useAppSelector(selectCurrentCategories);
  const categories = useMemo(
    () => allCategories.filter(category => category.spaceId === spaceId),
    [allCategories, spaceId],
  );
  // Every Space has the category Other, so an empty list has not loaded yet.
  return toQueryResult(query, categories.length > 0 ? categories : undefined);
}

function selectUnloadedSpaceId(state: RootState): string | undefined {
  return selectSpaces(state)?.find(
    ({ id }) =>
      !categoriesApi.endpoints.listCategories.select(id)(state).isSuccess,
  )?.id;
}

/** Finds a category in any Space of the user. */
export function useCategory(categoryId: string): QueryResult<Category> {
  const spaces = useSpaces();
  const category = useAppSelector(state =>
    selectCurrentCategories(state).find(({ id }) => id === categoryId),
  );
  const spaceId = useAppSelector(
    state => category?.spaceId ?? selectUnloadedSpaceId(state),
  );
  const categories = useCategories(spaceId);

  if (spaceId) return { ...categories, data: category };
  const isAbsent = spaces.data && !spaces.isFetching && !spaces.error;
  return {
    ...spaces,
    data: undefined,
    error: isAbsent ? NOT_FOUND_ERROR : spaces.error,
  };
}
