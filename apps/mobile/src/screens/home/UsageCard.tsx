import { useNavigation } from '@react-navigation/native';
import type { Usage } from '@tuckaway/contract';
import UsageMeter from '../../components/UsageMeter';

interface Props {
  usage: Usage;
}

export default function UsageCard({ usage: { saveCount, saveLimit } }: Props) {
  const navigation = useNavigation();
  if (saveLimit === null) return null;

  const reason = saveCount >= saveLimit ? 'saveLimit' : undefined;
  return (
    <UsageMeter
      count={saveCount}
      limit={saveLimit}
      unit="saves this month"
      action={{
        label: 'Upgrade',
        onPress: () => navigation.navigate('Upgrade', { reason }),
      }}
    />
  );
}
