import { beforeEach, describe, expect, test } from 'vitest';
import { searchTitles } from '../../../../test/support/runSearch';
import {
  createInvite,
  createSharedSpace,
  createShareLink,
  removeMember,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();
let owner, editor, newerEditor, space;

beforeEach(async () => {
  owner = await server.createUser();
  newerEditor = await server.createUser();
  editor = await server.createUser();
  space = await createSharedSpace(owner, editor, newerEditor);
});

async function listRoles(user) {
  const { data } = await user.api.get(`/v1/spaces/${space.id}/members`);
  return data.members.map(({ email, role }) => [email, role]);
}

const getPageStatus = async link =>
  (await server.api.get(`/s/${link.slug}`)).status;

test('the owner is listed first, then the editors as they joined', async () => {
  expect(await listRoles(editor)).toEqual([
    [owner.email, 'owner'],
    [editor.email, 'editor'],
    [newerEditor.email, 'editor'],
  ]);
});

describe('removing a member', () => {
  let item;

  beforeEach(async () => {
    item = await editor.saveProcessedItem({
      title: 'Boiler manual',
      spaceId: space.id,
    });
  });

  test('their items stay in the Space', async () => {
    await removeMember(owner, space, editor);

    expect(await owner.listItems()).toMatchObject([
      { id: item.id, creatorId: editor.id },
    ]);
  });

  test('the items leave their lists', async () => {
    await removeMember(owner, space, editor);

    expect(await editor.listItems()).toEqual([]);
  });

  test('the items leave their search results', async () => {
    expect(await searchTitles(editor, 'boiler')).toEqual([item.title]);

    await removeMember(owner, space, editor);

    expect(await searchTitles(editor, 'boiler')).toEqual([]);
  });

  test('the share links that they made there are revoked', async () => {
    const link = await createShareLink(editor, item);

    await removeMember(owner, space, editor);

    expect(await getPageStatus(link)).toBe(410);
  });

  test('their share links in other Spaces stay live', async () => {
    const personalItem = await editor.saveItem({ title: 'Diary' });
    const link = await createShareLink(editor, personalItem);

    await removeMember(owner, space, editor);

    expect(await getPageStatus(link)).toBe(200);
  });

  test("other members' share links to their items stay live", async () => {
    const link = await createShareLink(owner, item);

    await removeMember(owner, space, editor);

    expect(await getPageStatus(link)).toBe(200);
  });

  test('a share link requested at the same moment does not survive', async () => {
    const path = `/v1/items/${item.id}/share-links`;

    await Promise.all([
      editor.api.post(path),
      removeMember(owner, space, editor),
    ]);

    expect((await owner.api.get(path)).data.shareLinks).toEqual([]);
  });

  test('an earlier invite does not let them back in', async () => {
    const { token } = await createInvite(owner, space);
    await removeMember(owner, space, editor);

    const response = await editor.api.post(`/v1/invites/${token}/accept`);

    expect(response.status).toBe(410);
  });

  test('the owner cannot be removed', async () => {
    const response = await owner.api.delete(
      `/v1/spaces/${space.id}/members/${owner.id}`,
    );

    expect(response.status).toBe(409);
  });
});

describe('an owner leaving', () => {
  test('the oldest editor becomes the owner', async () => {
    await owner.api.post(`/v1/spaces/${space.id}/leave`);

    const { data } = await editor.api.get(`/v1/spaces/${space.id}`);
    expect(data).toMatchObject({
      ownerId: editor.id,
      role: 'owner',
      memberCount: 2,
    });
  });

  test('the former owner loses access', async () => {
    await owner.saveItem({ title: 'Wi-Fi', spaceId: space.id });

    await owner.api.post(`/v1/spaces/${space.id}/leave`);

    expect(await owner.listItems()).toEqual([]);
  });

  test('a Space without editors cannot be left', async () => {
    const { id } = await createSharedSpace(owner);

    const response = await owner.api.post(`/v1/spaces/${id}/leave`);

    expect(response.status).toBe(409);
  });
});
