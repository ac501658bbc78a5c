import { SIGN_IN_REDIRECT_URL } from '@tuckaway/contract';
import {
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { AppleCredential, SignIn } from '../signIn';
import SignInWebView from './SignInWebView';

const credentialSchema = z.object({
  identityToken: z.string(),
  authorizationCode: z.string(),
});

const cancellationSchema = z.object({
  code: z.literal('ERR_REQUEST_CANCELED'),
});

async function requestAppleCredential(
  nonce: string,
): Promise<AppleCredential | null> {
  try {
    // The library passes `nonce` to Apple without hashing it.
    const credential = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    return credentialSchema.parse(credential);
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) return null;
    throw error;
  }
}

async function openAuthSheet(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, SIGN_IN_REDIRECT_URL);
  return result.type === 'success' ? result.url : null;
}

export const signIn: SignIn = {
  requestAppleCredential: Platform.OS === 'ios' ? requestAppleCredential : null,
  openAuthSheet,
  WebView: SignInWebView,
};
