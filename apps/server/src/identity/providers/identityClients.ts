import type { IdentityProvider } from '@tuckaway/contract';
import { ApiError } from '../../http/ApiError';
import type { Clock } from '../../time/clock';
import type { IdentityConfig } from '../config';
import { createAppleClient, type AppleClient } from './createAppleClient';
import { createGoogleClient } from './createGoogleClient';
import type { ProviderClient } from './providerClient';

/** The clients of the enabled providers. */
export interface IdentityClients {
  apple?: AppleClient;
  google?: ProviderClient;
}

export function createIdentityClients(
  config: { publicUrl: string; identity: IdentityConfig },
  clock: Clock,
): IdentityClients {
  const { apple, google } = config.identity;
  const getOptions = (provider: IdentityProvider) => ({
    redirectUri: `${config.publicUrl}/v1/auth/${provider}/callback`,
    clock,
  });
  return {
    apple: apple && createAppleClient(apple, getOptions('apple')),
    google: google && createGoogleClient(google, getOptions('google')),
  };
}

export function requireClient<Provider extends IdentityProvider>(
  clients: IdentityClients,
  provider: Provider,
): NonNullable<IdentityClients[Provider]> {
  const client = clients[provider];
  if (client) return client;
  throw new ApiError(
    'not_found',
    "That way of signing in isn't available. Continue with email.",
  );
}
