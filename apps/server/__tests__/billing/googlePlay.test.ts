import { decodeJwt, generateKeyPair, SignJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import {
  refundSubscription,
  renewSubscription,
  startAccountHold,
} from './storeChanges';
import {
  getPlan,
  getSubscription,
  submitReceipt,
  useStoreServer,
  YEARLY_ID,
} from './support';

const {
  server,
  createPurchase,
  createSubscriber,
  postGoogleNotification,
  sendNotification,
  failNextRequest,
  waitForBillingJobs,
} = useStoreServer('google');

const isAcknowledged = ({ subscription }) =>
  subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

async function createReplacement({ receipt }) {
  const replacement = await createPurchase(undefined, YEARLY_ID);
  replacement.subscription.linkedPurchaseToken = receipt;
  return replacement;
}

describe('a purchase', () => {
  test('is acknowledged', async () => {
    const { purchase } = await createSubscriber();

    expect(isAcknowledged(purchase)).toBe(true);
  });

  test('is acknowledged although the first attempt fails', async () => {
    failNextRequest(':acknowledge');

    const { purchase } = await createSubscriber();

    expect(isAcknowledged(purchase)).toBe(true);
  });

  test('that no account owns is not acknowledged, so that Google refunds it', async () => {
    const purchase = await createPurchase(undefined);

    await sendNotification(purchase);

    expect(isAcknowledged(purchase)).toBe(false);
  });

  test('that awaits payment grants nothing', async () => {
    const user = await server.createUser();
    const purchase = await createPurchase(user);
    purchase.subscription.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';

    const response = await submitReceipt(user, purchase);

    expect(response.data).toMatchObject({
      status: 'pending',
      user: { plan: 'free' },
    });
  });

  test('that replaces another goes to the same account', async () => {
    const { user, purchase } = await createSubscriber();

    await sendNotification(await createReplacement(purchase));

    expect((await getSubscription(user)).productId).toBe(YEARLY_ID);
  });

  test('that was replaced cannot outlast the refund of its replacement', async () => {
    const { user, purchase } = await createSubscriber();
    const replacement = await createReplacement(purchase);
    refundSubscription(replacement);
    await sendNotification(replacement);

    expect((await submitReceipt(user, purchase)).status).toBe(410);
  });

  test("made again in the Play Store goes to the expired subscription's buyer", async () => {
    const user = await server.createUser();
    const purchase = await createPurchase(undefined);
    purchase.subscription.outOfAppPurchaseContext = {
      expiredExternalAccountIdentifiers: {
        obfuscatedExternalAccountId: user.id,
      },
    };

    await sendNotification(purchase);

    expect(await getPlan(user)).toBe('pro');
  });
});

describe('a notification', () => {
  test('of a pause suspends Pro', async () => {
    const { user, purchase } = await createSubscriber();
    purchase.subscription.subscriptionState = 'SUBSCRIPTION_STATE_PAUSED';

    await sendNotification(purchase, 10);

    expect(await getPlan(user)).toBe('free');
    expect((await getSubscription(user)).status).toBe('paused');
  });

  test('of a voided purchase ends Pro', async () => {
    const { user, purchase } = await createSubscriber();
    refundSubscription(purchase);

    await postGoogleNotification({
      voidedPurchaseNotification: { purchaseToken: purchase.receipt },
    });
    await waitForBillingJobs();

    expect(await getPlan(user)).toBe('free');
  });

  test('of an account hold that is repeated after the recovery keeps Pro', async () => {
    const { user, purchase } = await createSubscriber();
    startAccountHold(purchase);
    await sendNotification(purchase, 5);
    renewSubscription(purchase);
    await sendNotification(purchase, 1);

    await sendNotification(purchase, 5);

    expect(await getPlan(user)).toBe('pro');
  });

  test('for another app is ignored', async () => {
    const user = await server.createUser();
    const { receipt } = await createPurchase(user);

    await postGoogleNotification({
      packageName: 'example.other',
      subscriptionNotification: { purchaseToken: receipt },
    });
    await waitForBillingJobs();

    expect(await getPlan(user)).toBe('free');
  });

  test("from Play Console's test button is accepted", async () => {
    expect(
      (await postGoogleNotification({ testNotification: {} })).status,
    ).toBe(200);
  });
});

describe('a push token', () => {
  const getAudience = () => `${server.url}/webhooks/google-play`;

  test.each([
    { aud: 'https://other.example' },
    { iss: 'https://other.example' },
    { email: 'other@service-accounts.example' },
    { email_verified: false },
    { exp: 1 },
  ])('with %o is refused', async claims => {
    const token = await server.standIns.stores.google.signPushToken({
      aud: getAudience(),
      ...claims,
    });

    expect((await postGoogleNotification({}, token)).status).toBe(401);
  });

  test('signed with another key is refused', async () => {
    const validToken = await server.standIns.stores.google.signPushToken({
      aud: getAudience(),
    });
    const { privateKey } = await generateKeyPair('RS256');
    const token = await new SignJWT(decodeJwt(validToken))
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);

    expect((await postGoogleNotification({}, token)).status).toBe(401);
  });

  test('is required', async () => {
    expect((await postGoogleNotification({}, '')).status).toBe(401);
  });
});
