import { expect, test, vi } from 'vitest';
import { createTestFirestore } from '../testing/createTestFirestore';
import { deleteAccount } from './deleteAccount';

const CURRENT_TIME = Date.UTC(2027, 0, 11);
const CALLER = { uid: 'owner', signedInAt: CURRENT_TIME - 300_000 };

function listUserPaths(uid) {
  return [
    `users/${uid}/watch/005930`,
    `users/${uid}/alerts/005930`,
    `users/${uid}/digests/2027-01-04`,
    `users/${uid}/notifications/KR_2027-01-08`,
    `receipts/receipt-of-${uid}`,
    `entitlements/${uid}`,
  ];
}

async function createDependencies() {
  const firestore = createTestFirestore();
  for (const userId of ['owner', 'other']) {
    await Promise.all(listUserPaths(userId).map((path) => firestore.doc(path).set({ userId })));
  }
  const auth = { deleteUser: vi.fn() };
  return { firestore, auth, clock: () => CURRENT_TIME };
}

async function listRemainingPaths({ firestore }, uid) {
  const snapshots = await firestore.getAll(
    ...listUserPaths(uid).map((path) => firestore.doc(path)),
  );
  return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.ref.path);
}

test('removes every document of the caller', async () => {
  const dependencies = await createDependencies();
  await deleteAccount(dependencies, CALLER);
  expect(await listRemainingPaths(dependencies, 'owner')).toEqual([]);
});

test('keeps the documents of other users', async () => {
  const dependencies = await createDependencies();
  await deleteAccount(dependencies, CALLER);
  expect(await listRemainingPaths(dependencies, 'other')).toEqual(listUserPaths('other'));
});

test('requires a sign-in within five minutes', async () => {
  const staleCaller = { ...CALLER, signedInAt: CURRENT_TIME - 301_000 };
  await expect(deleteAccount(await createDependencies(), staleCaller)).rejects.toMatchObject({
    details: { reason: 'recentSignInRequired' },
  });
});

test('a second call completes a deletion that crashed', async () => {
  const dependencies = await createDependencies();
  vi.spyOn(dependencies.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('crash'));
  await expect(deleteAccount(dependencies, CALLER)).rejects.toThrow('crash');
  await deleteAccount(dependencies, CALLER);
  expect(await listRemainingPaths(dependencies, 'owner')).toEqual([]);
});

test('keeps the auth user while its documents remain', async () => {
  const dependencies = await createDependencies();
  vi.spyOn(dependencies.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('crash'));
  await expect(deleteAccount(dependencies, CALLER)).rejects.toThrow('crash');
  expect(dependencies.auth.deleteUser).not.toHaveBeenCalled();
});

test('rejects when the auth user cannot be deleted', async () => {
  const dependencies = await createDependencies();
  dependencies.auth.deleteUser.mockRejectedValueOnce(new Error('quota exceeded'));
  await expect(deleteAccount(dependencies, CALLER)).rejects.toThrow('quota exceeded');
});
