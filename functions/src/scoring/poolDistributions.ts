import type { IndustryId } from '@yukgak/domain/markets';
import {
  getPartMetricIds,
  METRIC_IDS,
  METRICS,
  type MetricDefinition,
  type MetricId,
} from '@yukgak/domain/metrics';
import { createParts, NEUTRAL_PART, PART_IDS, type PartId, type Parts } from '@yukgak/domain/parts';
import { group } from 'd3-array';
import { createMetricValues, type MetricValues } from './metricValues';
import { computePercentile, NEUTRAL_PERCENTILE, roundTo, sortKnownValues } from './numbers';

const MINIMUM_GROUP_SIZE = 10;

const PART_METRIC_IDS = new Map(PART_IDS.map((partId) => [partId, getPartMetricIds(partId)]));

export interface MeasuredStock {
  security: { industryId: IndustryId | null; isFinancial: boolean };
  values: MetricValues;
}

type GroupKey = IndustryId | boolean | null;

interface MetricDistribution {
  definition: MetricDefinition;
  poolValues: Float64Array;
  /** Only the comparison groups that are large enough. */
  groupValues: Map<GroupKey, Float64Array>;
}

/** The pool's sorted values. Any stock can be scored against them without changing them. */
export interface PoolDistributions {
  metrics: Map<MetricId, MetricDistribution>;
  composites: Map<PartId, Float64Array>;
}

export interface PartScores {
  percentiles: MetricValues;
  parts: Parts;
}

function getGroupKey({ comparisonGroup }: MetricDefinition, { security }: MeasuredStock): GroupKey {
  if (comparisonGroup === 'pool') return null;
  return comparisonGroup === 'industry' ? security.industryId : security.isFinancial;
}

function sortMetricValues(metricId: MetricId, stocks: MeasuredStock[]): Float64Array {
  return sortKnownValues(stocks.map((stock) => stock.values[metricId]));
}

function buildMetricDistribution(metricId: MetricId, pool: MeasuredStock[]): MetricDistribution {
  const definition = METRICS[metricId];

  const groupValues = new Map<GroupKey, Float64Array>();
  for (const [key, members] of group(pool, (stock) => getGroupKey(definition, stock))) {
    if (key === null) continue;
    const values = sortMetricValues(metricId, members);
    if (values.length >= MINIMUM_GROUP_SIZE) groupValues.set(key, values);
  }
  return { definition, poolValues: sortMetricValues(metricId, pool), groupValues };
}

function computePercentiles(
  stock: MeasuredStock,
  metrics: PoolDistributions['metrics'],
): MetricValues {
  return createMetricValues((metricId) => {
    const value = stock.values[metricId];
    const distribution = metrics.get(metricId);
    if (Number.isNaN(value) || !distribution) return NaN;
    const { definition, groupValues, poolValues } = distribution;
    const peerValues = groupValues.get(getGroupKey(definition, stock)) ?? poolValues;
    const percentile = computePercentile(peerValues, value);
    return definition.better === 'higher' ? percentile : 100 - percentile;
  });
}

/** NaN when none of the part's metrics is measured. */
function computeComposite(partId: PartId, percentiles: MetricValues): number {
  let weightedSum = 0;
  let isMeasured = false;
  for (const metricId of PART_METRIC_IDS.get(partId) ?? []) {
    const percentile = percentiles[metricId];
    const isMissing = Number.isNaN(percentile);
    isMeasured ||= !isMissing;
    weightedSum += METRICS[metricId].weight * (isMissing ? NEUTRAL_PERCENTILE : percentile);
  }
  return isMeasured ? roundTo(weightedSum / 100, 6) : NaN;
}

export function listImputedParts(values: MetricValues): PartId[] {
  return PART_IDS.filter((partId) =>
    PART_METRIC_IDS.get(partId)?.every((metricId) => Number.isNaN(values[metricId])),
  );
}

export function buildPoolDistributions(pool: MeasuredStock[]): PoolDistributions {
  const metrics = new Map(
    METRIC_IDS.map((metricId) => [metricId, buildMetricDistribution(metricId, pool)]),
  );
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
    const poolComposites = distributions.composites.get(partId);
    if (Number.isNaN(composite) || !poolComposites) return NEUTRAL_PART;
    return Math.round(computePercentile(poolComposites, composite));
  });
  return { percentiles, parts };
}

/** False when the metric was ranked in the whole pool. */
export function isRankedInGroup(
  metricId: MetricId,
  stock: MeasuredStock,
  { metrics }: PoolDistributions,
): boolean {
  return metrics.get(metricId)?.groupValues.has(getGroupKey(METRICS[metricId], stock)) ?? false;
}
