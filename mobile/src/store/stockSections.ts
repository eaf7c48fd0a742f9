import type { IsoDate } from '@yukgak/domain/dates';
import type { Filing, NewsItem } from '@yukgak/domain/documents/feeds';
import type { InvestorFlow } from '@yukgak/domain/documents/market';
import type { DailyScore } from '@yukgak/domain/documents/scores';
import { decodeHistory, type StockHistory } from '@yukgak/domain/documents/stockHistory';
import type { HistoryPoint } from '@yukgak/domain/documents/stocks';
import type { UnknownAction } from '@reduxjs/toolkit';

import { api, createQueryFn } from './api';
import { buildRecentFilingsQuery } from './queries/filings';
import { buildNewsQuery, buildStockFlowsQuery } from './queries/stockFeeds';

interface StockArgument {
  code: string;
  /** The PRO user who read the data, so that it leaves the cache on sign-out; otherwise null. */
  uid: string | null;
}

function getStockTags(
  _result: unknown,
  _error: unknown,
  { code }: { code: string },
): { type: 'StockSection'; id: string }[] {
  return [{ type: 'StockSection', id: code }];
}

/** What Stock Detail reads besides `stocks/{code}`. */
const stockSectionsApi = api.enhanceEndpoints({ addTagTypes: ['StockSection'] }).injectEndpoints({
  endpoints: (build) => ({
    getStockHistory: build.query<HistoryPoint[], StockArgument>({
      queryFn: createQueryFn(async ({ code }, { database }) => {
        const stockHistory = await database.getDocument<StockHistory>(`stockHistories/${code}`);
        return stockHistory ? decodeHistory(stockHistory.history) : [];
      }),
      providesTags: getStockTags,
    }),
    getDailyScore: build.query<DailyScore | null, StockArgument & { date: IsoDate }>({
      queryFn: createQueryFn(({ code, date }, { database }) =>
        database.getDocument<DailyScore>(`dailyScores/${code}_${date}`),
      ),
    }),
    getStockFlows: build.query<InvestorFlow[], StockArgument>({
      queryFn: createQueryFn(({ code }, { database }) =>
        database.queryDocuments<InvestorFlow>(buildStockFlowsQuery(code)),
      ),
      providesTags: getStockTags,
    }),
    getRecentFilings: build.query<Filing[], StockArgument & { startDate: IsoDate | null }>({
      queryFn: createQueryFn(({ code, startDate }, { database }) =>
        database.queryDocuments<Filing>(buildRecentFilingsQuery(code, startDate)),
      ),
      providesTags: getStockTags,
    }),
    getNews: build.query<NewsItem[], { code: string }>({
      queryFn: createQueryFn(({ code }, { database }) =>
        database.queryDocuments<NewsItem>(buildNewsQuery(code)),
      ),
      providesTags: getStockTags,
    }),
  }),
});

export const {
  useGetStockHistoryQuery,
  useGetDailyScoreQuery,
  useGetStockFlowsQuery,
  useGetRecentFilingsQuery,
  useGetNewsQuery,
} = stockSectionsApi;

/** Dispatching the result refetches every mounted section of the stock. */
export function invalidateStockSections(code: string): UnknownAction {
  return stockSectionsApi.util.invalidateTags([{ type: 'StockSection', id: code }]);
}
