import { screen } from '@testing-library/react-native';
import { saveItem } from '../../src/offline/saveItem';
import { createUser, pressButton, renderApp } from '../support';
import { pressControl } from './support/interactions';

async function openSettings(login = {}) {
  const user = await createUser(login);
  const app = await renderApp({ user });
  await pressControl('Settings', 'tab');
  await screen.findByText(user.email);
  return app;
}

test('the app version is shown', async () => {
  const app = await openSettings();

  expect(
    screen.getByText(`Tuckaway ${app.services.appInfo.version}`),
  ).toBeVisible();
});

test.each([
  ['free', '0 / 5 chat messages today'],
  ['pro', '0 / 500 chat messages today'],
])('Plan and usage shows the limits of the %s plan', async (plan, expected) => {
  await openSettings({ plan });

  await pressButton('Plan and usage');

  expect(await screen.findByText(expected)).toBeVisible();
});

test('Privacy states that browsing history is not read', async () => {
  await openSettings();

  await pressButton('Privacy');

  expect(await screen.findByText('No browsing history')).toBeVisible();
});

test('Privacy links to the privacy policy', async () => {
  const app = await openSettings();

  await pressButton('Privacy');
  await pressButton('Privacy policy');

  expect(app.services.inAppBrowser.openedUrls).toEqual([
    'https://tuckaway.example/privacy',
  ]);
});

test('signing out leads to Welcome', async () => {
  await openSettings();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Continue with email')).toBeVisible();
});

test('signing out warns about queued saves', async () => {
  const app = await openSettings();
  app.network.disconnect();
  await app.dispatch(
    saveItem({ kind: 'note', savedVia: 'manual', body: 'Buy limes' }),
  );

  await pressButton('Sign out');

  expect(
    await screen.findByText(/1 save still waiting to be sent/),
  ).toBeOnTheScreen();
});
