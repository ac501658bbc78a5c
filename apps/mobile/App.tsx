import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  DeviceServicesProvider,
  type DeviceServices,
} from './src/device/deviceServices';
import AppNavigation from './src/navigation/AppNavigation';
import NotificationSync from './src/reminders/notifications/NotificationSync';
import ShareExtensionSync from './src/shareExtension/ShareExtensionSync';
import StoreProvider from './src/store/StoreProvider';
import AccountSync from './src/sync/AccountSync';

interface Props {
  services: DeviceServices;
}

export default function App({ services }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceServicesProvider value={services}>
          <StoreProvider>
            <AccountSync />
            <NotificationSync />
            <ShareExtensionSync />
            <AppNavigation />
          </StoreProvider>
        </DeviceServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
