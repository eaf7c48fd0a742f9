import { combineReducers, configureStore } from '@reduxjs/toolkit';
import type { Reducer, Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Persistor } from 'redux-persist';

import type { KeyValueStorage, Services } from '../services/services';
import { api } from './api';
import { connectivitySlice } from './connectivitySlice';
import type { CacheName, OfflineCache } from './offlineCache';
import { createOfflineCachesReducer, persistSlice } from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { recentSearchesSlice } from './recentSearchesSlice';
import { savedScreensSlice } from './savedScreensSlice';
import { sessionSlice } from './sessionSlice';
import { PERSISTED_USER_DATA_KEYS, userDataSlice } from './userDataSlice';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  connectivity: ReturnType<typeof connectivitySlice.reducer>;
  offlineCaches: Record<CacheName, OfflineCache>;
  preferences: ReturnType<typeof preferencesSlice.reducer>;
  recentSearches: ReturnType<typeof recentSearchesSlice.reducer>;
  savedScreens: ReturnType<typeof savedScreensSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  userData: ReturnType<typeof userDataSlice.reducer>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<TResult = void> = ThunkAction<TResult, RootState, Services, UnknownAction>;

export interface PersistedStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  persistor: Persistor;
}

function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    api: api.reducer,
    connectivity: connectivitySlice.reducer,
    offlineCaches: createOfflineCachesReducer(storage),
    preferences: persistSlice(storage, 'preferences', preferencesSlice.reducer),
    recentSearches: persistSlice(storage, 'recentSearches', recentSearchesSlice.reducer),
    savedScreens: persistSlice(storage, 'savedScreens', savedScreensSlice.reducer),
    session: persistSlice(storage, 'session', sessionSlice.reducer),
    userData: persistSlice(storage, 'userData', userDataSlice.reducer, {
      whitelist: PERSISTED_USER_DATA_KEYS,
    }),
  });
}

export function createPersistedStore(services: Services): PersistedStore {
  const store = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every cached document on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}
