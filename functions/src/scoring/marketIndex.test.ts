import { addDays } from '@yukgak/domain/dates';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import type { MarketIndicators } from '../sources/marketHistory';
import { scoreDay } from './scoreDay';
import { buildMarket, buildPrices, buildStock, DATE, repeatClose } from './testing/buildMarket';

/** One value a day, ending on `DATE`. */
function buildSeries(dayCount: number, getValue: (index: number) => number) {
  return range(dayCount).map((index) => ({
    date: addDays(DATE, index + 1 - dayCount),
    value: getValue(index),
  }));
}

/** The index is flat until a jump on the last day, and turnover falls every day. */
function buildQuotes(dayCount: number) {
  return buildSeries(dayCount, (index) => (index === dayCount - 1 ? 2200 : 2000)).map(
    ({ date, value }, index) => ({
      date,
      close: value,
      tradingValue: 5000 - index,
      marketCap: 1e6,
    }),
  );
}

function computeIndex(changes: Partial<MarketIndicators>) {
  const rising = buildPrices([...repeatClose(1000, 60), 1100]);
  const falling = buildPrices([...repeatClose(1000, 60), 900]);
  const market = buildMarket([
    ...['A', 'B', 'C'].map((code) => buildStock(code, { prices: rising })),
    buildStock('D', { prices: falling }),
    buildStock('E', { prices: falling, market: 'KOSDAQ' }),
    buildStock('F', { prices: falling, kind: 'preferredShare' }),
  ]);
  const indicators = {
    kospi: buildQuotes(300),
    netBuying: [],
    creditSpread: [],
    krwPerUsd: [],
    newsSentiment: [],
    ...changes,
  };
  return scoreDay({ ...market, indicators }, DATE, null).marketIndex;
}

it('averages percentiles and the share of KOSPI common shares above their mean', () => {
  // (100 + 100 + 75 + 0) / 4 = 68.75
  expect(computeIndex({})).toMatchObject({
    overheat: 69,
    components: { overheat: { priceToAverage: 100, return20d: 100, breadth: 75, turnover: 0 } },
    kospiClose: 2200,
  });
});

it('has no sentiment with two components', () => {
  const index = computeIndex({});
  expect(index?.sentiment).toBeNull();
  expect(index?.components.sentiment).toEqual({ advancingShare: 75, volatility: 0 });
});

it('inverts the credit spread and the exchange rate, but not net buying or the news', () => {
  const rising = buildSeries(300, (index) => 1000 + 1.01 ** index);
  const index = computeIndex({
    netBuying: rising,
    creditSpread: rising,
    krwPerUsd: rising,
    newsSentiment: rising,
  });
  expect(index?.components.sentiment).toMatchObject({
    netBuying: 100,
    creditSpread: 0,
    exchangeRate: 0,
    newsSentiment: 100,
  });
  // (75 + 0 + 100 + 0 + 0 + 100) / 6 = 45.8
  expect(index?.sentiment).toBe(46);
});

it('needs 120 sessions of a component', () => {
  const index = computeIndex({
    creditSpread: buildSeries(119, (day) => day),
    newsSentiment: buildSeries(120, (day) => day),
  });
  expect(Object.keys(index?.components.sentiment ?? {})).toEqual([
    'advancingShare',
    'volatility',
    'newsSentiment',
  ]);
});

it('ranks within the last 750 sessions only', () => {
  const newsSentiment = buildSeries(1000, (index) => (index < 250 ? 9999 : index));
  expect(
    computeIndex({ kospi: buildQuotes(1000), newsSentiment })?.components.sentiment.newsSentiment,
  ).toBe(100);
});

it('accepts news sentiment that is 15 days old, but no other series', () => {
  const stale = buildSeries(300, (index) => index).slice(0, -15);
  const components = computeIndex({ creditSpread: stale, newsSentiment: stale })?.components
    .sentiment;
  expect(components).toHaveProperty('newsSentiment');
  expect(components).not.toHaveProperty('creditSpread');
});

it('is absent when the index has no quote on the date', () => {
  expect(computeIndex({ kospi: buildQuotes(300).slice(0, -1) })).toBeNull();
});
