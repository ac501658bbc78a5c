import { Bot } from 'grammy';
import type { TelegramConfig } from '../../apps/server/src/agent/config';
import { enqueueInboundEvent } from '../../apps/server/src/agent/inbound/inboundQueue';
import { parseTelegramUpdate } from '../../apps/server/src/agent/telegram/parseTelegramUpdate';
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

  // Starting to poll deletes the webhook, which would disconnect a deployed server.
  const webhook = await bot.api.getWebhookInfo();
  if (webhook.url) {
    logger.warn(
      'The bot of TELEGRAM_BOT_TOKEN has a webhook, so it is not polled',
    );
  } else {
    bot
      .start({
        allowed_updates: ['message', 'callback_query', 'my_chat_member'],
      })
      .catch((error: unknown) =>
        logger.error({ err: error }, 'Telegram polling stopped'),
      );
  }
  return { stop: () => bot.stop() };
}
