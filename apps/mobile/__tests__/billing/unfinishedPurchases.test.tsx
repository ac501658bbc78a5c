import { screen, waitFor } from '@testing-library/react-native';
import { faults, pressButton } from '../support';
import {
  findProHeadline,
  isPurchaseRequest,
  openUpgrade,
  YEARLY_ID,
} from './support';

const STORE_OUTAGE = faults.respondWithError(
  'service_unavailable',
  'Unavailable.',
);

async function payDuringFault(fault) {
  const context = await openUpgrade();
  context.app.network.intercept(request => isPurchaseRequest(request) && fault);
  await pressButton('Subscribe');
  return context;
}

const findUnconfirmedNotice = () => screen.findByText(/Your purchase is safe/);

test('a purchase is finished once the server has recorded it', async () => {
  const { billing } = await openUpgrade();

  await pressButton('Subscribe');
  await findProHeadline();

  await waitFor(async () =>
    expect(await billing.listUnfinishedPurchases()).toEqual([]),
  );
});

test('a purchase that the server does not recognize stays unfinished', async () => {
  const { billing } = await payDuringFault(
    faults.respondWithError('invalid_request', 'Not recognized.'),
  );

  await screen.findByText('Not recognized.');

  expect(await billing.listUnfinishedPurchases()).toHaveLength(1);
});

test('an unconfirmed purchase cannot be paid for again', async () => {
  await payDuringFault(STORE_OUTAGE);

  await findUnconfirmedNotice();

  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('Check again submits an unconfirmed purchase', async () => {
  const { app } = await payDuringFault(STORE_OUTAGE);
  await findUnconfirmedNotice();

  app.network.intercept(null);
  await pressButton('Check again');

  expect(await findProHeadline()).toBeVisible();
});

test('an unconfirmed purchase is submitted at the next launch', async () => {
  const { app, user } = await payDuringFault(STORE_OUTAGE);
  await findUnconfirmedNotice();

  app.network.intercept(null);
  await app.restart();

  await waitFor(async () => expect((await user.getAccount()).plan).toBe('pro'));
});

test('a purchase paid while the API is unreachable is submitted on reconnection', async () => {
  const { app } = await openUpgrade();
  await screen.findByRole('button', { name: 'Subscribe' });
  app.network.disconnect();
  await pressButton('Subscribe');
  await findUnconfirmedNotice();

  app.network.connect();

  expect(await findProHeadline()).toBeVisible();
});

test('a pending purchase is confirmed when the store completes it', async () => {
  const { user, billing } = await openUpgrade();
  billing.setOutcome('pending');
  await pressButton('Subscribe');
  await screen.findByText(/waiting for approval/);

  await billing.deliverPurchase(YEARLY_ID, user.id);

  expect(await screen.findByText(/Welcome to Pro/)).toBeOnTheScreen();
});
