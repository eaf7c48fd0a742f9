import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '@yukgak/functions/cli/runCommand';
import { Command } from 'commander';
import { bundleFunctions } from './bundleFunctions';
import { runExpo } from './runExpo';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const FUNCTIONS_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/functions');
const APP_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/app');
const PLATFORMS = ['ios', 'android'];
const MAXIMUM_BYTECODE_SIZE = 5_500_000;

/** `sourcePaths` are relative to the repository's root. */
function assertNoDevSources(bundleName: string, sourcePaths: string[]): void {
  const devPaths = sourcePaths.filter((sourcePath) => /^\/?(dev|e2e)\//.test(sourcePath));
  if (devPaths.length > 0)
    throw new Error(`The ${bundleName} bundle contains ${devPaths.join(', ')}.`);
}

async function buildFunctions(): Promise<void> {
  const sourcePaths = await bundleFunctions(
    path.join(ROOT_DIRECTORY, 'functions/src/index.ts'),
    FUNCTIONS_OUTPUT_DIRECTORY,
  );
  assertNoDevSources(
    'functions',
    sourcePaths.map((sourcePath) => path.relative(ROOT_DIRECTORY, sourcePath)),
  );
  console.log(`functions: ${sourcePaths.length} modules, none from dev/`);
}

async function checkAppBundle(platform: string): Promise<void> {
  const directory = path.join(APP_OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bytecodeName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!bytecodeName) throw new Error(`${directory} holds no Hermes bytecode.`);
  const bytecodePath = path.join(directory, bytecodeName);

  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bytecodePath}.map`, 'utf8'),
  );
  assertNoDevSources(platform, sources);
  const { size } = await stat(bytecodePath);
  if (size > MAXIMUM_BYTECODE_SIZE)
    throw new Error(
      `The ${platform} bytecode has ${size} bytes; the budget is ${MAXIMUM_BYTECODE_SIZE}.`,
    );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules, none from dev/`,
  );
}

async function buildApp(): Promise<void> {
  const platformFlags = PLATFORMS.map((platform) => `--platform=${platform}`);
  await runExpo(
    ['export', ...platformFlags, '--source-maps', `--output-dir=${APP_OUTPUT_DIRECTORY}`],
    { cwd: path.join(ROOT_DIRECTORY, 'mobile') },
  );
  for (const platform of PLATFORMS) await checkAppBundle(platform);
}

await runCommand(
  new Command('build')
    .description('Builds the deployable functions and both native bundles into build/.')
    .option('--functions-only', 'skip the app, which needs its Firebase settings')
    .action(async ({ functionsOnly }: { functionsOnly?: boolean }) => {
      await buildFunctions();
      if (!functionsOnly) await buildApp();
    }),
);
