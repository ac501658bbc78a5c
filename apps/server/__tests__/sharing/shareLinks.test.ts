import { beforeEach, describe, expect, test } from 'vitest';
import {
  createSharedSpace,
  createShareLink,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();
let owner, editor, item;

beforeEach(async () => {
  owner = await server.createUser();
  editor = await server.createUser();
  const space = await createSharedSpace(owner, editor);
  item = await owner.saveItem({
    title: 'Bin days',
    body: 'Tuesday',
    spaceId: space.id,
  });
});

const listLinks = async user =>
  (await user.api.get(`/v1/items/${item.id}/share-links`)).data.shareLinks;
const revokeLink = (user, link) =>
  user.api.delete(`/v1/items/${item.id}/share-links/${link.slug}`);

test('a link is the public URL with a slug of 10 characters', async () => {
  const { slug, url } = await createShareLink(owner, item);

  expect(slug).toMatch(/^[A-Za-z\d]{10}$/);
  expect(url).toBe(`${server.services.config.publicUrl}/s/${slug}`);
});

test('a new link is not revoked', async () => {
  expect(await createShareLink(owner, item)).toMatchObject({
    itemId: item.id,
    revoked: false,
  });
});

test('revoking returns the link as revoked', async () => {
  const link = await createShareLink(owner, item);

  const { data } = await revokeLink(owner, link);

  expect(data).toEqual({ ...link, revoked: true });
});

test('a repeated revocation succeeds', async () => {
  const link = await createShareLink(owner, item);
  await revokeLink(owner, link);

  expect((await revokeLink(owner, link)).status).toBe(200);
});

test("a link cannot be revoked through another item's route", async () => {
  const privateItem = await editor.saveItem({ title: 'Diary' });
  const link = await createShareLink(editor, privateItem);

  expect((await revokeLink(owner, link)).status).toBe(404);
});

test('concurrent requests by one user return one link', async () => {
  const [first, second] = await Promise.all([
    createShareLink(owner, item),
    createShareLink(owner, item),
  ]);

  expect(second).toEqual(first);
});

test('sharing again does not revive a revoked link', async () => {
  const revokedLink = await createShareLink(owner, item);
  await revokeLink(owner, revokedLink);

  await createShareLink(owner, item);

  expect((await server.api.get(`/s/${revokedLink.slug}`)).status).toBe(410);
});

describe('with a link by each member', () => {
  let ownerLink, editorLink;

  beforeEach(async () => {
    ownerLink = await createShareLink(owner, item);
    editorLink = await createShareLink(editor, item);
  });

  test('whoever may edit the item sees both', async () => {
    expect(await listLinks(owner)).toEqual(
      expect.arrayContaining([ownerLink, editorLink]),
    );
  });

  test('another member sees only their own', async () => {
    expect(await listLinks(editor)).toEqual([editorLink]);
  });

  test.each(['owner', 'editor'])(
    "the %s can revoke the editor's link",
    async role => {
      await revokeLink({ owner, editor }[role], editorLink);

      expect(await listLinks(owner)).toEqual([ownerLink]);
    },
  );
});

describe('opening a link in the app', () => {
  test("a member gets the item's id", async () => {
    const { slug } = await createShareLink(owner, item);

    const { data } = await editor.api.get(`/v1/shared-items/${slug}`);

    expect(data.itemId).toBe(item.id);
  });

  test('anyone else gets only the preview', async () => {
    const { slug } = await createShareLink(owner, item);
    const recipient = await server.createUser();

    const { data } = await recipient.api.get(`/v1/shared-items/${slug}`);

    expect(data).toEqual({
      itemId: null,
      preview: {
        title: 'Bin days',
        excerpt: 'Tuesday',
        sourceUrl: null,
        imagePath: null,
      },
    });
  });
});
