import { HISTORY_START_DATE } from '@yukgak/domain/calendar';
import type { DateRange, IsoDate } from '@yukgak/domain/dates';
import type { Firestore } from 'firebase-admin/firestore';
import { listPriceDates } from '../sources/priceDates';
import type { MarketHistory } from '../sources/marketHistory';
import { writeReadModels } from './writeReadModels';
import { writeRecords, type RecordOptions } from './writeRecords';

export interface BackfillOptions extends Partial<Omit<RecordOptions, 'isBackfilled'>> {
  range: DateRange;
  /** Called for a date that gets no records, because the prices of many stocks are missing. */
  onIncompleteDate?: (date: IsoDate) => void;
}

/**
 * Publishes the trading days of `range` that are not published yet, none before `HISTORY_START_DATE`,
 * and then the read models once. Returns the dates written. Calling it again resumes after a failure.
 */
export async function backfillHistory(
  firestore: Firestore,
  history: MarketHistory,
  { range, republishDates = [], onIncompleteDate, ...options }: BackfillOptions,
): Promise<IsoDate[]> {
  const isInRange = (date: IsoDate): boolean =>
    date >= HISTORY_START_DATE && date >= range.startDate && date <= range.endDate;
  const { completeDates, incompleteDates } = listPriceDates(history);
  for (const date of incompleteDates.filter(isInRange)) onIncompleteDate?.(date);
  const dates = completeDates.filter(isInRange);
  if (dates.length === 0) return [];
  const writtenDates = await writeRecords(firestore, history, dates, {
    ...options,
    republishDates,
    isBackfilled: true,
  });
  await writeReadModels(firestore, history.region);
  return writtenDates;
}
