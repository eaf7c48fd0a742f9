import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import { searchStocks } from '@yukgak/domain/search/searchStocks';
import type { SearchIndex } from '@yukgak/domain/search/searchStocks';

const SUGGESTION_COUNT = 8;

/** A string is the title of the rows that follow it. */
export type SearchItem = ScreenerRow | 'recent' | 'largest';

interface SearchState {
  text: string;
  recentCodes: string[];
  /** Stocks that are already being compared. */
  excludedCodes: string[];
}

/** The matches for `text`; before anything is typed, recent picks and then the largest companies. */
export function buildSearchItems(
  index: SearchIndex,
  { text, recentCodes, excludedCodes }: SearchState,
): SearchItem[] {
  const isIncluded = ({ code }: ScreenerRow): boolean => !excludedCodes.includes(code);
  if (text.trim() !== '') return searchStocks(index, text).filter(isIncluded);

  const rows = index.map(({ row }) => row).filter(isIncluded);
  const recentRows = recentCodes.flatMap((code) => rows.find((row) => row.code === code) ?? []);
  const largestRows = rows
    .filter((row) => row.total !== null && row.marketCap !== null && !recentRows.includes(row))
    .slice(0, SUGGESTION_COUNT);

  const items: SearchItem[] = [];
  if (recentRows.length > 0) items.push('recent', ...recentRows);
  if (largestRows.length > 0) items.push('largest', ...largestRows);
  return items;
}
