import { skipToken } from '@reduxjs/toolkit/query/react';
import type {
  Invite,
  InviteListResponse,
  InvitePreview,
  MemberListResponse,
  Space,
  SpaceMember,
} from '@tuckaway/contract';
import { cacheMembers, selectMembers } from '../store/accountCache';
import { useAppSelector } from '../store/hooks';
import { api } from './baseApi';
import { toQueryResult, type QueryResult } from './queryResult';

const membersApi = api.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query<MemberListResponse, string>({
      query: spaceId => ({
        url: `/v1/spaces/${spaceId}/members`,
        toCacheAction: ({ members }: MemberListResponse) =>
          cacheMembers({ spaceId, members }),
      }),
      providesTags: ['spaces'],
    }),
    removeMember: build.mutation<unknown, SpaceMember>({
      query: ({ spaceId, userId }) => ({
        url: `/v1/spaces/${spaceId}/members/${userId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['spaces'],
    }),
    listInvites: build.query<InviteListResponse, string>({
      query: spaceId => ({ url: `/v1/spaces/${spaceId}/invites` }),
      providesTags: ['spaces'],
    }),
    createInvite: build.mutation<Invite, string>({
      query: spaceId => ({
        url: `/v1/spaces/${spaceId}/invites`,
        method: 'POST',
      }),
      invalidatesTags: ['spaces'],
    }),
    revokeInvite: build.mutation<unknown, Invite>({
      query: ({ spaceId, id }) => ({
        url: `/v1/spaces/${spaceId}/invites/${id}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['spaces'],
    }),
    previewInvite: build.query<InvitePreview, string>({
      query: token => ({ url: `/v1/invites/${token}` }),
      providesTags: ['spaces'],
      // A non-member gets no change notice when the invite is revoked.
      keepUnusedDataFor: 0,
    }),
    acceptInvite: build.mutation<Space, string>({
      query: token => ({ url: `/v1/invites/${token}/accept`, method: 'POST' }),
      invalidatesTags: ['spaces', 'items'],
    }),
  }),
});

export const {
  useRemoveMemberMutation,
  useListInvitesQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
  usePreviewInviteQuery,
  useAcceptInviteMutation,
} = membersApi;

/** The owner is first, then the editors in the order in which they joined. */
export function useMembers(
  spaceId: string | undefined,
): QueryResult<SpaceMember[]> {
  const query = membersApi.useListMembersQuery(spaceId ?? skipToken);
  const members = useAppSelector(selectMembers).filter(
    member => member.spaceId === spaceId,
  );
  // Every Space has an owner, so an empty list has not loaded yet.
  return toQueryResult(query, members.length > 0 ? members : undefined);
}
