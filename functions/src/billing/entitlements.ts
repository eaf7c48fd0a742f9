import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import type { EntitlementDocument } from '@yukgak/domain/documents/users';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { createCallableError } from '../accounts/callableRequests';
import { getTombstoneReference } from '../accounts/tombstones';

export function getEntitlementReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.doc(`entitlements/${uid}`);
}

/**
 * Moves the user's expiry to `expiresAt` unless it is already later, so that restoring an old receipt
 * never shortens a subscription. Returns the resulting expiry, in epoch milliseconds.
 */
export async function extendEntitlement(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  expiresAt: number,
): Promise<number> {
  if ((await transaction.get(getTombstoneReference(firestore, uid))).exists) {
    throw createCallableError('accountDeleted', `The account ${uid} has been deleted.`);
  }
  const reference = getEntitlementReference(firestore, uid);
  const storedExpiry: Timestamp | undefined = (await transaction.get(reference)).get('expiresAt');
  const latestExpiry = Math.max(expiresAt, storedExpiry?.toMillis() ?? 0);
  const entitlement: EntitlementDocument<Timestamp> = {
    expiresAt: Timestamp.fromMillis(latestExpiry),
  };
  transaction.set(reference, addSchemaVersion(entitlement));
  return latestExpiry;
}
