import { getSuccessBody } from '../../../../test/support/createTestUser';
import { runSearch } from '../../../../test/support/runSearch';
import { createSpace } from '../../src/spaces/createSpace';
import { insertMember } from '../../src/spaces/queries';

export async function updateItem(user, itemId, changes) {
  return getSuccessBody(await user.api.patch(`/v1/items/${itemId}`, changes));
}

/** An item is a note's title, or the fields of a save with `liked`. */
export async function saveItems(user, items) {
  const savedItems = [];
  for (const item of items) {
    const { liked, ...fields } =
      typeof item === 'string' ? { title: item } : item;
    const savedItem = await user.saveItem(fields);
    savedItems.push(
      liked ? await updateItem(user, savedItem.id, { liked }) : savedItem,
    );
  }
  return savedItems;
}

export async function createUserWithItems(server, items) {
  const user = await server.createUser({ plan: 'pro' });
  return { ...user, items: await saveItems(user, items) };
}

export async function createUserWithProcessedItems(server, items) {
  const user = await createUserWithItems(server, items);
  for (const item of user.items) await user.waitUntilProcessed(item.id);
  return user;
}

/** Returns the new Space's id. */
export function insertSharedSpace(server, [owner, ...editors]) {
  return server.database.runTransaction(async transaction => {
    const spaceId = await createSpace(transaction, {
      name: 'Shared',
      ownerId: owner.id,
      isPersonal: false,
    });
    for (const editor of editors) {
      await insertMember(transaction, {
        spaceId,
        userId: editor.id,
        role: 'editor',
      });
    }
    return spaceId;
  });
}

export async function listResultIdsOfAllPages(user, params) {
  const { results, nextCursor } = await runSearch(user, params);
  const laterIds = nextCursor
    ? await listResultIdsOfAllPages(user, { ...params, cursor: nextCursor })
    : [];
  return [...results.map(result => result.item.id), ...laterIds];
}

export async function listSimilarItems(user, item) {
  const response = await user.api.get(`/v1/items/${item.id}/similar`);
  return getSuccessBody(response).items;
}

export function getHighlightedTexts({ text, highlights }) {
  return highlights.map(({ start, end }) => text.slice(start, end));
}
