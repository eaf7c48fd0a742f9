import { expect, test } from 'vitest';
import { decodeScreenerRows, encodeScreenerRows } from './screener';

const SCORED_ROW = {
  code: '0126E0',
  name: 'Hanbit "A"',
  nameKo: '한빛',
  market: 'KOSPI',
  industryId: 'energy',
  usGroup: null,
  total: 35,
  parts: { consensus: 10, qAccel: 20, valueGap: 30, surprise: 40, soundness: 50, priceAppeal: 60 },
  rank: 7,
  topPercent: 2,
  delta: -2,
  isInPool: true,
  unscoredReason: null,
  marketCap: 5e11,
  revenueGrowth: 0.12,
  debtRatio: 0.8,
  revisionDirection: 'up',
};

test('a scored row is unchanged by encoding and decoding', () => {
  expect(decodeScreenerRows(encodeScreenerRows([SCORED_ROW]))).toEqual([SCORED_ROW]);
});

test('an unscored row is unchanged by encoding and decoding', () => {
  const row = {
    ...SCORED_ROW,
    total: null,
    parts: null,
    isInPool: false,
    unscoredReason: 'halted',
  };
  expect(decodeScreenerRows(encodeScreenerRows([row]))).toEqual([row]);
});
