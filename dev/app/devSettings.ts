import AsyncStorage from '@react-native-async-storage/async-storage';
import { createEmitter } from '@yukgak/mobile/src/services/createEmitter';
import type { PushPermission } from '@yukgak/mobile/src/services/push/pushService';
import { useSyncExternalStore } from 'react';

import type { DevSession } from '../control/protocol';
import { callControlServer } from './serverAddress';

type PurchaseResult = 'success' | 'cancelled' | 'failed';

/** The state of the stand-ins. It is saved, as the state of a real device would be. */
export interface DevSettings {
  session: DevSession | null;
  isOffline: boolean;
  isPanelOpen: boolean;
  nextPurchaseResult: PurchaseResult;
  pushPermission: PushPermission;
  /** The receipt that the fake app store holds for Restore. */
  receipt: string | null;
}

const STORAGE_KEY = 'devSettings';
const changes = createEmitter<DevSettings>();

let settings: DevSettings = {
  session: null,
  isOffline: false,
  isPanelOpen: false,
  nextPurchaseResult: 'success',
  pushPermission: 'undetermined',
  receipt: null,
};

export const subscribeToDevSettings = changes.subscribe;

export function getDevSettings(): DevSettings {
  return settings;
}

export function useDevSettings(): DevSettings {
  return useSyncExternalStore(subscribeToDevSettings, getDevSettings);
}

export function updateDevSettings(update: Partial<DevSettings>): void {
  settings = { ...settings, ...update };
  changes.emit(settings);
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...settings, isPanelOpen: false }));
}

async function refreshSession(): Promise<void> {
  try {
    updateDevSettings({ session: await callControlServer('getSession', null) });
  } catch (error) {
    console.warn(`The dev session was not refreshed: ${String(error)}`);
  }
}

/** Waits for the control server only on the first launch, when no clock offset is saved. */
export async function loadDevSettings(): Promise<void> {
  settings = { ...settings, ...JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') };
  changes.emit(settings);
  const refresh = refreshSession();
  if (settings.session === null) await refresh;
}
