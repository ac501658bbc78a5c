import CalendarEvents from 'react-native-calendar-events';
import { calendar } from '../../src/device/native/calendar';

jest.mock('react-native-calendar-events', () => ({
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  saveEvent: jest.fn(),
}));

const HOLIDAYS = { id: '1', allowsModifications: false, isPrimary: true };
const WORK = { id: '2', allowsModifications: true, isPrimary: false };
const PERSONAL = { id: '3', allowsModifications: true, isPrimary: true };

const EVENT = {
  title: 'Book the ferry',
  notes: 'https://tuckaway.example/item/1',
  url: 'tuckaway://item/1',
  startsAt: new Date('2099-05-01T09:00:00Z'),
  endsAt: new Date('2099-05-01T09:30:00Z'),
};

beforeEach(() => {
  jest.clearAllMocks();
  CalendarEvents.requestPermissions.mockResolvedValue('authorized');
  CalendarEvents.findCalendars.mockResolvedValue([HOLIDAYS, WORK, PERSONAL]);
});

it('saves the event in the primary writable calendar, with the fields of both platforms', async () => {
  expect(await calendar.addEvent(EVENT)).toBe('added');
  expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Book the ferry', {
    calendarId: PERSONAL.id,
    startDate: '2099-05-01T09:00:00.000Z',
    endDate: '2099-05-01T09:30:00.000Z',
    url: EVENT.url,
    notes: EVENT.notes,
    description: EVENT.notes,
  });
});

it('uses any writable calendar when none is primary', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([HOLIDAYS, WORK]);

  await calendar.addEvent(EVENT);

  expect(CalendarEvents.saveEvent.mock.lastCall[1].calendarId).toBe(WORK.id);
});

it('reports a device without a writable calendar', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([HOLIDAYS]);

  expect(await calendar.addEvent(EVENT)).toBe('unavailable');
});

it.each(['denied', 'restricted'])(
  'saves nothing when the permission is %s',
  async permission => {
    CalendarEvents.requestPermissions.mockResolvedValue(permission);

    expect(await calendar.addEvent(EVENT)).toBe('denied');
    expect(CalendarEvents.saveEvent).not.toHaveBeenCalled();
  },
);
