import type { Entitlement } from '@yukgak/domain/limits';

export interface Plan {
  id: string;
  period: 'monthly' | 'yearly';
  /** Formatted by the app store, in the buyer's currency. */
  price: string;
}

export type BillingErrorCode = 'cancelled' | 'receiptInUse' | 'unavailable' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing request failed: ${code}`, options);
    this.name = 'BillingError';
    this.code = code;
  }
}

export const NO_ENTITLEMENT: Entitlement = { isPro: false, expiresAt: null };

/** Acts for the signed-in user. `purchase` and `restore` reject with a `BillingError`. */
export interface BillingService {
  /** Opens the app store's subscription page. Null when nothing is sold through an app store. */
  openSubscriptionSettings: (() => Promise<void>) | null;
  /** Empty when subscriptions are not on sale. */
  getPlans(): Promise<Plan[]>;
  getEntitlement(): Promise<Entitlement>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Reports each entitlement that the three methods above obtain for the current user. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
