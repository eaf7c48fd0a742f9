import type { IsoDate } from '@yukgak/domain/dates';
import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import { useMemo } from 'react';

import { mergeQueries } from './mergeQueries';
import { replaceQueryData } from './queryState';
import type { QueryState } from './queryState';
import { useScreener } from './screeners';

export interface StockLookup {
  /** The older of the screeners' dates; undefined when none was needed. */
  date: IsoDate | undefined;
  findStock: (code: string) => ScreenerRow | undefined;
}

/** Korean codes start with a digit, and US tickers never do. */
function isKoreanCode(code: string): boolean {
  return /^\d/.test(code);
}

/** Looks the codes of `query` up in the screeners that hold them. The result loads and fails with all three. */
export function useStocksByCode(
  query: QueryState<unknown>,
  codes: readonly string[],
): QueryState<StockLookup> {
  const hasKoreanCode = codes.some(isKoreanCode);
  const hasUsCode = !codes.every(isKoreanCode);
  const koreanQuery = useScreener('KR', { skip: !hasKoreanCode });
  const usQuery = useScreener('US', { skip: !hasUsCode });
  const queries = [query, ...(hasKoreanCode ? [koreanQuery] : []), ...(hasUsCode ? [usQuery] : [])];

  const korean = koreanQuery.currentData;
  const us = usQuery.currentData;
  const lookup = useMemo<StockLookup>(
    () => ({
      date: [korean?.date, us?.date].sort()[0],
      findStock: (code) => korean?.rowsByCode.get(code) ?? us?.rowsByCode.get(code),
    }),
    [korean, us],
  );

  const isLoaded = queries.every(({ currentData }) => currentData !== undefined);
  return replaceQueryData(mergeQueries(queries), isLoaded ? lookup : undefined);
}
