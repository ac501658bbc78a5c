import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { searchTitles } from '../../../../test/support/runSearch';
import {
  createSharedSpace,
  createShareLink,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import { useTestSites } from '../../../../test/support/useTestSites';
import { waitUntil } from '../../../../test/support/waitUntil';

const sites = useTestSites();
const server = useTestServer({ pageFetcher: sites.pageFetcher });
const PAGE = '<title>Onion soup recipe</title>';
let owner, editor, space, url;

beforeEach(async () => {
  owner = await server.createUser();
  editor = await server.createUser();
  space = await createSharedSpace(owner, editor);
  url = `https://food.example/${randomUUID()}`;
  sites.serve(url, { body: PAGE });
});

const moveItem = (user, item, spaceId) =>
  user.api.post(`/v1/items/${item.id}/move`, { spaceId });

function waitUntilClassified(item) {
  return waitUntil(async () => {
    const current = await owner.getItem(item.id);
    return (
      current.status !== 'processing' &&
      current.categoryName !== 'Other' &&
      current
    );
  });
}

async function listIndexedSpaceIds(item) {
  const rows = await server.database.queryRows(sql`
    SELECT space_id FROM item_chunks WHERE item_id = ${item.id}
    UNION SELECT space_id FROM item_related_terms WHERE item_id = ${item.id}
    UNION SELECT space_id FROM item_embeddings WHERE item_id = ${item.id}`);
  return rows.map(row => row.spaceId);
}

test('members of the new Space find the item at once', async () => {
  const item = await editor.saveProcessedItem({ url });

  await moveItem(editor, item, space.id);

  expect(await searchTitles(owner, 'onion')).toEqual([item.title]);
});

test('members of the old Space no longer find the item', async () => {
  const item = await editor.saveProcessedItem({ url, spaceId: space.id });

  await moveItem(editor, item, editor.personalSpaceId);

  expect(await searchTitles(owner, 'onion')).toEqual([]);
});

test('the keyword and meaning indexes move with the item', async () => {
  const item = await editor.saveProcessedItem({ url });

  await moveItem(editor, item, space.id);

  expect(await listIndexedSpaceIds(item)).toEqual([space.id]);
});

test("the item is classified among the new Space's categories", async () => {
  await createSortingClient(owner, space.id).createCategory('Plants');
  const item = await editor.saveProcessedItem({ title: 'Repot the plant' });
  await createSortingClient(editor).moveItem(item, 'Household');

  await moveItem(editor, item, space.id);

  expect((await waitUntilClassified(item)).categoryName).toBe('Plants');
});

test('a link whose page has gone offline stays ready', async () => {
  const item = await editor.saveProcessedItem({ url });
  sites.serve(url, { status: 500, body: '' });

  await moveItem(editor, item, space.id);

  expect(await waitUntilClassified(item)).toMatchObject({
    status: 'ready',
    title: item.title,
  });
});

test('an item moved while its page loads is finished in the new Space', async () => {
  const pageResponse = new Promise(resolve =>
    sites.setHandler(url, (_request, response) => resolve(response)),
  );
  const item = await editor.saveItem({ url });
  const response = await pageResponse;

  await moveItem(editor, item, space.id);
  response.writeHead(200, { 'Content-Type': 'text/html' }).end(PAGE);

  expect(await waitUntilClassified(item)).toMatchObject({
    status: 'ready',
    categoryName: 'Recipes',
  });
  expect(await listIndexedSpaceIds(item)).toEqual([space.id]);
});

test('only those who lose access lose their share links', async () => {
  const item = await editor.saveItem({ title: 'Wi-Fi', spaceId: space.id });
  await createShareLink(owner, item);
  const editorLink = await createShareLink(editor, item);

  await moveItem(editor, item, editor.personalSpaceId);

  const { data } = await editor.api.get(`/v1/items/${item.id}/share-links`);
  expect(data.shareLinks).toEqual([editorLink]);
});

test('a move costs no save', async () => {
  await moveItem(editor, await editor.saveItem({ title: 'Wi-Fi' }), space.id);

  expect((await editor.getAccount()).usage.saveCount).toBe(1);
});

test('a repeated move succeeds', async () => {
  const item = await editor.saveItem({ url });
  await moveItem(editor, item, space.id);

  expect((await moveItem(editor, item, space.id)).status).toBe(200);
});

test('concurrent moves in opposite directions both succeed', async () => {
  const personalItem = await editor.saveItem({ title: 'Diary' });
  const sharedItem = await editor.saveItem({
    title: 'Wi-Fi',
    spaceId: space.id,
  });

  const responses = await Promise.all([
    moveItem(editor, personalItem, space.id),
    moveItem(editor, sharedItem, editor.personalSpaceId),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

describe('a move is refused', () => {
  test("for another member's item, even to the owner", async () => {
    const item = await editor.saveItem({ title: 'Wi-Fi', spaceId: space.id });

    expect((await moveItem(owner, item, owner.personalSpaceId)).status).toBe(
      403,
    );
  });

  test('into a Space that the creator is not in', async () => {
    const item = await editor.saveItem({ title: 'Wi-Fi' });

    expect((await moveItem(editor, item, owner.personalSpaceId)).status).toBe(
      404,
    );
  });

  test('when the Space has the same link', async () => {
    await owner.saveItem({ url, spaceId: space.id });
    const item = await editor.saveItem({ url: `${url}?utm_source=chat` });

    expect((await moveItem(editor, item, space.id)).status).toBe(409);
  });

  test('when the Space has the page that the link redirects to', async () => {
    sites.redirect('https://short.example/soup', url);
    await owner.saveItem({ url, spaceId: space.id });
    const item = await editor.saveProcessedItem({
      url: 'https://short.example/soup',
    });

    expect((await moveItem(editor, item, space.id)).status).toBe(409);
  });

  test('when the Space has the same file', async () => {
    const file = new File(['Lease'], 'lease.txt', { type: 'text/plain' });
    await owner.saveItem({ file, spaceId: space.id });
    const item = await editor.saveItem({ file });

    expect((await moveItem(editor, item, space.id)).status).toBe(409);
  });
});
