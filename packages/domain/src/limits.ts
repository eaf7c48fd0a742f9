export type Tier = 'free' | 'pro';

export interface Entitlement {
  isPro: boolean;
  /** Epoch milliseconds. */
  expiresAt: number | null;
}

/** Day counts are calendar days; null means no limit. */
export interface TierLimits {
  historyDayCount: number;
  revisionCount: number;
  moverCount: number;
  minimumRangeWidth: number;
  filingDayCount: number | null;
  watchDayCount: number | null;
  hasScoreTracking: boolean;
  hasStockFlow: boolean;
}

export const TIER_LIMITS = {
  free: {
    historyDayCount: 14,
    revisionCount: 5,
    moverCount: 5,
    minimumRangeWidth: 20,
    filingDayCount: 7,
    watchDayCount: 14,
    hasScoreTracking: false,
    hasStockFlow: false,
  },
  pro: {
    historyDayCount: 60,
    revisionCount: 20,
    moverCount: 20,
    minimumRangeWidth: 5,
    filingDayCount: null,
    watchDayCount: null,
    hasScoreTracking: true,
    hasStockFlow: true,
  },
} as const satisfies Record<Tier, TierLimits>;

/** The largest `limit` that the rules accept on a query of a shared collection. */
export const MAXIMUM_QUERY_LIMIT = 100;

export function getTier({ isPro, expiresAt }: Entitlement, currentTime: number): Tier {
  return isPro && expiresAt !== null && currentTime < expiresAt ? 'pro' : 'free';
}
