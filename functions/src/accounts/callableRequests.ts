import type { CallableErrorReason } from '@yukgak/domain/callables';
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';

const ERROR_CODES: Record<CallableErrorReason, FunctionsErrorCode> = {
  invalidReceipt: 'invalid-argument',
  receiptInUse: 'already-exists',
  purchasesUnavailable: 'failed-precondition',
  recentSignInRequired: 'failed-precondition',
  accountDeleted: 'permission-denied',
};

/** An error that the app explains to the user, by its `reason`. */
export function createCallableError(reason: CallableErrorReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}

export interface Caller {
  uid: string;
  /** When the user last entered a credential, in epoch milliseconds. */
  signedInAt: number;
}

/** Rejects a request without auth, or whose data does not match `schema`. */
export function parseCallableRequest<TData>(
  request: CallableRequest<unknown>,
  schema: z.ZodType<TData>,
): { caller: Caller; data: TData } {
  if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
  const result = schema.safeParse(request.data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  const { uid, token } = request.auth;
  return { caller: { uid, signedInAt: token.auth_time * 1000 }, data: result.data };
}
