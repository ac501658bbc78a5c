import { fileURLToPath } from 'node:url';
import { channelSchema, type Channel } from '@tuckaway/contract';
import { build } from 'esbuild';
import express, { Router } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { createFakeChatClient } from '../chat/createFakeChatClient';
import type { ConsoleState } from '../console/consoleState';
import {
  EMPTY_ACCOUNT_EMAIL,
  SAMPLE_ACCOUNT_EMAIL,
} from '../samples/createSampleAccounts';
import { PREVIEW_URL } from './addresses';
import type { StandIns } from './startStandIns';

const CONSOLE_EXTERNAL_IDS: Record<Channel, string> = {
  telegram: '7000000100',
  whatsapp: 'US.10000000000000000100',
};

const TEST_LOGINS = [
  { email: SAMPLE_ACCOUNT_EMAIL, description: 'Pro, with sample saves' },
  { email: EMPTY_ACCOUNT_EMAIL, description: 'Free, starts empty' },
];

const messageSchema = z.object({ text: z.string() });
const buttonTapSchema = z.object({ messageId: z.int(), data: z.string() });

const resolvePath = (relativePath: string) =>
  fileURLToPath(new URL(relativePath, import.meta.url));

async function bundleConsole(): Promise<string | undefined> {
  const { outputFiles } = await build({
    entryPoints: [resolvePath('../console/main.tsx')],
    bundle: true,
    write: false,
  });
  return outputFiles[0]?.text;
}

function getConsoleState({
  chat,
  smtpCapture,
  pushCapture,
}: StandIns): ConsoleState {
  return {
    previewUrl: PREVIEW_URL,
    testLogins: TEST_LOGINS,
    channels: chat.fakeChannels,
    messages: chat.transcript.messages.filter(
      ({ channel, externalId }) => externalId === CONSOLE_EXTERNAL_IDS[channel],
    ),
    emails: smtpCapture.emails,
    pushNotifications: pushCapture.notifications,
  };
}

/** Serves the development console and the routes that only it calls. */
export function createConsoleRouter(
  serverUrl: string,
  standIns: StandIns,
): Router {
  const router = Router();

  function createClient(channelName: unknown) {
    const channel = channelSchema.parse(channelName);
    return createFakeChatClient(serverUrl, standIns.chat, {
      channel,
      externalId: CONSOLE_EXTERNAL_IDS[channel],
    });
  }

  const publicDirectory = resolvePath('../console/public');
  router.get('/', (_request, response) =>
    response.sendFile('index.html', { root: publicDirectory }),
  );
  router.use(
    express.static(publicDirectory),
    express.static(resolvePath('../../apps/mobile/assets')),
  );
  router.get('/console.js', async (_request, response) =>
    response.type('js').send(await bundleConsole()),
  );
  router.get('/console-state', (_request, response) =>
    response.json(getConsoleState(standIns)),
  );

  router.post(
    '/chats/:channel/messages',
    multer({ defParamCharset: 'utf8' }).array('files'),
    async (request, response) => {
      const uploads = Array.isArray(request.files) ? request.files : [];
      const files = uploads.map(
        ({ buffer, originalname, mimetype }) =>
          new File([new Uint8Array(buffer)], originalname, { type: mimetype }),
      );
      await createClient(request.params.channel).sendFiles(
        files,
        messageSchema.parse(request.body).text,
      );
      response.status(204).end();
    },
  );

  router.post(
    '/chats/telegram/button-taps',
    express.json(),
    async (request, response) => {
      await createClient('telegram').sendButtonTap(
        buttonTapSchema.parse(request.body),
      );
      response.status(204).end();
    },
  );

  return router;
}
