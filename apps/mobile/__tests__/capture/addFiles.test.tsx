import { screen } from '@testing-library/react-native';
import { MAX_FILE_BYTES } from '@tuckaway/contract';
import {
  createUser,
  faults,
  isSaveRequest,
  pressButton,
  renderApp,
} from '../support';
import {
  addPhoto,
  addTextFile,
  openAddOption,
  readItemFile,
  waitForItems,
} from './support';

let user, app;

beforeEach(async () => {
  user = await createUser();
  app = await renderApp({ user });
});

async function openDeniedLibrary() {
  app.services.photoLibrary.setSelection({ status: 'denied' });
  await openAddOption('Photo', 'Library');
  await screen.findByText(/can't see your photos/);
}

test('each photo picked from the library becomes an item', async () => {
  const files = [
    await addPhoto(app, 'IMG_1.jpg', 'red'),
    await addPhoto(app, 'IMG_2.jpg', 'blue'),
  ];
  app.services.photoLibrary.setSelection({ status: 'picked', files });

  await openAddOption('Photo', 'Library');

  const items = await waitForItems(user, 2);
  expect(items.map(item => item.fileName).sort()).toEqual([
    'IMG_1.jpg',
    'IMG_2.jpg',
  ]);
  expect(items).toMatchObject([{ kind: 'image' }, { kind: 'image' }]);
});

test('a document arrives with its content', async () => {
  app.services.documentPicker.setSelection([
    addTextFile(app, 'lease.txt', 'Rent is due monthly.'),
  ]);

  await openAddOption('Document');

  const [item] = await waitForItems(user, 1);
  expect(await readItemFile(user, item)).toBe('Rent is due monthly.');
});

test('running uploads show their progress', async () => {
  app.network.intercept(
    request => isSaveRequest(request) && faults.withholdReply,
  );
  app.services.documentPicker.setSelection([
    addTextFile(app, 'a.txt'),
    addTextFile(app, 'b.txt'),
  ]);

  await openAddOption('Document');

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading 2 files' }),
  ).toBeOnTheScreen();
});

test('a file over the limit is refused by name, and the others are saved', async () => {
  app.services.documentPicker.setSelection([
    { ...addTextFile(app, 'archive.txt'), size: MAX_FILE_BYTES + 1 },
    addTextFile(app, 'lease.txt'),
  ]);

  await openAddOption('Document');

  expect(
    await screen.findByText(/“archive.txt” is over the limit of 50 MB/),
  ).toBeOnTheScreen();
  expect(await waitForItems(user, 1)).toMatchObject([
    { fileName: 'lease.txt' },
  ]);
});

test('a file that cannot be stored on the phone is reported', async () => {
  const missingFile = { ...addTextFile(app, 'lease.txt'), uri: 'file:///gone' };
  app.services.documentPicker.setSelection([missingFile]);

  await openAddOption('Document');

  expect(await screen.findByText(/^Couldn't store this/)).toBeOnTheScreen();
});

test("the server's reason for refusing a file is shown", async () => {
  app.services.documentPicker.setSelection([addTextFile(app, 'empty.txt', '')]);

  await openAddOption('Document');

  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
});

test('a denied photo permission leads to the system settings', async () => {
  await openDeniedLibrary();

  await pressButton('Open settings');

  expect(app.services.systemSettings.getOpenCount()).toBe(1);
});

test('a denied photo permission leaves Document working', async () => {
  app.services.documentPicker.setSelection([addTextFile(app, 'lease.txt')]);
  await openDeniedLibrary();

  await pressButton('Document');

  expect(await waitForItems(user, 1)).toMatchObject([{ kind: 'document' }]);
});
