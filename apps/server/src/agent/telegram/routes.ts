import express, { Router } from 'express';
import type { TelegramConfig } from '../config';
import {
  enqueueInboundEvent,
  type InboundQueueDependencies,
} from '../inbound/inboundQueue';
import { requireSecret } from '../inbound/requireSecret';
import { parseTelegramUpdate } from './parseTelegramUpdate';

// Far above any real update, and below the longest text that an item can hold.
const MAX_BODY_SIZE = '0.5mb';

export function createTelegramRouter(
  dependencies: InboundQueueDependencies,
  { webhookSecret }: TelegramConfig,
): Router {
  const router = Router();

  router.post(
    '/webhooks/telegram',
    requireSecret(webhookSecret, request =>
      request.get('X-Telegram-Bot-Api-Secret-Token'),
    ),
    express.json({ limit: MAX_BODY_SIZE }),
    async (request, response) => {
      const envelope = parseTelegramUpdate(request.body);
      if (envelope) await enqueueInboundEvent(dependencies, envelope);
      // An ignored update is acknowledged too: an error would block the chat's later updates.
      response.end();
    },
  );

  return router;
}
