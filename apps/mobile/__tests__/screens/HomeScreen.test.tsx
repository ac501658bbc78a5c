import { screen } from '@testing-library/react-native';
import { createUser, faults, pressButton, renderApp } from '../support';
import { createNoteInCategory, expectStoredItem } from './support/interactions';

test('a save made elsewhere appears sorted, without a refresh', async () => {
  const user = await createUser();
  await renderApp({ user });
  await screen.findByText('Save your first thing');

  const item = await user.createItem({ body: 'Lemon pasta with garlic' });

  expect(
    await screen.findByText(new RegExp(`^${item.categoryName} ·`)),
  ).toBeVisible();
});

test('a new account is offered an import', async () => {
  await renderApp({ user: await createUser() });

  await pressButton(/^Bring your bookmarks/);

  expect(await screen.findByRole('heading', { name: 'Import' })).toBeVisible();
});

test('the usage bar counts the saves of this month', async () => {
  const user = await createUser();
  await user.createItem({ body: 'Lemon pasta' });

  await renderApp({ user });

  expect(await screen.findByText('1 / 40 saves this month')).toBeVisible();
});

test('a Pro user has no usage bar', async () => {
  await renderApp({ user: await createUser({ plan: 'pro' }) });

  await screen.findByText('Categories');

  expect(screen.queryByText(/saves this month/)).toBeNull();
});

test('the grid starts with the category that has the most items', async () => {
  const user = await createUser();
  await createNoteInCategory(user, 'Videos', { title: 'Lemon pasta' });

  await renderApp({ user });

  const [firstTile] = await screen.findAllByRole('button', {
    name: /\d items?$/,
  });
  expect(firstTile).toHaveTextContent('Videos1 item');
});

test('the heart in a row likes the item', async () => {
  const user = await createUser();
  const item = await user.createItem({ body: 'Lemon pasta' });
  await renderApp({ user });

  await pressButton('Like Lemon pasta');

  await expectStoredItem(user, item, { liked: true });
});

test('Upgrade opens the plan comparison', async () => {
  await renderApp({ user: await createUser() });

  await pressButton('Upgrade');

  expect(
    await screen.findByLabelText('Saves a month. Free: 40. Pro: Unlimited.'),
  ).toBeVisible();
});

test('Retry loads the list after a server error', async () => {
  const failure = faults.respondWithError('internal_error', 'Try again.');
  const app = await renderApp({
    user: await createUser(),
    beforeLaunch: ({ network }) =>
      network.intercept(({ url }) => url.startsWith('/v1/items') && failure),
  });
  await screen.findByText('Try again.');
  app.network.intercept(null);

  await pressButton('Retry');

  expect(await screen.findByText('Save your first thing')).toBeVisible();
});
