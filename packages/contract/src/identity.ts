import * as z from 'zod';
import { APP_SCHEME } from './deepLinks';
import { timezoneSchema } from './user';

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

/** A web sign-in ends at this URL, with a `SignInRedirect` as its query. */
export const SIGN_IN_REDIRECT_URL = `${APP_SCHEME}://sign-in`;
export type SignInRedirect =
  { code: string } | { error: 'cancelled' | 'failed' };

export const SIGN_IN_FAILED_MESSAGE = "We couldn't sign you in. Try again.";

/** `GET /v1/auth/providers` lists the providers that the server is configured for. */
export interface IdentityProviderListResponse {
  providers: IdentityProvider[];
}

const credentialSchema = z.string().min(1).max(8192);

/** `POST /v1/auth/sign-in-attempts` responds with a `SignInAttempt`. */
export const startSignInRequestSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
});
export type StartSignInRequest = z.input<typeof startSignInRequestSchema>;

export interface SignInAttempt {
  authorizationUrl: string;
  state: string;
  nonce: string;
  /** Stays in the app and is never in a URL. The one-time code is useless without it. */
  verifier: string;
}

/** `POST /v1/auth/apple/credentials` takes the result of iOS's native sheet, and responds with `{ code }`. */
export const appleCredentialRequestSchema = z.object({
  state: credentialSchema,
  identityToken: credentialSchema,
  authorizationCode: credentialSchema,
});
export type AppleCredentialRequest = z.input<
  typeof appleCredentialRequestSchema
>;

/** `POST /v1/auth/provider-sessions` responds with a `SessionResponse`. */
export const redeemSignInCodeRequestSchema = z.object({
  code: credentialSchema,
  verifier: credentialSchema,
  timezone: timezoneSchema.optional(),
});
export type RedeemSignInCodeRequest = z.input<
  typeof redeemSignInCodeRequestSchema
>;
