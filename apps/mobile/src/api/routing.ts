import type {
  Category,
  RoutingRuleListResponse,
  SuggestionListResponse,
} from '@tuckaway/contract';
import { api } from './baseApi';

const routingApi = api.injectEndpoints({
  endpoints: build => ({
    listRoutingRules: build.query<RoutingRuleListResponse, undefined>({
      query: () => ({ url: '/v1/routing-rules' }),
      providesTags: ['categories'],
    }),
    deleteRoutingRule: build.mutation<unknown, string>({
      query: id => ({ url: `/v1/routing-rules/${id}`, method: 'DELETE' }),
      invalidatesTags: ['categories'],
    }),
    listSuggestions: build.query<SuggestionListResponse, string>({
      query: categoryId => ({
        url: `/v1/categories/${categoryId}/suggestions`,
      }),
      providesTags: ['categories', 'items'],
    }),
    acceptSuggestion: build.mutation<Category, string>({
      query: id => ({ url: `/v1/suggestions/${id}/accept`, method: 'POST' }),
      invalidatesTags: ['categories', 'items'],
    }),
    dismissSuggestion: build.mutation<unknown, string>({
      query: id => ({ url: `/v1/suggestions/${id}/dismiss`, method: 'POST' }),
      invalidatesTags: ['categories'],
    }),
  }),
});

export const {
  useListRoutingRulesQuery,
  useDeleteRoutingRuleMutation,
  useListSuggestionsQuery,
  useAcceptSuggestionMutation,
  useDismissSuggestionMutation,
} = routingApi;
