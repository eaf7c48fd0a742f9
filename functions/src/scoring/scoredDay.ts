import type { IsoDate } from '@yukgak/domain/dates';
import type { MarketIndex } from '@yukgak/domain/documents/market';
import type {
  DailyScore,
  Revision,
  RevisionCounts,
  RevisionDirection,
} from '@yukgak/domain/documents/scores';
import type { StockDocument } from '@yukgak/domain/documents/stocks';
import type { Region } from '@yukgak/domain/markets';

/**
 * One security on one date. `change` is set whenever both dates have a comparable score, also for a
 * zero delta. A halted or delisted stock keeps its last `score`, `metrics` and `close`.
 */
export interface ScoredStock extends Omit<StockDocument, 'history'> {
  /** 1–20 for the day's sharp movers. */
  moverRank: number | null;
  /** Korea: the profit estimate's direction over four weeks. US: the target price's. */
  revisionDirection: RevisionDirection | null;
}

/** The result of scoring one region on one date. It is plain JSON, and an input of the next date. */
export interface ScoredDay {
  region: Region;
  date: IsoDate;
  previousDate: IsoDate | null;
  methodVersion: number;
  poolSize: number;
  /** Every security listed on or before `date`, ordered by code. */
  stocks: ScoredStock[];
  /** Every Korean stock with both estimates, ordered by code. Empty for the US. */
  revisions: Revision[];
  /** Korea only. */
  revisionCounts: RevisionCounts | null;
  /** Korea only. */
  marketIndex: MarketIndex | null;
}

/** Narrows to a stock whose `score` belongs to the stock's own date. */
export function hasCurrentScore(stock: ScoredStock): stock is ScoredStock & { score: DailyScore } {
  return stock.unscoredReason === null && stock.score !== null;
}
