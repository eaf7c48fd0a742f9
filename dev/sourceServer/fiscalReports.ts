import type { IsoDate } from '@yukgak/domain/dates';
import type {
  BalanceSheet,
  IncomeStatement,
  SecurityHistory,
} from '@yukgak/functions/sources/marketHistory';
import { mapValues, pick, sortBy } from 'es-toolkit';

const INCOME_ACCOUNTS = ['revenue', 'operatingProfit', 'preTaxIncome', 'netIncome'] as const;
export type IncomeAccount = (typeof INCOME_ACCOUNTS)[number];

/** A quarter as a filings system shows it: placed in its fiscal year, with running totals. */
export interface FiscalReport {
  statement: IncomeStatement;
  balanceSheet: BalanceSheet | undefined;
  fiscalQuarter: number;
  quarterStart: IsoDate;
  fiscalYearStart: IsoDate;
  yearToDate: Record<IncomeAccount, number | null>;
}

export function getMonth(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

function getPeriodStart(periodEnd: IsoDate, monthCount: number): IsoDate {
  const time = Date.UTC(Number(periodEnd.slice(0, 4)), getMonth(periodEnd) - monthCount, 1);
  return new Date(time).toISOString().slice(0, 10);
}

/** In filing order. Each running total continues that of the preceding report as it then stood. */
export function listFiscalReports(
  stock: SecurityHistory,
  fiscalYearEndMonth: number,
): FiscalReport[] {
  const reports: FiscalReport[] = [];
  for (const statement of sortBy(stock.incomeStatements, ['filedDate', 'periodEnd'])) {
    const fiscalQuarter = ((getMonth(statement.periodEnd) - fiscalYearEndMonth + 12) % 12) / 3 || 4;
    const fiscalYearStart = getPeriodStart(statement.periodEnd, 3 * fiscalQuarter);
    const preceding = reports.findLast(
      (report) =>
        report.fiscalYearStart === fiscalYearStart && report.fiscalQuarter === fiscalQuarter - 1,
    );
    reports.push({
      statement,
      balanceSheet: stock.balanceSheets.find((sheet) => sheet.receiptNo === statement.receiptNo),
      fiscalQuarter,
      quarterStart: getPeriodStart(statement.periodEnd, 3),
      fiscalYearStart,
      yearToDate: mapValues(pick(statement, INCOME_ACCOUNTS), (amount, account) => {
        const earlierTotal = fiscalQuarter === 1 ? 0 : (preceding?.yearToDate[account] ?? null);
        return amount === null || earlierTotal === null ? null : earlierTotal + amount;
      }),
    });
  }
  return reports;
}
