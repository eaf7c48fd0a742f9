import type { IsoDate } from '@yukgak/domain/dates';
import type { Firestore } from 'firebase-admin/firestore';
import type { MarketHistory } from '../sources/marketHistory';
import { getLatestPublishedDate } from './publishedDays';
import { writeReadModels } from './writeReadModels';
import { writeRecords } from './writeRecords';

interface PublishDayOptions {
  /** True when `date` is scored later than its own day's run. */
  isBackfilled?: boolean;
  /** Scores `date` again although it is published. */
  republish?: boolean;
  /** Defaults to a full pool. */
  minimumPoolSize?: number;
}

/**
 * Scores `date` and writes everything that the app reads. Calling it again completes an interrupted
 * publish with the same scores, and skips a finished one. A `PublishError` means that nothing changed.
 */
export async function publishDay(
  firestore: Firestore,
  history: MarketHistory,
  date: IsoDate,
  { isBackfilled = false, republish = false, minimumPoolSize }: PublishDayOptions = {},
): Promise<'published' | 'skipped'> {
  const writtenDates = await writeRecords(firestore, history, [date], {
    isBackfilled,
    republishDates: republish ? [date] : [],
    minimumPoolSize,
  });
  const shownDate = await getLatestPublishedDate(firestore, history.region);
  if (writtenDates.length === 0 && shownDate !== null && shownDate >= date) return 'skipped';
  await writeReadModels(firestore, history.region);
  return 'published';
}
