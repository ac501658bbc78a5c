import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_PAGE_SIZE } from '@tuckaway/contract';
import { AccessibilityInfo } from 'react-native';
import { runSearch } from '../../../../test/support/runSearch';
import { createUser, waitUntilRemoved } from '../support';
import {
  enterQuery,
  getSearchField,
  getSearchScreen,
  openSearch,
  pressSearchControl,
  waitForResults,
} from './searchScreen';

let user;

beforeAll(async () => {
  user = await createUser();
  await user.createItem({
    title: 'Sourdough starter guide',
    body: 'Feed it rye flour every morning.',
  });
  await user.createItem({
    title: 'Boiler service',
    body: 'The engineer comes in the autumn.',
  });
});

function listRows() {
  return getSearchScreen().UNSAFE_getByType(FlashList).props.data;
}

test('results follow the typing, without a submit', async () => {
  await openSearch(user);

  enterQuery('sourd');
  await waitForResults(['Sourdough starter guide']);

  enterQuery('boiler');
  await waitForResults(['Boiler service']);
});

test('a screen reader hears the number of results', async () => {
  await openSearch(user);
  AccessibilityInfo.announceForAccessibility.mockClear();

  enterQuery('boiler');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '1 result',
    ),
  );
});

test('a result says where the match is', async () => {
  await openSearch(user);

  enterQuery('every morning');

  expect(await screen.findByText(/^In the note ·/)).toBeOnTheScreen();
});

test('a result highlights the matching word', async () => {
  await openSearch(user);

  enterQuery('every morning');

  await screen.findByText(/^In the note ·/);
  expect(screen.getAllByTestId('highlight').at(-1)).toHaveTextContent(
    /morning$/,
  );
});

test('a related match is under "Closest saves", below the strong ones', async () => {
  const searchResponse = await runSearch(user, {});
  searchResponse.results[1].matchType = 'related';
  const app = await openSearch(user);
  app.network.intercept(
    ({ url }) =>
      url.includes('q=boiler') &&
      ((_request, response) => response.end(JSON.stringify(searchResponse))),
  );

  enterQuery('boiler');

  await screen.findByText('Closest saves');
  expect(listRows().map(row => row.title ?? row.item.title)).toEqual([
    '2 results',
    'Boiler service',
    'Closest saves',
    'Sourdough starter guide',
  ]);
});

test('gibberish gets the empty message', async () => {
  await openSearch(user);

  enterQuery('xqzvk wjfhg');

  expect(
    await screen.findByText('Nothing matched. Try describing it differently.'),
  ).toBeOnTheScreen();
});

test('Start over empties the field after a search without results', async () => {
  await openSearch(user);
  enterQuery('xqzvk wjfhg');

  await pressSearchControl('Start over');

  expect(getSearchField()).toHaveDisplayValue('');
});

test('an impossible date gives a notice, and the other words are still searched', async () => {
  await openSearch(user);

  enterQuery('boiler before 31 February');

  await waitForResults(['Boiler service']);
  expect(screen.getByText(/February has no day 31/)).toBeOnTheScreen();
});

test('clearing the field brings the suggestions back', async () => {
  await openSearch(user);
  enterQuery('boiler');
  await waitUntilRemoved('Try searching for');

  await pressSearchControl('Clear search');

  expect(await screen.findByText('Try searching for')).toBeOnTheScreen();
});

test('pressing an example fills the field', async () => {
  await openSearch(user);

  fireEvent.press(screen.getByText('“last week”'));

  expect(getSearchField()).toHaveDisplayValue('last week');
});

test('a save made elsewhere joins the results by itself', async () => {
  const saver = await createUser();
  await openSearch(saver);
  enterQuery('kayak');
  await screen.findByText(/^Nothing matched/);

  await saver.createItem({ title: 'Kayak rental' });

  await waitForResults(['Kayak rental']);
});

test('the end of the list loads the next page, newest first', async () => {
  const saver = await createUser();
  const titles = [];
  for (let index = 0; index < DEFAULT_PAGE_SIZE + 3; index++) {
    titles.unshift((await saver.saveItem({ title: `Note ${index}` })).title);
  }
  await openSearch(saver);
  enterQuery('past 2 days');
  await screen.findByText('23 results');

  await waitFor(() => {
    fireEvent(getSearchScreen().UNSAFE_getByType(FlashList), 'endReached');
    expect(listRows().flatMap(row => row.item?.title ?? [])).toEqual(titles);
  });
});
