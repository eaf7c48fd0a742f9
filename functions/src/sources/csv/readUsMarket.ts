import { addDays, type IsoDate } from '@yukgak/domain/dates';
import { greatest, group, max, median, sort } from 'd3-array';
import { uniqBy } from 'es-toolkit';
import { cleanCompanyName } from '../listing/companyNames';
import type {
  BalanceSheet,
  DailyPrice,
  IncomeStatement,
  MarketHistory,
  Security,
} from '../marketHistory';
import { createTargetPrices, sortByDate } from './datedSeries';
import { classifyGicsIndustry } from './gicsIndustries';
import type { CsvRow } from './parseCsvTable';
import { readCsvTable } from './readCsvTable';
import {
  createBalanceSheet,
  createIncomeStatement,
  createLaggedReport,
  getQuarterEnd,
} from './statements';
import { US_EARNINGS, US_FINANCIALS, US_LISTING, US_PRICES, US_TARGET_PRICES } from './usTables';

const BALANCE_SHEET_UNIT = 1e6;
const QUARTER_DAY_COUNT = 91;
/** A quarter of a 52- or 53-week year can end this many days after the calendar quarter. */
const QUARTER_END_TOLERANCE_DAYS = 7;
/** EPS and net income per share differ somewhat anyway, through preferred and minority interests. */
const EPS_TOLERANCE = { ratio: 2, usd: 1 };

type EarningsRow = CsvRow<typeof US_EARNINGS>;

function groupByTicker<TRow extends { ticker: string }>(rows: TRow[]): Map<string, TRow[]> {
  return group(rows, (row) => row.ticker);
}

function createSecurity(row: CsvRow<typeof US_LISTING>): Security {
  // The listing is already in display case, so each of its capitalized words is deliberate.
  const listedName = row.name.replace(/ \(Class \w\)$/, '');
  const name = cleanCompanyName(listedName, listedName);
  return {
    code: row.ticker,
    name,
    nameKo: row.name_korean ?? name,
    market: 'US',
    ...classifyGicsIndustry(row.sector ?? '', row.sub_industry ?? ''),
    kind: 'commonShare',
    commonShareCode: null,
    exchangeFlag: null,
    delistedDate: null,
  };
}

/** The closes are already split-adjusted, so each day's reference price is the previous close. */
function createPrices(rows: CsvRow<typeof US_PRICES>[]): DailyPrice[] {
  return sortByDate(rows).map(({ date, close, volume }, index, sortedRows) => ({
    date,
    close,
    basePrice: sortedRows[index - 1]?.close ?? close,
    volume,
    tradingValue: close * volume,
    marketCap: null,
  }));
}

/**
 * Across a split, the file mixes EPS on two share counts, and its fourth quarter subtracts one from
 * the other. An EPS that is far from net income over the recent share count becomes unknown.
 */
function removeInconsistentEps(rows: EarningsRow[]): EarningsRow[] {
  const recentRows = sort(rows, (row) => row.period_end).slice(-4);
  const shareCount = median(recentRows, (row) => (row.net_income ?? NaN) / (row.eps || NaN));
  return rows.map((row) => {
    const eps = row.eps ?? NaN;
    const expectedEps = (row.net_income ?? NaN) / (shareCount ?? NaN);
    const smallerEps = Math.min(Math.abs(eps), Math.abs(expectedEps));
    const tolerance = Math.max(EPS_TOLERANCE.ratio * smallerEps, EPS_TOLERANCE.usd);
    return Math.abs(eps - expectedEps) > tolerance ? { ...row, eps: null } : row;
  });
}

/** Balance sheets are labelled by calendar quarter; the income statement has the fiscal date. */
function findPeriodEnd(quarter: string, incomeStatements: IncomeStatement[]): IsoDate {
  const latestDate = addDays(getQuarterEnd(quarter), QUARTER_END_TOLERANCE_DAYS);
  const earliestDate = addDays(latestDate, -QUARTER_DAY_COUNT);
  const periodEnds = incomeStatements
    .map(({ periodEnd }) => periodEnd)
    .filter((periodEnd) => periodEnd > earliestDate && periodEnd <= latestDate);
  return greatest(periodEnds) ?? getQuarterEnd(quarter);
}

function createBalanceSheets(
  rows: CsvRow<typeof US_FINANCIALS>[],
  incomeStatements: IncomeStatement[],
): BalanceSheet[] {
  return rows
    .filter((row) => row.total_assets !== null)
    .map((row) => {
      const report = createLaggedReport(findPeriodEnd(row.quarter, incomeStatements), 'USD');
      return createBalanceSheet(report, row, BALANCE_SHEET_UNIT);
    });
}

/** Of a company's share classes, the first in the listing is kept. */
export function readUsMarket(directory: string): MarketHistory {
  const listing = uniqBy(readCsvTable(directory, US_LISTING), (row) => row.cik);
  const priceRows = readCsvTable(directory, US_PRICES);
  const prices = groupByTicker(priceRows);
  const earnings = groupByTicker(readCsvTable(directory, US_EARNINGS));
  const financials = groupByTicker(readCsvTable(directory, US_FINANCIALS));
  const targetPrices = groupByTicker(readCsvTable(directory, US_TARGET_PRICES));
  const splitBasisDate = max(priceRows, (row) => row.date) ?? '';

  const securities = listing.map(createSecurity).map((security) => {
    const quarters = removeInconsistentEps(earnings.get(security.code) ?? []).map((row) => ({
      eps: row.eps,
      statement: createIncomeStatement(createLaggedReport(row.period_end, 'USD'), row, 1),
    }));
    const incomeStatements = quarters.map(({ statement }) => statement);
    return {
      security,
      prices: createPrices(prices.get(security.code) ?? []),
      incomeStatements,
      balanceSheets: createBalanceSheets(financials.get(security.code) ?? [], incomeStatements),
      perShareFigures: quarters.map(({ eps, statement }) => ({
        periodEnd: statement.periodEnd,
        publishedDate: statement.filedDate,
        splitBasisDate,
        eps,
        trailingEps: null,
        bps: null,
      })),
      estimates: [],
      targetPrices: createTargetPrices(targetPrices.get(security.code) ?? []),
      announcements: [],
    };
  });
  return { region: 'US', securities, indicators: null, popularity: [] };
}
