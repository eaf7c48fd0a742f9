import type { Entitlement } from '@yukgak/domain/limits';

import { NO_ENTITLEMENT } from '../services/billing/billingService';
import type { BillingService, Plan } from '../services/billing/billingService';
import { createEmitter } from '../services/createEmitter';

export const PRO_ENTITLEMENT: Entitlement = {
  isPro: true,
  expiresAt: Date.parse('2099-01-01T00:00:00Z'),
};

const PLANS: Plan[] = [
  { id: 'monthly', period: 'monthly', price: '₩4,900' },
  { id: 'yearly', period: 'yearly', price: '₩49,000' },
];

export interface FakeBilling extends BillingService {
  setEntitlement(entitlement: Entitlement): void;
}

export function createFakeBilling(initialEntitlement: Entitlement = NO_ENTITLEMENT): FakeBilling {
  const entitlementChanges = createEmitter<Entitlement>();
  let currentEntitlement = initialEntitlement;

  function setEntitlement(entitlement: Entitlement): Entitlement {
    currentEntitlement = entitlement;
    entitlementChanges.emit(entitlement);
    return entitlement;
  }

  return {
    setEntitlement,
    openSubscriptionSettings: () => Promise.resolve(),
    getPlans: async () => PLANS,
    getEntitlement: async () => setEntitlement(currentEntitlement),
    purchase: async () => setEntitlement(PRO_ENTITLEMENT),
    restore: async () => setEntitlement(currentEntitlement),
    onChange: entitlementChanges.subscribe,
  };
}
