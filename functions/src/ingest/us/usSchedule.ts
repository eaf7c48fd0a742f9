import { getNextTradingDay, getPreviousTradingDay } from '@yukgak/domain/calendar';
import { addDays, getKoreanDate, getKoreanTime, type IsoDate } from '@yukgak/domain/dates';

// New York closes at 05:00 or 06:00 of the next day in Seoul, depending on daylight saving time.

export function getStartTime(date: IsoDate): number {
  return getKoreanTime(addDays(date, 1), 7);
}

export function getDueTime(date: IsoDate): number {
  return getKoreanTime(addDays(date, 1), 8.75);
}

/** The earliest time at which the next session opens. */
export function getExpiryTime(date: IsoDate): number {
  return getKoreanTime(getNextTradingDay('US', date), 22.5);
}

export function getLastClosedSession(time: number): IsoDate {
  const date = getPreviousTradingDay('US', getKoreanDate(time));
  return time >= getStartTime(date) ? date : getPreviousTradingDay('US', date);
}
