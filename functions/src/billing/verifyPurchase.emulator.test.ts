import { expect, test } from 'vitest';
import { createTestFirestore } from '../testing/createTestFirestore';
import { grantPro } from './grantPro';
import { verifyPurchase } from './verifyPurchase';

const SUBSCRIPTIONS = {
  january: { subscriptionId: 'store/1', expiresAt: 1_000 },
  february: { subscriptionId: 'store/1', expiresAt: 2_000 },
};

function createDependencies() {
  const receiptVerifier = { verifyReceipt: async (receipt) => SUBSCRIPTIONS[receipt] ?? null };
  return { firestore: createTestFirestore(), receiptVerifier, clock: () => 0 };
}

test('a renewal extends the entitlement', async () => {
  const dependencies = createDependencies();
  await verifyPurchase(dependencies, 'owner', 'january');
  expect(await verifyPurchase(dependencies, 'owner', 'february')).toEqual({ expiresAt: 2_000 });
});

test('an older receipt does not shorten a granted entitlement', async () => {
  const dependencies = createDependencies();
  await grantPro(dependencies, 'owner', 1);
  expect(await verifyPurchase(dependencies, 'owner', 'january')).toEqual({ expiresAt: 86_400_000 });
});

test('a renewed receipt cannot serve a second account', async () => {
  const dependencies = createDependencies();
  await verifyPurchase(dependencies, 'owner', 'january');
  await expect(verifyPurchase(dependencies, 'other', 'february')).rejects.toMatchObject({
    details: { reason: 'receiptInUse' },
  });
});

test('of two accounts that present one receipt at once, one gets the entitlement', async () => {
  const dependencies = createDependencies();
  await Promise.allSettled(
    ['owner', 'other'].map((uid) => verifyPurchase(dependencies, uid, 'january')),
  );
  expect((await dependencies.firestore.collection('entitlements').get()).size).toBe(1);
});

test('an unrecognized receipt is rejected', async () => {
  await expect(verifyPurchase(createDependencies(), 'owner', 'forged')).rejects.toMatchObject({
    details: { reason: 'invalidReceipt' },
  });
});

test('every receipt is rejected without a verifier', async () => {
  const dependencies = { ...createDependencies(), receiptVerifier: null };
  await expect(verifyPurchase(dependencies, 'owner', 'january')).rejects.toMatchObject({
    details: { reason: 'purchasesUnavailable' },
  });
});
