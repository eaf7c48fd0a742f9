import { countDaysBetween } from './dates';
import type { QuarterResult } from './documents/stocks';
import { getSignChange, type SignChange } from './signChange';

export type QuarterFigure = 'revenue' | 'profit';

/** A 52- or 53-week fiscal year ends up to a week away from the anniversary. */
const ANNIVERSARY_TOLERANCE_DAYS = 14;

function isComparable(
  earlier: QuarterResult,
  later: QuarterResult,
  figure: QuarterFigure,
): boolean {
  const dayCount = countDaysBetween(earlier.periodEnd, later.periodEnd);
  return (
    Math.abs(dayCount - 365) <= ANNIVERSARY_TOLERANCE_DAYS &&
    earlier.currency === later.currency &&
    (figure === 'revenue' || earlier.profitMeasure === later.profitMeasure)
  );
}

/** The newest quarter against the same one a year earlier: a ratio, or a change that involves a loss. */
export function getYearOnYearChange(
  quarters: readonly QuarterResult[],
  figure: QuarterFigure,
): number | SignChange | null {
  const newest = quarters.at(-1);
  if (!newest) return null;
  const later = newest[figure];
  const earlier =
    quarters.find((quarter) => isComparable(quarter, newest, figure))?.[figure] ?? null;
  if (earlier === null || later === null) return null;
  if (earlier > 0 && later >= 0) return later / earlier - 1;
  return figure === 'profit' ? getSignChange(earlier, later) : null;
}
