import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { formatDay } from '../../src/utils/formatDate';
import { createUser, pressButton } from '../support';
import {
  createFinishedPurchase,
  createStoreAccount,
  findProHeadline,
  launchApp,
  MONTHLY_ID,
  openPlanAndUsage,
  openUpgrade,
  replaceBillingResponse,
} from './support';

describe('Restore purchases', () => {
  test('on Upgrade brings an earlier subscription back', async () => {
    const { user, billing } = await openUpgrade();
    await createFinishedPurchase({ billing, user, isSubmitted: false });

    await pressButton('Restore purchases');

    expect(await findProHeadline()).toBeVisible();
  });

  test('in Settings brings an earlier subscription back', async () => {
    const { user, billing } = await launchApp(createStoreAccount('google'));
    await openPlanAndUsage();
    await createFinishedPurchase({ billing, user, isSubmitted: false });

    await pressButton('Restore purchases');

    await screen.findByText('Your subscription is restored.');
    expect(
      await screen.findByRole('heading', { name: 'Tuckaway Pro' }),
    ).toBeVisible();
  });

  test.each([
    ['completed', 'No subscription found in the App Store.'],
    ['failed', "Can't reach the App Store. Try again."],
  ])('that %s without a purchase says so', async (outcome, expectedText) => {
    const { billing } = await openUpgrade();
    billing.setOutcome(outcome);

    await pressButton('Restore purchases');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("does not take another account's subscription", async () => {
    const billing = createStoreAccount();
    await createFinishedPurchase({ billing, user: await createUser() });
    const { user } = await openUpgrade(billing);

    await pressButton('Restore purchases');

    await screen.findByText(/belongs to another Tuckaway account/);
    expect((await user.getAccount()).plan).toBe('free');
  });
});

describe('Plan and usage', () => {
  test('shows the renewal date', async () => {
    const { user, billing } = await launchApp();
    await createFinishedPurchase({ billing, user });
    const { expiresAt } = (await user.api.get('/v1/billing')).data.subscription;

    await openPlanAndUsage();

    expect(
      await screen.findByText(`Renews on ${formatDay(expiresAt)}`),
    ).toBeVisible();
  });

  test.each([
    ['active', 'Ends on 14 Mar 2099'],
    ['grace_period', /payment method in Google Play by 14 Mar 2099/],
    ['paused', 'Pro is paused'],
  ])(
    'explains a subscription that is %s and not renewing',
    async (status, expectedText) => {
      const { app } = await launchApp();
      replaceBillingResponse(app, {
        subscription: {
          store: 'google',
          productId: MONTHLY_ID,
          status,
          expiresAt: '2099-03-14T20:00:00Z',
          isRenewing: false,
        },
      });

      await openPlanAndUsage();

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  test.each([
    ['apple', 'https://apps.apple.com/account/subscriptions'],
    [
      'google',
      `https://play.google.com/store/account/subscriptions?sku=${MONTHLY_ID}&package=app.tuckaway`,
    ],
  ])('Manage subscription opens the page of %s', async (store, expectedUrl) => {
    Linking.openURL.mockResolvedValue();
    await createFinishedPurchase(await launchApp(createStoreAccount(store)));
    await openPlanAndUsage();

    await pressButton('Manage subscription');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });
});
