import {
  acknowledgeNotificationsRequestSchema,
  type PendingNotificationListResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import type { PushSender } from './pushSender';
import { acknowledgeNotifications, listPendingNotifications } from './queries';

interface PushRouterDependencies {
  database: Database;
  pushSender: PushSender;
}

export function createPushRouter({
  database,
  pushSender,
}: PushRouterDependencies): Router {
  const router = Router();

  router.put('/push/device', async (request, response) => {
    await pushSender.register(getSession(request).id);
    response.status(204).end();
  });

  router.get('/push/notifications', async (request, response) => {
    const notifications = await listPendingNotifications(
      database,
      getSession(request).id,
    );
    response.json({ notifications } satisfies PendingNotificationListResponse);
  });

  router.post('/push/acknowledgements', async (request, response) => {
    const { ids } = acknowledgeNotificationsRequestSchema.parse(request.body);
    await acknowledgeNotifications(database, getSession(request).id, ids);
    response.status(204).end();
  });

  return router;
}
