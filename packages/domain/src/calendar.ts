import { addDays, getWeekday, listDates, type DateRange, type IsoDate } from './dates';
import type { Region } from './markets';

export const HISTORY_START_DATE: IsoDate = '2026-03-30';
const STALE_TRADING_DAY_COUNT = 3;

function parseClosures(monthDaysByYear: Record<number, string>): IsoDate[] {
  return Object.entries(monthDaysByYear).flatMap(([year, monthDays]) =>
    monthDays.split(' ').map((monthDay) => `${year}-${monthDay}`),
  );
}

/** Weekdays on which each exchange is closed. Add a year when the exchange announces it. */
const CLOSURES: Record<Region, IsoDate[]> = {
  KR: parseClosures({
    2026: '01-01 02-16 02-17 02-18 03-02 05-01 05-05 05-25 06-03 07-17 08-17 09-24 09-25 10-05 10-09 12-25 12-31',
    2027: '01-01 02-08 02-09 03-01 05-03 05-05 05-13 07-19 08-16 09-14 09-15 09-16 10-04 10-11 12-27 12-31',
  }),
  US: parseClosures({
    2026: '01-01 01-19 02-16 04-03 05-25 06-19 07-03 09-07 11-26 12-25',
    2027: '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24',
  }),
};

export function isWeekend(date: IsoDate): boolean {
  return getWeekday(date) % 6 === 0;
}

export function isTradingDay(region: Region, date: IsoDate): boolean {
  return !isWeekend(date) && !CLOSURES[region].includes(date);
}

export function listTradingDays(region: Region, range: DateRange): IsoDate[] {
  return listDates(range).filter((date) => isTradingDay(region, date));
}

function findTradingDay(region: Region, fromDate: IsoDate, step: 1 | -1): IsoDate {
  const date = addDays(fromDate, step);
  return isTradingDay(region, date) ? date : findTradingDay(region, date, step);
}

export function getPreviousTradingDay(region: Region, date: IsoDate): IsoDate {
  return findTradingDay(region, date, -1);
}

export function getNextTradingDay(region: Region, date: IsoDate): IsoDate {
  return findTradingDay(region, date, 1);
}

export function listClosuresAfter(region: Region, date: IsoDate): IsoDate[] {
  return CLOSURES[region].filter((closure) => closure > date);
}

/**
 * True when more than three trading days follow the snapshot's date, `today` included. The snapshot
 * carries its own closures, so an installed app needs no update to learn a new holiday.
 */
export function isSnapshotStale(
  snapshot: { date: IsoDate; upcomingClosures: IsoDate[] },
  today: IsoDate,
): boolean {
  const laterTradingDays = listDates({
    startDate: addDays(snapshot.date, 1),
    endDate: today,
  }).filter((date) => !isWeekend(date) && !snapshot.upcomingClosures.includes(date));
  return laterTradingDays.length > STALE_TRADING_DAY_COUNT;
}
