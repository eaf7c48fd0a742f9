import { addDays, type DateRange, type IsoDate } from '@yukgak/domain/dates';
import type { SecurityHistory } from '../../sources/marketHistory';
import type { FinancialReport } from '../../sources/openDart/financialReport';
import type { SecCompany } from '../../sources/providers';
import type { InputStore } from './inputStore';

/** The calendar days before a date whose stored inputs still matter to its scores. */
export const LOOKBACK_DAY_COUNTS = {
  prices: 200,
  earlierEstimates: 100,
  estimates: 100,
  targetPrices: 100,
  announcements: 200,
  perShareFigures: 550,
  statements: 1_460,
};

export type StockInputName = keyof typeof LOOKBACK_DAY_COUNTS;
export const STOCK_INPUT_NAMES = Object.keys(LOOKBACK_DAY_COUNTS) as StockInputName[];

export interface StockFacts extends Omit<SecurityHistory, 'security'> {
  /** Korea: statements are derived from these on loading. */
  reports: FinancialReport[];
  /** US: one entry for each change. */
  profiles: Omit<SecCompany, 'filings' | 'latestReportReceiptNo'>[];
}

/** A code is present once its source has answered, even if the answer held nothing new. */
export type FactsByCode = Record<string, Partial<StockFacts>>;

/** What one step learned on one date. */
export interface StockInput {
  facts: FactsByCode;
  /** Due, but not answered. They stay due on the following days. */
  pendingCodes: string[];
}

export interface StoredFacts extends StockFacts {
  answeredDate: IsoDate | null;
  isPending: boolean;
}

/** Never fails: a stock of which nothing is stored has empty series. */
export type FactLookup = (code: string) => StoredFacts;

function createEmptyFacts(): StoredFacts {
  return {
    prices: [],
    incomeStatements: [],
    balanceSheets: [],
    perShareFigures: [],
    estimates: [],
    targetPrices: [],
    announcements: [],
    reports: [],
    profiles: [],
    answeredDate: null,
    isPending: false,
  };
}

function appendFacts(stored: StockFacts, facts: Partial<StockFacts>): void {
  for (const [seriesName, values] of Object.entries(facts)) {
    const series: unknown[] = stored[seriesName as keyof StockFacts];
    series.push(...values);
  }
}

/** Each stock's facts that matter within `range`, in the order in which they were stored. */
export async function loadStockFacts(
  inputs: InputStore,
  names: StockInputName[],
  { startDate, endDate }: DateRange,
): Promise<FactLookup> {
  const factsByCode = new Map<string, StoredFacts>();
  function getFacts(code: string): StoredFacts {
    const facts = factsByCode.get(code) ?? createEmptyFacts();
    factsByCode.set(code, facts);
    return facts;
  }

  for (const name of names) {
    const range = { startDate: addDays(startDate, -LOOKBACK_DAY_COUNTS[name]), endDate };
    for (const { date, value } of await inputs.readRange(name, range)) {
      for (const [code, facts] of Object.entries(value.facts)) {
        const stored = getFacts(code);
        appendFacts(stored, facts);
        stored.answeredDate = date;
        stored.isPending = false;
      }
      for (const code of value.pendingCodes) getFacts(code).isPending = true;
    }
  }
  return getFacts;
}
