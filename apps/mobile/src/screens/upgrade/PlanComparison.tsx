import { PLAN_LIMITS } from '@tuckaway/contract';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import {
  radii,
  spacing,
  useStyles,
  type ColorName,
  type Palette,
} from '../../theme';

type Allowance = boolean | number | string;

const { free, pro } = PLAN_LIMITS;

const FEATURES: { name: string; free: Allowance; pro: Allowance }[] = [
  { name: 'Saves a month', free: free.savesPerMonth, pro: 'Unlimited' },
  {
    name: 'Categories',
    free: free.categoriesPerSpace,
    pro: pro.categoriesPerSpace,
  },
  {
    name: 'Sub-categories in each',
    free: free.subcategoriesPerCategory,
    pro: pro.subcategoriesPerCategory,
  },
  {
    name: 'Chat messages a day',
    free: free.agentMessagesPerDay,
    pro: pro.agentMessagesPerDay,
  },
  { name: 'Article summaries', free: false, pro: true },
  { name: 'WhatsApp and Telegram reminders', free: false, pro: true },
  { name: 'Automatic sorting', free: true, pro: true },
  { name: 'Search by meaning', free: true, pro: true },
];

const PRO_COLUMN_WIDTH = '30%';

function describeAllowance(allowance: Allowance): string {
  if (typeof allowance !== 'boolean') return String(allowance);
  return allowance ? 'included' : 'not included';
}

function AllowanceValue({
  allowance,
  color,
}: {
  allowance: Allowance;
  color: ColorName;
}) {
  return typeof allowance === 'boolean' ? (
    <Icon icon={allowance ? Check : Minus} size={18} color={color} />
  ) : (
    <Text
      variant="label"
      color={color}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {allowance}
    </Text>
  );
}

function AllowanceCells(allowances: { free: Allowance; pro: Allowance }) {
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={styles.freeCell}>
        <AllowanceValue allowance={allowances.free} color="textMuted" />
      </View>
      <View style={styles.proCell}>
        <AllowanceValue allowance={allowances.pro} color="onPrimaryContainer" />
      </View>
    </>
  );
}

export default function PlanComparison() {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.proHighlight} />
        <View aria-hidden style={styles.row}>
          <View style={styles.nameCell} />
          <AllowanceCells free="Free" pro="Pro" />
        </View>
        {FEATURES.map(feature => (
          <View
            key={feature.name}
            accessible
            aria-label={`${feature.name}. Free: ${describeAllowance(feature.free)}. Pro: ${describeAllowance(feature.pro)}.`}
            style={styles.row}
          >
            <Text variant="secondary" style={styles.nameCell}>
              {feature.name}
            </Text>
            <AllowanceCells free={feature.free} pro={feature.pro} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { padding: spacing.sm },
    proHighlight: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      width: PRO_COLUMN_WIDTH,
      borderRadius: radii.chip,
      backgroundColor: colors.primaryContainer,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 40,
      paddingVertical: spacing.xs,
    },
    nameCell: { flex: 1, paddingLeft: spacing.sm },
    freeCell: { width: '18%', alignItems: 'center' },
    proCell: {
      width: PRO_COLUMN_WIDTH,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
    },
  });
