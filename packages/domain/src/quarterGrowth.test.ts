import { expect, test } from 'vitest';
import type { QuarterResult } from './documents/stocks';
import { getYearOnYearChange } from './quarterGrowth';

const NEWEST: QuarterResult = {
  periodEnd: '2026-09-30',
  currency: 'KRW',
  revenue: 150,
  profit: 15,
  profitMeasure: 'operatingProfit',
};

function getProfitChange(earlier: Partial<QuarterResult>) {
  return getYearOnYearChange(
    [{ ...NEWEST, periodEnd: '2025-09-30', profit: 10, ...earlier }, NEWEST],
    'profit',
  );
}

test('compares with the same quarter a year earlier', () => {
  expect(getProfitChange({})).toBe(0.5);
});

test('pairs the quarters of a 53-week year', () => {
  expect(getProfitChange({ periodEnd: '2025-09-24' })).toBe(0.5);
});

test('names a change of sign', () => {
  expect(getProfitChange({ profit: -10 })).toBe('turnedProfitable');
});

test.each<Partial<QuarterResult>>([
  { periodEnd: '2025-12-31' },
  { currency: 'USD' },
  { profitMeasure: 'netIncome' },
  { profit: 0 },
  { profit: null },
])('has no result when the earlier quarter has %o', (earlier) => {
  expect(getProfitChange(earlier)).toBeNull();
});
