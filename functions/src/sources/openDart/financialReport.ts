import type { IsoDate } from '@yukgak/domain/dates';
import type { BalanceSheet, Report } from '../marketHistory';

export type FiscalQuarter = 1 | 2 | 3 | 4;

export interface ReportPeriod {
  /** The calendar year in which the reported period ends, whatever the fiscal year is called. */
  year: number;
  /** 2 is the half-year report and 4 the annual report. */
  fiscalQuarter: FiscalQuarter;
}

export interface IncomeAmounts {
  revenue: number | null;
  operatingProfit: number | null;
  netIncome: number | null;
}

export type BalanceAmounts = Omit<BalanceSheet, keyof Report>;

export interface ReportAmounts {
  /** Three months. All null in an annual report. */
  quarter: IncomeAmounts;
  yearToDate: IncomeAmounts;
  balance: BalanceAmounts;
}

/**
 * One version of one periodic report, as filed: consolidated where the company has consolidated
 * statements, otherwise separate. `deriveStatements` turns a company's reports into quarters.
 */
export interface FinancialReport extends Report, ReportAmounts {
  code: string;
  corpCode: string;
  fiscalQuarter: FiscalQuarter;
  /** Null when the report has no income statement. */
  fiscalYearStart: IsoDate | null;
  /** Its first eight digits give `filedDate`; the filing list can date a late filing a day later. */
  receiptNo: string;
  basis: 'consolidated' | 'separate';
}
