import { RECENT_SIGN_IN_SECONDS } from '@yukgak/domain/callables';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import { millisecondsInWeek } from 'date-fns/constants';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { getEntitlementReference } from '../billing/entitlements';
import { queryUserReceipts } from '../billing/receipts';
import type { Clock } from '../dependencies';
import { createCallableError, type Caller } from './callableRequests';
import { getTombstoneReference } from './tombstones';

/** Far longer than an ID token or a job lives. A TTL policy then removes the tombstone. */
const TOMBSTONE_LIFETIME = millisecondsInWeek;

interface DeletionDependencies {
  firestore: Firestore;
  auth: Pick<Auth, 'deleteUser'>;
  clock: Clock;
}

/** `deleteUsers` would accept a missing user too, but a project may call it only once a second. */
async function deleteAuthUser(auth: DeletionDependencies['auth'], uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

/** Every step is idempotent, so a call that was interrupted is completed by calling again. */
export async function deleteAccount(
  { firestore, auth, clock }: DeletionDependencies,
  { uid, signedInAt }: Caller,
): Promise<void> {
  if (clock() - signedInAt > RECENT_SIGN_IN_SECONDS * 1000) {
    throw createCallableError(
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

  await deleteAuthUser(auth, uid);
}
