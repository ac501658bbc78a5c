import { expect, test } from 'vitest';
import {
  getButton,
  waitForHeading,
} from '../../../test/browser/support/locators';
import { enterPairingCode } from '../../../test/extension/enterPairingCode';
import { useExtension } from '../../../test/extension/useExtension';
import { useTestServer } from '../../../test/support/useTestServer';

const server = useTestServer();
const extension = useExtension(server);

async function listBrowsers(user) {
  return (await user.api.get('/v1/browsers')).data.browsers;
}

test('a code from the phone pairs the browser under its name', async () => {
  const user = await extension.pairNewUser();

  expect(await listBrowsers(user)).toMatchObject([
    { name: expect.stringMatching(/^Chrome on /) },
  ]);
});

test('pairing does not save the open page', async () => {
  const user = await server.createUser();
  await extension.openPage();
  const popup = await extension.clickToolbarButton();

  await enterPairingCode(popup, user);

  await waitForHeading(popup, 'Nothing saved yet');
  expect(await user.listItems()).toEqual([]);
});

test('a wrong code is explained and stays in the field', async () => {
  const popup = await extension.clickToolbarButton();

  await popup.getByLabel('Pairing code').fill('AAAA-2222');
  await getButton(popup, 'Pair this browser').click();

  await popup.getByText('That code is wrong or has expired.').waitFor();
  expect(await popup.getByLabel('Pairing code').inputValue()).toBe('AAAA-2222');
});

test('a revoked browser returns to pairing, and sends its clip once paired again', async () => {
  const user = await extension.pairNewUser();
  const [browser] = await listBrowsers(user);
  await user.api.delete(`/v1/browsers/${browser.id}`);

  const popup = await extension.clipPage({
    expectedHeading: 'Pair this browser again',
  });
  await enterPairingCode(popup, user);

  await expect.poll(() => user.listItems()).toHaveLength(1);
});

test('Unpair ends the session on the server', async () => {
  const user = await extension.pairNewUser();
  const popup = await extension.pressSearchShortcut();

  await getButton(popup, 'Unpair').click();
  await getButton(popup, 'Yes, unpair').click();

  await waitForHeading(popup, 'Pair with your phone');
  expect(await listBrowsers(user)).toEqual([]);
});
