import { randomInt } from 'node:crypto';
import type { UserMessage, UserFile } from './userMessage';

// Receipts outlive this process, so a counter would repeat ids after a restart.
const generateId = () => randomInt(2 ** 47);

function describeSender(externalId: string) {
  const user = { id: Number(externalId), first_name: 'Test' };
  return {
    from: { ...user, is_bot: false },
    chat: { ...user, type: 'private' },
  };
}

function describeFile({ mediaId, file, isPhoto }: UserFile) {
  const fileFields = {
    file_id: mediaId,
    file_unique_id: mediaId,
    file_size: file.size,
  };
  return isPhoto
    ? { photo: [{ ...fileFields, width: 1280, height: 1280 }] }
    : {
        document: { ...fileFields, file_name: file.name, mime_type: file.type },
      };
}

/** `content` holds the fields that depend on the kind of message, such as `text` or `voice`. */
export function buildMessageUpdate(externalId: string, content: object) {
  return {
    update_id: generateId(),
    message: {
      message_id: generateId(),
      ...describeSender(externalId),
      date: Math.floor(Date.now() / 1000),
      ...content,
    },
  };
}

/** Several files are an album, with the caption on its first part. */
export function buildTelegramUpdates(
  externalId: string,
  { text, files }: UserMessage,
): object[] {
  if (files.length === 0) return [buildMessageUpdate(externalId, { text })];

  const albumId = files.length > 1 ? String(generateId()) : undefined;
  return files.map((file, index) =>
    buildMessageUpdate(externalId, {
      ...describeFile(file),
      media_group_id: albumId,
      caption: index === 0 && text ? text : undefined,
    }),
  );
}

export function buildButtonTapUpdate(
  externalId: string,
  { messageId, data }: { messageId: number; data: string },
) {
  const { from, chat } = describeSender(externalId);
  return {
    update_id: generateId(),
    callback_query: {
      id: String(generateId()),
      from,
      message: { message_id: messageId, chat },
      chat_instance: externalId,
      data,
    },
  };
}
