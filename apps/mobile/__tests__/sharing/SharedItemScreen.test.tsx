import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createShareLink } from '../../../../test/support/sharing';
import { createUser, pressButton, renderApp } from '../support';

const NOTE = { title: 'Packing', body: 'Passport and charger' };
const LINK = {
  title: 'Web page',
  url: `${process.env.TEST_SERVER_URL}/item/${randomUUID()}`,
};
const PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const PHOTO = {
  title: 'Front door',
  file: {
    name: 'door.png',
    mimeType: 'image/png',
    content: Buffer.from(PIXEL_PNG, 'base64'),
  },
};

let sharer, recipient;

beforeEach(async () => {
  sharer = await createUser();
  recipient = await createUser();
});

const shareItem = async fields =>
  createShareLink(sharer, await sharer.createItem(fields));
const openLink = (user, link) => renderApp({ user, initialUrl: link.url });

test('a recipient without access sees the preview', async () => {
  await openLink(recipient, await shareItem(NOTE));

  expect(await screen.findByText('Shared with you')).toBeVisible();
  expect(screen.getByText(NOTE.body)).toBeVisible();
});

test('a user with access gets the item itself', async () => {
  await openLink(sharer, await shareItem(NOTE));

  expect(await screen.findByLabelText('More options')).toBeVisible();
});

test.each([
  ['note', NOTE, { body: NOTE.body }],
  ['link', LINK, { url: LINK.url }],
  ['photo', PHOTO, { fileMimeType: 'image/jpeg' }],
])(
  'Save to my Tuckaway copies a shared %s',
  async (_kind, fields, expectedFields) => {
    await openLink(recipient, await shareItem(fields));

    await pressButton('Save to my Tuckaway');

    await waitFor(async () =>
      expect(await recipient.listItems()).toHaveLength(1),
    );
    const [copy] = await recipient.listItems();
    expect(await recipient.getItem(copy.id)).toMatchObject({
      title: fields.title,
      ...expectedFields,
    });
  },
);

test('after saving, a button leads to the copy', async () => {
  await openLink(recipient, await shareItem(NOTE));
  await pressButton('Save to my Tuckaway');

  await pressButton('See my saves');

  expect(await screen.findByLabelText(`Like ${NOTE.title}`)).toBeVisible();
});

test('Open original opens the source', async () => {
  const app = await openLink(recipient, await shareItem(LINK));

  await pressButton('Open original');

  expect(app.services.inAppBrowser.openedUrls).toEqual([LINK.url]);
});

test('a link to a deleted item says "No longer available"', async () => {
  const link = await shareItem(NOTE);
  await sharer.api.delete(`/v1/items/${link.itemId}`);

  await openLink(recipient, link);

  expect(await screen.findByText('No longer available')).toBeVisible();
});
