import { addDays } from '@yukgak/domain/dates';
import type { IsoDate } from '@yukgak/domain/dates';
import type { Filing } from '@yukgak/domain/documents/feeds';

import { api, createQueryFn } from './api';
import { buildFilingPageQueries, getFilingCursor } from './queries/filings';
import type { FilingCriteria } from './queries/filings';
import { queryMergedPage } from './queries/paging';
import type { Page, PageCursor } from './queries/paging';
import { useLimits } from './sessionHooks';
import { useToday } from './useToday';

export const { useGetFilingsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getFilings: build.infiniteQuery<
      Page<Filing>,
      FilingCriteria & { uid: string | null },
      PageCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      queryFn: createQueryFn(({ queryArg, pageParam }, { database }) =>
        queryMergedPage(database, buildFilingPageQueries(queryArg, pageParam), getFilingCursor),
      ),
    }),
  }),
});

/** The first day of the tier's filing window; null when the tier has the full period. */
export function useFilingStartDate(): IsoDate | null {
  const { filingDayCount } = useLimits();
  const today = useToday();
  return filingDayCount === null ? null : addDays(today, -filingDayCount);
}
