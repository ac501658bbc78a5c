import { idSchema } from '@tuckaway/contract';
import { z } from 'zod';
import type { ItemAction } from '../inbound/inboundEvent';

// Callback data is "<action>:<item id>", and for a move ":<category id>" after
// it. Telegram allows 64 bytes, so the category id is in base64url.

const itemActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['like', 'unlike', 'listCategories', 'cancelMove']),
    itemId: idSchema,
  }),
  z.object({ type: z.literal('move'), itemId: idSchema, categoryId: idSchema }),
]);

function encodeId(id: string): string {
  return Buffer.from(id.replaceAll('-', ''), 'hex').toString('base64url');
}

function decodeId(encodedId: string): string {
  return Buffer.from(encodedId, 'base64url')
    .toString('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function formatCallbackData(action: ItemAction): string {
  const data = `${action.type}:${action.itemId}`;
  return action.type === 'move'
    ? `${data}:${encodeId(action.categoryId)}`
    : data;
}

export function parseCallbackData(data: string): ItemAction | undefined {
  const [type, itemId, encodedCategoryId = ''] = data.split(':');
  return itemActionSchema.safeParse({
    type,
    itemId,
    categoryId: decodeId(encodedCategoryId),
  }).data;
}
