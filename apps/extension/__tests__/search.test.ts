import { DEFAULT_PAGE_SIZE } from '@tuckaway/contract';
import { expect, test } from 'vitest';
import {
  getButton,
  waitForHeading,
} from '../../../test/browser/support/locators';
import { useExtension } from '../../../test/extension/useExtension';
import { createSolidImage } from '../../../test/fixtures/images';
import { useTestServer } from '../../../test/support/useTestServer';

const server = useTestServer();
const extension = useExtension(server);

function listTitles(popup) {
  return popup.getByRole('main').getByRole('strong').allTextContents();
}

async function openSearchWithSaves() {
  const user = await extension.pairNewUser();
  const note = await user.saveProcessedItem({
    title: 'Pesto',
    body: 'Basil and pine nuts',
  });
  await user.api.patch(`/v1/items/${note.id}`, { liked: true });
  await user.saveProcessedItem({
    title: 'Ferry times',
    url: extension.getSiteUrl('/ferries'),
    pageText: 'Hourly',
  });
  const popup = await extension.pressSearchShortcut();
  await waitForHeading(popup, 'Recent');
  return popup;
}

test('the search shortcut does not save the open page', async () => {
  const user = await extension.pairNewUser();
  await extension.openPage();

  await waitForHeading(
    await extension.pressSearchShortcut(),
    'Nothing saved yet',
  );

  expect(await user.listItems()).toEqual([]);
});

test('Save this page saves the page from search', async () => {
  const user = await extension.pairNewUser();
  const tab = await extension.openPage();
  const popup = await extension.pressSearchShortcut();

  await getButton(popup, 'Save this page').click();

  await waitForHeading(popup, 'Saved');
  expect(await user.listItems()).toMatchObject([{ url: tab.url() }]);
});

test('recent saves are listed newest first', async () => {
  expect(await listTitles(await openSearchWithSaves())).toEqual([
    'Ferry times',
    'Pesto',
  ]);
});

test('typing finds a save by its text', async () => {
  const popup = await openSearchWithSaves();

  await popup.keyboard.insertText('basil');

  await expect.poll(() => listTitles(popup)).toEqual(['Pesto']);
});

test('a result highlights the matched word', async () => {
  const popup = await openSearchWithSaves();

  await popup.keyboard.insertText('basil');

  expect(await popup.getByRole('mark').textContent()).toBe('Basil');
});

test('the Source filter narrows the results by keyboard', async () => {
  const popup = await openSearchWithSaves();

  await getButton(popup, 'Source').press('Enter');
  await popup.getByRole('checkbox', { name: 'Web' }).press('Space');

  await expect.poll(() => listTitles(popup)).toEqual(['Ferry times']);
});

test('the Liked filter narrows the results by keyboard', async () => {
  const popup = await openSearchWithSaves();

  await getButton(popup, 'Liked').press('Enter');

  await expect.poll(() => listTitles(popup)).toEqual(['Pesto']);
});

test('filters that leave nothing can be cleared', async () => {
  const popup = await openSearchWithSaves();
  await popup.keyboard.insertText('ferry');
  await getButton(popup, 'Liked').click();

  await getButton(popup, 'Clear filters').click();

  await expect.poll(() => listTitles(popup)).toEqual(['Ferry times']);
});

test('Down and Enter open the first result in a new tab', async () => {
  const popup = await openSearchWithSaves();
  const { context } = extension.getBrowser();

  await popup.keyboard.press('ArrowDown');
  // The new tab closes the popup, possibly before the key press is acknowledged.
  await Promise.allSettled([popup.keyboard.press('Enter')]);

  await expect
    .poll(() => context.pages().map(page => page.url()))
    .toContain(extension.getSiteUrl('/ferries'));
});

test('Down and Enter expand a photo, which has no URL, in the popup', async () => {
  const user = await extension.pairNewUser();
  await user.saveProcessedItem({
    title: 'Receipt',
    file: new File([await createSolidImage()], 'receipt.png'),
  });
  const popup = await extension.pressSearchShortcut();
  await waitForHeading(popup, 'Recent');

  await popup.keyboard.press('ArrowDown');
  await popup.keyboard.press('Enter');

  await expect
    .poll(() => popup.getByRole('img', { name: 'Receipt' }).isVisible())
    .toBe(true);
});

test('Show more appends the next page', async () => {
  const user = await extension.pairNewUser();
  for (let index = 0; index <= DEFAULT_PAGE_SIZE; index++) {
    await user.saveItem({ title: `Note ${index}` });
  }
  const popup = await extension.pressSearchShortcut();

  await getButton(popup, 'Show more').click();

  await expect
    .poll(() => listTitles(popup))
    .toHaveLength(DEFAULT_PAGE_SIZE + 1);
});

async function openSearchOffline() {
  const user = await extension.pairNewUser();
  await user.saveItem({ title: 'Pesto' });
  extension.getNetwork().setState('offline');
  const popup = await extension.pressSearchShortcut();
  await waitForHeading(popup, "You're offline");
  return popup;
}

test('Retry replaces the offline state with the results', async () => {
  const popup = await openSearchOffline();

  extension.getNetwork().setState('online');
  await getButton(popup, 'Retry').click();

  await expect.poll(() => listTitles(popup)).toEqual(['Pesto']);
});

test('the results appear by themselves when the browser is back online', async () => {
  const popup = await openSearchOffline();
  await popup.context().setOffline(true);

  extension.getNetwork().setState('online');
  await popup.context().setOffline(false);

  await expect.poll(() => listTitles(popup)).toEqual(['Pesto']);
});
