import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../api/account';
import UsageMeter from '../../components/UsageMeter';

export default function MessageUsage() {
  const navigation = useNavigation();
  const { data: user } = useAccount();
  if (!user) return null;

  const { agentMessageCount, agentMessageLimit } = user.usage;
  const isAtLimit = agentMessageCount >= agentMessageLimit;
  const upgradeAction = {
    label: 'Upgrade',
    onPress: () => navigation.navigate('Upgrade', { reason: 'agentLimit' }),
  };

  return (
    <UsageMeter
      count={agentMessageCount}
      limit={agentMessageLimit}
      unit="messages today"
      footnote={isAtLimit ? 'You can forward more after midnight.' : undefined}
      action={isAtLimit && user.plan === 'free' ? upgradeAction : undefined}
    />
  );
}
