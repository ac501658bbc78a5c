import { screen } from '@testing-library/react-native';
import { pressControl } from '../screens/support/interactions';
import { pressButton } from '../support';
import {
  createUserWithReminder,
  expectScheduledTimes,
  launchApp,
} from './support';

async function openNotificationSettings(settings) {
  const { user, reminder } = await createUserWithReminder();
  const app = await launchApp(user, { settings });
  await pressControl('Settings', 'tab');
  await pressButton('Notifications');
  return { app, reminder, system: app.services.notifications.system };
}

test('turning notifications on schedules the existing reminders', async () => {
  const { app, reminder } = await openNotificationSettings({
    isAllowed: false,
  });

  await pressButton('Turn on');

  await expectScheduledTimes(app, [reminder.fireAt]);
});

test('after a refusal, it links to the system settings', async () => {
  const { system } = await openNotificationSettings({ isAllowed: false });
  system.isPromptAccepted = false;

  await pressButton('Turn on');
  await pressButton('Open settings');

  expect(system.openedSettings).toEqual(['notifications']);
});

test('a change in the system settings shows when the app returns', async () => {
  const { app, system } = await openNotificationSettings({ isAllowed: false });

  app.setAppState('background');
  system.settings.isAllowed = true;
  app.setAppState('active');

  expect(await screen.findByText('Notifications are on')).toBeOnTheScreen();
});

test('without exact alarms, it links to the alarm settings', async () => {
  const { system } = await openNotificationSettings({
    canScheduleExactly: false,
  });

  await pressButton(/Allow alarms/);

  expect(system.openedSettings).toEqual(['alarms']);
});
