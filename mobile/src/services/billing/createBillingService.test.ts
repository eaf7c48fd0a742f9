import { FunctionsError } from 'firebase/functions';

import { createTestServices } from '../../testing/createTestServices';
import { OTHER_USER, TEST_USER } from '../../testing/fakeAuth';
import { createBillingService } from './createBillingService';
import type { PurchaseStore } from './purchaseStore';

const EXPIRES_AT = 2_000_000_000_000;
const PRO = { isPro: true, expiresAt: EXPIRES_AT };
const ENTITLEMENT_DOCUMENT = { [`entitlements/${TEST_USER.uid}`]: { expiresAt: EXPIRES_AT } };

function createStore(receipt: string | null): PurchaseStore {
  return {
    getPlans: jest.fn(),
    requestPurchase: async () => receipt,
    findReceipt: async () => receipt,
    openSubscriptionSettings: jest.fn(),
  };
}

function createBilling(purchaseStore: PurchaseStore | null, documents = {}) {
  const { auth, database } = createTestServices({ user: TEST_USER, documents });
  const callFunction = jest.fn().mockResolvedValue({ expiresAt: EXPIRES_AT });
  const billing = createBillingService({ auth, database, callFunction, purchaseStore });
  const listener = jest.fn();
  billing.onChange(listener);
  return { auth, billing, callFunction, database, listener };
}

describe('createBillingService', () => {
  test('sells nothing without a store', async () => {
    const { billing } = createBilling(null);
    expect(await billing.getPlans()).toEqual([]);
    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('restores an entitlement that an operator granted', async () => {
    expect(await createBilling(null, ENTITLEMENT_DOCUMENT).billing.restore()).toEqual(PRO);
  });

  test('sends nothing to the server after a cancelled purchase', async () => {
    const { billing, callFunction } = createBilling(createStore(null));
    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'cancelled' });
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('grants nothing for a receipt that the server refuses', async () => {
    const { billing, callFunction, listener } = createBilling(createStore('receipt'));
    callFunction.mockRejectedValue(
      new FunctionsError('already-exists', 'In use', { reason: 'receiptInUse' }),
    );
    await expect(billing.restore()).rejects.toMatchObject({ code: 'receiptInUse' });
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not revoke a purchase with a read that started before it', async () => {
    const { billing, database, listener } = createBilling(createStore('receipt'));
    const releaseRequests = database.holdRequests();
    const read = billing.getEntitlement();
    await billing.purchase('monthly');
    releaseRequests();
    await read;
    expect(listener.mock.calls).toEqual([[PRO]]);
  });

  test('does not report the entitlement of a user who has signed out', async () => {
    const { auth, billing, listener } = createBilling(null, ENTITLEMENT_DOCUMENT);
    const read = billing.getEntitlement();
    auth.setUser(OTHER_USER);
    await read;
    expect(listener).not.toHaveBeenCalled();
  });
});
