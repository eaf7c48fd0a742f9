import { getNextTradingDay } from '@yukgak/domain/calendar';
import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import type { Company } from './company';
import { createRandom, getItem, type Random } from './random';
import type { Timeline } from './timeline';

const PAST_YEAR_COUNT = 4;
/** Estimates are drawn around the results of quarters that have not ended yet. */
const FUTURE_YEAR_COUNT = 3;
export const NET_INCOME_RATIO = 0.78;

/** One fiscal quarter, unrounded and in the trading currency. */
export interface Quarter {
  periodEnd: IsoDate;
  /** 1 to 4. */
  fiscalQuarter: number;
  announcedDate: IsoDate;
  filedDate: IsoDate;
  revenue: number;
  operatingProfit: number;
  netIncome: number;
  totalAssets: number;
  totalEquity: number;
  currentRatio: number;
  /** The operating profit's distance from the analysts' estimate, as a fraction of its size. */
  surprise: number;
}

const tradingDayCache = new Map<string, IsoDate>();

/** The first trading day at least `dayCount` days after `date`. */
function addDaysToTradingDay(region: Region, date: IsoDate, dayCount: number): IsoDate {
  const key = `${region}/${date}/${dayCount}`;
  const tradingDay =
    tradingDayCache.get(key) ?? getNextTradingDay(region, addDays(date, dayCount - 1));
  tradingDayCache.set(key, tradingDay);
  return tradingDay;
}

/** Most Korean companies file on the deadline: 45 days after a quarter and 90 after a year. */
function drawFilingDelay(random: Random, region: Region, isYearEnd: boolean): number {
  if (region === 'US') return random.drawInteger(24, isYearEnd ? 58 : 40);
  if (isYearEnd) return random.drawInteger(70, 88);
  return random.drawBoolean(0.8) ? 45 : random.drawInteger(38, 44);
}

export function createQuarters({ seed, region, endDate }: Timeline, company: Company): Quarter[] {
  if (company.security.kind !== 'commonShare') return [];
  const random = createRandom(seed, company.security.code, 'quarters');
  const firstYear = Number(endDate.slice(0, 4)) - PAST_YEAR_COUNT - 1;
  const earningsYield = Math.exp(random.drawNormal(region === 'KR' ? -2.7 : -3.2, 0.4));
  const currentRevenue =
    (company.initialMarketCap * earningsYield) /
    (4 * NET_INCOME_RATIO * Math.max(0.06, company.operatingMargin));
  const assetsPerRevenue = company.security.isFinancial
    ? random.drawUniform(40, 60)
    : random.drawUniform(3.5, 7);
  const meanCurrentRatio = 0.5 + 2.6 * Math.abs(company.equityRatio) * random.drawUniform(0.6, 1.4);
  const trend = random.drawNormal(0.015, 0.018);
  const seasonality = [1, 2, 3, 4].map(() => random.drawNormal(0, 0.03));
  let cycle = 0;

  return Array.from({ length: 4 * (PAST_YEAR_COUNT + FUTURE_YEAR_COUNT) }, (_, index): Quarter => {
    const fiscalQuarter = (index % 4) + 1;
    // Day 0 of a month is the last day of the month before.
    const periodEnd = new Date(Date.UTC(firstYear, company.fiscalYearEndMonth + 3 * (index + 1), 0))
      .toISOString()
      .slice(0, 10);
    const filingDelay = drawFilingDelay(random, region, fiscalQuarter === 4);
    const announcementDelay = Math.min(filingDelay, random.drawInteger(7, 48));
    cycle = 0.8 * cycle + random.drawNormal(0, 0.055);
    const trendRevenue = currentRevenue * Math.exp(trend * (index - 4 * PAST_YEAR_COUNT));
    const revenue = trendRevenue * Math.exp(cycle + getItem(seasonality, index % 4));
    const margin = company.operatingMargin + 0.18 * cycle + random.drawNormal(0, 0.012);
    const totalAssets = trendRevenue * assetsPerRevenue * random.drawUniform(0.98, 1.02);
    return {
      periodEnd,
      fiscalQuarter,
      announcedDate: addDaysToTradingDay(region, periodEnd, announcementDelay),
      filedDate: addDaysToTradingDay(region, periodEnd, filingDelay),
      revenue,
      operatingProfit: revenue * margin,
      netIncome: revenue * (margin * NET_INCOME_RATIO + random.drawNormal(0, 0.006)),
      totalAssets,
      totalEquity: totalAssets * company.equityRatio * random.drawUniform(0.97, 1.03),
      currentRatio: meanCurrentRatio * random.drawUniform(0.92, 1.08),
      surprise: random.drawNormal(0.005, 0.11),
    };
  });
}
