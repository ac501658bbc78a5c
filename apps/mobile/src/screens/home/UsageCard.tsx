import { useNavigation } from '@react-navigation/native';
import type { Usage } from '@tuckaway/contract';
import UsageMeter from '../../components/UsageMeter';
import { formatDay } from '../../utils/formatDate';

interface Props {
  usage: Usage;
}

export default function UsageCard({
  usage: { saveCount, saveLimit, savesResetAt },
}: Props) {
  const navigation = useNavigation();
  if (saveLimit === null) return null;

  const isExhausted = saveCount >= saveLimit;
  const reason = isExhausted ? 'saveLimit' : undefined;
  return (
    <UsageMeter
      count={saveCount}
      limit={saveLimit}
      unit="saves this month"
      footnote={
        isExhausted ? `More saves on ${formatDay(savesResetAt)}` : undefined
      }
      action={{
        label: 'Upgrade',
        onPress: () => navigation.navigate('Upgrade', { reason }),
      }}
    />
  );
}
