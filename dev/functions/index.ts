import { createFunctions } from '@yukgak/functions/createFunctions';
import { initializeApp } from 'firebase-admin/app';
import { getAdminOptions } from '../emulators/adminOptions';
import { DEV_PROJECT_ID } from '../ports';
import { fakeReceiptVerifier } from './fakeReceipts';

// The scheduled functions are not exported: the emulator cannot run a schedule.
export const { verifyPurchase, deleteAccount } = createFunctions({
  app: initializeApp(getAdminOptions(DEV_PROJECT_ID)),
  clock: Date.now,
  receiptVerifier: fakeReceiptVerifier,
  pushSender: null,
});
