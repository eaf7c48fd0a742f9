import { skipToken } from '@reduxjs/toolkit/query';
import type { WatchItem } from '@yukgak/domain/documents/users';
import { isWatchItemVisible } from '@yukgak/domain/watchlist';
import { useMemo } from 'react';

import { useAppSelector } from './hooks';
import { replaceQueryData } from './queryState';
import type { QueryState } from './queryState';
import { useLimits, useUser } from './sessionHooks';
import { useClockValue } from './useToday';
import { selectWatchItems } from './userDataSlice';
import { watchItemsApi } from './watchItems';

interface Watchlist {
  items: WatchItem[];
  /** Items past the free tier's limit. They stay on the server. */
  hiddenCount: number;
}

/** Sends no request for a guest, whose data stays undefined. */
export function useWatchlist(): QueryState<Watchlist> {
  const query = watchItemsApi.useGetWatchItemsQuery(useUser()?.uid ?? skipToken);
  const allItems = useAppSelector(selectWatchItems);
  const { watchDayCount } = useLimits();
  const hiddenCount = useClockValue(
    (currentTime) =>
      allItems?.filter((item) => !isWatchItemVisible(item, watchDayCount, currentTime)).length ?? 0,
  );
  // The hidden items are always the oldest.
  const watchlist = useMemo(
    () =>
      allItems && {
        items: [...allItems]
          .sort((first, second) => first.addedAt - second.addedAt)
          .slice(hiddenCount),
        hiddenCount,
      },
    [allItems, hiddenCount],
  );
  return replaceQueryData(query, watchlist);
}

/** The codes of the visible items, sorted. A guest has none. */
export function useWatchedCodes(): QueryState<string[]> {
  const isGuest = useUser() === null;
  const watchlist = useWatchlist();
  const items = watchlist.currentData?.items;
  const codes = useMemo(
    () => (isGuest ? [] : items?.map(({ code }) => code).sort()),
    [isGuest, items],
  );
  return replaceQueryData(watchlist, codes);
}
