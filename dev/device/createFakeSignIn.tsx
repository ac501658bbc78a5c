import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type {
  SignIn,
  SignInWebViewProps,
} from '../../apps/mobile/src/device/signIn';
import {
  submitConsentPage,
  browserClient,
} from '../identity/submitConsentPage';

/** Requests `url` with the app's user agent, and reports a redirect. */
function FakeWebView({ url, shouldLoadUrl }: SignInWebViewProps) {
  const reportRedirect = useEffectEvent(shouldLoadUrl);

  useEffect(() => {
    void browserClient
      .get(url, { headers: { 'User-Agent': 'Tuckaway' } })
      .then(({ headers: { location } }) => {
        if (typeof location === 'string') reportRedirect(location);
      });
  }, [url]);

  return <View />;
}

/** An Android device whose user consents as `email`, or closes the sheet without one. */
export function createFakeSignIn(email?: string): SignIn {
  return {
    requestAppleCredential: null,
    openAuthSheet: async url => (email ? submitConsentPage(url, email) : null),
    WebView: FakeWebView,
  };
}
