import { randomUUID } from 'node:crypto';
import type { Chat } from '../../apps/server/src/agent/channelAdapter';
import {
  buildButtonTapUpdate,
  buildTelegramUpdates,
} from './buildTelegramUpdates';
import { buildWhatsAppWebhooks } from './buildWhatsAppWebhooks';
import { postWebhook } from './postWebhook';
import type { ProviderState } from './providerState';
import type { UserFile } from './userMessage';

const WEBHOOK_BUILDERS = {
  telegram: buildTelegramUpdates,
  whatsapp: buildWhatsAppWebhooks,
};
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png'];

/** Simulates one person's chat app: each action reaches the server as the provider's webhook. */
export function createFakeChatClient(
  serverUrl: string,
  state: ProviderState,
  chat: Chat,
) {
  const { channel, externalId } = chat;
  const deliverWebhook = (payload: object) =>
    postWebhook(serverUrl, channel, JSON.stringify(payload));

  function uploadFile(file: File): UserFile {
    const mediaId = randomUUID();
    state.files.set(mediaId, file);
    state.transcript.addMessage({ ...chat, type: 'userFile', text: file.name });
    return { mediaId, file, isPhoto: PHOTO_MIME_TYPES.includes(file.type) };
  }

  async function sendMessage(text: string, files: File[]): Promise<void> {
    const payloads = WEBHOOK_BUILDERS[channel](externalId, {
      text,
      files: files.map(uploadFile),
    });
    if (text) state.transcript.addMessage({ ...chat, type: 'userText', text });
    for (const payload of payloads) await deliverWebhook(payload);
  }

  return {
    deliverWebhook,
    sendText: (text: string) => sendMessage(text, []),
    sendFiles: (files: File[], caption = '') => sendMessage(caption, files),
    sendButtonTap(tap: { messageId: number; data: string }): Promise<void> {
      const update = buildButtonTapUpdate(externalId, tap);
      state.unansweredTaps.set(update.callback_query.id, externalId);
      return deliverWebhook(update);
    },
  };
}
