import type { QuarterResult } from '@yukgak/domain/documents/stocks';
import type {
  BalanceSheet,
  EarningsAnnouncement,
  IncomeStatement,
  Report,
  SecurityHistory,
} from '../../sources/marketHistory';
import { requirePositive } from '../numbers';
import { countQuartersBetween, findPreferred, indexByQuarter, sumFourQuarters } from './quarters';
import type { ScoringDates } from './scoringDates';

/** Eight year-on-year changes need twelve quarters. */
const QUARTER_COUNT = 12;

export type ProfitMeasure = QuarterResult['profitMeasure'];

export interface Statements {
  /** Newest first, all on one basis and in one currency. Empty without a recent statement. */
  quarters: (IncomeStatement | undefined)[];
  profitMeasure: ProfitMeasure;
  balanceSheet: BalanceSheet | undefined;
  /** The newest balance sheet on the basis and in the currency of `quarters`. */
  comparableBalanceSheet: BalanceSheet | undefined;
  /** The first announcement of the newest quarter, if analysts had estimated it. */
  announcement: EarningsAnnouncement | undefined;
}

function getBasisPriority({ basis }: Report): number {
  if (basis === null) return 0;
  return basis === 'consolidated' ? 2 : 1;
}

function isPreferredReport(report: Report, other: Report): boolean {
  if (report.periodEnd !== other.periodEnd) return report.periodEnd > other.periodEnd;
  if (report.basis !== other.basis) return getBasisPriority(report) > getBasisPriority(other);
  if (report.filedDate !== other.filedDate) return report.filedDate > other.filedDate;
  return (report.receiptNo ?? '') > (other.receiptNo ?? '');
}

/** A source that does not name the basis is taken to agree with the other report. */
function isComparable(report: Report, other: Report): boolean {
  const hasSameBasis =
    report.basis === other.basis || report.basis === null || other.basis === null;
  return hasSameBasis && report.currency === other.currency;
}

function findNewestReport<TReport extends Report>(
  reports: TReport[],
  dates: ScoringDates,
): TReport | undefined {
  let newest: TReport | undefined;
  for (const report of reports.toReversed()) {
    if (report.periodEnd < (newest?.periodEnd ?? dates.oldestPeriodEnd)) continue;
    if (report.filedDate <= dates.date && (!newest || isPreferredReport(report, newest)))
      newest = report;
  }
  return newest;
}

function listQuarters(statements: IncomeStatement[], dates: ScoringDates): Statements['quarters'] {
  const newest = findNewestReport(statements, dates);
  if (!newest) return [];
  const comparableStatements = statements.filter(
    ({ filedDate, basis, currency }) =>
      filedDate <= dates.date && basis === newest.basis && currency === newest.currency,
  );
  return indexByQuarter(comparableStatements, newest.periodEnd, QUARTER_COUNT, isPreferredReport);
}

function selectProfitMeasure(
  newest: IncomeStatement | undefined,
  isFinancial: boolean,
): ProfitMeasure {
  if (!newest || newest.operatingProfit !== null) return 'operatingProfit';
  if (isFinancial) return 'netIncome';
  return newest.preTaxIncome === null ? 'operatingProfit' : 'preTaxIncome';
}

function findAnnouncement(
  announcements: EarningsAnnouncement[],
  newestStatement: IncomeStatement | undefined,
  dates: ScoringDates,
): EarningsAnnouncement | undefined {
  const announcement = findPreferred(
    announcements.filter(({ announcedDate }) => announcedDate <= dates.date),
    (entry, other) =>
      entry.periodEnd === other.periodEnd
        ? entry.announcedDate < other.announcedDate
        : entry.periodEnd > other.periodEnd,
  );
  if (!announcement || announcement.announcedDate < dates.oldestAnnouncedDate) return undefined;
  const isSuperseded =
    newestStatement && countQuartersBetween(announcement.periodEnd, newestStatement.periodEnd) > 0;
  return isSuperseded ? undefined : announcement;
}

export function selectStatements(history: SecurityHistory, dates: ScoringDates): Statements {
  const quarters = listQuarters(history.incomeStatements, dates);
  const [newest] = quarters;
  const balanceSheet = findNewestReport(history.balanceSheets, dates);
  const comparableBalanceSheet =
    newest && balanceSheet && !isComparable(balanceSheet, newest)
      ? findNewestReport(
          history.balanceSheets.filter((sheet) => isComparable(sheet, newest)),
          dates,
        )
      : balanceSheet;
  return {
    quarters,
    profitMeasure: selectProfitMeasure(newest, history.security.isFinancial),
    balanceSheet,
    comparableBalanceSheet,
    announcement: findAnnouncement(history.announcements, newest, dates),
  };
}

export function getProfit({ quarters, profitMeasure }: Statements, quarterIndex: number): number {
  return quarters[quarterIndex]?.[profitMeasure] ?? NaN;
}

/** The change from the same quarter a year earlier. */
export function getProfitChange(statements: Statements, quarterIndex: number): number {
  return getProfit(statements, quarterIndex) - getProfit(statements, quarterIndex + 4);
}

/** The growth from the same quarter a year earlier, as a ratio. Both revenues must be positive. */
export function getRevenueGrowth({ quarters }: Statements, quarterIndex: number): number {
  const revenue = requirePositive(quarters[quarterIndex]?.revenue ?? NaN);
  return revenue / requirePositive(quarters[quarterIndex + 4]?.revenue ?? NaN) - 1;
}

export function getTrailingNetIncome({ quarters }: Statements): number {
  return sumFourQuarters((quarterIndex) => quarters[quarterIndex]?.netIncome ?? NaN);
}

export function getReturnOnEquity(statements: Statements): number {
  const equity = statements.comparableBalanceSheet?.totalEquity ?? NaN;
  return getTrailingNetIncome(statements) / requirePositive(equity);
}

export function getDebtRatio({ balanceSheet }: Statements): number {
  const equity = balanceSheet?.totalEquity ?? NaN;
  return (balanceSheet?.totalLiabilities ?? NaN) / requirePositive(equity);
}

const RECENT_QUARTER_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];
const MINIMUM_SAMPLE_SIZE = 4;

/** The known values of the last eight quarters; empty when fewer than four are known. */
export function sampleRecentQuarters(
  statements: Statements,
  getValue: (statements: Statements, quarterIndex: number) => number,
): number[] {
  const values = RECENT_QUARTER_INDEXES.map((index) => getValue(statements, index)).filter(
    Number.isFinite,
  );
  return values.length >= MINIMUM_SAMPLE_SIZE ? values : [];
}
