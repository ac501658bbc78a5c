import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import SearchScreen from '../../src/screens/search/SearchScreen';
import { renderApp } from '../support';

const LIKE_LABEL_PREFIX = /^(Like|Unlike) /;

/** Home stays mounted behind Search, with the same rows. */
export function getSearchScreen() {
  return within(screen.UNSAFE_getByType(SearchScreen));
}

export async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function openSearch(user) {
  const app = await renderApp({ user });
  await openTab('Search');
  await screen.findByText('Try searching for');
  return app;
}

export function getSearchField() {
  return screen.getByLabelText('Search your saves');
}

export function enterQuery(text) {
  fireEvent.changeText(getSearchField(), text);
}

export async function pressSearchControl(label) {
  fireEvent.press(await getSearchScreen().findByLabelText(label));
}

export async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export function listResultTitles() {
  return getSearchScreen()
    .queryAllByLabelText(LIKE_LABEL_PREFIX)
    .map(button =>
      button.props.accessibilityLabel.replace(LIKE_LABEL_PREFIX, ''),
    );
}

/** Ignores order: FlashList positions recycled rows without reordering them in the tree. */
export function waitForResults(titles) {
  return waitFor(() =>
    expect(listResultTitles().sort()).toEqual([...titles].sort()),
  );
}
