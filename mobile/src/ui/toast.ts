import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Action } from './action';

export interface ToastContent {
  message: string;
  action?: Action;
}

interface ToastOptions {
  action?: Action;
  durationMs?: number;
  /** Called once, when the toast times out, is replaced or is dismissed; after `action.onPress`. */
  onHide?: () => void;
}

const DEFAULT_DURATION_MS = 4000;

// The library drops a toast's `onHide` when another toast replaces it.
let pendingOnHide: (() => void) | undefined;

function runPendingOnHide(): void {
  const onHide = pendingOnHide;
  pendingOnHide = undefined;
  onHide?.();
}

export function showToast(
  message: string,
  { action, durationMs = DEFAULT_DURATION_MS, onHide }: ToastOptions = {},
): void {
  runPendingOnHide();
  pendingOnHide = onHide;
  const content: ToastContent = { message, action };
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: durationMs,
    onHide: runPendingOnHide,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
