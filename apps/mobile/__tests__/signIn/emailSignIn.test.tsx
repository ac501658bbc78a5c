import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  readEmailCode,
  renderApp,
  signInByEmail,
  submitEmailAddress,
  waitUntilStored,
} from '../support';

let app, email;

beforeEach(async () => {
  email = `${randomUUID()}@users.example`;
  app = await renderApp();
});

async function openCodeScreen() {
  await submitEmailAddress(email);
  await screen.findByText('Check your email');
  return readEmailCode(email);
}

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home' });
}

test('a user who signed in by email stays signed in after a restart offline', async () => {
  await signInByEmail(email);
  app.network.disconnect();

  await app.restart();

  expect(await findHomeTab()).toBeOnTheScreen();
});

test("sign-in sends the device's time zone", async () => {
  await signInByEmail(email);

  const { body } = app.network.requests.find(
    ({ url }) => url === '/v1/auth/email-sessions',
  );
  expect(JSON.parse(body).timezone).toBe('America/Los_Angeles');
});

test('the session token is stored only in the keychain', async () => {
  await signInByEmail(email);
  await waitUntilStored(app, 'accountCache');

  const token = await app.services.tokenStorage.readToken();
  expect(app.storage.getAllValues().join('')).not.toContain(token);
});

test('an invalid address shows an error and sends nothing', async () => {
  await submitEmailAddress('not an address');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(app.network.requests.map(({ url }) => url)).not.toContain(
    '/v1/auth/email-codes',
  );
});

test('a failure to send the code shows a banner whose Retry continues', async () => {
  app.network.disconnect();
  await submitEmailAddress(email);
  await screen.findByText(/reach Tuckaway/);
  app.network.connect();

  await pressButton('Retry');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('a failure to check the code shows a banner whose Retry signs in', async () => {
  const code = await openCodeScreen();
  app.network.disconnect();
  enterCode(code);
  await screen.findByText(/reach Tuckaway/);
  app.network.connect();

  await pressButton('Retry');

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a wrong code shows an error, and the right one still works', async () => {
  const code = await openCodeScreen();

  enterCode(code === '000000' ? '111111' : '000000');
  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  enterCode(code);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a pasted code with spaces signs in', async () => {
  const code = await openCodeScreen();

  enterCode(` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  await openCodeScreen();
  expect(screen.queryByText('Send a new code')).toBeNull();
  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date().getTime() + 30_000);

  await pressButton('Send a new code');
  clock.mockRestore();

  await screen.findByText(/We sent a new code/);
  enterCode(await readEmailCode(email));
  expect(await findHomeTab()).toBeOnTheScreen();
});
