import type { Callables } from '@yukgak/domain/callables';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createCallableError } from '../accounts/callableRequests';
import type { ReceiptVerifier } from '../dependencies';
import { extendEntitlement } from './entitlements';
import { getReceiptReference } from './receipts';

const MAXIMUM_RECEIPT_LENGTH = 100_000;

export const purchaseRequestSchema: z.ZodType<Callables['verifyPurchase']['request']> =
  z.strictObject({
    receipt: z.string().min(1).max(MAXIMUM_RECEIPT_LENGTH),
  });

interface PurchaseDependencies {
  firestore: Firestore;
  receiptVerifier: ReceiptVerifier | null;
}

export async function verifyPurchase(
  { firestore, receiptVerifier }: PurchaseDependencies,
  uid: string,
  receipt: string,
): Promise<Callables['verifyPurchase']['response']> {
  if (!receiptVerifier)
    throw createCallableError('purchasesUnavailable', 'No receiptVerifier is configured.');
  const subscription = await receiptVerifier.verifyReceipt(receipt);
  if (!subscription)
    throw createCallableError('invalidReceipt', 'The store does not recognize the receipt.');

  return firestore.runTransaction(async (transaction) => {
    const receiptReference = getReceiptReference(firestore, subscription.subscriptionId);
    const storedReceipt = await transaction.get(receiptReference);
    if (storedReceipt.exists && storedReceipt.get('userId') !== uid) {
      throw createCallableError('receiptInUse', 'The receipt belongs to another account.');
    }
    const expiresAt = await extendEntitlement(firestore, transaction, uid, subscription.expiresAt);
    transaction.set(receiptReference, addSchemaVersion({ userId: uid }));
    return { expiresAt };
  });
}
