import { createCallableFunctions } from '@yukgak/functions/createCallableFunctions';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getAdminOptions } from '../emulators/adminOptions';
import { DEV_PROJECT_ID } from '../ports';
import { fakeReceiptVerifier } from './fakeReceipts';

const app = initializeApp(getAdminOptions(DEV_PROJECT_ID));

// The emulator cannot run a schedule, so the control server publishes instead of the pipeline.
export const { verifyPurchase, deleteAccount } = createCallableFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  clock: Date.now,
  receiptVerifier: fakeReceiptVerifier,
});
