import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildAppLink, buildWebLink } from '@tuckaway/contract';
import { createUser, pressButton, renderApp, signInByEmail } from '../support';

const BODY = 'Simmer for an hour';

let user, item, itemLink;

beforeEach(async () => {
  user = await createUser();
  item = await user.createItem({ title: 'Lentil soup', body: BODY });
  itemLink = buildAppLink('item', item.id);
});

test('a link that launches the app opens the item above Home', async () => {
  await renderApp({ user, initialUrl: itemLink });
  expect(await screen.findByText(BODY)).toBeOnTheScreen();

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('an https link opens the item in the running app', async () => {
  const app = await renderApp({ user });

  app.openUrl(buildWebLink('https://tuckaway.example', 'item', item.id));

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

test('a link opens its item above another open item', async () => {
  const kite = await user.createItem({ title: 'Box kite', body: 'Four spars' });
  const app = await renderApp({ user, initialUrl: itemLink });
  await screen.findByText(BODY);

  app.openUrl(buildAppLink('item', kite.id));
  await screen.findByText('Four spars');
  await pressButton('Back');

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

test('a category link opens the category with nothing cached', async () => {
  await renderApp({
    user,
    initialUrl: buildAppLink('category', item.categoryId),
  });

  expect(
    await screen.findByRole('heading', { name: item.categoryName }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Lentil soup')).toBeOnTheScreen();
});

test('a link that launches the signed-out app opens after sign-in', async () => {
  await renderApp({ initialUrl: itemLink });

  await signInByEmail(user.email);

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

test('a link that arrives on Welcome opens after sign-in', async () => {
  const app = await renderApp();
  app.openUrl(itemLink);

  await signInByEmail(user.email);

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

test('a link that launches the app with an expired session opens after sign-in', async () => {
  const app = await renderApp({ user });
  app.network.disconnect();
  await user.api.delete('/v1/auth/session');
  await app.restart({ initialUrl: itemLink });
  await screen.findByRole('button', { name: 'Back' });
  app.network.connect();

  await signInByEmail(user.email);

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

test('a link to another user\'s item shows "Not found"', async () => {
  await renderApp({ user: await createUser(), initialUrl: itemLink });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test.each([
  ['an unknown category', buildAppLink('category', randomUUID())],
  ['a malformed category id', buildAppLink('category', 'abc')],
  ['a malformed item id', buildAppLink('item', 'abc')],
])('a link with %s shows "Not found"', async (_description, initialUrl) => {
  await renderApp({ user, initialUrl });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('an open item that is deleted elsewhere shows "Not found"', async () => {
  await renderApp({ user, initialUrl: itemLink });
  await screen.findByText(BODY);

  await user.api.delete(`/v1/items/${item.id}`);

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
