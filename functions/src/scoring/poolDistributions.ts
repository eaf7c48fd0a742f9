import type { IndustryId } from '@yukgak/domain/markets';
import { getPartMetricIds, METRIC_IDS, METRICS, type MetricId } from '@yukgak/domain/metrics';
import { createParts, NEUTRAL_PART, PART_IDS, type PartId, type Parts } from '@yukgak/domain/parts';
import { group } from 'd3-array';
import type { MetricValues } from './metricFormulas';
import { computePercentile, roundTo, sortKnownValues } from './numbers';

const MINIMUM_GROUP_SIZE = 10;
export const NEUTRAL_PERCENTILE = 50;

const PART_METRIC_IDS = new Map(PART_IDS.map((partId) => [partId, getPartMetricIds(partId)]));

export interface MeasuredStock {
  security: { industryId: IndustryId | null; isFinancial: boolean };
  values: MetricValues;
}

type GroupKey = IndustryId | boolean | null;

interface MetricDistribution {
  metricId: MetricId;
  poolValues: Float64Array;
  /** Only the comparison groups that are large enough. */
  groupValues: Map<GroupKey, Float64Array>;
}

/** The pool's sorted values. Any stock can be scored against them without changing them. */
export interface PoolDistributions {
  metrics: MetricDistribution[];
  composites: Map<PartId, Float64Array>;
}

export interface PartScores {
  percentiles: MetricValues;
  parts: Parts;
}

function getGroupKey(metricId: MetricId, { security }: MeasuredStock): GroupKey {
  const { comparisonGroup } = METRICS[metricId];
  if (comparisonGroup === 'pool') return null;
  return comparisonGroup === 'industry' ? security.industryId : security.isFinancial;
}

function buildMetricDistribution(metricId: MetricId, pool: MeasuredStock[]): MetricDistribution {
  const sortValues = (stocks: MeasuredStock[]) =>
    sortKnownValues(stocks.map((stock) => stock.values[metricId]));
  const groupValues = new Map<GroupKey, Float64Array>();
  for (const [key, members] of group(pool, (stock) => getGroupKey(metricId, stock))) {
    if (key === null) continue;
    const values = sortValues(members);
    if (values.length >= MINIMUM_GROUP_SIZE) groupValues.set(key, values);
  }
  return { metricId, poolValues: sortValues(pool), groupValues };
}

function computePercentiles(stock: MeasuredStock, metrics: MetricDistribution[]): MetricValues {
  const percentiles: MetricValues = {};
  for (const { metricId, poolValues, groupValues } of metrics) {
    const value = stock.values[metricId];
    if (value === undefined) continue;
    const peerValues = groupValues.get(getGroupKey(metricId, stock)) ?? poolValues;
    const percentile = computePercentile(peerValues, value);
    percentiles[metricId] = METRICS[metricId].better === 'higher' ? percentile : 100 - percentile;
  }
  return percentiles;
}

/** Undefined when none of the part's metrics is measured. */
function computeComposite(partId: PartId, percentiles: MetricValues): number | undefined {
  let weightedSum = 0;
  let isMeasured = false;
  for (const metricId of PART_METRIC_IDS.get(partId) ?? []) {
    const percentile = percentiles[metricId];
    isMeasured ||= percentile !== undefined;
    weightedSum += METRICS[metricId].weight * (percentile ?? NEUTRAL_PERCENTILE);
  }
  return isMeasured ? roundTo(weightedSum / 100, 6) : undefined;
}

export function listImputedParts(values: MetricValues): PartId[] {
  return PART_IDS.filter((partId) =>
    PART_METRIC_IDS.get(partId)?.every((metricId) => values[metricId] === undefined),
  );
}

export function buildPoolDistributions(pool: MeasuredStock[]): PoolDistributions {
  const metrics = METRIC_IDS.map((metricId) => buildMetricDistribution(metricId, pool));
  const poolPercentiles = pool.map((stock) => computePercentiles(stock, metrics));
  const composites = new Map(
    PART_IDS.map((partId) => [
      partId,
      sortKnownValues(poolPercentiles.map((percentiles) => computeComposite(partId, percentiles))),
    ]),
  );
  return { metrics, composites };
}

export function scoreAgainstPool(
  stock: MeasuredStock,
  distributions: PoolDistributions,
): PartScores {
  const percentiles = computePercentiles(stock, distributions.metrics);
  const parts = createParts((partId) => {
    const composite = computeComposite(partId, percentiles);
    if (composite === undefined) return NEUTRAL_PART;
    return Math.round(computePercentile(distributions.composites.get(partId) ?? [], composite));
  });
  return { percentiles, parts };
}

/** False when the metric was ranked in the whole pool. */
export function isRankedInGroup(
  metricId: MetricId,
  stock: MeasuredStock,
  { metrics }: PoolDistributions,
): boolean {
  const distribution = metrics.find((metric) => metric.metricId === metricId);
  return distribution?.groupValues.has(getGroupKey(metricId, stock)) ?? false;
}
