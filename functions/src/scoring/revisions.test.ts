import { expect, it } from 'vitest';
import { scoreDay } from './scoreDay';
import {
  buildEstimates,
  buildIncome,
  buildMarket,
  buildPeers,
  buildPrices,
  buildRevisedEstimates,
  buildStock,
  DATE,
  FOUR_WEEKS_AGO,
  getStock,
  repeatClose,
  type StockChanges,
} from './testing/buildMarket';

function scoreStock(changes: StockChanges, date = DATE) {
  return scoreDay(buildMarket([buildStock('A', changes)]), date, null);
}

it.each([
  [2, 2.02, 1, 'flat'],
  [2, 1.98, -1, 'flat'],
  [200, 202.02, 1.01, 'up'],
  [-10, -20, -100, 'down'],
  [-10, 5, 150, 'up'],
])('reads %d → %d as %d percent, %s', (earlier, later, pctChange, direction) => {
  expect(scoreStock({ estimates: buildRevisedEstimates(earlier, later) }).revisions).toMatchObject([
    { est4wAgo: earlier, estNow: later, pctChange, direction, weekOf: '2026-11-30' },
  ]);
});

it.each([
  ['zero', buildRevisedEstimates(0, 5)],
  ['missing', [buildEstimates(DATE, { '2026-12-31': 5 })]],
])('excludes a %s base', (_, estimates) => {
  expect(scoreStock({ estimates }).revisionCounts).toEqual({ up: 0, down: 0, flat: 0 });
});

it('compares the same fiscal year across a rollover', () => {
  const date = '2027-03-22';
  const profits = { '2026-12-31': 1000, '2027-12-31': 1300 };
  const annualReport = buildIncome(
    { operatingProfit: [100] },
    { periodEnd: '2026-12-31', filedDate: '2027-03-15' },
  );
  const day = scoreStock(
    {
      prices: buildPrices(repeatClose(1000), { endDate: date }),
      incomeStatements: [...buildStock('A').incomeStatements, ...annualReport],
      estimates: [buildEstimates('2027-02-22', profits), buildEstimates(date, profits)],
    },
    date,
  );
  expect(day.revisions).toMatchObject([
    { fiscalYearEnd: '2027-12-31', pctChange: 0, direction: 'flat' },
  ]);
  expect(getStock(day, 'A').metrics.profitRevision4w?.value).toBe(0);
});

it('ranks the 20 largest revisions of each direction, and counts all', () => {
  // P000 is cut by 44%, P022 is unchanged, and P044 is raised by 44%.
  const stocks = buildPeers(45, (index) => ({
    estimates: buildRevisedEstimates(500, 280 + 10 * index),
  }));
  const day = scoreDay(buildMarket(stocks), DATE, null);
  const listRanks = [0, 19, 20, 22, 24, 25, 44].map((index) => day.revisions[index]?.listRank);
  expect(listRanks).toEqual([1, 20, null, null, null, 20, 1]);
  expect(day.revisionCounts).toEqual({ up: 22, down: 22, flat: 1 });
});

it.each<[string, StockChanges]>([
  ['a base under 0.5% of market cap', { estimates: buildRevisedEstimates(49, 500) }],
  [
    'a stock outside the pool',
    { estimates: buildRevisedEstimates(500, 900), exchangeFlag: 'investmentCaution' },
  ],
])('counts but does not list %s', (_, changes) => {
  expect(scoreStock(changes).revisions).toMatchObject([{ direction: 'up', listRank: null }]);
});

it("gives a US stock its target price's direction", () => {
  const targetPrices = [
    { date: FOUR_WEEKS_AGO, value: 1200 },
    { date: DATE, value: 1100 },
  ];
  const day = scoreDay(
    buildMarket([buildStock('A', { market: 'US', targetPrices })], 'US'),
    DATE,
    null,
  );
  expect(day).toMatchObject({ revisionCounts: null, stocks: [{ revisionDirection: 'down' }] });
});
