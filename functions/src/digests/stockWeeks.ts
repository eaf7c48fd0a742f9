import type {
  ChangeCause,
  DailyScore,
  PartContribution,
  Revision,
} from '@yukgak/domain/documents/scores';
import type { Stock, UnscoredReason } from '@yukgak/domain/documents/stocks';
import { PART_IDS, PART_WEIGHTS, type PartId } from '@yukgak/domain/parts';
import { greatest, group, rollups, sort, sum } from 'd3-array';
import { hasCurrentScore, type ScoredDay, type ScoredStock } from '../scoring/scoredDay';

export interface PartChange {
  part: PartId;
  from: number;
  to: number;
  /** The effect on the total, in hundredths of a point. */
  hundredths: number;
  /** The cause that moved the part furthest in its direction; null when it changed during a halt. */
  cause: ChangeCause | null;
}

export interface StockWeek extends Pick<Stock, 'code' | 'name' | 'nameKo' | 'market'> {
  /** Null when the stock had no comparable score before the week. */
  startScore: DailyScore | null;
  endScore: DailyScore | null;
  unscoredReason: UnscoredReason | null;
  close: number | null;
  /** The week's return as a ratio, unaffected by splits. Null when the stock did not trade. */
  priceChange: number | null;
  /** The largest effect first. */
  partChanges: PartChange[];
  revision: Revision | null;
}

/** What one day adds to a stock's week. */
export type StockMove = Pick<ScoredStock, 'code' | 'priceChange' | 'change'>;

function getCurrentScore(stock: ScoredStock | undefined): DailyScore | null {
  return stock && hasCurrentScore(stock) ? stock.score : null;
}

function findMainCause(contributions: PartContribution[], direction: number): ChangeCause | null {
  const effects = rollups(
    contributions,
    (entries) => direction * sum(entries, ({ hundredths }) => hundredths),
    ({ cause }) => cause,
  );
  const [cause, effect] = greatest(effects, ([, value]) => value) ?? [null, 0];
  return effect > 0 ? cause : null;
}

function listPartChanges(start: DailyScore, end: DailyScore, moves: StockMove[]): PartChange[] {
  const contributions = moves.flatMap(({ change }) => change?.contributions ?? []);
  const changes = PART_IDS.filter((part) => start.parts[part] !== end.parts[part]).map((part) => {
    const from = start.parts[part];
    const to = end.parts[part];
    const cause = findMainCause(
      contributions.filter((entry) => entry.part === part),
      Math.sign(to - from),
    );
    return { part, from, to, hundredths: PART_WEIGHTS[part] * (to - from), cause };
  });
  return sort(changes, ({ hundredths }) => -Math.abs(hundredths));
}

function compoundReturns(moves: StockMove[]): number | null {
  const returns = moves.flatMap(({ priceChange }) => priceChange ?? []);
  if (returns.length === 0) return null;
  return returns.reduce((growth, dailyReturn) => growth * (1 + dailyReturn), 1) - 1;
}

/** `moves` holds the days after `startDay`, up to and including `endDay`. */
export function buildStockWeeks(
  startDay: ScoredDay,
  endDay: ScoredDay,
  moves: StockMove[],
): StockWeek[] {
  const isComparable = startDay.methodVersion === endDay.methodVersion;
  const startStocks = new Map(startDay.stocks.map((stock) => [stock.code, stock]));
  const revisions = new Map(endDay.revisions.map((revision) => [revision.code, revision]));
  const movesByCode = group(moves, ({ code }) => code);

  return endDay.stocks.map((stock) => {
    const { code, name, nameKo, market, unscoredReason, close } = stock;
    const stockMoves = movesByCode.get(code) ?? [];
    const startScore = isComparable ? getCurrentScore(startStocks.get(code)) : null;
    const endScore = getCurrentScore(stock);
    return {
      code,
      name,
      nameKo,
      market,
      startScore,
      endScore,
      unscoredReason,
      close,
      priceChange: compoundReturns(stockMoves),
      partChanges: startScore && endScore ? listPartChanges(startScore, endScore, stockMoves) : [],
      revision: revisions.get(code) ?? null,
    };
  });
}

/** Null unless the stock was scored at both ends of the week. */
export function getWeeklyDelta({ startScore, endScore }: StockWeek): number | null {
  return startScore && endScore ? endScore.total - startScore.total : null;
}
