import { useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { useDeviceServices } from '../device/deviceServices';
import { restoreSession } from '../session/sessionActions';
import { createAppStore } from './createAppStore';

/** Renders `children` once the cache, the session and the outbox have been read. */
export default function StoreProvider({ children }: PropsWithChildren) {
  const services = useDeviceServices();
  const [{ store, persistor }] = useState(() => createAppStore(services));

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
