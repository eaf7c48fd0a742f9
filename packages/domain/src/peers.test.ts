import { expect, test } from 'vitest';
import { findIndustryPeers } from './peers';
import { buildScreenerRow } from './testing/buildScreenerRow';

const STOCK = buildScreenerRow({ code: 'SELF', total: 70 });
const ROWS = [
  STOCK,
  buildScreenerRow({ code: 'LOW', total: 40 }),
  buildScreenerRow({ code: 'UNRANKED', total: 90, isInPool: false }),
  buildScreenerRow({ code: 'EQUAL', total: 70 }),
  buildScreenerRow({ code: 'UNSCORED', total: null }),
  buildScreenerRow({ code: 'BANK', total: 95, industryId: 'finance' }),
];

test('lists the other pool stocks of the industry, highest first', () => {
  expect(findIndustryPeers(ROWS, STOCK, 4).rows.map((row) => row.code)).toEqual(['EQUAL', 'LOW']);
});

test('gives equal totals the same position', () => {
  expect(findIndustryPeers(ROWS, STOCK, 4)).toMatchObject({ position: 1, stockCount: 3 });
});

test('gives an unscored stock no position', () => {
  expect(findIndustryPeers(ROWS, { ...STOCK, code: 'UNSCORED' }, 4).position).toBeNull();
});
