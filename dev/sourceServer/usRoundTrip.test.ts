import { getKoreanTime } from '@yukgak/domain/dates';
import { createLiveProviders } from '@yukgak/functions/sources/createLiveProviders';
import type { Report } from '@yukgak/functions/sources/marketHistory';
import { US_EXCHANGES } from '@yukgak/functions/sources/providers';
import { omit, pick, sortBy } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createSampleSource } from '../sampleMarket/createSampleSource';
import { loadServedMarket } from './loadServedMarket';
import { startSourceServer } from './startSourceServer';
import { listUsTickers } from './usTickers';

const DATE = '2026-11-24';
const RANGE = { startDate: '2026-10-01', endDate: DATE };

let currentTime = 0;
const source = createSampleSource({
  seed: 5,
  endDate: DATE,
  koreanStockCount: 30,
  usStockCount: 25,
});
const market = { ...(await loadServedMarket(source, RANGE)), getCurrentTime: () => currentTime };
const tickers = listUsTickers(market).filter(({ kind }) => kind === 'primaryClass');
const server = await startSourceServer(market);
const { usPortal, sec } = createLiveProviders(server.settings);

beforeEach(() => {
  currentTime = getKoreanTime('2026-11-25', 7);
});
afterAll(() => server.close());

describe('US portal', () => {
  test('lists every stock, with a dot before a share class, and no ETF', async () => {
    const pages = await Promise.all(
      US_EXCHANGES.map((name) => usPortal.fetchLargestListings(name, 300)),
    );
    const expected = [...tickers.map(({ code }) => code), 'ZZADR', 'ZZCLS'];
    expect(
      pages
        .flat()
        .map(({ code }) => code)
        .sort(),
    ).toEqual(expected.sort());
  });

  test('finds the portal code of each ticker', async () => {
    const actual = await Promise.all(tickers.map(({ code }) => usPortal.fetchPortalCode(code)));
    expect(actual).toEqual(tickers.map(({ portalCode }) => portalCode));
  });

  test('gives the closing prices', async () => {
    expect(await usPortal.fetchClosingPrices(tickers)).toEqual(
      tickers.map(({ code, stock }) => ({ code, ...stock.prices.at(-1) })),
    );
  });

  test('gives no closing price once the next session is about to open', async () => {
    currentTime = getKoreanTime('2026-11-25', 18);
    expect(await usPortal.fetchClosingPrices(tickers)).toEqual([]);
  });

  test('gives the price history, without market cap', async () => {
    for (const ticker of tickers) {
      const prices = ticker.stock.prices.filter(({ date }) => date >= RANGE.startDate);
      expect(await usPortal.fetchPriceHistory(ticker, RANGE)).toEqual(
        prices.map((price) => ({ ...price, marketCap: null })),
      );
    }
  });

  test('gives the target price, or null without coverage', async () => {
    const actual = await Promise.all(tickers.map((ticker) => usPortal.fetchTargetPrice(ticker)));
    expect(actual).toEqual(tickers.map(({ stock }) => stock.targetPrices.at(-1) ?? null));
  });

  test('gives trailing EPS and BPS', async () => {
    const actual = await Promise.all(
      tickers.map((ticker) => usPortal.fetchPerShareFigures(ticker, DATE)),
    );
    expect(actual.flat()).toEqual(
      tickers.map(({ stock }) => ({
        ...stock.perShareFigures.at(-1),
        publishedDate: DATE,
        splitBasisDate: DATE,
      })),
    );
  });

  test('has no data for an unknown code', async () => {
    expect(await usPortal.fetchTargetPrice({ code: 'NONE', portalCode: 'NONE.O' })).toBeNull();
  });

  test('gives the popularity ranking without ETFs', async () => {
    const codes = market.histories.US.popularity.at(-1)?.codes ?? [];
    expect(await usPortal.fetchPopularCodes()).toEqual(['ZZADR', ...codes]);
  });

  test('gives the latest news', async () => {
    const news = await Promise.all(tickers.slice(0, 2).map((ticker) => usPortal.fetchNews(ticker)));
    expect(news.flat().length).toBeGreaterThan(5);
    expect(market.feeds.news.map((item) => omit(item, ['url']))).toEqual(
      expect.arrayContaining(news.flat().map((item) => omit(item, ['url']))),
    );
  });
});

describe('SEC', () => {
  function listComparableReports(reports: Report[] = []): object[] {
    const recentReports = reports.filter(({ periodEnd }) => periodEnd >= '2023-06-01');
    return sortBy(recentReports, ['periodEnd', 'filedDate']).map((report) => omit(report, ['url']));
  }

  test('gives the CIK of each ticker', async () => {
    expect(await sec.fetchCiks()).toMatchObject(
      Object.fromEntries(tickers.map(({ code, cik }) => [code, cik])),
    );
  });

  test('gives the industry and filings of each company', async () => {
    for (const ticker of tickers) {
      const company = await sec.fetchCompany(ticker, RANGE);
      const filings = market.feeds.filings.filter(({ code }) => code === ticker.code);
      expect(company).toMatchObject({
        ...pick(ticker.stock.security, ['industryId', 'isFinancial']),
        filesQuarterlyReports: true,
        latestReportReceiptNo: ticker.stock.incomeStatements.at(-1)?.receiptNo,
      });
      expect(sortBy(company?.filings ?? [], ['receiptNo'])).toMatchObject(
        sortBy(filings, ['receiptNo']).map((filing) => omit(filing, ['url'])),
      );
    }
  });

  test('gives the statements, with derived fourth quarters', async () => {
    for (const { cik, stock } of tickers) {
      const actual = await sec.fetchStatements(cik, '2023-06-01');
      expect(listComparableReports(actual?.incomeStatements)).toEqual(
        listComparableReports(stock.incomeStatements),
      );
      expect(listComparableReports(actual?.balanceSheets)).toEqual(
        listComparableReports(stock.balanceSheets),
      );
    }
  });

  test('has no data for an unknown CIK', async () => {
    expect(await sec.fetchStatements(1, '2023-06-01')).toBeNull();
  });
});
