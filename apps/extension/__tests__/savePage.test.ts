import { expect, test } from 'vitest';
import {
  getButton,
  waitForHeading,
} from '../../../test/browser/support/locators';
import {
  RECIPE_TITLE,
  useExtension,
} from '../../../test/extension/useExtension';
import { createSharedSpace } from '../../../test/support/sharing';
import { useTestServer } from '../../../test/support/useTestServer';

const server = useTestServer();
const extension = useExtension(server);

async function clipRecipe(user) {
  const popup = await extension.clipPage();
  const [{ id }] = await user.listItems();
  return { popup, getItem: () => user.getItem(id) };
}

function getSelectedOption(popup, label) {
  return popup.getByLabel(label).locator('option:checked').textContent();
}

test('the toolbar button saves the page', async () => {
  const { getItem } = await clipRecipe(await extension.pairNewUser());

  expect(await getItem()).toMatchObject({
    kind: 'link',
    savedVia: 'extension',
    url: extension.getBrowser().tab.url(),
    title: RECIPE_TITLE,
  });
});

test('the save shortcut saves a page on a site that was never clipped', async () => {
  const user = await extension.pairNewUser();
  const url = extension.getSiteUrl('/shortcut', 'unclipped.example');
  extension.site.get('/shortcut', (_request, response) =>
    response.send('<p>Hourly ferries</p>'),
  );
  await extension.getBrowser().tab.goto(url);

  await waitForHeading(await extension.pressSaveShortcut(), 'Saved');

  const [{ id }] = await user.listItems();
  expect(await user.getItem(id)).toMatchObject({
    url,
    pageText: 'Hourly ferries',
  });
});

test('the card shows the category when it arrives', async () => {
  const { popup } = await clipRecipe(await extension.pairNewUser());

  await expect.poll(() => getSelectedOption(popup, 'Category')).toBe('Recipes');
});

test("the card draws the category's icon", async () => {
  const { popup } = await clipRecipe(await extension.pairNewUser());

  await expect
    .poll(() =>
      popup.locator('.tile use').evaluate(icon => icon.getBBox().width),
    )
    .toBeGreaterThan(0);
});

test('the card shows the tags when they arrive', async () => {
  const { popup } = await clipRecipe(await extension.pairNewUser());

  await expect
    .poll(() => popup.getByRole('listitem').allTextContents())
    .toContain('lemon');
});

test('the category picker moves the save', async () => {
  const { popup, getItem } = await clipRecipe(await extension.pairNewUser());

  await popup.getByLabel('Category').selectOption({ label: 'Travel' });

  await expect
    .poll(getItem)
    .toMatchObject({ categoryName: 'Travel', status: 'ready' });
});

test('the Space picker moves the save, which is sorted there', async () => {
  const user = await extension.pairNewUser({ plan: 'pro' });
  const space = await createSharedSpace(user);
  const { popup, getItem } = await clipRecipe(user);

  await popup.getByLabel('Space').selectOption({ label: space.name });

  await expect.poll(getItem).toMatchObject({ spaceId: space.id });
  await expect.poll(() => getSelectedOption(popup, 'Category')).toBe('Recipes');
});

test('Like likes the save', async () => {
  const { popup, getItem } = await clipRecipe(await extension.pairNewUser());

  await getButton(popup, 'Like').click();

  await expect.poll(getItem).toMatchObject({ liked: true });
});

test('a failed Like rolls back with a message', async () => {
  const { popup } = await clipRecipe(await extension.pairNewUser());
  extension.getNetwork().setState('offline');

  await getButton(popup, 'Like').click();

  await popup.getByText("Can't reach Tuckaway.").waitFor();
  await expect
    .poll(() => getButton(popup, 'Like').getAttribute('aria-pressed'))
    .toBe('false');
});

test('a note is saved although the popup closes right after typing', async () => {
  const { popup, getItem } = await clipRecipe(await extension.pairNewUser());

  await popup.getByLabel('Note').pressSequentially('For Sunday');
  await popup.close();

  await expect.poll(getItem).toMatchObject({ body: 'For Sunday' });
});

test('Undo deletes the save', async () => {
  const user = await extension.pairNewUser();
  const { popup } = await clipRecipe(user);

  await getButton(popup, 'Undo').click();

  await waitForHeading(popup, 'Removed');
  expect(await user.listItems()).toEqual([]);
});

test('a page that was already saved has no Undo', async () => {
  await clipRecipe(await extension.pairNewUser());

  const popup = await extension.clickToolbarButton();

  await waitForHeading(popup, 'Already saved');
  expect(await getButton(popup, 'Undo').count()).toBe(0);
});

test('a page that the phone saved is read-only', async () => {
  const user = await extension.pairNewUser();
  const tab = await extension.openPage();
  await user.saveItem({ url: tab.url() });

  const popup = await extension.clickToolbarButton();

  await popup.getByText('To change it, open Tuckaway on your phone.').waitFor();
  expect(
    await popup.getByRole('main').locator('button, select, textarea').count(),
  ).toBe(0);
});

test('a browser page cannot be clipped', async () => {
  const user = await extension.pairNewUser();
  await extension.getBrowser().tab.goto('chrome://version/');

  await waitForHeading(
    await extension.clickToolbarButton(),
    "This can't be saved",
  );

  expect(await user.listItems()).toEqual([]);
});

test('the Tab key reaches every control of the card in order', async () => {
  const { popup } = await clipRecipe(await extension.pairNewUser());
  const controls = [
    ...['Search', 'Undo', 'Like'].map(name => getButton(popup, name)),
    ...['Space', 'Category', 'Note'].map(label => popup.getByLabel(label)),
  ];

  for (const control of controls) {
    await popup.keyboard.press('Tab');
    expect(await control.and(popup.locator(':focus')).count()).toBe(1);
  }
});
