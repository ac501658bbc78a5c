import { Bot } from 'grammy';
import type { TelegramConfig } from '../../apps/server/src/agent/config';
import { enqueueInboundEvent } from '../../apps/server/src/agent/inbound/inboundQueue';
import { parseTelegramUpdate } from '../../apps/server/src/agent/telegram/parseTelegramUpdate';
import { StartupError } from '../../apps/server/src/logging/StartupError';
import type { Services } from '../../apps/server/src/services';

/** Long-polls a real bot, which needs no public HTTPS address. */
export async function startTelegramPolling(
  services: Services,
  { apiUrl, botToken }: TelegramConfig,
) {
  const { logger } = services;
  const bot = new Bot(botToken, { client: { apiRoot: apiUrl } });
  bot.use(async ({ update }) => {
    const envelope = parseTelegramUpdate(update);
    if (envelope) await enqueueInboundEvent(services, envelope);
  });

  // grammY's errors hold the token. The logger omits it; the console would print it.
  const logError = (error: unknown) =>
    logger.error({ err: error }, 'Telegram polling failed');
  bot.catch(logError);
  const webhook = await bot.api.getWebhookInfo().catch((error: unknown) => {
    throw new StartupError(`Check TELEGRAM_BOT_TOKEN. ${String(error)}`);
  });

  // Starting to poll deletes the webhook, which would disconnect a deployed server.
  if (webhook.url) {
    throw new StartupError(
      'The bot of TELEGRAM_BOT_TOKEN has a webhook. Use a separate bot for development.',
    );
  }
  bot
    .start({ allowed_updates: ['message', 'callback_query', 'my_chat_member'] })
    .catch(logError);
  return { stop: () => bot.stop().catch(logError) };
}
