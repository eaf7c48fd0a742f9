import { expect, it } from 'vitest';
import { createTestFirestore } from '../testing/createTestFirestore';
import { readDocument } from './testing/publishedMarket';
import { updateAccessWindows } from './updateAccessWindows';

async function storeWindows(dates: string[]) {
  const firestore = createTestFirestore();
  for (const date of dates) await updateAccessWindows(firestore, date);
  return readDocument(firestore, 'config/accessWindows');
}

it("starts each window one day before the tier's limit", async () => {
  expect(await storeWindows(['2026-11-29', '2026-11-30'])).toEqual({
    date: '2026-11-30',
    freeScoreStartDate: '2026-11-15',
    proScoreStartDate: '2026-09-30',
    freeFilingStartDate: '2026-11-22',
    schemaVersion: 1,
  });
});

it('does not move the windows back', async () => {
  expect(await storeWindows(['2026-11-30', '2026-11-29'])).toHaveProperty('date', '2026-11-30');
});
