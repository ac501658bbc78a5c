import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAppLink } from '@tuckaway/contract';
import { createUser, renderApp } from '../../support';

export async function pressControl(name, role) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function longPressItem(item) {
  fireEvent(await screen.findByText(item.title), 'longPress');
}

export function expectStoredItem(user, item, expectedFields) {
  return waitFor(async () =>
    expect(await user.getItem(item.id)).toMatchObject(expectedFields),
  );
}

/** Saves an item for a new user, and starts the app on its detail screen. */
export async function openNewItem(fields, login = {}) {
  const user = await createUser(login);
  const item = await user.createItem(fields);
  const app = await renderApp({
    user,
    initialUrl: buildAppLink('item', item.id),
  });
  await screen.findByRole('heading', { name: item.title });
  return { user, item, app };
}

export async function openCategory(user, name) {
  const category = await user.getCategory(name);
  const app = await renderApp({
    user,
    initialUrl: buildAppLink('category', category.id),
  });
  await screen.findByRole('heading', { name });
  return app;
}

export async function createNoteInCategory(
  user,
  categoryName,
  { title, tags },
) {
  const item = await user.createItem({ title, body: title });
  const category = await user.getCategory(categoryName);
  const response = await user.api.patch(`/v1/items/${item.id}`, {
    categoryId: category.id,
    tags,
  });
  return response.data;
}
