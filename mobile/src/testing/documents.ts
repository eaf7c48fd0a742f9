import { getKoreanTime } from '@yukgak/domain/dates';
import type { HomeSnapshot, StockCard } from '@yukgak/domain/documents/home';
import type { DailyScore } from '@yukgak/domain/documents/scores';
import { encodeScreenerRows } from '@yukgak/domain/documents/screener';
import type { Screener, ScreenerRow } from '@yukgak/domain/documents/screener';
import type { Stock, StockDocument } from '@yukgak/domain/documents/stocks';
import type { Region } from '@yukgak/domain/markets';
import { createParts, METHOD_VERSION, POOL_SIZE } from '@yukgak/domain/parts';

/** The date of the built documents, a Monday. Tests run at 09:00 in Seoul on the next day. */
export const SCORE_DATE = '2026-11-30';
export const TEST_TIME = getKoreanTime('2026-12-01', 9);

function buildStock(code = '000001'): Stock {
  return {
    code,
    name: `Company ${code}`,
    nameKo: `회사 ${code}`,
    market: 'KOSPI',
    industryId: 'semiconductors',
    usGroup: null,
  };
}

export function buildStockCard(overrides: Partial<StockCard> = {}): StockCard {
  const { code, total = 80 } = overrides;
  return {
    ...buildStock(code),
    rank: 1,
    total,
    parts: createParts(() => total),
    delta: 2,
    shortSummary: 'Revenue up 20% on the year',
    shortSummaryKo: '매출 전년비 20% 증가',
    ...overrides,
  };
}

export function buildHomeSnapshot(overrides: Partial<HomeSnapshot> = {}): HomeSnapshot {
  return {
    region: 'KR',
    date: SCORE_DATE,
    previousDate: '2026-11-27',
    poolSize: POOL_SIZE,
    cards: [buildStockCard()],
    movers: [],
    marketIndex: {
      date: SCORE_DATE,
      overheat: 34,
      sentiment: 58,
      components: { overheat: {}, sentiment: {} },
      kospiClose: 3000,
    },
    revisionCounts: { up: 30, flat: 50, down: 20 },
    upcomingClosures: [],
    ...overrides,
  };
}

export function buildScreener(rows: ScreenerRow[], region: Region = 'KR'): Screener {
  return { region, date: SCORE_DATE, rows: encodeScreenerRows(rows) };
}

export function buildDailyScore(overrides: Partial<DailyScore> = {}): DailyScore {
  const { total = 80 } = overrides;
  return {
    code: '000001',
    region: 'KR',
    date: SCORE_DATE,
    total,
    parts: createParts(() => total),
    imputedParts: [],
    summary: 'Revenue rose 20% on the year.',
    summaryKo: '매출이 전년보다 20% 늘었어요.',
    shortSummary: 'Revenue up 20% on the year',
    shortSummaryKo: '매출 전년비 20% 증가',
    tags: ['revenueGrowth'],
    rank: 1,
    topPercent: 1,
    close: 50_000,
    methodVersion: METHOD_VERSION,
    isBackfilled: false,
    ...overrides,
  };
}

export function buildStockDocument(overrides: Partial<StockDocument> = {}): StockDocument {
  const stock = buildStock(overrides.code);
  return {
    ...stock,
    date: SCORE_DATE,
    isFinancial: false,
    isInPool: true,
    close: 50_000,
    priceChange: 0.01,
    unscoredReason: null,
    commonShareCode: null,
    riskFlags: [],
    score: buildDailyScore({ code: stock.code }),
    change: null,
    metrics: {},
    keyFigures: {
      marketCap: 1e12,
      earningsYield: 0.1,
      forwardEarningsYield: 0.125,
      bookYield: 0.5,
      returnOnEquity: 0.2,
      debtRatio: 0.8,
      revenueGrowth: 0.2,
      targetPrice: 60_000,
    },
    quarters: [],
    history: [],
    ...overrides,
  };
}
