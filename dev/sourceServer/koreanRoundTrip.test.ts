import { addDays, getKoreanTime } from '@yukgak/domain/dates';
import { MARKET_FLOW_CODE } from '@yukgak/domain/documents/market';
import { createLiveProviders } from '@yukgak/functions/sources/createLiveProviders';
import type { Report } from '@yukgak/functions/sources/marketHistory';
import { deriveStatements } from '@yukgak/functions/sources/openDart/deriveStatements';
import type { FinancialReport } from '@yukgak/functions/sources/openDart/financialReport';
import { omit, pick, sortBy, uniqBy } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createSampleSource } from '../sampleMarket/createSampleSource';
import { loadServedMarket } from './loadServedMarket';
import { isListed } from './servedMarket';
import { startSourceServer } from './startSourceServer';

const DATE = '2026-11-27';
const RANGE = { startDate: '2026-10-01', endDate: DATE };
const MARKETS = ['KOSPI', 'KOSDAQ'] as const;

const source = createSampleSource({
  seed: 5,
  endDate: DATE,
  koreanStockCount: 60,
  usStockCount: 0,
});
const market = await loadServedMarket(source, RANGE);
const { securities, indicators } = market.histories.KR;
const listedStocks = sortBy(securities, [({ security }) => security.code]).filter((stock) =>
  isListed(stock, DATE),
);

let currentTime = 0;
const server = await startSourceServer({ ...market, getCurrentTime: () => currentTime });
const { exchange, filings, portal, consensus, centralBank } = createLiveProviders(server.settings);

beforeEach(() => {
  currentTime = getKoreanTime('2026-11-30', 8);
});
afterAll(() => server.close());

async function fetchBothMarkets<TRow extends { code: string }>(
  fetchMarket: (marketName: (typeof MARKETS)[number]) => Promise<TRow[] | null>,
): Promise<TRow[]> {
  const rows = await Promise.all(MARKETS.map(fetchMarket));
  return sortBy(
    rows.flatMap((marketRows) => marketRows ?? []),
    ['code'],
  );
}

describe('exchange', () => {
  test('lists the securities with their kinds and flags', async () => {
    const fields = ['code', 'nameKo', 'market', 'kind', 'commonShareCode', 'exchangeFlag'] as const;
    const listings = await fetchBothMarkets((name) => exchange.fetchListings(name, DATE));
    expect(listings).toMatchObject(listedStocks.map(({ security }) => pick(security, fields)));
  });

  test.each(['2026-11-25', DATE])(
    'gives the prices of %s, splits and halts included',
    async (date) => {
      const expected = securities.flatMap(({ security, prices }) =>
        prices
          .filter((price) => price.date === date)
          .map((price) => ({ code: security.code, ...price })),
      );
      expect(await fetchBothMarkets((name) => exchange.fetchPrices(name, date))).toEqual(
        sortBy(expected, ['code']),
      );
    },
  );

  test('gives the KOSPI quote', async () => {
    expect(await exchange.fetchKospiQuote(DATE)).toEqual(indicators?.kospi.at(-1));
  });

  test('has no data for Friday until 08:00 on Monday', async () => {
    currentTime -= 1;
    expect(await exchange.fetchPrices('KOSPI', DATE)).toBeNull();
  });

  test('has no data for a holiday', async () => {
    expect(await exchange.fetchListings('KOSPI', '2026-10-09')).toBeNull();
  });
});

describe('filings system', () => {
  function listNewestVersions<TReport extends Report>(reports: TReport[]): object[] {
    const newestFirst = sortBy(reports, ['periodEnd', 'filedDate']).reverse();
    return uniqBy(newestFirst, ({ periodEnd }) => periodEnd)
      .filter(({ periodEnd }) => periodEnd >= '2025-06-30')
      .map((report) => omit(report, ['url']));
  }

  test('gives the statements of every company, whatever its fiscal year, basis or currency', async () => {
    const corpCodes = Object.values(await filings.fetchCorpCodes());
    const reports: FinancialReport[] = [];
    for (const year of [2024, 2025, 2026]) {
      for (const fiscalQuarter of [1, 2, 3, 4] as const) {
        reports.push(...(await filings.fetchReports(corpCodes, { year, fiscalQuarter })));
      }
    }
    const completeReports = await Promise.all(
      reports.map((report) =>
        report.yearToDate.revenue === null ? filings.fetchMissingAmounts(report) : report,
      ),
    );
    for (const stock of securities) {
      const actual = deriveStatements(
        completeReports.filter(({ code }) => code === stock.security.code),
      );
      expect(listNewestVersions(actual.incomeStatements)).toEqual(
        listNewestVersions(stock.incomeStatements),
      );
      expect(listNewestVersions(actual.balanceSheets)).toEqual(
        listNewestVersions(stock.balanceSheets),
      );
    }
  });

  test('gives every page of the filings', async () => {
    const actual = await fetchBothMarkets((name) => filings.fetchFilings(name, RANGE));
    expect(actual.length).toBeGreaterThan(200);
    expect(sortBy(actual, ['receiptNo'])).toMatchObject(
      sortBy(market.feeds.filings, ['receiptNo']).map((filing) => omit(filing, ['url'])),
    );
  });

  test('does not list a filing before its day', async () => {
    currentTime = getKoreanTime('2026-11-02', 12);
    expect((await filings.fetchFilings('KOSDAQ', RANGE)).at(-1)?.date).toBe('2026-11-02');
  });
});

describe('portal', () => {
  test('gives the industry of every stock', async () => {
    const actual: Record<string, unknown> = {};
    for (const { groupNumber, classification } of await portal.fetchIndustryGroups()) {
      for (const code of await portal.fetchIndustryMembers(groupNumber))
        actual[code] = classification;
    }
    const expected = listedStocks
      .filter(({ security }) => security.industryId !== null)
      .map(({ security }) => [security.code, pick(security, ['industryId', 'isFinancial'])]);
    expect(actual).toEqual(Object.fromEntries(expected));
  });

  test('gives the target price, or null without coverage', async () => {
    const actual = await Promise.all(
      listedStocks.map(({ security }) => portal.fetchTargetPrice(security.code)),
    );
    expect(actual).toEqual(listedStocks.map(({ targetPrices }) => targetPrices.at(-1) ?? null));
  });

  test('has no target price for an unknown code', async () => {
    expect(await portal.fetchTargetPrice('999990')).toBeNull();
  });

  test('gives five quarters of per-share figures on the current split basis', async () => {
    for (const { security, perShareFigures } of listedStocks) {
      const newestFirst = sortBy(perShareFigures, ['periodEnd', 'publishedDate']).reverse();
      const expected = uniqBy(newestFirst, ({ periodEnd }) => periodEnd)
        .slice(0, 5)
        .map((figures) => ({ ...figures, publishedDate: DATE, splitBasisDate: DATE }));
      expect(await portal.fetchPerShareFigures(security.code, DATE)).toEqual(expected.reverse());
    }
  });

  test("gives several pages of the market's flow", async () => {
    const flows = await portal.fetchMarketFlows(DATE, 250);
    expect(
      flows.map(({ date, foreign, institution }) => ({
        date,
        value: Number(foreign) + Number(institution),
      })),
    ).toEqual(indicators?.netBuying.slice(-250));
    expect(flows.at(-1)).toEqual(
      market.feeds.flows.findLast(({ code }) => code === MARKET_FLOW_CODE),
    );
  });

  test("gives a stock's flow", async () => {
    const code = securities[0]?.security.code ?? '';
    const expected = market.feeds.flows.filter((flow) => flow.code === code).slice(-20);
    expect(await portal.fetchStockFlows(code, 20)).toEqual(expected);
  });

  test('gives the latest news', async () => {
    const [stock] = securities;
    const news = stock ? await portal.fetchNews(stock.security) : [];
    expect(news.length).toBeGreaterThan(5);
    expect(market.feeds.news).toEqual(expect.arrayContaining(news));
  });
});

describe('consensus', () => {
  test('gives the estimates, or none without coverage', async () => {
    const actual = await Promise.all(
      listedStocks.map(({ security }) => consensus.fetchEstimates(security.code)),
    );
    expect(actual).toEqual(
      listedStocks.map(({ security, estimates }) =>
        security.kind === 'commonShare' ? (estimates.at(-1)?.fiscalYears ?? []) : null,
      ),
    );
  });

  test('gives the estimates of a week, a month and three months ago', async () => {
    const [stock] = securities;
    const expected = [90, 30, 7].map((dayCount) => {
      const date = addDays(DATE, -dayCount);
      return { ...stock?.estimates.findLast((snapshot) => snapshot.date <= date), date };
    });
    const actual = await consensus.fetchEarlierEstimates(stock?.security.code ?? '', [
      '2026-12-31',
      '2027-12-31',
    ]);
    expect(actual).toEqual(expected);
  });

  test('gives the last three announcements', async () => {
    const actual = await Promise.all(
      listedStocks.map(({ security }) =>
        consensus.fetchAnnouncements(security.code, 'operatingProfit'),
      ),
    );
    expect(actual).toEqual(listedStocks.map(({ announcements }) => announcements.slice(-3)));
  });
});

test('the central bank gives its three series', async () => {
  const range = { startDate: '2020-01-01', endDate: DATE };
  expect(indicators).toMatchObject({
    creditSpread: await centralBank.fetchCreditSpreads(range),
    krwPerUsd: await centralBank.fetchExchangeRates(range),
    newsSentiment: await centralBank.fetchNewsSentiment(range),
  });
});
