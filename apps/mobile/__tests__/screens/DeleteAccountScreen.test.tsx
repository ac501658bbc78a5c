import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSharedSpace } from '../../../../test/support/sharing';
import { writeNote } from '../capture/support';
import {
  createUser,
  faults,
  isSaveRequest,
  pressButton,
  renderApp,
  saveNote,
  signInByEmail,
  waitUntilStored,
} from '../support';
import { enterText, pressControl } from './support/interactions';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';

let user;

beforeEach(async () => {
  user = await createUser();
});

async function openDeleteAccount() {
  await pressControl('Settings', 'tab');
  await pressButton('Delete account');
}

async function submitDeletion() {
  await openDeleteAccount();
  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressButton('Delete my account');
}

async function deleteAccount() {
  await submitDeletion();
  await screen.findByText('Your account was deleted.');
}

test.each([
  ['', true],
  ['DELET', true],
  ['DELETE', false],
  ['delete ', false],
])('with the text %j, the button is disabled: %s', async (text, disabled) => {
  await renderApp({ user });
  await openDeleteAccount();

  await enterText(CONFIRMATION_LABEL, text);

  expect(
    screen.getByRole('button', { name: 'Delete my account', disabled }),
  ).toBeOnTheScreen();
});

test('the screen says what happens to each owned Space', async () => {
  await createSharedSpace(user, await createUser());
  await user.api.post('/v1/spaces', { name: 'Gifts' });
  await renderApp({ user });

  await openDeleteAccount();

  expect(
    await screen.findByText(/“Flat” goes to the editor who joined first/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/“Gifts” has no editors, so it is deleted/),
  ).toBeOnTheScreen();
});

test('the subscription warning leads to the plan', async () => {
  await renderApp({ user });
  await openDeleteAccount();

  await pressButton(/Cancel Pro separately/);

  expect(
    await screen.findByRole('heading', { name: 'Plan and usage' }),
  ).toBeOnTheScreen();
});

test("the subscription warning names only this phone's store", async () => {
  await renderApp({ user });

  await openDeleteAccount();

  expect(await screen.findByText(/cancel in the App Store,/)).toBeOnTheScreen();
});

test('the screen offers an export', async () => {
  await renderApp({ user });
  await openDeleteAccount();

  await pressButton(/Export first/);

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

test('deleting ends the session and leads to Welcome', async () => {
  const app = await renderApp({ user });

  await deleteAccount();

  expect(screen.getByText('Continue with email')).toBeOnTheScreen();
  expect(await app.services.tokenStorage.readToken()).toBeNull();
  expect((await user.api.get('/v1/me')).status).toBe(401);
});

test('a failed request shows its reason and keeps the user signed in', async () => {
  const app = await renderApp({ user });
  app.network.intercept(
    ({ method }) =>
      method === 'DELETE' &&
      faults.respondWithError('internal_error', 'Try again later.'),
  );

  await submitDeletion();

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
  expect(await app.services.tokenStorage.readToken()).toBe(user.token);
});

test('the phone forgets the cache, the queue and the draft', async () => {
  await user.saveItem({ body: 'Cached note' });
  const app = await renderApp({ user });
  app.network.intercept(
    request => isSaveRequest(request) && faults.withholdReply,
  );
  await saveNote(app, 'Queued note');
  await writeNote({ body: 'Drafted note' });
  const texts = ['Cached note', 'Queued note', 'Drafted note', user.id];
  for (const text of texts) await waitUntilStored(app, text);
  await app.restart();

  await deleteAccount();

  await waitFor(() =>
    expect(app.storage.getAllValues().join('')).not.toMatch(
      new RegExp(texts.join('|')),
    ),
  );
});

test('the phone forgets the queue although the reply is lost', async () => {
  const app = await renderApp({ user });
  app.network.intercept(request => {
    if (request.method === 'DELETE') return faults.dropReply;
    return isSaveRequest(request) && faults.withholdReply;
  });
  await saveNote(app, 'Queued note');
  await waitUntilStored(app, 'Queued note');

  await deleteAccount();

  await waitFor(() =>
    expect(app.storage.getAllValues().join('')).not.toContain('Queued note'),
  );
});

test('an ended session is not mistaken for a deleted account', async () => {
  const app = await renderApp({ user });
  await openDeleteAccount();
  await enterText(CONFIRMATION_LABEL, 'DELETE');
  const button = screen.getByRole('button', { name: 'Delete my account' });

  app.network.intercept(() =>
    faults.respondWithError('unauthenticated', 'Sign in to continue.'),
  );
  fireEvent.press(button);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('the phone forgets a queued file', async () => {
  const app = await renderApp({ user });
  const { files } = app.services;
  app.network.intercept(
    request => isSaveRequest(request) && faults.withholdReply,
  );
  const file = files.addFile({
    name: 'lease.txt',
    mimeType: 'text/plain',
    content: 'Rent',
  });
  const itemId = await saveNote(app, 'Lease', { kind: 'document', file });
  expect(files.getQueuedFileUri(itemId)).not.toBeNull();

  await deleteAccount();

  await waitFor(() => expect(files.getQueuedFileUri(itemId)).toBeNull());
});

test("the share extension keeps only other accounts' unsent shares", async () => {
  const { shareExtension } = (await renderApp({ user })).services;
  await waitFor(() => expect(shareExtension.getAccount()).not.toBeNull());
  const otherShare = { id: randomUUID(), userId: randomUUID(), text: 'Theirs' };
  shareExtension.addPendingShare({
    id: randomUUID(),
    userId: user.id,
    text: 'Mine',
  });
  shareExtension.addPendingShare(otherShare);

  await deleteAccount();

  expect(await shareExtension.listPendingShares()).toEqual([otherShare]);
});

test('the same address signs up again as an empty account', async () => {
  await user.saveItem({ body: 'Earlier note' });
  await renderApp({ user });
  await deleteAccount();

  await signInByEmail(user.email);

  expect(await screen.findByText('0 / 40')).toBeOnTheScreen();
  expect(screen.queryByText('Earlier note')).toBeNull();
});
