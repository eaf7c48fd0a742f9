import type { PushMessage } from '@yukgak/domain/documents/users';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Never prompts. */
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSystemSettings(): Promise<void>;
  /** Null when no push vendor can reach this device. */
  getToken(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Android lists the notification under `channelName` in the system settings. */
  displayNotification(message: PushMessage, channelName: string): Promise<void>;
  /** Removes the displayed notifications from the notification centre. */
  clearNotifications(): Promise<void>;
  /** Reports the link of each tapped notification, including the one that launched the app. */
  onNotificationPress(listener: (link: string) => void): () => void;
}
