import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAppLink } from '@tuckaway/contract';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createUser, renderApp } from '../../support';

export async function pressControl(name, role) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function longPressItem(item) {
  await screen.findByText(item.title);
  act(() => fireGestureHandler(getByGestureTestId(`long-press-${item.id}`)));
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
