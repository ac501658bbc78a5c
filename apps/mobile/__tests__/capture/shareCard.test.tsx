import { screen } from '@testing-library/react-native';
import { createSharedSpace } from '../../../../test/support/sharing';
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
  exhaustQuota,
  saveShare,
  selectSpace,
  waitForItems,
  waitForReturnToSender,
} from './support';

let user, app;

beforeEach(async () => {
  user = await createUser();
  app = await renderApp({ user });
});

function deliverShare(share) {
  app.services.incomingShares.deliverShare(share);
}

function findOutcome(name) {
  return screen.findByRole('heading', { name });
}

test('the card previews a link', async () => {
  deliverShare({
    text: 'https://www.travel.example/p/1',
    subject: 'Porto in two days',
  });

  expect(await screen.findByText('Porto in two days')).toBeOnTheScreen();
  expect(screen.getByText('travel.example')).toBeOnTheScreen();
});

test('the card defaults to the Personal Space', async () => {
  deliverShare({ text: 'https://www.travel.example/p/1' });

  expect(
    await screen.findByRole('button', { name: 'Space: Personal' }),
  ).toBeOnTheScreen();
});

test('Save confirms and returns to the sending app', async () => {
  await saveShare(app, { text: 'Buy lentils' });

  expect(await findOutcome('Saved')).toBeOnTheScreen();
  await waitForReturnToSender(app);
});

test('closing the card saves nothing and returns to the sending app', async () => {
  deliverShare({ text: 'Buy lentils' });

  await pressButton('Close');

  await waitForReturnToSender(app);
  expect(app.network.requests.filter(isSaveRequest)).toEqual([]);
});

test('text with a link inside becomes that link, found by its words', async () => {
  await saveShare(app, {
    text: 'Le pain maison : nos conseils https://news.example/pain.',
  });
  await waitForItems(user, 1);

  const { data } = await user.api.get('/v1/search?q=conseils');

  expect(data.results).toMatchObject([
    { item: { kind: 'link', url: 'https://news.example/pain' } },
  ]);
});

test('each shared photo is saved with the caption', async () => {
  const files = [
    await addPhoto(app, 'IMG_1.jpg', 'red'),
    await addPhoto(app, 'IMG_2.jpg', 'blue'),
  ];
  deliverShare({ files, text: 'Hallway lamps' });
  await screen.findByText('2 photos');

  await pressButton('Save');

  const expectedItem = { kind: 'image', body: 'Hallway lamps' };
  expect(await waitForItems(user, 2)).toMatchObject([
    expectedItem,
    expectedItem,
  ]);
});

test('a share goes to the chosen Space', async () => {
  const space = await createSharedSpace(user);
  deliverShare({ text: 'Read chapter 3' });

  await selectSpace(space.name);
  await pressButton('Save');

  expect(await waitForItems(user, 1)).toMatchObject([{ spaceId: space.id }]);
});

test("a refused share is kept, with the server's reason", async () => {
  const refusal = faults.respondWithError('not_found', 'That Space is gone.');
  app.network.intercept(request => isSaveRequest(request) && refusal);

  await saveShare(app, { text: 'Read chapter 3' });

  expect(await findOutcome('Kept on this phone')).toBeOnTheScreen();
  await pressButton('Done');
  await waitForReturnToSender(app);
  expect(screen.getByText('That Space is gone.')).toBeOnTheScreen();
});

test('"Saved" is not shown for a file that could not be copied', async () => {
  const missingFile = { ...addTextFile(app, 'lease.txt'), uri: 'file:///gone' };

  await saveShare(app, { files: [missingFile] });

  expect(await screen.findByText(/^Couldn't store this/)).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a file over the limit is named, with nothing to save', async () => {
  deliverShare({ rejectedFiles: [{ name: 'film.mov', reason: 'tooLarge' }] });

  expect(
    await screen.findByText('“film.mov” is over the limit of 50 MB.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a link that was saved before is "Already saved"', async () => {
  await user.createItem({ url: 'https://blog.example/post' });

  await saveShare(app, { text: 'https://blog.example/post?utm_source=chat' });

  expect(await findOutcome('Already saved')).toBeOnTheScreen();
});

test('a server that does not answer does not hold the user in the card', async () => {
  app.network.intercept(
    request => isSaveRequest(request) && faults.withholdReply,
  );

  await saveShare(app, { text: 'Buy lentils' });

  await waitForReturnToSender(app);
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test('a share saved offline arrives after reconnecting', async () => {
  await screen.findByText('Save your first thing');
  app.network.disconnect();
  await saveShare(app, { text: 'Buy lentils' });
  await screen.findByText(/open Tuckaway with a connection/);

  app.network.connect();

  expect(await waitForItems(user, 1)).toMatchObject([{ body: 'Buy lentils' }]);
});

test('shares in a row are shown one by one, and the sender returns after the last', async () => {
  deliverShare({ text: 'First thought' });
  deliverShare({ text: 'Second thought' });
  await screen.findByText('1 more share after this');

  await pressButton('Save');
  await screen.findByText('Second thought');
  expect(app.services.incomingShares.getReturnCount()).toBe(0);
  await pressButton('Save');

  await waitForReturnToSender(app);
  await waitForItems(user, 2);
});

test('a share past the quota leads to Upgrade, and is saved on Pro', async () => {
  await exhaustQuota(user);
  await screen.findByText('40 / 40 saves this month');
  deliverShare({ text: 'One more idea' });

  await pressButton('Keep for later');
  await pressButton('Upgrade to Pro');
  await screen.findByRole('heading', { name: 'Upgrade' });
  await createUser({ email: user.email, plan: 'pro' });

  expect(await waitForItems(user, 1)).toMatchObject([
    { body: 'One more idea' },
  ]);
});
