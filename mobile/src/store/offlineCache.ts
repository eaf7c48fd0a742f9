import { createAction } from '@reduxjs/toolkit';
import type { Reducer } from '@reduxjs/toolkit';

/** The public query results that outlive the process, and the most entries that each cache keeps. */
export const CACHE_CAPACITIES = {
  homeSnapshots: 2,
  screeners: 2,
  stocks: 20,
  marketIndexes: 2,
  industries: 1,
  marketFlows: 1,
  revisions: 1,
};

export type CacheName = keyof typeof CACHE_CAPACITIES;

export interface OfflineCache {
  /** Most recently used first. */
  entries: { id: string; data: unknown }[];
}

export const cacheEntrySaved = createAction<{ cacheName: CacheName; id: string; data: unknown }>(
  'offlineCache/entrySaved',
);
export const cachesCleared = createAction('offlineCache/cleared');

const EMPTY_CACHE: OfflineCache = { entries: [] };

export function createCacheReducer(cacheName: CacheName): Reducer<OfflineCache> {
  return (cache = EMPTY_CACHE, action) => {
    if (cachesCleared.match(action)) return EMPTY_CACHE;
    if (!cacheEntrySaved.match(action) || action.payload.cacheName !== cacheName) return cache;

    const { id, data } = action.payload;
    const [newestEntry] = cache.entries;
    // An unchanged state is not written to storage again.
    if (newestEntry?.id === id && newestEntry.data === data) return cache;
    const otherEntries = cache.entries.filter((entry) => entry.id !== id);
    return { entries: [{ id, data }, ...otherEntries].slice(0, CACHE_CAPACITIES[cacheName]) };
  };
}
