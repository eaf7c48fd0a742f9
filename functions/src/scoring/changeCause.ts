import type { DateRange } from '@yukgak/domain/dates';
import type { ChangeCause, PartContribution } from '@yukgak/domain/documents/scores';
import type { MetricId } from '@yukgak/domain/metrics';
import { isEqual } from 'es-toolkit';
import { findSnapshot } from './facts/datedSeries';
import type { StockFacts } from './facts/stockFacts';
import { METRIC_FORMULAS } from './metricFormulas';
import { toReportReference, type MetricResults } from './metricResults';
import type { ScoredStock } from './scoredDay';
import { combineSplits } from './splitBasis';

export type Attribution = Pick<PartContribution, 'cause' | 'report'>;

/** One stock on two consecutive scoring dates. */
export interface StockTransition {
  facts: StockFacts;
  metrics: MetricResults;
  previousStock: ScoredStock;
  previousSnapshotRange: DateRange;
}

/** For a metric that divides by the price: the constant that turns it back into that ratio. */
const PRICE_RATIO_OFFSETS: Partial<Record<MetricId, number>> = {
  forwardEarningsYield: 0,
  trailingEarningsYield: 0,
  bookYield: 0,
  targetUpside: 1,
};

export function attributeTo(cause: ChangeCause): Attribution {
  return { cause, report: null };
}

/** True when the price explains more of a price ratio's change than its numerator does. */
function isPriceDriven(
  metricId: MetricId,
  { facts, metrics, previousStock }: StockTransition,
): boolean {
  const offset = PRICE_RATIO_OFFSETS[metricId] ?? NaN;
  const ratio = (metrics[metricId]?.value ?? NaN) + offset;
  const previousRatio = (previousStock.metrics[metricId]?.value ?? NaN) + offset;
  const splitFactor = combineSplits(
    facts.splits,
    previousStock.date,
    facts.lastPrice?.date ?? previousStock.date,
  );
  const ratioAtPreviousPrice = (ratio * facts.close) / ((previousStock.close ?? NaN) * splitFactor);
  return Math.abs(ratio - ratioAtPreviousPrice) > Math.abs(ratioAtPreviousPrice - previousRatio);
}

/** The newest statement that the previous date's metrics did not know. */
function findNewReport(
  { facts, previousStock }: StockTransition,
  metricId: MetricId,
): Attribution | undefined {
  const { quarters, balanceSheet } = facts.statements;
  const reports = [...quarters, balanceSheet];
  if (METRIC_FORMULAS[metricId].input === 'balanceSheet') reports.reverse();
  const report = reports.find((entry) => entry && entry.filedDate > previousStock.date);
  return report && { cause: 'newReport', report: toReportReference(report) };
}

function attributeStatementChange(metricId: MetricId, transition: StockTransition): Attribution {
  const newReport = findNewReport(transition, metricId);
  if (newReport) return newReport;
  // A source can deliver a report days after its filing date. Without one, a statement aged out.
  const result = transition.metrics[metricId];
  return result ? { cause: 'newReport', report: result.report } : attributeTo('windowShift');
}

function attributeEstimateChange(metricId: MetricId, transition: StockTransition): Attribution {
  const { facts, previousSnapshotRange } = transition;
  const { estimates, history } = facts;
  const previousSnapshot = findSnapshot(history.estimates, previousSnapshotRange);
  const newestSnapshot = estimates?.snapshot;
  if (newestSnapshot && !isEqual(newestSnapshot.fiscalYears, previousSnapshot?.fiscalYears)) {
    return attributeTo('estimateChange');
  }
  // An annual report moves the forward estimate on to the next fiscal year.
  const hasRolledOver = previousSnapshot?.fiscalYears.some(
    ({ fiscalYearEnd }) => fiscalYearEnd === facts.statements.quarters[0]?.periodEnd,
  );
  return (
    (hasRolledOver ? findNewReport(transition, metricId) : undefined) ?? attributeTo('windowShift')
  );
}

function attributeTargetChange({ facts, previousSnapshotRange }: StockTransition): Attribution {
  const { targetPrice, history } = facts;
  const previousTarget = findSnapshot(history.targetPrices, previousSnapshotRange);
  const newestTarget = history.targetPrices.findLast(({ date }) => date === targetPrice?.date);
  const hasChanged = newestTarget !== undefined && newestTarget.value !== previousTarget?.value;
  return attributeTo(hasChanged ? 'estimateChange' : 'windowShift');
}

function attributeSurpriseChange(transition: StockTransition): Attribution {
  const result = transition.metrics.profitSurprise;
  if (!result) return findNewReport(transition, 'profitSurprise') ?? attributeTo('windowShift');
  // Within one quarter, only the market cap under the ratio can change.
  const isSameQuarter =
    result.periodEnd === transition.previousStock.metrics.profitSurprise?.periodEnd;
  return attributeTo(isSameQuarter ? 'priceChange' : 'earningsAnnouncement');
}

function attributePriceChange(
  metricId: MetricId,
  { metrics, previousStock }: StockTransition,
): Attribution {
  // Volatility falls when the return that left the window was larger than the one that entered it.
  const hasFallen =
    (metrics[metricId]?.value ?? NaN) < (previousStock.metrics[metricId]?.value ?? NaN);
  return attributeTo(metricId === 'volatility' && hasFallen ? 'windowShift' : 'priceChange');
}

/** The input behind a change in one of the stock's own metrics. */
export function attributeMetricChange(
  metricId: MetricId,
  transition: StockTransition,
): Attribution {
  // An unchanged value ranks differently only in another comparison group.
  if (transition.metrics[metricId]?.value === transition.previousStock.metrics[metricId]?.value)
    return attributeTo('peerChange');
  if (isPriceDriven(metricId, transition)) return attributeTo('priceChange');
  switch (METRIC_FORMULAS[metricId].input) {
    case 'estimates':
      return attributeEstimateChange(metricId, transition);
    case 'targetPrice':
      return attributeTargetChange(transition);
    case 'announcement':
      return attributeSurpriseChange(transition);
    case 'price':
      return attributePriceChange(metricId, transition);
    case 'incomeStatement':
    case 'balanceSheet':
    case 'trailingEps':
    case 'bps':
      return attributeStatementChange(metricId, transition);
  }
}
