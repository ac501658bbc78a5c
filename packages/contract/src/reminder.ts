import * as z from 'zod';
import { CHANNELS, type Channel } from './channel';
import { buildAppLink } from './deepLinks';
import type { ItemSummary } from './item';
import { idSchema, paginationSchema, timestampSchema } from './primitives';
import type { NotificationContent } from './push';
import { collapseWhitespace, truncateText } from './text';

export const REMINDER_CHANNELS = ['push', 'email', ...CHANNELS] as const;
export type ReminderChannel = (typeof REMINDER_CHANNELS)[number];

/** A chat channel requires Pro and a link. */
export function isChatChannel(channel: ReminderChannel): channel is Channel {
  return channel !== 'push' && channel !== 'email';
}

export type ReminderState = 'scheduled' | 'sent' | 'failed' | 'cancelled';

export interface Reminder {
  id: string;
  itemId: string;
  userId: string;
  fireAt: string;
  channel: ReminderChannel;
  /** `channel`, or `push` for a chat reminder that fell back or is expected to. */
  deliveryChannel: ReminderChannel;
  state: ReminderState;
  item: ItemSummary;
}

export interface ReminderListResponse {
  reminders: Reminder[];
  nextCursor: string | null;
}

export const createReminderRequestSchema = z.object({
  itemId: idSchema,
  fireAt: timestampSchema,
  channel: z.enum(REMINDER_CHANNELS),
});
export type CreateReminderRequest = z.infer<typeof createReminderRequestSchema>;

export const updateReminderRequestSchema = createReminderRequestSchema
  .omit({ itemId: true })
  .partial();
export type UpdateReminderRequest = z.infer<typeof updateReminderRequestSchema>;

/** `upcoming` is the state `scheduled`; `past` is every other state. */
export const REMINDER_PERIODS = ['upcoming', 'past'] as const;
export type ReminderPeriod = (typeof REMINDER_PERIODS)[number];

export const listRemindersQuerySchema = paginationSchema.extend({
  period: z.enum(REMINDER_PERIODS).optional(),
  itemId: idSchema.optional(),
});

// Leaves room for the link within WhatsApp's 1,024 characters for a template body.
const MAX_REMINDER_TITLE_LENGTH = 200;

/** Returns one non-empty line, as a mail header and a WhatsApp template parameter require. */
export function formatReminderTitle(itemTitle: string): string {
  return (
    truncateText(collapseWhitespace(itemTitle), MAX_REMINDER_TITLE_LENGTH) ||
    'Untitled'
  );
}

/** The server and the phone build the same link, by which the phone detects a duplicate. */
export function buildReminderNotification(
  { id, itemId, fireAt }: Pick<Reminder, 'id' | 'itemId' | 'fireAt'>,
  itemTitle: string,
): NotificationContent {
  return {
    title: 'Reminder',
    body: formatReminderTitle(itemTitle),
    deepLink: `${buildAppLink('item', itemId)}?reminder=${id}&at=${Date.parse(fireAt)}`,
  };
}
