import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/**
 * A calendar date as `YYYY-MM-DD`. These strings sort chronologically, and ECMAScript parses them as
 * UTC, so no result here depends on the device's time zone.
 */
export type IsoDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Korea has no daylight saving time. */
const KOREA_UTC_OFFSET = 9 * millisecondsInHour;

function formatIsoDate(time: number): IsoDate {
  return new Date(time).toISOString().slice(0, 10);
}

/** True only for a date that exists: `2026-02-30` is rejected. */
export function isIsoDate(text: string): boolean {
  const time = Date.parse(text);
  return !Number.isNaN(time) && formatIsoDate(time) === text;
}

/** The date in Seoul at `time` (epoch milliseconds). This is "today" everywhere in the product. */
export function getKoreanDate(time: number): IsoDate {
  return formatIsoDate(time + KOREA_UTC_OFFSET);
}

/** Epoch milliseconds of `hour` o'clock in Seoul on `date`. */
export function getKoreanTime(date: IsoDate, hour: number): number {
  return Date.parse(date) + hour * millisecondsInHour - KOREA_UTC_OFFSET;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(Date.parse(date) + dayCount * millisecondsInDay);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** The Monday of the week that holds `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const dayCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}
