import type { Callables } from '@yukgak/domain/callables';
import { FUNCTIONS_REGION } from '@yukgak/domain/markets';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { onCall, type HttpsFunction } from 'firebase-functions/https';
import { z } from 'zod';
import { parseCallableRequest } from './accounts/callableRequests';
import { deleteAccount } from './accounts/deleteAccount';
import { purchaseRequestSchema, verifyPurchase } from './billing/verifyPurchase';
import type { Clock, ReceiptVerifier } from './dependencies';

export interface CallableDependencies {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  /** Null without a billing vendor: every receipt is then rejected. */
  receiptVerifier: ReceiptVerifier | null;
}

export function createCallableFunctions(
  dependencies: CallableDependencies,
): Record<keyof Callables, HttpsFunction> {
  const options = { region: FUNCTIONS_REGION };
  return {
    verifyPurchase: onCall(options, (request) => {
      const { caller, data } = parseCallableRequest(request, purchaseRequestSchema);
      return verifyPurchase(dependencies, caller.uid, data.receipt);
    }),
    deleteAccount: onCall(options, (request) => {
      const { caller } = parseCallableRequest(request, z.null());
      return deleteAccount(dependencies, caller);
    }),
  };
}
