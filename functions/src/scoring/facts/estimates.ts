import { countDaysBetween, type IsoDate } from '@yukgak/domain/dates';
import { clamp } from 'es-toolkit';
import type { EstimateSnapshot, FiscalYearEstimate } from '../../sources/marketHistory';
import { findSnapshot } from './datedSeries';
import type { ScoringDates } from './scoringDates';

type EstimateMeasure = 'operatingProfit' | 'netIncome';

/** One measure of the same fiscal years, estimated on two dates. */
export interface EstimateComparison {
  measure: EstimateMeasure;
  earlier: number;
  later: number;
}

export interface Estimates {
  snapshot: EstimateSnapshot;
  /** The end of the nearest unreported fiscal year. */
  fiscalYearEnd: IsoDate;
  forwardNetIncome: number;
  forwardOver4Weeks: EstimateComparison;
  forwardOver12Weeks: EstimateComparison;
  nearestYearOver4Weeks: EstimateComparison;
}

interface ForwardYears {
  first: FiscalYearEstimate;
  second: FiscalYearEstimate | undefined;
  firstWeight: number;
}

export function hasProfitEstimate({ operatingProfit, netIncome }: FiscalYearEstimate): boolean {
  return operatingProfit !== null || netIncome !== null;
}

function blendYears(firstValue: number, secondValue: number, firstWeight: number): number {
  if (Number.isNaN(secondValue)) return firstValue;
  return firstWeight * firstValue + (1 - firstWeight) * secondValue;
}

function compareEstimates(
  { first, second, firstWeight }: ForwardYears,
  earlierSnapshot: EstimateSnapshot | undefined,
  isFinancial: boolean,
): EstimateComparison {
  const earlierYears = earlierSnapshot?.fiscalYears ?? [];
  const earlierFirst = earlierYears.find((year) => year.fiscalYearEnd === first.fiscalYearEnd);
  const earlierSecond = earlierYears.find((year) => year.fiscalYearEnd === second?.fiscalYearEnd);
  const lacksOperatingProfit =
    first.operatingProfit === null || earlierFirst?.operatingProfit === null;
  const measure = isFinancial && lacksOperatingProfit ? 'netIncome' : 'operatingProfit';

  const earlier = earlierFirst?.[measure] ?? NaN;
  const later = first[measure] ?? NaN;
  const earlierSecondValue = earlierSecond?.[measure] ?? NaN;
  const laterSecondValue = second?.[measure] ?? NaN;
  if (Number.isNaN(earlierSecondValue + laterSecondValue)) return { measure, earlier, later };
  return {
    measure,
    earlier: blendYears(earlier, earlierSecondValue, firstWeight),
    later: blendYears(later, laterSecondValue, firstWeight),
  };
}

/** Undefined when no fiscal year after `reportedPeriodEnd` has a current estimate. */
export function selectEstimates(
  snapshots: EstimateSnapshot[],
  { reportedPeriodEnd, isFinancial }: { reportedPeriodEnd: IsoDate; isFinancial: boolean },
  dates: ScoringDates,
): Estimates | undefined {
  const snapshot = findSnapshot(snapshots, dates.current);
  if (!snapshot) return undefined;
  const [first, second] = snapshot.fiscalYears
    .filter((year) => year.fiscalYearEnd > reportedPeriodEnd && hasProfitEstimate(year))
    .sort((year, other) => (year.fiscalYearEnd < other.fiscalYearEnd ? -1 : 1));
  if (!first) return undefined;

  const firstWeight = clamp(countDaysBetween(dates.date, first.fiscalYearEnd) / 365, 0, 1);
  const years = { first, second, firstWeight };
  const fourWeeksAgo = findSnapshot(snapshots, dates.fourWeeksAgo);
  const twelveWeeksAgo = findSnapshot(snapshots, dates.twelveWeeksAgo);
  return {
    snapshot,
    fiscalYearEnd: first.fiscalYearEnd,
    forwardNetIncome: blendYears(first.netIncome ?? NaN, second?.netIncome ?? NaN, firstWeight),
    forwardOver4Weeks: compareEstimates(years, fourWeeksAgo, isFinancial),
    forwardOver12Weeks: compareEstimates(years, twelveWeeksAgo, isFinancial),
    nearestYearOver4Weeks: compareEstimates(
      { ...years, second: undefined },
      fourWeeksAgo,
      isFinancial,
    ),
  };
}
