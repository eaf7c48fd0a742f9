import path from 'node:path';
import { runCommand } from '@yukgak/functions/cli/runCommand';
import { Command, InvalidArgumentError } from 'commander';
import { runExpo } from '../../scripts/runExpo';
import { assertPortsAreFree } from '../emulators/prerequisites';
import { ROOT_DIRECTORY } from '../paths';
import { DEFAULT_BASE_PORT, getDevPorts, LOOPBACK_HOST } from '../ports';
import { createCsvMarket, createSampleMarket } from '../seed/devMarket';
import { getSeedCacheDirectory } from '../seed/seedCache';
import { startBackend } from '../startBackend';

interface DevOptions {
  data?: string;
  lan?: boolean;
  port: number;
}

function parsePort(text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1024 || port > 65_000)
    throw new InvalidArgumentError('Expected an integer from 1024 to 65000.');
  return port;
}

function createInterruptController(): AbortController {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort(new Error('Interrupted.')));
  }
  return controller;
}

async function runDevServers({ data, lan, port }: DevOptions): Promise<void> {
  const ports = getDevPorts(port);
  await assertPortsAreFree(ports);
  const market = data ? await createCsvMarket(data) : createSampleMarket();
  const cacheDirectory = await getSeedCacheDirectory(market.seedDate, data);

  const controller = createInterruptController();
  const { signal } = controller;
  const bundler = runExpo(['start', `--port=${port}`, lan ? '--lan' : '--localhost'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    // Headless mode turns off the Bonjour announcement and the DevTools download.
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
    cancelSignal: signal,
    reject: false,
  });
  try {
    const host = lan ? '0.0.0.0' : LOOPBACK_HOST;
    const backend = await startBackend({
      market,
      ports,
      host,
      cacheDirectory,
      log: console.log,
      signal,
    });
    console.log(
      `Scores of ${market.seedDate} are published. Browser preview: http://localhost:${port}`,
    );
    const { failed } = await bundler;
    await backend.stop();
    if (failed && !signal.aborted)
      throw new Error('The Expo dev server failed; its output is above.');
  } finally {
    controller.abort();
    await bundler;
  }
}

await runCommand(
  new Command('dev')
    .description('Starts the emulators, publishes a market and starts the Expo dev server.')
    .option('--data <directory>', 'replay CSV data instead of the sample market')
    .option('--lan', 'accept connections from a phone on the same network')
    .option(
      '--port <number>',
      'the first of the consecutive ports to use',
      parsePort,
      DEFAULT_BASE_PORT,
    )
    .action(runDevServers),
);
// After an interrupted seed, the Admin SDK would keep retrying its writes for minutes.
process.exit();
