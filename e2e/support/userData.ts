import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import type { AlertPreference, WatchItem } from '@yukgak/domain/documents/users';
import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import type { Backend } from './backend';

interface WatchItemSeed extends Pick<WatchItem, 'code' | 'scoreAtAdd'> {
  ageDayCount?: number;
}

/** Ages are counted on the app's clock. */
export async function seedWatchItems(
  backend: Backend,
  userId: string,
  seeds: WatchItemSeed[],
): Promise<void> {
  const { clockOffset } = await backend.callAction('getSession', null);
  const batch = backend.firestore.batch();
  for (const { code, scoreAtAdd, ageDayCount = 0 } of seeds) {
    const addedAt = Timestamp.fromMillis(
      Date.now() + clockOffset - ageDayCount * millisecondsInDay,
    );
    batch.set(
      backend.firestore.doc(`users/${userId}/watch/${code}`),
      addSchemaVersion({ userId, code, addedAt, scoreAtAdd }),
    );
  }
  await batch.commit();
}

export async function seedAlerts(
  backend: Backend,
  userId: string,
  codes: string[],
  threshold = 5,
): Promise<void> {
  const batch = backend.firestore.batch();
  for (const code of codes) {
    const alert: AlertPreference = {
      userId,
      code,
      threshold,
      enabled: true,
      pushToken: null,
      language: 'en',
    };
    batch.set(backend.firestore.doc(`users/${userId}/alerts/${code}`), addSchemaVersion(alert));
  }
  await batch.commit();
}

export async function listUserDocumentIds(
  backend: Backend,
  userId: string,
  collection: 'watch' | 'alerts',
): Promise<string[]> {
  const { docs } = await backend.firestore.collection(`users/${userId}/${collection}`).get();
  return docs.map(({ id }) => id);
}
