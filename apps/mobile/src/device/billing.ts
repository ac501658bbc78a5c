import type { ProductId, Store } from '@tuckaway/contract';

export interface Product {
  id: ProductId;
  /** As the store formats it, with the currency. */
  displayPrice: string;
  price: number;
}

/** A purchase that has been paid for. */
export interface Purchase {
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
  /** Only Apple's purchases have one. */
  transactionId?: string;
}

export type StoreResult =
  | { status: 'completed'; purchases: Purchase[] }
  /** The store awaits an approval, such as a parent's, or a slow payment. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The device's app store. Each promise rejects when the store fails. */
export interface Billing {
  store: Store;
  /** Empty where the store sells nothing to this user. */
  getProducts: () => Promise<Product[]>;
  /** The store records `accountId`, a UUID, with the purchase. */
  purchase: (productId: ProductId, accountId: string) => Promise<StoreResult>;
  /** Can ask the user to sign in to the store, so call it only on request. */
  restore: () => Promise<StoreResult>;
  /** The store keeps a purchase in this list, across restarts, until it is finished. */
  listUnfinishedPurchases: () => Promise<Purchase[]>;
  finishPurchase: (purchase: Purchase) => Promise<void>;
  /** `listener` runs when a purchase arrives outside `purchase`. Returns a function that removes it. */
  addPurchaseListener: (listener: () => void) => () => void;
}
