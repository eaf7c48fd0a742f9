import { createHash } from 'node:crypto';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

/** Binds a subscription to one user. The id is hashed because a store's id can contain a slash. */
export function getReceiptReference(
  firestore: Firestore,
  subscriptionId: string,
): DocumentReference {
  return firestore.doc(`receipts/${createHash('sha256').update(subscriptionId).digest('hex')}`);
}

export function queryUserReceipts(firestore: Firestore, uid: string): Query {
  return firestore.collection('receipts').where('userId', '==', uid);
}
