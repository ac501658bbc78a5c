import { PRODUCT_IDS } from '@tuckaway/contract';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { Billing, Product, Purchase, StoreResult } from '../billing';

/** The Swift and Kotlin module in modules/store-billing. */
interface StoreBillingModule {
  getProducts(productIds: readonly string[]): Promise<Product[]>;
  purchase(productId: string, accountId: string): Promise<StoreResult>;
  restore(): Promise<StoreResult>;
  listUnfinishedPurchases(): Promise<Purchase[]>;
  /** iOS only. On Android, the server's acknowledgement finishes a purchase. */
  finishTransaction(transactionId: string): Promise<void>;
  addListener(
    eventName: 'onPurchasesChanged',
    listener: () => void,
  ): { remove(): void };
}

export function createBilling(): Billing {
  const nativeModule = requireNativeModule<StoreBillingModule>('StoreBilling');

  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    getProducts: () => nativeModule.getProducts(PRODUCT_IDS),
    purchase: (productId, accountId) =>
      nativeModule.purchase(productId, accountId),
    restore: () => nativeModule.restore(),
    listUnfinishedPurchases: () => nativeModule.listUnfinishedPurchases(),

    async finishPurchase({ transactionId }) {
      if (transactionId) await nativeModule.finishTransaction(transactionId);
    },

    addPurchaseListener(listener) {
      const subscription = nativeModule.addListener(
        'onPurchasesChanged',
        listener,
      );
      return () => subscription.remove();
    },
  };
}
