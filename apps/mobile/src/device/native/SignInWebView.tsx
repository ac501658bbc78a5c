import { APP_SCHEME } from '@tuckaway/contract';
import { WebView } from 'react-native-webview';
import type { SignInWebViewProps } from '../signIn';

// The library hands a URL outside this list to the system, without asking `shouldLoadUrl`.
const ALLOWED_ORIGINS = ['http://*', 'https://*', `${APP_SCHEME}://*`];

export default function SignInWebView({
  url,
  shouldLoadUrl,
  onError,
}: SignInWebViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALLOWED_ORIGINS}
      // Is appended to the system's user agent, which still identifies a web view.
      applicationNameForUserAgent="Tuckaway"
      incognito
      startInLoadingState
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      onError={() => onError()}
      onHttpError={() => onError()}
    />
  );
}
