import { expect, test } from 'vitest';
import { waitForHeading } from '../../../test/browser/support/locators';
import { useExtension } from '../../../test/extension/useExtension';
import { createSolidImage } from '../../../test/fixtures/images';
import { useTestServer } from '../../../test/support/useTestServer';

const server = useTestServer();
const extension = useExtension(server);

const IMAGE = await createSolidImage();

extension.site.get('/:name.png', (_request, response) =>
  response.type('png').send(IMAGE),
);

async function saveFromMenu(user, click) {
  await waitForHeading(await extension.clickContextMenu(click), 'Saved');
  const [{ id }] = await user.listItems();
  return user.waitUntilProcessed(id);
}

test('the link menu saves the link and not the open page', async () => {
  const user = await extension.pairNewUser();
  await extension.openPage();

  await saveFromMenu(user, {
    menuItemId: 'link',
    linkUrl: 'https://blog.example/post',
  });

  expect(await user.listItems()).toMatchObject([
    { url: 'https://blog.example/post' },
  ]);
});

test('the selection menu saves a note with the URL of its page', async () => {
  const user = await extension.pairNewUser();
  const tab = await extension.openPage();

  const item = await saveFromMenu(user, {
    menuItemId: 'selection',
    selectionText: 'Bake the pastry',
  });

  expect(item).toMatchObject({
    kind: 'note',
    source: 'extension',
    body: 'Bake the pastry',
    url: tab.url(),
  });
});

test('the image menu uploads an image that only the tab can read', async () => {
  const user = await extension.pairNewUser();
  // Grants activeTab, which a real menu click does and a dispatched one does not.
  await extension.clipPage();

  const item = await saveFromMenu(user, {
    menuItemId: 'image',
    srcUrl: extension.getSiteUrl('/caf%C3%A9.png'),
  });

  expect(item).toMatchObject({
    kind: 'image',
    fileName: 'café.png',
    fileSize: IMAGE.length,
  });
});

test('an image that the tab cannot read is downloaded by the server', async () => {
  const user = await extension.pairNewUser();
  await extension.clipPage();
  const srcUrl = extension.getSiteUrl('/photo.png', '127.0.0.1');

  const item = await saveFromMenu(user, { menuItemId: 'image', srcUrl });

  expect(item).toMatchObject({
    kind: 'link',
    url: srcUrl,
    fileSize: IMAGE.length,
  });
});

test.each([
  [
    'text selected in a form field',
    { menuItemId: 'selection', selectionText: 'secret', editable: true },
  ],
  [
    'a link that is not to a web page',
    { menuItemId: 'link', linkUrl: 'mailto:cook@site.example' },
  ],
])('%s is refused', async (_name, click) => {
  const user = await extension.pairNewUser();

  await waitForHeading(
    await extension.clickContextMenu(click),
    "This can't be saved",
  );

  expect(await user.listItems()).toEqual([]);
});

test.each(['link', 'image', 'selection'])(
  'the %s menu is registered',
  async menuItemId => {
    const update = extension.evaluateInWorker(
      id => chrome.contextMenus.update(id, {}),
      menuItemId,
    );

    await expect(update).resolves.toBeUndefined();
  },
);
