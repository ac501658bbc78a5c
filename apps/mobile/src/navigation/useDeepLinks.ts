import type { NavigationContainerRef } from '@react-navigation/native';
import type { DeepLinkTarget } from '@tuckaway/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';
import { parseDeepLink, type DeepLink } from './parseDeepLink';
import type { RootStackParamList } from './types';

type Navigation = NavigationContainerRef<RootStackParamList>;

const LINK_HANDLERS: Record<
  DeepLinkTarget,
  (navigation: Navigation, id: string) => void
> = {
  item: (navigation, id) =>
    navigation.navigate('Item', { itemId: id.toLowerCase() }),
  category: (navigation, id) =>
    navigation.navigate('Category', { categoryId: id.toLowerCase() }),
};

/**
 * Opens the link that launched the app and later ones. A link waits until
 * `canNavigate`; React Navigation's `linking` would drop it before sign-in.
 */
export function useDeepLinks(
  navigation: Navigation,
  canNavigate: boolean,
): void {
  const pendingLink = useRef<DeepLink | null>(null);

  const openPendingLink = useEffectEvent(() => {
    const link = pendingLink.current;
    if (!link || !canNavigate) return;
    pendingLink.current = null;
    LINK_HANDLERS[link.target](navigation, link.id);
  });

  useEffect(() => {
    function handleUrl(url: string | null) {
      const link = url && parseDeepLink(url);
      if (!link) return;
      pendingLink.current = link;
      openPendingLink();
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => openPendingLink(), [canNavigate]);
}
