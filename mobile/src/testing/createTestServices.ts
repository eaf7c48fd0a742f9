import type { Entitlement } from '@yukgak/domain/limits';

import type { User } from '../services/auth/authService';
import type { Services } from '../services/services';
import { TEST_TIME } from './documents';
import { createFakeAuth } from './fakeAuth';
import type { FakeAuth } from './fakeAuth';
import { createFakeBilling } from './fakeBilling';
import type { FakeBilling } from './fakeBilling';
import { createFakeDatabase } from './fakeDatabase';
import type { FakeDatabase } from './fakeDatabase';
import { createFakeClock, createFakeConnectivity, createFakeStorage } from './fakeDevice';
import type { FakeClock, FakeConnectivity, FakeStorage } from './fakeDevice';
import { FakeDocumentViewer } from './FakeDocumentViewer';
import { createFakePush } from './fakePush';
import type { FakePush } from './fakePush';

export interface TestServiceOptions {
  /** By Firestore path. */
  documents?: Record<string, object>;
  user?: User | null;
  entitlement?: Entitlement;
  isOnline?: boolean;
  /** Epoch milliseconds. */
  time?: number;
  /** The storage of an earlier launch, to test a relaunch. */
  storage?: FakeStorage;
}

export interface TestServices extends Services {
  auth: FakeAuth;
  billing: FakeBilling;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  database: FakeDatabase;
  push: FakePush;
  storage: FakeStorage;
}

export function createTestServices({
  documents = {},
  user,
  entitlement,
  isOnline = true,
  time = TEST_TIME,
  storage = createFakeStorage(),
}: TestServiceOptions = {}): TestServices {
  const clock = createFakeClock(time);
  const connectivity = createFakeConnectivity(isOnline);
  return {
    auth: createFakeAuth(user),
    billing: createFakeBilling(entitlement),
    clock,
    connectivity,
    database: createFakeDatabase(documents, { clock, connectivity }),
    DocumentViewer: FakeDocumentViewer,
    push: createFakePush(),
    setNativeColorScheme: jest.fn(),
    storage,
  };
}
