import { LOOPBACK_HOST } from '../ports';
import { getAdminEnvironment } from './loopback';
import { findFreePorts } from './prerequisites';
import { startEmulators } from './startEmulators';

/** Starts one Firestore emulator for every `*.emulator.test.ts` file; the workers inherit its address. */
export default async function startTestEmulator(): Promise<() => Promise<void>> {
  const ports = await findFreePorts();
  const emulators = await startEmulators({
    emulatorNames: ['firestore'],
    ports,
    host: LOOPBACK_HOST,
  });
  Object.assign(process.env, getAdminEnvironment(ports));
  return emulators.stop;
}
