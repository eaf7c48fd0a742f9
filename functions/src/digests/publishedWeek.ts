import { getNextTradingDay } from '@yukgak/domain/calendar';
import { addDays, getWeekStart, type IsoDate } from '@yukgak/domain/dates';
import { REGIONS, type Region } from '@yukgak/domain/markets';
import { min } from 'd3-array';
import type { Firestore } from 'firebase-admin/firestore';
import { getLatestPublishedDate } from '../publish/publishedDays';

/** The Monday of the newest week whose last trading day is on or before `publishedDate`. */
export function getLatestCompleteWeek(region: Region, publishedDate: IsoDate): IsoDate {
  return addDays(getWeekStart(getNextTradingDay(region, publishedDate)), -7);
}

/**
 * The Monday of the newest week whose last trading day is published in both regions. A region that
 * has never been published does not hold the other back. Null before the first publish.
 */
export async function findLatestPublishedWeek(firestore: Firestore): Promise<IsoDate | null> {
  const weeks = await Promise.all(
    REGIONS.map(async (region) => {
      const publishedDate = await getLatestPublishedDate(firestore, region);
      return publishedDate && getLatestCompleteWeek(region, publishedDate);
    }),
  );
  return min(weeks, (weekOf) => weekOf) ?? null;
}
