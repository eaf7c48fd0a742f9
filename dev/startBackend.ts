import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { getKoreanDate } from '@yukgak/domain/dates';
import { updateAccessWindows } from '@yukgak/functions/publish/updateAccessWindows';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';
import { createControlActions } from './control/createControlActions';
import { startControlServer } from './control/startControlServer';
import { TEST_LOGINS } from './control/testLogins';
import { connectAdmin } from './emulators/loopback';
import { startEmulators } from './emulators/startEmulators';
import type { DevPorts } from './ports';
import type { DevMarket } from './seed/devMarket';
import { clearSeedCache } from './seed/seedCache';
import { seedMarket } from './seed/seedMarket';

interface BackendOptions {
  market: DevMarket;
  ports: DevPorts;
  host: string;
  /** Where the seeded database is saved for the next start; null seeds every time. */
  cacheDirectory: string | null;
  log: (message: string) => void;
  signal?: AbortSignal;
}

/** Starts the emulators with a published market, the test logins and the control server. */
export async function startBackend({
  market,
  ports,
  host,
  cacheDirectory,
  log,
  signal,
}: BackendOptions): Promise<{ stop(): Promise<void> }> {
  const isCached =
    cacheDirectory !== null &&
    existsSync(path.join(cacheDirectory, 'firebase-export-metadata.json'));
  log(isCached ? 'Starting the emulators with the saved market…' : 'Starting the emulators…');
  const emulators = await startEmulators({
    emulatorNames: ['auth', 'firestore', 'functions'],
    importDirectory: isCached ? cacheDirectory : undefined,
    ports,
    host,
    signal,
  });

  try {
    const { app } = connectAdmin(ports);
    const firestore = getFirestore(app);
    if (!isCached)
      await pTimeout(seedMarket(firestore, market, log), { milliseconds: Infinity, signal });
    if (!isCached && cacheDirectory) {
      log('Saving the market for the next start…');
      await clearSeedCache(cacheDirectory);
      await mkdir(cacheDirectory, { recursive: true });
      await emulators.exportFirestore(cacheDirectory);
    }
    await updateAccessWindows(firestore, getKoreanDate(Date.now() + market.session.clockOffset));

    const actions = createControlActions(firestore, market);
    await Promise.all(Object.values(TEST_LOGINS).map((login) => getAuth(app).createUser(login)));
    await actions.grantPro({ uid: TEST_LOGINS.pro.uid });
    const controlServer = await startControlServer(actions, host, ports.control);
    return {
      async stop(): Promise<void> {
        controlServer.close();
        await emulators.stop();
      },
    };
  } catch (error) {
    await emulators.stop();
    throw error;
  }
}
