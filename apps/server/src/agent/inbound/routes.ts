import {
  channelSchema,
  createTextSchema,
  MAX_TEXT_LENGTH,
} from '@tuckaway/contract';
import express, { Router } from 'express';
import { z } from 'zod';
import { getBearerToken } from '../../http/getBearerToken';
import type { AgentConfig } from '../config';
import { assertChannelEnabled, type ChannelAdapters } from '../enabledChannels';
import { createTelegramRouter } from '../telegram/routes';
import {
  createWhatsAppRouter,
  type WhatsAppRouterDependencies,
} from '../whatsapp/routes';
import {
  attachmentRefSchema,
  createInboundMessage,
  providerIdSchema,
} from './inboundEvent';
import { enqueueInboundEvent } from './inboundQueue';
import { requireSecret } from './requireSecret';

// Fits a text of the greatest length, with every character escaped.
const MAX_BODY_SIZE = '6mb';

const inboundRequestSchema = z.object({
  channel: channelSchema,
  externalId: providerIdSchema,
  text: createTextSchema(MAX_TEXT_LENGTH).nullish(),
  attachmentRef: attachmentRefSchema.nullish(),
  messageId: providerIdSchema.nullish(),
});

interface InboundRouterDependencies extends WhatsAppRouterDependencies {
  config: { agent: AgentConfig };
  channelAdapters: ChannelAdapters;
}

/** These routes check their own secrets and parse their own bodies. */
export function createInboundRouter(
  dependencies: InboundRouterDependencies,
): Router {
  const { inboundSecret, telegram, whatsapp } = dependencies.config.agent;
  const router = Router();

  if (telegram) router.use(createTelegramRouter(dependencies, telegram));
  if (whatsapp) router.use(createWhatsAppRouter(dependencies, whatsapp));
  if (!inboundSecret) return router;

  router.post(
    '/agent/inbound',
    requireSecret(inboundSecret, getBearerToken),
    express.json({ limit: MAX_BODY_SIZE }),
    async (request, response) => {
      const { text, attachmentRef, messageId, ...chat } =
        inboundRequestSchema.parse(request.body);
      assertChannelEnabled(dependencies.channelAdapters, chat.channel);
      await enqueueInboundEvent(dependencies, {
        chat,
        eventId: messageId ?? undefined,
        event: createInboundMessage(
          text ?? '',
          attachmentRef ? { ref: attachmentRef } : undefined,
        ),
      });
      response.json({});
    },
  );

  return router;
}
