import { SIGN_IN_REDIRECT_URL } from '@tuckaway/contract';
import Globe from 'lucide-react-native/icons/globe';
import { useRef, useState } from 'react';
import { brandGlyphs } from '../../components/brandGlyphs';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useDeviceServices } from '../../device/deviceServices';
import type { RootScreenProps } from '../../navigation/types';
import {
  finishWebSignIn,
  toProviderFailure,
} from '../../session/providerSignIn';
import { useAppDispatch } from '../../store/hooks';

// Google refuses a web view with a redirect to this path, or with status 403.
const REFUSAL_PATH = '/signin/oauth/error';

export default function GoogleSignInScreen({
  navigation,
  route,
}: RootScreenProps<'GoogleSignIn'>) {
  const { attempt } = route.params;
  const dispatch = useAppDispatch();
  const { WebView, openAuthSheet } = useDeviceServices().signIn;
  const [isWebViewOpen, setIsWebViewOpen] = useState(true);
  // A cancelled navigation can also raise a load error, before the next render.
  const isFinishingRef = useRef(false);

  /** Without `webViewRedirectUrl`, the attempt continues in the authentication sheet. */
  async function finishSignIn(webViewRedirectUrl?: string) {
    if (isFinishingRef.current) return;
    isFinishingRef.current = true;
    setIsWebViewOpen(false);
    try {
      const redirectUrl =
        webViewRedirectUrl ?? (await openAuthSheet(attempt.authorizationUrl));
      const outcome = await dispatch(finishWebSignIn(attempt, redirectUrl));
      if (outcome === 'cancelled') navigation.popTo('Welcome');
    } catch (error) {
      const failure = toProviderFailure('google', error);
      navigation.popTo('Welcome', { failure });
    }
  }

  function shouldLoadUrl(url: string): boolean {
    if (url.startsWith(SIGN_IN_REDIRECT_URL)) {
      void finishSignIn(url);
      return false;
    }
    if (url.includes(REFUSAL_PATH)) {
      void finishSignIn();
      return false;
    }
    return true;
  }

  const header = <ScreenHeader title="Sign in with Google" />;

  if (!isWebViewOpen) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={brandGlyphs.google}
          title="Signing you in…"
          message="Tuckaway opens as soon as Google confirms it's you."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Button
          variant="tonal"
          icon={Globe}
          label="Continue in browser"
          onPress={() => void finishSignIn()}
        />
      }
    >
      <WebView
        url={attempt.authorizationUrl}
        shouldLoadUrl={shouldLoadUrl}
        onError={() => void finishSignIn()}
      />
    </Screen>
  );
}
