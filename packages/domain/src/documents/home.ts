import type { IsoDate } from '../dates';
import type { Region } from '../markets';
import type { Parts } from '../parts';
import type { MarketIndex } from './market';
import type { RevisionCounts, ScoreDelta } from './scores';
import type { Stock } from './stocks';

export interface StockCard extends Stock {
  rank: number;
  total: number;
  parts: Parts;
  /** Null when the stock had no comparable score on the previous date. */
  delta: number | null;
  shortSummary: string;
  shortSummaryKo: string;
}

export type Mover = Pick<ScoreDelta, 'code' | 'name' | 'nameKo' | 'total' | 'delta'>;

/** `homeSnapshots/{region}`: all of Home in one read. */
export interface HomeSnapshot {
  region: Region;
  date: IsoDate;
  previousDate: IsoDate | null;
  poolSize: number;
  cards: StockCard[];
  /** The free tier's movers. */
  movers: Mover[];
  /** Korea only. */
  marketIndex: MarketIndex | null;
  /** Korea only. */
  revisionCounts: RevisionCounts | null;
  upcomingClosures: IsoDate[];
}

/** `config/accessWindows`: the rules compare with these dates, never with a device's clock. */
export interface AccessWindows {
  date: IsoDate;
  freeScoreStartDate: IsoDate;
  proScoreStartDate: IsoDate;
  freeFilingStartDate: IsoDate;
}
