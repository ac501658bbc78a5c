import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import {
  baseUrlSchema,
  privateKeySchema,
  requireVariable,
} from '../configVariables';

/** docs/accounts.md describes each variable. */
export const identityEnvironmentSchema = z.object({
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema.optional(),
  APPLE_SIGN_IN_URL: baseUrlSchema.default('https://appleid.apple.com/auth'),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_AUTHORIZATION_URL: baseUrlSchema.default(
    'https://accounts.google.com/o/oauth2/v2/auth',
  ),
  GOOGLE_TOKEN_URL: baseUrlSchema.default(
    'https://oauth2.googleapis.com/token',
  ),
  GOOGLE_KEYS_URL: baseUrlSchema.default(
    'https://www.googleapis.com/oauth2/v3/certs',
  ),
});
type IdentityVariables = z.output<typeof identityEnvironmentSchema> & {
  APPLE_TEAM_ID?: string;
};

export interface AppleSignInConfig {
  baseUrl: string;
  servicesId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface GoogleSignInConfig {
  authorizationUrl: string;
  tokenUrl: string;
  keysUrl: string;
  clientId: string;
  clientSecret: string;
}

/** A provider is disabled without its configuration. */
export interface IdentityConfig {
  apple?: AppleSignInConfig;
  google?: GoogleSignInConfig;
}

export function buildIdentityConfig(
  variables: IdentityVariables,
): IdentityConfig {
  const config: IdentityConfig = {};
  if (variables.APPLE_SERVICES_ID) {
    config.apple = {
      baseUrl: variables.APPLE_SIGN_IN_URL,
      servicesId: variables.APPLE_SERVICES_ID,
      teamId: requireVariable(variables, 'APPLE_TEAM_ID'),
      keyId: requireVariable(variables, 'APPLE_SIGN_IN_KEY_ID'),
      privateKey: requireVariable(variables, 'APPLE_SIGN_IN_PRIVATE_KEY'),
    };
  }
  if (variables.GOOGLE_CLIENT_ID) {
    config.google = {
      authorizationUrl: variables.GOOGLE_AUTHORIZATION_URL,
      tokenUrl: variables.GOOGLE_TOKEN_URL,
      keysUrl: variables.GOOGLE_KEYS_URL,
      clientId: variables.GOOGLE_CLIENT_ID,
      clientSecret: requireVariable(variables, 'GOOGLE_CLIENT_SECRET'),
    };
  }
  return config;
}
