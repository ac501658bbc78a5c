import { once } from 'node:events';
import { screen } from '@testing-library/react-native';
import { saveItem } from '../../src/offline/saveItem';
import { signOut } from '../../src/session/sessionActions';
import { addTextFile } from '../capture/support';
import {
  createUser,
  isSaveRequest,
  listServerTitles,
  renderApp,
  saveNote,
  signInByEmail,
  waitForServerTitles,
  waitUntilStored,
} from '../support';

let user, app;

beforeEach(async () => {
  user = await createUser();
  await user.createItem({ body: 'Private note' });
  app = await renderApp({ user });
  await waitUntilStored(app, 'Private note');
});

async function signOutWithQueuedNote() {
  app.network.disconnect();
  await saveNote(app, 'Queued note');
  await app.dispatch(signOut());
  app.network.connect();
}

test('a 401 leads to Welcome and removes the token', async () => {
  await user.api.delete('/v1/auth/session');

  await app.restart();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(screen.getByText('Continue with email')).toBeOnTheScreen();
  expect(await app.services.tokenStorage.readToken()).toBeNull();
});

test('a queued save survives a 401 and is sent after the next sign-in', async () => {
  app.network.disconnect();
  await saveNote(app, 'Queued note');
  await user.api.delete('/v1/auth/session');
  app.network.connect();

  await signInByEmail(user.email);

  const signedInUser = await createUser({ email: user.email });
  await waitForServerTitles(signedInUser, ['Queued note', 'Private note']);
});

test("one account's queued save is neither shown to nor sent as another", async () => {
  const otherUser = await createUser();
  await signOutWithQueuedNote();

  await signInByEmail(otherUser.email);
  await saveNote(app, 'Other note');

  await waitForServerTitles(otherUser, ['Other note']);
  expect(screen.queryByText(/Queued note|Private note/)).toBeNull();
  expect(await listServerTitles(user)).toEqual(['Private note']);
});

test('a save queued before sign-out is sent when its account signs in again', async () => {
  await signOutWithQueuedNote();

  await signInByEmail(user.email);

  await waitForServerTitles(user, ['Queued note', 'Private note']);
});

test("the cache is discarded when the keychain holds another account's token", async () => {
  const otherUser = await createUser();
  await app.services.tokenStorage.writeToken(otherUser.token);

  await app.restart();

  expect(app.getState().itemCache.summaries).toEqual({});
});

test('sign-out removes the cached data from disk', async () => {
  await app.dispatch(signOut());

  expect(app.storage.getAllValues().join('')).not.toMatch(
    new RegExp(`Private note|${user.email}`),
  );
});

test('sign-out stops an upload, which starts again after the next sign-in', async () => {
  const stalledUpload = new Promise(resolve => {
    const stallRequest = (_request, response) => resolve(response);
    app.network.intercept(request => isSaveRequest(request) && stallRequest);
  });
  const file = addTextFile(app, 'packing.txt');
  await app.dispatch(saveItem({ kind: 'document', savedVia: 'manual', file }));
  const uploadClosed = once(await stalledUpload, 'close');
  app.network.intercept(null);

  await app.dispatch(signOut());
  await uploadClosed;
  await signInByEmail(user.email);

  const signedInUser = await createUser({ email: user.email });
  await waitForServerTitles(signedInUser, ['packing.txt', 'Private note']);
});

test('sign-out ends the session on the server', async () => {
  await app.dispatch(signOut());

  expect((await user.api.get('/v1/me')).status).toBe(401);
});
