import { addDays, type DateRange, type IsoDate } from '@yukgak/domain/dates';

const MAXIMUM_SNAPSHOT_AGE = 10;

/** The dates whose snapshots may stand for `date`. `maximumAge` is in days. */
export function getSnapshotRange(date: IsoDate, maximumAge = MAXIMUM_SNAPSHOT_AGE): DateRange {
  return { startDate: addDays(date, -maximumAge), endDate: date };
}

/** The newest entry within `range`. `series` is oldest first. */
export function findSnapshot<TEntry extends { date: IsoDate }>(
  series: TEntry[],
  range: DateRange,
): TEntry | undefined {
  const entry = series.findLast(({ date }) => date <= range.endDate);
  return entry && entry.date >= range.startDate ? entry : undefined;
}
