import { listTradingDays } from '@yukgak/domain/calendar';
import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import { range } from 'es-toolkit';
import type {
  BalanceSheet,
  DailyPrice,
  EstimateSnapshot,
  IncomeStatement,
  MarketHistory,
  PerShareFigures,
  Report,
  Security,
  SecurityHistory,
} from '../../sources/marketHistory';
import { hasCurrentScore, type ScoredDay, type ScoredStock } from '../scoredDay';
import type { DailyScore } from '@yukgak/domain/documents/scores';

export const DATE = '2026-11-30';
export const PREVIOUS_DATE = '2026-11-27';
export const FOUR_WEEKS_AGO = '2026-11-02';
const MARKET_CAP = 10_000;
const SESSIONS = listTradingDays('KR', { startDate: '2026-01-02', endDate: '2027-04-30' });

/** `closes` is oldest first and ends on `endDate`. No day is a split. */
export function buildPrices(
  closes: number[],
  { endDate = DATE, marketCap = MARKET_CAP } = {},
): DailyPrice[] {
  const dates = SESSIONS.filter((date) => date <= endDate).slice(-closes.length);
  return closes.map((close, index) => ({
    date: dates[index] ?? endDate,
    close,
    basePrice: closes[index - 1] ?? close,
    volume: 1000,
    tradingValue: 1000 * close,
    marketCap,
  }));
}

export function repeatClose(close: number, sessionCount = 30): number[] {
  return range(sessionCount).map(() => close);
}

export function changeLastPrice(prices: DailyPrice[], changes: Partial<DailyPrice>): DailyPrice[] {
  return prices.map((price, index) =>
    index === prices.length - 1 ? { ...price, ...changes } : price,
  );
}

/** Index 0 ends on 2026-09-30, and each further index a quarter earlier. */
function getPeriodEnd(quarterIndex: number): IsoDate {
  return new Date(Date.UTC(2026, 9 - 3 * quarterIndex, 0)).toISOString().slice(0, 10);
}

function buildReport(quarterIndex: number): Report {
  const periodEnd = getPeriodEnd(quarterIndex);
  const filedDate = addDays(periodEnd, 45);
  return {
    periodEnd,
    filedDate,
    receiptNo: `R${periodEnd}`,
    url: null,
    basis: 'consolidated',
    currency: 'KRW',
  };
}

/** Each list is newest first. Net income defaults to operating profit, and revenue to 1,000. */
export function buildIncome(
  amounts: { operatingProfit: (number | null)[]; revenue?: number[]; netIncome?: number[] },
  changes: Partial<IncomeStatement> = {},
): IncomeStatement[] {
  return amounts.operatingProfit.map((operatingProfit, quarterIndex) => ({
    operatingProfit,
    revenue: amounts.revenue?.[quarterIndex] ?? 1000,
    netIncome: amounts.netIncome?.[quarterIndex] ?? operatingProfit,
    preTaxIncome: null,
    ...buildReport(quarterIndex),
    ...changes,
  }));
}

export function buildBalanceSheet(changes: Partial<BalanceSheet> = {}): BalanceSheet {
  return {
    totalAssets: 10_000,
    totalLiabilities: 6000,
    totalEquity: 4000,
    currentAssets: 3000,
    currentLiabilities: 2000,
    ...buildReport(0),
    ...changes,
  };
}

/** `epsValues` is newest first. */
export function buildPerShareFigures(
  epsValues: number[],
  changes: Partial<PerShareFigures> = {},
): PerShareFigures[] {
  return epsValues.map((eps, quarterIndex) => {
    const { periodEnd, filedDate } = buildReport(quarterIndex);
    return {
      periodEnd,
      publishedDate: filedDate,
      splitBasisDate: filedDate,
      eps,
      trailingEps: null,
      bps: 500,
      ...changes,
    };
  });
}

/** The same amount for operating profit and net income, by fiscal year end. */
export function buildEstimates(date: IsoDate, profits: Record<IsoDate, number>): EstimateSnapshot {
  const fiscalYears = Object.entries(profits).map(([fiscalYearEnd, profit]) => ({
    fiscalYearEnd,
    operatingProfit: profit,
    netIncome: profit,
  }));
  return { date, fiscalYears };
}

/** Estimates of fiscal 2026 four weeks before `DATE` and on it. */
export function buildRevisedEstimates(earlier: number, later: number): EstimateSnapshot[] {
  return [
    buildEstimates(FOUR_WEEKS_AGO, { '2026-12-31': earlier }),
    buildEstimates(DATE, { '2026-12-31': later }),
  ];
}

export type StockChanges = Partial<Omit<SecurityHistory, 'security'> & Security>;

/** A stock with a steady price of 1,000, eight profitable quarters and no analyst coverage. */
export function buildStock(code: string, changes: StockChanges = {}): SecurityHistory {
  const {
    prices = buildPrices(repeatClose(1000)),
    incomeStatements = buildIncome({ operatingProfit: [100, 100, 100, 100, 100, 90, 110, 95] }),
    balanceSheets = [buildBalanceSheet()],
    perShareFigures = buildPerShareFigures([10, 10, 10, 10]),
    estimates = [],
    targetPrices = [],
    announcements = [],
    ...securityChanges
  } = changes;
  const security: Security = {
    code,
    name: `Company ${code}`,
    nameKo: `회사 ${code}`,
    market: 'KOSPI',
    industryId: 'software',
    isFinancial: false,
    kind: 'commonShare',
    commonShareCode: null,
    exchangeFlag: null,
    delistedDate: null,
    ...securityChanges,
  };
  return {
    security,
    prices,
    incomeStatements,
    balanceSheets,
    perShareFigures,
    estimates,
    targetPrices,
    announcements,
  };
}

/** Codes run from P000. */
export function buildPeers(
  stockCount: number,
  getChanges: (index: number) => StockChanges = () => ({}),
): SecurityHistory[] {
  return range(stockCount).map((index) =>
    buildStock(`P${String(index).padStart(3, '0')}`, getChanges(index)),
  );
}

export function buildMarket(securities: SecurityHistory[], region: Region = 'KR'): MarketHistory {
  return { region, securities, indicators: null, popularity: [] };
}

export function getStock(day: ScoredDay, code: string): ScoredStock {
  const stock = day.stocks.find((entry) => entry.code === code);
  if (!stock) throw new Error(`Expected ${code} among the stocks of ${day.date}.`);
  return stock;
}

export function getScore(day: ScoredDay, code: string): DailyScore {
  const stock = getStock(day, code);
  if (!hasCurrentScore(stock))
    throw new Error(`Expected a score for ${code}, but it is ${stock.unscoredReason}.`);
  return stock.score;
}
