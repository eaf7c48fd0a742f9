import type { IndustryId, Region } from '../markets';
import type { Parts } from '../parts';
import type { ScoreRange } from './scoreRange';

/** `KR` is KOSPI and KOSDAQ together. No value mixes regions, whose scores are not comparable. */
export const MARKET_FILTERS = ['KR', 'KOSPI', 'KOSDAQ', 'US'] as const;
export type MarketFilter = (typeof MARKET_FILTERS)[number];

export const SORT_IDS = [
  'total',
  'rise',
  'fall',
  'revenueGrowth',
  'debtRatio',
  'marketCap',
] as const;
export type SortId = (typeof SORT_IDS)[number];

/** A null condition accepts every stock. */
export interface Conditions {
  market: MarketFilter;
  isRankedOnly: boolean;
  industryId: IndustryId | null;
  /** Exclusive ratios: 0.1 is 10%. */
  revenueGrowthAbove: number | null;
  debtRatioBelow: number | null;
  revisionDirection: 'up' | 'down' | null;
  /** Inclusive. */
  partMinimums: Partial<Parts>;
}

export interface Criteria {
  range: ScoreRange;
  conditions: Conditions;
  sortId: SortId;
}

export const DEFAULT_CONDITIONS: Conditions = {
  market: 'KR',
  isRankedOnly: true,
  industryId: null,
  revenueGrowthAbove: null,
  debtRatioBelow: null,
  revisionDirection: null,
  partMinimums: {},
};

export function getFilterRegion(market: MarketFilter): Region {
  return market === 'US' ? 'US' : 'KR';
}
