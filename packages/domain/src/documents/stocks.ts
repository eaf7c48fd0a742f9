import type { IsoDate } from '../dates';
import type { IndustryId, Market, UsGroup } from '../markets';
import type { MetricId } from '../metrics';
import type { Parts } from '../parts';
import type { DailyScore, ReportReference, ScoreChange } from './scores';

export interface Stock {
  code: string;
  name: string;
  nameKo: string;
  market: Market;
  industryId: IndustryId | null;
  usGroup: UsGroup | null;
}

export type UnscoredReason =
  'preferredShare' | 'spac' | 'fund' | 'halted' | 'newListing' | 'insufficientData' | 'delisted';

export type RiskFlag = 'administrativeIssue' | 'investmentCaution' | 'negativeEquity';

export interface MetricResult {
  /** The ranked value, as a ratio: 0.936 is 93.6%, and an earnings yield of 0.125 is a PER of 8. */
  value: number;
  /** 0–100; higher is better whichever direction the metric has. */
  percentile: number;
  /** The quarter's end for a statement metric; the snapshot or trading date for the others. */
  periodEnd: IsoDate;
  report: ReportReference | null;
}

/** Ratios are plain (0.5 is 50%); amounts are in the trading currency. Null means unknown. */
export interface KeyFigures {
  marketCap: number | null;
  /** Four quarters' EPS / close. PER is its inverse, or "Loss" when it is negative. */
  earningsYield: number | null;
  forwardEarningsYield: number | null;
  /** BPS / close, the inverse of PBR. */
  bookYield: number | null;
  returnOnEquity: number | null;
  debtRatio: number | null;
  revenueGrowth: number | null;
  targetPrice: number | null;
}

export interface QuarterResult {
  periodEnd: IsoDate;
  currency: string;
  revenue: number | null;
  profit: number | null;
  profitMeasure: 'operatingProfit' | 'preTaxIncome' | 'netIncome';
}

export interface HistoryPoint {
  date: IsoDate;
  total: number;
  parts: Parts;
  /** On the split basis of the document's date. */
  close: number;
  isBackfilled: boolean;
}

/** `stocks/{code}` */
export interface StockDocument extends Stock {
  date: IsoDate;
  isFinancial: boolean;
  isInPool: boolean;
  close: number | null;
  /** The day's return, as a ratio. */
  priceChange: number | null;
  unscoredReason: UnscoredReason | null;
  /** For a preferred share, the code of its common share. */
  commonShareCode: string | null;
  riskFlags: RiskFlag[];
  /** The score for `date`; for a halted or delisted stock, its last score. */
  score: DailyScore | null;
  change: ScoreChange | null;
  metrics: Partial<Record<MetricId, MetricResult>>;
  keyFigures: KeyFigures;
  /** Up to eight quarters, oldest first. */
  quarters: QuarterResult[];
  /** The free tier's window, oldest first. */
  history: HistoryPoint[];
}
