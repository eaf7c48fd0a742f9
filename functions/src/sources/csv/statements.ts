import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { BalanceSheet, IncomeStatement, Report } from '../marketHistory';
import { allowEmpty, parseNumber } from './cellParsers';

export const INCOME_COLUMNS = {
  revenue: allowEmpty(parseNumber),
  operating_profit: allowEmpty(parseNumber),
  net_income: allowEmpty(parseNumber),
};

export const BALANCE_SHEET_COLUMNS = {
  total_assets: allowEmpty(parseNumber),
  total_liabilities: allowEmpty(parseNumber),
  total_equity: allowEmpty(parseNumber),
  current_assets: allowEmpty(parseNumber),
  current_liabilities: allowEmpty(parseNumber),
};

const QUARTERLY_FILING_LAG_DAYS = 45;
const ANNUAL_FILING_LAG_DAYS = 90;

/** `2026-09` → `2026-09-30`. */
export function getMonthEnd(month: string): IsoDate {
  const nextMonth = addDays(`${month}-01`, 31).slice(0, 7);
  return addDays(`${nextMonth}-01`, -1);
}

/** `2026Q3` → `2026-09-30`. */
export function getQuarterEnd(quarter: string): IsoDate {
  const monthNumber = String(Number(quarter.slice(-1)) * 3).padStart(2, '0');
  return getMonthEnd(`${quarter.slice(0, 4)}-${monthNumber}`);
}

/** Without a filing date, a statement counts as public from the filing deadline. */
export function createLaggedReport(periodEnd: IsoDate, currency: string): Report {
  const isDecember = periodEnd.slice(5, 7) === '12';
  return {
    periodEnd,
    filedDate: addDays(periodEnd, isDecember ? ANNUAL_FILING_LAG_DAYS : QUARTERLY_FILING_LAG_DAYS),
    receiptNo: null,
    url: null,
    basis: null,
    currency,
  };
}

export function scaleAmount(amount: number | null, unit: number): number | null {
  return amount === null ? null : Math.round(amount * unit);
}

// `report` is spread last: after a leading spread, V8 gives every object a hidden class of its own.

export function createIncomeStatement(
  report: Report,
  row: Record<keyof typeof INCOME_COLUMNS, number | null>,
  unit: number,
): IncomeStatement {
  return {
    revenue: scaleAmount(row.revenue, unit),
    operatingProfit: scaleAmount(row.operating_profit, unit),
    preTaxIncome: null,
    netIncome: scaleAmount(row.net_income, unit),
    ...report,
  };
}

export function createBalanceSheet(
  report: Report,
  row: Record<keyof typeof BALANCE_SHEET_COLUMNS, number | null>,
  unit: number,
): BalanceSheet {
  return {
    totalAssets: scaleAmount(row.total_assets, unit),
    totalLiabilities: scaleAmount(row.total_liabilities, unit),
    totalEquity: scaleAmount(row.total_equity, unit),
    currentAssets: scaleAmount(row.current_assets, unit),
    currentLiabilities: scaleAmount(row.current_liabilities, unit),
    ...report,
  };
}
