import { findLinks, parseLinkUrl, sanitizeText } from '@tuckaway/contract';
import { z } from 'zod';
import {
  attachmentRefSchema,
  createInboundMessage,
  providerIdSchema,
  type Attachment,
  type InboundEvent,
} from '../inbound/inboundEvent';
import { extractRichMessage } from './extractRichMessage';

// An animation also has a `document` field, so these are tested first.
const UNSUPPORTED_FIELDS = [
  'animation',
  'audio',
  'checklist',
  'contact',
  'dice',
  'game',
  'giveaway',
  'invoice',
  'location',
  'paid_media',
  'poll',
  'sticker',
  'story',
  'video',
  'video_note',
  'voice',
];

const entitiesSchema = z
  .array(z.object({ url: z.string().optional() }))
  .default([]);
const fileSchema = z.object({
  file_id: attachmentRefSchema,
  file_size: z.number().optional(),
});

const contentSchema = z.object({
  text: z.string().optional(),
  entities: entitiesSchema,
  caption: z.string().optional(),
  caption_entities: entitiesSchema,
  link_preview_options: z.object({ url: z.string().optional() }).optional(),
  rich_message: z.unknown().optional(),
  media_group_id: providerIdSchema.optional(),
  photo: z
    .array(fileSchema.extend({ width: z.number(), height: z.number() }))
    .default([]),
  document: fileSchema
    .extend({
      file_name: z.string().optional(),
      mime_type: z.string().optional(),
    })
    .optional(),
});
type Content = z.output<typeof contentSchema>;

function getAttachment({ photo, document }: Content): Attachment | undefined {
  if (document) {
    return {
      ref: document.file_id,
      name: document.file_name,
      mimeType: document.mime_type,
      size: document.file_size,
    };
  }
  const [largestSize] = photo.toSorted(
    (a, b) => b.width * b.height - a.width * a.height,
  );
  return (
    largestSize && {
      ref: largestSize.file_id,
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      size: largestSize.file_size,
    }
  );
}

/** Only a `text_link` entity has a `url`. A preview's URL counts if the message has no other link. */
function listLinkTargets(content: Content, text: string): string[] {
  const urls = [...content.entities, ...content.caption_entities].flatMap(
    entity => entity.url ?? [],
  );
  const previewUrl = content.link_preview_options?.url;
  return previewUrl && urls.length === 0 && findLinks(text).length === 0
    ? [previewUrl]
    : urls;
}

/** Returns nothing for a service message, such as the notice of a pinned message. */
export function parseTelegramMessage(
  message: Record<string, unknown>,
): InboundEvent | undefined {
  const { data: content } = contentSchema.safeParse(message);
  if (!content || UNSUPPORTED_FIELDS.some(field => field in message))
    return { type: 'unsupportedMessage' };

  const richMessage = content.rich_message
    ? extractRichMessage(content.rich_message)
    : undefined;
  const text = content.text ?? content.caption ?? richMessage?.text;
  const attachment = getAttachment(content);
  if (text === undefined && !attachment) return undefined;

  const linkTargets = richMessage?.urls ?? listLinkTargets(content, text ?? '');
  return {
    ...createInboundMessage(text, attachment),
    hiddenUrls: linkTargets.flatMap(
      url => parseLinkUrl(sanitizeText(url)) ?? [],
    ),
    albumId: content.media_group_id,
  };
}
