import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import ShareCardHost from '../incomingShares/ShareCardHost';
import { useNavigationTheme } from '../theme';
import RootNavigator from './RootNavigator';
import SnackbarProvider from './SnackbarProvider';
import type { RootStackParamList } from './types';
import { useDeepLinks } from './useDeepLinks';

export default function AppNavigation() {
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [routeNames, setRouteNames] = useState<string[]>([]);
  useDeepLinks(navigation, routeNames);

  function updateRouteNames() {
    const routes = navigation.getRootState()?.routes ?? [];
    setRouteNames(routes.map(route => route.name));
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={updateRouteNames}
      onStateChange={updateRouteNames}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <SnackbarProvider>
        <RootNavigator />
        <ShareCardHost />
      </SnackbarProvider>
    </NavigationContainer>
  );
}
