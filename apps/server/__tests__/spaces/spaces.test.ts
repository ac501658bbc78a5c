import { MAX_SPACES_PER_USER } from '@tuckaway/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { listTablesContaining } from '../../../../test/support/listTablesContaining';
import {
  createReminder,
  listReminders,
} from '../../../../test/support/reminders';
import {
  createInvite,
  createSharedSpace,
  createShareLink,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createSpace } from '../../src/spaces/createSpace';
import { ITEM_BATCH_SIZE } from '../../src/spaces/deletion/queries';

const server = useTestServer();
let owner, editor, space;

beforeEach(async () => {
  owner = await server.createUser();
  editor = await server.createUser();
  space = await createSharedSpace(owner, editor);
});

describe('creating a Space', () => {
  test('the creator is its owner', () => {
    expect(space).toMatchObject({
      name: 'Flat',
      ownerId: owner.id,
      role: 'owner',
      isPersonal: false,
    });
  });

  test('it has the starting categories', async () => {
    const listNames = async spaceId =>
      (await createSortingClient(owner, spaceId).listCategories()).map(
        ({ name }) => name,
      );

    expect(await listNames(space.id)).toEqual(
      await listNames(owner.personalSpaceId),
    );
  });

  test.each(['', '   ', '\0', 'x'.repeat(61), 7, undefined])(
    'the name %j is refused',
    async name => {
      const response = await owner.api.post('/v1/spaces', { name });

      expect(response.status).toBe(400);
    },
  );

  test('a Space past the limit is refused', async () => {
    await server.database.runTransaction(async transaction => {
      for (let count = 2; count < MAX_SPACES_PER_USER; count++) {
        await createSpace(transaction, {
          ownerId: owner.id,
          name: 'Trip',
          isPersonal: false,
        });
      }
    });

    const { data } = await owner.api.post('/v1/spaces', { name: 'Trip' });

    expect(data.error.message).toBe('You can be in at most 200 Spaces.');
  });
});

test("the list has the caller's role and the counts", async () => {
  await owner.saveProcessedItem({ title: 'Wi-Fi', spaceId: space.id });

  const { data } = await editor.api.get('/v1/spaces');

  expect(data.spaces).toMatchObject([
    { isPersonal: true, role: 'owner', memberCount: 1, itemCount: 0 },
    { id: space.id, role: 'editor', memberCount: 2, itemCount: 1 },
  ]);
});

test('members see a new name', async () => {
  await owner.api.patch(`/v1/spaces/${space.id}`, { name: ' New\n flat ' });

  const { data } = await editor.api.get(`/v1/spaces/${space.id}`);

  expect(data.name).toBe('New flat');
});

test("a save counts against the saver's quota only", async () => {
  await editor.saveItem({ title: 'Wi-Fi', spaceId: space.id });

  expect((await editor.getAccount()).usage.saveCount).toBe(1);
  expect((await owner.getAccount()).usage.saveCount).toBe(0);
});

test.each(['owner', 'editor'])(
  "the %s can delete the editor's item",
  async role => {
    const item = await editor.saveItem({ title: 'Wi-Fi', spaceId: space.id });

    const response = await { owner, editor }[role].api.delete(
      `/v1/items/${item.id}`,
    );

    expect(response.status).toBe(204);
  },
);

test.each([
  ['renamed', 'PATCH', ''],
  ['shared', 'POST', '/invites'],
  ['left', 'POST', '/leave'],
  ['deleted', 'DELETE', ''],
])('the Personal Space cannot be %s', async (_action, method, path) => {
  const url = `/v1/spaces/${owner.personalSpaceId}${path}`;

  const response = await owner.api.request({
    method,
    url,
    data: { name: 'Mine' },
  });

  expect(response.status).toBe(403);
});

describe('deleting a Space', () => {
  test("every member's items in it are deleted, and no others", async () => {
    await editor.saveProcessedItem({ title: 'Wi-Fi', spaceId: space.id });
    await editor.saveItem({ title: 'Diary' });

    await owner.api.delete(`/v1/spaces/${space.id}`);

    expect(await editor.listItems()).toMatchObject([{ title: 'Diary' }]);
  });

  test('its share links end at once', async () => {
    const item = await editor.saveItem({ title: 'Wi-Fi', spaceId: space.id });
    const { slug } = await createShareLink(editor, item);

    await owner.api.delete(`/v1/spaces/${space.id}`);

    expect((await server.api.get(`/s/${slug}`)).status).toBe(410);
  });

  test('its reminders end at once', async () => {
    const item = await editor.saveItem({ title: 'Wi-Fi', spaceId: space.id });
    await createReminder(editor, { itemId: item.id });

    await owner.api.delete(`/v1/spaces/${space.id}`);

    expect(await listReminders(editor)).toEqual([]);
  });

  test('its invites end at once', async () => {
    const { token } = await createInvite(owner, space);

    await owner.api.delete(`/v1/spaces/${space.id}`);

    const response = await editor.api.post(`/v1/invites/${token}/accept`);
    expect(response.status).toBe(404);
  });

  test('no row is left, also with more items than one batch holds', async () => {
    const privateWord = 'quokkazwirl';
    await server.createUser({ email: owner.email, plan: 'pro' });
    await owner.api.patch(`/v1/spaces/${space.id}`, { name: privateWord });
    for (let index = 0; index <= ITEM_BATCH_SIZE; index++)
      await owner.saveItem({ body: privateWord, spaceId: space.id });

    await owner.api.delete(`/v1/spaces/${space.id}`);

    await expect
      .poll(() => listTablesContaining(server.database, [privateWord]), {
        timeout: 60_000,
        interval: 250,
      })
      .toEqual([]);
  });

  test('its stored files are deleted', async () => {
    const file = new File(['Lease'], 'lease.txt', { type: 'text/plain' });
    const { fileRef } = await editor.saveProcessedItem({
      file,
      spaceId: space.id,
    });

    await owner.api.delete(`/v1/spaces/${space.id}`);

    const error = await waitUntil(() =>
      server.services.fileStore.readFile(fileRef).then(
        () => false,
        readError => readError,
      ),
    );
    expect(error.code).toBe('ENOENT');
  });
});
