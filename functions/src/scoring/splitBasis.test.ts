import { expect, it } from 'vitest';
import { getSplitFactor } from './splitBasis';
import { buildPrices, changeLastPrice, DATE, PREVIOUS_DATE } from './testing/buildMarket';

// The close falls from 54,400 to 27,700, which the exchange reports as +5,900.
const prices = changeLastPrice(buildPrices([54_000, 54_400, 27_700]), { basePrice: 21_800 });

it('puts a past close on the new basis, so the chart has no cliff', () => {
  expect(54_400 * getSplitFactor(prices, PREVIOUS_DATE, DATE)).toBeCloseTo(21_800);
});

it('converts in the other direction too', () => {
  expect(21_800 * getSplitFactor(prices, DATE, PREVIOUS_DATE)).toBeCloseTo(54_400);
});

it('ignores a split outside the two dates', () => {
  expect(getSplitFactor(prices, '2026-11-26', PREVIOUS_DATE)).toBe(1);
});
