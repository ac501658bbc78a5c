import {
  buildAppLink,
  buildWebLink,
  formatReminderTitle,
  type ItemSummary,
  type Reminder,
} from '@tuckaway/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { CalendarEvent } from '../device/calendar';

const EVENT_DURATION_MINUTES = 30;

interface EventContext {
  nextReminder: Reminder | undefined;
  apiUrl: string;
  now: Date;
}

/** `startOfHour` is wrong in the hour that repeats when daylight saving time ends. */
function getNextFullHour(now: Date): Date {
  const minuteStart = now.getTime() - (now.getTime() % millisecondsInMinute);
  return addMinutes(minuteStart, minutesInHour - now.getMinutes());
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
