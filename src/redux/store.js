import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createApiClient } from '../api/client';
import { api } from './api';
import { composerReducer } from './composerSlice';
import { connectionSlice } from './connectionSlice';
import { endSession } from './endpoints/auth';
import { createListeners } from './listeners';
import { notificationsSlice } from './notificationsSlice';
import { createOfflineCacheMiddleware } from './offlineCache';
import { createOfflineStorage } from './offlineStorage';
import { outboxReducer } from './outbox';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice, userReceived } from './sessionSlice';
import { toastSlice } from './toastSlice';

function createReducers(storage) {
  // Each slice has a storage key of its own, so that one unreadable value cannot take the others.
  // Without `timeout: 0`, a slow read would be replaced by the initial state and overwritten.
  const persistSlice = (key, reducer) => persistReducer({ key, storage, timeout: 0 }, reducer);
  return {
    [api.reducerPath]: api.reducer,
    composer: persistSlice('composer', composerReducer),
    connection: connectionSlice.reducer,
    notifications: notificationsSlice.reducer,
    outbox: persistSlice('outbox', outboxReducer),
    preferences: persistSlice('preferences', preferencesSlice.reducer),
    session: persistSlice('session', sessionSlice.reducer),
    toast: toastSlice.reducer,
  };
}

/** Resolves with the store once the persisted slices have been read. */
export function createStore(services) {
  let persistor;
  const extra = {
    services,
    apiClient: createApiClient({
      services,
      onRefresh: (user) => store.dispatch(userReceived(user)),
      onExpire: () => store.dispatch(endSession({ isForced: true })),
    }),
    offlineStorage: createOfflineStorage(services.storage),
    flushPersistence: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: createReducers(services.storage),
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole cache on each action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(extra))
        .concat(api.middleware, createOfflineCacheMiddleware(extra.offlineStorage)),
  });
  return new Promise((resolve) => {
    persistor = persistStore(store, null, () => resolve(store));
  });
}
