import { STORES } from '@tuckaway/contract';
import { describe, expect, test } from 'vitest';
import { waitUntil } from '../../../../test/support/waitUntil';
import { syncStaleSubscriptionsJob } from '../../src/billing/jobs';
import { enqueueJob } from '../../src/jobs/job';
import {
  disableRenewal,
  refundSubscription,
  renewSubscription,
  startAccountHold,
  startGracePeriod,
} from './storeChanges';
import {
  addDaysToNow,
  getPlan,
  getSubscription,
  submitReceipt,
  useStoreServer,
} from './support';

describe.each(STORES)('with a subscription from %s', store => {
  const {
    server,
    createPurchase,
    createSubscriber,
    sendNotification,
    failNextRequest,
    waitForBillingJobs,
  } = useStoreServer(store);

  async function setTimeAfterExpiry(user, duration) {
    server.clock.setTime((await getSubscription(user)).expiresAt);
    server.clock.advanceTime(duration);
  }

  /** Withholds the store's next JSON response. Resolves with the function that sends it. */
  function withholdNextResponse() {
    let sendResponse;
    server.standIns.stores.interceptRequests((_request, response, next) => {
      const sendJson = response.json.bind(response);
      response.json = body => {
        server.standIns.stores.interceptRequests(null);
        sendResponse = () => sendJson(body);
      };
      next();
    });
    return waitUntil(() => sendResponse);
  }

  test('a notification starts Pro although the app never submitted the receipt', async () => {
    const user = await server.createUser();

    await sendNotification(await createPurchase(user));

    expect(await getPlan(user)).toBe('pro');
  });

  test('a renewal extends Pro', async () => {
    const { user, purchase } = await createSubscriber();
    renewSubscription(purchase, addDaysToNow(60));
    await sendNotification(purchase);

    server.clock.advanceTime({ days: 45 });

    expect(await getPlan(user)).toBe('pro');
  });

  test.each([
    [23, 'pro'],
    [25, 'free'],
  ])(
    '%i hours after a renewal was due, the plan is %s',
    async (hours, plan) => {
      const { user } = await createSubscriber();

      await setTimeAfterExpiry(user, { hours });

      expect(await getPlan(user)).toBe(plan);
    },
  );

  test('Pro ends with the paid period once renewal is off', async () => {
    const { user, purchase } = await createSubscriber();
    disableRenewal(purchase);
    await sendNotification(purchase);

    await setTimeAfterExpiry(user, { seconds: 1 });

    expect(await getPlan(user)).toBe('free');
    expect(await getSubscription(user)).toBeNull();
  });

  test('Pro lasts until the end of a grace period', async () => {
    const { user, purchase } = await createSubscriber();
    const endDate = addDaysToNow(6);
    startGracePeriod(purchase, endDate);

    await sendNotification(purchase);

    expect((await user.getAccount()).proExpiresAt).toBe(endDate.toISOString());
  });

  test('a recovered payment brings Pro back', async () => {
    const { user, purchase } = await createSubscriber();
    startAccountHold(purchase);
    await sendNotification(purchase);

    renewSubscription(purchase);
    await sendNotification(purchase);

    expect(await getPlan(user)).toBe('pro');
  });

  test('refunding one of two subscriptions keeps Pro', async () => {
    const { user, purchase } = await createSubscriber();
    await submitReceipt(user, await createPurchase(user));

    refundSubscription(purchase);
    await sendNotification(purchase);

    expect(await getPlan(user)).toBe('pro');
  });

  test('a notification takes effect after a store outage', async () => {
    const { user, purchase } = await createSubscriber();
    refundSubscription(purchase);
    failNextRequest('/subscriptions');

    await sendNotification(purchase);

    expect(await getPlan(user)).toBe('free');
  });

  test('a slow read from before a refund does not undo it', async () => {
    const { user, purchase } = await createSubscriber();
    const withheldResponse = withholdNextResponse();
    const submission = submitReceipt(user, purchase);
    const sendResponse = await withheldResponse;
    refundSubscription(purchase);
    await sendNotification(purchase);

    sendResponse();
    await submission;

    expect(await getPlan(user)).toBe('free');
  });

  test('the hourly job finds a renewal whose notification was lost', async () => {
    const { user, purchase } = await createSubscriber();
    renewSubscription(purchase, addDaysToNow(60));
    server.clock.advanceTime({ days: 45 });

    await enqueueJob(server.database, syncStaleSubscriptionsJob, {});
    await waitForBillingJobs();

    expect(await getPlan(user)).toBe('pro');
  });

  test('the hourly job ends an account hold that the store no longer knows', async () => {
    const { user, purchase } = await createSubscriber();
    startAccountHold(purchase);
    await sendNotification(purchase);
    server.clock.advanceTime({ days: 2 });
    server.standIns.stores.interceptRequests((_request, response) =>
      response.sendStatus(404),
    );

    await enqueueJob(server.database, syncStaleSubscriptionsJob, {});
    await waitForBillingJobs();

    expect(await getSubscription(user)).toBeNull();
  });
});
