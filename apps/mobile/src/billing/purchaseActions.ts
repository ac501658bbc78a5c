import { isRefusal, type ErrorCode, type ProductId } from '@tuckaway/contract';
import { postPurchase } from '../api/billing';
import { toRequestError } from '../api/requestError';
import type { Billing, Purchase, StoreResult } from '../device/billing';
import type { AppThunk } from '../store/types';
import { setPurchaseUnconfirmed } from './purchaseState';

/**
 * `unconfirmed`: paid, but the server did not answer. `empty`: the store has no
 * purchase. `failed`: the store reported an error.
 */
export type PurchaseOutcome =
  | {
      status:
        'active' | 'unconfirmed' | 'pending' | 'cancelled' | 'empty' | 'failed';
    }
  | { status: 'refused'; message: string };

type PurchaseThunk = AppThunk<Promise<PurchaseOutcome>>;

/** With these refusals the server has recorded the purchase: as another account's, or as ended. */
const RECORDED_REFUSAL_CODES: (ErrorCode | null)[] = ['conflict', 'gone'];

function submitPurchase(purchase: Purchase): PurchaseThunk {
  return async (dispatch, _getState, { services: { billing } }) => {
    const request = { store: billing.store, receipt: purchase.receipt };
    const { data, error } = await dispatch(
      postPurchase.initiate(request, { track: false }),
    );
    const failure = toRequestError(error);

    if (data || RECORDED_REFUSAL_CODES.includes(failure.code)) {
      // If this fails, the purchase stays unfinished and is submitted again.
      await billing.finishPurchase(purchase).catch(() => undefined);
    }
    if (data) return { status: data.status };
    return isRefusal(failure)
      ? { status: 'refused', message: failure.message }
      : { status: 'unconfirmed' };
  };
}

/** Submits the purchases that `callStore` returns. An active one decides the outcome. */
function submitStoreResult(
  callStore: (billing: Billing) => Promise<StoreResult>,
): PurchaseThunk {
  return async (dispatch, _getState, { services }) => {
    const result = await callStore(services.billing).catch(() => undefined);
    if (!result) return { status: 'failed' };
    if (result.status !== 'completed') return result;

    const outcomes = await Promise.all(
      result.purchases.map(purchase => dispatch(submitPurchase(purchase))),
    );
    return (
      outcomes.find(({ status }) => status === 'active') ??
      outcomes.find(({ status }) => status === 'unconfirmed') ??
      outcomes[0] ?? { status: 'empty' }
    );
  };
}

function trackConfirmation(submission: PurchaseThunk): PurchaseThunk {
  return async dispatch => {
    const outcome = await dispatch(submission);
    // A store error says nothing about an earlier purchase.
    if (outcome.status !== 'failed') {
      dispatch(setPurchaseUnconfirmed(outcome.status === 'unconfirmed'));
    }
    return outcome;
  };
}

export function purchaseProduct(
  productId: ProductId,
  userId: string,
): PurchaseThunk {
  return trackConfirmation(
    submitStoreResult(billing => billing.purchase(productId, userId)),
  );
}

export function submitUnfinishedPurchases(): PurchaseThunk {
  return trackConfirmation(
    submitStoreResult(async billing => ({
      status: 'completed',
      purchases: await billing.listUnfinishedPurchases(),
    })),
  );
}

export function restorePurchases(): PurchaseThunk {
  return submitStoreResult(billing => billing.restore());
}
