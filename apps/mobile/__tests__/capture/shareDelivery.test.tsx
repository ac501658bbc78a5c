import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import {
  createUser,
  pressButton,
  renderApp,
  signInByEmail,
  waitUntilRemoved,
} from '../support';
import {
  addPhoto,
  addTextFile,
  readItemFile,
  saveShare,
  waitForItems,
  waitForReturnToSender,
} from './support';

const KEPT_NOTICE = 'Kept on this phone until you sign in.';

let user;

beforeEach(async () => {
  user = await createUser();
});

/** Shares are shown oldest first, so a new one is saved only when no other is waiting. */
async function saveNextShare(app) {
  await saveShare(app, { text: 'Next share' });
  await screen.findByRole('heading', { name: 'Saved' });
}

test('a share at launch and one while running give exactly two items', async () => {
  const app = await renderApp({
    user,
    beforeLaunch: ({ services }) =>
      services.incomingShares.deliverShare({ text: 'https://a.example/1' }),
  });
  await pressButton('Save');
  await waitForReturnToSender(app);

  await saveShare(app, { text: 'https://a.example/2' });

  expect(await waitForItems(user, 2)).toMatchObject([
    { url: 'https://a.example/1' },
    { url: 'https://a.example/2' },
  ]);
});

test('a file shared while signed out is saved after a restart and sign-in', async () => {
  const app = await renderApp();
  app.services.incomingShares.deliverShare({
    files: [addTextFile(app, 'lease.txt', 'Rent is due monthly.')],
  });
  await screen.findByText(KEPT_NOTICE);

  await app.restart();
  await signInByEmail(user.email);
  await pressButton('Save');

  const [item] = await waitForItems(user, 1);
  expect(await readItemFile(user, item)).toBe('Rent is due monthly.');
});

test('signing in from the card stays in the app after the save', async () => {
  const app = await renderApp();
  app.services.incomingShares.deliverShare({ text: 'Buy lentils' });
  await pressButton('Sign in');
  await waitUntilRemoved(KEPT_NOTICE);

  await signInByEmail(user.email);
  await pressButton('Save');
  await waitUntilRemoved('Save to Tuckaway');

  expect(await waitForItems(user, 1)).toMatchObject([{ body: 'Buy lentils' }]);
  expect(app.services.incomingShares.getReturnCount()).toBe(0);
});

test('Later returns to the sending app and keeps the share', async () => {
  const app = await renderApp();
  app.services.incomingShares.deliverShare({ text: 'Buy lentils' });

  await pressButton('Later');

  await waitForReturnToSender(app);
  await signInByEmail(user.email);
  expect(await screen.findByText('Buy lentils')).toBeOnTheScreen();
});

test('a share that cannot be written to disk is not called kept', async () => {
  const app = await renderApp();
  const missingFile = { ...addTextFile(app, 'lease.txt'), uri: 'file:///gone' };

  app.services.incomingShares.deliverShare({ files: [missingFile] });

  expect(await screen.findByText(/couldn't be kept/)).toBeOnTheScreen();
});

test('a discarded share does not come back after a restart', async () => {
  const app = await renderApp();
  app.services.incomingShares.deliverShare({ text: 'Buy lentils' });
  await pressButton('Discard');
  await waitForReturnToSender(app);

  await app.restart();
  await signInByEmail(user.email);
  await saveNextShare(app);

  expect(await waitForItems(user, 1)).toMatchObject([{ body: 'Next share' }]);
});

test('a saved share does not come back after a restart', async () => {
  const app = await renderApp({ user });
  await saveShare(app, { text: 'Buy lentils' });
  await waitForItems(user, 1);

  await app.restart();
  await saveNextShare(app);

  expect(await waitForItems(user, 2)).toMatchObject([
    { body: 'Buy lentils' },
    { body: 'Next share' },
  ]);
});

test('an image that the iOS extension wrote from the screenshot editor is saved as a photo', async () => {
  await renderApp({
    user,
    async beforeLaunch(app) {
      app.services.shareExtension.addPendingShare({
        id: randomUUID(),
        savedAt: new Date().toISOString(),
        file: await addPhoto(app, 'Image.jpeg'),
      });
    },
  });

  expect(await waitForItems(user, 1)).toMatchObject([
    { kind: 'image', source: 'photos', savedVia: 'share' },
  ]);
});
