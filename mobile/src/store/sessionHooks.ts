import { getTier, TIER_LIMITS } from '@yukgak/domain/limits';
import type { Entitlement, TierLimits } from '@yukgak/domain/limits';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import type { User } from '../services/auth/authService';
import { useServices } from '../services/services';
import { selectEntitlement, selectUser } from './sessionSlice';

/** Null for a guest. */
export function useUser(): User | null {
  return useSelector(selectUser);
}

/** `isPro` turns false at `expiresAt`, with no request and no navigation. */
export function useEntitlement(): Entitlement {
  const { clock } = useServices();
  const entitlement = useSelector(selectEntitlement);
  const { expiresAt } = entitlement;

  const subscribeToExpiry = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function checkExpiry(): void {
        clearTimeout(timer);
        notify();
        const remainingTime = (expiresAt ?? 0) - clock.getTime();
        // The cap avoids the 32-bit overflow of setTimeout and follows a changed device clock.
        if (remainingTime > 0)
          timer = setTimeout(checkExpiry, Math.min(remainingTime, millisecondsInMinute));
      }
      checkExpiry();
      // Timers are suspended in the background.
      const subscription = AppState.addEventListener('change', checkExpiry);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [clock, expiresAt],
  );
  const isPro = useSyncExternalStore(
    subscribeToExpiry,
    () => getTier(entitlement, clock.getTime()) === 'pro',
  );

  return useMemo(() => ({ isPro, expiresAt }), [isPro, expiresAt]);
}

export function useLimits(): TierLimits {
  return TIER_LIMITS[useEntitlement().isPro ? 'pro' : 'free'];
}

/** The `uid` argument of a PRO endpoint; null when the query must be skipped. */
export function useProUid(): string | null {
  const user = useUser();
  return useEntitlement().isPro && user ? user.uid : null;
}
