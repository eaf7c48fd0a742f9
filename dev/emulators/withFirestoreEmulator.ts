import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST } from '../ports';
import { connectAdmin } from './loopback';
import { findFreePorts } from './prerequisites';
import { startEmulators } from './startEmulators';

/** Runs `run` against an empty Firestore emulator of its own, and stops the emulator afterwards. */
export async function withFirestoreEmulator<TResult>(
  run: (firestore: Firestore) => Promise<TResult>,
): Promise<TResult> {
  const ports = await findFreePorts();
  const emulators = await startEmulators({
    emulatorNames: ['firestore'],
    ports,
    host: LOOPBACK_HOST,
  });
  const admin = connectAdmin(ports);
  try {
    return await run(getFirestore(admin.app));
  } finally {
    await admin.close();
    await emulators.stop();
  }
}
