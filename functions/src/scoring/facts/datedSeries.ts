import { addDays, type DateRange, type IsoDate } from '@yukgak/domain/dates';

const MAXIMUM_SNAPSHOT_AGE = 10;

/** The dates whose snapshots may stand for `date`. `maximumAge` is in days. */
export function getSnapshotRange(date: IsoDate, maximumAge = MAXIMUM_SNAPSHOT_AGE): DateRange {
  return { startDate: addDays(date, -maximumAge), endDate: date };
}

/** The index of the newest entry on or before `date`, or -1. `series` is oldest first. */
export function findIndexOnOrBefore(series: { date: IsoDate }[], date: IsoDate): number {
  let low = 0;
  let high = series.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((series[middle]?.date ?? date) <= date) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** The newest entry within `range`. `series` is oldest first. */
export function findSnapshot<TEntry extends { date: IsoDate }>(
  series: TEntry[],
  range: DateRange,
): TEntry | undefined {
  const entry = series[findIndexOnOrBefore(series, range.endDate)];
  return entry && entry.date >= range.startDate ? entry : undefined;
}
