import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PAIRING_CODE_LIFETIME_MINUTES } from '@tuckaway/contract';
import { AccessibilityInfo } from 'react-native';
import {
  CODE_PATTERN,
  findCode,
  setDeviceClockOffset,
} from '../channels/oneTimeCodes';
import { pressControl } from '../screens/support/interactions';
import {
  createUser,
  faults,
  pressButton,
  renderApp,
  serverApi,
} from '../support';

const BROWSER_NAME = 'Chrome on macOS';

async function openScreen() {
  const user = await createUser();
  const app = await renderApp({ user });
  await pressControl('Settings', 'tab');
  await pressButton(/^Browser extension/);
  await screen.findByText('Paired browsers');
  return { app, user };
}

async function requestCode(label = 'Get a pairing code') {
  await pressButton(label);
  return findCode();
}

async function pairBrowser() {
  await serverApi.post('/v1/auth/browser-sessions', {
    code: await requestCode(),
    browserName: BROWSER_NAME,
  });
  await screen.findByText(BROWSER_NAME);
}

async function revokeBrowser() {
  await pressButton(`Revoke ${BROWSER_NAME}`);
  fireEvent.press(await screen.findByLabelText('Revoke'));
}

test('a new account has no paired browser', async () => {
  await openScreen();

  expect(screen.getByText(/^None yet/)).toBeOnTheScreen();
});

test('a code is shown with a countdown', async () => {
  await openScreen();

  await requestCode();

  expect(screen.getByText(/^Expires in (10:00|9:\d\d)$/)).toBeOnTheScreen();
});

test('a screen reader spells out a new code', async () => {
  await openScreen();

  const code = await requestCode();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining([...code].join(' ')),
    ),
  );
});

test('an expired code can be replaced', async () => {
  await openScreen();
  const expiredCode = await requestCode();

  setDeviceClockOffset(PAIRING_CODE_LIFETIME_MINUTES);

  expect(await requestCode('Get a new code')).not.toBe(expiredCode);
});

test('a refused code request shows the reason', async () => {
  const { app } = await openScreen();
  app.network.intercept(
    ({ url }) =>
      url === '/v1/pairing-codes' &&
      faults.respondWithError('rate_limited', 'Too many tries.'),
  );

  await pressButton('Get a pairing code');

  expect(await screen.findByText('Too many tries.')).toBeOnTheScreen();
});

test('a browser that enters the code replaces it without a refresh', async () => {
  await openScreen();

  await pairBrowser();

  expect(screen.getByText(`${BROWSER_NAME} is paired.`)).toBeOnTheScreen();
  expect(screen.queryByText(CODE_PATTERN)).toBeNull();
});

test('a revoked browser leaves the list and the server', async () => {
  const { user } = await openScreen();
  await pairBrowser();

  await revokeBrowser();

  await screen.findByText(/^None yet/);
  expect((await user.api.get('/v1/browsers')).data.browsers).toEqual([]);
});

test('a used code does not return when its browser is revoked', async () => {
  await openScreen();
  await pairBrowser();

  await revokeBrowser();

  await screen.findByText(/^None yet/);
  expect(screen.queryByText(CODE_PATTERN)).toBeNull();
});

test('a failed revocation keeps the browser and says why', async () => {
  const { app } = await openScreen();
  await pairBrowser();
  app.network.intercept(
    ({ method }) =>
      method === 'DELETE' &&
      faults.respondWithError('internal_error', 'Try again later.'),
  );

  await revokeBrowser();

  await screen.findByText('Try again later.');
  expect(screen.getByText(BROWSER_NAME)).toBeOnTheScreen();
});
