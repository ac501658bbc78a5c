import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  deleteItem,
  deleteItems,
  editItem,
  updateItem,
} from '../../src/items/itemActions';
import { showSnackbar } from '../../src/store/snackbar';
import {
  createUser,
  faults,
  listServerTitles,
  pressButton,
  renderApp,
  waitForServerTitles,
  waitUntilRemoved,
  waitUntilStored,
} from '../support';

let user, app, soup, kite;

beforeEach(async () => {
  user = await createUser();
  soup = await user.createItem({ body: 'Lentil soup' });
  kite = await user.createItem({ body: 'Box kite' });
  app = await renderApp({ user });
  await screen.findByText('Lentil soup');
  await waitUntilStored(app, 'Household');
});

function waitForServerItem(item, fields) {
  return waitFor(async () =>
    expect(await user.getItem(item.id)).toMatchObject(fields),
  );
}

test('a like shows before the server has answered', async () => {
  app.network.intercept(
    ({ method }) => method === 'PATCH' && faults.withholdReply,
  );

  await pressButton('Like Lentil soup');

  expect(screen.getByLabelText('Unlike Lentil soup')).toBeOnTheScreen();
});

test('a refused like rolls back with the reason', async () => {
  app.network.intercept(
    ({ method }) =>
      method === 'PATCH' &&
      faults.respondWithError('forbidden', 'Not allowed.'),
  );

  await pressButton('Like Lentil soup');

  expect(
    await screen.findByText(/save that change\. Not allowed\./),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Like Lentil soup')).toBeOnTheScreen();
});

test('a refused move does not undo a later like of the same item', async () => {
  app.network.disconnect();
  await app.dispatch(updateItem(soup, { categoryId: randomUUID() }));
  await pressButton('Like Lentil soup');

  app.network.connect();

  await waitForServerItem(soup, { liked: true, categoryId: soup.categoryId });
});

test('a move made offline changes the row and the category count at once', async () => {
  const moneyCategory = await user.getCategory('Money');
  app.network.disconnect();

  await app.dispatch(updateItem(soup, { categoryId: moneyCategory.id }));

  expect(await screen.findByText(/^Money ·/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Money' })).toHaveTextContent(
    /1 item/,
  );
});

test('a like, a move and an edit made offline are sent after a restart', async () => {
  const { id: categoryId } = await user.getCategory('Money');
  app.network.disconnect();
  await pressButton('Like Lentil soup');
  await app.dispatch(updateItem(soup, { categoryId }));
  await app.dispatch(editItem(soup, { title: 'Dal', tags: ['dinner'] }));
  await waitUntilStored(app, '"Dal"');
  await app.restart();

  app.network.connect();

  await waitForServerItem(soup, {
    liked: true,
    categoryId,
    title: 'Dal',
    tags: ['dinner'],
  });
});

test('a deleted item disappears at once and leaves the server when Undo expires', async () => {
  await app.dispatch(deleteItem(soup));

  await screen.findByText('Undo');
  expect(screen.queryByText('Lentil soup')).toBeNull();
  await waitForServerTitles(user, ['Box kite']);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('Undo restores every deleted item without a request', async () => {
  await app.dispatch(deleteItems([soup, kite]));
  await screen.findByText('2 items deleted');

  await pressButton('Undo');

  await pressButton('Like Lentil soup');
  await waitForServerItem(soup, { liked: true });
  expect(await listServerTitles(user)).toEqual(['Box kite', 'Lentil soup']);
});

test('a plain message does not end the time for Undo', async () => {
  await app.dispatch(deleteItem(soup));
  await app.dispatch(showSnackbar({ text: 'Already saved' }));

  await pressButton('Undo');

  expect(await screen.findByText('Lentil soup')).toBeOnTheScreen();
  expect(screen.getByText('Already saved')).toBeOnTheScreen();
});

test('a deletion is sent when the app closes before Undo expires', async () => {
  await app.dispatch(deleteItem(soup));
  await waitUntilRemoved('Lentil soup');

  await app.restart();

  await waitForServerTitles(user, ['Box kite']);
});
