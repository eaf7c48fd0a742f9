import type { IsoDate } from '@yukgak/domain/dates';
import type { UnscoredReason } from '@yukgak/domain/documents/stocks';
import type { UsGroup } from '@yukgak/domain/markets';
import { computeTotal, computeWeightedSum } from '@yukgak/domain/parts';
import { ascending } from 'd3-array';
import type { MarketHistory, Security, SecurityHistory } from '../sources/marketHistory';
import { getUnscoredReason } from './eligibility';
import { getScoringDates } from './facts/scoringDates';
import { collectStockFacts, type StockFacts } from './facts/stockFacts';
import { computeMetricValues } from './metricFormulas';
import type { MetricValues } from './metricValues';
import { selectPool } from './pool';
import {
  buildPoolDistributions,
  scoreAgainstPool,
  type PartScores,
  type PoolDistributions,
} from './poolDistributions';
import { assignUsGroups } from './usGroups';

export interface ListedStock {
  security: Security;
  facts: StockFacts;
  values: MetricValues;
  unscoredReason: UnscoredReason | null;
}

export interface RatedStock extends Omit<ListedStock, 'unscoredReason'>, PartScores {
  total: number;
  isInPool: boolean;
}

export interface RankedMarket {
  /** Ordered by code. */
  listedStocks: ListedStock[];
  /** The stocks that have a score, in rank order. */
  ratedStocks: RatedStock[];
  ranks: Map<string, number>;
  usGroups: Map<string, UsGroup>;
  distributions: PoolDistributions;
}

type RankKey = Pick<RatedStock, 'total' | 'parts'> & { security: Pick<Security, 'code'> };

function isListedBy({ prices: [firstPrice] }: SecurityHistory, date: IsoDate): boolean {
  return !firstPrice || firstPrice.date <= date;
}

export function compareForRank(stock: RankKey, other: RankKey): number {
  return (
    other.total - stock.total ||
    other.parts.soundness - stock.parts.soundness ||
    computeWeightedSum(other.parts) - computeWeightedSum(stock.parts) ||
    ascending(stock.security.code, other.security.code)
  );
}

/** One date's metrics, pool, parts, totals and ranks. */
export function rankMarket(history: MarketHistory, date: IsoDate): RankedMarket {
  const dates = getScoringDates(date);
  const listedStocks = history.securities
    .filter((securityHistory) => isListedBy(securityHistory, date))
    .map((securityHistory): ListedStock => {
      const facts = collectStockFacts(securityHistory, dates);
      const values = computeMetricValues(facts);
      const unscoredReason = getUnscoredReason(facts, values, date);
      return { security: facts.security, facts, values, unscoredReason };
    })
    .sort((stock, other) => ascending(stock.security.code, other.security.code));

  const scoredStocks = listedStocks.filter((stock) => stock.unscoredReason === null);
  const poolCodes = selectPool(
    scoredStocks.map((stock) => stock.facts),
    history.region,
    date,
  );
  const distributions = buildPoolDistributions(
    scoredStocks.filter((stock) => poolCodes.has(stock.security.code)),
  );
  const ratedStocks = scoredStocks
    .map((stock): RatedStock => {
      const { security, facts, values } = stock;
      const { percentiles, parts } = scoreAgainstPool(stock, distributions);
      const isInPool = poolCodes.has(security.code);
      return { security, facts, values, percentiles, parts, total: computeTotal(parts), isInPool };
    })
    .sort(compareForRank);

  const isUs = history.region === 'US';
  const popularCodes = history.popularity.find((ranking) => ranking.date === date)?.codes ?? [];
  const usGroups = isUs ? assignUsGroups(ratedStocks, popularCodes) : new Map<string, UsGroup>();
  const rankedCodes = ratedStocks
    .map((stock) => stock.security.code)
    .filter((code) => (isUs ? usGroups : poolCodes).has(code));
  const ranks = new Map(rankedCodes.map((code, index) => [code, index + 1]));
  return { listedStocks, ratedStocks, ranks, usGroups, distributions };
}
