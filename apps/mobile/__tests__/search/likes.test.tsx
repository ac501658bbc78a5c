import { screen, within } from '@testing-library/react-native';
import HomeScreen from '../../src/screens/home/HomeScreen';
import { faults } from '../support';
import {
  createPastaLibrary,
  NOTE_TITLE,
  TIKTOK_TITLE,
} from './createPastaLibrary';
import {
  enterQuery,
  openSearch,
  openTab,
  pressSearchControl,
  waitForResults,
} from './searchScreen';

/** The server never learns of a like, so every update on screen is the app's own. */
async function searchWithoutSavingLikes(user, query) {
  const app = await openSearch(user);
  app.network.intercept(
    ({ method }) => method === 'PATCH' && faults.withholdReply,
  );
  enterQuery(query);
}

test('liking a result raises the Liked count at once', async () => {
  const { user } = await createPastaLibrary();
  await searchWithoutSavingLikes(user, 'pasta');

  await pressSearchControl(`Like ${NOTE_TITLE}`);

  expect(screen.getByLabelText('Liked, 2 results')).toBeOnTheScreen();
});

test('liking a result shows on Home at once', async () => {
  const { user } = await createPastaLibrary();
  await searchWithoutSavingLikes(user, 'pasta');

  await pressSearchControl(`Like ${NOTE_TITLE}`);
  await openTab('Home');

  const home = within(screen.UNSAFE_getByType(HomeScreen));
  expect(await home.findByLabelText(`Unlike ${NOTE_TITLE}`)).toBeOnTheScreen();
});

test('unliking under the Liked filter removes the result from the list and the counts', async () => {
  const { user, note } = await createPastaLibrary();
  await user.api.patch(`/v1/items/${note.id}`, { liked: true });
  await searchWithoutSavingLikes(user, 'liked pasta');

  await pressSearchControl(`Unlike ${NOTE_TITLE}`);

  expect(screen.getByText('1 result')).toBeOnTheScreen();
  await waitForResults([TIKTOK_TITLE]);
  await pressSearchControl('Source');
  expect(await screen.findByLabelText('Notes, 0 results')).toBeOnTheScreen();
});
