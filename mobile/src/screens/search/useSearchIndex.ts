import { weakMapMemoize } from '@reduxjs/toolkit';
import type { IsoDate } from '@yukgak/domain/dates';
import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import { buildSearchIndex } from '@yukgak/domain/search/searchStocks';
import type { SearchIndex } from '@yukgak/domain/search/searchStocks';

import { mergeQueries } from '../../store/mergeQueries';
import type { QueryState } from '../../store/queryState';
import { useScreener } from '../../store/screeners';

// Built once per loaded screener, however often Search is opened.
const getSearchIndex = weakMapMemoize((koreanRows?: ScreenerRow[], usRows?: ScreenerRow[]) =>
  buildSearchIndex([koreanRows ?? [], usRows ?? []]),
);

interface SearchIndexState {
  /** Holds the regions that have loaded so far. */
  index: SearchIndex;
  date: IsoDate | undefined;
  query: QueryState<unknown>;
  /** False while a region is loading or has failed, when "no match" would be a guess. */
  isComplete: boolean;
}

export function useSearchIndex(): SearchIndexState {
  const koreanQuery = useScreener('KR');
  const usQuery = useScreener('US');
  const koreanScreener = koreanQuery.currentData;
  const usScreener = usQuery.currentData;
  return {
    index: getSearchIndex(koreanScreener?.rows, usScreener?.rows),
    date: (koreanScreener ?? usScreener)?.date,
    query: mergeQueries([koreanQuery, usQuery]),
    isComplete: koreanScreener !== undefined && usScreener !== undefined,
  };
}
