import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getAdminOptions } from './adminOptions';
import { DEV_PROJECT_ID, LOOPBACK_HOST, type DevPorts } from '../ports';

// Google's libraries and the Firebase CLI contact outside hosts by default: the cloud metadata
// address, update checks, analytics and the npm registry. Every setting that prevents it is here.

type Environment = Record<string, string>;

export function getMetadataEnvironment(ports: DevPorts): Environment {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.unbound}`,
  };
}

/** The environment in which the Admin SDK talks to the emulators alone. */
export function getAdminEnvironment(ports: DevPorts): Environment {
  return {
    ...getMetadataEnvironment(ports),
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  };
}

export interface AdminConnection {
  app: App;
  close(): Promise<void>;
}

export function connectAdmin(ports: DevPorts, projectId: string = DEV_PROJECT_ID): AdminConnection {
  Object.assign(process.env, getAdminEnvironment(ports));
  const app = initializeApp(getAdminOptions(projectId), `${projectId}:${ports.firestore}`);
  return { app, close: () => deleteApp(app) };
}

/** Writes a private CLI configuration under `directory` and returns the environment that selects it. */
export async function prepareCliEnvironment(
  ports: DevPorts,
  directory: string,
): Promise<Environment> {
  // The message of the day has no switch; a fresh `fetched` time suppresses its request.
  await mkdir(path.join(directory, 'configstore'), { recursive: true });
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return {
    ...getMetadataEnvironment(ports),
    XDG_CONFIG_HOME: directory,
    // The CLI finds a running hub through a file in TMPDIR that is named only by the project.
    TMPDIR: directory,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    VSCODE_WEBHOOK_PORT: String(ports.unbound),
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    // Stops the CLI from downloading a missing emulator.
    HTTPS_PROXY: `http://${LOOPBACK_HOST}:${ports.unbound}`,
    NO_PROXY: `${LOOPBACK_HOST},localhost`,
  };
}
