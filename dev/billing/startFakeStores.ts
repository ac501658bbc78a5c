import { STORES } from '@tuckaway/contract';
import express, { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { startHttpServer } from '../../apps/server/src/http/startHttpServer';
import { createFakeAppStore } from './createFakeAppStore';
import { createFakeGooglePlay } from './createFakeGooglePlay';
import { orderSchema } from './order';

const checkoutSchema = orderSchema.extend({ store: z.enum(STORES) });

/** Starts a loopback App Store and Google Play, whose receipts the real validators accept. */
export async function startFakeStores() {
  const app = express();
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${server.port}`;
  const stores = {
    apple: createFakeAppStore(`${url}/apple`),
    google: await createFakeGooglePlay(`${url}/google`),
  };

  let interceptor: RequestHandler | null = null;
  app.use((request, response, next) =>
    interceptor ? interceptor(request, response, next) : next(),
  );
  app.use('/apple', stores.apple.router);
  app.use('/google', stores.google.router);

  const checkoutRouter = Router();
  checkoutRouter.post(
    '/purchases',
    express.json(),
    async (request, response) => {
      const { store, ...order } = checkoutSchema.parse(request.body);
      const { receipt } = await stores[store].createPurchase(order);
      response.json({ receipt });
    },
  );

  return {
    ...stores,
    /** The phone's fake `Billing` buys here, through the development server. */
    checkoutRouter,
    environment: {
      TERMS_URL: 'https://tuckaway.example/terms',
      PRIVACY_POLICY_URL: 'https://tuckaway.example/privacy',
      ...stores.apple.environment,
      ...stores.google.environment,
    },
    /** Runs `handler` ahead of both stores' routes, to inject a fault. `null` removes it. */
    interceptRequests(handler: RequestHandler | null) {
      interceptor = handler;
    },
    stop: () => server.stop(),
  };
}
