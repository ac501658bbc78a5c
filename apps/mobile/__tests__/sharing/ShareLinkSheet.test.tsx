import { screen, waitFor } from '@testing-library/react-native';
import { createShareLink } from '../../../../test/support/sharing';
import { openNewItem } from '../screens/support/interactions';
import { faults, pressButton, waitUntilRemoved } from '../support';

let user, item, app;

beforeEach(async () => {
  ({ user, item, app } = await openNewItem({
    title: 'Packing',
    body: '- Passport\n- Charger',
  }));
});

async function listLinkUrls() {
  const { data } = await user.api.get(`/v1/items/${item.id}/share-links`);
  return data.shareLinks.map(link => link.url);
}

test("the sheet shows the recipient's preview before any link exists", async () => {
  await pressButton('Share link');

  expect(await screen.findByText('Passport\nCharger')).toBeOnTheScreen();
  expect(await listLinkUrls()).toEqual([]);
});

test('Share passes a new link to the system share sheet', async () => {
  const { sharedLinks } = app.services.shareSheet;

  await pressButton('Share link');
  await pressButton('Share');

  await waitFor(() => expect(sharedLinks).toHaveLength(1));
  const [url] = await listLinkUrls();
  expect(sharedLinks).toEqual([{ url, title: 'Packing' }]);
});

test('Copy reuses the live link', async () => {
  const { url } = await createShareLink(user, item);

  await pressButton('Share link');
  await pressButton('Copy');

  await screen.findByText('Copied');
  expect(await app.services.clipboard.readText()).toBe(url);
});

test('an item shared from another device is marked as shared', async () => {
  await createShareLink(user, item);

  expect(await screen.findByText('Shared with a link')).toBeVisible();
});

test('revoking removes the link and its mark', async () => {
  await createShareLink(user, item);

  await pressButton('Manage');
  await pressButton('Revoke');
  await pressButton('Revoke link');

  await screen.findByText('Link revoked');
  await waitUntilRemoved('Shared with a link');
  expect(await listLinkUrls()).toEqual([]);
});

test('a failure to create the link is shown in the sheet', async () => {
  app.network.intercept(
    ({ method }) =>
      method === 'POST' &&
      faults.respondWithError('rate_limited', 'Too many tries.'),
  );

  await pressButton('Share link');
  await pressButton('Share');

  expect(await screen.findByText('Too many tries.')).toBeOnTheScreen();
});
