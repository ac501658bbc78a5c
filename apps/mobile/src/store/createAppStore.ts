import { configureStore } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { api } from '../api/baseApi';
import { createHttpClient } from '../api/httpClient';
import type { DeviceServices } from '../device/deviceServices';
import { createOutboxMiddleware } from '../offline/outboxMiddleware';
import { createOutboxStorage } from '../offline/outboxStorage';
import { selectSession } from '../session/session';
import { expireSession } from '../session/expireSession';
import { createChunkedStorage } from './chunkedStorage';
import { setReachable } from './connection';
import type { StoreDependencies } from './dependencies';
import { itemCacheSlice, toPersistedItemCache } from './itemCache';
import { PERSISTED_SLICES, rootReducer } from './rootReducer';
import type { RootState } from './types';

// redux-persist serializes one changed slice per interval, and writes only once
// none is left. All of them must fit between two live updates, a second apart.
const PERSIST_THROTTLE_MS = 50;

function createPersistedReducer() {
  return persistReducer<RootState>(
    {
      key: 'cache',
      storage: createChunkedStorage('cache'),
      whitelist: PERSISTED_SLICES.map(slice => slice.reducerPath),
      transforms: [
        createTransform(toPersistedItemCache, null, {
          whitelist: [itemCacheSlice.reducerPath],
        }),
      ],
      // A field that an earlier release did not store keeps its initial value.
      stateReconciler: autoMergeLevel2,
      throttle: PERSIST_THROTTLE_MS,
      // After its default timeout, a slow read would count as an empty cache.
      timeout: 0,
    },
    rootReducer,
  );
}

export function createAppStore(services: DeviceServices) {
  const dependencies: StoreDependencies = {
    services,
    outboxStorage: createOutboxStorage(),
    flushCache: () => persistor.flush(),
    httpClient: createHttpClient({
      apiUrl: services.appInfo.apiUrl,
      getToken: () => selectSession(store.getState())?.token,
      onUnauthenticated: () => void store.dispatch(expireSession()),
      onReachability: isReachable => store.dispatch(setReachable(isReachable)),
    }),
  };

  const store = configureStore({
    reducer: createPersistedReducer(),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse thousands of cached items at every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createOutboxMiddleware(dependencies)),
  });

  const persistor = persistStore(store);

  return { store, persistor };
}
