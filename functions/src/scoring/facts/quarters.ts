import type { IsoDate } from '@yukgak/domain/dates';
import { memoize } from 'es-toolkit';

const MILLISECONDS_IN_QUARTER = (365.25 / 4) * 86_400_000;

// A market has few distinct period ends, and parsing them for every stock would dominate a run.
const parsePeriodEnd = memoize((periodEnd: IsoDate) => Date.parse(periodEnd));

/** Rounds, so that any fiscal year end and 52-week years pair by their own dates. */
function countQuartersUntil(periodEnd: IsoDate, time: number): number {
  return Math.round((time - parsePeriodEnd(periodEnd)) / MILLISECONDS_IN_QUARTER);
}

export function countQuartersBetween(earlierEnd: IsoDate, laterEnd: IsoDate): number {
  return countQuartersUntil(earlierEnd, parsePeriodEnd(laterEnd));
}

/**
 * Index 0 is the quarter of `newestPeriodEnd` and index 4 the same quarter a year earlier; a missing
 * quarter is undefined. `isPreferred` chooses between two versions of one quarter.
 */
export function indexByQuarter<TEntry extends { periodEnd: IsoDate }>(
  entries: TEntry[],
  newestPeriodEnd: IsoDate,
  quarterCount: number,
  isPreferred: (entry: TEntry, other: TEntry) => boolean,
): (TEntry | undefined)[] {
  const quarters = new Array<TEntry | undefined>(quarterCount).fill(undefined);
  const newestTime = parsePeriodEnd(newestPeriodEnd);
  for (const entry of entries) {
    const index = countQuartersUntil(entry.periodEnd, newestTime);
    if (index < 0 || index >= quarterCount) continue;
    const other = quarters[index];
    if (!other || isPreferred(entry, other)) quarters[index] = entry;
  }
  return quarters;
}

export function findPreferred<TEntry>(
  entries: TEntry[],
  isPreferred: (entry: TEntry, other: TEntry) => boolean,
): TEntry | undefined {
  return entries.reduce<TEntry | undefined>(
    (best, entry) => (!best || isPreferred(entry, best) ? entry : best),
    undefined,
  );
}

/** NaN unless all of the four newest quarters are known. */
export function sumFourQuarters(getValue: (quarterIndex: number) => number): number {
  return getValue(0) + getValue(1) + getValue(2) + getValue(3);
}
