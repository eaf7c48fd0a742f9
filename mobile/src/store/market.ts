import type { Industry, InvestorFlow, MarketIndex } from '@yukgak/domain/documents/market';

import { api, createQueryFn } from './api';
import {
  buildIndustriesQuery,
  buildMarketFlowQuery,
  buildMarketIndexQuery,
} from './queries/market';
import type { QueryState } from './queryState';
import { useOfflineCache } from './useOfflineCache';

/** The lengths of market index history on offer, in trading days. */
export const MARKET_INDEX_PERIODS = { short: 20, long: 60 } as const;

const { useGetMarketIndexesQuery, useGetIndustriesQuery, useGetMarketFlowsQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getMarketIndexes: build.query<MarketIndex[], number>({
        queryFn: createQueryFn(async (tradingDayCount, { database }) => {
          const query = buildMarketIndexQuery(tradingDayCount);
          return (await database.queryDocuments<MarketIndex>(query)).reverse();
        }),
      }),
      getIndustries: build.query<Industry[], void>({
        queryFn: createQueryFn((_argument, { database }) =>
          database.queryDocuments<Industry>(buildIndustriesQuery()),
        ),
      }),
      getMarketFlows: build.query<InvestorFlow[], void>({
        queryFn: createQueryFn((_argument, { database }) =>
          database.queryDocuments<InvestorFlow>(buildMarketFlowQuery()),
        ),
      }),
    }),
  });

/** Oldest first, as a chart draws them. */
export function useMarketIndexes(tradingDayCount: number): QueryState<MarketIndex[]> {
  return useOfflineCache(
    'marketIndexes',
    String(tradingDayCount),
    useGetMarketIndexesQuery(tradingDayCount),
  );
}

export function useIndustries(): QueryState<Industry[]> {
  return useOfflineCache('industries', 'KR', useGetIndustriesQuery());
}

/** Newest first. */
export function useMarketFlows(): QueryState<InvestorFlow[]> {
  return useOfflineCache('marketFlows', 'KR', useGetMarketFlowsQuery());
}
