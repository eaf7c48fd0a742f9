import type { IsoDate } from '@yukgak/domain/dates';
import type { Revision } from '@yukgak/domain/documents/scores';

import { api, createQueryFn } from './api';
import { buildRevisionsQuery } from './queries/revisions';
import { replaceQueryData } from './queryState';
import type { QueryState } from './queryState';
import { useLimits, useProUid } from './sessionHooks';
import { useOfflineCache } from './useOfflineCache';

interface RevisionsArguments {
  date: IsoDate;
  listLength: number;
  /** Null unless PRO. It makes the longer lists a cache entry of that user alone. */
  uid: string | null;
}

const { useGetRevisionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getRevisions: build.query<Revision[], RevisionsArguments>({
      queryFn: createQueryFn(({ date, listLength }, { database }) =>
        database.queryDocuments<Revision>(buildRevisionsQuery(date, listLength)),
      ),
    }),
  }),
});

/** Both lists at the tier's cap, by `listRank`. */
export function useRevisions(date: IsoDate): QueryState<Revision[]> {
  const listLength = useLimits().revisionCount;
  const query = useOfflineCache(
    'revisions',
    date,
    useGetRevisionsQuery({ date, listLength, uid: useProUid() }),
  );
  // The saved lists outlive a change of tier, so an expiry cuts them without waiting for a response.
  const revisions = query.currentData?.filter(
    ({ listRank }) => listRank !== null && listRank <= listLength,
  );
  return replaceQueryData(query, revisions);
}
