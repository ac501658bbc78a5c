import { screen, waitFor } from '@testing-library/react-native';
import { STORES } from '@tuckaway/contract';
import { AccessibilityInfo } from 'react-native';
import { pressControl } from '../screens/support/interactions';
import { pressButton } from '../support';
import {
  createStoreAccount,
  findProHeadline,
  launchApp,
  MONTHLY_ID,
  openUpgrade,
  replaceBillingResponse,
} from './support';

test("Upgrade shows the store's prices, with the yearly plan selected", async () => {
  await openUpgrade();

  const yearly = await screen.findByRole('radio', { checked: true });

  expect(yearly).toHaveTextContent(/Yearly.*\$39\.99.*Save 33%/);
  expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(
    /Monthly.*\$4\.99/,
  );
});

test('the renewal terms follow the selected plan', async () => {
  await openUpgrade();

  await pressControl('Monthly', 'radio');

  expect(
    await screen.findByText('$4.99 a month. Renews until you cancel.'),
  ).toBeVisible();
});

test.each([
  ['Terms of use', 'https://tuckaway.example/terms'],
  ['Privacy policy', 'https://tuckaway.example/privacy'],
])('%s opens in the browser', async (label, expectedUrl) => {
  const { app } = await openUpgrade();

  await pressButton(label);

  expect(app.services.inAppBrowser.openedUrls).toEqual([expectedUrl]);
});

test.each(STORES)('a purchase from %s makes the account Pro', async store => {
  const { user } = await openUpgrade(createStoreAccount(store));

  await pressButton('Subscribe');

  await findProHeadline();
  expect((await user.getAccount()).plan).toBe('pro');
});

test('a screen reader announces the upgrade', async () => {
  await openUpgrade();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('Subscribe');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "You're on Pro",
    ),
  );
});

test('the selected plan is the one that is bought', async () => {
  const { user } = await openUpgrade();

  await pressControl('Monthly', 'radio');
  await pressButton('Subscribe');
  await findProHeadline();

  const { subscription } = (await user.api.get('/v1/billing')).data;
  expect(subscription.productId).toBe(MONTHLY_ID);
});

test('Done returns to a Home that no longer offers Upgrade', async () => {
  await openUpgrade();
  await pressButton('Subscribe');

  await pressButton('Done');

  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

test.each([
  ['pending', /waiting for approval or payment/],
  ['cancelled', /You weren't charged/],
  ['failed', /didn't go through/],
])(
  'a %s purchase is explained, and the account stays free',
  async (outcome, expectedText) => {
    const { user, billing } = await openUpgrade();
    billing.setOutcome(outcome);

    await pressButton('Subscribe');

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect((await user.getAccount()).plan).toBe('free');
  },
);

test('a failed purchase can be tried again', async () => {
  const { billing } = await openUpgrade();
  billing.setOutcome('failed');
  await pressButton('Subscribe');
  await screen.findByText(/didn't go through/);

  billing.setOutcome('completed');
  await pressButton('Subscribe');

  expect(await findProHeadline()).toBeVisible();
});

test('Retry loads the prices once the store is available', async () => {
  const billing = createStoreAccount();
  billing.setAvailable(false);
  await openUpgrade(billing);
  await screen.findByText(/isn't available from the App Store/);

  billing.setAvailable(true);
  await pressButton('Retry');

  expect(await screen.findByText('$39.99')).toBeVisible();
});

test('Upgrade opened offline shows the prices on reconnection', async () => {
  const { app } = await launchApp();
  await screen.findByRole('button', { name: 'Upgrade' });
  app.network.disconnect();
  await pressButton('Upgrade');
  await screen.findByText("Can't reach Tuckaway. Check your connection.");

  app.network.connect();

  expect(await screen.findByText('$39.99')).toBeVisible();
});

test('nothing is sold through a store that the server cannot validate', async () => {
  const { app } = await launchApp();
  replaceBillingResponse(app, { stores: ['google'] });

  await pressButton('Upgrade');

  await screen.findByText(/isn't available from the App Store/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('a second subscription is not sold while one is on hold', async () => {
  const { app } = await launchApp();
  replaceBillingResponse(app, {
    subscription: {
      store: 'apple',
      productId: MONTHLY_ID,
      status: 'on_hold',
      expiresAt: '2020-03-14T20:00:00Z',
    },
  });

  await pressButton('Upgrade');

  await screen.findByRole('button', { name: 'Manage subscription' });
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});
