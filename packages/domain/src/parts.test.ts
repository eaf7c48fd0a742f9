import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getPartMetricIds, METRICS } from './metrics';
import { computeTotal, createParts, PART_IDS } from './parts';

test('a weighted sum of exactly 49.5 rounds up to 50', () => {
  // 8.2 + 9.45 + 4.4 + 10.5 + 13.05 + 3.9 = 49.5
  const parts = {
    consensus: 41,
    qAccel: 63,
    valueGap: 22,
    surprise: 70,
    soundness: 87,
    priceAppeal: 26,
  };
  expect(computeTotal(parts)).toBe(50);
});

test('six equal parts give that value as the total', () => {
  const property = fc.property(fc.integer({ min: 0, max: 100 }), (value) => {
    expect(computeTotal(createParts(() => value))).toBe(value);
  });
  fc.assert(property, { seed: 1 });
});

test.each(PART_IDS)('the metric weights of %s sum to 100', (partId) => {
  const weights = getPartMetricIds(partId).map((metricId) => METRICS[metricId].weight);
  expect(weights.reduce((sum, weight) => sum + weight)).toBe(100);
});
