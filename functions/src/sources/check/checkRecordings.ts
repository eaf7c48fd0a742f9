import { readdir } from 'node:fs/promises';
import { sep } from 'node:path';
import { runCheck, type CheckResult } from './checkResult';
import { NO_DATA_PATH_PATTERN, RECORDING_READERS } from './recordingReaders';
import { loadRecording } from './recordings';
import { WORKED_EXAMPLES } from './workedExamples';

function formatNumber(value: number | null): string {
  return value?.toLocaleString('en-US') ?? 'no value';
}

async function checkFile(directory: string, path: string): Promise<CheckResult> {
  for (const [pattern, readRecording] of RECORDING_READERS) {
    const captures = pattern.exec(path)?.slice(1);
    if (captures === undefined) continue;
    const check = async (): Promise<unknown> =>
      readRecording(await loadRecording(directory, path), captures);
    return runCheck(path, check, !NO_DATA_PATH_PATTERN.test(path));
  }
  return { name: path, status: 'skipped', message: 'endpoint not in use' };
}

async function checkWorkedExample(
  directory: string,
  existingPaths: string[],
  { name, expected, paths, computeValue }: (typeof WORKED_EXAMPLES)[number],
): Promise<CheckResult> {
  const missingPath = paths.find((path) => !existingPaths.includes(path));
  if (missingPath !== undefined)
    return { name, status: 'skipped', message: `needs ${missingPath}` };
  return runCheck(name, async () => {
    const actual = await computeValue((path) => loadRecording(directory, path));
    if (actual === expected) return formatNumber(actual);
    throw new Error(`expected ${formatNumber(expected)}, got ${formatNumber(actual)}`);
  });
}

/** Runs the adapters on each saved response under `directory`. Throws when it holds none that they read. */
export async function checkRecordings(directory: string): Promise<CheckResult[]> {
  const paths = (await readdir(directory, { recursive: true }))
    .map((path) => path.replaceAll(sep, '/'))
    .filter((path) => /\.(json|xml)$/.test(path))
    .sort();
  const results: CheckResult[] = [];
  for (const path of paths) results.push(await checkFile(directory, path));
  if (results.every(({ status }) => status === 'skipped')) {
    throw new Error(
      `${directory} has no recording of an endpoint in use; see docs/data-sources.md for the file names.`,
    );
  }
  for (const example of WORKED_EXAMPLES)
    results.push(await checkWorkedExample(directory, paths, example));
  return results;
}
