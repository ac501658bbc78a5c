import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { runSearch, searchTitles } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import { indexItemKeywords } from '../../src/search/indexing/indexItemKeywords';
import { pruneVocabularies } from '../../src/search/indexing/pruneVocabularies';
import {
  createUserWithProcessedItems,
  insertSharedSpace,
  listSimilarItems,
  updateItem,
} from './searchFixtures';

const server = useTestServer();

describe("another account's items", () => {
  it.each(['zanzibar', 'zanzi', 'zanzibra', 'copper kettle'])(
    'do not change the response to "%s"',
    async q => {
      const user = await createUserWithProcessedItems(server, [
        'Copper pan',
        'Kettle',
      ]);
      const expectedResponse = await runSearch(user, { q });

      await createUserWithProcessedItems(server, [
        { title: 'Zanzibar copper kettle', liked: true },
        'Copper',
      ]);

      expect(await runSearch(user, { q })).toEqual(expectedResponse);
    },
  );

  it('cannot be searched through their Space', async () => {
    const [user, otherUser] = [
      await server.createUser(),
      await server.createUser(),
    ];

    const response = await user.api.get('/v1/search', {
      params: { spaceId: otherUser.personalSpaceId },
    });

    expect(response.status).toBe(404);
  });

  it('cannot be searched through their category', async () => {
    const otherUser = await createUserWithProcessedItems(server, ['Kettle']);
    const { categoryId } = await otherUser.getItem(otherUser.items[0].id);

    expect(
      await searchTitles(await server.createUser(), '', { categoryId }),
    ).toEqual([]);
  });

  it('are not similar saves', async () => {
    await createUserWithProcessedItems(server, ['Copper kettle']);
    const user = await createUserWithProcessedItems(server, [
      'Copper kettle',
      'Copper kettle',
    ]);

    const similarItems = await listSimilarItems(user, user.items[0]);

    expect(similarItems).toMatchObject([{ id: user.items[1].id }]);
  });

  it('have no similar saves to request', async () => {
    const otherUser = await createUserWithProcessedItems(server, ['Kettle']);
    const user = await server.createUser();

    const response = await user.api.get(
      `/v1/items/${otherUser.items[0].id}/similar`,
    );

    expect(response.status).toBe(404);
  });
});

describe('an item in a shared Space', () => {
  async function shareItem() {
    const [owner, member] = [
      await server.createUser(),
      await server.createUser(),
    ];
    const spaceId = await insertSharedSpace(server, [owner, member]);
    return {
      owner,
      member,
      item: await owner.saveProcessedItem({ title: 'Guacamole', spaceId }),
    };
  }

  it('is found by another member', async () => {
    const { member } = await shareItem();

    expect(await searchTitles(member, 'guacamole')).toEqual(['Guacamole']);
  });

  it("does not pass the Liked filter through another member's like", async () => {
    const { owner, member, item } = await shareItem();

    await updateItem(owner, item.id, { liked: true });

    expect(await searchTitles(member, 'guacamole', { liked: true })).toEqual(
      [],
    );
  });

  it.each(['guacamole', 'guaca', 'avocado'])(
    'keeps its score for "%s" in its next Space',
    async q => {
      const { owner, item } = await shareItem();
      const { results } = await runSearch(owner, { q });
      const nextOwner = await server.createUser();
      const spaceId = nextOwner.personalSpaceId;

      await server.database.runTransaction(async transaction => {
        await transaction.execute(
          sql`UPDATE items SET space_id = ${spaceId}, category_id = NULL WHERE id = ${item.id}`,
        );
        await indexItemKeywords(transaction, { ...item, spaceId });
      });

      expect(await runSearch(nextOwner, { q })).toMatchObject({
        results: [{ score: results[0].score }],
      });
    },
  );
});

describe("a deleted item's words", () => {
  async function createUserWithDeletedItem() {
    const user = await createUserWithProcessedItems(server, [
      'Zorblax blenders',
      'Blender',
    ]);
    await user.api.delete(`/v1/items/${user.items[0].id}`);
    return user;
  }

  it('are not offered as corrections', async () => {
    const user = await createUserWithDeletedItem();

    expect(await runSearch(user, { q: 'zorblex' })).toMatchObject({
      results: [],
      notices: [],
    });
  });

  it('are pruned from the vocabulary, unless another item has them', async () => {
    const user = await createUserWithDeletedItem();

    await pruneVocabularies(server.database);

    const rows = await server.database.queryRows(
      sql`SELECT word FROM space_words WHERE space_id = ${user.personalSpaceId}`,
    );
    expect(rows).not.toContainEqual({ word: 'zorblax' });
    expect(rows).toContainEqual({ word: 'blender' });
  });
});
