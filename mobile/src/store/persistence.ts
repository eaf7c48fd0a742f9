import { combineReducers } from '@reduxjs/toolkit';
import type { Reducer } from '@reduxjs/toolkit';
import { SCHEMA_VERSION } from '@yukgak/domain/documents/stored';
import { persistReducer } from 'redux-persist';
import type { PersistConfig, PersistedState } from 'redux-persist';

import type { KeyValueStorage } from '../services/services';
import { CACHE_CAPACITIES, createCacheReducer } from './offlineCache';
import type { CacheName, OfflineCache } from './offlineCache';

/** Android cannot read a row of 2 MB back from AsyncStorage. */
export const MAXIMUM_VALUE_BYTES = 1_500_000;

/** Stores a slice under its own key, so that a corrupt value loses only that slice. */
export function persistSlice<TState>(
  storage: KeyValueStorage,
  key: string,
  reducer: Reducer<TState>,
  options?: Pick<PersistConfig<TState>, 'migrate' | 'whitelist'>,
): Reducer<TState> {
  // With a timeout, a slow read would be treated as empty and then overwritten with the defaults.
  const config = { key, storage, version: SCHEMA_VERSION, timeout: 0, ...options };
  return persistReducer(config, reducer) as unknown as Reducer<TState>;
}

/** An upper bound: a UTF-16 code unit outside printable ASCII takes at most three bytes. */
function estimateUtf8Bytes(text: string): number {
  return text.length + 2 * text.replace(/[ -~]+/g, '').length;
}

function limitValueSize(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem: (key, value) =>
      estimateUtf8Bytes(value) > MAXIMUM_VALUE_BYTES
        ? storage.removeItem(key)
        : storage.setItem(key, value),
  };
}

async function dropIncompatibleCache(state: PersistedState): Promise<PersistedState> {
  const { entries } = (state ?? {}) as Partial<OfflineCache>;
  const isCompatible =
    state?._persist?.version === SCHEMA_VERSION &&
    Array.isArray(entries) &&
    entries.every((entry) => typeof entry?.data === 'object');
  return isCompatible ? state : undefined;
}

export function createOfflineCachesReducer(
  storage: KeyValueStorage,
): Reducer<Record<CacheName, OfflineCache>> {
  const cacheStorage = limitValueSize(storage);
  const reducers = (Object.keys(CACHE_CAPACITIES) as CacheName[]).map((cacheName) => [
    cacheName,
    persistSlice(cacheStorage, `cache.${cacheName}`, createCacheReducer(cacheName), {
      migrate: dropIncompatibleCache,
    }),
  ]);
  return combineReducers(Object.fromEntries(reducers) as Record<CacheName, Reducer<OfflineCache>>);
}
