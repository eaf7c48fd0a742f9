import type { StockDocument } from '@yukgak/domain/documents/stocks';

import { api, createQueryFn } from './api';
import type { QueryState } from './queryState';
import { useOfflineCache } from './useOfflineCache';

const { useGetStockQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getStock: build.query<StockDocument | null, string>({
      queryFn: createQueryFn((code, { database }) =>
        database.getDocument<StockDocument>(`stocks/${code}`),
      ),
    }),
  }),
});

/** The data is null for a code that is not listed. */
export function useStock(code: string, { skip = false } = {}): QueryState<StockDocument | null> {
  return useOfflineCache('stocks', skip ? null : code, useGetStockQuery(code, { skip }));
}
