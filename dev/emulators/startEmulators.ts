import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { CACHE_DIRECTORY } from '../paths';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../ports';
import { writeEmulatorProject, type EmulatorProject } from './emulatorProject';
import { prepareCliEnvironment } from './loopback';
import { findProgram, SetupError } from './prerequisites';

const READY_MESSAGE = 'All emulators ready';
const FIRESTORE_READY_MESSAGE = 'websocket is running';
const DOWNLOAD_MESSAGE = 'downloading cloud-firestore-emulator';
/**
 * A full seed holds 1.5 GB, and Java's default limit is a quarter of the memory. An import only adds
 * long-lived objects, so they are promoted at once and marked late.
 */
const JAVA_TOOL_OPTIONS =
  '-Xms4g -Xmx4g -XX:MaxTenuringThreshold=0 -XX:-G1UseAdaptiveIHOP -XX:InitiatingHeapOccupancyPercent=75';
const FAILURE_LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');

export interface EmulatorOptions extends EmulatorProject {
  /** A directory written by `exportFirestore`. */
  importDirectory?: string;
  /** Aborting stops the emulators, also while they start. */
  signal?: AbortSignal;
}

export interface Emulators {
  exportFirestore(outputDirectory: string): Promise<void>;
  stop(): Promise<void>;
}

async function createStartError(output: string): Promise<SetupError> {
  if (output.includes(DOWNLOAD_MESSAGE)) {
    return new SetupError(
      'The Firestore emulator is not installed. Run: firebase setup:emulators:firestore',
    );
  }
  await writeFile(FAILURE_LOG_PATH, output);
  return new SetupError(`The emulators did not start. Their output is in ${FAILURE_LOG_PATH}.`);
}

async function probeFirestore(port: number): Promise<void> {
  const documentsUrl = `http://${LOOPBACK_HOST}:${port}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;
  // It fails only when the emulator has stopped, which the caller reports.
  await Promise.allSettled([fetch(`${documentsUrl}/config/accessWindows`)]);
}

export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { emulatorNames, ports, importDirectory, signal } = options;
  const firebasePath = findProgram(
    ['firebase'],
    'Install it with: npm install -g firebase-tools@14',
  );
  findProgram(['java'], 'Install Java 17 or later; the Firestore emulator needs it.');

  // The project sits inside the repository so that the functions resolve its node_modules.
  const projectDirectory = path.join(CACHE_DIRECTORY, 'emulators', String(ports.bundler));
  await writeEmulatorProject(options, projectDirectory);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'yukgak-'));
  const runCli = execa({
    cwd: projectDirectory,
    env: { ...(await prepareCliEnvironment(ports, temporaryDirectory)), JAVA_TOOL_OPTIONS },
    stdin: 'ignore',
  });

  // Detached, so that Ctrl-C reaches the CLI once: a second SIGINT makes it leave Java running.
  const cli = runCli(
    firebasePath,
    [
      'emulators:start',
      `--project=${DEV_PROJECT_ID}`,
      `--only=${emulatorNames.join(',')}`,
      ...(importDirectory ? [`--import=${importDirectory}`] : []),
    ],
    {
      detached: true,
      reject: false,
      all: true,
      cancelSignal: signal,
      killSignal: 'SIGINT',
      forceKillAfterDelay: 30_000,
    },
  );

  async function stop(): Promise<void> {
    if (!signal?.aborted) cli.kill();
    await cli;
    await rm(projectDirectory, { recursive: true, force: true });
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  /** Resolves to false when the CLI exits without printing `message`. */
  function waitForMessage(message: string): Promise<boolean> {
    return new Promise((resolve) => {
      cli.all.on('data', (chunk: Buffer) => chunk.includes(message) && resolve(true));
      void cli.then(() => resolve(false));
    });
  }

  // Firestore loads an import on its first request, which can run while the functions load.
  const [isReady] = await Promise.all([
    waitForMessage(READY_MESSAGE),
    waitForMessage(FIRESTORE_READY_MESSAGE).then(async (isListening) => {
      if (isListening) await probeFirestore(ports.firestore);
    }),
  ]);
  if (!isReady) {
    await stop();
    signal?.throwIfAborted();
    throw await createStartError((await cli).all);
  }

  return {
    async exportFirestore(outputDirectory: string): Promise<void> {
      await runCli(firebasePath, [
        'emulators:export',
        outputDirectory,
        `--project=${DEV_PROJECT_ID}`,
        '--only=firestore',
        '--force',
      ]);
    },
    stop,
  };
}
