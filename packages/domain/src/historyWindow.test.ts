import { expect, test } from 'vitest';
import type { HistoryPoint } from './documents/stocks';
import { getHistoryStartDate, getScoreAxisRange, listHistoryDays } from './historyWindow';
import { createParts } from './parts';

function buildPoint(date: string): HistoryPoint {
  return { date, total: 50, parts: createParts(() => 50), close: 1000, isBackfilled: false };
}

test('the window counts back from today', () => {
  expect(getHistoryStartDate('2026-11-27', '2026-11-30', 14)).toBe('2026-11-16');
});

test('the window of an outdated document ends on its date', () => {
  expect(getHistoryStartDate('2026-11-09', '2026-12-01', 14)).toBe('2026-10-27');
});

test('drops points before the start date', () => {
  const days = listHistoryDays(
    [buildPoint('2026-11-16'), buildPoint('2026-11-17')],
    'KR',
    '2026-11-17',
  );

  expect(days.map((day) => day.date)).toEqual(['2026-11-17']);
});

test('keeps the trading days before the first point, without data', () => {
  const point = buildPoint('2026-03-30');

  expect(listHistoryDays([point], 'KR', '2026-03-27')).toEqual([
    { date: '2026-03-27', point: null },
    { date: '2026-03-30', point },
  ]);
});

test('is empty when no point is inside the window', () => {
  expect(listHistoryDays([buildPoint('2026-10-01')], 'KR', '2026-11-17')).toEqual([]);
});

test.each([
  { totals: [48, 85], expected: { minimum: 40, maximum: 90 } },
  { totals: [70, 70], expected: { minimum: 60, maximum: 80 } },
  { totals: [1, 99], expected: { minimum: 0, maximum: 100 } },
])('the axis for $totals is $expected', ({ totals, expected }) => {
  expect(getScoreAxisRange(totals)).toEqual(expected);
});
