import { beforeAll, describe, expect, it } from 'vitest';
import { createSortingClient } from '../../../test/support/createSortingClient';
import {
  createInvite,
  createSharedSpace,
  createShareLink,
} from '../../../test/support/sharing';
import { useTestServer } from '../../../test/support/useTestServer';
import { usePairing } from './extension/support';

const server = useTestServer();
const { pairBrowser } = usePairing(server);
let owner, space, sharedItem;

// Every list gets at least three entries.
beforeAll(async () => {
  owner = await server.createUser();
  const editors = [await server.createUser(), await server.createUser()];
  space = await createSharedSpace(owner, ...editors);
  sharedItem = await owner.saveItem({ title: 'Wi-Fi', spaceId: space.id });
  for (const member of [owner, ...editors])
    await createShareLink(member, sharedItem);
  await createInvite(owner, space);
  await createSharedSpace(owner);
  for (let count = 0; count < 3; count++) await pairBrowser(owner);
  for (const name of ['Work', 'Work', 'Tech', 'Tech', 'Money', 'Money']) {
    const item = await owner.saveProcessedItem({ body: '#yoga' });
    await createSortingClient(owner).moveItem(item, name);
  }
});

describe.each([
  ['/v1/spaces', 'spaces'],
  ['/v1/spaces/:space/categories', 'categories'],
  ['/v1/spaces/:space/members', 'members'],
  ['/v1/spaces/:space/invites', 'invites'],
  ['/v1/items/:item/share-links', 'shareLinks'],
  ['/v1/routing-rules', 'rules'],
  ['/v1/browsers', 'browsers'],
])('GET %s', (path, key) => {
  const requestList = (params = {}) =>
    owner.api.get(
      path.replace(':space', space.id).replace(':item', sharedItem.id),
      { params },
    );

  it('returns the first entries up to limit', async () => {
    const { data: wholeList } = await requestList();

    const { data: page } = await requestList({ limit: 2 });

    expect(page).toMatchObject({
      [key]: wholeList[key].slice(0, 2),
      nextCursor: expect.any(String),
    });
  });

  it('returns the remaining entries after cursor', async () => {
    const { data: wholeList } = await requestList();
    const { data: firstPage } = await requestList({ limit: 2 });

    const { data: page } = await requestList({ cursor: firstPage.nextCursor });

    expect(page).toMatchObject({
      [key]: wholeList[key].slice(2),
      nextCursor: null,
    });
  });
});

it('returns more than 20 entries without limit and cursor', async () => {
  const user = await server.createUser();
  for (let count = 0; count < 20; count++) await createSharedSpace(user);

  const { data } = await user.api.get('/v1/spaces');

  expect(data.spaces).toHaveLength(21);
});

it.each([{ limit: 0 }, { limit: 101 }, { cursor: 'unknown' }])(
  'refuses %j',
  async params => {
    expect((await owner.api.get('/v1/spaces', { params })).status).toBe(400);
  },
);
