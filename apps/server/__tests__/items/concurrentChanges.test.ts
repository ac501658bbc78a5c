import { beforeEach, expect, it } from 'vitest';
import {
  renderBookmarkFile,
  renderLink,
} from '../../../../test/fixtures/bookmarks';
import { postImport } from '../../../../test/support/imports';
import { createSharedSpace } from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntilQueryIsBlocked } from '../../../../test/support/waitUntilQueryIsBlocked';
import { lockSpaceCategories } from '../../src/categories/queries';
import { saveNextBatch } from '../../src/imports/saving/saveNextBatch';
import { deleteItem } from '../../src/items/deleteItem';
import { lockItem } from '../../src/items/readQueries';
import { deleteSpace } from '../../src/spaces/deletion/deleteSpace';
import { moveItemToSpace } from '../../src/spaces/moving/moveItemToSpace';

const FIRST_URL = 'https://blog.example/first';
const SECOND_URL = 'https://blog.example/second';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
beforeEach(async () => {
  user = await server.createUser();
});

/** Returns the response to a save that arrives before `applyChange` commits. */
async function postItemDuring(applyChange, fields) {
  let response;
  await server.database.runTransaction(async transaction => {
    await applyChange(transaction);
    response = user.postItem(fields);
    await waitUntilQueryIsBlocked(server.database);
  });
  return response;
}

it('a save is a duplicate of a link that is being moved into the Personal Space', async () => {
  const space = await createSharedSpace(user);
  const { id } = await user.saveItem({ url: FIRST_URL, spaceId: space.id });
  const move = { userId: user.id, itemId: id, spaceId: user.personalSpaceId };

  const response = await postItemDuring(
    transaction => moveItemToSpace(transaction, move),
    { url: FIRST_URL },
  );

  expect(response.data).toMatchObject({ isDuplicate: true, item: { id } });
});

it('a save creates an item if its duplicate is being deleted', async () => {
  const { id } = await user.saveItem({ url: FIRST_URL });

  const response = await postItemDuring(
    transaction => deleteItem(transaction, user.id, id),
    { url: FIRST_URL },
  );

  expect(response.status).toBe(201);
});

it('a save into a Space that is being deleted is refused', async () => {
  const { id: spaceId } = await createSharedSpace(user);

  const response = await postItemDuring(
    transaction => deleteSpace(transaction, user.id, spaceId),
    { url: FIRST_URL, spaceId },
  );

  expect(response.status).toBe(404);
});

it('an import of duplicates does not deadlock with a change to several items', async () => {
  const firstItem = await user.saveItem({ url: FIRST_URL });
  const secondItem = await user.saveItem({ url: SECOND_URL });
  const { data: startedImport } = await postImport(
    user,
    renderBookmarkFile([renderLink(FIRST_URL), renderLink(SECOND_URL)]),
  );

  let batch;
  // Deleting a category takes these locks, in any order of the items.
  await server.database.runTransaction(async transaction => {
    await lockSpaceCategories(transaction, user.personalSpaceId);
    await lockItem(transaction, secondItem.id);
    batch = saveNextBatch(server.services, startedImport.id);
    await waitUntilQueryIsBlocked(server.database);
    await lockItem(transaction, firstItem.id);
  });

  await expect(batch).resolves.toBe(true);
});
