import type { PushMessage } from '@yukgak/domain/documents/users';
import { createEmitter } from '@yukgak/mobile/src/services/createEmitter';
import type { PushService } from '@yukgak/mobile/src/services/push/pushService';
import { showToast } from '@yukgak/mobile/src/ui/toast';

import { getDevSettings, updateDevSettings } from './devSettings';
import { callControlServer } from './serverAddress';

const PUSH_TOKEN = 'dev-push-token';
const DISPLAY_DURATION_MS = 8000;

const messages = createEmitter<PushMessage>();
const presses = createEmitter<string>();

/** Hands the app whatever the dev functions have sent to this device's token. */
export async function deliverPushMessages(): Promise<void> {
  const sentMessages = await callControlServer('takePushMessages', { token: PUSH_TOKEN });
  sentMessages.forEach(messages.emit);
}

/** A toast stands in for the system notification, and the dev panel for the system settings. */
export const fakePush: PushService = {
  getPermission: async () => getDevSettings().pushPermission,
  async requestPermission() {
    if (getDevSettings().pushPermission === 'undetermined')
      updateDevSettings({ pushPermission: 'granted' });
    return getDevSettings().pushPermission;
  },
  openSystemSettings: async () => updateDevSettings({ isPanelOpen: true }),
  getToken: async () => PUSH_TOKEN,
  onMessage: messages.subscribe,
  async displayNotification({ title, body, link }) {
    if (getDevSettings().pushPermission === 'denied') return;
    showToast(`${title}\n${body}`, {
      action: { label: 'Open', onPress: () => presses.emit(link) },
      durationMs: DISPLAY_DURATION_MS,
    });
  },
  // A toast removes itself.
  clearNotifications: () => Promise.resolve(),
  onNotificationPress: presses.subscribe,
};
