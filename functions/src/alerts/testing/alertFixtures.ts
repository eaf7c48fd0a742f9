import type { AlertPreference, PushMessage } from '@yukgak/domain/documents/users';
import type { Firestore } from 'firebase-admin/firestore';
import { getTombstoneReference } from '../../accounts/tombstones';
import type { PushSender } from '../../dependencies';

export const CURRENT_TIME = Date.parse('2026-12-01T00:00:00Z');

export interface RecordingPushSender extends PushSender {
  sent: (PushMessage & { token: string })[];
}

/** The token `invalid` is refused for good, and a send to the token `failing` rejects. */
export function createRecordingPushSender(onSend?: () => Promise<void>): RecordingPushSender {
  const sent: RecordingPushSender['sent'] = [];
  return {
    sent,
    async sendMessage(token, message) {
      if (token === 'failing') throw new Error('The push service is unavailable.');
      if (token === 'invalid') return 'invalidToken';
      sent.push({ token, ...message });
      await onSend?.();
      return 'sent';
    },
  };
}

/** Each alert defaults to enabled, in English, at 5 points, with the user's id as its token. */
export async function writeAlerts(
  firestore: Firestore,
  alerts: (Pick<AlertPreference, 'userId' | 'code'> & Partial<AlertPreference>)[],
): Promise<void> {
  const batch = firestore.batch();
  for (const alert of alerts) {
    const defaults = { threshold: 5, enabled: true, pushToken: alert.userId, language: 'en' };
    batch.set(firestore.doc(`users/${alert.userId}/alerts/${alert.code}`), {
      ...defaults,
      ...alert,
    });
  }
  await batch.commit();
}

/** The first two steps of an account deletion. */
export async function deleteUserData(firestore: Firestore, uid: string): Promise<void> {
  await getTombstoneReference(firestore, uid).set({});
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
}

export async function listPaths(firestore: Firestore, collectionId: string): Promise<string[]> {
  const { docs } = await firestore.collectionGroup(collectionId).select().get();
  return docs.map(({ ref }) => ref.path);
}
