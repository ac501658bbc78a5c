import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../api/account';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Text from '../../components/Text';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import PlanComparison from './PlanComparison';
import { UPGRADE_REASONS } from './upgradeReasons';

const DEFAULT_HEADLINE = {
  title: 'Save without counting',
  message: 'Tuckaway Pro lifts the monthly limit and sums up your long reads.',
};

const PRO_HEADLINE = {
  title: "You're on Pro",
  message: 'Thank you for supporting Tuckaway.',
};

export default function UpgradeScreen({ route }: RootScreenProps<'Upgrade'>) {
  const isPro = useAccount().data?.plan === 'pro';
  const reason = route.params?.reason;
  const freeHeadline = reason ? UPGRADE_REASONS[reason] : DEFAULT_HEADLINE;
  const { title, message } = isPro ? PRO_HEADLINE : freeHeadline;

  return (
    <Screen header={<ScreenHeader title="Upgrade" />}>
      <View style={styles.headline}>
        <IconTile icon={Sparkles} size={56} style={styles.icon} />
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      <PlanComparison />
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.footnote}
      >
        If Pro ends, everything you saved stays yours.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
  icon: { marginVertical: spacing.sm, borderRadius: radii.fab },
  footnote: { padding: spacing.sm },
});
