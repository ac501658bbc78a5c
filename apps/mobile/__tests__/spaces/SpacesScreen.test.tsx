import { screen } from '@testing-library/react-native';
import { createSharedSpace } from '../../../../test/support/sharing';
import { enterText, pressControl } from '../screens/support/interactions';
import { createUser, pressButton, renderApp } from '../support';
import { listSharedSpaces } from './support';

let user, app;

beforeEach(async () => {
  user = await createUser();
  app = await renderApp({ user });
  await pressControl('Spaces', 'tab');
  await screen.findByText('Only you · 0 items');
});

test('a user with only the Personal Space is told what Spaces are for', () => {
  expect(screen.getByText('Save things together')).toBeVisible();
});

test('a new Space opens after it is created', async () => {
  await pressButton('New Space');
  await enterText('Name', 'Book club');
  await pressButton('Create Space');

  expect(
    await screen.findByRole('heading', { name: 'Book club' }),
  ).toBeVisible();
  expect(await listSharedSpaces(user)).toMatchObject([{ name: 'Book club' }]);
});

test('a blank name is refused at the field', async () => {
  await pressButton('New Space');
  await pressButton('Create Space');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('a name typed while offline can be submitted after reconnecting', async () => {
  await pressButton('New Space');
  await enterText('Name', 'Book club');
  app.network.disconnect();
  await pressButton('Create Space');
  await screen.findByText(/Can't reach Tuckaway/);

  app.network.connect();
  await pressButton('Create Space');

  expect(
    await screen.findByRole('heading', { name: 'Book club' }),
  ).toBeVisible();
});

test("the counts follow another member's saves", async () => {
  const owner = await createUser();
  const space = await createSharedSpace(owner, user);
  await screen.findByText('2 members · 0 items');

  await owner.createItem({ title: 'Bin days', spaceId: space.id });

  expect(await screen.findByText('2 members · 1 item')).toBeVisible();
});

test("a Space's card names its newest item", async () => {
  const owner = await createUser();
  const space = await createSharedSpace(owner, user);

  await owner.createItem({ title: 'Bin days', spaceId: space.id });
  await user.createItem({ title: 'Diary' });

  await screen.findByText('Latest: Diary');
  expect(
    await screen.findByRole('button', { name: 'Latest: Bin days' }),
  ).toHaveTextContent(/^Flat/);
});
