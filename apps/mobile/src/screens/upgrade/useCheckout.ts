import { PRODUCT_IDS, type ProductId } from '@tuckaway/contract';
import { useState } from 'react';
import { useBilling, useProducts } from '../../api/billing';
import {
  purchaseProduct,
  submitUnfinishedPurchases,
  type PurchaseOutcome,
} from '../../billing/purchaseActions';
import { selectIsPurchaseUnconfirmed } from '../../billing/purchaseState';
import { STORE_NAMES } from '../../billing/storeDetails';
import type { Product } from '../../device/billing';
import { useDeviceServices } from '../../device/deviceServices';
import { selectSession } from '../../session/session';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Returns the products, yearly first, unless the server could not validate their purchase. */
function useCatalog() {
  const { store } = useDeviceServices().billing;
  const billing = useBilling();
  const storeProducts = useProducts();
  const products: Product[] = billing.data?.stores.includes(store)
    ? (storeProducts.data ?? [])
    : [];

  return {
    products: PRODUCT_IDS.flatMap(productId =>
      products.filter(({ id }) => id === productId),
    ),
    isLoading: billing.isFetching || storeProducts.isFetching,
    unavailableMessage:
      billing.error?.message ??
      `Pro isn't available from ${STORE_NAMES[store]} right now.`,
    reloadProducts: () =>
      void Promise.all([billing.refetch(), storeProducts.refetch()]),
  };
}

export function useCheckout() {
  const dispatch = useAppDispatch();
  const catalog = useCatalog();
  const session = useAppSelector(selectSession);
  const isUnconfirmed = useAppSelector(selectIsPurchaseUnconfirmed);
  const [selectedId, selectProduct] = useState<ProductId>();
  const [isPurchasing, setIsPurchasing] = useState(false);
  const [outcome, setOutcome] = useState<PurchaseOutcome>();
  const selectedProduct =
    catalog.products.find(({ id }) => id === selectedId) ?? catalog.products[0];

  async function trackPurchase(purchase: Promise<PurchaseOutcome>) {
    setOutcome(undefined);
    setIsPurchasing(true);
    setOutcome(await purchase);
    setIsPurchasing(false);
  }

  return {
    ...catalog,
    selectedProduct,
    selectProduct,
    isPurchasing,
    isUnconfirmed,
    outcome,
    startPurchase: ({ id }: Product) => {
      if (session)
        void trackPurchase(dispatch(purchaseProduct(id, session.userId)));
    },
    confirmPurchase: () =>
      void trackPurchase(dispatch(submitUnfinishedPurchases())),
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
