import { weakMapMemoize } from '@reduxjs/toolkit';
import type { IsoDate } from '@yukgak/domain/dates';
import { decodeScreenerRows } from '@yukgak/domain/documents/screener';
import type { Screener, ScreenerRow } from '@yukgak/domain/documents/screener';
import type { Region } from '@yukgak/domain/markets';

import { api, createQueryFn } from './api';
import { replaceQueryData } from './queryState';
import type { QueryState } from './queryState';
import { useOfflineCache } from './useOfflineCache';

export interface DecodedScreener {
  date: IsoDate;
  rows: ScreenerRow[];
  rowsByCode: ReadonlyMap<string, ScreenerRow>;
}

const { useGetScreenerQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getScreener: build.query<Screener | null, Region>({
      queryFn: createQueryFn((region, { database }) =>
        database.getDocument<Screener>(`screeners/${region}`),
      ),
    }),
  }),
});

// The store keeps the compact string; every screen shares one decoding of it.
const decodeScreener = weakMapMemoize((screener: Screener): DecodedScreener => {
  const rows = decodeScreenerRows(screener.rows);
  return { date: screener.date, rows, rowsByCode: new Map(rows.map((row) => [row.code, row])) };
});

/** The data is null until the region's first day is published. */
export function useScreener(
  region: Region,
  { skip = false } = {},
): QueryState<DecodedScreener | null> {
  const query = useOfflineCache(
    'screeners',
    skip ? null : region,
    useGetScreenerQuery(region, { skip }),
  );
  return replaceQueryData(query, query.currentData && decodeScreener(query.currentData));
}
