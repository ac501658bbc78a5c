import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Button from '../../components/Button';
import Card from '../../components/Card';
import HeaderCard from '../../components/HeaderCard';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useDeviceServices } from '../../device/deviceServices';
import { selectNotificationSettings } from '../../reminders/notifications/notificationState';
import { useEnableNotifications } from '../../reminders/notifications/useEnableNotifications';
import { useAppSelector } from '../../store/hooks';

/** Shows the system's notification settings, and leads to those that need a change. */
export default function PermissionCard() {
  const { notifications } = useDeviceServices();
  const settings = useAppSelector(selectNotificationSettings);
  const enableAction = useEnableNotifications();

  if (!settings?.isAllowed) {
    return (
      <HeaderCard
        leading={<IconTile icon={BellOff} tint="yellow" />}
        title="Notifications are off"
        subtitle="Reminders won't appear on this phone"
      >
        <Button {...enableAction} />
      </HeaderCard>
    );
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon={Bell}
        title="Notifications are on"
        subtitle="Change sounds and banners"
        onPress={() => void notifications.openSettings()}
      />
      {!settings.canScheduleExactly && (
        <ListRow
          icon={AlarmClock}
          title="Allow alarms"
          subtitle="Without this, reminders can be late"
          onPress={() => void notifications.openAlarmSettings()}
        />
      )}
    </Card>
  );
}
