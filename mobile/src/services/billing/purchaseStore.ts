import type { Plan } from './billingService';

/** The part of billing that an App Store or Google Play library implements. */
export interface PurchaseStore {
  getPlans(): Promise<Plan[]>;
  /** Resolves with the receipt, or with null when the buyer cancels. */
  requestPurchase(planId: string): Promise<string | null>;
  /** The receipt of the subscription that this device's store account holds, if any. */
  findReceipt(): Promise<string | null>;
  openSubscriptionSettings(): Promise<void>;
}
