import pTimeout from 'p-timeout';

import { AuthError } from './authService';

const SIGN_IN_TIMEOUT_MS = 15_000;

export function applySignInTimeout<TResult>(request: Promise<TResult>): Promise<TResult> {
  return pTimeout(request, { milliseconds: SIGN_IN_TIMEOUT_MS, message: new AuthError('timeout') });
}
