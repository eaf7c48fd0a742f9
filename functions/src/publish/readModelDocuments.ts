import { listClosuresAfter } from '@yukgak/domain/calendar';
import type { HomeSnapshot, Mover, StockCard } from '@yukgak/domain/documents/home';
import {
  encodeScreenerRows,
  type Screener,
  type ScreenerRow,
} from '@yukgak/domain/documents/screener';
import { encodeHistory, type StockHistory } from '@yukgak/domain/documents/stockHistory';
import type { HistoryPoint, Stock, StockDocument } from '@yukgak/domain/documents/stocks';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import { CARD_COUNT } from '@yukgak/domain/parts';
import { sort } from 'd3-array';
import { omit, pick, round } from 'es-toolkit';
import { hasCurrentScore, type ScoredDay, type ScoredStock } from '../scoring/scoredDay';
import { assertValidDocumentId, createWrite, type DocumentWrite } from './documentWrites';
import { getHistoryStartDate } from './scoreHistories';

const SCREENER_RATIO_DECIMALS = 4;

function getStockIdentity(stock: ScoredStock): Stock {
  return pick(stock, ['code', 'name', 'nameKo', 'market', 'industryId', 'usGroup']);
}

function listCards(day: ScoredDay): StockCard[] {
  const cards = day.stocks.filter(hasCurrentScore).flatMap((stock) => {
    const { rank, total, parts, shortSummary, shortSummaryKo } = stock.score;
    if (rank === null || rank > CARD_COUNT) return [];
    const delta = stock.change?.delta ?? null;
    return { ...getStockIdentity(stock), rank, total, parts, delta, shortSummary, shortSummaryKo };
  });
  return sort(cards, (card) => card.rank);
}

/** Home is public, so it holds only the free tier's movers. */
function listFreeMovers(day: ScoredDay): Mover[] {
  const movers = day.stocks
    .filter(hasCurrentScore)
    .filter(({ moverRank }) => moverRank !== null && moverRank <= TIER_LIMITS.free.moverCount);
  return sort(movers, (stock) => stock.moverRank).flatMap(
    ({ code, name, nameKo, score, change }) =>
      change ? { code, name, nameKo, total: score.total, delta: change.delta } : [],
  );
}

export function buildHomeWrite(day: ScoredDay): DocumentWrite {
  const home: HomeSnapshot = {
    ...pick(day, ['region', 'date', 'previousDate', 'poolSize', 'marketIndex', 'revisionCounts']),
    cards: listCards(day),
    movers: listFreeMovers(day),
    upcomingClosures: listClosuresAfter(day.region, day.date),
  };
  return createWrite('homeSnapshots', day.region, home);
}

function createScreenerRow(stock: ScoredStock): ScreenerRow {
  const score = hasCurrentScore(stock) ? stock.score : null;
  const { marketCap, revenueGrowth, debtRatio } = stock.keyFigures;
  return {
    isInPool: stock.isInPool,
    unscoredReason: stock.unscoredReason,
    revisionDirection: stock.revisionDirection,
    total: score?.total ?? null,
    parts: score?.parts ?? null,
    rank: score?.rank ?? null,
    topPercent: score?.topPercent ?? null,
    delta: score && (stock.change?.delta ?? null),
    marketCap: marketCap && round(marketCap),
    revenueGrowth: revenueGrowth && round(revenueGrowth, SCREENER_RATIO_DECIMALS),
    debtRatio: debtRatio && round(debtRatio, SCREENER_RATIO_DECIMALS),
    ...getStockIdentity(stock),
  };
}

export function buildScreenerWrite({ region, date, stocks }: ScoredDay): DocumentWrite {
  const screener: Screener = {
    region,
    date,
    rows: encodeScreenerRows(stocks.map(createScreenerRow)),
  };
  return createWrite('screeners', region, screener);
}

/** `histories` covers the PRO window; the public stock document gets the free tier's part of it. */
export function buildStockWrites(
  { date, stocks }: ScoredDay,
  histories: Map<string, HistoryPoint[]>,
): DocumentWrite[] {
  const freeStartDate = getHistoryStartDate('free', date);
  return stocks.flatMap((stock) => {
    const { code } = stock;
    const history = histories.get(code) ?? [];
    const stockDocument: StockDocument = {
      ...omit(stock, ['moverRank', 'revisionDirection']),
      history: history.filter((point) => point.date >= freeStartDate),
    };
    const stockHistory: StockHistory = { code, date, history: encodeHistory(history) };
    return [
      createWrite('stocks', code, stockDocument),
      createWrite('stockHistories', code, stockHistory),
    ];
  });
}

/**
 * Throws a `PublishError` when Firestore would reject a read model of `day`. The screener is the one
 * that grows with the market, and it repeats every unbounded field of the stock documents.
 */
export function assertReadModelsFit(day: ScoredDay): void {
  for (const { code } of day.stocks) assertValidDocumentId('stocks', code);
  buildScreenerWrite(day);
  buildHomeWrite(day);
}
