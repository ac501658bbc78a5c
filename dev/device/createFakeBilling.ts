import type { ProductId, Store } from '@tuckaway/contract';
import axios from 'axios';
import type {
  Billing,
  Product,
  Purchase,
  StoreResult,
} from '../../apps/mobile/src/device/billing';

const PRODUCTS: Product[] = [
  { id: 'app.tuckaway.pro.monthly', displayPrice: '$4.99', price: 4.99 },
  { id: 'app.tuckaway.pro.yearly', displayPrice: '$39.99', price: 39.99 },
];

type StoreOutcome = StoreResult['status'] | 'failed';

/** A store account that pays nothing. The development server at `apiUrl` issues its receipts. */
export function createFakeBilling({
  apiUrl,
  store = 'apple',
}: {
  apiUrl: string;
  store?: Store;
}) {
  const ownedPurchases: Purchase[] = [];
  const unfinishedPurchases = new Set<Purchase>();
  const listeners = new Set<() => void>();
  let products = PRODUCTS;
  let outcome: StoreOutcome = 'completed';

  async function createPurchase(productId: ProductId, accountId: string) {
    const { data: purchase } = await axios.post<Purchase>(
      `${apiUrl}/dev/purchases`,
      { store, productId, accountId },
      { proxy: false },
    );
    ownedPurchases.push(purchase);
    unfinishedPurchases.add(purchase);
    return purchase;
  }

  async function applyOutcome(
    listPurchases: () => Promise<Purchase[]>,
  ): Promise<StoreResult> {
    if (outcome === 'failed') throw new Error('The outcome is set to "failed"');
    if (outcome !== 'completed') return { status: outcome };
    return { status: outcome, purchases: await listPurchases() };
  }

  const billing: Billing = {
    store,
    getProducts: () => Promise.resolve(products),
    purchase: (productId, accountId) =>
      applyOutcome(async () => [await createPurchase(productId, accountId)]),
    restore: () => applyOutcome(() => Promise.resolve(ownedPurchases)),
    listUnfinishedPurchases: () => Promise.resolve([...unfinishedPurchases]),
    finishPurchase(purchase) {
      unfinishedPurchases.delete(purchase);
      return Promise.resolve();
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...billing,
    /** Sets how each later `purchase` and `restore` ends. */
    setOutcome(value: StoreOutcome) {
      outcome = value;
    },
    setAvailable(isAvailable: boolean) {
      products = isAvailable ? PRODUCTS : [];
    },
    /** Completes a purchase outside `purchase`, as when a parent approves it. */
    async deliverPurchase(productId: ProductId, accountId: string) {
      await createPurchase(productId, accountId);
      for (const listener of listeners) listener();
    },
  };
}
