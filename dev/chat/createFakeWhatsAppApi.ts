import { Router, type Response } from 'express';
import { z } from 'zod';
import {
  MAX_MESSAGE_LENGTH,
  sendFileContent,
  trySendQueuedError,
  type ProviderState,
} from './providerState';

export const FAKE_WHATSAPP_ENVIRONMENT = {
  WHATSAPP_ACCESS_TOKEN: 'fake-access-token',
  WHATSAPP_APP_SECRET: 'fake-app-secret',
  WHATSAPP_VERIFY_TOKEN: 'fake-verify-token',
  WHATSAPP_PHONE_NUMBER_ID: '200000000000001',
  WHATSAPP_PHONE_NUMBER: '+12025550100',
};

const sendMessageSchema = z.object({
  messaging_product: z.literal('whatsapp'),
  to: z.string().optional(),
  recipient: z.string().optional(),
});

const textContentSchema = z
  .object({
    type: z.literal('text'),
    text: z.object({ body: z.string().min(1).max(MAX_MESSAGE_LENGTH) }),
  })
  .transform(({ text }) => text.body);

const parameterSchema = z.object({
  type: z.literal('text'),
  text: z
    .string()
    .min(1)
    .refine(text => !/[\n\t]| {5}/.test(text)),
});

/** The template that docs/reminders.md gives for approval. */
const templateContentSchema = z
  .object({
    type: z.literal('template'),
    template: z.object({
      name: z.literal('saved_item_reminder'),
      language: z.object({ code: z.literal('en') }),
      components: z.tuple([
        z.object({
          type: z.literal('body'),
          parameters: z.tuple([parameterSchema, parameterSchema]),
        }),
      ]),
    }),
  })
  .transform(({ template }) => {
    const [title, link] = template.components[0].parameters;
    return `You asked Tuckaway to remind you about “${title.text}”. Open ${link.text} to see what you saved.`;
  });

/** Gives the text that the recipient sees. */
const contentSchema = z.union([textContentSchema, templateContentSchema]);

const ERRORS = {
  invalidToken: {
    status: 401,
    code: 190,
    message: 'Invalid OAuth access token',
  },
  invalidParameter: {
    status: 400,
    code: 100,
    message: '(#100) Invalid parameter',
  },
};

function sendError(response: Response, name: keyof typeof ERRORS): Response {
  const { status, ...error } = ERRORS[name];
  return response
    .status(status)
    .json({ error: { ...error, type: 'OAuthException' } });
}

/** The part of the WhatsApp Cloud API that the agent calls. It accepts any recipient. */
export function createFakeWhatsAppApi(state: ProviderState): Router {
  const { WHATSAPP_ACCESS_TOKEN, WHATSAPP_PHONE_NUMBER_ID } =
    FAKE_WHATSAPP_ENVIRONMENT;
  const router = Router();

  router.use((request, response, next) => {
    if (request.get('Authorization') === `Bearer ${WHATSAPP_ACCESS_TOKEN}`)
      next();
    else sendError(response, 'invalidToken');
  });

  router.post(`/${WHATSAPP_PHONE_NUMBER_ID}/messages`, (request, response) => {
    const { data } = sendMessageSchema.safeParse(request.body);
    const externalId = data?.to ?? data?.recipient;
    const { data: text } = contentSchema.safeParse(request.body);
    if (!text || !externalId) return sendError(response, 'invalidParameter');
    if (trySendQueuedError(state, externalId, response)) return;

    const { id } = state.transcript.addMessage({
      channel: 'whatsapp',
      externalId,
      type: 'reply',
      text,
    });
    response.json({
      messaging_product: 'whatsapp',
      contacts: [{ input: externalId }],
      messages: [{ id: `wamid.${id}` }],
    });
  });

  router.get('/attachments/:mediaId', (request, response) =>
    sendFileContent(state, request.params.mediaId, response),
  );

  router.get('/:mediaId', (request, response) => {
    const { mediaId } = request.params;
    const file = state.files.get(mediaId);
    if (!file) return sendError(response, 'invalidParameter');
    response.json({
      messaging_product: 'whatsapp',
      id: mediaId,
      url: `http://${request.host}${request.baseUrl}/attachments/${mediaId}`,
      mime_type: file.type,
      file_size: String(file.size),
    });
  });

  return router;
}
