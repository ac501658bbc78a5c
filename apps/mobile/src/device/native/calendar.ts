import CalendarEvents from 'react-native-calendar-events';
import type { Calendar } from '../calendar';

/** Without an id, Android writes to calendar 1, which may be read-only or missing. */
async function findWritableCalendarId(): Promise<string | undefined> {
  const calendars = await CalendarEvents.findCalendars();
  const writableCalendars = calendars.filter(
    ({ allowsModifications }) => allowsModifications,
  );
  const primaryCalendar = writableCalendars.find(({ isPrimary }) => isPrimary);
  return (primaryCalendar ?? writableCalendars[0])?.id;
}

export const calendar: Calendar = {
  async addEvent({ title, notes, url, startsAt, endsAt }) {
    const permission = await CalendarEvents.requestPermissions();
    if (permission !== 'authorized') return 'denied';
    const calendarId = await findWritableCalendarId();
    if (!calendarId) return 'unavailable';

    await CalendarEvents.saveEvent(title, {
      calendarId,
      startDate: startsAt.toISOString(),
      endDate: endsAt.toISOString(),
      // iOS reads `url` and `notes`; Android reads `description`.
      url,
      notes,
      description: notes,
    });
    return 'added';
  },
};
