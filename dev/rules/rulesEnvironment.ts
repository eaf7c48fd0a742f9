import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore/lite';
import { millisecondsInDay } from 'date-fns/constants';
import { ROOT_DIRECTORY } from '../paths';

/** Each role but `guest` is also that user's uid. */
export const ROLES = ['guest', 'free', 'other', 'pro', 'expired', 'deleted'] as const;
type Role = (typeof ROLES)[number];

type Documents = Record<string, Record<string, unknown>>;

export interface RulesEnvironment {
  /** The lite client, as in the app: the full SDK freezes `request.time` on the emulator. */
  connect(role: Role): Firestore;
  /** The roles for which `operation` succeeds. Any failure other than `permission-denied` rejects. */
  listAllowedRoles(
    operation: (firestore: Firestore, role: Role) => Promise<unknown>,
  ): Promise<Role[]>;
}

function createRoleDocuments(): Documents {
  return {
    'entitlements/pro': { expiresAt: new Date(Date.now() + millisecondsInDay) },
    'entitlements/expired': { expiresAt: new Date(Date.now() - 1) },
    'deletedUsers/deleted': {},
  };
}

async function isAllowed(result: Promise<unknown>): Promise<boolean> {
  try {
    await result;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/** Loads the real firestore.rules and `documents` into a new project on the test emulator. */
export async function createRulesEnvironment(documents: Documents): Promise<RulesEnvironment> {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const rules = await readFile(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const entries = Object.entries({ ...createRoleDocuments(), ...documents });
    await Promise.all(entries.map(([documentPath, data]) => firestore.doc(documentPath).set(data)));
  });
  const emulator = environment.emulators.firestore;
  if (!emulator) throw new Error('FIRESTORE_EMULATOR_HOST is not set.');

  const connect = (role: Role): Firestore => {
    const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
    const options = role === 'guest' ? {} : { mockUserToken: { sub: role } };
    connectFirestoreEmulator(firestore, emulator.host, emulator.port, options);
    return firestore;
  };

  return {
    connect,
    async listAllowedRoles(operation) {
      const verdicts = await Promise.all(
        ROLES.map((role) => isAllowed(operation(connect(role), role))),
      );
      return ROLES.filter((_, index) => verdicts[index]);
    },
  };
}
