import { METRIC_IDS, type MetricId } from '@yukgak/domain/metrics';

/** A number for each metric; NaN where the metric is missing. */
export type MetricValues = Record<MetricId, number>;

const MISSING_VALUES = Object.fromEntries(
  METRIC_IDS.map((metricId) => [metricId, NaN]),
) as MetricValues;

/** Copies one template, because objects of one shape are read several times faster than sparse ones. */
export function createMetricValues(getValue: (metricId: MetricId) => number): MetricValues {
  const values = { ...MISSING_VALUES };
  for (const metricId of METRIC_IDS) values[metricId] = getValue(metricId);
  return values;
}
