import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createFakeSignIn } from '../../../../dev/device/createFakeSignIn';
import { enterText, pressControl } from '../screens/support/interactions';
import { createUser, pressButton, readEmailCode, renderApp } from '../support';

async function openSettingsWithoutEmail() {
  const signIn = createFakeSignIn(`${randomUUID()}@unproven.example`);
  await renderApp({ services: { signIn } });
  await pressButton('Continue with Google');
  await pressControl('Settings', 'tab');
}

async function addEmail(email) {
  await pressButton(/Add email address/);
  await enterText('Email address', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await enterText('6-digit code', await readEmailCode(email));
}

test('an account without an address adds one in Settings', async () => {
  const email = `${randomUUID()}@users.example`;
  await openSettingsWithoutEmail();

  await addEmail(email);

  expect(await screen.findByText(email)).toBeOnTheScreen();
  expect(screen.queryByText('Add email address')).toBeNull();
});

test("another account's address is refused with the reason", async () => {
  const { email } = await createUser();
  await openSettingsWithoutEmail();

  await addEmail(email);

  expect(
    await screen.findByText(/already has a Tuckaway account/),
  ).toBeOnTheScreen();
});
