import { PERIOD_BY_PRODUCT_ID } from '@tuckaway/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { PurchaseOutcome } from '../../billing/purchaseActions';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Text from '../../components/Text';
import type { Checkout } from './useCheckout';

function OutcomeBanner({ outcome }: { outcome: PurchaseOutcome }) {
  switch (outcome.status) {
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon={Hourglass}
          message="Your purchase is waiting for approval or payment. Pro starts as soon as it goes through."
        />
      );
    case 'cancelled':
      return <Banner message="Purchase cancelled. You weren't charged." />;
    case 'failed':
    case 'empty':
      return (
        <Banner
          tone="error"
          message="The purchase didn't go through. Try again."
        />
      );
    case 'refused':
      return <Banner tone="error" message={outcome.message} />;
    default:
      return null;
  }
}

export default function CheckoutFooter({ checkout }: { checkout: Checkout }) {
  const { selectedProduct, outcome, isPurchasing } = checkout;

  if (checkout.isUnconfirmed) {
    return (
      <>
        <Banner
          tone="warning"
          icon={Hourglass}
          message="Your purchase is safe, but we can't confirm it yet. We'll keep trying, and you won't pay twice."
        />
        <Button
          variant="tonal"
          label="Check again"
          isLoading={isPurchasing}
          onPress={checkout.confirmPurchase}
        />
      </>
    );
  }

  if (!selectedProduct) {
    return checkout.isLoading ? (
      <Button
        label="Loading prices…"
        isLoading
        onPress={checkout.reloadProducts}
      />
    ) : (
      <Banner
        tone="warning"
        message={checkout.unavailableMessage}
        actions={[{ label: 'Retry', onPress: checkout.reloadProducts }]}
      />
    );
  }

  const period = PERIOD_BY_PRODUCT_ID[selectedProduct.id];
  return (
    <>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <Button
        label="Subscribe"
        isDisabled={outcome?.status === 'pending'}
        isLoading={isPurchasing}
        onPress={() => checkout.startPurchase(selectedProduct)}
      />
      <Text variant="caption" color="textMuted" align="center">
        {selectedProduct.displayPrice} a {period}. Renews until you cancel.
      </Text>
    </>
  );
}
