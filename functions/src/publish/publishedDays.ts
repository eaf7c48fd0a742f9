import type { IsoDate } from '@yukgak/domain/dates';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import type { Region } from '@yukgak/domain/markets';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { ScoredDay } from '../scoring/scoredDay';
import { createCompressedStore } from '../storage/compressedStore';
import { createDayPoints, type DayPoints, type StockSplit } from './scoreHistories';

/** All that a day's documents are built from, and the input of the next day's deltas. */
export interface DayState {
  day: ScoredDay;
  splits: StockSplit[];
}

/** The server's own record of one region's published days. */
export interface DayArchive {
  /** The dates whose records are completely written, oldest first. */
  listRecordedDates(): Promise<IsoDate[]>;
  readState(date: IsoDate): Promise<DayState | null>;
  /** Called before the day's first score is written, so that a retry writes the same scores. */
  writeState(state: DayState): Promise<void>;
  markRecorded(day: ScoredDay): Promise<void>;
  readPoints(dates: IsoDate[]): Promise<DayPoints[]>;
}

export function createDayArchive(firestore: Firestore, region: Region): DayArchive {
  const states = createCompressedStore<DayState>(firestore, 'scoredDays');
  const points = createCompressedStore<DayPoints>(firestore, 'historyPoints');
  const recordedDates = firestore.collection('recordedDates').doc(region);
  const getId = (date: IsoDate): string => `${region}_${date}`;

  return {
    async listRecordedDates() {
      const dates: IsoDate[] = (await recordedDates.get()).get('dates') ?? [];
      return dates.toSorted();
    },
    readState: (date) => states.read(getId(date)),
    writeState: (state) => states.write(getId(state.day.date), state),
    async markRecorded(day) {
      await points.write(getId(day.date), createDayPoints(day));
      await recordedDates.set(addSchemaVersion({ dates: FieldValue.arrayUnion(day.date) }), {
        merge: true,
      });
    },
    async readPoints(dates) {
      const days = await Promise.all(dates.map((date) => points.read(getId(date))));
      return days.filter((day) => day !== null);
    },
  };
}

/** The date that the app shows for `region`, or null before the first publish. */
export async function getLatestPublishedDate(
  firestore: Firestore,
  region: Region,
): Promise<IsoDate | null> {
  const home = await firestore.collection('homeSnapshots').doc(region).get();
  return home.get('date') ?? null;
}
