import type { ScoreDelta } from '@yukgak/domain/documents/scores';

import { api, createQueryFn } from './api';
import { queryMergedPage } from './queries/paging';
import type { Page, PageCursor } from './queries/paging';
import { buildTimelinePageQueries, getTimelineCursor } from './queries/timeline';
import type { TimelineCriteria } from './queries/timeline';

export const { useGetTimelineInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getTimeline: build.infiniteQuery<
      Page<ScoreDelta>,
      TimelineCriteria & { uid: string },
      PageCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      queryFn: createQueryFn(({ queryArg, pageParam }, { database }) =>
        queryMergedPage(database, buildTimelinePageQueries(queryArg, pageParam), getTimelineCursor),
      ),
    }),
  }),
});
