import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import type { Event, Notification, NotificationSettings } from '@notifee/react-native';
import type { PushMessage } from '@yukgak/domain/documents/users';
import { Linking, Platform } from 'react-native';

import { createEmitter } from '../createEmitter';
import type { PushPermission, PushService } from './pushService';

function toPermission({ authorizationStatus }: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Displays local notifications. A push vendor would supply the token and emit to `messages`. */
export function createNotifeePush(): PushService {
  const messages = createEmitter<PushMessage>();
  let pressListener: ((link: string) => void) | null = null;
  // The tap that launches the app is reported before the navigator exists.
  let undeliveredLink: string | null = null;

  function reportPress(notification: Notification | undefined): void {
    const link = notification?.data?.link;
    if (typeof link !== 'string') return;
    if (pressListener) pressListener(link);
    else undeliveredLink = link;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS reports the launching notification as a foreground event instead.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
  }

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    openSystemSettings: () => Linking.openSettings(),
    getToken: async () => null,
    onMessage: messages.subscribe,
    async displayNotification({ title, body, link }, channelName) {
      const channelId = await notifee.createChannel({ id: 'alerts', name: channelName });
      await notifee.displayNotification({
        title: escapeAndroidHtml(title),
        body: escapeAndroidHtml(body),
        data: { link },
        android: { channelId, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
      });
    },
    clearNotifications: () => notifee.cancelAllNotifications(),
    onNotificationPress(listener) {
      pressListener = listener;
      if (undeliveredLink !== null) listener(undeliveredLink);
      undeliveredLink = null;
      return () => {
        pressListener = null;
      };
    },
  };
}

/** On Android, Notifee parses the title and body as HTML. */
function escapeAndroidHtml(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}
