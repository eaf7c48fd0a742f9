import type { PartId } from './parts';

export interface MetricDefinition {
  part: PartId;
  /** Percent of the part's composite. */
  weight: number;
  better: 'higher' | 'lower';
  /** The pool stocks that the value is ranked among; `sector` is financial or non-financial. */
  comparisonGroup: 'pool' | 'industry' | 'sector';
}

export const METRICS = {
  profitRevision4w: { part: 'consensus', weight: 50, better: 'higher', comparisonGroup: 'pool' },
  profitRevision12w: { part: 'consensus', weight: 25, better: 'higher', comparisonGroup: 'pool' },
  targetRevision4w: { part: 'consensus', weight: 25, better: 'higher', comparisonGroup: 'pool' },
  profitAcceleration: { part: 'qAccel', weight: 45, better: 'higher', comparisonGroup: 'pool' },
  revenueAcceleration: { part: 'qAccel', weight: 30, better: 'higher', comparisonGroup: 'pool' },
  revenueGrowth: { part: 'qAccel', weight: 25, better: 'higher', comparisonGroup: 'pool' },
  forwardEarningsYield: {
    part: 'valueGap',
    weight: 35,
    better: 'higher',
    comparisonGroup: 'industry',
  },
  trailingEarningsYield: {
    part: 'valueGap',
    weight: 35,
    better: 'higher',
    comparisonGroup: 'industry',
  },
  bookYield: { part: 'valueGap', weight: 30, better: 'higher', comparisonGroup: 'industry' },
  profitSurprise: { part: 'surprise', weight: 70, better: 'higher', comparisonGroup: 'pool' },
  standardizedSurprise: { part: 'surprise', weight: 30, better: 'higher', comparisonGroup: 'pool' },
  equityRatio: { part: 'soundness', weight: 35, better: 'higher', comparisonGroup: 'sector' },
  profitability: { part: 'soundness', weight: 25, better: 'higher', comparisonGroup: 'sector' },
  profitableQuarterRatio: {
    part: 'soundness',
    weight: 25,
    better: 'higher',
    comparisonGroup: 'sector',
  },
  currentRatio: { part: 'soundness', weight: 15, better: 'higher', comparisonGroup: 'sector' },
  targetUpside: { part: 'priceAppeal', weight: 40, better: 'higher', comparisonGroup: 'pool' },
  priceToAverage: { part: 'priceAppeal', weight: 30, better: 'lower', comparisonGroup: 'pool' },
  volatility: { part: 'priceAppeal', weight: 30, better: 'lower', comparisonGroup: 'pool' },
} as const satisfies Record<string, MetricDefinition>;

export type MetricId = keyof typeof METRICS;
export const METRIC_IDS = Object.keys(METRICS) as MetricId[];

export function getPartMetricIds(partId: PartId): MetricId[] {
  return METRIC_IDS.filter((metricId) => METRICS[metricId].part === partId);
}
