import { RECENT_SIGN_IN_SECONDS } from '@yukgak/domain/callables';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import { millisecondsInWeek } from 'date-fns/constants';
import type { Auth } from 'firebase-admin/auth';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { getEntitlementReference } from '../billing/entitlements';
import { queryUserReceipts } from '../billing/receipts';
import type { Clock } from '../dependencies';
import { createRefusal, type Caller } from './callableRequests';
import { getTombstoneReference } from './tombstones';

/** Far longer than an ID token or a job lives. A TTL policy then removes the tombstone. */
const TOMBSTONE_LIFETIME = millisecondsInWeek;

interface DeletionDependencies {
  firestore: Firestore;
  auth: Pick<Auth, 'deleteUsers'>;
  clock: Clock;
}

/** Every step is idempotent, so a call that was interrupted is completed by calling again. */
export async function deleteAccount(
  { firestore, auth, clock }: DeletionDependencies,
  { uid, signedInAt }: Caller,
): Promise<void> {
  if (clock() - signedInAt > RECENT_SIGN_IN_SECONDS * 1000) {
    throw createRefusal(
      'recentSignInRequired',
      `deleteAccount requires a sign-in within the last ${RECENT_SIGN_IN_SECONDS} seconds.`,
    );
  }

  const expiresAt = Timestamp.fromMillis(clock() + TOMBSTONE_LIFETIME);
  await getTombstoneReference(firestore, uid).set(addSchemaVersion({ expiresAt }));

  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  const receipts = await queryUserReceipts(firestore, uid).get();
  await Promise.all(receipts.docs.map((receipt) => receipt.ref.delete()));
  await getEntitlementReference(firestore, uid).delete();

  // Unlike deleteUser, deleteUsers counts a missing user as deleted.
  const [failure] = (await auth.deleteUsers([uid])).errors;
  if (failure) throw failure.error;
}
