import { beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
let itemPath;
beforeEach(async () => {
  user = await server.createUser();
  itemPath = `/v1/items/${(await user.saveItem({ title: 'Title', body: 'Body' })).id}`;
});

it('changes only the fields that the request has', async () => {
  const { data: item } = await user.api.patch(itemPath, { title: 'New title' });

  expect(item).toMatchObject({ title: 'New title', body: 'Body' });
});

it('removes the body when it is set to an empty string', async () => {
  expect((await user.api.patch(itemPath, { body: '' })).data.body).toBeNull();
});

it("derives an untitled note's title from its new body", async () => {
  const { id } = await user.saveItem({ body: 'Old line' });

  const { data: item } = await user.api.patch(`/v1/items/${id}`, {
    body: 'New line\nMore text',
  });

  expect(item.title).toBe('New line');
});

it("keeps the user's title when the body changes", async () => {
  const { data: item } = await user.api.patch(itemPath, { body: 'New line' });

  expect(item.title).toBe('Title');
});

it('stores each tag once, in lower case and without #', async () => {
  const { data: item } = await user.api.patch(itemPath, {
    tags: ['#Pasta', 'pasta', ' City  break '],
  });

  expect(item.tags).toEqual(['pasta', 'city break']);
});

it('likes an item', async () => {
  const { data: item } = await user.api.patch(itemPath, { liked: true });

  expect(item.liked).toBe(true);
});

it('unlikes a liked item', async () => {
  await user.api.patch(itemPath, { liked: true });

  const { data: item } = await user.api.patch(itemPath, { liked: false });

  expect(item.liked).toBe(false);
});

it('no longer finds a deleted item', async () => {
  expect((await user.api.delete(itemPath)).status).toBe(204);

  expect((await user.api.get(itemPath)).status).toBe(404);
});
