import type { PushMessage } from '@yukgak/domain/documents/users';

import { createEmitter } from '../services/createEmitter';
import type { PushPermission, PushService } from '../services/push/pushService';

export const TEST_PUSH_TOKEN = 'test-push-token';

export interface FakePush extends PushService {
  displayedMessages: PushMessage[];
  setPermission(permission: PushPermission): void;
  receiveMessage(message: PushMessage): void;
  pressNotification(link: string): void;
}

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  const presses = createEmitter<string>();
  const displayedMessages: PushMessage[] = [];
  let currentPermission: PushPermission = 'undetermined';

  return {
    displayedMessages,
    setPermission(permission) {
      currentPermission = permission;
    },
    receiveMessage: messages.emit,
    pressNotification: presses.emit,
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = 'granted';
      return currentPermission;
    },
    openSystemSettings: () => Promise.resolve(),
    getToken: async () => TEST_PUSH_TOKEN,
    onMessage: messages.subscribe,
    async displayNotification(message) {
      displayedMessages.push(message);
    },
    async clearNotifications() {
      displayedMessages.length = 0;
    },
    onNotificationPress: presses.subscribe,
  };
}
