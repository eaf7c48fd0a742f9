import type { Plan } from '@yukgak/mobile/src/services/billing/billingService';
import type { PurchaseStore } from '@yukgak/mobile/src/services/billing/purchaseStore';
import { millisecondsInDay } from 'date-fns/constants';

import { createFakeReceipt } from '../functions/fakeReceipts';
import { devClock } from './devClock';
import { getDevSettings, updateDevSettings } from './devSettings';

const MONTHLY_PLAN: Plan = { id: 'pro.monthly', period: 'monthly', price: '₩4,900' };
const YEARLY_PLAN: Plan = { id: 'pro.yearly', period: 'yearly', price: '₩49,000' };

/** An app store whose receipts the dev functions accept. The dev panel sets its next result. */
export const fakePurchaseStore: PurchaseStore = {
  getPlans: async () => [MONTHLY_PLAN, YEARLY_PLAN],
  async requestPurchase(planId) {
    const { nextPurchaseResult } = getDevSettings();
    updateDevSettings({ nextPurchaseResult: 'success' });
    if (nextPurchaseResult === 'cancelled') return null;
    if (nextPurchaseResult === 'failed')
      throw new Error(`The fake store declined planId "${planId}"`);

    // The rules compare the expiry with the real time, and the app with the dev clock.
    const startTime = Math.max(Date.now(), devClock.getTime());
    const dayCount = planId === YEARLY_PLAN.id ? 365 : 30;
    const receipt = createFakeReceipt({
      subscriptionId: Math.random().toString(36).slice(2),
      expiresAt: startTime + dayCount * millisecondsInDay,
    });
    updateDevSettings({ receipt });
    return receipt;
  },
  findReceipt: async () => getDevSettings().receipt,
  // The panel is where a fake subscription is ended.
  openSubscriptionSettings: async () => updateDevSettings({ isPanelOpen: true }),
};
