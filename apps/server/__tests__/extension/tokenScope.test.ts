import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { createSharedSpace } from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import { usePairing } from './support';

const server = useTestServer();
const { pairBrowser } = usePairing(server);

let user;
let browser;

beforeAll(async () => {
  user = await server.createUser({ plan: 'pro' });
  browser = await pairBrowser(user);
});

function postItem(fields) {
  return browser.post('/v1/items', {
    id: randomUUID(),
    kind: 'note',
    savedVia: 'extension',
    ...fields,
  });
}

function requestItemRoute(method, route, item) {
  const data = { liked: true, spaceId: user.personalSpaceId };
  return browser.request({ method, url: route.replace(':id', item.id), data });
}

const ITEM_ROUTES = [
  ['GET', '/v1/items/:id'],
  ['PATCH', '/v1/items/:id'],
  ['POST', '/v1/items/:id/move'],
  ['DELETE', '/v1/items/:id'],
];

test.each(ITEM_ROUTES)(
  '%s %s is allowed for what the extension saved',
  async (method, route) => {
    const { item } = (await postItem({ body: 'Clip' })).data;

    expect((await requestItemRoute(method, route, item)).status).toBeLessThan(
      300,
    );
  },
);

test.each(ITEM_ROUTES)(
  '%s %s is denied for what the phone saved',
  async (method, route) => {
    const item = await user.saveItem({ title: 'Diary' });

    expect((await requestItemRoute(method, route, item)).status).toBe(403);
  },
);

test("a Space owner's browser cannot delete another member's clip", async () => {
  const editor = await server.createUser();
  const space = await createSharedSpace(user, editor);
  const item = await editor.saveItem({
    title: 'Clip',
    savedVia: 'extension',
    spaceId: space.id,
  });

  expect((await browser.delete(`/v1/items/${item.id}`)).status).toBe(403);
});

test('a save cannot claim another origin', async () => {
  expect((await postItem({ body: 'Clip', savedVia: 'manual' })).status).toBe(
    400,
  );
});

test("a duplicate save cannot append to the note of the phone's item", async () => {
  const item = await user.saveItem({
    url: 'https://blog.example/post',
    body: 'Mine',
  });

  await postItem({ kind: 'link', url: item.url, body: 'Appended' });

  expect((await user.getItem(item.id)).body).toBe('Mine');
});

test.each(['/v1/search', '/v1/spaces', '/v1/spaces/:id/categories'])(
  'GET %s is allowed',
  async route => {
    expect(
      (await browser.get(route.replace(':id', user.personalSpaceId))).status,
    ).toBe(200);
  },
);

test.each([
  ['GET', '/v1/export'],
  ['POST', '/v1/billing/purchases'],
  ['DELETE', '/v1/me'],
  ['POST', '/v1/pairing-codes'],
  ['GET', '/v1/browsers'],
  ['POST', '/v1/channel-link-codes'],
  ['POST', '/v1/spaces'],
  ['POST', '/v1/spaces/:id/invites'],
  ['POST', '/v1/spaces/:id/categories'],
  ['GET', '/v1/items/:id/file'],
  ['POST', '/v1/items/:id/share-links'],
  ['GET', '/v1/a-future-route'],
])('%s %s is denied', async (method, route) => {
  const url = route.replace(':id', user.personalSpaceId);

  expect((await browser.request({ method, url })).status).toBe(403);
});
