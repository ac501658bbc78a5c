import type {
  Calendar,
  CalendarEvent,
} from '../../apps/mobile/src/device/calendar';

type Outcome = Awaited<ReturnType<Calendar['addEvent']>>;

interface FakeCalendar extends Calendar {
  addedEvents: CalendarEvent[];
  setOutcome: (outcome: Outcome) => void;
}

export function createFakeCalendar(): FakeCalendar {
  const addedEvents: CalendarEvent[] = [];
  let outcome: Outcome = 'added';

  return {
    addedEvents,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    addEvent(event) {
      if (outcome === 'added') addedEvents.push(event);
      return Promise.resolve(outcome);
    },
  };
}
