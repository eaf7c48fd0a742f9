import type { IsoDate } from '@yukgak/domain/dates';
import { greatest, groups, median } from 'd3-array';
import { memoize } from 'es-toolkit';
import { buildDartViewerUrl } from '../../filings/dartViewerUrl';
import type {
  BalanceSheet,
  EarningsAnnouncement,
  EstimateSnapshot,
  IncomeStatement,
  Report,
  SecurityHistory,
} from '../marketHistory';
import { sortByDate } from './datedSeries';
import {
  KOREAN_AMOUNT_UNIT,
  type KOREAN_CONSENSUS,
  type KOREAN_EARNINGS,
  type KOREAN_FINANCIALS,
  type KOREAN_REPORT_DATES,
} from './koreanTables';
import type { CsvRow } from './parseCsvTable';
import {
  createBalanceSheet,
  createIncomeStatement,
  createLaggedReport,
  getMonthEnd,
  getQuarterEnd,
  scaleAmount,
} from './statements';

/** The rows of one company. */
interface CompanyRows {
  earnings: CsvRow<typeof KOREAN_EARNINGS>[];
  financials: CsvRow<typeof KOREAN_FINANCIALS>[];
  reportDates: CsvRow<typeof KOREAN_REPORT_DATES>[];
  consensus: CsvRow<typeof KOREAN_CONSENSUS>[];
}

/** Far below the KRW per USD rate, and far above any difference between two reports of a revenue. */
const USD_SCALE_RATIO = 100;
const USD_REPORTER_QUARTER_COUNT = 2;

const getCachedMonthEnd = memoize(getMonthEnd);
const getCachedQuarterEnd = memoize(getQuarterEnd);

function findReportDates(
  rows: CompanyRows,
  periodEnd: IsoDate,
): CompanyRows['reportDates'][number] | undefined {
  return rows.reportDates.find((row) => periodEnd.startsWith(row.period_end));
}

function createReport(rows: CompanyRows, periodEnd: IsoDate): Report {
  const report = createLaggedReport(periodEnd, 'KRW');
  const dates = findReportDates(rows, periodEnd);
  if (!dates) return report;
  const { filed_date: filedDate, receipt_no: receiptNo } = dates;
  return { ...report, filedDate, receiptNo, url: receiptNo && buildDartViewerUrl(receiptNo) };
}

function isUsdScale(revenue: number | null, krwRevenue: number | null | undefined): boolean {
  return !!revenue && !!krwRevenue && krwRevenue / revenue > USD_SCALE_RATIO;
}

/** No column marks a company that reports in USD, but its two files disagree by the exchange rate. */
function isUsdReporter({ financials, earnings }: CompanyRows): boolean {
  const disagreeingRows = financials.filter((row) => {
    const periodEnd = getCachedQuarterEnd(row.quarter);
    const earningsRow = earnings.find(({ period_end: month }) => periodEnd.startsWith(month));
    return row.basis === 'consolidated' && isUsdScale(row.revenue, earningsRow?.revenue);
  });
  return disagreeingRows.length >= USD_REPORTER_QUARTER_COUNT;
}

/** A USD reporter's earnings are in KRW, except in quarters that were left unconverted. */
function removeUnconvertedAmounts(earnings: CompanyRows['earnings']): CompanyRows['earnings'] {
  const usualRevenue = median(earnings, (row) => row.revenue);
  return earnings.map((row) =>
    isUsdScale(row.revenue, usualRevenue)
      ? { ...row, revenue: null, operating_profit: null, net_income: null }
      : row,
  );
}

function createBalanceSheets(rows: CompanyRows, currency: string): BalanceSheet[] {
  const reportedRows = rows.financials.filter((row) => row.total_assets !== null);
  const consolidatedQuarters = reportedRows
    .filter((row) => row.basis === 'consolidated')
    .map((row) => row.quarter);
  return reportedRows
    .filter((row) => row.basis === 'consolidated' || !consolidatedQuarters.includes(row.quarter))
    .map((row) => {
      const report: Report = {
        ...createReport(rows, getCachedQuarterEnd(row.quarter)),
        basis: row.basis,
        currency,
      };
      return createBalanceSheet(report, row, KOREAN_AMOUNT_UNIT);
    });
}

function createEstimates({ consensus }: CompanyRows): EstimateSnapshot[] {
  const snapshots = groups(consensus, (row) => row.snapshot_date).map(([date, snapshotRows]) => ({
    date,
    fiscalYears: snapshotRows
      .filter((row) => row.period.startsWith('FY'))
      .map((row) => ({
        fiscalYearEnd: getCachedMonthEnd(row.period.slice('FY'.length)),
        operatingProfit: scaleAmount(row.operating_profit, KOREAN_AMOUNT_UNIT),
        netIncome: scaleAmount(row.net_income, KOREAN_AMOUNT_UNIT),
      })),
  }));
  return sortByDate(snapshots);
}

function findAnnouncement(
  statement: IncomeStatement,
  rows: CompanyRows,
  isFinancial: boolean,
): EarningsAnnouncement | null {
  const { periodEnd } = statement;
  const announcedDate = findReportDates(rows, periodEnd)?.announced_date ?? statement.filedDate;
  const earlierEstimates = rows.consensus.filter(
    (row) =>
      row.snapshot_date < announcedDate &&
      !row.period.startsWith('FY') &&
      getCachedQuarterEnd(row.period) === periodEnd,
  );
  const lastEstimate = greatest(earlierEstimates, (row) => row.snapshot_date);
  if (!lastEstimate) return null;

  const usesNetIncome =
    isFinancial && (statement.operatingProfit === null || lastEstimate.operating_profit === null);
  const actual = usesNetIncome ? statement.netIncome : statement.operatingProfit;
  const estimate = scaleAmount(
    usesNetIncome ? lastEstimate.net_income : lastEstimate.operating_profit,
    KOREAN_AMOUNT_UNIT,
  );
  if (actual === null || estimate === null) return null;
  return { periodEnd, announcedDate, actual, estimate };
}

export function createKoreanFundamentals(
  rows: CompanyRows,
  { isFinancial, splitBasisDate }: { isFinancial: boolean; splitBasisDate: IsoDate },
): Omit<SecurityHistory, 'security' | 'prices' | 'targetPrices'> {
  const reportsInUsd = isUsdReporter(rows);
  const earnings = reportsInUsd ? removeUnconvertedAmounts(rows.earnings) : rows.earnings;
  const quarters = earnings.map((row) => {
    const report = createReport(rows, getCachedMonthEnd(row.period_end));
    return { row, statement: createIncomeStatement(report, row, KOREAN_AMOUNT_UNIT) };
  });
  const incomeStatements = quarters.map(({ statement }) => statement);
  return {
    incomeStatements,
    balanceSheets: createBalanceSheets(rows, reportsInUsd ? 'USD' : 'KRW'),
    perShareFigures: quarters
      .filter(({ row }) => row.eps !== null || row.bps !== null)
      .map(({ row, statement }) => ({
        periodEnd: statement.periodEnd,
        publishedDate: statement.filedDate,
        splitBasisDate,
        eps: row.eps,
        trailingEps: null,
        bps: row.bps,
      })),
    estimates: createEstimates(rows),
    announcements: incomeStatements.flatMap(
      (statement) => findAnnouncement(statement, rows, isFinancial) ?? [],
    ),
  };
}
