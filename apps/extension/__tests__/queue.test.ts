import { PLAN_LIMITS } from '@tuckaway/contract';
import { expect, test } from 'vitest';
import {
  getButton,
  waitForHeading,
} from '../../../test/browser/support/locators';
import {
  RECIPE_TITLE,
  useExtension,
} from '../../../test/extension/useExtension';
import { useTestServer } from '../../../test/support/useTestServer';
import { waitUntil } from '../../../test/support/waitUntil';

const server = useTestServer();
const extension = useExtension(server);

const setNetworkState = state => extension.getNetwork().setState(state);
const getBadgeText = () =>
  extension.evaluateInWorker(() => chrome.action.getBadgeText({}));
const readStorageAsJson = () =>
  extension.evaluateInWorker(async () =>
    JSON.stringify(await chrome.storage.local.get()),
  );

function clipOffline() {
  setNetworkState('offline');
  return extension.clipPage({ expectedHeading: 'Queued' });
}

async function typeNoteOffline(note) {
  const popup = await extension.clipPage();
  setNetworkState('offline');
  await popup.getByLabel('Note').fill(note);
  await waitForHeading(popup, 'Not sent yet');
  return popup;
}

async function clipPastMonthlyLimit() {
  const user = await extension.pairNewUser();
  for (let index = 0; index < PLAN_LIMITS.free.savesPerMonth; index++) {
    await user.saveItem({ title: `Note ${index}` });
  }
  return {
    user,
    popup: await extension.clipPage({
      expectedHeading: 'Monthly limit reached',
    }),
  };
}

test('a queued clip is counted on the toolbar button', async () => {
  await extension.pairNewUser();

  await clipOffline();

  await expect.poll(getBadgeText).toBe('1');
});

test('Try again turns a queued clip into its card', async () => {
  const user = await extension.pairNewUser();
  const popup = await clipOffline();

  setNetworkState('online');
  await getButton(popup, 'Try again').click();

  await waitForHeading(popup, 'Saved');
  expect(await user.listItems()).toHaveLength(1);
});

test('a save whose response was lost is stored once', async () => {
  const user = await extension.pairNewUser();
  setNetworkState('losingResponses');
  const popup = await extension.clickContextMenu({
    menuItemId: 'selection',
    selectionText: 'Once',
  });
  await waitForHeading(popup, 'Queued');

  setNetworkState('online');
  await getButton(popup, 'Try again').click();

  await waitForHeading(popup, 'Saved');
  expect(await user.listItems()).toHaveLength(1);
});

test('a clip is stored while the server is slow to respond', async () => {
  await extension.pairNewUser();
  setNetworkState('unresponsive');

  await extension.clipPage({ expectedHeading: 'Saving…' });

  await expect.poll(readStorageAsJson).toContain(RECIPE_TITLE);
  expect(await readStorageAsJson()).not.toContain('"error"');
});

test('Discard removes a queued clip from storage', async () => {
  await extension.pairNewUser();
  const popup = await clipOffline();

  await getButton(popup, 'Discard').click();

  await waitForHeading(popup, 'Removed');
  await expect.poll(readStorageAsJson).not.toContain(RECIPE_TITLE);
});

test('a page clipped twice offline is queued once', async () => {
  await extension.pairNewUser();
  await clipOffline();
  await waitForHeading(await extension.clickToolbarButton(), 'Queued');

  const popup = await extension.pressSearchShortcut();

  await expect.poll(() => popup.getByText(RECIPE_TITLE).count()).toBe(1);
});

test('a note typed offline is kept and sent later', async () => {
  const user = await extension.pairNewUser();
  const popup = await typeNoteOffline('For Sunday');
  const [{ id }] = await user.listItems();

  setNetworkState('online');
  await getButton(popup, /^Try again/).click();

  await expect
    .poll(() => user.getItem(id))
    .toMatchObject({ body: 'For Sunday' });
});

test('a reopened card shows its unsent note', async () => {
  await extension.pairNewUser();
  await typeNoteOffline('For Sunday');

  setNetworkState('online');
  const popup = await extension.clickToolbarButton();

  await expect
    .poll(() => popup.getByRole('textbox', { name: 'Note' }).inputValue())
    .toBe('For Sunday');
});

test("one account's queued clip is not sent to another", async () => {
  await extension.pairNewUser();
  const popup = await clipOffline();
  await getButton(popup, 'Unpair').click();
  await getButton(popup, 'Yes, unpair').click();
  await waitForHeading(popup, 'Pair with your phone');
  setNetworkState('online');

  const otherUser = await extension.pairNewUser();
  await extension.clipPage({ html: '<title>Other page</title>' });

  expect(await otherUser.listItems()).toMatchObject([{ title: 'Other page' }]);
});

test('a clip past the monthly limit is kept until it can be saved', async () => {
  const { user, popup } = await clipPastMonthlyLimit();

  server.clock.advanceTime({ months: 1 });
  await getButton(popup, 'Try again').click();

  await waitForHeading(popup, 'Saved');
  expect(await user.listItems()).toContainEqual(
    expect.objectContaining({ title: RECIPE_TITLE }),
  );
});

test('a queued clip is sent by itself after the service worker was stopped', async () => {
  const user = await extension.pairNewUser();
  await (await clipOffline()).close();
  await extension.getBrowser().stopServiceWorker();

  setNetworkState('online');

  const { id } = await waitUntil(async () => (await user.listItems())[0]);
  expect(await user.getItem(id)).toMatchObject({
    pageText: 'Bake the pastry blind.',
  });
});
