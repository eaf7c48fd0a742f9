import { FUNCTIONS_REGION } from '@yukgak/domain/markets';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { parseCallableRequest } from './accounts/callableRequests';
import { deleteAccount } from './accounts/deleteAccount';
import { purchaseRequestSchema, verifyPurchase } from './billing/verifyPurchase';
import type { Clock, PushSender, ReceiptVerifier } from './dependencies';

export interface FunctionDependencies {
  app: App;
  clock: Clock;
  /** Null without a billing vendor: every receipt is then rejected. */
  receiptVerifier: ReceiptVerifier | null;
  /** Null without a push vendor: alerts then reach only the inbox. */
  pushSender: PushSender | null;
}

export function createFunctions({ app, clock, receiptVerifier }: FunctionDependencies) {
  const firestore = getFirestore(app);
  const callableOptions = { region: FUNCTIONS_REGION };
  return {
    verifyPurchase: onCall(callableOptions, (request) => {
      const { caller, data } = parseCallableRequest(request, purchaseRequestSchema);
      return verifyPurchase({ firestore, receiptVerifier }, caller.uid, data.receipt);
    }),
    deleteAccount: onCall(callableOptions, (request) => {
      const { caller } = parseCallableRequest(request, z.null());
      return deleteAccount({ firestore, auth: getAuth(app), clock }, caller);
    }),
  };
}
