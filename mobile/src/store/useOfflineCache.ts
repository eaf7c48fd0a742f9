import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from './hooks';
import { cacheEntrySaved } from './offlineCache';
import type { CacheName } from './offlineCache';
import { replaceQueryData } from './queryState';
import type { QueryState } from './queryState';

/**
 * Saves a query's data on the device, and returns the saved data until the server has answered.
 * `id` identifies the query's argument; it is null while the query is skipped.
 */
export function useOfflineCache<TData>(
  cacheName: CacheName,
  id: string | null,
  query: QueryState<TData>,
): QueryState<TData> {
  const dispatch = useAppDispatch();
  const loadedData = query.currentData;
  const data = useAppSelector((state) =>
    loadedData === undefined
      ? (state.offlineCaches[cacheName].entries.find((entry) => entry.id === id)?.data as
          TData | undefined)
      : loadedData,
  );

  useEffect(() => {
    if (id !== null && loadedData !== undefined)
      dispatch(cacheEntrySaved({ cacheName, id, data: loadedData }));
  }, [cacheName, dispatch, id, loadedData]);

  return replaceQueryData(query, data);
}
