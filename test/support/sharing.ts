import type { Invite, ShareLink, Space } from '@tuckaway/contract';
import { getSuccessBody, type TestUser } from './createTestUser';

export async function createInvite(owner: TestUser, space: Space) {
  return getSuccessBody(
    await owner.api.post<Invite>(`/v1/spaces/${space.id}/invites`),
  );
}

/** Creates a Space named "Flat", which `editors` join in the given order. */
export async function createSharedSpace(
  owner: TestUser,
  ...editors: TestUser[]
) {
  const space = getSuccessBody(
    await owner.api.post<Space>('/v1/spaces', { name: 'Flat' }),
  );
  for (const editor of editors) {
    const { token } = await createInvite(owner, space);
    getSuccessBody(await editor.api.post(`/v1/invites/${token}/accept`));
  }
  return space;
}

export async function removeMember(
  owner: TestUser,
  space: Space,
  member: TestUser,
) {
  getSuccessBody(
    await owner.api.delete(`/v1/spaces/${space.id}/members/${member.id}`),
  );
}

export async function createShareLink(user: TestUser, item: { id: string }) {
  return getSuccessBody(
    await user.api.post<ShareLink>(`/v1/items/${item.id}/share-links`),
  );
}
