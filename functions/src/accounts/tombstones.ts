import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/**
 * Exists from the moment a deletion starts. A job that writes a user's data reads it in the same
 * transaction, so nothing is recreated after the deletion has passed.
 */
export function getTombstoneReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.doc(`deletedUsers/${uid}`);
}
