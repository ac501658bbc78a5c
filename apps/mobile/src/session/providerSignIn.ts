import {
  SIGN_IN_FAILED_MESSAGE,
  type AppleCredentialRequest,
  type IdentityProvider,
  type RedeemSignInCodeRequest,
  type SessionResponse,
  type SignInAttempt,
  type StartSignInRequest,
} from '@tuckaway/contract';
import { toRequestError } from '../api/requestError';
import type { AppThunk } from '../store/types';
import { getDeviceTimezone } from '../utils/getDeviceTimezone';
import { startSession } from './sessionActions';

export interface ProviderFailure {
  provider: IdentityProvider;
  message: string;
}

export function toProviderFailure(
  provider: IdentityProvider,
  error: unknown,
): ProviderFailure {
  const { code, isUnreachable, message } = toRequestError(error);
  return {
    provider,
    message: code || isUnreachable ? message : SIGN_IN_FAILED_MESSAGE,
  };
}

export function startSignInAttempt(
  provider: IdentityProvider,
): AppThunk<Promise<SignInAttempt>> {
  return async (_dispatch, _getState, { httpClient }) => {
    const { data } = await httpClient.post<SignInAttempt>(
      '/v1/auth/sign-in-attempts',
      { provider } satisfies StartSignInRequest,
    );
    return data;
  };
}

function redeemCode(
  { verifier }: SignInAttempt,
  code: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    const timezone = getDeviceTimezone();
    const { data } = await httpClient.post<SessionResponse>(
      '/v1/auth/provider-sessions',
      { code, verifier, timezone } satisfies RedeemSignInCodeRequest,
    );
    await dispatch(startSession(data));
  };
}

/** `redirectUrl` is `null` when the user has closed the authentication sheet. */
export function finishWebSignIn(
  attempt: SignInAttempt,
  redirectUrl: string | null,
): AppThunk<Promise<'signedIn' | 'cancelled'>> {
  return async dispatch => {
    if (!redirectUrl) return 'cancelled';
    const { searchParams } = new URL(redirectUrl);
    if (searchParams.get('error') === 'cancelled') return 'cancelled';

    const code = searchParams.get('code');
    if (!code) throw new Error('redirectUrl has no code parameter.');
    await dispatch(redeemCode(attempt, code));
    return 'signedIn';
  };
}

/** Also resolves when the user cancels. */
export function signInWithApple(
  attempt: SignInAttempt,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, services }) => {
    const { requestAppleCredential, openAuthSheet } = services.signIn;
    if (!requestAppleCredential) {
      const redirectUrl = await openAuthSheet(attempt.authorizationUrl);
      await dispatch(finishWebSignIn(attempt, redirectUrl));
      return;
    }

    const credential = await requestAppleCredential(attempt.nonce);
    if (!credential) return;
    const { data } = await httpClient.post<{ code: string }>(
      '/v1/auth/apple/credentials',
      { ...credential, state: attempt.state } satisfies AppleCredentialRequest,
    );
    await dispatch(redeemCode(attempt, data.code));
  };
}
