import type { Connectivity } from '../services/connectivity';
import { createEmitter } from '../services/createEmitter';
import type { Clock, KeyValueStorage } from '../services/services';

export interface FakeClock extends Clock {
  setTime(time: number): void;
}

export function createFakeClock(initialTime: number): FakeClock {
  let currentTime = initialTime;
  return {
    getTime: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
  };
}

export interface FakeConnectivity extends Connectivity {
  setIsOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(isInitiallyOnline: boolean): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    getIsOnline: async () => isCurrentlyOnline,
    onChange: changes.subscribe,
    setIsOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
