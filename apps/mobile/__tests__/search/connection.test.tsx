import { screen, waitFor } from '@testing-library/react-native';
import { createUser, faults, pressButton, waitUntilRemoved } from '../support';
import {
  enterQuery,
  listResultTitles,
  openSearch,
  pressSearchControl,
  waitForResults,
} from './searchScreen';

const OFFLINE_MESSAGE = /^Offline. Searching the saves on this phone/;

let user;

beforeAll(async () => {
  user = await createUser();
  await user.createItem({ title: 'Sourdough starter guide' });
  const { id } = await user.createItem({ title: 'Boiler service' });
  await user.api.patch(`/v1/items/${id}`, { liked: true });
});

/** Enters `query` and leaves its request unanswered. Returns the open response. */
async function enterUnansweredQuery(app, query) {
  let openResponse;
  app.network.intercept(
    ({ url }) =>
      url.includes(`q=${query}&`) &&
      ((_request, response) => (openResponse = response)),
  );
  enterQuery(query);
  await waitFor(() => expect(openResponse).toBeDefined());
  return openResponse;
}

test('the previous results stay on screen while the next search loads', async () => {
  const app = await openSearch(user);
  enterQuery('boiler');
  await waitForResults(['Boiler service']);

  await enterUnansweredQuery(app, 'sourdough');

  expect(listResultTitles()).toEqual(['Boiler service']);
});

test('a new search closes the connection of the previous one', async () => {
  const app = await openSearch(user);
  const staleResponse = await enterUnansweredQuery(app, 'sourdough');

  enterQuery('boiler');
  await waitForResults(['Boiler service']);

  expect(staleResponse.destroyed).toBe(true);
});

test('a failed search replaces the previous results with the error', async () => {
  const app = await openSearch(user);
  enterQuery('boiler');
  await waitForResults(['Boiler service']);
  app.network.intercept(
    ({ url }) =>
      url.includes('q=sourdough') &&
      faults.respondWithError('internal_error', 'Search failed.'),
  );

  enterQuery('sourdough');

  await screen.findByText('Search failed.');
  expect(listResultTitles()).toEqual([]);
});

test('a failed search can be retried', async () => {
  const app = await openSearch(user);
  app.network.intercept(
    ({ url }) =>
      url.includes('q=boiler') &&
      faults.respondWithError('internal_error', 'Search failed.'),
  );
  enterQuery('boiler');
  await screen.findByText('Search failed.');

  app.network.intercept(null);
  await pressButton('Retry');

  await waitForResults(['Boiler service']);
});

test('offline, the cached saves are searched and a banner says so', async () => {
  const app = await openSearch(user);
  app.network.disconnect();

  enterQuery('sourdough');

  await waitForResults(['Sourdough starter guide']);
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('offline, a chip filters the cached saves', async () => {
  const app = await openSearch(user);
  app.network.disconnect();
  await screen.findByText(OFFLINE_MESSAGE);

  await pressSearchControl('Liked, 1 result');

  await waitForResults(['Boiler service']);
});

test('after reconnecting, the server answers the same query by itself', async () => {
  const app = await openSearch(user);
  app.network.disconnect();
  enterQuery('things I liked');
  await screen.findByText(/^Nothing matched/);

  app.network.connect();

  await waitUntilRemoved(OFFLINE_MESSAGE);
  await waitForResults(['Boiler service']);
});
