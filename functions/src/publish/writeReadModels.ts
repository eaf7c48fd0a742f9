import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import type { Firestore } from 'firebase-admin/firestore';
import { summarizeIndustries } from '../scoring/industries';
import type { ScoredDay } from '../scoring/scoredDay';
import { createWrite, writeDocuments, type DocumentWrite } from './documentWrites';
import { createDayArchive, getLatestPublishedDate, type DayArchive } from './publishedDays';
import { buildHomeWrite, buildScreenerWrite, buildStockWrites } from './readModelDocuments';
import { buildRevisionWrites } from './recordDocuments';
import { buildHistories, getHistoryStartDate } from './scoreHistories';
import { findStaleRevisionPaths } from './writeRecords';

const INDUSTRY_CHANGE_DAY_COUNT = 28;
/** How much older than four weeks the compared day may be, after a holiday or an outage. */
const INDUSTRY_CHANGE_TOLERANCE_DAYS = 10;

async function buildIndustryWrites(
  archive: DayArchive,
  day: ScoredDay,
  recordedDates: IsoDate[],
): Promise<DocumentWrite[]> {
  if (day.region !== 'KR') return [];
  const latestDate = addDays(day.date, -INDUSTRY_CHANGE_DAY_COUNT);
  const earliestDate = addDays(latestDate, -INDUSTRY_CHANGE_TOLERANCE_DAYS);
  const earlierDate = recordedDates.findLast((date) => date >= earliestDate && date <= latestDate);
  const earlierState = earlierDate ? await archive.readState(earlierDate) : null;
  return summarizeIndustries(day, earlierState?.day ?? null).map((industry) =>
    createWrite('industries', industry.id, industry),
  );
}

/**
 * The app finds revisions by Home's date, and shows the screener and industries beside it, so they
 * change in the same commit as Home.
 */
async function commitSnapshot(
  firestore: Firestore,
  day: ScoredDay,
  industryWrites: DocumentWrite[],
): Promise<void> {
  const homeWrite = buildHomeWrite(day);
  const writes = [
    ...buildRevisionWrites(day),
    ...industryWrites,
    buildScreenerWrite(day),
    homeWrite,
  ];
  const stalePaths = await findStaleRevisionPaths(firestore, day, writes);
  await firestore.runTransaction(async (transaction) => {
    const storedHome = await transaction.get(firestore.doc(homeWrite.path));
    if (storedHome.exists && storedHome.get('date') > day.date) return;
    for (const path of stalePaths) transaction.delete(firestore.doc(path));
    for (const { path, data } of writes) transaction.set(firestore.doc(path), data);
  });
}

/** Rebuilds the documents that show a region's newest recorded day, with Home last. */
export async function writeReadModels(firestore: Firestore, region: Region): Promise<void> {
  const archive = createDayArchive(firestore, region);
  const recordedDates = await archive.listRecordedDates();
  const date = recordedDates.at(-1);
  const state = date && (await archive.readState(date));
  if (!state) return;

  const startDate = getHistoryStartDate('pro', date);
  const points = await archive.readPoints(recordedDates.filter((other) => other >= startDate));
  const stockWrites = buildStockWrites(state.day, buildHistories(points, state.splits, date));
  const industryWrites = await buildIndustryWrites(archive, state.day, recordedDates);

  const shownDate = await getLatestPublishedDate(firestore, region);
  if (shownDate !== null && shownDate > date) return;
  await writeDocuments(firestore, stockWrites);
  await commitSnapshot(firestore, state.day, industryWrites);
}
