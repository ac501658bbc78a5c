import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../../dev/device/createFakeBilling';
import { pressControl } from '../screens/support/interactions';
import { createUser, pressButton, renderApp } from '../support';

export const MONTHLY_ID = 'app.tuckaway.pro.monthly';
export const YEARLY_ID = 'app.tuckaway.pro.yearly';

/** The store stays reachable when the app's connection to the API fails. */
export const createStoreAccount = (store = 'apple') =>
  createFakeBilling({ apiUrl: process.env.TEST_SERVER_URL, store });

export const isPurchaseRequest = ({ url }) => url === '/v1/billing/purchases';

export const findProHeadline = () =>
  screen.findByRole('heading', { name: "You're on Pro" });

/** Starts the app for a new free user. */
export async function launchApp(billing = createStoreAccount()) {
  const user = await createUser();
  const app = await renderApp({ user, services: { billing } });
  return { user, app, billing };
}

export async function openUpgrade(billing?) {
  const context = await launchApp(billing);
  await pressButton('Upgrade');
  return context;
}

export async function openPlanAndUsage() {
  await pressControl('Settings', 'tab');
  await pressButton('Plan and usage');
}

/** Subscribes as on an earlier phone. `isSubmitted: false` leaves the server uninformed. */
export async function createFinishedPurchase({
  billing,
  user,
  isSubmitted = true,
}) {
  const { purchases } = await billing.purchase(MONTHLY_ID, user.id);
  await billing.finishPurchase(purchases[0]);
  if (isSubmitted)
    await user.api.post('/v1/billing/purchases', {
      store: billing.store,
      ...purchases[0],
    });
}

/** Answers `GET /v1/billing` with `fields`, for states that only a store or an operator can cause. */
export function replaceBillingResponse(app, fields) {
  const body = JSON.stringify({
    stores: ['apple'],
    legalLinks: null,
    subscription: null,
    ...fields,
  });
  const sendBody = (_request, response) => response.end(body);
  app.network.intercept(({ url }) => url === '/v1/billing' && sendBody);
}
