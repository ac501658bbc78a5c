import { X509Certificate } from 'node:crypto';
import type { Store } from '@tuckaway/contract';
import { z } from 'zod';
import {
  baseUrlSchema,
  createParsingSchema,
  privateKeySchema,
  requireVariable,
} from '../configVariables';

export const NOTIFICATION_PATHS: Record<Store, string> = {
  apple: '/webhooks/app-store',
  google: '/webhooks/google-play',
};

const certificateListSchema = createParsingSchema(
  list =>
    list
      .split(',')
      .map(base64 => new X509Certificate(Buffer.from(base64, 'base64')).raw),
  'Expected comma-separated .cer files in base64',
);

const pageUrlSchema = z.url({ protocol: /^https$/ });

/** docs/billing.md describes each variable. */
export const billingEnvironmentSchema = z.object({
  TERMS_URL: pageUrlSchema.optional(),
  PRIVACY_POLICY_URL: pageUrlSchema.optional(),
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKeySchema.optional(),
  APP_STORE_ROOT_CERTIFICATES: certificateListSchema.optional(),
  APP_STORE_API_URL: baseUrlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: baseUrlSchema.default(
    'https://api.storekit-sandbox.apple.com',
  ),
  GOOGLE_PLAY_SERVICE_ACCOUNT: z.email().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema.optional(),
  GOOGLE_PLAY_API_URL: baseUrlSchema.default(
    'https://androidpublisher.googleapis.com',
  ),
  GOOGLE_PLAY_TOKEN_URL: baseUrlSchema.default(
    'https://oauth2.googleapis.com/token',
  ),
  GOOGLE_PLAY_KEYS_URL: baseUrlSchema.default(
    'https://www.googleapis.com/oauth2/v3/certs',
  ),
});
type BillingVariables = z.output<typeof billingEnvironmentSchema> & {
  PUBLIC_URL: string;
};

function buildAppStoreConfig(variables: BillingVariables) {
  return {
    appId: requireVariable(variables, 'APP_STORE_APP_ID'),
    issuerId: requireVariable(variables, 'APP_STORE_ISSUER_ID'),
    keyId: requireVariable(variables, 'APP_STORE_KEY_ID'),
    privateKey: requireVariable(variables, 'APP_STORE_PRIVATE_KEY'),
    rootCertificates: requireVariable(variables, 'APP_STORE_ROOT_CERTIFICATES'),
    apiUrl: variables.APP_STORE_API_URL,
    sandboxApiUrl: variables.APP_STORE_SANDBOX_API_URL,
  };
}
export type AppStoreConfig = ReturnType<typeof buildAppStoreConfig>;

function buildGooglePlayConfig(variables: BillingVariables) {
  return {
    serviceAccountEmail: requireVariable(
      variables,
      'GOOGLE_PLAY_SERVICE_ACCOUNT',
    ),
    privateKey: requireVariable(variables, 'GOOGLE_PLAY_PRIVATE_KEY'),
    apiUrl: variables.GOOGLE_PLAY_API_URL,
    tokenUrl: variables.GOOGLE_PLAY_TOKEN_URL,
    keysUrl: variables.GOOGLE_PLAY_KEYS_URL,
    notificationUrl: new URL(NOTIFICATION_PATHS.google, variables.PUBLIC_URL)
      .href,
  };
}
export type GooglePlayConfig = ReturnType<typeof buildGooglePlayConfig>;

function buildLegalLinks(variables: BillingVariables) {
  return {
    termsUrl: requireVariable(variables, 'TERMS_URL'),
    privacyPolicyUrl: requireVariable(variables, 'PRIVACY_POLICY_URL'),
  };
}

export function buildBillingConfig(variables: BillingVariables) {
  const apple = variables.APP_STORE_APP_ID
    ? buildAppStoreConfig(variables)
    : undefined;
  const google = variables.GOOGLE_PLAY_SERVICE_ACCOUNT
    ? buildGooglePlayConfig(variables)
    : undefined;
  return {
    apple,
    google,
    legalLinks: apple || google ? buildLegalLinks(variables) : null,
  };
}
export type BillingConfig = ReturnType<typeof buildBillingConfig>;
