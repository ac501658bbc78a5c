// Each function changes what the store reports about a purchase. The server is not told.
import { AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { addDaysToNow } from './support';

function setState({ store, subscription }, appleStatus, googleState) {
  if (store === 'apple') subscription.status = appleStatus;
  else subscription.subscriptionState = `SUBSCRIPTION_STATE_${googleState}`;
}

function setExpiry({ store, subscription }, date) {
  if (store === 'apple') subscription.transaction.expiresDate = date.getTime();
  else subscription.lineItems[0].expiryTime = date.toISOString();
}

export function changeProduct({ store, subscription }, productId) {
  if (store === 'apple') subscription.transaction.productId = productId;
  else subscription.lineItems[0].productId = productId;
}

export function renewSubscription(purchase, expiryDate = addDaysToNow(60)) {
  setState(purchase, Status.ACTIVE, 'ACTIVE');
  setExpiry(purchase, expiryDate);
}

export function disableRenewal(purchase) {
  const { store, subscription } = purchase;
  setState(purchase, Status.ACTIVE, 'CANCELED');
  if (store === 'apple')
    subscription.renewalInfo.autoRenewStatus = AutoRenewStatus.OFF;
  // Google omits a false field.
  else subscription.lineItems[0].autoRenewingPlan = {};
}

export function startGracePeriod(purchase, endDate = addDaysToNow(6)) {
  setState(purchase, Status.BILLING_GRACE_PERIOD, 'IN_GRACE_PERIOD');
  if (purchase.store === 'apple') {
    setExpiry(purchase, addDaysToNow(-2));
    purchase.subscription.renewalInfo.gracePeriodExpiresDate =
      endDate.getTime();
  } else {
    setExpiry(purchase, endDate);
  }
}

export function startAccountHold(purchase) {
  setState(purchase, Status.BILLING_RETRY, 'ON_HOLD');
  setExpiry(purchase, new Date());
}

export function expireSubscription(purchase) {
  setState(purchase, Status.EXPIRED, 'EXPIRED');
  setExpiry(purchase, new Date());
}

export function refundSubscription(purchase) {
  setState(purchase, Status.REVOKED, 'EXPIRED');
}
