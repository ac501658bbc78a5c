import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../api/account';
import { useBilling } from '../../api/billing';
import SubscriptionSection from '../../billing/SubscriptionSection';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Text from '../../components/Text';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import CheckoutFooter from './CheckoutFooter';
import PlanComparison from './PlanComparison';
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

  return (
    <Screen
      // Remounting scrolls back to the headline, which announces the upgrade.
      key={String(isPro)}
      header={<ScreenHeader title="Upgrade" />}
      footer={
        canSubscribe ? (
          <CheckoutFooter checkout={checkout} />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )
      }
    >
      <View style={styles.headline}>
        <IconTile
          icon={isPro ? BadgeCheck : Sparkles}
          size={56}
          style={styles.icon}
        />
        <Text role="heading" aria-live="polite" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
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

const styles = StyleSheet.create({
  headline: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  icon: { marginBottom: spacing.sm, borderRadius: radii.fab },
});
