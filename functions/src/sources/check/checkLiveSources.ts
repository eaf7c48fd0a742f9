import { getPreviousTradingDay } from '@yukgak/domain/calendar';
import { addDays, getKoreanDate, type IsoDate } from '@yukgak/domain/dates';
import { once } from 'es-toolkit';
import { US_EXCHANGES, type Providers, type UsStock } from '../providers';
import { runCheck, type Check, type CheckResult } from './checkResult';
import {
  clearAmounts,
  requireKnownGroups,
  summarizeReports,
  summarizeStatements,
} from './summaries';

export interface ProbeStocks {
  /** Every endpoint has data for this company, which has a December year end, and for `us`. */
  korean: { code: string; nameKo: string; corpCode: string; groupNumber: number };
  us: UsStock & { cik: number };
  /** A Korean company without analyst coverage, whose replies may hold no data but must parse. */
  uncoveredCode: string;
}

const RANGE_DAY_COUNT = 30;
const FLOW_DAY_COUNT = 5;
const NO_CLOSING_PRICE = 'no closed session; run again between 06:00 and 16:00 in Seoul';

function listKoreanChecks(
  { exchange, filings, portal, consensus, centralBank }: Providers,
  stock: ProbeStocks['korean'],
  date: IsoDate,
): Record<string, Check> {
  const { code } = stock;
  const range = { startDate: addDays(date, -RANGE_DAY_COUNT), endDate: date };
  const year = Number(date.slice(0, 4));
  const fetchReports = once(() =>
    filings.fetchReports([stock.corpCode], { year: year - 1, fiscalQuarter: 2 }),
  );
  return {
    'KRX KOSPI listings': () => exchange.fetchListings('KOSPI', date),
    'KRX KOSDAQ listings': () => exchange.fetchListings('KOSDAQ', date),
    'KRX KOSPI prices': () => exchange.fetchPrices('KOSPI', date),
    'KRX KOSDAQ prices': () => exchange.fetchPrices('KOSDAQ', date),
    'KRX KOSPI index': () => exchange.fetchKospiQuote(date),
    'OpenDART corp codes': async () => Object.entries(await filings.fetchCorpCodes()),
    'OpenDART filings': () => filings.fetchFilings('KOSPI', { startDate: date, endDate: date }),
    'OpenDART summary accounts': async () => summarizeReports(await fetchReports()),
    'OpenDART full statements': async () => {
      const reports = (await fetchReports()).map(clearAmounts);
      return summarizeReports(await Promise.all(reports.map(filings.fetchMissingAmounts)));
    },
    'Naver industry groups': async () => requireKnownGroups(await portal.fetchIndustryGroups()),
    'Naver industry members': () => portal.fetchIndustryMembers(stock.groupNumber),
    'Naver target price': () => portal.fetchTargetPrice(code),
    'Naver per-share figures': () => portal.fetchPerShareFigures(code, date),
    'Naver market flow': () => portal.fetchMarketFlows(date, FLOW_DAY_COUNT),
    'Naver stock flow': () => portal.fetchStockFlows(code, FLOW_DAY_COUNT),
    'Naver news': () => portal.fetchNews(stock),
    'WiseReport estimates': () => consensus.fetchEstimates(code),
    'WiseReport earlier estimates': () => consensus.fetchEarlierEstimates(code, [`${year}-12-31`]),
    'WiseReport operating profit surprises': () =>
      consensus.fetchAnnouncements(code, 'operatingProfit'),
    'WiseReport net income surprises': () => consensus.fetchAnnouncements(code, 'netIncome'),
    'ECOS credit spread': () => centralBank.fetchCreditSpreads(range),
    'ECOS exchange rate': () => centralBank.fetchExchangeRates(range),
    'ECOS news sentiment': () => centralBank.fetchNewsSentiment(range),
  };
}

function listUncoveredChecks(
  { portal, consensus }: Providers,
  code: string,
): Record<string, Check> {
  return {
    'Naver target price, without coverage': async () => ({
      targetPrice: await portal.fetchTargetPrice(code),
    }),
    'WiseReport surprises, without coverage': async () => ({
      announcements: await consensus.fetchAnnouncements(code, 'operatingProfit'),
    }),
  };
}

function listUsChecks(
  { usPortal, sec }: Providers,
  stock: ProbeStocks['us'],
  date: IsoDate,
): Record<string, Check> {
  const range = { startDate: addDays(date, -RANGE_DAY_COUNT), endDate: date };
  const listingChecks = US_EXCHANGES.map((exchange): [string, Check] => [
    `Naver ${exchange} listings`,
    () => usPortal.fetchLargestListings(exchange, 100),
  ]);
  return {
    ...Object.fromEntries(listingChecks),
    'Naver US code search': () => usPortal.fetchPortalCode(stock.code),
    'Naver US closing prices': async () =>
      (await usPortal.fetchClosingPrices([stock]))[0] ?? NO_CLOSING_PRICE,
    'Naver US price history': () => usPortal.fetchPriceHistory(stock, range),
    'Naver US target price': () => usPortal.fetchTargetPrice(stock),
    'Naver US per-share figures': () => usPortal.fetchPerShareFigures(stock, date),
    'Naver US popularity': () => usPortal.fetchPopularCodes(),
    'Naver US news': () => usPortal.fetchNews(stock),
    'SEC tickers': async () => Object.entries(await sec.fetchCiks()),
    'SEC submissions': () => sec.fetchCompany(stock, range),
    'SEC company facts': async () =>
      summarizeStatements(await sec.fetchStatements(stock.cik, addDays(date, -365))),
  };
}

/** Calls every endpoint once, for a date that all sources have released at `time`. */
export async function checkLiveSources(
  providers: Providers,
  stocks: ProbeStocks,
  time: number,
): Promise<CheckResult[]> {
  const date = getPreviousTradingDay('KR', getPreviousTradingDay('KR', getKoreanDate(time)));
  const checks = {
    ...listKoreanChecks(providers, stocks.korean, date),
    ...listUncoveredChecks(providers, stocks.uncoveredCode),
    ...listUsChecks(providers, stocks.us, date),
  };
  const results: CheckResult[] = [];
  // In sequence, because a refusal cancels the host's pending requests and KRX approves each path.
  for (const [name, check] of Object.entries(checks)) {
    const result = await runCheck(name, check);
    results.push(result.message === NO_CLOSING_PRICE ? { ...result, status: 'skipped' } : result);
  }
  return results;
}
