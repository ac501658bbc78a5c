import { createHmac } from 'node:crypto';
import express, { Router, type Request } from 'express';
import { z } from 'zod';
import { isSameSecret } from '../../crypto/secrets';
import { ApiError } from '../../http/ApiError';
import { enqueueJob } from '../../jobs/job';
import type { Logger } from '../../logging/logger';
import { addDuration } from '../../time/addDuration';
import type { WhatsAppConfig } from '../config';
import {
  enqueueInboundEvent,
  type InboundQueueDependencies,
} from '../inbound/inboundQueue';
import { handleWhatsAppFailureJob } from '../jobs';
import {
  parseWhatsAppWebhook,
  type DeliveryFailure,
} from './parseWhatsAppWebhook';

// The largest body that Meta documents.
const MAX_BODY_SIZE = '3mb';

// A status can arrive before the sender has stored the message's id.
const FAILURE_HANDLING_DELAY = { seconds: 5 };

const handshakeSchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});

export interface WhatsAppRouterDependencies extends InboundQueueDependencies {
  logger: Logger;
}

/** The signature covers the raw bytes: serializing the parsed JSON again would change its escapes. */
function parseSignedBody(request: Request, appSecret: string): unknown {
  const rawBody = Buffer.isBuffer(request.body) ? request.body : '';
  const digest = createHmac('sha256', appSecret).update(rawBody).digest('hex');
  if (
    !isSameSecret(request.get('X-Hub-Signature-256') ?? '', `sha256=${digest}`)
  ) {
    throw new ApiError('unauthenticated', 'The signature is missing or wrong.');
  }
  try {
    return JSON.parse(rawBody.toString());
  } catch {
    throw new ApiError('invalid_request', 'The body is not JSON.');
  }
}

function enqueueDeliveryFailure(
  { database, logger }: WhatsAppRouterDependencies,
  { messageId, errorCode }: DeliveryFailure,
): Promise<void> {
  logger.warn({ errorCode }, 'WhatsApp message not delivered');
  return enqueueJob(
    database,
    handleWhatsAppFailureJob,
    { messageId },
    { runAt: addDuration(new Date(), FAILURE_HANDLING_DELAY) },
  );
}

export function createWhatsAppRouter(
  dependencies: WhatsAppRouterDependencies,
  { verifyToken, appSecret, phoneNumberId }: WhatsAppConfig,
): Router {
  const router = Router();

  router.get('/webhooks/whatsapp', (request, response) => {
    const { data: handshake } = handshakeSchema.safeParse(request.query);
    if (
      !handshake ||
      !isSameSecret(handshake['hub.verify_token'], verifyToken)
    ) {
      throw new ApiError('forbidden', 'The verify token is missing or wrong.');
    }
    response.type('text/plain').send(handshake['hub.challenge']);
  });

  router.post(
    '/webhooks/whatsapp',
    express.raw({ type: 'application/json', limit: MAX_BODY_SIZE }),
    async (request, response) => {
      const { envelopes, deliveryFailures } = parseWhatsAppWebhook(
        parseSignedBody(request, appSecret),
        phoneNumberId,
      );
      for (const envelope of envelopes)
        await enqueueInboundEvent(dependencies, envelope);
      for (const failure of deliveryFailures)
        await enqueueDeliveryFailure(dependencies, failure);
      response.end();
    },
  );

  return router;
}
