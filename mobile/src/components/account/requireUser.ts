import { createContext, useContext } from 'react';

export type SignInReason = 'watch' | 'alert' | 'subscribe' | 'general';

/** Calls `onSignedIn` at once for a user. For a guest it opens the sign-in sheet and calls it afterwards. */
export type RequireUser = (reason: SignInReason, onSignedIn?: (uid: string) => void) => void;

export const RequireUserContext = createContext<RequireUser | null>(null);

export function useRequireUser(): RequireUser {
  const requireUser = useContext(RequireUserContext);
  if (!requireUser) throw new Error('useRequireUser must be called inside AccountProvider');
  return requireUser;
}
