import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createUser,
  faults,
  pressButton,
  renderApp,
  saveNote,
  waitForServerTitles,
  waitUntilRemoved,
  waitUntilStored,
} from '../support';

const TEN_DAYS_MS = 10 * 24 * 60 * 60 * 1000;

let user;

beforeEach(async () => {
  user = await createUser();
  await user.createItem({ title: 'Lentil soup', body: 'Simmer for an hour' });
});

async function renderCachedApp() {
  const app = await renderApp({ user });
  await waitUntilStored(app, 'Lentil soup');
  return app;
}

/** Starts the app with a session and nothing cached, while the server is down. */
function renderAppWithoutServer() {
  return renderApp({
    user,
    beforeLaunch: ({ network }) =>
      network.intercept(
        () => network.requests.length > 1 && faults.dropRequest,
      ),
  });
}

test('lists stay readable after a restart in airplane mode', async () => {
  const app = await renderCachedApp();
  app.network.disconnect();

  await app.restart();

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText('Lentil soup')).toBeOnTheScreen();
});

test('an outage between two change polls is followed by a refetch of every topic', async () => {
  const { network } = await renderCachedApp();
  const countPollsWithoutCursor = () =>
    network.requests.filter(({ url }) => url === '/v1/changes').length;
  await user.createItem({ body: 'A later note' });
  await screen.findByText('A later note');
  const initialCount = countPollsWithoutCursor();

  network.disconnect();
  await screen.findByText(/^Offline/);
  network.connect();

  await waitFor(() =>
    expect(countPollsWithoutCursor()).toBeGreaterThan(initialCount),
  );
});

test('an opened item stays readable offline after other items have changed', async () => {
  const app = await renderCachedApp();
  fireEvent.press(await screen.findByText('Lentil soup'));
  await screen.findByText('Simmer for an hour');
  await pressButton('Back');
  await user.createItem({ body: 'A later note' });
  await waitUntilStored(app, 'A later note');
  app.network.disconnect();
  await app.restart();

  fireEvent.press(await screen.findByText('Lentil soup'));

  expect(await screen.findByText('Simmer for an hour')).toBeOnTheScreen();
});

test('a note saved while the API never answers is still queued ten days later, beside the cached list', async () => {
  const app = await renderCachedApp();
  app.network.intercept(() => faults.withholdReply);
  await saveNote(app, 'Gift ideas');
  const getRealTime = Date.now;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getRealTime() + TEN_DAYS_MS);

  await app.restart();
  clock.mockRestore();

  expect(await screen.findByText('Gift ideas')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(screen.getByText('Lentil soup')).toBeOnTheScreen();
});

test('an API that never answers counts as offline after the timeout', async () => {
  const app = await renderCachedApp();
  app.network.intercept(() => faults.withholdReply);

  await app.restart();

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

test('a note saved while only the server is down arrives when the server returns', async () => {
  const app = await renderCachedApp();
  app.network.intercept(() => faults.dropRequest);
  await saveNote(app, 'Gift ideas');
  await screen.findByText(/^Offline/);

  app.network.intercept(null);

  await waitForServerTitles(user, ['Gift ideas', 'Lentil soup']);
});

test('a slow API shows the cached list under a banner whose Retry loads the new list', async () => {
  const app = await renderCachedApp();
  app.network.intercept(() => faults.withholdReply);
  await app.restart();
  await user.saveItem({ body: 'A later note' });
  await screen.findByText('Tuckaway is slow to respond.');
  expect(screen.getByText('Lentil soup')).toBeOnTheScreen();
  app.network.intercept(null);

  await pressButton('Retry');

  expect(await screen.findByText('A later note')).toBeOnTheScreen();
  await waitUntilRemoved('Tuckaway is slow to respond.');
});

test('with nothing cached, the Offline screen appears and recovers when the server returns', async () => {
  const app = await renderAppWithoutServer();
  await screen.findByText("You're offline");

  app.network.intercept(null);

  expect(await screen.findByText('Lentil soup')).toBeOnTheScreen();
});
