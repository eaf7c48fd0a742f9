import type { ScreenerRow } from './documents/screener';
import type { Stock } from './documents/stocks';

export interface IndustryPeers {
  /** The industry's highest scores, without the stock itself. */
  rows: ScreenerRow[];
  /** The stock's position by total, where equal totals share one; null when it has no score. */
  position: number | null;
  /** Scored stocks in the industry, the stock included. */
  scoredCount: number;
}

/** Pool stocks are listed first, because they are the ones that the industry is measured against. */
function comparePeers(first: ScreenerRow, second: ScreenerRow): number {
  return (
    Number(second.isInPool) - Number(first.isInPool) || (second.total ?? 0) - (first.total ?? 0)
  );
}

export function findIndustryPeers(
  screenerRows: readonly ScreenerRow[],
  { code, industryId }: Pick<Stock, 'code' | 'industryId'>,
  peerCount: number,
): IndustryPeers {
  const members = screenerRows.filter(
    (row) => industryId !== null && row.industryId === industryId && row.total !== null,
  );
  const total = members.find((row) => row.code === code)?.total ?? null;
  return {
    rows: members
      .filter((row) => row.code !== code)
      .sort(comparePeers)
      .slice(0, peerCount),
    position: total === null ? null : 1 + members.filter((row) => (row.total ?? 0) > total).length,
    scoredCount: members.length,
  };
}
