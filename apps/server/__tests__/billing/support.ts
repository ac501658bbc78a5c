import { APPLICATION_ID } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import { afterEach, expect } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { addDuration } from '../../src/time/addDuration';

export const MONTHLY_ID = 'app.tuckaway.pro.monthly';
export const YEARLY_ID = 'app.tuckaway.pro.yearly';

export const addDaysToNow = days => addDuration(new Date(), { days });

export const submitReceipt = (user, { store, receipt }) =>
  user.api.post('/v1/billing/purchases', { store, receipt });

export const getPlan = async user => (await user.getAccount()).plan;

export const getSubscription = async user =>
  (await user.api.get('/v1/billing')).data.subscription;

/** A test server with functions that simulate `store`. */
export function useStoreServer(store) {
  const server = useTestServer();
  afterEach(() => server.standIns.stores.interceptRequests(null));

  /** Pays in the store. The server is not told. */
  async function createPurchase(user, productId = MONTHLY_ID) {
    const order = { productId, accountId: user?.id };
    return {
      store,
      ...(await server.standIns.stores[store].createPurchase(order)),
    };
  }

  function waitForBillingJobs() {
    return waitUntil(async () => {
      const job = await server.database.queryFirstRow(sql`
        SELECT id FROM graphile_worker.jobs
        WHERE task_identifier IN
          ('sync_subscription', 'sync_stale_subscriptions', 'acknowledge_purchase')`);
      return job === undefined;
    });
  }

  async function createSubscriber() {
    const user = await server.createUser();
    const purchase = await createPurchase(user);
    expect((await submitReceipt(user, purchase)).status).toBe(200);
    await waitForBillingJobs();
    return { user, purchase };
  }

  async function postAppleNotification(payload) {
    const signedPayload =
      await server.standIns.stores.apple.authority.signPayload(payload);
    return server.api.post('/webhooks/app-store', { signedPayload });
  }

  async function postGoogleNotification(fields, pushToken?) {
    const url = `${server.url}/webhooks/google-play`;
    const token =
      pushToken ??
      (await server.standIns.stores.google.signPushToken({ aud: url }));
    const notification = {
      version: '1.0',
      packageName: APPLICATION_ID,
      ...fields,
    };
    return server.api.post(
      url,
      { message: { messageId: '1', data: btoa(JSON.stringify(notification)) } },
      { headers: { Authorization: `Bearer ${token}` } },
    );
  }

  /** Sends the store's notification about `purchase`, and waits for its effect. */
  async function sendNotification(
    { subscription, receipt },
    notificationType?,
  ) {
    const { apple } = server.standIns.stores;
    const response =
      store === 'apple'
        ? await postAppleNotification(
            await apple.buildNotification(notificationType, subscription),
          )
        : await postGoogleNotification({
            subscriptionNotification: {
              notificationType,
              purchaseToken: receipt,
            },
          });
    expect(response.status).toBe(200);
    await waitForBillingJobs();
  }

  /** Makes the store answer the next request whose URL contains `urlPart` with 503. */
  function failNextRequest(urlPart) {
    server.standIns.stores.interceptRequests((request, response, next) => {
      if (!request.url.includes(urlPart)) return next();
      server.standIns.stores.interceptRequests(null);
      response.sendStatus(503);
    });
  }

  return {
    server,
    createPurchase,
    createSubscriber,
    postAppleNotification,
    postGoogleNotification,
    sendNotification,
    failNextRequest,
    waitForBillingJobs,
  };
}
