export interface CalendarEvent {
  title: string;
  notes: string;
  /** Only iOS has a field for it. */
  url: string;
  startsAt: Date;
  endsAt: Date;
}

export interface Calendar {
  /** Asks for the permission if necessary. `unavailable`: the device has no writable calendar. */
  addEvent: (
    event: CalendarEvent,
  ) => Promise<'added' | 'denied' | 'unavailable'>;
}
