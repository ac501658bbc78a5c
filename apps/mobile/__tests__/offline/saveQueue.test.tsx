import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MAX_FILE_BYTES } from '@tuckaway/contract';
import { Image } from 'expo-image';
import { deleteItem } from '../../src/items/itemActions';
import { saveItem } from '../../src/offline/saveItem';
import {
  createUser,
  faults,
  isSaveRequest,
  pressButton,
  renderApp,
  saveNote,
  waitForServerTitles,
  waitUntilStored,
} from '../support';

const DOCUMENT = {
  name: 'packing.txt',
  mimeType: 'text/plain',
  content: 'Passport and charger',
};

let user, app;

beforeEach(async () => {
  user = await createUser();
  app = await renderApp({ user });
});

function saveDocument(fileFields = {}) {
  const file = { ...app.services.files.addFile(DOCUMENT), ...fileFields };
  return app.dispatch(saveItem({ kind: 'document', savedVia: 'manual', file }));
}

function saveLink(url) {
  return app.dispatch(saveItem({ kind: 'link', savedVia: 'manual', url }));
}

test('queued saves are sent in order after a restart', async () => {
  app.network.disconnect();
  for (const title of ['First', 'Second', 'Third']) await saveNote(app, title);
  await app.restart();
  await screen.findByText(/^Offline/);
  app.network.requests.length = 0;

  app.network.connect();

  await waitForServerTitles(user, ['Third', 'Second', 'First']);
  const sentTitles = app.network.requests
    .filter(isSaveRequest)
    .map(({ body }) => JSON.parse(body).title);
  expect([...new Set(sentTitles)]).toEqual(['First', 'Second', 'Third']);
});

test('a file queued offline arrives with its content after a restart', async () => {
  app.network.disconnect();
  const itemId = await saveDocument();
  await app.restart();

  app.network.connect();

  await waitForServerTitles(user, [DOCUMENT.name]);
  expect((await user.api.get(`/v1/items/${itemId}/file`)).data).toBe(
    DOCUMENT.content,
  );
});

test('the copy of a queued file is deleted once the server has it', async () => {
  const itemId = await saveDocument();

  await waitForServerTitles(user, [DOCUMENT.name]);

  await waitFor(() =>
    expect(app.services.files.getQueuedFileUri(itemId)).toBeNull(),
  );
});

test('an upload shows its progress', async () => {
  app.network.intercept(
    request => isSaveRequest(request) && faults.withholdReply,
  );

  await saveDocument();

  expect(
    await screen.findByRole('progressbar', {
      name: 'Uploading',
      value: { now: 100 },
    }),
  ).toBeOnTheScreen();
});

test('a queued photo shows its local copy as the thumbnail', async () => {
  app.network.disconnect();
  const { files } = app.services;
  const file = files.addFile({
    name: 'lamp.jpg',
    mimeType: 'image/jpeg',
    content: 'Pixels',
  });

  const itemId = await app.dispatch(
    saveItem({ kind: 'image', savedVia: 'manual', file }),
  );

  await screen.findByText('Queued');
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: files.getQueuedFileUri(itemId),
  });
});

test('a queued note can be opened', async () => {
  app.network.disconnect();
  await saveNote(app, 'Gift ideas', { body: 'A red kite' });

  fireEvent.press(await screen.findByText('Gift ideas'));

  expect(await screen.findByText('A red kite')).toBeOnTheScreen();
});

test('a duplicate says "Already saved" and leaves one row', async () => {
  await user.createItem({ file: DOCUMENT });

  await saveDocument();

  await screen.findByText('Already saved');
  expect(screen.getAllByText(DOCUMENT.name)).toHaveLength(1);
});

test('a like on a queued duplicate goes to the existing item', async () => {
  app.network.disconnect();
  const existingItem = await user.createItem({ file: DOCUMENT });
  await saveDocument();
  await pressButton(`Like ${DOCUMENT.name}`);

  app.network.connect();

  await waitFor(async () =>
    expect(await user.getItem(existingItem.id)).toMatchObject({ liked: true }),
  );
});

test('deleting a queued duplicate keeps the existing item', async () => {
  await user.createItem({ file: DOCUMENT });
  app.network.disconnect();
  await app.dispatch(deleteItem({ id: await saveDocument() }));
  await waitUntilStored(app, '"type":"delete"');
  await app.restart();

  app.network.connect();
  await saveNote(app, 'A later note');

  await waitForServerTitles(user, ['A later note', DOCUMENT.name]);
});

test('a save with a given id is queued only once', async () => {
  app.network.disconnect();
  const id = randomUUID();

  await saveNote(app, 'Shared note', { id });
  await saveNote(app, 'Shared note', { id });

  expect(await screen.findAllByText('Queued')).toHaveLength(1);
});

test('text that is not a link is rejected before it is queued', async () => {
  await expect(saveLink('not a link')).rejects.toThrow('Enter a web address');
});

test('a file over the limit is rejected before it is queued', async () => {
  await expect(saveDocument({ size: MAX_FILE_BYTES + 1 })).rejects.toThrow(
    'up to 50 MB',
  );
});

test('a save is rejected when it cannot be written to disk', async () => {
  app.storage.unwritableDatabase = 'outbox';

  await expect(saveNote(app, 'No room')).rejects.toThrow('Free up some space');
});

test('a save that cannot be written to disk leaves no copy of its file', async () => {
  const id = randomUUID();
  const file = app.services.files.addFile(DOCUMENT);
  app.storage.unwritableDatabase = 'outbox';

  await expect(
    app.dispatch(saveItem({ id, kind: 'document', savedVia: 'share', file })),
  ).rejects.toThrow();

  expect(app.services.files.getQueuedFileUri(id)).toBeNull();
});
