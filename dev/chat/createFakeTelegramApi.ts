import { isDeepStrictEqual } from 'node:util';
import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { Router, type Response } from 'express';
import { z } from 'zod';
import {
  MAX_MESSAGE_LENGTH,
  sendFileContent,
  trySendQueuedError,
  type ProviderState,
} from './providerState';

export const FAKE_BOT_TOKEN = '8000000001:fake-bot-token';

const BOT = {
  id: 8_000_000_001,
  is_bot: true,
  first_name: 'Tuckaway',
  username: 'tuckaway_example_bot',
};
const MAX_DOWNLOAD_BYTES = 20 * BYTES_PER_MEGABYTE;
const MAX_CALLBACK_DATA_BYTES = 64;

const sendMessageSchema = z.object({
  chat_id: z.coerce.string(),
  text: z.string().min(1).max(MAX_MESSAGE_LENGTH),
  // This fake renders no markup, so it refuses a message that Telegram would parse.
  parse_mode: z.never().optional(),
});
const buttonSchema = z.union([
  z.object({ text: z.string(), url: z.url({ protocol: /^(https?|tg)$/ }) }),
  z.object({
    text: z.string(),
    callback_data: z
      .string()
      .refine(data => Buffer.byteLength(data) <= MAX_CALLBACK_DATA_BYTES),
  }),
]);
const editMessageSchema = sendMessageSchema.extend({
  message_id: z.int(),
  reply_markup: z.object({ inline_keyboard: z.array(z.array(buttonSchema)) }),
});
const answerSchema = z.object({
  callback_query_id: z.string(),
  text: z.string().max(200).default(''),
});
const getFileSchema = z.object({ file_id: z.string() });

function sendResult(response: Response, result: unknown): Response {
  return response.json({ ok: true, result });
}

function sendError(
  response: Response,
  status: number,
  description: string,
): Response {
  return response
    .status(status)
    .json({ ok: false, error_code: status, description });
}

function createMethodRouter(state: ProviderState): Router {
  const { transcript, files } = state;
  const router = Router();

  router.post('/getMe', (_request, response) => sendResult(response, BOT));

  router.post('/sendMessage', (request, response) => {
    const { data } = sendMessageSchema.safeParse(request.body);
    if (!data) return sendError(response, 400, 'Bad Request: invalid message');
    const { chat_id: externalId, text } = data;
    if (trySendQueuedError(state, externalId, response)) return;
    const { id } = transcript.addMessage({
      channel: 'telegram',
      externalId,
      type: 'reply',
      text,
    });
    sendResult(response, { message_id: id, from: BOT, text });
  });

  router.post('/editMessageText', (request, response) => {
    const { data } = editMessageSchema.safeParse(request.body);
    if (!data) return sendError(response, 400, 'Bad Request: invalid message');
    const message = transcript.findMessage(data.message_id);
    if (message?.type !== 'reply' || message.externalId !== data.chat_id) {
      return sendError(response, 400, 'Bad Request: message to edit not found');
    }
    const edit = {
      text: data.text,
      buttons: data.reply_markup.inline_keyboard,
    };
    if (isDeepStrictEqual(edit, message.edit))
      return sendError(response, 400, 'Bad Request: message is not modified');
    message.edit = edit;
    sendResult(response, {
      message_id: message.id,
      from: BOT,
      text: edit.text,
    });
  });

  router.post('/answerCallbackQuery', (request, response) => {
    const { data } = answerSchema.safeParse(request.body);
    const externalId = data && state.unansweredTaps.get(data.callback_query_id);
    if (!externalId)
      return sendError(response, 400, 'Bad Request: query ID is invalid');
    state.unansweredTaps.delete(data.callback_query_id);
    transcript.addMessage({
      channel: 'telegram',
      externalId,
      type: 'tapAnswer',
      text: data.text,
    });
    sendResult(response, true);
  });

  router.post('/getFile', (request, response) => {
    const { file_id } = getFileSchema.parse(request.body);
    const file = files.get(file_id);
    if (!file) return sendError(response, 400, 'Bad Request: invalid file_id');
    if (file.size > MAX_DOWNLOAD_BYTES)
      return sendError(response, 400, 'Bad Request: file is too big');
    sendResult(response, {
      file_id,
      file_unique_id: file_id,
      file_size: file.size,
      file_path: `documents/${file_id}`,
    });
  });

  return router;
}

/** The part of the Telegram Bot API that the agent calls. It accepts any chat id. */
export function createFakeTelegramApi(state: ProviderState): Router {
  const router = Router();
  router.param('token', (_request, response, next, token) => {
    if (token === FAKE_BOT_TOKEN) next();
    else sendError(response, 401, 'Unauthorized');
  });
  router.use('/bot:token', createMethodRouter(state));
  router.get('/file/bot:token/documents/:fileId', (request, response) =>
    sendFileContent(state, request.params.fileId, response),
  );
  return router;
}
