import { STORES, SUMMARY_WORD_THRESHOLD } from '@tuckaway/contract';
import { describe, expect, test } from 'vitest';
import { waitUntil } from '../../../../test/support/waitUntil';
import {
  changeProduct,
  expireSubscription,
  refundSubscription,
} from './storeChanges';
import {
  getPlan,
  getSubscription,
  MONTHLY_ID,
  submitReceipt,
  useStoreServer,
} from './support';

describe.each(STORES)('a purchase from %s', store => {
  const {
    server,
    createPurchase,
    createSubscriber,
    sendNotification,
    failNextRequest,
  } = useStoreServer(store);

  test('makes its buyer Pro', async () => {
    const user = await server.createUser();

    const response = await submitReceipt(user, await createPurchase(user));

    expect(response.data).toMatchObject({
      status: 'active',
      user: { plan: 'pro', isProRenewing: true, usage: { saveLimit: null } },
    });
  });

  test("appears as the account's subscription", async () => {
    const { user } = await createSubscriber();

    expect(await getSubscription(user)).toEqual({
      store,
      productId: MONTHLY_ID,
      status: 'active',
      expiresAt: expect.any(String),
      isRenewing: true,
    });
  });

  test('adds summaries to earlier long texts', async () => {
    const user = await server.createUser();
    const body = 'word '.repeat(SUMMARY_WORD_THRESHOLD + 1);
    const item = await user.saveProcessedItem({ title: 'Essay', body });

    await submitReceipt(user, await createPurchase(user));

    const summary = await waitUntil(
      async () => (await user.getItem(item.id)).summary,
    );
    expect(summary).toBe('Summary of Essay.');
  });

  test('adds no time when it is submitted again', async () => {
    const { user, purchase } = await createSubscriber();
    const { proExpiresAt } = await user.getAccount();

    const response = await submitReceipt(user, purchase);

    expect(response.data.user.proExpiresAt).toBe(proExpiresAt);
  });

  test('is refused once it has expired', async () => {
    const user = await server.createUser();
    const purchase = await createPurchase(user);
    expireSubscription(purchase);

    expect((await submitReceipt(user, purchase)).status).toBe(410);
    expect(await getPlan(user)).toBe('free');
  });

  test('cannot undo its refund by being replayed', async () => {
    const { user, purchase } = await createSubscriber();
    refundSubscription(purchase);
    await sendNotification(purchase);

    expect((await submitReceipt(user, purchase)).status).toBe(410);
    expect(await getPlan(user)).toBe('free');
  });

  test('is refused if it is for another product', async () => {
    const user = await server.createUser();
    const purchase = await createPurchase(user);
    changeProduct(purchase, 'app.tuckaway.tip');

    expect((await submitReceipt(user, purchase)).status).toBe(400);
  });

  test.each([
    'canned-receipt',
    '..',
    'a/../b?c',
    'a\u0000b',
    '\ud800',
    'a'.repeat(20_001),
  ])('is refused with invented receipt %#', async receipt => {
    const user = await server.createUser();

    expect((await submitReceipt(user, { store, receipt })).status).toBe(400);
  });

  test('is limited to 60 submissions in ten minutes', async () => {
    const user = await server.createUser();
    const purchase = { store, receipt: '..' };
    await Promise.all(
      Array.from({ length: 60 }, () => submitReceipt(user, purchase)),
    );

    expect((await submitReceipt(user, purchase)).status).toBe(429);
  });

  test('can be submitted again after a store outage', async () => {
    const user = await server.createUser();
    const purchase = await createPurchase(user);
    failNextRequest('/subscriptions');

    expect((await submitReceipt(user, purchase)).status).toBe(503);
    expect((await submitReceipt(user, purchase)).status).toBe(200);
  });

  test('is refused from an account other than its buyer, even if that submits it first', async () => {
    const buyer = await server.createUser();
    const otherUser = await server.createUser();

    const response = await submitReceipt(
      otherUser,
      await createPurchase(buyer),
    );

    expect(response.status).toBe(409);
    expect([await getPlan(buyer), await getPlan(otherUser)]).toEqual([
      'pro',
      'free',
    ]);
  });

  test('without a buyer goes to exactly one of the accounts that submit it', async () => {
    const users = await Promise.all([1, 2, 3].map(() => server.createUser()));
    const purchase = await createPurchase(undefined);

    await Promise.all(users.map(user => submitReceipt(user, purchase)));

    expect((await Promise.all(users.map(getPlan))).sort()).toEqual([
      'free',
      'free',
      'pro',
    ]);
  });

  test("can be restored to a new account after its buyer's is deleted", async () => {
    const { user, purchase } = await createSubscriber();
    await user.api.delete('/v1/me', { data: { confirmation: 'DELETE' } });
    const newUser = await server.createUser();

    await submitReceipt(newUser, purchase);

    expect(await getPlan(newUser)).toBe('pro');
  });
});
