import type { IsoDate } from '../dates';
import type { IndustryId } from '../markets';

export const MARKET_INDEX_COMPONENT_IDS = {
  overheat: ['priceToAverage', 'return20d', 'breadth', 'turnover'],
  sentiment: [
    'advancingShare',
    'volatility',
    'netBuying',
    'creditSpread',
    'exchangeRate',
    'newsSentiment',
  ],
} as const;

export type MarketIndexId = keyof typeof MARKET_INDEX_COMPONENT_IDS;

/** The available components of one index, each 0–100. */
type MarketIndexComponents<TId extends MarketIndexId> = Partial<
  Record<(typeof MARKET_INDEX_COMPONENT_IDS)[TId][number], number>
>;

/** `marketIndex/{date}`. An index is null when fewer than three of its components are available. */
export interface MarketIndex {
  date: IsoDate;
  overheat: number | null;
  sentiment: number | null;
  components: { [TId in MarketIndexId]: MarketIndexComponents<TId> };
  kospiClose: number;
}

/** `industries/{id}`, for Korea. */
export interface Industry {
  id: IndustryId;
  name: string;
  nameKo: string;
  date: IsoDate;
  /** Null when the pool holds no stock of the industry. */
  avgScore: number | null;
  /** Null until four weeks of scores are stored. */
  change4w: number | null;
  memberCount: number;
}

export const INVESTOR_TYPES = ['foreign', 'institution', 'individual', 'otherCorp'] as const;
export type InvestorType = (typeof INVESTOR_TYPES)[number];

/** The `code` of the flow for KOSPI as a whole. */
export const MARKET_FLOW_CODE = 'MARKET';

/** `investorFlow/{code}_{date}`: net buying in KRW; null where the source has no figure. */
export interface InvestorFlow extends Record<InvestorType, number | null> {
  code: string;
  date: IsoDate;
  /** True when the amounts are shares × close and `otherCorp` is the residual. */
  isEstimated: boolean;
}
