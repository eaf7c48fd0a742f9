import { addDays, type DateRange, type IsoDate } from '@yukgak/domain/dates';
import { getSnapshotRange } from './datedSeries';

/** Nine months. */
const MAXIMUM_STATEMENT_AGE = 275;
const MAXIMUM_ANNOUNCEMENT_AGE = 140;

/** The date arithmetic of one scoring date, done once for all stocks. */
export interface ScoringDates {
  date: IsoDate;
  current: DateRange;
  fourWeeksAgo: DateRange;
  twelveWeeksAgo: DateRange;
  oldestPeriodEnd: IsoDate;
  oldestAnnouncedDate: IsoDate;
}

export function getScoringDates(date: IsoDate): ScoringDates {
  return {
    date,
    current: getSnapshotRange(date),
    fourWeeksAgo: getSnapshotRange(addDays(date, -28)),
    twelveWeeksAgo: getSnapshotRange(addDays(date, -84)),
    oldestPeriodEnd: addDays(date, -MAXIMUM_STATEMENT_AGE),
    oldestAnnouncedDate: addDays(date, -MAXIMUM_ANNOUNCEMENT_AGE),
  };
}
