import { getWeekStart, type IsoDate } from '@yukgak/domain/dates';
import type { Firestore } from 'firebase-admin/firestore';
import { scoreDay } from '../scoring/scoreDay';
import type { ScoredDay } from '../scoring/scoredDay';
import type { MarketHistory } from '../sources/marketHistory';
import {
  deleteDocuments,
  findStalePaths,
  writeDocuments,
  type DocumentWrite,
} from './documentWrites';
import { keepUnlistedStocks } from './keepUnlistedStocks';
import { createDayArchive, type DayState } from './publishedDays';
import { assertReadModelsFit } from './readModelDocuments';
import { buildRecordWrites, buildRevisionWrites } from './recordDocuments';
import { listRecentSplits } from './scoreHistories';
import { validateDay } from './validateDay';

export interface PublishProgress {
  date: IsoDate;
  completedDayCount: number;
  dayCount: number;
}

export interface RecordOptions {
  isBackfilled: boolean;
  /** Recorded dates to score again. Every other recorded date is left as it is. */
  republishDates: IsoDate[];
  minimumPoolSize?: number;
  onProgress?: (progress: PublishProgress) => void;
}

/** The revisions of the day's week that the day no longer has. Only Korea has revisions. */
export async function findStaleRevisionPaths(
  firestore: Firestore,
  day: ScoredDay,
  writes: DocumentWrite[],
): Promise<string[]> {
  if (day.region !== 'KR') return [];
  const weekRevisions = firestore
    .collection('revisions')
    .where('weekOf', '==', getWeekStart(day.date));
  return findStalePaths(weekRevisions, writes);
}

async function findStaleScorePaths(
  firestore: Firestore,
  { region, date }: ScoredDay,
  writes: DocumentWrite[],
): Promise<string[]> {
  const queries = ['dailyScores', 'scoreDeltas'].map((collectionName) =>
    firestore.collection(collectionName).where('region', '==', region).where('date', '==', date),
  );
  return (await Promise.all(queries.map((query) => findStalePaths(query, writes)))).flat();
}

async function writeDay(
  firestore: Firestore,
  state: DayState,
  { isReplacement, isLastOfPastWeek }: { isReplacement: boolean; isLastOfPastWeek: boolean },
): Promise<void> {
  const { day } = state;
  const writes = [...buildRecordWrites(day), ...(isLastOfPastWeek ? buildRevisionWrites(day) : [])];
  assertReadModelsFit(day);

  const archive = createDayArchive(firestore, day.region);
  await archive.writeState(state);
  await writeDocuments(firestore, writes);
  await deleteDocuments(firestore, [
    ...(isReplacement ? await findStaleScorePaths(firestore, day, writes) : []),
    ...(isLastOfPastWeek ? await findStaleRevisionPaths(firestore, day, writes) : []),
  ]);
  await archive.markRecorded(day);
}

/**
 * Scores each of `dates` (oldest first) against the day recorded before it, and writes its records.
 * Returns the dates written.
 */
export async function writeRecords(
  firestore: Firestore,
  history: MarketHistory,
  dates: IsoDate[],
  { isBackfilled, republishDates, minimumPoolSize, onProgress }: RecordOptions,
): Promise<IsoDate[]> {
  const archive = createDayArchive(firestore, history.region);
  const recordedDates = await archive.listRecordedDates();
  const pendingDates = dates.filter(
    (date) => !recordedDates.includes(date) || republishDates.includes(date),
  );
  const allDates = [...new Set([...recordedDates, ...dates])].sort();
  let lastWrittenDay: ScoredDay | undefined;
  const readDay = async (date: IsoDate): Promise<ScoredDay | null> =>
    lastWrittenDay?.date === date ? lastWrittenDay : ((await archive.readState(date))?.day ?? null);

  for (const [index, date] of pendingDates.entries()) {
    const previousDate = allDates[allDates.indexOf(date) - 1];
    const nextDate = allDates[allDates.indexOf(date) + 1];
    const previousDay = previousDate ? await readDay(previousDate) : null;

    const isRepublished = republishDates.includes(date);
    const interruptedState = isRepublished ? null : await archive.readState(date);
    const state = interruptedState ?? {
      day: keepUnlistedStocks(scoreDay(history, date, previousDay, { isBackfilled }), previousDay),
      splits: listRecentSplits(history, date),
    };
    if (!interruptedState) validateDay(state.day, previousDay, minimumPoolSize);

    await writeDay(firestore, state, {
      isReplacement: isRepublished || interruptedState !== null,
      // A week keeps its last day's revisions. The newest day's are written with Home.
      isLastOfPastWeek: nextDate !== undefined && getWeekStart(nextDate) !== getWeekStart(date),
    });
    lastWrittenDay = state.day;
    onProgress?.({ date, completedDayCount: index + 1, dayCount: pendingDates.length });
  }
  return pendingDates;
}
