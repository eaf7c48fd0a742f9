import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import type { Firestore } from 'firebase-admin/firestore';
import { getTombstoneReference } from '../accounts/tombstones';

/** A document under `users/{uid}`; `path` is relative to it. */
interface UserDocument {
  path: string;
  data: object;
}

export interface UserDelivery {
  uid: string;
  /** Written together. The existence of the first means that the delivery was already made. */
  documents: [UserDocument, ...UserDocument[]];
}

/**
 * Writes each delivery at most once, and never for a deleted user. The tombstones are read in the
 * writing transaction, so a write either precedes the tombstone, and is removed by the deletion
 * that follows it, or does not happen. Returns the deliveries that this call wrote.
 */
export async function createUserDocuments<TDelivery extends UserDelivery>(
  firestore: Firestore,
  deliveries: TDelivery[],
): Promise<TDelivery[]> {
  if (deliveries.length === 0) return [];
  const guardReferences = deliveries.flatMap(({ uid, documents: [{ path }] }) => [
    getTombstoneReference(firestore, uid),
    firestore.doc(`users/${uid}/${path}`),
  ]);
  return firestore.runTransaction(async (transaction) => {
    const guards = await transaction.getAll(...guardReferences, { fieldMask: [] });
    const pending = deliveries.filter(
      (_, index) => !guards[2 * index]?.exists && !guards[2 * index + 1]?.exists,
    );
    for (const { uid, documents } of pending) {
      for (const { path, data } of documents) {
        transaction.set(firestore.doc(`users/${uid}/${path}`), addSchemaVersion(data));
      }
    }
    return pending;
  });
}
