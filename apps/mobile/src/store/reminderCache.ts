import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  REMINDER_PERIODS,
  type Reminder,
  type ReminderPeriod,
} from '@tuckaway/contract';
import { compareAsc } from 'date-fns/compareAsc';
import { compareDesc } from 'date-fns/compareDesc';

/** The first page of each period. */
type ReminderCacheState = Partial<Record<ReminderPeriod, Reminder[]>>;

const initialState: ReminderCacheState = {};

function removeReminder(state: ReminderCacheState, reminderId: string): void {
  for (const period of REMINDER_PERIODS) {
    state[period] = state[period]?.filter(({ id }) => id !== reminderId);
  }
}

export const reminderCacheSlice = createSlice({
  name: 'reminderCache',
  initialState,
  reducers: {
    cacheReminders(
      state,
      {
        payload,
      }: PayloadAction<{ period: ReminderPeriod; reminders: Reminder[] }>,
    ) {
      state[payload.period] = payload.reminders;
    },
    cacheReminder(state, { payload: reminder }: PayloadAction<Reminder>) {
      removeReminder(state, reminder.id);
      const period = reminder.state === 'scheduled' ? 'upcoming' : 'past';
      const compareTimes = period === 'upcoming' ? compareAsc : compareDesc;
      state[period] = [...(state[period] ?? []), reminder].sort((a, b) =>
        compareTimes(a.fireAt, b.fireAt),
      );
    },
    removeCachedReminder(state, { payload: id }: PayloadAction<string>) {
      removeReminder(state, id);
    },
  },
  selectors: {
    selectCachedReminders: (state, period: ReminderPeriod) => state[period],
  },
});

export const { cacheReminders, cacheReminder, removeCachedReminder } =
  reminderCacheSlice.actions;
export const { selectCachedReminders } = reminderCacheSlice.selectors;
