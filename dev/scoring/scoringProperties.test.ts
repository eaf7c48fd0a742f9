import { getPreviousTradingDay } from '@yukgak/domain/calendar';
import type { IsoDate } from '@yukgak/domain/dates';
import { REGIONS, type Region } from '@yukgak/domain/markets';
import { scoreDay } from '@yukgak/functions/scoring/scoreDay';
import { hasCurrentScore, type ScoredDay } from '@yukgak/functions/scoring/scoredDay';
import type { MarketHistory, SecurityHistory } from '@yukgak/functions/sources/marketHistory';
import { mapValues, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSampleSource } from '../sampleMarket/createSampleSource';

const END_DATE = '2026-11-30';
const STOCK_COUNT = 60;

interface GeneratedMarket {
  history: MarketHistory;
  date: IsoDate;
  seed: number;
}

function scoreTwoDays(history: MarketHistory, date: IsoDate): [ScoredDay, ScoredDay] {
  const previous = scoreDay(history, getPreviousTradingDay(history.region, date), null);
  return [previous, scoreDay(history, date, previous)];
}

async function generateMarket(
  seed: number,
  region: Region,
  sessionsAgo: number,
): Promise<GeneratedMarket> {
  const source = createSampleSource({
    seed,
    endDate: END_DATE,
    koreanStockCount: STOCK_COUNT,
    usStockCount: STOCK_COUNT,
  });
  const date = range(sessionsAgo).reduce(
    (laterDate) => getPreviousTradingDay(region, laterDate),
    END_DATE,
  );
  const startDate = getPreviousTradingDay(region, date);
  return {
    history: await source.loadMarketHistory(region, { startDate, endDate: END_DATE }),
    date,
    seed,
  };
}

function checkMarkets(check: (market: GeneratedMarket) => void) {
  return fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.constantFrom(...REGIONS),
      fc.nat(40),
      async (seed, region, sessionsAgo) => check(await generateMarket(seed, region, sessionsAgo)),
    ),
    { seed: 6, numRuns: 10, endOnFailure: true },
  );
}

function shuffleItems<TItem>(items: TItem[], seed: number): TItem[] {
  return fc
    .sample(fc.shuffledSubarray(items, { minLength: items.length }), { seed, numRuns: 1 })
    .flat();
}

function removeLaterFacts(stock: SecurityHistory, date: IsoDate): SecurityHistory {
  const { security } = stock;
  return {
    security: {
      ...security,
      delistedDate:
        security.delistedDate && security.delistedDate <= date ? security.delistedDate : null,
    },
    prices: stock.prices.filter((price) => price.date <= date),
    incomeStatements: stock.incomeStatements.filter(({ filedDate }) => filedDate <= date),
    balanceSheets: stock.balanceSheets.filter(({ filedDate }) => filedDate <= date),
    perShareFigures: stock.perShareFigures.filter(({ publishedDate }) => publishedDate <= date),
    estimates: stock.estimates.filter((snapshot) => snapshot.date <= date),
    targetPrices: stock.targetPrices.filter((target) => target.date <= date),
    announcements: stock.announcements.filter(({ announcedDate }) => announcedDate <= date),
  };
}

it('computes every total from integer parts by the formula', () =>
  checkMarkets(({ history, date }) => {
    const stocks = scoreDay(history, date, null).stocks.filter(hasCurrentScore);
    expect(stocks.length).toBeGreaterThan(STOCK_COUNT / 2);
    for (const {
      score: { parts, total },
    } of stocks) {
      const { consensus, qAccel, valueGap, surprise, soundness, priceAppeal } = parts;
      const hundredths =
        20 * (consensus + valueGap) + 15 * (qAccel + surprise + soundness + priceAppeal);
      expect(total).toBe(Math.floor((hundredths + 50) / 100));
      expect(
        Object.values(parts).every((part) => Number.isInteger(part) && part >= 0 && part <= 100),
      ).toBe(true);
    }
  }));

it('splits every delta exactly into contributions and less than a point of rounding', () =>
  checkMarkets(({ history, date }) => {
    const [previous, day] = scoreTwoDays(history, date);
    const previousTotals = new Map(previous.stocks.map(({ code, score }) => [code, score?.total]));
    const changed = day.stocks.flatMap(({ code, score, change }) =>
      score && change ? { code, score, change } : [],
    );
    expect(changed.length).toBeGreaterThan(STOCK_COUNT / 2);
    for (const { code, score, change } of changed) {
      expect(score.total - change.delta).toBe(previousTotals.get(code));
      expect(
        sumBy(change.contributions, ({ hundredths }) => hundredths) + change.roundingHundredths,
      ).toBe(100 * change.delta);
      expect(Math.abs(change.roundingHundredths)).toBeLessThan(100);
    }
  }));

it('gives the same result for any order of securities and reports', () =>
  checkMarkets(({ history, date, seed }) => {
    const securities = shuffleItems(history.securities, seed).map((stock) => ({
      ...stock,
      incomeStatements: shuffleItems(stock.incomeStatements, seed),
      balanceSheets: shuffleItems(stock.balanceSheets, seed),
      perShareFigures: shuffleItems(stock.perShareFigures, seed),
      announcements: shuffleItems(stock.announcements, seed),
    }));
    expect(scoreTwoDays({ ...history, securities }, date)).toEqual(scoreTwoDays(history, date));
  }));

it('gives the same result without the facts that came later', () =>
  checkMarkets(({ history, date }) => {
    const isKnown = (entry: { date: IsoDate }) => entry.date <= date;
    const knownHistory = {
      ...history,
      securities: history.securities
        .map((stock) => removeLaterFacts(stock, date))
        .filter(({ prices }) => prices.length > 0),
      indicators:
        history.indicators && mapValues(history.indicators, (series) => series.filter(isKnown)),
      popularity: history.popularity.filter(isKnown),
    } as MarketHistory;
    expect(scoreTwoDays(knownHistory, date)[1]).toEqual(scoreTwoDays(history, date)[1]);
  }));

it('loses nothing in a JSON round trip', () =>
  checkMarkets(({ history, date }) => {
    const [, day] = scoreTwoDays(history, date);
    expect(JSON.parse(JSON.stringify(day))).toStrictEqual(day);
  }));

it('writes complete summaries that fit a card', () =>
  checkMarkets(({ history, date }) => {
    for (const { score } of scoreDay(history, date, null).stocks.filter(hasCurrentScore)) {
      const { summary, summaryKo, shortSummary, shortSummaryKo, tags } = score;
      expect([summary, summaryKo, shortSummary, shortSummaryKo].join()).not.toMatch(
        /NaN|undefined|Infinity/,
      );
      expect(summaryKo).toMatch(/\d.*요\.$/);
      expect(shortSummary.length).toBeLessThanOrEqual(34);
      expect(shortSummaryKo.length).toBeLessThanOrEqual(22);
      expect(tags.length).toBeLessThanOrEqual(4);
    }
  }));
