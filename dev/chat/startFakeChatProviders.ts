import { CHANNELS } from '@tuckaway/contract';
import express from 'express';
import type { Environment } from '../../apps/server/src/config';
import { startHttpServer } from '../../apps/server/src/http/startHttpServer';
import { createFakeTelegramApi, FAKE_BOT_TOKEN } from './createFakeTelegramApi';
import {
  createFakeWhatsAppApi,
  FAKE_WHATSAPP_ENVIRONMENT,
} from './createFakeWhatsAppApi';
import { TELEGRAM_WEBHOOK_SECRET } from './postWebhook';
import { createProviderState } from './providerState';

export const AGENT_INBOUND_SECRET = 'dev-agent-secret';

const TOKEN_VARIABLES = {
  telegram: 'TELEGRAM_BOT_TOKEN',
  whatsapp: 'WHATSAPP_ACCESS_TOKEN',
};

/** Serves both provider APIs on loopback. A channel with a token in `variables` keeps its own API. */
export async function startFakeChatProviders(variables: Environment) {
  const state = createProviderState();
  const app = express()
    .use(express.json())
    .use('/telegram', createFakeTelegramApi(state))
    .use('/whatsapp', createFakeWhatsAppApi(state));
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const origin = `http://127.0.0.1:${server.port}`;
  const fakeChannels = CHANNELS.filter(
    channel => !variables[TOKEN_VARIABLES[channel]],
  );

  return {
    ...state,
    fakeChannels,
    environment: {
      AGENT_INBOUND_SECRET,
      TELEGRAM_WEBHOOK_SECRET,
      ...(fakeChannels.includes('telegram') && {
        TELEGRAM_BOT_TOKEN: FAKE_BOT_TOKEN,
        TELEGRAM_API_URL: `${origin}/telegram`,
      }),
      ...(fakeChannels.includes('whatsapp') && {
        ...FAKE_WHATSAPP_ENVIRONMENT,
        WHATSAPP_API_URL: `${origin}/whatsapp`,
      }),
    },
    stop: () => server.stop(),
  };
}
