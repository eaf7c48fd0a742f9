import type { IsoDate } from '@yukgak/domain/dates';
import type { ReportReference } from '@yukgak/domain/documents/scores';
import type { MetricResult, StockDocument } from '@yukgak/domain/documents/stocks';
import { METRIC_IDS } from '@yukgak/domain/metrics';
import type { Report } from '../sources/marketHistory';
import type { Statements } from './facts/statements';
import type { StockFacts } from './facts/stockFacts';
import { METRIC_FORMULAS, type MetricInput } from './metricFormulas';
import { createMetricValues, type MetricValues } from './metricValues';
import { roundTo } from './numbers';

export type MetricResults = StockDocument['metrics'];
type Origin = Pick<MetricResult, 'periodEnd' | 'report'>;

export function toReportReference(report: Report | undefined): ReportReference | null {
  if (!report) return null;
  const { receiptNo, url, periodEnd, filedDate, basis } = report;
  return { receiptNo, url, periodEnd, filedDate, basis };
}

function getQuarterOrigin({ quarters }: Statements, periodEnd: IsoDate): Origin {
  const statement = quarters.find((quarter) => quarter?.periodEnd === periodEnd);
  return { periodEnd, report: toReportReference(statement) };
}

/** An absent input has no metric, so the `date` that stands in for it is never shown. */
function getOrigins(
  { statements, perShare, estimates, targetPrice }: StockFacts,
  date: IsoDate,
): Record<MetricInput, Origin> {
  const { quarters, balanceSheet, announcement } = statements;
  return {
    estimates: { periodEnd: estimates?.snapshot.date ?? date, report: null },
    targetPrice: { periodEnd: targetPrice?.date ?? date, report: null },
    incomeStatement: getQuarterOrigin(statements, quarters[0]?.periodEnd ?? date),
    balanceSheet: {
      periodEnd: balanceSheet?.periodEnd ?? date,
      report: toReportReference(balanceSheet),
    },
    trailingEps: getQuarterOrigin(statements, perShare.trailingEps?.date ?? date),
    bps: getQuarterOrigin(statements, perShare.bps?.date ?? date),
    // The first announced figure precedes the report, so it cites none.
    announcement: { periodEnd: announcement?.periodEnd ?? date, report: null },
    price: { periodEnd: date, report: null },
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
