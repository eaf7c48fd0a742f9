import type { HomeSnapshot } from '@yukgak/domain/documents/home';
import type { Region } from '@yukgak/domain/markets';

import { api, createQueryFn } from './api';
import type { QueryState } from './queryState';
import { useOfflineCache } from './useOfflineCache';

const { useGetHomeSnapshotQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getHomeSnapshot: build.query<HomeSnapshot | null, Region>({
      queryFn: createQueryFn((region, { database }) =>
        database.getDocument<HomeSnapshot>(`homeSnapshots/${region}`),
      ),
      // Once Home shows a new day, the other screens must not keep showing the previous one.
      async onQueryStarted(_region, { dispatch, getCacheEntry, queryFulfilled }) {
        const previousDate = getCacheEntry().data?.date;
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (
          previousDate &&
          result.status === 'fulfilled' &&
          result.value.data?.date !== previousDate
        ) {
          dispatch(api.internalActions.onFocus());
        }
      },
    }),
  }),
});

/** The data is null until the region's first day is published. */
export function useHomeSnapshot(region: Region): QueryState<HomeSnapshot | null> {
  return useOfflineCache('homeSnapshots', region, useGetHomeSnapshotQuery(region));
}
