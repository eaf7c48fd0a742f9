import { getWeekStart, type IsoDate } from '@yukgak/domain/dates';
import type { Revision, RevisionCounts, RevisionDirection } from '@yukgak/domain/documents/scores';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import { sort } from 'd3-array';
import { countBy } from 'es-toolkit';
import { roundTo } from './numbers';
import type { ListedStock } from './rankMarket';

const FLAT_PERCENT_LIMIT = 1;
/** A share of market cap. A smaller base would fill the lists with meaningless percentages. */
const MINIMUM_LISTED_BASE = 0.005;

export function getRevisionDirection(percentChange: number): RevisionDirection {
  // Unrounded, 2.00 → 2.02 is 1.0000000000000009%.
  if (Math.abs(roundTo(percentChange, 7)) <= FLAT_PERCENT_LIMIT) return 'flat';
  return percentChange > 0 ? 'up' : 'down';
}

function buildRevision(
  { security, facts }: ListedStock,
  date: IsoDate,
  weekOf: IsoDate,
): Revision | null {
  if (!facts.estimates) return null;
  const { earlier, later } = facts.estimates.nearestYearOver4Weeks;
  const pctChange = roundTo(((later - earlier) / Math.abs(earlier)) * 100, 7);
  if (!Number.isFinite(pctChange)) return null;
  return {
    code: security.code,
    name: security.name,
    nameKo: security.nameKo,
    weekOf,
    date,
    fiscalYearEnd: facts.estimates.fiscalYearEnd,
    estNow: later,
    est4wAgo: earlier,
    pctChange,
    direction: getRevisionDirection(pctChange),
    listRank: null,
  };
}

/** The four-week revision of every listed stock that has both estimates. `stocks` is ordered by code. */
export function listRevisions(
  stocks: ListedStock[],
  poolCodes: Set<string>,
  date: IsoDate,
): Revision[] {
  const weekOf = getWeekStart(date);
  const entries = stocks.flatMap((stock) => {
    const revision =
      stock.unscoredReason === 'delisted' ? null : buildRevision(stock, date, weekOf);
    return revision ? [{ revision, marketCap: stock.facts.marketCap }] : [];
  });
  const listable = entries
    .filter(
      ({ revision, marketCap }) =>
        poolCodes.has(revision.code) &&
        Math.abs(revision.est4wAgo) >= MINIMUM_LISTED_BASE * marketCap,
    )
    .map(({ revision }) => revision);
  const largestFirst = sort(listable, ({ pctChange }) => -Math.abs(pctChange));
  const listRanks = new Map(
    (['up', 'down'] as const).flatMap((direction) =>
      largestFirst
        .filter((revision) => revision.direction === direction)
        .slice(0, TIER_LIMITS.pro.revisionCount)
        .map(({ code }, index) => [code, index + 1] as const),
    ),
  );
  return entries.map(({ revision }) => ({
    ...revision,
    listRank: listRanks.get(revision.code) ?? null,
  }));
}

export function countRevisions(revisions: Revision[]): RevisionCounts {
  const counts: Partial<RevisionCounts> = countBy(revisions, (revision) => revision.direction);
  return { up: 0, down: 0, flat: 0, ...counts };
}
