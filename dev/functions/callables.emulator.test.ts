import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@yukgak/domain/markets';
import { execa } from 'execa';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connectAdmin } from '../emulators/loopback';
import { findFreePorts } from '../emulators/prerequisites';
import { startEmulators } from '../emulators/startEmulators';
import { ROOT_DIRECTORY } from '../paths';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../ports';
import { createFakeReceipt } from './fakeReceipts';

const EXPIRES_AT = Date.UTC(2100, 0, 1);
let ports, emulators, admin;

beforeAll(async () => {
  ports = await findFreePorts();
  emulators = await startEmulators({
    emulatorNames: ['auth', 'firestore', 'functions'],
    ports,
    host: LOOPBACK_HOST,
  });
  admin = connectAdmin(ports);
});

afterAll(async () => {
  await admin?.close();
  await emulators?.stop();
});

function createGuest() {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'demo' }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
  return { auth, call: async (name, data) => (await httpsCallable(functions, name)(data)).data };
}

async function createUser() {
  const { auth, call } = createGuest();
  const { user } = await createUserWithEmailAndPassword(
    auth,
    `${randomUUID()}@example.com`,
    'password',
  );
  return { uid: user.uid, email: user.email, call };
}

function createPurchase() {
  return { receipt: createFakeReceipt({ subscriptionId: randomUUID(), expiresAt: EXPIRES_AT }) };
}

async function readExpiry(uid) {
  return (await getFirestore(admin.app).doc(`entitlements/${uid}`).get())
    .get('expiresAt')
    ?.toMillis();
}

describe.each(['verifyPurchase', 'deleteAccount'])('%s', (name) => {
  test('rejects a request without auth', async () => {
    await expect(createGuest().call(name, null)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test('rejects malformed input', async () => {
    const user = await createUser();
    await expect(user.call(name, { receipt: 5 })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      message: expect.stringContaining('expected'),
    });
  });
});

test('verifyPurchase writes the entitlement of the caller', async () => {
  const user = await createUser();
  await user.call('verifyPurchase', createPurchase());
  expect(await readExpiry(user.uid)).toBe(EXPIRES_AT);
});

test('verifyPurchase rejects an oversized receipt', async () => {
  const user = await createUser();
  await expect(user.call('verifyPurchase', { receipt: 'x'.repeat(100_001) })).rejects.toThrow(
    'Too big',
  );
});

test('deleteAccount removes the auth user', async () => {
  const user = await createUser();
  await user.call('deleteAccount', null);
  await expect(getAdminAuth(admin.app).getUser(user.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('deleteAccount succeeds when repeated', async () => {
  const user = await createUser();
  await user.call('deleteAccount', null);
  await expect(user.call('deleteAccount', null)).resolves.toBeNull();
});

test('the still-valid token of a deleted user cannot recreate the entitlement', async () => {
  const user = await createUser();
  await user.call('deleteAccount', null);
  await expect(user.call('verifyPurchase', createPurchase())).rejects.toMatchObject({
    details: { reason: 'accountDeleted' },
  });
});

test('npm run grant-pro writes the entitlement of the user with the given email', async () => {
  const user = await createUser();
  const startTime = Date.now();
  await execa({
    cwd: ROOT_DIRECTORY,
  })`npm run grant-pro -- --project ${DEV_PROJECT_ID} --email ${user.email} --days 30`;
  expect(await readExpiry(user.uid)).toBeGreaterThanOrEqual(startTime + 30 * 86_400_000);
});
