import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { useUser } from '../../store/sessionHooks';
import { RequireUserContext } from './requireUser';
import type { RequireUser, SignInReason } from './requireUser';
import { SignInSheet } from './SignInSheet';
import { useNotificationDelivery } from './useNotificationDelivery';
import { useSessionSync } from './useSessionSync';

/** Follows the signed-in user, hosts the sign-in sheet and delivers notifications. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  useNotificationDelivery(useSessionSync());
  const uid = useUser()?.uid;
  const [signInReason, setSignInReason] = useState<SignInReason | null>(null);
  const pendingAction = useRef<Parameters<RequireUser>[1]>(undefined);
  if (uid && signInReason) setSignInReason(null);

  const requireUser = useCallback<RequireUser>(
    (reason, onSignedIn) => {
      if (uid) return onSignedIn?.(uid);
      pendingAction.current = onSignedIn;
      setSignInReason(reason);
    },
    [uid],
  );

  useEffect(() => {
    if (!uid) return;
    pendingAction.current?.(uid);
    pendingAction.current = undefined;
  }, [uid]);

  function cancelSignIn(): void {
    pendingAction.current = undefined;
    setSignInReason(null);
  }

  return (
    <RequireUserContext value={requireUser}>
      {children}
      {!uid && <SignInSheet reason={signInReason} onClose={cancelSignIn} />}
    </RequireUserContext>
  );
}
