import { addDays, getKoreanDate } from '@yukgak/domain/dates';
import { publishFilings } from '../../publish/publishFeeds';
import type { RegionPipeline } from '../regionPipeline';
import { isInCurrentHour, type Run } from '../run';

const FIRST_SYNC_DAY_COUNT = 30;
/** OpenDART lists at most three months at a time. */
const MAX_RANGE_DAY_COUNT = 80;
/** US filings are dated in New York, where it is still yesterday for much of the Korean day. */
const OVERLAP_DAY_COUNTS = { KR: 0, US: 1 };

/** Runs once an hour, from the date of the last sync that succeeded. */
export async function syncFilings(run: Run, pipeline: RegionPipeline): Promise<void> {
  const { firestore, clock, logger, lease, region } = run;
  const { publishedDate, filingsSyncTime } = lease.checkpoint;
  const currentTime = clock();
  // A filing takes its company's name from the published screener.
  if (!publishedDate || isInCurrentHour(run, filingsSyncTime)) return;

  const today = getKoreanDate(currentTime);
  const startDate = filingsSyncTime
    ? addDays(getKoreanDate(filingsSyncTime), -OVERLAP_DAY_COUNTS[region])
    : addDays(today, -FIRST_SYNC_DAY_COUNT);
  const oldestDate = addDays(today, -MAX_RANGE_DAY_COUNT);
  const range = { startDate: startDate > oldestDate ? startDate : oldestDate, endDate: today };
  const filings = await pipeline.fetchFilings(run, range);
  await publishFilings(firestore, region, filings);
  await lease.saveCheckpoint({ filingsSyncTime: currentTime });
  logger.info('Filings synced', { region, ...range, filingCount: filings.length });
}
