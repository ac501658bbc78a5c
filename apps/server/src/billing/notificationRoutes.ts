import { STORES } from '@tuckaway/contract';
import express, { Router } from 'express';
import { ApiError } from '../http/ApiError';
import { getBearerToken } from '../http/getBearerToken';
import { NOTIFICATION_PATHS } from './config';
import type { BillingDependencies } from './dependencies';
import { enqueueSubscriptionSync } from './jobs';

/** Serves the notification route of each enabled store. It needs no session. */
export function createStoreNotificationRouter({
  database,
  storeClients,
}: BillingDependencies): Router {
  const router = Router();
  const parseJsonBody = express.json({ limit: '1mb' });

  for (const store of STORES) {
    const client = storeClients[store];
    if (!client) continue;

    router.post(
      NOTIFICATION_PATHS[store],
      parseJsonBody,
      async (request, response) => {
        const notification = await client.verifyNotification({
          body: request.body,
          bearerToken: getBearerToken(request),
        });
        if (!notification)
          throw new ApiError('unauthenticated', 'The signature is invalid.');

        const { externalId } = notification;
        if (externalId)
          await enqueueSubscriptionSync(database, { store, externalId });
        response.sendStatus(200);
      },
    );
  }

  return router;
}
