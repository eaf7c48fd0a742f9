import { countDaysBetween } from '@yukgak/domain/dates';
import type { SecurityHistory } from '@yukgak/functions/sources/marketHistory';
import { sortBy, uniqBy } from 'es-toolkit';
import { getMonth, type FiscalReport } from './fiscalReports';

/** A quarterly report is due after 45 days and an annual report after 90. */
const ANNUAL_REPORT_MINIMUM_DELAY = 60;

const INCOME_ROWS = [
  ['revenue', '매출액', 'ifrs-full_Revenue'],
  ['operatingProfit', '영업이익', 'dart_OperatingIncomeLoss'],
  ['netIncome', '당기순이익(손실)', 'ifrs-full_ProfitLoss'],
  // The source lists net income twice.
  ['netIncome', '당기순이익(손실)', 'ifrs-full_ProfitLoss'],
] as const;

const BALANCE_ROWS = [
  ['currentAssets', '유동자산', 'ifrs-full_CurrentAssets'],
  ['totalAssets', '자산총계', 'ifrs-full_Assets'],
  ['currentLiabilities', '유동부채', 'ifrs-full_CurrentLiabilities'],
  ['totalLiabilities', '부채총계', 'ifrs-full_Liabilities'],
  ['totalEquity', '자본총계', 'ifrs-full_Equity'],
] as const;

export interface AccountRow {
  section: 'BS' | 'IS';
  name: string;
  id: string;
  amount: number;
  yearToDate: number | null;
}

/** A market history does not state it, so the late filing of the annual report gives it away. */
export function inferFiscalYearEndMonth({ incomeStatements }: SecurityHistory): number {
  const firstVersions = uniqBy(
    sortBy(incomeStatements, ['filedDate']),
    ({ periodEnd }) => periodEnd,
  );
  const annualReport = firstVersions.find(
    ({ periodEnd, filedDate }) =>
      countDaysBetween(periodEnd, filedDate) > ANNUAL_REPORT_MINIMUM_DELAY,
  );
  return annualReport === undefined ? 12 : getMonth(annualReport.periodEnd);
}

export function listAccountRows(report: FiscalReport): AccountRow[] {
  const isAnnual = report.fiscalQuarter === 4;
  const balanceRows = BALANCE_ROWS.flatMap(([account, name, id]): AccountRow[] => {
    const amount = report.balanceSheet?.[account] ?? null;
    return amount === null ? [] : [{ section: 'BS', name, id, amount, yearToDate: null }];
  });
  const incomeRows = INCOME_ROWS.flatMap(([account, name, id]): AccountRow[] => {
    const amount = isAnnual ? report.yearToDate[account] : report.statement[account];
    const yearToDate = isAnnual ? null : report.yearToDate[account];
    return amount === null ? [] : [{ section: 'IS', name, id, amount, yearToDate }];
  });
  return [...balanceRows, ...incomeRows];
}
