import type {
  SharedItemResponse,
  ShareLink,
  ShareLinkListResponse,
} from '@tuckaway/contract';
import { api } from './baseApi';

export const {
  useListShareLinksQuery,
  useCreateShareLinkMutation,
  useRevokeShareLinkMutation,
  useGetSharedItemQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listShareLinks: build.query<ShareLinkListResponse, string>({
      query: itemId => ({ url: `/v1/items/${itemId}/share-links` }),
      // The response includes the item's preview.
      providesTags: ['shareLinks', 'items'],
    }),
    createShareLink: build.mutation<ShareLink, string>({
      query: itemId => ({
        url: `/v1/items/${itemId}/share-links`,
        method: 'POST',
      }),
      invalidatesTags: ['shareLinks'],
    }),
    revokeShareLink: build.mutation<unknown, ShareLink>({
      query: ({ itemId, slug }) => ({
        url: `/v1/items/${itemId}/share-links/${slug}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['shareLinks'],
    }),
    getSharedItem: build.query<SharedItemResponse, string>({
      query: slug => ({ url: `/v1/shared-items/${slug}` }),
      providesTags: ['shareLinks'],
      // A recipient gets no change notice when the link is revoked.
      keepUnusedDataFor: 0,
    }),
  }),
});
