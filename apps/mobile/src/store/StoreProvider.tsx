import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { useDeviceServices } from '../device/deviceServices';
import { restoreSession } from '../session/sessionActions';
import { createAppStore } from './createAppStore';

/** Renders `children` once the cache, the session and the outbox have been read. */
export default function StoreProvider({ children }: PropsWithChildren) {
  const services = useDeviceServices();
  const [{ store, persistor }] = useState(() => createAppStore(services));

  // In the background timers stop, and the system can end the app without notice.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      () => void persistor.flush(),
    );
    return () => subscription.remove();
  }, [persistor]);

  return (
    <Provider store={store}>
      <PersistGate
        persistor={persistor}
        onBeforeLift={() => store.dispatch(restoreSession())}
      >
        {children}
      </PersistGate>
    </Provider>
  );
}
