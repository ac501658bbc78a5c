import { describe, expect, it } from 'vitest';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { runSearch } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import {
  createUserWithItems,
  listResultIdsOfAllPages,
  updateItem,
} from './searchFixtures';

const server = useTestServer({ environment: { ROLE: 'api' } });

describe('a repeated search', () => {
  it('includes a new save', async () => {
    const user = await createUserWithItems(server, ['Kettle']);
    await runSearch(user, {});

    await user.saveItem({ title: 'Tent' });

    expect(await runSearch(user, {})).toMatchObject({ totalCount: 2 });
  });

  it('does not count a deleted item', async () => {
    const user = await createUserWithItems(server, ['Kettle', 'Tent']);
    await runSearch(user, {});

    await user.api.delete(`/v1/items/${user.items[0].id}`);

    expect(await runSearch(user, {})).toMatchObject({ totalCount: 1 });
  });

  it('follows a like from one item to another', async () => {
    const user = await createUserWithItems(server, [
      { title: 'Kettle', liked: true },
      'Tent',
    ]);
    const [kettle, tent] = user.items;
    await runSearch(user, { liked: true });

    await updateItem(user, kettle.id, { liked: false });
    await updateItem(user, tent.id, { liked: true });

    expect(await listResultIdsOfAllPages(user, { liked: true })).toEqual([
      tent.id,
    ]);
  });

  it('includes an item that was moved into the chosen category', async () => {
    const user = await createUserWithItems(server, ['Kettle', 'Tent']);
    const [kettle, tent] = user.items;
    await createSortingClient(user).moveItem(tent, 'Travel');
    const { categoryId } = await user.getItem(tent.id);
    await runSearch(user, { categoryId });

    await updateItem(user, kettle.id, { categoryId });

    expect(await runSearch(user, { categoryId })).toMatchObject({
      totalCount: 2,
    });
  });
});
