import { MAX_FILE_MEGABYTES } from '@tuckaway/contract';
import { z } from 'zod';
import type { ChannelAdapter, SentMessage } from '../channelAdapter';
import { assertFileSize, ChannelError } from '../ChannelError';
import type { WhatsAppConfig } from '../config';
import { openDownload } from '../fetchFromProvider';
import { callGraphApi } from './callGraphApi';
import { isTrustedMediaUrl } from './isTrustedMediaUrl';

const BUSINESS_SCOPED_USER_ID = /^[A-Z]{2}\./;

const sendResultSchema = z.object({
  messages: z.tuple([z.object({ id: z.string() })]),
});
const mediaResultSchema = z.object({
  url: z.url(),
  file_size: z.coerce.number().default(0),
});

export interface WhatsAppAdapter extends ChannelAdapter {
  /** Only an approved template reaches a user who last wrote over 24 hours ago. */
  sendReminderTemplate(
    externalId: string,
    values: { itemTitle: string; itemLink: string },
  ): Promise<SentMessage>;
}

export function createWhatsAppAdapter(config: WhatsAppConfig): WhatsAppAdapter {
  async function sendMessage(
    externalId: string,
    content: object,
  ): Promise<SentMessage> {
    const recipient = BUSINESS_SCOPED_USER_ID.test(externalId)
      ? { recipient: externalId }
      : { to: externalId };
    const { messages } = await callGraphApi(config, {
      path: `${config.phoneNumberId}/messages`,
      body: {
        messaging_product: 'whatsapp',
        recipient_type: 'individual',
        ...recipient,
        ...content,
      },
      resultSchema: sendResultSchema,
    });
    return { messageId: messages[0].id };
  }

  return {
    maxFileMegabytes: MAX_FILE_MEGABYTES,

    getChatUrl: linkCode =>
      Promise.resolve(
        `https://wa.me/${config.phoneNumber.replace('+', '')}?text=${linkCode}`,
      ),

    sendText: (externalId, text) =>
      sendMessage(externalId, {
        type: 'text',
        text: { body: text, preview_url: false },
      }),

    sendReminderTemplate(externalId, { itemTitle, itemLink }) {
      const { name, languageCode } = config.reminderTemplate;
      const parameters = [
        { type: 'text', text: itemTitle },
        { type: 'text', text: itemLink },
      ];
      return sendMessage(externalId, {
        type: 'template',
        template: {
          name,
          language: { code: languageCode },
          components: [{ type: 'body', parameters }],
        },
      });
    },

    // A media URL lasts five minutes, so each download asks for a new one.
    async openAttachment(mediaId) {
      const media = await callGraphApi(config, {
        path: encodeURIComponent(mediaId),
        resultSchema: mediaResultSchema,
      });
      assertFileSize(media.file_size, MAX_FILE_MEGABYTES);
      if (!isTrustedMediaUrl(media.url, config.apiUrl)) {
        throw new ChannelError(
          'permanent',
          `Untrusted media host ${new URL(media.url).host}`,
        );
      }
      return openDownload(media.url, {
        Authorization: `Bearer ${config.accessToken}`,
      });
    },
  };
}
