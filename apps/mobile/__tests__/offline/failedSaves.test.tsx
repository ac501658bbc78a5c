import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { saveItem } from '../../src/offline/saveItem';
import { exhaustQuota } from '../capture/support';
import {
  createUser,
  faults,
  isSaveRequest,
  pressButton,
  renderApp,
  saveNote,
  waitForServerTitles,
  waitUntilRemoved,
} from '../support';

const SERVER_ERROR = faults.respondWithError(
  'internal_error',
  'The server failed.',
);

let user, app;

beforeEach(async () => {
  user = await createUser();
  app = await renderApp({ user });
});

function interceptSave(title, fault) {
  app.network.intercept(
    request => isSaveRequest(request) && request.body.includes(title) && fault,
  );
}

async function queueSaveOverQuota() {
  app.network.disconnect();
  await exhaustQuota(user);
  const itemId = await saveNote(app, 'One too many');
  app.network.connect();
  await screen.findByText(/^Monthly limit reached/);
  return itemId;
}

test('a save that always gets a 500 does not block later saves', async () => {
  app.network.disconnect();
  for (const title of ['Note A', 'Note B', 'Note C'])
    await saveNote(app, title);
  interceptSave('Note A', SERVER_ERROR);

  app.network.connect();

  await waitForServerTitles(user, ['Note C', 'Note B']);
});

test('a save that always gets a 500 stays visible with its reason and actions', async () => {
  interceptSave('Note A', SERVER_ERROR);

  await saveNote(app, 'Note A');

  expect(await screen.findByText('The server failed.')).toBeOnTheScreen();
  expect(screen.getByText('Note A')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove' })).toBeOnTheScreen();
});

test('a save whose connection always drops does not block later saves', async () => {
  interceptSave('Note A', faults.dropRequest);

  await saveNote(app, 'Note A');
  await saveNote(app, 'Note B');

  await waitForServerTitles(user, ['Note B']);
});

test('a save that failed with a 500 is sent again when the app returns to the foreground', async () => {
  interceptSave('Note A', SERVER_ERROR);
  await saveNote(app, 'Note A');
  await screen.findByText('The server failed.');
  app.network.intercept(null);

  app.setAppState('background');
  app.setAppState('active');

  await waitForServerTitles(user, ['Note A']);
});

test('Retry sends a refused save again', async () => {
  interceptSave('Note A', faults.respondWithError('forbidden', 'Not allowed.'));
  await saveNote(app, 'Note A');
  await screen.findByText('Not allowed.');
  app.network.intercept(null);

  await pressButton('Retry');

  await waitForServerTitles(user, ['Note A']);
});

test('a refused save keeps its reason after a restart', async () => {
  interceptSave('Note A', faults.respondWithError('forbidden', 'Not allowed.'));
  await saveNote(app, 'Note A');
  await screen.findByText('Not allowed.');
  app.network.disconnect();

  await app.restart();

  expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
});

test('Remove discards a refused save for good', async () => {
  await saveNote(app, 'Note A', { spaceId: randomUUID() });

  await pressButton('Remove');
  await waitUntilRemoved('Note A');
  await app.restart();

  await saveNote(app, 'Note B');
  await waitForServerTitles(user, ['Note B']);
  expect(app.storage.getAllValues().join('')).not.toContain('Note A');
});

test('Remove on Item detail returns to the list', async () => {
  await saveNote(app, 'Note A', { spaceId: randomUUID() });
  fireEvent.press(await screen.findByText('Note A'));

  await pressButton('Remove');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a save whose file has disappeared says so', async () => {
  app.network.disconnect();
  const file = app.services.files.addFile({
    name: 'a.txt',
    mimeType: 'text/plain',
    content: 'Text',
  });
  const itemId = await app.dispatch(
    saveItem({ kind: 'document', savedVia: 'manual', file }),
  );
  await app.services.files.deleteQueuedFile(itemId);

  app.network.connect();

  expect(
    await screen.findByText('The file is no longer on this phone.'),
  ).toBeOnTheScreen();
});

test('a save refused for the quota leads to Upgrade', async () => {
  await queueSaveOverQuota();

  fireEvent.press(screen.getAllByRole('button', { name: 'Upgrade' }).at(-1));

  expect(
    await screen.findByRole('heading', { name: /Upgrade/ }),
  ).toBeOnTheScreen();
});

test('a save refused for the quota is sent by itself after an upgrade', async () => {
  const itemId = await queueSaveOverQuota();
  await screen.findByText(/40 \/ 40/);

  app.setAppState('background');
  await createUser({ email: user.email, plan: 'pro' });
  app.setAppState('active');

  await waitUntilRemoved(/Not saved|Queued/);
  expect(await user.getItem(itemId)).toMatchObject({ title: 'One too many' });
});

test('a save refused for the quota while the usage showed room is sent again in the foreground', async () => {
  interceptSave(
    'Note A',
    faults.respondWithError('save_limit_reached', 'No saves left.'),
  );
  await saveNote(app, 'Note A');
  await screen.findByText('No saves left.');
  app.network.intercept(null);

  app.setAppState('background');
  app.setAppState('active');

  await waitForServerTitles(user, ['Note A']);
});

test('a save is rejected at once when the quota is known to be used up', async () => {
  await queueSaveOverQuota();
  await screen.findByText(/40 \/ 40/);

  await expect(saveNote(app, 'Another')).rejects.toMatchObject({
    code: 'save_limit_reached',
  });
});
