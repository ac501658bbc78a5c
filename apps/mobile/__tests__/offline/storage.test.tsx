import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { screen } from '@testing-library/react-native';
import { MAX_TEXT_LENGTH } from '@tuckaway/contract';
import { createChunkedStorage } from '../../src/store/chunkedStorage';
import { cacheItems } from '../../src/store/itemCache';
import {
  addRecentSearch,
  selectRecentSearches,
} from '../../src/store/recentSearches';
import {
  createUser,
  renderApp,
  saveNote,
  waitForServerTitles,
  waitUntilStored,
} from '../support';

async function renderOfflineApp({ cachedItemCount = 0 } = {}) {
  const user = await createUser();
  await user.createItem({ body: 'Cached note' });
  const [item] = await user.listItems();
  const app = await renderApp({ user });
  await screen.findByText('Cached note');
  app.network.disconnect();

  const copies = Array.from({ length: cachedItemCount }, () => ({
    ...item,
    id: randomUUID(),
    title: 'Cached copy',
  }));
  await app.dispatch(cacheItems(copies));
  await waitUntilStored(
    app,
    cachedItemCount > 0 ? 'Cached copy' : 'Cached note',
  );
  return { user, app };
}

test('a queued note survives a restart beside 8,000 cached items', async () => {
  const { app } = await renderOfflineApp({ cachedItemCount: 8_000 });
  await saveNote(app, 'Queued note');

  await app.restart();

  expect(await screen.findByText('Queued note')).toBeOnTheScreen();
  expect(screen.getAllByText('Cached copy')).not.toHaveLength(0);
});

test('the cache on disk keeps 1,000 of 8,000 items', async () => {
  const { app } = await renderOfflineApp({ cachedItemCount: 8_000 });

  await app.restart();

  expect(Object.keys(app.getState().itemCache.summaries)).toHaveLength(1_000);
});

test('the cache is written as soon as the app leaves the foreground', async () => {
  const { app } = await renderOfflineApp();
  await app.dispatch(addRecentSearch('ferry'));

  app.setAppState('background');
  await setImmediate();
  await app.restart();

  expect(selectRecentSearches(app.getState())).toEqual(['ferry']);
});

test('a failed read of the outbox does not lead to an overwrite', async () => {
  const { user, app } = await renderOfflineApp();
  await saveNote(app, 'Before the failure');
  app.storage.unreadableDatabase = 'outbox';
  await app.restart();
  await saveNote(app, 'During the failure');

  app.storage.unreadableDatabase = null;
  await app.restart();
  app.network.connect();

  await waitForServerTitles(user, [
    'During the failure',
    'Before the failure',
    'Cached note',
  ]);
});

test('a queued note of 3 MB survives a restart', async () => {
  const { app } = await renderOfflineApp();
  const body = '跑'.repeat(MAX_TEXT_LENGTH);
  await saveNote(app, 'Long note', { body });

  await app.restart();

  expect(app.getState().outbox.operations[0].request.body === body).toBe(true);
});

test('a chunk boundary does not split an emoji', async () => {
  const storage = createChunkedStorage('test');
  const value = `a${'🥑'.repeat(600_000)}`;

  await storage.setItem('key', value);

  expect((await storage.getItem('key')) === value).toBe(true);
});

test('a short value replaces every chunk of a long one', async () => {
  const storage = createChunkedStorage('test');
  await storage.setItem('key', 'a'.repeat(1_200_000));

  await storage.setItem('key', 'short');

  expect(await storage.getItem('key')).toBe('short');
});
