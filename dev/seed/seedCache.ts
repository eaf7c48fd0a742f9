import { createHash } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../paths';

const SEED_CODE_DIRECTORIES = [
  'packages/domain/src',
  'functions/src',
  'dev/sampleMarket',
  'dev/seed',
];

async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** The directory for the export of a seed. Its name changes with the date, the data and the code. */
export async function getSeedCacheDirectory(
  seedDate: string,
  dataDirectory: string | undefined,
): Promise<string> {
  const codeDirectories = SEED_CODE_DIRECTORIES.map((directory) =>
    path.join(ROOT_DIRECTORY, directory),
  );
  const hash = createHash('sha256').update(seedDate);
  for (const directory of dataDirectory ? [...codeDirectories, dataDirectory] : codeDirectories) {
    for (const filePath of await listFiles(directory)) hash.update(await readFile(filePath));
  }
  return path.join(
    CACHE_DIRECTORY,
    'seeds',
    dataDirectory ? 'csv' : 'sample',
    hash.digest('hex').slice(0, 16),
  );
}

/** Removes the outdated exports beside `cacheDirectory`. */
export async function clearSeedCache(cacheDirectory: string): Promise<void> {
  await rm(path.dirname(cacheDirectory), { recursive: true, force: true });
}
