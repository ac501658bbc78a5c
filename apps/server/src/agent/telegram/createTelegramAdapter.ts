import { Api, GrammyError } from 'grammy';
import type { ChannelAdapter } from '../channelAdapter';
import { ChannelError, type ChannelErrorKind } from '../ChannelError';
import type { TelegramConfig } from '../config';
import { API_TIMEOUT_SECONDS, openDownload } from '../fetchFromProvider';
import type { ItemCard } from '../replies/itemCard';
import { renderItemCard } from './renderItemCard';

// The Bot API refuses to serve a larger file.
const MAX_FILE_MEGABYTES = 20;

// Without a parse_mode, a title is never interpreted as markup.
const TEXT_OPTIONS = { link_preview_options: { is_disabled: true } };

export interface TelegramAdapter extends ChannelAdapter {
  /** Replaces the text and the buttons of a sent message. */
  showItemCard(
    externalId: string,
    messageId: string,
    card: ItemCard,
  ): Promise<void>;
  answerButtonTap(tapId: string, text?: string): Promise<void>;
}

function getErrorKind({
  error_code: status,
  description,
}: GrammyError): ChannelErrorKind {
  if (status === 429 || status >= 500) return 'temporary';
  if (status === 403) return 'blocked';
  return description.includes('file is too big') ? 'fileTooLarge' : 'permanent';
}

function throwChannelError(error: unknown): never {
  throw error instanceof GrammyError
    ? new ChannelError(
        getErrorKind(error),
        error.message,
        error.parameters.retry_after,
      )
    : new ChannelError(
        'temporary',
        'No valid response from the Telegram Bot API',
      );
}

function isUnchangedMessageError(error: unknown): boolean {
  return (
    error instanceof GrammyError &&
    error.description.includes('message is not modified')
  );
}

export function createTelegramAdapter(
  { apiUrl, botToken }: TelegramConfig,
  publicUrl: string,
): TelegramAdapter {
  const api = new Api(botToken, {
    apiRoot: apiUrl,
    timeoutSeconds: API_TIMEOUT_SECONDS,
  });
  let botUsername: string | undefined;

  return {
    maxFileMegabytes: MAX_FILE_MEGABYTES,

    async getChatUrl(linkCode) {
      botUsername ??= (await api.getMe().catch(throwChannelError)).username;
      if (!botUsername)
        throw new ChannelError('permanent', 'getMe returned no username');
      return `https://t.me/${botUsername}?start=${linkCode}`;
    },

    async sendText(externalId, text) {
      const message = await api
        .sendMessage(externalId, text, TEXT_OPTIONS)
        .catch(throwChannelError);
      return { messageId: String(message.message_id) };
    },

    async openAttachment(fileId) {
      const { file_path: filePath } = await api
        .getFile(fileId)
        .catch(throwChannelError);
      if (!filePath)
        throw new ChannelError('temporary', 'getFile returned no file_path');
      return openDownload(`${apiUrl}/file/bot${botToken}/${filePath}`);
    },

    async showItemCard(externalId, messageId, card) {
      const { text, keyboard } = renderItemCard(card, publicUrl);
      try {
        await api.editMessageText(externalId, Number(messageId), text, {
          ...TEXT_OPTIONS,
          reply_markup: keyboard,
        });
      } catch (error) {
        if (!isUnchangedMessageError(error)) throwChannelError(error);
      }
    },

    async answerButtonTap(tapId, text) {
      await api.answerCallbackQuery(tapId, { text }).catch(throwChannelError);
    },
  };
}
