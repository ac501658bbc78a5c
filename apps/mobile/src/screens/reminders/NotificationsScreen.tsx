import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../api/account';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenIntroduction from '../../components/ScreenIntroduction';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { useDeviceServices } from '../../device/deviceServices';
import type { RootScreenProps } from '../../navigation/types';
import { selectNotificationSettings } from '../../reminders/notifications/notificationState';
import { useEnableNotifications } from '../../reminders/notifications/useEnableNotifications';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';

export default function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>) {
  const { notifications } = useDeviceServices();
  const user = useAccount().data;
  const settings = useAppSelector(selectNotificationSettings);
  const enableAction = useEnableNotifications();

  return (
    <Screen header={<ScreenHeader title="Notifications" />}>
      <ScreenIntroduction>
        Tuckaway only notifies you about reminders that you set.
      </ScreenIntroduction>

      <SectionHeader title="On this phone" />
      <Card isPadded={false}>
        {settings?.isAllowed ? (
          <ListRow
            icon={Bell}
            title="Notifications are on"
            subtitle="Change sounds and banners"
            onPress={() => void notifications.openSettings()}
          />
        ) : (
          <ListRow
            icon={BellOff}
            title="Notifications are off"
            action={<Button variant="text" {...enableAction} />}
          />
        )}
        {settings?.isAllowed && !settings.canScheduleExactly && (
          <ListRow
            icon={AlarmClock}
            title="Allow alarms"
            subtitle="Without this, reminders can be late"
            onPress={() => void notifications.openAlarmSettings()}
          />
        )}
      </Card>

      <SectionHeader title="Other ways to be reminded" />
      <Card isPadded={false}>
        {user?.email ? (
          <ListRow icon={Mail} title="Email" subtitle={user.email} />
        ) : (
          <ListRow
            icon={Mail}
            title="Email"
            subtitle="Add your email address"
            onPress={() => navigation.navigate('AddEmail')}
          />
        )}
        <ListRow
          icon={MessageCircle}
          title="WhatsApp and Telegram"
          subtitle={
            user?.plan === 'pro'
              ? 'In any chat that you connect'
              : 'Comes with Pro'
          }
          onPress={() =>
            user?.plan === 'pro'
              ? navigation.navigate('SaveFromChat')
              : navigation.navigate('Upgrade', { reason: 'chatReminder' })
          }
        />
      </Card>
      <Text variant="secondary" color="textMuted" style={styles.paragraph}>
        If a chat is disconnected or Pro ends, its reminders come as
        notifications, and by email when we can't reach this phone.
      </Text>

      <Button
        variant="tonal"
        label="See your reminders"
        onPress={() => navigation.navigate('Reminders')}
        style={styles.button}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: spacing.xs },
  button: { marginTop: spacing.lg },
});
