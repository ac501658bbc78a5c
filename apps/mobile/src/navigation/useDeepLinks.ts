import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { DeepLinkTarget } from '@tuckaway/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useDeviceServices } from '../device/deviceServices';
import { parseDeepLink, type DeepLink } from './parseDeepLink';
import type { RootRoute, RootStackParamList } from './types';

type Navigation = NavigationContainerRef<RootStackParamList>;

const LINK_ROUTES: Record<DeepLinkTarget, (id: string) => RootRoute> = {
  item: id => ({ name: 'Item', params: { itemId: id.toLowerCase() } }),
  category: id => ({
    name: 'Category',
    params: { categoryId: id.toLowerCase() },
  }),
  reminder: id => ({
    name: 'Reminders',
    params: { reminderId: id.toLowerCase() },
  }),
  space: id => ({ name: 'Space', params: { spaceId: id.toLowerCase() } }),
  invite: token => ({ name: 'JoinSpace', params: { token } }),
  s: slug => ({ name: 'SharedItem', params: { slug } }),
};

/** `navigate` would replace an open screen of the same name. */
function pushRoute(navigation: Navigation, { name, params }: RootRoute) {
  const current = navigation.getCurrentRoute();
  if (current?.name === name && shallowEqual(current.params, params)) return;
  navigation.dispatch(StackActions.push(name, params));
}

/**
 * Opens the link that launched the app and later ones. A link waits for
 * sign-in, before which React Navigation's `linking` option would drop it.
 * `routeNames` are the screens in the root stack.
 */
export function useDeepLinks(
  navigation: Navigation,
  routeNames: string[],
): void {
  const { notifications } = useDeviceServices();
  const pendingLink = useRef<DeepLink | null>(null);
  const openedLink = useRef<DeepLink | null>(null);
  const isSignedIn = routeNames.includes('Tabs');
  const isOnTabs = routeNames.at(-1) === 'Tabs';

  const openLink = useEffectEvent((link: DeepLink | null) => {
    if (!link) return;
    pendingLink.current = isSignedIn ? null : link;
    openedLink.current = isSignedIn ? link : null;
    if (isSignedIn) pushRoute(navigation, LINK_ROUTES[link.target](link.id));
  });

  useEffect(() => {
    const openUrl = (url: string | null) => openLink(parseDeepLink(url ?? ''));
    void Linking.getInitialURL().then(openUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openUrl(url),
    );
    const unsubscribeFromTaps = notifications.subscribeToTaps(openUrl);
    return () => {
      subscription.remove();
      unsubscribeFromTaps();
    };
  }, [notifications]);

  useEffect(() => {
    if (isOnTabs) openedLink.current = null;
  }, [isOnTabs]);

  // A link whose screen an expired session closes becomes pending again.
  useEffect(() => {
    openLink(isSignedIn ? pendingLink.current : openedLink.current);
  }, [isSignedIn]);
}
