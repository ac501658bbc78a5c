import { PERIOD_BY_PRODUCT_ID, PRODUCT_IDS } from '@tuckaway/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { PERIOD_LABELS } from '../../billing/storeDetails';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { Product } from '../../device/billing';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import { getYearlySavingPercent } from './getYearlySavingPercent';
import type { Checkout } from './useCheckout';

function ProductOption({
  product,
  checkout,
}: {
  product: Product;
  checkout: Checkout;
}) {
  const styles = useStyles(createStyles);
  const period = PERIOD_BY_PRODUCT_ID[product.id];
  const isSelected = product === checkout.selectedProduct;
  const savingPercent =
    period === 'year' ? getYearlySavingPercent(checkout.products) : 0;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={checkout.isPurchasing || checkout.isUnconfirmed}
      onPress={() => checkout.selectProduct(product.id)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.optionHeader}>
        <Text variant="label">{PERIOD_LABELS[period]}</Text>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={20}
          color={isSelected ? 'primary' : 'outline'}
        />
      </View>
      <Text variant="heading">{product.displayPrice}</Text>
      <Text variant="caption" color="textMuted">
        a {period}
        {savingPercent > 0 && (
          <Text variant="captionStrong" color="primary">
            {` · Save ${savingPercent}%`}
          </Text>
        )}
      </Text>
    </Touchable>
  );
}

export default function ProductPicker({ checkout }: { checkout: Checkout }) {
  const styles = useStyles(createStyles);

  if (checkout.products.length === 0) {
    return (
      checkout.isLoading && (
        <View
          accessible
          aria-busy
          aria-label="Loading prices"
          style={styles.options}
        >
          {PRODUCT_IDS.map(productId => (
            <View key={productId} style={[styles.option, styles.skeleton]} />
          ))}
        </View>
      )
    );
  }

  return (
    <View role="radiogroup" aria-label="Billing period" style={styles.options}>
      {checkout.products.map(product => (
        <ProductOption key={product.id} product={product} checkout={checkout} />
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    // The options stack when a long price or large text needs more than half the row.
    option: {
      flexGrow: 1,
      minWidth: '48%',
      minHeight: 98,
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    selectedOption: { borderColor: colors.primary },
    skeleton: { borderWidth: 0, backgroundColor: colors.surfaceVariant },
    optionHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
  });
