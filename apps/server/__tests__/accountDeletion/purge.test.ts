import { PRODUCT_IDS } from '@tuckaway/contract';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { createLinkedChat } from '../../../../test/support/createTestChat';
import { getSuccessBody } from '../../../../test/support/createTestUser';
import { runImport } from '../../../../test/support/imports';
import { listStoredFiles } from '../../../../test/support/listStoredFiles';
import { listTablesContaining } from '../../../../test/support/listTablesContaining';
import {
  createInvite,
  createSharedSpace,
  createShareLink,
  removeMember,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import { ITEM_BATCH_SIZE } from '../../src/spaces/deletion/queries';
import { createSignInClient } from '../identity/support';
import { deleteAccount, waitUntilPurged } from './support';

const PRIVATE_WORD = 'quokkazwirl';
const APPLE_SUBJECT = 'private-apple-subject';

const server = useTestServer();

async function createPhoto() {
  const image = sharp({
    create: { width: 64, height: 64, channels: 3, background: 'teal' },
  });
  return new File([await image.png().toBuffer()], 'photo.png', {
    type: 'image/png',
  });
}

async function postBody(user, path, body) {
  return getSuccessBody(await user.api.post(path, body));
}

async function connectServices(user) {
  const { signIn } = createSignInClient(server, 'apple');
  await signIn({ sub: APPLE_SUBJECT, email: user.email, email_verified: true });

  const { code } = await postBody(user, '/v1/pairing-codes');
  await postBody(user, '/v1/auth/browser-sessions', {
    code,
    browserName: PRIVATE_WORD,
  });

  const { receipt } = await server.standIns.stores.apple.createPurchase({
    productId: PRODUCT_IDS[0],
    accountId: user.id,
  });
  await postBody(user, '/v1/billing/purchases', { store: 'apple', receipt });
}

/** Uses each feature that stores something, and returns the values that identify the user's data. */
async function populateAccount(user) {
  await connectServices(user);

  const ownSpace = await createSharedSpace(user);
  const remainingSpace = await createSharedSpace(
    user,
    await server.createUser(),
  );
  await createInvite(user, ownSpace);
  await user.saveItem({ body: PRIVATE_WORD, spaceId: ownSpace.id });
  await user.saveItem({ body: PRIVATE_WORD, spaceId: remainingSpace.id });

  await runImport(
    user,
    `url,title\nhttps://bookmarks.example/,${PRIVATE_WORD}`,
  );

  const chat = await createLinkedChat(server, user, 'telegram');
  await chat.requestReply(`Forwarded ${PRIVATE_WORD}`);

  const photo = await user.saveProcessedItem({
    title: PRIVATE_WORD,
    file: await createPhoto(),
  });
  const { categories } = getSuccessBody(
    await user.api.get(`/v1/spaces/${user.personalSpaceId}/categories`),
  );
  getSuccessBody(
    await user.api.patch(`/v1/items/${photo.id}`, {
      liked: true,
      categoryId: categories[0].id,
    }),
  );
  await createShareLink(user, photo);
  const fireAt = new Date(Date.now() + 3_600_000).toISOString();
  await postBody(user, '/v1/reminders', {
    itemId: photo.id,
    fireAt,
    channel: 'push',
  });

  const itemIds = (await user.listItems()).map(item => item.id);
  await Promise.all(itemIds.map(user.waitUntilProcessed));
  return [
    user.id,
    user.email,
    user.personalSpaceId,
    ownSpace.id,
    chat.externalId,
    APPLE_SUBJECT,
    PRIVATE_WORD,
    ...itemIds,
  ];
}

it('leaves no row in any table, and no file', async () => {
  const user = await server.createUser();
  const values = await populateAccount(user);
  const findUserData = async () => ({
    tables: await listTablesContaining(server.database, values),
    files: await listStoredFiles(server.services.config.fileDirectory),
  });
  expect(await findUserData()).toEqual({
    tables: expect.arrayContaining(['identities', 'items', 'space_words']),
    files: [expect.any(String), expect.any(String)],
  });

  await deleteAccount(server, user);

  await expect
    .poll(findUserData, { timeout: 60_000, interval: 250 })
    .toEqual({ tables: [], files: [] });
});

it('cascades to every table with a user_id column', async () => {
  const tablesWithoutCascade = await server.database.queryRows(sql`
    WITH RECURSIVE cascaded_tables AS (
      SELECT 'users'::regclass::oid AS id
      UNION
      SELECT conrelid FROM pg_constraint JOIN cascaded_tables ON id = confrelid WHERE confdeltype = 'c'
    )
    SELECT relname FROM pg_stat_user_tables JOIN pg_attribute ON attrelid = relid
    WHERE attname = 'user_id' AND relid NOT IN (SELECT id FROM cascaded_tables)`);

  expect(tablesWithoutCascade).toEqual([]);
});

it("removes only the user's own items from a Space that survives", async () => {
  const user = await server.createUser();
  const editor = await server.createUser();
  const { id: spaceId } = await createSharedSpace(user, editor);
  await user.saveItem({ body: 'From the owner', spaceId });
  const editorItem = await editor.saveItem({
    body: 'From the editor',
    spaceId,
  });

  await deleteAccount(server, user);
  await waitUntilPurged(server, user.id);

  expect(await editor.listItems({ spaceId })).toMatchObject([
    { id: editorItem.id },
  ]);
});

it("deletes a Space without an editor, with a former member's items", async () => {
  const user = await server.createUser();
  const formerMember = await server.createUser();
  const space = await createSharedSpace(user, formerMember);
  await formerMember.saveProcessedItem({
    body: 'Left behind',
    spaceId: space.id,
  });
  await removeMember(user, space, formerMember);

  await deleteAccount(server, user);
  await waitUntilPurged(server, user.id);

  expect(await listTablesContaining(server.database, [space.id])).toEqual([]);
});

it('purges an account with more items than one batch holds', async () => {
  const user = await server.createUser({ plan: 'pro' });
  for (let index = 0; index <= ITEM_BATCH_SIZE; index++) {
    await user.saveItem({ body: `Batched note ${index}` });
  }

  await deleteAccount(server, user);
  await waitUntilPurged(server, user.id);

  expect(await listTablesContaining(server.database, ['Batched note'])).toEqual(
    [],
  );
});
