import type { IsoDate } from '@yukgak/domain/dates';
import type {
  BalanceSheet,
  IncomeStatement,
  PerShareFigures,
  Report,
} from '@yukgak/functions/sources/marketHistory';
import { sum } from 'd3-array';
import { getShareCount, getSplitMultiple, SPLIT_RATIO, type Company } from './company';
import type { Quarter } from './quarters';
import { createReceipt, type FilingKind } from './receipts';
import { roundToDecimals, roundToMultiple } from './rounding';

const KRW_PER_USD = 1_400;
const AMENDED_PROFIT_RATIO = 0.6;

/** One filed version of a quarter. */
export interface QuarterVersion extends Quarter {
  kind: Extract<FilingKind, 'periodicReport' | 'amendment'>;
}

export function listFiledVersions(
  company: Company,
  quarters: Quarter[],
  endDate: IsoDate,
): QuarterVersion[] {
  const lastDate = company.security.delistedDate ?? endDate;
  const versions = quarters
    .filter(({ filedDate }) => filedDate <= lastDate)
    .map((quarter): QuarterVersion => ({ ...quarter, kind: 'periodicReport' }));
  const { amendmentDate } = company;
  const amended = amendmentDate && versions.findLast(({ filedDate }) => filedDate < amendmentDate);
  if (!amended) return versions;
  return versions.concat({
    ...amended,
    kind: 'amendment',
    filedDate: amendmentDate,
    operatingProfit: amended.operatingProfit * AMENDED_PROFIT_RATIO,
    netIncome: amended.netIncome * AMENDED_PROFIT_RATIO,
  });
}

function createReport(company: Company, { periodEnd, filedDate, kind }: QuarterVersion): Report {
  return {
    periodEnd,
    filedDate,
    ...createReceipt(company, filedDate, kind),
    basis: company.basis,
    currency: company.reportingCurrency,
  };
}

function convertToReportedAmount({ security, reportingCurrency }: Company, amount: number): number {
  const isForeignCurrency = security.market !== 'US' && reportingCurrency === 'USD';
  return roundToMultiple(isForeignCurrency ? amount / KRW_PER_USD : amount, 1_000);
}

export function createIncomeStatement(company: Company, version: QuarterVersion): IncomeStatement {
  const { market, isFinancial } = company.security;
  const profit = convertToReportedAmount(company, version.operatingProfit);
  // Korean banks report no revenue, and US banks no operating profit.
  const isUs = market === 'US';
  return {
    revenue: isFinancial && !isUs ? null : convertToReportedAmount(company, version.revenue),
    operatingProfit: isFinancial && isUs ? null : profit,
    preTaxIncome: isFinancial && isUs ? profit : null,
    netIncome: convertToReportedAmount(company, version.netIncome),
    ...createReport(company, version),
  };
}

export function createBalanceSheet(company: Company, version: QuarterVersion): BalanceSheet {
  const totalAssets = convertToReportedAmount(company, version.totalAssets);
  const totalEquity = convertToReportedAmount(company, version.totalEquity);
  const currentAssets = company.security.isFinancial ? null : Math.round(0.42 * totalAssets);
  return {
    totalAssets,
    totalLiabilities: totalAssets - totalEquity,
    totalEquity,
    currentAssets,
    currentLiabilities: currentAssets && Math.round(currentAssets / version.currentRatio),
    ...createReport(company, version),
  };
}

function createUsFigures(company: Company, reports: Quarter[]): PerShareFigures[] {
  const shareCount = getShareCount(company);
  return reports.slice(3).map(({ periodEnd, filedDate, totalEquity }, index) => ({
    periodEnd,
    publishedDate: filedDate,
    splitBasisDate: filedDate,
    eps: null,
    trailingEps: roundToDecimals(
      sum(reports.slice(index, index + 4), ({ netIncome }) => netIncome) / shareCount,
      2,
    ),
    bps: roundToDecimals(totalEquity / shareCount, 2),
  }));
}

/** The portal restates every quarter on the day of a split. */
function createKoreanFigures(company: Company, reports: Quarter[]): PerShareFigures[] {
  const { splitDate } = company;
  const createFigures = (quarter: Quarter, date: IsoDate): PerShareFigures => {
    const divideByShares = (amount: number): number =>
      roundToMultiple(amount / getShareCount(company), splitDate ? SPLIT_RATIO : 1) /
      getSplitMultiple(company, date);
    return {
      periodEnd: quarter.periodEnd,
      publishedDate: date,
      splitBasisDate: date,
      eps: divideByShares(quarter.netIncome),
      trailingEps: null,
      bps: divideByShares(quarter.totalEquity),
    };
  };
  return reports.flatMap((quarter) => [
    createFigures(quarter, quarter.filedDate),
    ...(splitDate && quarter.filedDate < splitDate ? [createFigures(quarter, splitDate)] : []),
  ]);
}

export function createPerShareFigures(
  company: Company,
  versions: QuarterVersion[],
): PerShareFigures[] {
  const reports = versions.filter(({ kind }) => kind === 'periodicReport');
  const createFigures = company.security.market === 'US' ? createUsFigures : createKoreanFigures;
  return createFigures(company, reports).sort((left, right) =>
    left.publishedDate.localeCompare(right.publishedDate),
  );
}
