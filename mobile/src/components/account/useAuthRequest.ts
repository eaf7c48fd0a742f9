import { useRef, useState } from 'react';

import { getAuthErrorCode } from '../../services/auth/authService';
import type { AuthErrorCode } from '../../services/auth/authService';

type DisplayedAuthErrorCode = Exclude<AuthErrorCode, 'cancelled'>;

interface AuthRequest {
  isPending: boolean;
  errorCode: DisplayedAuthErrorCode | null;
  clearError: () => void;
  /** Ignored while an earlier request is pending. Never rejects. */
  sendRequest: (request: () => Promise<void>) => Promise<void>;
}

/** The spinner and the error of a form that calls the auth service. */
export function useAuthRequest(): AuthRequest {
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<DisplayedAuthErrorCode | null>(null);
  // The keyboard's submit key is not disabled with the button.
  const isLocked = useRef(false);

  async function sendRequest(request: () => Promise<void>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsPending(true);
    setErrorCode(null);
    try {
      await request();
    } catch (error) {
      const code = getAuthErrorCode(error);
      setErrorCode(code === 'cancelled' ? null : code);
    } finally {
      isLocked.current = false;
      setIsPending(false);
    }
  }

  return { isPending, errorCode, clearError: () => setErrorCode(null), sendRequest };
}
