import { Environment } from '@apple/app-store-server-library';
import { describe, expect, test } from 'vitest';
import { createFakeCertificateAuthority } from '../../../../dev/billing/createFakeCertificateAuthority';
import {
  changeProduct,
  refundSubscription,
  renewSubscription,
} from './storeChanges';
import {
  getPlan,
  getSubscription,
  MONTHLY_ID,
  submitReceipt,
  useStoreServer,
  YEARLY_ID,
} from './support';

const {
  server,
  createPurchase,
  createSubscriber,
  postAppleNotification,
  sendNotification,
  waitForBillingJobs,
} = useStoreServer('apple');

const signWithUntrustedChain = payload =>
  createFakeCertificateAuthority(server.url).signPayload(payload);

describe('a signed transaction', () => {
  test('from the sandbox is accepted, for App Review', async () => {
    const user = await server.createUser();
    const { receipt } = await server.standIns.stores.apple.createPurchase(
      { productId: MONTHLY_ID, accountId: user.id },
      Environment.SANDBOX,
    );

    await submitReceipt(user, { store: 'apple', receipt });

    expect(await getPlan(user)).toBe('pro');
  });

  test.each([
    { environment: Environment.XCODE },
    { environment: Environment.LOCAL_TESTING },
    { bundleId: 'example.other' },
  ])('with %o is refused', async fields => {
    const user = await server.createUser();
    const { subscription } = await createPurchase(user);
    const receipt = await server.standIns.stores.apple.authority.signPayload({
      ...subscription.transaction,
      ...fields,
    });

    expect(
      (await submitReceipt(user, { store: 'apple', receipt })).status,
    ).toBe(400);
  });

  test('from another root certificate is refused', async () => {
    const user = await server.createUser();
    const { subscription } = await createPurchase(user);
    const receipt = await signWithUntrustedChain(subscription.transaction);

    expect(
      (await submitReceipt(user, { store: 'apple', receipt })).status,
    ).toBe(400);
  });

  test("with another transaction's signature is refused", async () => {
    const user = await server.createUser();
    const [header, payload] = (await createPurchase(user)).receipt.split('.');
    const signature = (await createPurchase(user)).receipt.split('.')[2];
    const receipt = [header, payload, signature].join('.');

    expect(
      (await submitReceipt(user, { store: 'apple', receipt })).status,
    ).toBe(400);
  });

  test('moves a subscription to the account that bought it again', async () => {
    const { user, purchase } = await createSubscriber();
    const newUser = await server.createUser();
    purchase.subscription.transaction.appAccountToken = newUser.id;

    await submitReceipt(newUser, purchase);

    expect([await getPlan(user), await getPlan(newUser)]).toEqual([
      'free',
      'pro',
    ]);
  });
});

describe('a notification', () => {
  test.each([
    'PRICE_INCREASE',
    'REFUND_DECLINED',
    'CONSUMPTION_REQUEST',
    'A_FUTURE_TYPE',
  ])('%s keeps Pro', async type => {
    const { user, purchase } = await createSubscriber();

    await sendNotification(purchase, type);

    expect(await getPlan(user)).toBe('pro');
  });

  test('DID_CHANGE_RENEWAL_PREF changes the product', async () => {
    const { user, purchase } = await createSubscriber();
    changeProduct(purchase, YEARLY_ID);

    await sendNotification(purchase, 'DID_CHANGE_RENEWAL_PREF');

    expect((await getSubscription(user)).productId).toBe(YEARLY_ID);
  });

  test('REFUND_REVERSED brings Pro back', async () => {
    const { user, purchase } = await createSubscriber();
    refundSubscription(purchase);
    await sendNotification(purchase, 'REFUND');
    renewSubscription(purchase);

    await sendNotification(purchase, 'REFUND_REVERSED');

    expect(await getPlan(user)).toBe('pro');
  });

  test('that arrives after a later refund does not undo it', async () => {
    const { user, purchase } = await createSubscriber();
    const renewal = await server.standIns.stores.apple.buildNotification(
      'DID_RENEW',
      purchase.subscription,
    );
    refundSubscription(purchase);
    await sendNotification(purchase, 'REFUND');

    await postAppleNotification(renewal);
    await waitForBillingJobs();

    expect(await getPlan(user)).toBe('free');
  });

  test('TEST is accepted', async () => {
    const payload =
      await server.standIns.stores.apple.buildNotification('TEST');

    expect((await postAppleNotification(payload)).status).toBe(200);
  });

  test.each([
    { bundleId: 'example.other' },
    { appAppleId: 1 },
    { environment: Environment.XCODE },
  ])('with %o is refused', async fields => {
    const payload =
      await server.standIns.stores.apple.buildNotification('TEST');
    Object.assign(payload.data, fields);

    expect((await postAppleNotification(payload)).status).toBe(401);
  });

  test('from another root certificate is refused', async () => {
    const payload =
      await server.standIns.stores.apple.buildNotification('TEST');

    const response = await server.api.post('/webhooks/app-store', {
      signedPayload: await signWithUntrustedChain(payload),
    });

    expect(response.status).toBe(401);
  });
});
