import { randomUUID } from 'node:crypto';
import { FAKE_WHATSAPP_ENVIRONMENT } from './createFakeWhatsAppApi';
import type { UserFile, UserMessage } from './userMessage';

const METADATA = {
  display_phone_number:
    FAKE_WHATSAPP_ENVIRONMENT.WHATSAPP_PHONE_NUMBER.slice(1),
  phone_number_id: FAKE_WHATSAPP_ENVIRONMENT.WHATSAPP_PHONE_NUMBER_ID,
};

function describeFile(
  { mediaId, file, isPhoto }: UserFile,
  caption: string | undefined,
) {
  const media = { id: mediaId, mime_type: file.type, caption };
  return isPhoto
    ? { type: 'image', image: media }
    : { type: 'document', document: { ...media, filename: file.name } };
}

/** `content` holds `type` and the field that it names. */
function buildMessageWebhook(externalId: string, content: object) {
  const message = {
    from_user_id: externalId,
    id: `wamid.${randomUUID()}`,
    timestamp: String(Math.floor(Date.now() / 1000)),
    ...content,
  };
  const value = {
    messaging_product: 'whatsapp',
    metadata: METADATA,
    contacts: [{ profile: { name: 'Test' }, user_id: externalId }],
    messages: [message],
  };
  return {
    object: 'whatsapp_business_account',
    entry: [{ id: '100000000000001', changes: [{ field: 'messages', value }] }],
  };
}

/** WhatsApp has no albums: each file is a message of its own. */
export function buildWhatsAppWebhooks(
  externalId: string,
  { text, files }: UserMessage,
): object[] {
  if (files.length === 0)
    return [
      buildMessageWebhook(externalId, { type: 'text', text: { body: text } }),
    ];
  return files.map((file, index) =>
    buildMessageWebhook(
      externalId,
      describeFile(file, index === 0 && text ? text : undefined),
    ),
  );
}
