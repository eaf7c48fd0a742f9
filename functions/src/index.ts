import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createCallableFunctions } from './createCallableFunctions';
import { createScheduledFunctions } from './ingest/createScheduledFunctions';
import { createProductionProviders } from './ingest/productionProviders';

const app = initializeApp();

const dependencies = {
  firestore: getFirestore(app),
  auth: getAuth(app),
  clock: Date.now,
  logger,
  createProviders: createProductionProviders,
  // No billing or push vendor is chosen: receipts are rejected, and alerts reach only the inbox.
  receiptVerifier: null,
  pushSender: null,
};

export const { verifyPurchase, deleteAccount } = createCallableFunctions(dependencies);
export const { runKoreanPipeline, runUsPipeline } = createScheduledFunctions(dependencies);
