import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createKoreanCsvFiles } from '../sources/csv/testing/createCsvFiles';
import { writeCsvDirectory, type CsvFiles } from '../sources/csv/testing/writeCsvDirectory';

const SCRIPT_PATH = fileURLToPath(new URL('computeScores.ts', import.meta.url));

function runComputeScores(date: string, files: CsvFiles = {}) {
  const directory = writeCsvDirectory({ ...createKoreanCsvFiles(12), ...files });
  const commandArguments = ['--import', 'tsx', SCRIPT_PATH, '--data', directory, '--date', date];
  return spawnSync(process.execPath, commandArguments, { encoding: 'utf8' });
}

it('prints one score with its delta per line, by rank', () => {
  const lines = runComputeScores('2026-11-30').stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject(
    range(1, 13).map((rank) => ({ rank, date: '2026-11-30', delta: expect.any(Number) })),
  );
});

it('fails with one line and no output for an invalid file', () => {
  expect(runComputeScores('2026-11-30', { 'kr_listing.csv': 'name\n' })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: .*kr_listing\.csv, line 1: missing column "code".*\n$/),
  });
});

it('names the covered dates when the date has no prices', () => {
  expect(runComputeScores('2026-11-29').stderr).toContain(
    'no complete KR prices for 2026-11-29; they cover 2026-08-03 to 2026-11-30',
  );
});
