import { screen } from '@testing-library/react-native';
import { createUser, pressButton, waitUntilRemoved } from '../support';
import {
  createNoteInCategory,
  enterText,
  expectStoredItem,
  longPressItem,
  openCategory,
  pressControl,
} from './support/interactions';

let user, pasta, soup;

beforeEach(async () => {
  user = await createUser();
  pasta = await createNoteInCategory(user, 'Recipes', { title: 'Lemon pasta' });
  soup = await createNoteInCategory(user, 'Recipes', { title: 'Onion soup' });
  await createNoteInCategory(user, 'Travel', { title: 'Flights to Porto' });
  await openCategory(user, 'Recipes');
  await screen.findByText(pasta.title);
});

async function selectAllItems() {
  await pressButton('Select');
  await pressButton('Select all');
  await screen.findByText('2 selected');
}

test('only the items of the category are listed', () => {
  expect(screen.getByText(soup.title)).toBeVisible();
  expect(screen.queryByText('Flights to Porto')).toBeNull();
});

test('a long press moves an item out of the category', async () => {
  await longPressItem(pasta);
  await pressControl('Work', 'radio');

  await waitUntilRemoved(pasta.title);
  await expectStoredItem(user, pasta, { categoryName: 'Work' });
});

test('selected items are moved together', async () => {
  await selectAllItems();
  await pressButton('Move');
  await pressControl('Work', 'radio');

  await expectStoredItem(user, pasta, { categoryName: 'Work' });
  await expectStoredItem(user, soup, { categoryName: 'Work' });
});

test('Like applies to the selected items only', async () => {
  await pressButton('Select');
  await pressControl(pasta.title, 'checkbox');
  await pressButton('Like');

  await expectStoredItem(user, pasta, { liked: true });
  await expectStoredItem(user, soup, { liked: false });
});

test('one Undo restores all the deleted items', async () => {
  await selectAllItems();
  await pressButton('Delete');
  await screen.findByText('Nothing here yet');

  await pressButton('Undo');

  expect(await screen.findByText(pasta.title)).toBeVisible();
  expect(await screen.findByText(soup.title)).toBeVisible();
});

test('a new sub-category opens from its chip', async () => {
  await pressButton('Options for Recipes');
  await pressButton('New sub-category');
  await enterText('Name', 'Soups');
  await pressButton('Create');

  await pressButton('Soups, 0 items');

  expect(await screen.findByRole('heading', { name: 'Soups' })).toBeVisible();
});

test('deleting the category keeps its items', async () => {
  await pressButton('Options for Recipes');
  await pressButton('Delete');
  await pressButton('Delete category');

  await screen.findByText('Recipes deleted');
  await expectStoredItem(user, pasta, { categoryName: 'Other' });
});
