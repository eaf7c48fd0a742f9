import { addDays, type DateRange, type IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import type { SecurityHistory } from '@yukgak/functions/sources/marketHistory';
import type { FeedSource, MarketSource } from '@yukgak/functions/sources/marketSource';
import type { Company } from './company';
import { createAnnouncements, createConsensus } from './consensus';
import { createFilings } from './filings';
import { createMarketFlow, createStockFlow } from './flows';
import { createIndicators, createPopularity } from './indicators';
import { createKoreanCompanies } from './koreanCompanies';
import { createNews } from './news';
import { createPrices } from './prices';
import { createQuarters } from './quarters';
import {
  createBalanceSheet,
  createIncomeStatement,
  createPerShareFigures,
  listFiledVersions,
} from './statements';
import { createTimeline, type Timeline } from './timeline';
import { createUsCompanies } from './usCompanies';

/** Calendar days before a range that cover what scoring reads: 120 closes and 94 days of estimates. */
const PRICE_LOOKBACK_DAY_COUNT = 200;
const CONSENSUS_LOOKBACK_DAY_COUNT = 100;

export interface SampleMarketOptions {
  seed: number;
  /** The last date with facts. Splits, halts and listings are dated relative to it. */
  endDate: IsoDate;
  /** At least 30 for every kind of security to occur. */
  koreanStockCount?: number;
  usStockCount?: number;
}

function filterByDate<TFact extends { date: IsoDate }>(
  facts: TFact[],
  { startDate, endDate }: DateRange,
  lookbackDayCount = 0,
): TFact[] {
  const firstDate = addDays(startDate, -lookbackDayCount);
  return facts.filter(({ date }) => date >= firstDate && date <= endDate);
}

function createSecurityHistory(
  timeline: Timeline,
  company: Company,
  range: DateRange,
): SecurityHistory {
  const prices = createPrices(timeline, company);
  const quarters = createQuarters(timeline, company);
  const versions = listFiledVersions(company, quarters, timeline.endDate);
  const { estimates, targetPrices } = createConsensus(timeline, company, quarters, prices);
  return {
    security: company.security,
    prices: filterByDate(prices, range, PRICE_LOOKBACK_DAY_COUNT),
    incomeStatements: versions.map((version) => createIncomeStatement(company, version)),
    balanceSheets: versions.map((version) => createBalanceSheet(company, version)),
    perShareFigures: createPerShareFigures(company, versions),
    estimates: filterByDate(estimates, range, CONSENSUS_LOOKBACK_DAY_COUNT),
    targetPrices: filterByDate(targetPrices, range, CONSENSUS_LOOKBACK_DAY_COUNT),
    announcements: createAnnouncements(timeline, company, quarters),
  };
}

/** A market of fictional companies. The same options give the same facts, whatever range is read. */
export function createSampleSource({
  seed,
  endDate,
  koreanStockCount = 2_700,
  usStockCount = 520,
}: SampleMarketOptions): MarketSource & FeedSource {
  const timelines = {
    KR: createTimeline(seed, 'KR', endDate),
    US: createTimeline(seed, 'US', endDate),
  };
  const companies = {
    KR: createKoreanCompanies(timelines.KR, koreanStockCount),
    US: createUsCompanies(timelines.US, usStockCount),
  };
  const listDatesInRange = (region: Region, range: DateRange): IsoDate[] =>
    filterByDate(timelines[region].sessions, range).map(({ date }) => date);

  return {
    async listTradingDates(region) {
      return timelines[region].sessions.map(({ date }) => date);
    },
    async loadMarketHistory(region, range) {
      const timeline = timelines[region];
      return {
        region,
        securities: companies[region].map((company) =>
          createSecurityHistory(timeline, company, range),
        ),
        indicators: region === 'KR' ? createIndicators(timeline) : null,
        popularity: region === 'US' ? createPopularity(timeline, companies.US) : [],
      };
    },
    async loadFilings(region, range) {
      const dates = listDatesInRange(region, range);
      return companies[region].flatMap((company) =>
        createFilings(timelines[region], company, dates),
      );
    },
    async loadNews(region, range) {
      const dates = listDatesInRange(region, range);
      return companies[region].flatMap((company) => createNews(seed, company, dates));
    },
    async loadInvestorFlows(range) {
      const marketFlows = filterByDate(timelines.KR.indexSessions, range).map((session) =>
        createMarketFlow(seed, session),
      );
      const stockFlows = companies.KR.flatMap((company) =>
        filterByDate(createPrices(timelines.KR, company), range).map((price) =>
          createStockFlow(seed, company.security.code, price),
        ),
      );
      return [...marketFlows, ...stockFlows];
    },
  };
}
