import type { IsoDate } from '@yukgak/domain/dates';
import type { MarketIndex } from '@yukgak/domain/documents/market';
import { deviation, mean, range } from 'd3-array';
import { sum } from 'es-toolkit';
import type { DatedValue, IndexQuote, MarketIndicators } from '../sources/marketHistory';
import { findSnapshot, getSnapshotRange } from './facts/datedSeries';
import { computeMeanClose, listDailyReturns } from './facts/prices';
import type { StockFacts } from './facts/stockFacts';
import { computePercentile, sortKnownValues } from './numbers';

const TRAILING_SESSION_COUNT = 750;
const MINIMUM_SESSION_COUNT = 120;
const MINIMUM_COMPONENT_COUNT = 3;
const SHORT_WINDOW = 20;
const BREADTH_WINDOW = 60;
const LONG_WINDOW = 120;
const MAXIMUM_NEWS_SENTIMENT_AGE = 21;

/** One value per session, oldest first and ending on the scoring date. NaN is unknown. */
type Series = number[];

/** Applies `reduce` to each full window of `windowSize` known values. */
function rollWindow(
  series: Series,
  windowSize: number,
  reduce: (values: Series) => number | undefined,
): Series {
  return range(series.length).map((index) => {
    if (index + 1 < windowSize) return NaN;
    const values = series.slice(index + 1 - windowSize, index + 1);
    return values.some(Number.isNaN) ? NaN : (reduce(values) ?? NaN);
  });
}

function divideSeries(numerators: Series, denominators: Series): Series {
  return numerators.map((numerator, index) => numerator / (denominators[index] ?? NaN));
}

function computeReturns(series: Series, sessionCount: number): Series {
  return series.map((value, index) => value / (series[index - sessionCount] ?? NaN) - 1);
}

function alignToSessions(values: DatedValue[], quotes: IndexQuote[], maximumAge?: number): Series {
  if (values.length === 0) return [];
  return quotes.map(
    ({ date }) => findSnapshot(values, getSnapshotRange(date, maximumAge))?.value ?? NaN,
  );
}

/** The percentile of the newest value among the trailing sessions. */
function rankNewestValue(series: Series): number {
  const newestValue = series.at(-1) ?? NaN;
  const trailingValues = sortKnownValues(series.slice(-TRAILING_SESSION_COUNT));
  if (!Number.isFinite(newestValue) || trailingValues.length < MINIMUM_SESSION_COUNT) return NaN;
  return computePercentile(trailingValues, newestValue);
}

function computeShareAboveMean(stocks: StockFacts[]): number {
  const measurable = stocks.filter(
    ({ priceWindow }) => priceWindow.lastIndex + 1 >= BREADTH_WINDOW,
  );
  const above = measurable.filter(
    ({ close, priceWindow }) => close > computeMeanClose(priceWindow, BREADTH_WINDOW),
  );
  return (100 * above.length) / measurable.length;
}

/** Advances as a share of advances and declines, so that an even market reads 50. */
function computeAdvancingShare(stocks: StockFacts[]): number {
  let advanceCount = 0;
  let declineCount = 0;
  for (const { priceWindow } of stocks) {
    for (const dailyReturn of listDailyReturns(priceWindow, SHORT_WINDOW)) {
      if (dailyReturn > 0) advanceCount++;
      if (dailyReturn < 0) declineCount++;
    }
  }
  return (100 * advanceCount) / (advanceCount + declineCount);
}

function summarizeComponents(components: Record<string, number>): {
  value: number | null;
  components: Record<string, number>;
} {
  const known = Object.entries(components).filter(([, value]) => Number.isFinite(value));
  const rounded = known.map(([id, value]) => [id, Math.round(value)] as const);
  const meanValue = mean(rounded, ([, value]) => value) ?? NaN;
  return {
    value: known.length >= MINIMUM_COMPONENT_COUNT ? Math.round(meanValue) : null,
    components: Object.fromEntries(rounded),
  };
}

/** KOSPI's overheating and sentiment. Null when the index has no quote on `date`. */
export function computeMarketIndex(
  indicators: MarketIndicators,
  stocks: StockFacts[],
  date: IsoDate,
): MarketIndex | null {
  const quotes = indicators.kospi
    .filter((quote) => quote.date <= date)
    .slice(-(TRAILING_SESSION_COUNT + LONG_WINDOW));
  const newestQuote = quotes.at(-1);
  if (newestQuote?.date !== date) return null;

  const kospiStocks = stocks.filter(
    ({ security, lastPrice }) =>
      security.market === 'KOSPI' && security.kind === 'commonShare' && lastPrice?.date === date,
  );
  const closes = quotes.map((quote) => quote.close);
  const marketCaps = quotes.map((quote) => quote.marketCap);
  const turnovers = quotes.map((quote) => quote.tradingValue / quote.marketCap);
  const netBuying = alignToSessions(indicators.netBuying, quotes, 0);
  const exchangeRates = alignToSessions(indicators.krwPerUsd, quotes);

  // A window's sum ranks exactly as its mean does.
  const overheat = summarizeComponents({
    priceToAverage: rankNewestValue(divideSeries(closes, rollWindow(closes, LONG_WINDOW, sum))),
    return20d: rankNewestValue(computeReturns(closes, SHORT_WINDOW)),
    breadth: computeShareAboveMean(kospiStocks),
    turnover: rankNewestValue(rollWindow(turnovers, SHORT_WINDOW, sum)),
  } satisfies Required<MarketIndex['components']['overheat']>);
  const sentiment = summarizeComponents({
    advancingShare: computeAdvancingShare(kospiStocks),
    volatility:
      100 - rankNewestValue(rollWindow(computeReturns(closes, 1), SHORT_WINDOW, deviation)),
    netBuying: rankNewestValue(divideSeries(rollWindow(netBuying, SHORT_WINDOW, sum), marketCaps)),
    creditSpread: 100 - rankNewestValue(alignToSessions(indicators.creditSpread, quotes)),
    exchangeRate: 100 - rankNewestValue(computeReturns(exchangeRates, SHORT_WINDOW)),
    newsSentiment: rankNewestValue(
      alignToSessions(indicators.newsSentiment, quotes, MAXIMUM_NEWS_SENTIMENT_AGE),
    ),
  } satisfies Required<MarketIndex['components']['sentiment']>);

  return {
    date,
    overheat: overheat.value,
    sentiment: sentiment.value,
    components: { overheat: overheat.components, sentiment: sentiment.components },
    kospiClose: newestQuote.close,
  };
}
