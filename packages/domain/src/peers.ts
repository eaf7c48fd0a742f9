import type { ScreenerRow } from './documents/screener';
import type { Stock } from './documents/stocks';

export interface IndustryPeers {
  /** The highest totals, without the stock itself. */
  rows: ScreenerRow[];
  /** The stock's position by total, where equal totals share one; null when it has no score. */
  position: number | null;
  /** The stocks that `position` is counted among. */
  stockCount: number;
}

/** A stock's peers are the pool stocks of its industry, which its valuation is ranked against. */
export function findIndustryPeers(
  screenerRows: readonly ScreenerRow[],
  { code, industryId }: Pick<Stock, 'code' | 'industryId'>,
  maximumRowCount: number,
): IndustryPeers {
  const total = screenerRows.find((row) => row.code === code)?.total ?? null;
  const peers = screenerRows
    .filter((row) => row.isInPool && row.industryId === industryId && row.code !== code)
    .sort((first, second) => (second.total ?? 0) - (first.total ?? 0));
  return {
    rows: peers.slice(0, maximumRowCount),
    position: total === null ? null : 1 + peers.filter((row) => (row.total ?? 0) > total).length,
    stockCount: peers.length + 1,
  };
}
