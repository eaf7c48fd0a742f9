import type { EntitlementDocument } from '@yukgak/domain/documents/users';
import type { Entitlement } from '@yukgak/domain/limits';

import type { AuthService } from '../auth/authService';
import { getCallableErrorReason } from '../callFunction';
import type { CallFunction } from '../callFunction';
import { createEmitter } from '../createEmitter';
import type { Database } from '../database';
import { BillingError, NO_ENTITLEMENT } from './billingService';
import type { BillingService } from './billingService';
import type { PurchaseStore } from './purchaseStore';

interface BillingOptions {
  auth: Pick<AuthService, 'getUser'>;
  database: Pick<Database, 'getDocument'>;
  callFunction: CallFunction;
  /** Without one there are no plans, and only an operator can grant PRO. */
  purchaseStore: PurchaseStore | null;
}

async function mapBillingErrors(request: Promise<Entitlement>): Promise<Entitlement> {
  try {
    return await request;
  } catch (cause) {
    if (cause instanceof BillingError) throw cause;
    const reason = getCallableErrorReason(cause);
    if (reason === 'receiptInUse') throw new BillingError('receiptInUse', { cause });
    throw new BillingError(reason === 'purchasesUnavailable' ? 'unavailable' : 'failed', { cause });
  }
}

/** The entitlement always comes from the server: a receipt counts only once it is verified there. */
export function createBillingService({
  auth,
  database,
  callFunction,
  purchaseStore,
}: BillingOptions): BillingService {
  const entitlementChanges = createEmitter<Entitlement>();
  let verifiedReceiptCount = 0;

  function reportEntitlement(uid: string | undefined, entitlement: Entitlement): void {
    if (uid === auth.getUser()?.uid) entitlementChanges.emit(entitlement);
  }

  async function getEntitlement(): Promise<Entitlement> {
    const uid = auth.getUser()?.uid;
    if (!uid) return NO_ENTITLEMENT;
    const initialReceiptCount = verifiedReceiptCount;
    const document = await database.getDocument<EntitlementDocument>(`entitlements/${uid}`);
    const entitlement = document ? { isPro: true, expiresAt: document.expiresAt } : NO_ENTITLEMENT;
    // A read that started before a purchase finished must not revoke that purchase.
    if (initialReceiptCount === verifiedReceiptCount) reportEntitlement(uid, entitlement);
    return entitlement;
  }

  async function verifyReceipt(receipt: string): Promise<Entitlement> {
    const uid = auth.getUser()?.uid;
    const { expiresAt } = await callFunction('verifyPurchase', { receipt });
    const entitlement = { isPro: true, expiresAt };
    verifiedReceiptCount += 1;
    reportEntitlement(uid, entitlement);
    return entitlement;
  }

  async function purchasePlan(planId: string): Promise<Entitlement> {
    if (!purchaseStore) throw new BillingError('unavailable');
    const receipt = await purchaseStore.requestPurchase(planId);
    if (receipt === null) throw new BillingError('cancelled');
    return verifyReceipt(receipt);
  }

  async function restorePurchase(): Promise<Entitlement> {
    const receipt = await purchaseStore?.findReceipt();
    return receipt ? verifyReceipt(receipt) : getEntitlement();
  }

  return {
    openSubscriptionSettings: purchaseStore && (() => purchaseStore.openSubscriptionSettings()),
    getPlans: async () => purchaseStore?.getPlans() ?? [],
    getEntitlement,
    purchase: (planId) => mapBillingErrors(purchasePlan(planId)),
    restore: () => mapBillingErrors(restorePurchase()),
    onChange: entitlementChanges.subscribe,
  };
}
