import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** An empty database on the emulator that the `emulator` test project starts. */
export function createTestFirestore(): Firestore {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set; name the test file *.emulator.test.ts.');
  }
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const options = { projectId, serviceAccountId: `test@${projectId}.example` };
  return getFirestore(initializeApp(options, projectId));
}
