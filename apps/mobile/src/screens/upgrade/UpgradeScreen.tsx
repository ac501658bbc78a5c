import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAccount } from '../../api/account';
import { useBilling } from '../../api/billing';
import SubscriptionSection from '../../billing/SubscriptionSection';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { RootScreenProps } from '../../navigation/types';
import DraftCard from '../add/DraftCard';
import CheckoutFooter from './CheckoutFooter';
import PlanComparison from './PlanComparison';
import PlanHeadline from './PlanHeadline';
import ProductPicker from './ProductPicker';
import RenewalTerms from './RenewalTerms';
import { UPGRADE_REASONS } from './upgradeReasons';
import { useCheckout } from './useCheckout';

const DEFAULT_HEADLINE = {
  title: 'Save without counting',
  message: 'Tuckaway Pro lifts the monthly limit and sums up your long reads.',
};

const PRO_HEADLINE = {
  title: "You're on Pro",
  message: 'Thank you for supporting Tuckaway.',
};

export default function UpgradeScreen({
  navigation,
  route,
}: RootScreenProps<'Upgrade'>) {
  const isPro = useAccount().data?.plan === 'pro';
  const subscription = useBilling().data?.subscription;
  const checkout = useCheckout();

  // A subscription on hold or paused can resume, so a second one would be charged beside it.
  const canSubscribe = !isPro && !subscription;
  const reason = route.params?.reason;
  const freeHeadline = reason ? UPGRADE_REASONS[reason] : DEFAULT_HEADLINE;
  const { title, message } = isPro ? PRO_HEADLINE : freeHeadline;
  useAnnouncement(isPro ? title : null);

  return (
    <Screen
      // Remounting scrolls back to the headline.
      key={String(isPro)}
      header={<ScreenHeader title={isPro ? 'Your plan' : 'Upgrade'} />}
      footer={
        canSubscribe ? (
          <CheckoutFooter checkout={checkout} />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )
      }
    >
      <PlanHeadline
        icon={isPro ? BadgeCheck : Sparkles}
        title={title}
        message={message}
      />
      {reason === 'saveLimit' && (
        <>
          <DraftCard kind="note" />
          <DraftCard kind="link" />
        </>
      )}
      {canSubscribe ? (
        <ProductPicker checkout={checkout} />
      ) : (
        <SubscriptionSection />
      )}
      <PlanComparison />
      {canSubscribe && <SubscriptionSection />}
      <RenewalTerms />
    </Screen>
  );
}
