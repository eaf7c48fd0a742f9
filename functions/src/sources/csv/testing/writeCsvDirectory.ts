import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export type CsvFiles = Record<string, string | Buffer>;

/** Writes `files` by name into a directory that is removed when the current test ends. */
export function writeCsvDirectory(files: CsvFiles): string {
  const directory = mkdtempSync(join(tmpdir(), 'yukgak-csv-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files))
    writeFileSync(join(directory, name), content);
  return directory;
}
