import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../services/services';
import { billingApi } from '../../store/billing';
import { useAppDispatch } from '../../store/hooks';
import { useEntitlement } from '../../store/sessionHooks';
import { entitlementChanged } from '../../store/sessionSlice';
import { changeUser } from '../../store/sessionThunks';

/**
 * Copies the user and the entitlement into the store, whose saved copy paints the first frame.
 * Returns the uid once the auth service has confirmed it.
 */
export function useSessionSync(): string | null {
  const { auth, billing } = useServices();
  const dispatch = useAppDispatch();
  const [confirmedUid, setConfirmedUid] = useState<string | null>(null);

  useEffect(
    () => billing.onChange((entitlement) => dispatch(entitlementChanged(entitlement))),
    [billing, dispatch],
  );
  useEffect(
    () =>
      auth.onUserChange((user) => {
        dispatch(changeUser(user));
        setConfirmedUid(user?.uid ?? null);
      }),
    [auth, dispatch],
  );

  const { refetch } = billingApi.useGetEntitlementQuery(confirmedUid ?? skipToken, {
    selectFromResult: () => ({}),
  });
  const { isPro } = useEntitlement();
  const wasPro = useRef(isPro);
  useEffect(() => {
    // The subscription may have been renewed since `expiresAt` was read.
    if (wasPro.current && !isPro && confirmedUid) void refetch();
    wasPro.current = isPro;
  }, [confirmedUid, isPro, refetch]);

  return confirmedUid;
}
