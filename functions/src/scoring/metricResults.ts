import type { IsoDate } from '@yukgak/domain/dates';
import type { ReportReference } from '@yukgak/domain/documents/scores';
import type { MetricResult, StockDocument } from '@yukgak/domain/documents/stocks';
import { METRIC_IDS } from '@yukgak/domain/metrics';
import type { Report } from '../sources/marketHistory';
import type { StockFacts } from './facts/stockFacts';
import { METRIC_FORMULAS, type MetricInput } from './metricFormulas';
import { createMetricValues, type MetricValues } from './metricValues';
import { roundTo } from './numbers';

export type MetricResults = StockDocument['metrics'];

export function toReportReference(report: Report | undefined): ReportReference | null {
  if (!report) return null;
  const { receiptNo, url, periodEnd, filedDate, basis } = report;
  return { receiptNo, url, periodEnd, filedDate, basis };
}

function getOrigins(
  { statements, perShare, estimates, targetPrice }: StockFacts,
  date: IsoDate,
): Record<MetricInput, Pick<MetricResult, 'periodEnd' | 'report'>> {
  const { quarters, balanceSheet, announcement } = statements;
  const fromSnapshot = (snapshotDate = date) => ({ periodEnd: snapshotDate, report: null });
  const fromQuarter = (periodEnd = date) => ({
    periodEnd,
    report: toReportReference(quarters.find((quarter) => quarter?.periodEnd === periodEnd)),
  });
  return {
    estimates: fromSnapshot(estimates?.snapshot.date),
    targetPrice: fromSnapshot(targetPrice?.date),
    incomeStatement: fromQuarter(quarters[0]?.periodEnd),
    balanceSheet: {
      periodEnd: balanceSheet?.periodEnd ?? date,
      report: toReportReference(balanceSheet),
    },
    trailingEps: fromQuarter(perShare.trailingEps?.date),
    bps: fromQuarter(perShare.bps?.date),
    // The first announced figure precedes the report, so it cites none.
    announcement: fromSnapshot(announcement?.periodEnd),
    price: fromSnapshot(date),
  };
}

/** Adds the period and the source report to each measured metric. */
export function buildMetricResults(
  stock: { facts: StockFacts; values: MetricValues; percentiles: MetricValues },
  date: IsoDate,
): MetricResults {
  const origins = getOrigins(stock.facts, date);
  const results: MetricResults = {};
  for (const metricId of METRIC_IDS) {
    const value = stock.values[metricId];
    const percentile = stock.percentiles[metricId];
    if (Number.isNaN(value)) continue;
    const { periodEnd, report } = origins[METRIC_FORMULAS[metricId].input];
    results[metricId] = { value, percentile: roundTo(percentile, 1), periodEnd, report };
  }
  return results;
}

export function getMetricValues(results: MetricResults): MetricValues {
  return createMetricValues((metricId) => results[metricId]?.value ?? NaN);
}
