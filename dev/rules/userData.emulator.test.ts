import { SCHEMA_VERSION } from '@yukgak/domain/documents/stored';
import { ALERT_THRESHOLD } from '@yukgak/domain/documents/users';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore/lite';
import { beforeAll, describe, expect, test } from 'vitest';
import { createRulesEnvironment, ROLES } from './rulesEnvironment';

const SIGNED_IN = ROLES.filter((role) => role !== 'guest');
const ACTIVE = SIGNED_IN.filter((role) => role !== 'deleted');
const DENIED = { code: 'permission-denied' };

let rules;

beforeAll(async () => {
  setLogLevel('silent');
  rules = await createRulesEnvironment({
    'stocks/005930': { unscoredReason: null, score: { total: 82 } },
    'stocks/005935': { unscoredReason: 'preferredShare', score: null },
    'stocks/000040': { unscoredReason: 'halted', score: { total: 31 } },
  });
});

function createWatchItem(userId, overrides = {}) {
  return {
    userId,
    code: '005930',
    addedAt: serverTimestamp(),
    scoreAtAdd: 82,
    schemaVersion: SCHEMA_VERSION,
    ...overrides,
  };
}

function createAlert(userId, overrides = {}) {
  return {
    userId,
    code: '005930',
    threshold: 5,
    enabled: true,
    pushToken: null,
    language: 'ko',
    schemaVersion: SCHEMA_VERSION,
    ...overrides,
  };
}

function writeAsOwner(collectionId, data, id = data.code) {
  return setDoc(doc(rules.connect('free'), `users/free/${collectionId}/${id}`), data);
}

describe.each([
  ['watch', createWatchItem],
  ['alerts', createAlert],
])('users/{uid}/%s', (collectionId, createData) => {
  const getReference = (firestore, uid) => doc(firestore, `users/${uid}/${collectionId}/005930`);

  test('every user but a deleted one can write their own document', async () => {
    expect(
      await rules.listAllowedRoles((firestore, role) =>
        setDoc(getReference(firestore, role), createData(role)),
      ),
    ).toEqual(ACTIVE);
  });

  test.each([
    ['write', (reference) => setDoc(reference, createData('free'))],
    ['get', getDoc],
    ['list', (reference) => getDocs(reference.parent)],
    ['delete', deleteDoc],
  ])('only the owner can %s', async (_operationName, operation) => {
    expect(
      await rules.listAllowedRoles((firestore) => operation(getReference(firestore, 'free'))),
    ).toEqual(['free']);
  });

  test('no client can query across users', async () => {
    expect(
      await rules.listAllowedRoles((firestore) =>
        getDocs(collectionGroup(firestore, collectionId)),
      ),
    ).toEqual([]);
  });

  test.each([
    ['an extra field', { isPro: true }],
    ['the id of another user', { userId: 'other' }],
    ['an unknown stock', { code: '999999' }],
    ['an unknown schemaVersion', { schemaVersion: 0 }],
  ])('a document with %s is denied', async (_description, overrides) => {
    await expect(writeAsOwner(collectionId, createData('free', overrides))).rejects.toMatchObject(
      DENIED,
    );
  });

  test('a document with a missing field is denied', async () => {
    const { schemaVersion, ...data } = createData('free');
    await expect(writeAsOwner(collectionId, data)).rejects.toMatchObject(DENIED);
  });

  test('a code that differs from the document id is denied', async () => {
    await expect(
      writeAsOwner(collectionId, createData('free', { code: '005935' }), '005930'),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('a watch item', () => {
  test.each([
    ['a future addedAt', { addedAt: new Date('2100-01-01') }],
    ['a false scoreAtAdd', { scoreAtAdd: 10 }],
    ['no scoreAtAdd for a scored stock', { scoreAtAdd: null }],
    ['the last score of a halted stock', { code: '000040', scoreAtAdd: 31 }],
  ])('with %s is denied', async (_description, overrides) => {
    await expect(writeAsOwner('watch', createWatchItem('free', overrides))).rejects.toMatchObject(
      DENIED,
    );
  });

  test.each(['005935', '000040'])(
    'of the unscored stock %s is allowed with a null scoreAtAdd',
    async (code) => {
      await expect(
        writeAsOwner('watch', createWatchItem('free', { code, scoreAtAdd: null })),
      ).resolves.toBeUndefined();
    },
  );

  test('cannot have its addedAt moved by an update', async () => {
    await writeAsOwner('watch', createWatchItem('free'));
    const reference = doc(rules.connect('free'), 'users/free/watch/005930');
    await expect(updateDoc(reference, { addedAt: new Date('2100-01-01') })).rejects.toMatchObject(
      DENIED,
    );
  });
});

describe('an alert', () => {
  test.each([
    { threshold: ALERT_THRESHOLD.minimum },
    { threshold: ALERT_THRESHOLD.maximum },
    { code: 'DIGEST' },
    { pushToken: 'token' },
  ])('with %j is allowed', async (overrides) => {
    await expect(writeAsOwner('alerts', createAlert('free', overrides))).resolves.toBeUndefined();
  });

  test.each([
    ['a threshold below the minimum', { threshold: ALERT_THRESHOLD.minimum - 1 }],
    ['a threshold above the maximum', { threshold: ALERT_THRESHOLD.maximum + 1 }],
    ['a fractional threshold', { threshold: 2.5 }],
    ['a string for enabled', { enabled: 'true' }],
    ['an oversized pushToken', { pushToken: 'x'.repeat(4097) }],
    ['an unknown language', { language: 'fr' }],
  ])('with %s is denied', async (_description, overrides) => {
    await expect(writeAsOwner('alerts', createAlert('free', overrides))).rejects.toMatchObject(
      DENIED,
    );
  });
});

describe.each([
  ['entitlements/{uid}', SIGNED_IN],
  ['users/{uid}/notifications/KR_2026-11-30', SIGNED_IN],
  ['users/{uid}/digests/2026-11-23', ['pro']],
  ['users/{uid}', []],
  ['deletedUsers/{uid}', []],
])('the server-written %s', (pathTemplate, expectedReaders) => {
  const getReference = (firestore, uid) => doc(firestore, pathTemplate.replace('{uid}', uid));

  test(`can be read by its owner when that is one of [${expectedReaders}]`, async () => {
    expect(
      await rules.listAllowedRoles((firestore, role) => getDoc(getReference(firestore, role))),
    ).toEqual(expectedReaders);
  });

  test('cannot be read by another user', async () => {
    expect(
      await rules.listAllowedRoles((firestore) => getDoc(getReference(firestore, 'stranger'))),
    ).toEqual([]);
  });

  test('cannot be written by its owner', async () => {
    const data = { expiresAt: new Date('2100-01-01') };
    expect(
      await rules.listAllowedRoles((firestore, role) =>
        setDoc(getReference(firestore, role), data),
      ),
    ).toEqual([]);
  });

  test('cannot be deleted by its owner', async () => {
    expect(
      await rules.listAllowedRoles((firestore, role) => deleteDoc(getReference(firestore, role))),
    ).toEqual([]);
  });
});

test.each([
  ['notifications', SIGNED_IN],
  ['digests', ['pro']],
])('users list their own %s when they are one of %j', async (collectionId, expectedRoles) => {
  expect(
    await rules.listAllowedRoles((firestore, role) =>
      getDocs(collection(firestore, `users/${role}/${collectionId}`)),
    ),
  ).toEqual(expectedRoles);
});
