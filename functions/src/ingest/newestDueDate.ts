import { getPreviousTradingDay } from '@yukgak/domain/calendar';
import { getKoreanDate, type IsoDate } from '@yukgak/domain/dates';
import type { RegionPipeline } from './regionPipeline';

/** The newest trading day whose start time is at or before `time`. */
export function getNewestDueDate({ region, getStartTime }: RegionPipeline, time: number): IsoDate {
  let date = getPreviousTradingDay(region, getKoreanDate(time));
  while (time < getStartTime(date)) date = getPreviousTradingDay(region, date);
  return date;
}
