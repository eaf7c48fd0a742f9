import { skipToken } from '@reduxjs/toolkit/query';
import type { IsoDate } from '@yukgak/domain/dates';
import type { HomeSnapshot } from '@yukgak/domain/documents/home';
import type { ScoreDelta } from '@yukgak/domain/documents/scores';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import type { Region } from '@yukgak/domain/markets';

import { api, createQueryFn } from './api';
import { buildMoversQuery } from './queries/movers';
import type { QueryState } from './queryState';
import { useProUid } from './sessionHooks';

const { useGetMoversQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getMovers: build.query<ScoreDelta[], { uid: string; region: Region; date: IsoDate }>({
      queryFn: createQueryFn(({ region, date }, { database }) =>
        database.queryDocuments<ScoreDelta>(
          buildMoversQuery(region, date, TIER_LIMITS.pro.moverCount),
        ),
      ),
    }),
  }),
});

/** The full list of the snapshot's movers. Null without PRO, when the snapshot's own are the list. */
export function useProMovers(
  snapshot: HomeSnapshot | null | undefined,
): QueryState<ScoreDelta[]> | null {
  const uid = useProUid();
  const argument = uid && snapshot ? { uid, region: snapshot.region, date: snapshot.date } : null;
  const query = useGetMoversQuery(argument ?? skipToken);
  return argument && query;
}
