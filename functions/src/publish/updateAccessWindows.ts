import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { AccessWindows } from '@yukgak/domain/documents/home';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import type { Firestore } from 'firebase-admin/firestore';

/** The rules allow one day more than the app asks for, so that a slow device clock is not denied. */
const CLOCK_SKEW_DAY_COUNT = 1;

/** Moves the tiers' windows to `today`, the date in Seoul. They never move back. */
export async function updateAccessWindows(firestore: Firestore, today: IsoDate): Promise<void> {
  const getStartDate = (dayCount: number): IsoDate =>
    addDays(today, -(dayCount + CLOCK_SKEW_DAY_COUNT));
  const windows: AccessWindows = {
    date: today,
    freeScoreStartDate: getStartDate(TIER_LIMITS.free.historyDayCount),
    proScoreStartDate: getStartDate(TIER_LIMITS.pro.historyDayCount),
    freeFilingStartDate: getStartDate(TIER_LIMITS.free.filingDayCount),
  };
  const reference = firestore.collection('config').doc('accessWindows');
  await firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    if (!stored.exists || stored.get('date') < today) {
      transaction.set(reference, addSchemaVersion(windows));
    }
  });
}
