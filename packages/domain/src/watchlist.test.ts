import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildScreenerRow } from './testing/buildScreenerRow';
import {
  countDaysLeft,
  createWatchEntry,
  isWatchItemVisible,
  sortWatchEntries,
  summarizeScores,
} from './watchlist';

const FOURTEEN_DAYS = 14 * millisecondsInDay;

function buildEntry(code: string, scoreAtAdd: number | null, total: number | null) {
  return createWatchEntry(
    { userId: 'user', code, addedAt: 0, scoreAtAdd },
    buildScreenerRow({ code, total }),
  );
}

describe('watch expiry', () => {
  test('hides an item one millisecond after its 14 days', () => {
    expect(isWatchItemVisible({ addedAt: 0 }, 14, FOURTEEN_DAYS)).toBe(true);
    expect(isWatchItemVisible({ addedAt: 0 }, 14, FOURTEEN_DAYS + 1)).toBe(false);
  });

  test('never hides an item without a limit', () => {
    expect(isWatchItemVisible({ addedAt: 0 }, null, 100 * FOURTEEN_DAYS)).toBe(true);
  });

  test.each([
    [-40 * millisecondsInDay, 14],
    [0, 14],
    [millisecondsInDay, 13],
    [FOURTEEN_DAYS - 1, 1],
    [2 * FOURTEEN_DAYS, 0],
  ])('%d ms after adding leaves %d days', (currentTime, expectedDayCount) => {
    expect(countDaysLeft(0, 14, currentTime)).toBe(expectedDayCount);
  });

  test('an item with a day left is always visible', () => {
    fc.assert(
      fc.property(fc.integer({ min: -FOURTEEN_DAYS, max: 2 * FOURTEEN_DAYS }), (currentTime) => {
        fc.pre(countDaysLeft(0, 14, currentTime) > 0);
        expect(isWatchItemVisible({ addedAt: 0 }, 14, currentTime)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('watch entries', () => {
  const ENTRIES = [
    buildEntry('A', null, 60),
    buildEntry('B', 90, 80),
    buildEntry('C', 70, null),
    buildEntry('D', 0, 4),
  ];

  test('averages leave out missing scores and keep a score of 0', () => {
    // Totals (60 + 80 + 4) / 3; changes (-10 + 4) / 2.
    expect(summarizeScores(ENTRIES)).toEqual({ averageTotal: 48, averageChange: -3 });
  });

  test('there is no average without a score', () => {
    expect(summarizeScores([buildEntry('A', 70, null)])).toEqual({
      averageTotal: null,
      averageChange: null,
    });
  });

  test('sorting by change puts a fall before a missing change', () => {
    expect(sortWatchEntries(ENTRIES, 'change').map(({ code }) => code)).toEqual([
      'D',
      'B',
      'A',
      'C',
    ]);
  });
});
