import { millisecondsInDay } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';
import type { Clock } from '../dependencies';
import { extendEntitlement } from './entitlements';

/** Makes the user PRO for at least `dayCount` days from now. Returns the expiry, in epoch milliseconds. */
export function grantPro(
  { firestore, clock }: { firestore: Firestore; clock: Clock },
  uid: string,
  dayCount: number,
): Promise<number> {
  const expiresAt = clock() + dayCount * millisecondsInDay;
  return firestore.runTransaction((transaction) =>
    extendEntitlement(firestore, transaction, uid, expiresAt),
  );
}
