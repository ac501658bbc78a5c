import type { Reminder } from '@tuckaway/contract';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import Banner from '../../components/Banner';
import { useDeviceServices } from '../../device/deviceServices';
import { useAppSelector } from '../../store/hooks';
import { selectNotificationSettings } from './notificationState';
import { useEnableNotifications } from './useEnableNotifications';

/** Warns of a system setting that would hide or delay one of `reminders`. */
export default function NotificationNotice({
  reminders,
}: {
  reminders: Reminder[];
}) {
  const { notifications } = useDeviceServices();
  const settings = useAppSelector(selectNotificationSettings);
  const enableAction = useEnableNotifications();

  const hasPushReminder = reminders.some(
    reminder => reminder.deliveryChannel === 'push',
  );
  if (!settings || !hasPushReminder) return null;

  if (!settings.isAllowed) {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message="Notifications are off, so reminders won't appear on this phone."
        actions={[enableAction]}
      />
    );
  }
  if (settings.canScheduleExactly) return null;

  return (
    <Banner
      icon={AlarmClock}
      message="Reminders can be late until you allow Tuckaway to set alarms."
      actions={[
        {
          label: 'Allow',
          onPress: () => void notifications.openAlarmSettings(),
        },
      ]}
    />
  );
}
