import type { Reminder, ReminderChannel } from '@tuckaway/contract';

/** A row of `reminders`. */
export interface ReminderRecord extends Omit<
  Reminder,
  'item' | 'deliveryChannel'
> {
  /** Set in the states `sent` and `failed`. */
  deliveryChannel: ReminderChannel | null;
  retryCount: number;
  /** The user's chat on `channel`; `null` if it is unlinked or blocked. */
  externalId: string | null;
}

/** A reminder at one time. After an edit of the time, it matches no row. */
export type ReminderOccurrence = Pick<Reminder, 'id' | 'fireAt'>;
