import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface SignInWebViewProps {
  url: string;
  /** Is called for each navigation and redirect; `false` cancels it. */
  shouldLoadUrl: (url: string) => boolean;
  /** A page could not be loaded, or had an error status. */
  onError: () => void;
}

/** Both functions resolve to `null` when the user cancels. */
export interface SignIn {
  /** Shows Apple's native sheet. `null` except on iOS. */
  requestAppleCredential:
    ((nonce: string) => Promise<AppleCredential | null>) | null;
  /** Opens `url` in the system's authentication sheet, and resolves to the redirect to the app. */
  openAuthSheet: (url: string) => Promise<string | null>;
  WebView: ComponentType<SignInWebViewProps>;
}
