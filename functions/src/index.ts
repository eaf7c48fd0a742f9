import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';

export const { verifyPurchase, deleteAccount } = createFunctions({
  app: initializeApp(),
  clock: Date.now,
  receiptVerifier: null,
  pushSender: null,
});
