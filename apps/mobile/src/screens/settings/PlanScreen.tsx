import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAccount } from '../../api/account';
import SubscriptionSection from '../../billing/SubscriptionSection';
import Button from '../../components/Button';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import UsageMeter from '../../components/UsageMeter';
import type { RootScreenProps } from '../../navigation/types';
import ConnectionBanner from '../../offline/ConnectionBanner';
import { formatDay } from '../../utils/formatDate';
import PlanHeadline from '../upgrade/PlanHeadline';
import { PLAN_LABELS } from './AccountCard';

const TITLE = 'Plan and usage';

const PLAN_HEADLINES = {
  free: {
    icon: BookmarkCheck,
    message: 'Automatic sorting and search by meaning are always free.',
  },
  pro: {
    icon: BadgeCheck,
    message: 'Unlimited saves, summaries and reminders in your chats.',
  },
};

export default function PlanScreen({ navigation }: RootScreenProps<'Plan'>) {
  const account = useAccount();
  if (!account.data) return <FallbackScreen title={TITLE} query={account} />;

  const { plan, usage } = account.data;
  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <ConnectionBanner error={account.error} />
      <PlanHeadline title={PLAN_LABELS[plan]} {...PLAN_HEADLINES[plan]}>
        {plan === 'free' && (
          <Button
            icon={Sparkles}
            label="Upgrade"
            onPress={() => navigation.navigate('Upgrade')}
          />
        )}
      </PlanHeadline>
      <SubscriptionSection />

      <SectionHeader title="Usage" />
      <UsageMeter
        count={usage.saveCount}
        limit={usage.saveLimit}
        unit="saves this month"
        footnote={
          usage.saveLimit === null
            ? 'Pro has no monthly limit.'
            : `Starts again on ${formatDay(usage.savesResetAt)}.`
        }
      />
      <UsageMeter
        count={usage.agentMessageCount}
        limit={usage.agentMessageLimit}
        unit="chat messages today"
        footnote="Starts again at midnight."
      />
    </Screen>
  );
}
