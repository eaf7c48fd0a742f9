import type { MetricId } from '@yukgak/domain/metrics';
import { deviation } from 'd3-array';
import type { EstimateComparison } from './facts/estimates';
import { computeMeanClose, listDailyReturns } from './facts/prices';
import {
  getProfit,
  getProfitChange,
  getReturnOnEquity,
  getRevenueGrowth,
  getTrailingNetIncome,
  sampleRecentQuarters,
} from './facts/statements';
import type { StockFacts } from './facts/stockFacts';
import { createMetricValues, type MetricValues } from './metricValues';
import { requirePositive, roundTo } from './numbers';

/** The input that dates a metric and explains its change. */
export type MetricInput =
  | 'estimates'
  | 'targetPrice'
  | 'incomeStatement'
  | 'balanceSheet'
  | 'trailingEps'
  | 'bps'
  | 'announcement'
  | 'price';

interface MetricFormula {
  input: MetricInput;
  /** Revenue and leverage describe a bank or a broker falsely. */
  excludesFinancials?: true;
  /** Any result that is not finite means that the metric is missing. */
  computeValue(facts: StockFacts): number;
}

export const AVERAGE_SESSION_COUNT = 120;
const VOLATILITY_SESSION_COUNT = 60;
// Shares of market cap. They keep a base near zero from turning a small change into a huge one.
const MINIMUM_REVISION_BASE = 0.01;
const MINIMUM_SURPRISE_BASE = 0.0025;

function computeRevision(comparison: EstimateComparison | undefined, marketCap: number): number {
  if (!comparison) return NaN;
  const { earlier, later } = comparison;
  return (later - earlier) / Math.max(Math.abs(earlier), MINIMUM_REVISION_BASE * marketCap);
}

function getComparableAssets({ statements }: StockFacts): number {
  return requirePositive(statements.comparableBalanceSheet?.totalAssets ?? NaN);
}

export const METRIC_FORMULAS: Record<MetricId, MetricFormula> = {
  profitRevision4w: {
    input: 'estimates',
    computeValue: ({ estimates, marketCap }) =>
      computeRevision(estimates?.forwardOver4Weeks, marketCap),
  },
  profitRevision12w: {
    input: 'estimates',
    computeValue: ({ estimates, marketCap }) =>
      computeRevision(estimates?.forwardOver12Weeks, marketCap),
  },
  targetRevision4w: {
    input: 'targetPrice',
    computeValue: ({ targetPrice, targetPriceFourWeeksAgo }) =>
      (targetPrice?.value ?? NaN) / (targetPriceFourWeeksAgo?.value ?? NaN) - 1,
  },
  profitAcceleration: {
    input: 'incomeStatement',
    computeValue: (facts) =>
      (getProfitChange(facts.statements, 0) - getProfitChange(facts.statements, 1)) /
      getComparableAssets(facts),
  },
  revenueAcceleration: {
    input: 'incomeStatement',
    excludesFinancials: true,
    computeValue: ({ statements }) =>
      getRevenueGrowth(statements, 0) - getRevenueGrowth(statements, 1),
  },
  revenueGrowth: {
    input: 'incomeStatement',
    excludesFinancials: true,
    computeValue: ({ statements }) => getRevenueGrowth(statements, 0),
  },
  forwardEarningsYield: {
    input: 'estimates',
    computeValue: ({ estimates, marketCap }) => (estimates?.forwardNetIncome ?? NaN) / marketCap,
  },
  trailingEarningsYield: {
    input: 'trailingEps',
    computeValue: ({ perShare, close }) => (perShare.trailingEps?.value ?? NaN) / close,
  },
  bookYield: {
    input: 'bps',
    computeValue: ({ perShare, close }) => (perShare.bps?.value ?? NaN) / close,
  },
  profitSurprise: {
    input: 'announcement',
    computeValue: ({ statements: { announcement }, marketCap }) => {
      if (!announcement) return NaN;
      const { actual, estimate } = announcement;
      return (actual - estimate) / Math.max(Math.abs(estimate), MINIMUM_SURPRISE_BASE * marketCap);
    },
  },
  standardizedSurprise: {
    input: 'incomeStatement',
    computeValue: ({ statements }) =>
      getProfitChange(statements, 0) /
      (deviation(sampleRecentQuarters(statements, getProfitChange)) ?? NaN),
  },
  equityRatio: {
    input: 'balanceSheet',
    excludesFinancials: true,
    computeValue: ({ statements: { balanceSheet } }) =>
      (balanceSheet?.totalEquity ?? NaN) / requirePositive(balanceSheet?.totalAssets ?? NaN),
  },
  profitability: {
    input: 'incomeStatement',
    computeValue: (facts) =>
      facts.security.isFinancial
        ? getReturnOnEquity(facts.statements)
        : getTrailingNetIncome(facts.statements) / getComparableAssets(facts),
  },
  profitableQuarterRatio: {
    input: 'incomeStatement',
    computeValue: ({ statements }) => {
      const profits = sampleRecentQuarters(statements, getProfit);
      return profits.filter((profit) => profit > 0).length / profits.length;
    },
  },
  currentRatio: {
    input: 'balanceSheet',
    excludesFinancials: true,
    computeValue: ({ statements: { balanceSheet } }) =>
      (balanceSheet?.currentAssets ?? NaN) /
      requirePositive(balanceSheet?.currentLiabilities ?? NaN),
  },
  targetUpside: {
    input: 'targetPrice',
    computeValue: ({ targetPrice, close }) => (targetPrice?.value ?? NaN) / close - 1,
  },
  priceToAverage: {
    input: 'price',
    computeValue: ({ priceWindow, close }) =>
      close / computeMeanClose(priceWindow, AVERAGE_SESSION_COUNT),
  },
  volatility: {
    input: 'price',
    computeValue: ({ priceWindow }) =>
      deviation(listDailyReturns(priceWindow, VOLATILITY_SESSION_COUNT)) ?? NaN,
  },
};

/** Values are rounded to nine decimals, so that equal values tie. */
export function computeMetricValues(facts: StockFacts): MetricValues {
  return createMetricValues((metricId) => {
    const formula = METRIC_FORMULAS[metricId];
    if (formula.excludesFinancials && facts.security.isFinancial) return NaN;
    const value = roundTo(formula.computeValue(facts), 9);
    return Number.isFinite(value) ? value : NaN;
  });
}
