import { STORES } from '@tuckaway/contract';
import { describe, expect, test } from 'vitest';
import {
  disableRenewal,
  expireSubscription,
  refundSubscription,
  renewSubscription,
  startAccountHold,
  startGracePeriod,
} from './storeChanges';
import { addDaysToNow, getSubscription, useStoreServer } from './support';

const RENEWED_EXPIRY = addDaysToNow(60);

const EVENTS = [
  {
    name: 'a new paid period',
    types: {
      apple: ['SUBSCRIBED', 'DID_RENEW', 'RENEWAL_EXTENDED', 'OFFER_REDEEMED'],
      google: [1, 2, 4, 7, 9],
    },
    applyChange: purchase => renewSubscription(purchase, RENEWED_EXPIRY),
    expected: {
      plan: 'pro',
      subscription: { expiresAt: RENEWED_EXPIRY.toISOString() },
    },
  },
  {
    name: 'a cancellation',
    types: { apple: ['DID_CHANGE_RENEWAL_STATUS'], google: [3] },
    applyChange: disableRenewal,
    expected: { plan: 'pro', isProRenewing: false },
  },
  {
    name: 'a grace period',
    types: { apple: ['DID_FAIL_TO_RENEW'], google: [6] },
    applyChange: startGracePeriod,
    expected: { plan: 'pro', subscription: { status: 'grace_period' } },
  },
  {
    name: 'an account hold',
    types: {
      apple: ['DID_FAIL_TO_RENEW', 'GRACE_PERIOD_EXPIRED'],
      google: [5],
    },
    applyChange: startAccountHold,
    expected: { plan: 'free', subscription: { status: 'on_hold' } },
  },
  {
    name: 'an expiry',
    types: { apple: ['EXPIRED'], google: [13] },
    applyChange: expireSubscription,
    expected: { plan: 'free', isProRenewing: false, subscription: null },
  },
  {
    name: 'a refund',
    types: { apple: ['REFUND', 'REVOKE'], google: [12] },
    applyChange: refundSubscription,
    expected: { plan: 'free', isProRenewing: false, subscription: null },
  },
];

describe.each(STORES)('a notification from %s', store => {
  const { createSubscriber, sendNotification } = useStoreServer(store);

  describe.each(EVENTS)('of $name', ({ types, applyChange, expected }) => {
    test.each(types[store])('with type %s updates the account', async type => {
      const { user, purchase } = await createSubscriber();
      applyChange(purchase);

      await sendNotification(purchase, type);

      const account = await user.getAccount();
      const subscription = await getSubscription(user);
      expect({ ...account, subscription }).toMatchObject(expected);
    });
  });
});
