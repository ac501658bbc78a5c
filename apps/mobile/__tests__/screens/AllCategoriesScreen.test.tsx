import { screen } from '@testing-library/react-native';
import {
  createUser,
  pressButton,
  renderApp,
  waitUntilRemoved,
} from '../support';
import { enterText, pressControl } from './support/interactions';

let user;

beforeEach(async () => {
  user = await createUser();
  await renderApp({ user });
  await pressButton('See all');
});

async function submitNewCategory(name) {
  await pressButton('New category');
  await enterText('Name', name);
  await pressButton('Create');
}

function createTwelfthCategory() {
  return user.api.post(`/v1/spaces/${user.personalSpaceId}/categories`, {
    name: 'Books',
  });
}

test('a category is created with the chosen icon', async () => {
  await pressButton('New category');
  await enterText('Name', 'Garden');
  await pressControl('sprout icon', 'radio');
  await pressButton('Create');

  await screen.findByRole('heading', { name: 'Garden' });
  expect(await user.getCategory('Garden')).toMatchObject({ icon: 'sprout' });
});

test('a blank name is refused beside its field', async () => {
  await submitNewCategory(' ');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('a name that is in use is refused beside its field', async () => {
  await submitNewCategory('Recipes');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already/);
});

test('closing the sheet keeps the typed name', async () => {
  await pressButton('New category');
  await enterText('Name', 'Garden');
  await pressButton('Close');
  await waitUntilRemoved('Create');

  await pressButton('New category');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Garden');
});

test('a renamed category shows its new name', async () => {
  await pressButton('Options for Recipes');
  await pressButton('Edit name and icon');
  await enterText('Name', 'Cooking');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Cooking' })).toBeVisible();
});

test('the category limit leads to Upgrade', async () => {
  await createTwelfthCategory();
  await submitNewCategory('Garden');

  await pressButton('Upgrade for more');

  expect(await screen.findByText('Room for more categories')).toBeVisible();
});

test('at the limit, a new category can replace an empty one', async () => {
  await createTwelfthCategory();
  await submitNewCategory('Garden');

  await pressButton('Replace Money');

  await screen.findByRole('heading', { name: 'Garden' });
  expect(await user.getCategory('Money')).toBeUndefined();
});
