import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { ROOT_DIRECTORY } from '../paths';
import { LOOPBACK_HOST, type DevPorts } from '../ports';
import { getMetadataEnvironment } from './loopback';

type EmulatorName = 'auth' | 'firestore' | 'functions';

export interface EmulatorProject {
  emulatorNames: EmulatorName[];
  ports: DevPorts;
  /** The interface on which the emulators that the app calls listen. */
  host: string;
}

async function writeFunctions(ports: DevPorts, outputDirectory: string): Promise<void> {
  await bundleFunctions(path.join(ROOT_DIRECTORY, 'dev/functions/index.ts'), outputDirectory);
  // Function discovery does not inherit the CLI's environment.
  const lines = Object.entries(getMetadataEnvironment(ports)).map(
    ([name, value]) => `${name}=${value}\n`,
  );
  await writeFile(path.join(outputDirectory, '.env.local'), lines.join(''));
}

/** Writes the firebase.json, rules and dev functions that the CLI runs from `directory`. */
export async function writeEmulatorProject(
  { emulatorNames, ports, host }: EmulatorProject,
  directory: string,
): Promise<void> {
  const hasFunctions = emulatorNames.includes('functions');
  const configuration = {
    firestore: { rules: 'firestore.rules' },
    functions: hasFunctions ? { source: 'functions' } : undefined,
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      ui: { enabled: false },
      // Each test file isolates its data under its own project id.
      singleProjectMode: false,
    },
  };
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(configuration, null, 2));
  await copyFile(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
  if (hasFunctions) await writeFunctions(ports, path.join(directory, 'functions'));
}
