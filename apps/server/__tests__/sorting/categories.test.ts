import { beforeEach, describe, expect, it } from 'vitest';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
let sorting;
beforeEach(async () => {
  user = await server.createUser();
  sorting = createSortingClient(user);
});

async function saveNoteInto(categoryName) {
  return sorting.moveItem(
    await user.saveItem({ title: 'A note' }),
    categoryName,
  );
}

async function patchCategory(name, changes) {
  return user.api.patch(
    `/v1/categories/${(await sorting.getCategory(name)).id}`,
    changes,
  );
}

const getItemCount = async name => (await sorting.getCategory(name)).itemCount;
const listNames = async () =>
  (await sorting.listCategories()).map(({ name }) => name);

describe('the category list', () => {
  it('has the starting categories, then new ones, then Other', async () => {
    await sorting.createCategory('Garden');

    expect((await listNames()).join(' ')).toBe(
      'Recipes Fitness Travel Shopping Work Tech Money Household Entertainment Videos Garden Other',
    );
  });

  it('counts the items of sub-categories in their parent', async () => {
    await sorting.createCategory('Soups', 'Recipes');
    await saveNoteInto('Soups');
    await saveNoteInto('Recipes');

    expect([
      await getItemCount('Recipes'),
      await getItemCount('Soups'),
    ]).toEqual([2, 1]);
  });

  it('counts a moved item only in its new category', async () => {
    await sorting.moveItem(await saveNoteInto('Work'), 'Tech');

    expect([await getItemCount('Work'), await getItemCount('Tech')]).toEqual([
      0, 1,
    ]);
  });

  it('does not count a deleted item', async () => {
    const { id } = await saveNoteInto('Work');

    await user.api.delete(`/v1/items/${id}`);

    expect(await getItemCount('Work')).toBe(0);
  });
});

describe('creating a category', () => {
  it('stops at 12 on the free plan, also for concurrent requests', async () => {
    const responses = await Promise.all(
      ['A', 'B', 'C'].map(name => sorting.postCategory({ name })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      201, 402, 402,
    ]);
  });

  it('stops at 3 sub-categories on the free plan', async () => {
    for (const name of ['A', 'B', 'C'])
      await sorting.createCategory(name, 'Work');

    await expect(sorting.createCategory('D', 'Work')).rejects.toThrow(
      'category_limit_reached',
    );
  });

  it('keeps a 13th category after Pro has lapsed', async () => {
    await server.createUser({ email: user.email, plan: 'pro' });
    for (const name of ['A', 'B']) await sorting.createCategory(name);

    await server.createUser({ email: user.email, plan: 'free' });

    expect(await listNames()).toHaveLength(13);
  });

  it('replaces an empty category at the limit', async () => {
    const { id } = await sorting.createCategory('Garden');

    await sorting.postCategory({ name: 'Pets', replacesCategoryId: id });

    expect((await listNames()).slice(-3)).toEqual(['Videos', 'Pets', 'Other']);
  });

  it('does not replace a category that has items', async () => {
    const { categoryId } = await saveNoteInto('Money');

    expect(
      (
        await sorting.postCategory({
          name: 'Pets',
          replacesCategoryId: categoryId,
        })
      ).status,
    ).toBe(409);
  });

  it('keeps the replaced category when the new one is refused', async () => {
    const { id } = await sorting.getCategory('Money');

    await sorting.postCategory({ name: 'Work', replacesCategoryId: id });

    expect(await listNames()).toContain('Money');
  });

  it.each([
    ['a name that differs only in case', ' recipes ', 409],
    ['a blank name', '  ', 400],
    ['a name of 41 characters', 'a'.repeat(41), 400],
  ])('refuses %s', async (_, name, expectedStatus) => {
    expect((await sorting.postCategory({ name })).status).toBe(expectedStatus);
  });

  it('refuses a third level', async () => {
    await sorting.createCategory('Soups', 'Recipes');

    await expect(sorting.createCategory('Cold', 'Soups')).rejects.toThrow(
      'invalid_request',
    );
  });
});

describe('changing a category', () => {
  it('shows the new name and icon on its items', async () => {
    const { id } = await saveNoteInto('Recipes');

    await patchCategory('Recipes', { name: 'Food', icon: 'coffee' });

    expect(await user.getItem(id)).toMatchObject({
      categoryName: 'Food',
      categoryIcon: 'coffee',
    });
  });

  it("refuses a sibling's name", async () => {
    expect((await patchCategory('Recipes', { name: 'Work' })).status).toBe(409);
  });

  it('refuses to rename Other', async () => {
    expect((await patchCategory('Other', { name: 'Misc' })).status).toBe(400);
  });
});

describe('deleting a category', () => {
  it.each([
    ['Soups', 'Recipes'],
    ['Recipes', 'Other'],
  ])(
    '%s moves an item of Recipes > Soups to %s',
    async (deletedName, expectedName) => {
      await sorting.createCategory('Soups', 'Recipes');
      const { id } = await saveNoteInto('Soups');

      await sorting.deleteCategory(deletedName);

      expect((await user.getItem(id)).categoryName).toBe(expectedName);
    },
  );

  it('is refused for Other', async () => {
    expect((await sorting.deleteCategory('Other')).status).toBe(400);
  });
});
