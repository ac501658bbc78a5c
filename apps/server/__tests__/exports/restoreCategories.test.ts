import { beforeEach, describe, expect, it } from 'vitest';
import { getSuccessBody } from '../../../../test/support/createTestUser';
import { downloadExport, runImport } from '../../../../test/support/imports';
import { createSharedSpace } from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import {
  createCategory,
  listCategories,
  listSettledItems,
  restoreIntoNewAccount,
  saveEditedItem,
} from './support';

const server = useTestServer();

async function describeCategories(user) {
  const categories = await listCategories(user);
  const getName = categoryId =>
    categories.find(({ id }) => id === categoryId)?.name;
  return categories
    .map(({ parentId, name, icon }) =>
      [getName(parentId), name, icon].join('/'),
    )
    .sort();
}

function saveNoteInCategory(user, category) {
  return saveEditedItem(
    user,
    { title: 'A note' },
    { categoryId: category.id, tags: ['mine'] },
  );
}

it('restores renamed, deleted, added and nested categories', async () => {
  const user = await server.createUser();
  const [recipes, fitness, travel] = await listCategories(user);
  await user.api.patch(`/v1/categories/${recipes.id}`, { name: 'Food' });
  await user.api.patch(`/v1/categories/${travel.id}`, { icon: 'mountain' });
  await user.api.delete(`/v1/categories/${fitness.id}`);
  await createCategory(user, { name: 'Garden', icon: 'sprout' });
  await createCategory(user, { name: 'Music', icon: 'music' });
  await saveNoteInCategory(
    user,
    await createCategory(user, { name: 'Soups', parentId: recipes.id }),
  );

  const newUser = await restoreIntoNewAccount(server, user);

  expect(await describeCategories(newUser)).toEqual(
    await describeCategories(user),
  );
});

it('keeps a starting category that holds saves, although the export lacks it', async () => {
  const [user, otherUser] = await Promise.all([
    server.createUser(),
    server.createUser(),
  ]);
  await user.api.delete(`/v1/categories/${(await listCategories(user))[0].id}`);
  await user.saveProcessedItem({ title: 'Exported' });
  const note = await saveNoteInCategory(
    otherUser,
    (await listCategories(otherUser))[0],
  );

  await runImport(otherUser, await downloadExport(user));

  expect((await otherUser.getItem(note.id)).categoryName).toBe('Recipes');
});

describe('an export without Recipes and Fitness', () => {
  let exporter, importer;

  const listCategoryNames = async () =>
    (await listCategories(importer)).map(({ name }) => name);

  async function saveNoteInOther() {
    await saveNoteInCategory(importer, (await listCategories(importer)).at(-1));
  }

  beforeEach(async () => {
    exporter = await server.createUser();
    importer = await server.createUser();
    for (const { id } of (await listCategories(exporter)).slice(0, 2))
      await exporter.api.delete(`/v1/categories/${id}`);
    await exporter.saveProcessedItem({ title: 'Exported' });
  });

  it('deletes no category of an account with saves, if all fit', async () => {
    await saveNoteInOther();
    const expectedNames = await listCategoryNames();

    await runImport(importer, await downloadExport(exporter));

    expect(await listCategoryNames()).toEqual(expectedNames);
  });

  it('replaces only as many categories of an account with saves as it needs', async () => {
    await saveNoteInOther();
    await createCategory(exporter, { name: 'Garden' });
    await createCategory(exporter, { name: 'Music' });

    await runImport(importer, await downloadExport(exporter));

    expect(await listCategoryNames()).toEqual(
      expect.arrayContaining(['Fitness', 'Garden', 'Music']),
    );
  });

  it('keeps an empty starting category that the importer has renamed', async () => {
    const [recipes] = await listCategories(importer);
    await importer.api.patch(`/v1/categories/${recipes.id}`, { name: 'Food' });

    await runImport(importer, await downloadExport(exporter));

    expect(await listCategoryNames()).toContain('Food');
  });
});

it("turns a category past the plan's limit, and its sub-category, into tags", async () => {
  const user = await server.createUser({ plan: 'pro' });
  await createCategory(user, { name: 'Twelfth' });
  const garden = await createCategory(user, { name: 'Garden' });
  await saveNoteInCategory(
    user,
    await createCategory(user, { name: 'Roses', parentId: garden.id }),
  );

  const newUser = await restoreIntoNewAccount(server, user);

  expect(await listCategories(newUser)).toHaveLength(12);
  expect(await listSettledItems(server, newUser)).toMatchObject([
    { categoryName: 'Other', tags: ['mine', 'garden', 'roses'] },
  ]);
});

it("turns a sub-category past the plan's limit into a tag, and keeps the parent", async () => {
  const user = await server.createUser({ plan: 'pro' });
  const [{ id: parentId }] = await listCategories(user);
  for (const name of ['Bread', 'Cakes', 'Salads'])
    await createCategory(user, { name, parentId });
  await saveNoteInCategory(
    user,
    await createCategory(user, { name: 'Soups', parentId }),
  );

  const newUser = await restoreIntoNewAccount(server, user);

  expect(await listSettledItems(server, newUser)).toMatchObject([
    { categoryName: 'Recipes', tags: ['mine', 'soups'] },
  ]);
});

it('restores a Space without members, and not into a shared Space of the same name', async () => {
  const [user, otherUser, editor] = await Promise.all([
    server.createUser(),
    server.createUser(),
    server.createUser(),
  ]);
  const space = await createSharedSpace(user, editor);
  await user.saveProcessedItem({ title: 'Private plans', spaceId: space.id });
  await createSharedSpace(otherUser, editor);

  await runImport(otherUser, await downloadExport(user));

  const [item] = await otherUser.listItems();
  expect(
    getSuccessBody(await otherUser.api.get(`/v1/spaces/${item.spaceId}`)),
  ).toMatchObject({ name: space.name, memberCount: 1 });
});

it("leaves a Space's categories alone when an editor imports into it", async () => {
  const [owner, editor] = await Promise.all([
    server.createUser(),
    server.createUser(),
  ]);
  const space = await createSharedSpace(owner, editor);
  await editor.saveProcessedItem({ title: 'Rota', spaceId: space.id });
  const zip = await downloadExport(editor);
  await owner.api.delete(
    `/v1/categories/${(await listCategories(owner, space.id))[0].id}`,
  );
  const expectedCategories = await listCategories(owner, space.id);

  await runImport(editor, zip);

  expect(await listCategories(owner, space.id)).toEqual(expectedCategories);
});
