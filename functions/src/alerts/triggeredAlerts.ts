import type { AlertedChange, AlertPreference } from '@yukgak/domain/documents/users';
import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Device } from './pushDelivery';

/** One user's alerts whose threshold was reached. */
export interface TriggeredUser {
  uid: string;
  changes: AlertedChange[];
  devices: Device[];
  /** The path of the user's last alert, from which a scan resumes. */
  cursor: string;
}

export interface AlertPage {
  users: TriggeredUser[];
  /** Null on the last page. */
  nextCursor: string | null;
}

/**
 * Scans up to `pageSize` enabled alerts after `cursor`, in path order, which keeps each user's
 * together. `pageSize` must exceed the number of alerts of any one user. The scan is streamed, so
 * only triggered alerts stay in memory.
 */
export async function readAlertPage(
  firestore: Firestore,
  changesByCode: Map<string, AlertedChange>,
  cursor: string | null,
  pageSize: number,
): Promise<AlertPage> {
  const query = firestore
    .collectionGroup('alerts')
    .where('enabled', '==', true)
    .orderBy(FieldPath.documentId())
    .select('userId', 'threshold', 'pushToken', 'language')
    .limit(pageSize);
  const stream: AsyncIterable<unknown> = (
    cursor === null ? query : query.startAfter(cursor)
  ).stream();

  const users: TriggeredUser[] = [];
  let alertCount = 0;
  for await (const snapshot of stream as AsyncIterable<QueryDocumentSnapshot<AlertPreference>>) {
    const { userId, threshold, pushToken, language } = snapshot.data();
    let user = users.at(-1);
    if (user?.uid !== userId) {
      user = { uid: userId, changes: [], devices: [], cursor: '' };
      users.push(user);
    }
    user.cursor = snapshot.ref.path;
    alertCount++;

    const change = changesByCode.get(snapshot.id);
    if (!change || Math.abs(change.delta) < threshold) continue;
    user.changes.push(change);
    user.devices.push({ pushToken, language });
  }

  // A full page may end within its last user's alerts, so that user is left to the next page.
  const isFull = alertCount === pageSize;
  const completeUsers = isFull ? users.slice(0, -1) : users;
  return {
    users: completeUsers.filter(({ changes }) => changes.length > 0),
    nextCursor: isFull ? (completeUsers.at(-1)?.cursor ?? null) : null,
  };
}
