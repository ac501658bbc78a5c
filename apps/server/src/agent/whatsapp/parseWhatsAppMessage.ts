import { z } from 'zod';
import {
  attachmentRefSchema,
  createInboundMessage,
  providerIdSchema,
  type InboundEnvelope,
  type InboundEvent,
} from '../inbound/inboundEvent';

// These change or react to an earlier message, or open the chat; they need no reply.
const IGNORED_TYPES = new Set([
  'edit',
  'revoke',
  'reaction',
  'system',
  'request_welcome',
]);

const mediaSchema = z.object({
  id: attachmentRefSchema,
  mime_type: z.string().optional(),
  caption: z.string().optional(),
  filename: z.string().optional(),
});

export const whatsAppMessageSchema = z.object({
  id: providerIdSchema,
  timestamp: z.coerce.number().catch(0),
  type: z.string(),
  from: providerIdSchema.optional(),
  from_user_id: providerIdSchema.optional(),
  text: z.object({ body: z.string() }).optional(),
  image: mediaSchema.optional(),
  document: mediaSchema.optional(),
  unsupported: z.object({ type: z.string().optional() }).optional(),
  system: z
    .object({
      user_id: providerIdSchema,
      previous_user_id: providerIdSchema,
      wa_id: providerIdSchema,
    })
    .partial()
    .optional(),
});
type WhatsAppMessage = z.output<typeof whatsAppMessageSchema>;

/** Prefers the business-scoped user id: people with a username can hide their phone number. */
function getExternalId(
  userId: string | undefined,
  phoneDigits: string | undefined,
): string | undefined {
  return userId ?? (phoneDigits && `+${phoneDigits}`);
}

function parseEvent({
  type,
  text,
  image,
  document,
  unsupported,
  system,
}: WhatsAppMessage): InboundEvent | undefined {
  if (text) return createInboundMessage(text.body);
  if (image) {
    const name = image.mime_type === 'image/png' ? 'photo.png' : 'photo.jpg';
    return createInboundMessage(image.caption, {
      ref: image.id,
      name,
      mimeType: image.mime_type,
    });
  }
  if (document) {
    return createInboundMessage(document.caption, {
      ref: document.id,
      name: document.filename,
      mimeType: document.mime_type,
    });
  }

  const newExternalId = getExternalId(system?.user_id, system?.wa_id);
  if (newExternalId) return { type: 'externalIdChange', newExternalId };
  return IGNORED_TYPES.has(unsupported?.type ?? type)
    ? undefined
    : { type: 'unsupportedMessage' };
}

export function parseWhatsAppMessage(
  message: WhatsAppMessage,
): InboundEnvelope | undefined {
  const externalId = getExternalId(
    message.system?.previous_user_id ?? message.from_user_id,
    message.from,
  );
  const event = parseEvent(message);
  if (!externalId || !event) return undefined;
  return {
    chat: { channel: 'whatsapp', externalId },
    eventId: message.id,
    event,
  };
}
