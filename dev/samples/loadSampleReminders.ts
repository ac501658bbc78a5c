import type { ReminderChannel, ReminderState } from '@tuckaway/contract';
import { DateTime } from 'luxon';
import sql from 'sql-template-tag';
import { recordOutcome } from '../../apps/server/src/reminders/delivery/queries';
import { enqueueDelivery } from '../../apps/server/src/reminders/jobs';
import { insertReminder } from '../../apps/server/src/reminders/queries';
import type { Services } from '../../apps/server/src/services';

interface SampleReminder {
  /** Part of a sample item's URL or title. */
  itemText: string;
  dayOffset: number;
  hour: number;
  channel: ReminderChannel;
  state: Exclude<ReminderState, 'cancelled'>;
}

const SAMPLE_REMINDERS: SampleReminder[] = [
  {
    itemText: 'Pasta e ceci',
    dayOffset: 1,
    hour: 18,
    channel: 'push',
    state: 'scheduled',
  },
  {
    itemText: 'porto',
    dayOffset: 3,
    hour: 9,
    channel: 'email',
    state: 'scheduled',
  },
  {
    itemText: 'Packing list',
    dayOffset: 12,
    hour: 19,
    channel: 'push',
    state: 'scheduled',
  },
  {
    itemText: 'Quarterly planning',
    dayOffset: -1,
    hour: 9,
    channel: 'telegram',
    state: 'sent',
  },
  {
    itemText: 'Books to read',
    dayOffset: -4,
    hour: 20,
    channel: 'email',
    state: 'failed',
  },
];

/** Writes the rows directly, because the API refuses a time in the past. */
export function loadSampleReminders(
  { database, clock }: Services,
  userId: string,
): Promise<void> {
  const today = DateTime.fromJSDate(clock.getCurrentTime()).startOf('day');

  return database.runTransaction(async transaction => {
    for (const sample of SAMPLE_REMINDERS) {
      const { itemText, dayOffset, hour, channel, state } = sample;
      const item = await transaction.queryOneRow<{ id: string }>(sql`
        SELECT id FROM items
        WHERE creator_id = ${userId} AND strpos(concat(url, title), ${itemText}) > 0
        ORDER BY saved_at DESC`);
      const fireAt = today.plus({ days: dayOffset }).set({ hour }).toJSDate();
      const reminder = await insertReminder(transaction, {
        userId,
        itemId: item.id,
        fireAt,
        channel,
      });
      if (state === 'scheduled') await enqueueDelivery(transaction, reminder);
      else await recordOutcome(transaction, reminder, { state, channel });
    }
  });
}
