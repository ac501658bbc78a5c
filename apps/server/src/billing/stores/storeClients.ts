import type { BillingConfig } from '../config';
import { createAppStoreClient } from './createAppStoreClient';
import { createGooglePlayClient } from './createGooglePlayClient';

/** A store without configuration has no client. */
export function createStoreClients({ apple, google }: BillingConfig) {
  return {
    apple: apple && createAppStoreClient(apple),
    google: google && createGooglePlayClient(google),
  };
}

export type StoreClients = ReturnType<typeof createStoreClients>;
