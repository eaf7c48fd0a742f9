import type { AlertPreference, InboxNotification } from '@yukgak/domain/documents/users';
import { getNotificationLink } from '@yukgak/domain/notificationLink';
import { uniqBy, withTimeout } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { Clock, PushSender } from '../dependencies';

export interface NotificationDependencies {
  firestore: Firestore;
  /** Without a sender, notifications reach only the inbox. */
  pushSender: PushSender | null;
  clock: Clock;
}

export type Device = Pick<AlertPreference, 'pushToken' | 'language'>;

export interface Push {
  uid: string;
  devices: Device[];
  notification: InboxNotification;
}

const PUSH_TIMEOUT = 10_000;

/** A transaction, so that a token registered meanwhile stays and a deleted alert is not recreated. */
function removeToken(firestore: Firestore, uid: string, token: string): Promise<void> {
  const query = firestore.collection(`users/${uid}/alerts`).where('pushToken', '==', token);
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query);
    for (const { ref } of docs) transaction.update(ref, { pushToken: null });
  });
}

/**
 * Sends each notification once to each device, in that device's language, and returns the number of
 * failed sends. A failure is not retried: the send may have arrived, and the inbox has the text.
 */
export async function sendPushes(
  { firestore, pushSender }: NotificationDependencies,
  pushes: Push[],
): Promise<number> {
  if (!pushSender) return 0;
  const sends = pushes.flatMap(({ uid, devices, notification }) =>
    uniqBy(devices, (device) => device.pushToken).map(async ({ pushToken, language }) => {
      if (pushToken === null) return;
      const { title, titleKo, body, bodyKo } = notification;
      const link = getNotificationLink(notification);
      const message =
        language === 'ko' ? { title: titleKo, body: bodyKo, link } : { title, body, link };
      const result = await withTimeout(
        () => pushSender.sendMessage(pushToken, message),
        PUSH_TIMEOUT,
      );
      if (result === 'invalidToken') await removeToken(firestore, uid, pushToken);
    }),
  );
  const results = await Promise.allSettled(sends);
  return results.filter(({ status }) => status === 'rejected').length;
}
