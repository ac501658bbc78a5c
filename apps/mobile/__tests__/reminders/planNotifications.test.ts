import { buildReminderNotification } from '@tuckaway/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { planNotifications } from '../../src/reminders/notifications/planNotifications';

const now = new Date('2027-01-08T10:00:00Z');
const EMPTY_PLAN = {
  linksToCancel: [],
  notificationsToShow: [],
  notificationsToSchedule: [],
};

function buildReminder(minutesAhead, fields = {}) {
  return {
    id: `reminder-${minutesAhead}`,
    itemId: 'item',
    item: { title: 'Book the ferry' },
    fireAt: addMinutes(now, minutesAhead).toISOString(),
    deliveryChannel: 'push',
    ...fields,
  };
}

function createPlan(input) {
  return planNotifications({
    upcomingReminders: [],
    pendingNotifications: [],
    submittedLinks: [],
    scheduledLinks: [],
    now,
    ...input,
  });
}

test('only the earliest 50 reminders are scheduled', () => {
  const upcomingReminders = Array.from({ length: 60 }, (_, index) =>
    buildReminder(index + 1),
  );

  const { notificationsToSchedule } = createPlan({ upcomingReminders });

  expect(notificationsToSchedule).toHaveLength(50);
  expect(notificationsToSchedule.at(-1).time).toEqual(addMinutes(now, 50));
});

test.each([
  ['push', 1],
  ['whatsapp', 0],
])(
  'a WhatsApp reminder expected by %s schedules %i notifications',
  (deliveryChannel, expectedCount) => {
    const reminder = buildReminder(5, { channel: 'whatsapp', deliveryChannel });

    const plan = createPlan({ upcomingReminders: [reminder] });

    expect(plan.notificationsToSchedule).toHaveLength(expectedCount);
  },
);

describe('a due reminder that the phone had scheduled', () => {
  const reminder = buildReminder(-1);
  const content = buildReminderNotification(reminder, reminder.item.title);
  const links = [content.deepLink];
  const input = { upcomingReminders: [reminder], submittedLinks: links };

  test('is not shown again when the server sends it', () => {
    expect(createPlan({ ...input, pendingNotifications: [content] })).toEqual(
      EMPTY_PLAN,
    );
  });

  test('keeps its late alarm while the server has not sent it', () => {
    expect(createPlan({ ...input, scheduledLinks: links })).toEqual(EMPTY_PLAN);
  });

  test('replaces its late alarm when the server sends it', () => {
    const plan = createPlan({
      ...input,
      scheduledLinks: links,
      pendingNotifications: [content],
    });

    expect(plan).toEqual({
      ...EMPTY_PLAN,
      linksToCancel: links,
      notificationsToShow: [content],
    });
  });
});
