import type { ScreenerRow } from '../documents/screener';
import { PART_IDS, POOL_SIZE, type Parts } from '../parts';
import type { Conditions, SortId } from './criteria';
import { FULL_SCORE_RANGE, isInRange, type ScoreRange } from './scoreRange';

export type ScoredRow = ScreenerRow & { total: number; parts: Parts };

/** A stock that lacks a figure fails every condition on that figure. */
export function filterByConditions(rows: ScreenerRow[], conditions: Conditions): ScoredRow[] {
  const { market, isRankedOnly, industryId, revisionDirection } = conditions;
  const { revenueGrowthAbove, debtRatioBelow } = conditions;
  const partMinimums = PART_IDS.flatMap((partId) => {
    const minimum = conditions.partMinimums[partId];
    return minimum === undefined ? [] : [{ partId, minimum }];
  });

  return rows.filter((row): row is ScoredRow => {
    const { parts, revenueGrowth, debtRatio } = row;
    return (
      row.total !== null &&
      parts !== null &&
      (market === 'KR' ? row.market !== 'US' : row.market === market) &&
      (!isRankedOnly || row.rank !== null) &&
      (industryId === null || row.industryId === industryId) &&
      (revisionDirection === null || row.revisionDirection === revisionDirection) &&
      (revenueGrowthAbove === null ||
        (revenueGrowth !== null && revenueGrowth > revenueGrowthAbove)) &&
      (debtRatioBelow === null || (debtRatio !== null && debtRatio < debtRatioBelow)) &&
      partMinimums.every(({ partId, minimum }) => parts[partId] >= minimum)
    );
  });
}

export function filterByRange(rows: ScoredRow[], range: ScoreRange): ScoredRow[] {
  return rows.filter((row) => isInRange(row.total, range));
}

/** The largest key comes first. */
const SORT_KEYS: Record<SortId, (row: ScoredRow) => number | null> = {
  total: (row) => row.total,
  rise: (row) => row.delta,
  fall: (row) => (row.delta === null ? null : -row.delta),
  revenueGrowth: (row) => row.revenueGrowth,
  debtRatio: (row) => (row.debtRatio === null ? null : -row.debtRatio),
  marketCap: (row) => row.marketCap,
};

/** Stocks without the figure come last. Ties keep rank order, then the order of `rows`. */
export function sortRows(rows: ScoredRow[], sortId: SortId): ScoredRow[] {
  const getKey = SORT_KEYS[sortId];
  // Keys are read once per row, because a call per comparison doubles the time on an interpreter.
  return rows
    .map((row) => ({
      row,
      key: getKey(row) ?? Number.MIN_SAFE_INTEGER,
      rank: row.rank ?? POOL_SIZE + 1,
    }))
    .sort((first, second) => second.key - first.key || first.rank - second.rank)
    .map(({ row }) => row);
}

/** The number of rows with each total, indexed by the total. */
export function countByTotal(rows: ScoredRow[]): number[] {
  const counts = new Array<number>(FULL_SCORE_RANGE.maximum + 1).fill(0);
  for (const { total } of rows) counts[total] = (counts[total] ?? 0) + 1;
  return counts;
}
