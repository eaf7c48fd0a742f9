import { getKoreanDate } from '@yukgak/domain/dates';
import type { IsoDate } from '@yukgak/domain/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/services';

const POLL_INTERVAL_MS = 60_000;

function subscribeToTime(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** A primitive derived from the time. The component re-renders only when that value changes. */
export function useClockValue<TValue extends string | number | boolean | null>(
  computeValue: (currentTime: number) => TValue,
): TValue {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => computeValue(clock.getTime()));
}

/** Today's date in Seoul. */
export function useToday(): IsoDate {
  return useClockValue(getKoreanDate);
}
