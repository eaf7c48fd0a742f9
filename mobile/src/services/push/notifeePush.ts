import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import type { Event, Notification, NotificationSettings } from '@notifee/react-native';
import type { PushMessage } from '@yukgak/domain/documents/users';
import { Linking, Platform } from 'react-native';

import { createEmitter } from '../createEmitter';
import type { KeyValueStorage } from '../services';
import type { PushPermission, PushService } from './pushService';

const PERMISSION_REQUESTED_KEY = 'pushPermissionRequested';

function toPermission({ authorizationStatus }: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Displays local notifications. A push vendor would supply the token and emit to `messages`. */
export function createNotifeePush(storage: KeyValueStorage): PushService {
  const messages = createEmitter<PushMessage>();
  let pressListener: ((link: string) => void) | null = null;
  // The tap that launches the app is reported before the navigator exists.
  let undeliveredLink: string | null = null;
  // Android reports that tap twice: as an event and as the initial notification.
  let lastPressedId: string | undefined;

  function reportPress(notification: Notification | undefined): void {
    const link = notification?.data?.link;
    if (typeof link !== 'string' || notification?.id === lastPressedId) return;
    lastPressedId = notification?.id;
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
    async getPermission() {
      const permission = toPermission(await notifee.getNotificationSettings());
      if (permission !== 'denied' || Platform.OS !== 'android') return permission;
      // Android also reports DENIED before the first prompt.
      return (await storage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return toPermission(await notifee.requestPermission());
    },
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
