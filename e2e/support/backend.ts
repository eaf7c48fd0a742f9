import { randomUUID } from 'node:crypto';
import {
  callControlAction,
  type ControlActionName,
  type ControlActions,
} from '@yukgak/dev/control/protocol';
import { connectAdmin } from '@yukgak/dev/emulators/loopback';
import { LOOPBACK_HOST, type DevPorts } from '@yukgak/dev/ports';
import type { HomeSnapshot } from '@yukgak/domain/documents/home';
import {
  decodeScreenerRows,
  type Screener,
  type ScreenerRow,
} from '@yukgak/domain/documents/screener';
import type { Region } from '@yukgak/domain/markets';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

export interface TestUser {
  uid: string;
  email: string;
  password: string;
}

/** The server side of a test. Expected values come from here, so tests hold for any market. */
export interface Backend {
  ports: DevPorts;
  firestore: Firestore;
  auth: Auth;
  callAction<TName extends ControlActionName>(
    name: TName,
    request: ControlActions[TName]['request'],
  ): Promise<ControlActions[TName]['response']>;
  /** A new account, so that tests share no user data. */
  createUser(tier?: 'free' | 'pro'): Promise<TestUser>;
  readDocument<TDocument>(path: string): Promise<TDocument>;
  readHome(region?: Region): Promise<HomeSnapshot>;
  readScreenerRows(region?: Region): Promise<ScreenerRow[]>;
  close(): Promise<void>;
}

export function connectBackend(ports: DevPorts): Backend {
  const { app, close } = connectAdmin(ports);
  const backend: Backend = {
    ports,
    firestore: getFirestore(app),
    auth: getAuth(app),
    callAction: (name, request) =>
      callControlAction(`http://${LOOPBACK_HOST}:${ports.control}`, name, request),
    async createUser(tier = 'free') {
      const uid = randomUUID();
      const user = { uid, email: `${uid.slice(0, 8)}@example.com`, password: 'test-password' };
      await backend.auth.createUser(user);
      if (tier === 'pro') await backend.callAction('grantPro', { uid });
      return user;
    },
    async readDocument<TDocument>(path: string) {
      const snapshot = await backend.firestore.doc(path).get();
      if (!snapshot.exists) throw new Error(`The document ${path} does not exist.`);
      return snapshot.data() as TDocument;
    },
    readHome: (region = 'KR') => backend.readDocument(`homeSnapshots/${region}`),
    async readScreenerRows(region = 'KR') {
      return decodeScreenerRows((await backend.readDocument<Screener>(`screeners/${region}`)).rows);
    },
    close,
  };
  return backend;
}
