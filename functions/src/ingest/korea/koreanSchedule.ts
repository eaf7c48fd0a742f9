import { getNextTradingDay } from '@yukgak/domain/calendar';
import { getKoreanTime, type IsoDate } from '@yukgak/domain/dates';

// The exchange releases a trading day on the morning of the next one. These are hours of that day.

export const getStartTime = createTimeGetter(6);
export const getReleaseTime = createTimeGetter(8);
export const getDueTime = createTimeGetter(8.75);
export const getExpiryTime = createTimeGetter(24);

function createTimeGetter(hour: number): (date: IsoDate) => number {
  return (date) => getKoreanTime(getNextTradingDay('KR', date), hour);
}
