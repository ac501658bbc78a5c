import { fireEvent, screen } from '@testing-library/react-native';
import {
  createUser,
  pressButton,
  signInByEmail,
  waitUntilStored,
} from '../support';
import {
  enterQuery,
  getSearchField,
  getSearchScreen,
  openSearch,
  openTab,
  pressSearchControl,
  waitForResults,
} from './searchScreen';

const REMOVE_LABEL = /^Remove (.+) from recent searches$/;

function submitQueries(...queries) {
  for (const query of queries) {
    enterQuery(query);
    fireEvent(getSearchField(), 'submitEditing');
  }
  enterQuery('');
}

async function listRecentSearches() {
  await screen.findByText('Try searching for');
  return screen
    .queryAllByLabelText(REMOVE_LABEL)
    .map(button => REMOVE_LABEL.exec(button.props.accessibilityLabel)[1]);
}

test('submitted searches are listed once each, latest first', async () => {
  await openSearch(await createUser());

  submitQueries('pasta', 'boiler', ' ', 'Pasta ');

  expect(await listRecentSearches()).toEqual(['Pasta', 'boiler']);
});

test('only the latest eight searches are kept', async () => {
  await openSearch(await createUser());

  submitQueries(...'abcdefghi');

  expect(await listRecentSearches()).toEqual([...'ihgfedcb']);
});

test('opening a result records its search', async () => {
  const user = await createUser();
  await user.createItem({ title: 'Boiler service' });
  await openSearch(user);
  enterQuery('boiler');

  fireEvent.press(await getSearchScreen().findByText('Boiler service'));
  await pressButton('Back');
  await pressSearchControl('Clear search');

  expect(await listRecentSearches()).toEqual(['boiler']);
});

test('pressing a recent search runs it again', async () => {
  const user = await createUser();
  await user.createItem({ title: 'Boiler service' });
  await openSearch(user);
  submitQueries('boiler');

  fireEvent.press(await screen.findByText('boiler'));

  await waitForResults(['Boiler service']);
});

test('one recent search can be removed', async () => {
  await openSearch(await createUser());
  submitQueries('pasta', 'boiler');

  await pressSearchControl('Remove pasta from recent searches');

  expect(await listRecentSearches()).toEqual(['boiler']);
});

test('Clear all removes every recent search', async () => {
  await openSearch(await createUser());
  submitQueries('pasta', 'boiler');

  await pressSearchControl('Clear all');

  expect(await listRecentSearches()).toEqual([]);
});

test('recent searches survive a restart', async () => {
  const app = await openSearch(await createUser());
  submitQueries('pasta');
  await waitUntilStored(app, 'pasta');

  await app.restart();
  await openTab('Search');

  expect(await listRecentSearches()).toEqual(['pasta']);
});

test('signing out clears the recent searches', async () => {
  const user = await createUser();
  await openSearch(user);
  submitQueries('pasta');

  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await signInByEmail(user.email);
  await openTab('Search');

  expect(await listRecentSearches()).toEqual([]);
});
