import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { TIER_LIMITS } from '../limits';
import { clampRange, widenRange, type RangeBound, type ScoreRange } from './scoreRange';

const SEED = { seed: 20_260_330 };
const minimumWidths = fc.constantFrom(
  TIER_LIMITS.free.minimumRangeWidth,
  TIER_LIMITS.pro.minimumRangeWidth,
);
const ranges = fc
  .uniqueArray(fc.integer({ min: 0, max: 100 }), { minLength: 2, maxLength: 2 })
  .map((bounds) => ({ minimum: Math.min(...bounds), maximum: Math.max(...bounds) }));
const moves = fc.record({
  bound: fc.constantFrom<RangeBound>('minimum', 'maximum'),
  value: fc.double({ min: -50, max: 150, noNaN: true }),
});

function expectValidRange({ minimum, maximum }: ScoreRange, minimumWidth: number): void {
  expect([minimum, maximum].every(Number.isInteger)).toBe(true);
  expect(minimum).toBeGreaterThanOrEqual(0);
  expect(maximum).toBeLessThanOrEqual(100);
  expect(maximum - minimum).toBeGreaterThanOrEqual(minimumWidth);
}

describe('clampRange', () => {
  it('stops the maximum at the minimum width', () => {
    expect(clampRange({ minimum: 50, maximum: 100 }, 'maximum', 60, 20)).toEqual({
      range: { minimum: 50, maximum: 70 },
      isLimited: true,
    });
  });

  it('stops the minimum when it is dragged past the maximum', () => {
    expect(clampRange({ minimum: 0, maximum: 75 }, 'minimum', 90, 5)).toEqual({
      range: { minimum: 70, maximum: 75 },
      isLimited: true,
    });
  });

  it('does not report a range of exactly the minimum width as limited', () => {
    expect(clampRange({ minimum: 50, maximum: 100 }, 'maximum', 70, 20).isLimited).toBe(false);
  });

  it('does not report the end of the scale as limited', () => {
    expect(clampRange({ minimum: 50, maximum: 100 }, 'maximum', 101, 20).isLimited).toBe(false);
  });

  it('keeps the range valid through any sequence of moves', () => {
    fc.assert(
      fc.property(minimumWidths, fc.array(moves), (minimumWidth, sequence) => {
        let range = { minimum: 0, maximum: 100 };
        for (const { bound, value } of sequence) {
          range = clampRange(range, bound, value, minimumWidth).range;
          expectValidRange(range, minimumWidth);
        }
      }),
      SEED,
    );
  });

  it('never moves the other bound', () => {
    fc.assert(
      fc.property(ranges, minimumWidths, moves, (anyRange, minimumWidth, { bound, value }) => {
        const range = widenRange(anyRange, minimumWidth);
        const otherBound = bound === 'minimum' ? 'maximum' : 'minimum';
        const result = clampRange(range, bound, value, minimumWidth);
        expect(result.range[otherBound]).toBe(range[otherBound]);
      }),
      SEED,
    );
  });
});

describe('widenRange', () => {
  it.each([
    [70, 75, 63, 83],
    [0, 5, 0, 20],
    [95, 100, 80, 100],
  ])('widens %i–%i to %i–%i', (minimum, maximum, expectedMinimum, expectedMaximum) => {
    expect(widenRange({ minimum, maximum }, 20)).toEqual({
      minimum: expectedMinimum,
      maximum: expectedMaximum,
    });
  });

  it('returns the same object when the range is wide enough', () => {
    const range = { minimum: 50, maximum: 70 };
    expect(widenRange(range, 20)).toBe(range);
  });

  it('returns a valid range that contains the original', () => {
    fc.assert(
      fc.property(ranges, minimumWidths, (range, minimumWidth) => {
        const widenedRange = widenRange(range, minimumWidth);
        expectValidRange(widenedRange, minimumWidth);
        expect(widenedRange.minimum).toBeLessThanOrEqual(range.minimum);
        expect(widenedRange.maximum).toBeGreaterThanOrEqual(range.maximum);
      }),
      SEED,
    );
  });
});
