import { getNextTradingDay, isSnapshotStale, listClosuresAfter } from '@yukgak/domain/calendar';
import { addDays, getWeekStart, type IsoDate } from '@yukgak/domain/dates';
import { REGIONS, type Region } from '@yukgak/domain/markets';
import { max, min } from 'd3-array';
import { compact } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { getLatestPublishedDate } from '../publish/publishedDays';

/** A region and its latest published date. */
export interface PublishedRegion {
  region: Region;
  date: IsoDate;
}

/** The Monday of the newest week whose last trading day the region has published. */
export function getLatestCompleteWeek({ region, date }: PublishedRegion): IsoDate {
  return addDays(getWeekStart(getNextTradingDay(region, date)), -7);
}

/** A region that is stale by the other's date is in an outage, and holds no report back. */
export function selectPublishedWeek(regions: PublishedRegion[]): IsoDate | null {
  const newestDate = max(regions, ({ date }) => date);
  if (!newestDate) return null;
  const currentRegions = regions.filter(
    ({ region, date }) =>
      !isSnapshotStale({ date, upcomingClosures: listClosuresAfter(region, date) }, newestDate),
  );
  return min(currentRegions, getLatestCompleteWeek) ?? null;
}

export async function readPublishedRegions(firestore: Firestore): Promise<PublishedRegion[]> {
  const regions = await Promise.all(
    REGIONS.map(async (region) => {
      const date = await getLatestPublishedDate(firestore, region);
      return date === null ? null : { region, date };
    }),
  );
  return compact(regions);
}

/** The Monday of the newest week that is ready for its reports; null before the first publish. */
export async function findLatestPublishedWeek(firestore: Firestore): Promise<IsoDate | null> {
  return selectPublishedWeek(await readPublishedRegions(firestore));
}
