import { getNextTradingDay } from '@yukgak/domain/calendar';
import { addDays, countDaysBetween, type IsoDate } from '@yukgak/domain/dates';
import type { EstimateSnapshot, Security } from '../../sources/marketHistory';
import {
  loadStockFacts,
  type FactLookup,
  type FactsByCode,
  type StockFacts,
} from '../inputs/stockFacts';
import { createRotation } from '../rotation';
import type { DayRun } from '../run';
import { FALLBACK_DAY_COUNT, fetchPerStock, runStockStep, type StepResult } from '../stockStep';

/** Revisions compare today's estimates with those of four and twelve weeks earlier. */
const REVISION_DAY_COUNTS = [28, 84];
/** In trading days. One day's request budget has room for the earlier estimates of half the companies. */
const EARLIER_ESTIMATE_ROTATION_PERIOD = 2;
const MAX_LOST_COVERAGE_SHARE = 0.3;

function listEstimatedYears({ estimates }: Partial<StockFacts>): IsoDate[] {
  return estimates?.at(-1)?.fiscalYears.map(({ fiscalYearEnd }) => fiscalYearEnd) ?? [];
}

function hasCoverage(facts: Partial<StockFacts>): boolean {
  return listEstimatedYears(facts).length > 0;
}

/** Analysts do not drop a third of the market overnight; such answers are the provider's fault. */
function isCoveragePlausible(facts: FactsByCode, getStored: FactLookup): boolean {
  const answers = Object.entries(facts).filter(([code]) => hasCoverage(getStored(code)));
  const lostCount = answers.filter(([, answer]) => !hasCoverage(answer)).length;
  return lostCount <= MAX_LOST_COVERAGE_SHARE * answers.length;
}

function hasSnapshotFor(snapshots: EstimateSnapshot[], date: IsoDate): boolean {
  return snapshots.some(
    (snapshot) =>
      snapshot.date <= date && countDaysBetween(snapshot.date, date) <= FALLBACK_DAY_COUNT,
  );
}

function lacksRevisionBase(snapshots: EstimateSnapshot[], date: IsoDate): boolean {
  return REVISION_DAY_COUNTS.some(
    (dayCount) => !hasSnapshotFor(snapshots, addDays(date, -dayCount)),
  );
}

function collectEstimates(
  day: DayRun,
  companies: Security[],
  isRefreshDue: (code: string) => boolean,
): Promise<StepResult> {
  return runStockStep(day, {
    name: 'estimates',
    stocks: companies,
    isCurrentOnly: true,
    isDue: ({ code }, stored) => hasCoverage(stored) || isRefreshDue(code),
    isDaily: hasCoverage,
    isPlausible: isCoveragePlausible,
    fetchFacts: fetchPerStock(async ({ code }, stored) => {
      const fiscalYears = await day.providers.consensus.fetchEstimates(code);
      // A company that loses its coverage still has a table, so a missing table is a failure.
      if (fiscalYears === null && hasCoverage(stored)) return null;
      return { estimates: [{ date: day.date, fiscalYears: fiscalYears ?? [] }] };
    }),
  });
}

/**
 * The provider's own earlier values stand in wherever no stored snapshot is old enough. They would
 * all expire on the same day, so the companies in the day's rotation are requested one day early.
 */
async function collectEarlierEstimates(
  day: DayRun,
  covered: Security[],
  getOwnFacts: FactLookup,
): Promise<void> {
  const { providers, date } = day;
  const listSnapshots = (code: string, stored: StockFacts): EstimateSnapshot[] => [
    ...getOwnFacts(code).estimates,
    ...stored.estimates,
  ];
  const isInRotation = createRotation(day, EARLIER_ESTIMATE_ROTATION_PERIOD);
  const nextDate = getNextTradingDay('KR', date);
  const isDue = (code: string, snapshots: EstimateSnapshot[]): boolean =>
    lacksRevisionBase(snapshots, date) ||
    (isInRotation(code) && lacksRevisionBase(snapshots, nextDate));

  await runStockStep(day, {
    name: 'earlierEstimates',
    stocks: covered.filter(({ code }) => isDue(code, getOwnFacts(code).estimates)),
    isDue: ({ code }, stored) => isDue(code, listSnapshots(code, stored)),
    fetchFacts: fetchPerStock(async ({ code }, stored) => {
      const years = listEstimatedYears(getOwnFacts(code)).slice(0, 2);
      const storedDates = listSnapshots(code, stored).map((snapshot) => snapshot.date);
      const snapshots = await providers.consensus.fetchEarlierEstimates(code, years);
      return { estimates: snapshots.filter((snapshot) => !storedDates.includes(snapshot.date)) };
    }),
  });
}

function collectTargetPrices(day: DayRun, covered: Security[]): Promise<StepResult> {
  const { providers, date } = day;
  return runStockStep(day, {
    name: 'targetPrices',
    stocks: covered,
    isCurrentOnly: true,
    isDue: () => true,
    fetchFacts: fetchPerStock(async ({ code }) => {
      const target = await providers.portal.fetchTargetPrice(code);
      // The portal's date gives the split basis. It can be the morning after the trading day.
      return { targetPrices: target ? [target.date < date ? target : { ...target, date }] : [] };
    }),
  });
}

async function loadCoverage(
  { inputs, date }: DayRun,
  companies: Security[],
): Promise<{ covered: Security[]; getOwnFacts: FactLookup }> {
  const getOwnFacts = await loadStockFacts(inputs, ['estimates'], {
    startDate: date,
    endDate: date,
  });
  return { covered: companies.filter(({ code }) => hasCoverage(getOwnFacts(code))), getOwnFacts };
}

export async function collectAnnouncements(
  day: DayRun,
  companies: Security[],
  isRefreshDue: (code: string) => boolean,
): Promise<StepResult> {
  const { covered, getOwnFacts } = await loadCoverage(day, companies);
  return runStockStep(day, {
    name: 'announcements',
    stocks: covered,
    isDue: ({ code }) => isRefreshDue(code),
    isDaily: () => false,
    fetchFacts: fetchPerStock(async ({ code, isFinancial }, stored) => {
      const nearestYear = getOwnFacts(code).estimates.at(-1)?.fiscalYears[0];
      const measure =
        isFinancial && nearestYear?.operatingProfit === null ? 'netIncome' : 'operatingProfit';
      const announcements = await day.providers.consensus.fetchAnnouncements(code, measure);
      const storedPeriods = stored.announcements.map(({ periodEnd }) => periodEnd);
      return {
        announcements: announcements.filter(({ periodEnd }) => !storedPeriods.includes(periodEnd)),
      };
    }),
  });
}

/** Covered companies are fetched daily; the others when `isRefreshDue`, to find new coverage. */
export async function collectConsensus(
  day: DayRun,
  companies: Security[],
  isRefreshDue: (code: string) => boolean,
): Promise<StepResult[]> {
  const estimateResult = await collectEstimates(day, companies, isRefreshDue);
  const { covered, getOwnFacts } = await loadCoverage(day, companies);
  const targetResult = await collectTargetPrices(day, covered);
  // In an outage, one more step of timeouts could keep every invocation from reaching the scores.
  const isOutage = day.isCurrent && covered.every(({ code }) => getOwnFacts(code).isPending);
  // Without earlier values only the revisions are missing, so their result blocks nothing.
  if (!isOutage) await collectEarlierEstimates(day, covered, getOwnFacts);
  return [estimateResult, targetResult];
}
