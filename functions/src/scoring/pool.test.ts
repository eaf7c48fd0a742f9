import { describe, expect, it } from 'vitest';
import type { SecurityHistory } from '../sources/marketHistory';
import { scoreDay } from './scoreDay';
import {
  buildBalanceSheet,
  buildEstimates,
  buildMarket,
  buildPeers,
  buildPerShareFigures,
  buildPrices,
  buildStock,
  changeLastPrice,
  DATE,
  getScore,
  getStock,
  repeatClose,
  type StockChanges,
} from './testing/buildMarket';

const COVERAGE = [buildEstimates('2026-10-30', { '2026-12-31': 500 })];

function withMarketCap(marketCap: number): StockChanges {
  return { prices: buildPrices(repeatClose(1000), { marketCap }) };
}

/** Market caps fall from 10,000 in the order of the codes. */
function buildSizedPeers(
  stockCount: number,
  getChanges: (index: number) => StockChanges = () => ({}),
) {
  return buildPeers(stockCount, (index) => ({
    ...withMarketCap(10_000 - index),
    ...getChanges(index),
  }));
}

function listPoolCodes(stocks: SecurityHistory[]) {
  const day = scoreDay(buildMarket(stocks), DATE, null);
  return day.stocks.filter(({ isInPool }) => isInPool).map(({ code }) => code);
}

describe('the Korean pool', () => {
  it('takes a small covered stock before a larger one without coverage', () => {
    const codes = listPoolCodes([
      buildStock('A', { ...withMarketCap(1), estimates: COVERAGE }),
      ...buildSizedPeers(500),
    ]);
    expect(codes).toHaveLength(500);
    expect(codes).toContain('A');
    expect(codes).not.toContain('P499');
  });

  it('takes the 200 largest without coverage', () => {
    const codes = listPoolCodes(
      buildSizedPeers(502, (index) => ({ estimates: index > 200 ? COVERAGE : [] })),
    );
    expect(codes).toContain('P199');
    expect(codes).not.toContain('P200');
  });

  it("goes by the previous month's size and coverage", () => {
    const stock = buildStock('A', {
      prices: changeLastPrice(buildPrices(repeatClose(1000), { marketCap: 1 }), { marketCap: 1e9 }),
      estimates: [buildEstimates(DATE, { '2026-12-31': 500 })],
    });
    expect(listPoolCodes([stock, ...buildSizedPeers(500)])).not.toContain('A');
  });

  it('replaces a halted member on the same day', () => {
    const prices = changeLastPrice(buildPrices(repeatClose(1000)), { volume: 0 });
    expect(
      listPoolCodes(buildSizedPeers(501, (index) => (index === 0 ? { prices } : {}))),
    ).toContain('P500');
  });

  it.each<[string, StockChanges]>([
    ['administrativeIssue', { exchangeFlag: 'administrativeIssue' }],
    ['investmentCaution', { exchangeFlag: 'investmentCaution' }],
    ['negativeEquity', { balanceSheets: [buildBalanceSheet({ totalEquity: 0 })] }],
  ])('scores a stock flagged %s without ranking it', (flag, changes) => {
    const day = scoreDay(buildMarket([buildStock('A', changes), ...buildPeers(3)]), DATE, null);
    expect(getStock(day, 'A')).toMatchObject({
      isInPool: false,
      riskFlags: [flag],
      score: { rank: null },
    });
    expect(getScore(day, 'A').tags).toContain(flag);
  });

  it('is not changed by a stock outside it', () => {
    const peers = buildPeers(5, (index) => ({
      perShareFigures: buildPerShareFigures([index, 1, 1, 1]),
    }));
    const outsider = buildStock('Z', { exchangeFlag: 'investmentCaution' });
    const day = scoreDay(buildMarket([...peers, outsider]), DATE, null);
    expect(day.stocks.slice(0, 5)).toEqual(scoreDay(buildMarket(peers), DATE, null).stocks);
  });
});

describe('US groups', () => {
  // A later code trades less and is sounder.
  const stocks = buildPeers(120, (index) => ({
    market: 'US',
    prices: changeLastPrice(buildPrices(repeatClose(1000)), { tradingValue: 1000 - index }),
    balanceSheets: [buildBalanceSheet({ totalEquity: 10 * index - 100 })],
  }));
  const market = buildMarket(stocks, 'US');

  function listGroupCodes(usGroup: string, history = market) {
    return scoreDay(history, DATE, null)
      .stocks.filter((stock) => stock.usGroup === usGroup)
      .map(({ code }) => code);
  }

  const codes = stocks.map(({ security }) => security.code);

  it('takes the 50 most traded as popular when the date has no ranking', () => {
    expect(listGroupCodes('popular')).toEqual(codes.slice(0, 50));
  });

  it("follows the date's ranking, skipping codes without a score", () => {
    const popularity = [{ date: DATE, codes: ['SPY', ...codes.slice(30)] }];
    expect(listGroupCodes('popular', { ...market, popularity })).toEqual(codes.slice(30, 80));
  });

  it('takes the 50 best of the rest as quality', () => {
    expect(listGroupCodes('quality')).toEqual(codes.slice(70));
  });

  it('ranks only those 100, and keeps the score of the other pool stocks', () => {
    const day = scoreDay(market, DATE, null);
    const ranks = day.stocks.flatMap(({ score }) => score?.rank ?? []);
    expect([ranks.length, Math.max(...ranks), day.poolSize]).toEqual([100, 100, 120]);
    expect(getScore(day, 'P060').rank).toBeNull();
  });
});
