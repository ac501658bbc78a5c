import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../api/account';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Footnote from '../../components/Footnote';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenIntroduction from '../../components/ScreenIntroduction';
import SectionHeader from '../../components/SectionHeader';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import PermissionCard from './PermissionCard';

export default function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>) {
  const user = useAccount().data;
  const isPro = user?.plan === 'pro';

  return (
    <Screen header={<ScreenHeader title="Notifications" />}>
      <ScreenIntroduction>
        Tuckaway only notifies you about reminders that you set.
      </ScreenIntroduction>

      <SectionHeader title="On this phone" />
      <PermissionCard />

      <SectionHeader title="Other ways to be reminded" />
      <Card isPadded={false}>
        {user?.email ? (
          <ListRow accessible icon={Mail} title="Email" subtitle={user.email} />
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
          subtitle={isPro ? 'In any chat that you connect' : 'Comes with Pro'}
          onPress={() =>
            isPro
              ? navigation.navigate('SaveFromChat')
              : navigation.navigate('Upgrade', { reason: 'chatReminder' })
          }
        />
      </Card>
      <Footnote>
        If a chat is disconnected or Pro ends, its reminders come as
        notifications, and by email when we can't reach this phone.
      </Footnote>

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
  button: { marginTop: spacing.lg },
});
