import {
  buildAppLink,
  buildWebLink,
  formatReminderTitle,
  type ItemSummary,
  type Reminder,
} from '@tuckaway/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInHour } from 'date-fns/constants';
import type { CalendarEvent } from '../device/calendar';
import { truncateToMinute } from './reminderTimes';

const EVENT_DURATION_MINUTES = 30;

interface EventContext {
  nextReminder: Reminder | undefined;
  apiUrl: string;
  now: Date;
}

function getNextFullHour(now: Date): Date {
  return addMinutes(truncateToMinute(now), minutesInHour - now.getMinutes());
}

export function buildCalendarEvent(
  item: ItemSummary,
  { nextReminder, apiUrl, now }: EventContext,
): CalendarEvent {
  const startsAt = nextReminder
    ? new Date(nextReminder.fireAt)
    : getNextFullHour(now);
  return {
    title: formatReminderTitle(item.title),
    url: buildAppLink('item', item.id),
    // In the notes, calendar apps make only HTTP links tappable.
    notes: `Open in Tuckaway: ${buildWebLink(apiUrl, 'item', item.id)}`,
    startsAt,
    endsAt: addMinutes(startsAt, EVENT_DURATION_MINUTES),
  };
}
