import type { DateRange } from '@yukgak/domain/dates';
import type { PartContribution, ScoreChange } from '@yukgak/domain/documents/scores';
import { getPartMetricIds, METRICS } from '@yukgak/domain/metrics';
import { METHOD_VERSION, PART_IDS, PART_WEIGHTS, type PartId } from '@yukgak/domain/parts';
import { greatest, sum } from 'd3-array';
import {
  attributeMetricChange,
  attributeTo,
  type Attribution,
  type StockTransition,
} from './changeCause';
import { getSnapshotRange } from './facts/datedSeries';
import { getMetricValues, type MetricResults } from './metricResults';
import { NEUTRAL_PERCENTILE, toNullable } from './numbers';
import {
  buildPoolDistributions,
  scoreAgainstPool,
  type PartScores,
  type PoolDistributions,
} from './poolDistributions';
import type { RatedStock } from './rankMarket';
import { hasCurrentScore, type ScoredDay, type ScoredStock } from './scoredDay';

/** The previous date, prepared for comparison with today. */
export interface Baseline {
  stocks: Map<string, ScoredStock>;
  distributions: PoolDistributions;
  snapshotRange: DateRange;
  hasPoolChanged: boolean;
}

/** Null when `previous` is absent or was scored by another version of the method. */
export function prepareBaseline(
  previous: ScoredDay | null,
  ratedStocks: RatedStock[],
): Baseline | null {
  if (previous?.methodVersion !== METHOD_VERSION) return null;
  const stocks = new Map(previous.stocks.map((stock) => [stock.code, stock]));
  const previousPool = previous.stocks.filter((stock) => stock.isInPool);
  const pool = ratedStocks.filter((stock) => stock.isInPool);
  return {
    stocks,
    distributions: buildPoolDistributions(
      previousPool.map((stock) => ({ security: stock, values: getMetricValues(stock.metrics) })),
    ),
    snapshotRange: getSnapshotRange(previous.date),
    hasPoolChanged:
      pool.length !== previousPool.length ||
      pool.some(({ security }) => !stocks.get(security.code)?.isInPool),
  };
}

/** Follows the metric that pushed the part furthest in the direction of `ownEffect`. */
function attributeOwnEffect(
  partId: PartId,
  ownEffect: number,
  ownScores: PartScores,
  transition: StockTransition,
): Attribution {
  const metricId = greatest(getPartMetricIds(partId), (id) => {
    const percentile = toNullable(ownScores.percentiles[id]) ?? NEUTRAL_PERCENTILE;
    const previousPercentile =
      transition.previousStock.metrics[id]?.percentile ?? NEUTRAL_PERCENTILE;
    return Math.sign(ownEffect) * METRICS[id].weight * (percentile - previousPercentile);
  });
  return metricId ? attributeMetricChange(metricId, transition) : attributeTo('windowShift');
}

/**
 * Splits the change of the total into parts, and names each part's cause. Today's metrics scored
 * against the previous pool give the stock's own effect; the rest is the effect of its peers.
 */
export function computeScoreChange(
  stock: RatedStock,
  metrics: MetricResults,
  baseline: Baseline,
): ScoreChange | null {
  const previousStock = baseline.stocks.get(stock.security.code);
  if (!previousStock || !hasCurrentScore(previousStock)) return null;
  const previousParts = previousStock.score.parts;
  const ownScores = scoreAgainstPool(stock, baseline.distributions);
  const transition = {
    facts: stock.facts,
    metrics,
    previousStock,
    previousSnapshotRange: baseline.snapshotRange,
  };

  const contributions = PART_IDS.filter((part) => stock.parts[part] !== previousParts[part])
    .map((part): PartContribution => {
      const partChange = stock.parts[part] - previousParts[part];
      const ownEffect = ownScores.parts[part] - previousParts[part];
      const { cause, report } =
        Math.abs(ownEffect) >= Math.abs(partChange - ownEffect)
          ? attributeOwnEffect(part, ownEffect, ownScores, transition)
          : attributeTo(baseline.hasPoolChanged ? 'poolChange' : 'peerChange');
      return { part, hundredths: PART_WEIGHTS[part] * partChange, cause, report };
    })
    .sort((entry, other) => Math.abs(other.hundredths) - Math.abs(entry.hundredths));

  const delta = stock.total - previousStock.score.total;
  return {
    previousDate: previousStock.date,
    delta,
    contributions,
    roundingHundredths: 100 * delta - sum(contributions, (entry) => entry.hundredths),
  };
}
