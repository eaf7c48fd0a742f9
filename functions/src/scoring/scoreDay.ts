import type { IsoDate } from '@yukgak/domain/dates';
import type { DailyScore, RevisionDirection } from '@yukgak/domain/documents/scores';
import type { Region } from '@yukgak/domain/markets';
import { METHOD_VERSION } from '@yukgak/domain/parts';
import type { MarketHistory } from '../sources/marketHistory';
import { listRiskFlags } from './eligibility';
import { explainScore } from './explanations/explainScore';
import { getDailyReturn } from './facts/prices';
import { buildKeyFigures, listQuarterResults } from './keyFigures';
import { computeMarketIndex } from './marketIndex';
import { buildMetricResults } from './metricResults';
import { rankMovers } from './movers';
import { countBelow, roundTo, sortKnownValues, toNullable } from './numbers';
import { listImputedParts } from './poolDistributions';
import { rankMarket, type ListedStock, type RankedMarket, type RatedStock } from './rankMarket';
import { countRevisions, getRevisionDirection, listRevisions } from './revisions';
import { computeScoreChange, prepareBaseline, type Baseline } from './scoreChange';
import type { ScoredDay, ScoredStock } from './scoredDay';

interface DayContext {
  region: Region;
  date: IsoDate;
  isBackfilled: boolean;
  market: RankedMarket;
  poolTotals: Float64Array;
  baseline: Baseline | null;
}

type ScoreFields = Pick<ScoredStock, 'isInPool' | 'score' | 'change' | 'metrics'>;

function computeTopPercent(total: number, poolTotals: Float64Array): number {
  const atOrAboveCount = poolTotals.length - countBelow(poolTotals, total);
  return atOrAboveCount === 0 ? 1 : Math.ceil((100 * atOrAboveCount) / poolTotals.length);
}

function buildScoreFields(stock: RatedStock, context: DayContext): ScoreFields {
  const { region, date, isBackfilled, market, poolTotals, baseline } = context;
  const { code } = stock.security;
  const metrics = buildMetricResults(stock, date);
  const score: DailyScore = {
    code,
    region,
    date,
    total: stock.total,
    parts: stock.parts,
    imputedParts: listImputedParts(stock.values),
    ...explainScore(stock, market.distributions),
    rank: market.ranks.get(code) ?? null,
    topPercent: computeTopPercent(stock.total, poolTotals),
    close: stock.facts.close,
    methodVersion: METHOD_VERSION,
    isBackfilled,
  };
  const change = baseline && computeScoreChange(stock, metrics, baseline);
  return { isInPool: stock.isInPool, score, change, metrics };
}

function buildUnscoredFields(
  { unscoredReason }: ListedStock,
  previousStock: ScoredStock | undefined,
): ScoreFields {
  const lastScored =
    unscoredReason === 'halted' || unscoredReason === 'delisted' ? previousStock : undefined;
  return {
    isInPool: false,
    score: lastScored?.score ?? null,
    change: null,
    metrics: lastScored?.metrics ?? {},
  };
}

function buildScoredStock(
  stock: ListedStock,
  scoreFields: ScoreFields,
  revisionDirection: RevisionDirection | null,
  { date, market }: DayContext,
): ScoredStock {
  const { security, facts } = stock;
  const { lastPrice } = facts;
  const hasTraded = lastPrice?.date === date && lastPrice.volume > 0;
  return {
    code: security.code,
    name: security.name,
    nameKo: security.nameKo,
    market: security.market,
    industryId: security.industryId,
    usGroup: market.usGroups.get(security.code) ?? null,
    date,
    isFinancial: security.isFinancial,
    close: toNullable(facts.close),
    priceChange: hasTraded ? toNullable(roundTo(getDailyReturn(lastPrice), 6)) : null,
    unscoredReason: stock.unscoredReason,
    commonShareCode: security.commonShareCode,
    riskFlags: listRiskFlags(facts),
    keyFigures: buildKeyFigures(stock),
    quarters: listQuarterResults(facts.statements),
    moverRank: null,
    revisionDirection,
    ...scoreFields,
  };
}

function getTargetDirection({ values }: ListedStock): RevisionDirection | null {
  const revision = values.targetRevision4w;
  return Number.isNaN(revision) ? null : getRevisionDirection(100 * revision);
}

/**
 * Scores one region on `date`, from the facts public on that date. `previous` is the published
 * result of the preceding scoring date, from which the changes are measured.
 */
export function scoreDay(
  history: MarketHistory,
  date: IsoDate,
  previous: ScoredDay | null,
  { isBackfilled = false }: { isBackfilled?: boolean } = {},
): ScoredDay {
  const { region, indicators } = history;
  if (previous && (previous.region !== region || previous.date >= date)) {
    throw new Error(
      `previous must be a ${region} day before ${date}, but is ${previous.region} ${previous.date}`,
    );
  }

  const market = rankMarket(history, date);
  const { listedStocks, ratedStocks } = market;
  const pool = ratedStocks.filter((stock) => stock.isInPool);
  const poolTotals = sortKnownValues(pool.map((stock) => stock.total));
  const baseline = prepareBaseline(previous, ratedStocks);
  const context = { region, date, isBackfilled, market, poolTotals, baseline };

  const isKorea = region === 'KR';
  const poolCodes = new Set(pool.map((stock) => stock.security.code));
  const revisions = isKorea ? listRevisions(listedStocks, poolCodes, date) : [];
  const directions = new Map(revisions.map(({ code, direction }) => [code, direction]));
  const ratedByCode = new Map(ratedStocks.map((stock) => [stock.security.code, stock]));
  const previousStocks = new Map(previous?.stocks.map((stock) => [stock.code, stock]));

  const stocks = listedStocks.map((stock) => {
    const { code } = stock.security;
    const ratedStock = ratedByCode.get(code);
    const scoreFields = ratedStock
      ? buildScoreFields(ratedStock, context)
      : buildUnscoredFields(stock, previousStocks.get(code));
    const direction = isKorea ? (directions.get(code) ?? null) : getTargetDirection(stock);
    return buildScoredStock(stock, scoreFields, direction, context);
  });
  const moverRanks = rankMovers(stocks, previousStocks);
  for (const stock of stocks) stock.moverRank = moverRanks.get(stock.code) ?? null;

  const allFacts = listedStocks.map((stock) => stock.facts);
  return {
    region,
    date,
    previousDate: previous?.date ?? null,
    methodVersion: METHOD_VERSION,
    poolSize: pool.length,
    stocks,
    revisions,
    revisionCounts: isKorea ? countRevisions(revisions) : null,
    marketIndex: indicators && computeMarketIndex(indicators, allFacts, date),
  };
}
