import type { Language } from '@yukgak/domain/markets';
import type { MetricId } from '@yukgak/domain/metrics';
import type { TagId } from '@yukgak/domain/tags';
import type { StockFacts } from '../facts/stockFacts';

export type Text = Record<Language, string>;

export interface Wording {
  sentence: Text;
  /** For a card: at most 34 characters in English and 22 in Korean. */
  short: Text;
}

/** One measured metric of one stock. */
export interface Observation {
  value: number;
  facts: StockFacts;
  /** False when the metric was ranked in the whole pool. */
  isRankedInGroup(): boolean;
}

/** A statement about a stock. It is made only when both its percentile and its raw fact support it. */
export interface Finding {
  metricId: MetricId;
  tag: TagId | null;
  /** Replaces the usual percentile limit: a minimum for a strength, a maximum for a warning. */
  percentileLimit?: number;
  isSupported(observation: Observation): boolean;
  createWording(observation: Observation): Wording;
}
