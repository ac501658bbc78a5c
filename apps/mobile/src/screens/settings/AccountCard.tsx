import { useNavigation } from '@react-navigation/native';
import type { AuthProvider, Plan, User } from '@tuckaway/contract';
import Gauge from 'lucide-react-native/icons/gauge';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';

const PROVIDER_LABELS: Record<AuthProvider, string> = {
  apple: 'Apple',
  google: 'Google',
  email: 'email',
};

export const PLAN_LABELS: Record<Plan, string> = {
  free: 'Free plan',
  pro: 'Tuckaway Pro',
};

export default function AccountCard({ user }: { user: User }) {
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <ListRow
        accessible
        numberOfLines={2}
        leading={<IconTile icon={UserRound} />}
        title={user.email ?? 'Your account'}
        subtitle={`Signed up with ${PROVIDER_LABELS[user.authProvider]}`}
      />
      {!user.email && (
        <ListRow
          leading={<IconTile icon={Mail} tint="blue" />}
          title="Add email address"
          subtitle="For reminders and sign-in"
          onPress={() => navigation.navigate('AddEmail')}
        />
      )}
      <ListRow
        leading={<IconTile icon={Gauge} tint="yellow" />}
        title="Plan and usage"
        subtitle={PLAN_LABELS[user.plan]}
        onPress={() => navigation.navigate('Plan')}
      />
    </Card>
  );
}
