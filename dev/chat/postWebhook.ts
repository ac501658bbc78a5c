import { createHmac } from 'node:crypto';
import type { Channel } from '@tuckaway/contract';
import { FAKE_WHATSAPP_ENVIRONMENT } from './createFakeWhatsAppApi';

export const TELEGRAM_WEBHOOK_SECRET = 'dev-webhook-secret';

function getAuthenticationHeader(
  channel: Channel,
  body: string,
): Record<string, string> {
  if (channel === 'telegram')
    return { 'X-Telegram-Bot-Api-Secret-Token': TELEGRAM_WEBHOOK_SECRET };
  const digest = createHmac(
    'sha256',
    FAKE_WHATSAPP_ENVIRONMENT.WHATSAPP_APP_SECRET,
  )
    .update(body)
    .digest('hex');
  return { 'X-Hub-Signature-256': `sha256=${digest}` };
}

/** Delivers the JSON text `body` as the provider would. Throws unless the status is 200. */
export async function postWebhook(
  serverUrl: string,
  channel: Channel,
  body: string,
): Promise<void> {
  const response = await fetch(`${serverUrl}/webhooks/${channel}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...getAuthenticationHeader(channel, body),
    },
    body,
  });
  const responseText = await response.text();
  if (response.status !== 200) {
    throw new Error(
      `The ${channel} webhook responded with ${response.status}: ${responseText}`,
    );
  }
}
