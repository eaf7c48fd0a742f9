import { getScoringDates } from '../facts/scoringDates';
import { collectStockFacts } from '../facts/stockFacts';
import { computeMetricValues } from '../metricFormulas';
import type { MetricValues } from '../metricValues';
import { buildStock, DATE, type StockChanges } from './buildMarket';

export function measureStock(changes: StockChanges, date = DATE): MetricValues {
  return computeMetricValues(collectStockFacts(buildStock('A', changes), getScoringDates(date)));
}
