import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { checkRecordings } from './checkRecordings';

const ESTIMATES_PATH = 'wisereport/flag2_annual_100010.json';

async function checkFile(path: string, body: unknown) {
  const directory = await mkdtemp(join(tmpdir(), 'recordings-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await mkdir(dirname(join(directory, path)));
  await writeFile(join(directory, path), JSON.stringify(body));
  return (await checkRecordings(directory)).filter(({ status }) => status !== 'skipped');
}

test('a recording that parses is reported with its values', async () => {
  expect(
    await checkFile(ESTIMATES_PATH, { JsonData: [{ YYMM: '2026.12(E)', OP: '1.0', NP: '' }] }),
  ).toEqual([
    {
      name: ESTIMATES_PATH,
      status: 'ok',
      message:
        'count 1, last {"fiscalYearEnd":"2026-12-31","operatingProfit":100000000,"netIncome":null}',
    },
  ]);
});

test('a changed field fails and is named', async () => {
  expect(
    await checkFile(ESTIMATES_PATH, { JsonData: [{ YYMM: '2026.12(E)', OP2: '1.0', NP: '' }] }),
  ).toMatchObject([{ status: 'failed', message: expect.stringContaining('JsonData.0.OP') }]);
});

test('an exchange recording fails on a single invalid row', async () => {
  const row = {
    BAS_DD: '20260821',
    ISU_CD: '100010',
    TDD_CLSPRC: '100',
    CMPPREVDD_PRC: '0',
    ACC_TRDVOL: '1',
    ACC_TRDVAL: '100',
    MKTCAP: '1000',
  };
  const body = { OutBlock_1: [row, row, { ...row, TDD_CLSPRC: 'text' }] };
  expect(await checkFile('krx_open_api/stk_bydd_trd_20260821.json', body)).toMatchObject([
    { status: 'failed', message: '1 of 3 rows are invalid' },
  ]);
});

test('a recording without the data that its name promises fails', async () => {
  expect(await checkFile(ESTIMATES_PATH, { JsonData: [] })).toMatchObject([
    { status: 'failed', message: 'expected data, got no data' },
  ]);
});

test('an error recording that the adapter accepts fails', async () => {
  expect(
    await checkFile('opendart/list_error_100.json', { status: '013', message: '' }),
  ).toMatchObject([
    {
      status: 'failed',
      message: expect.stringContaining('expected a failure with reason rejectedRequest'),
    },
  ]);
});

test('a worked example with another value fails', async () => {
  const fact = {
    start: '2026-06-28',
    end: '2026-09-26',
    val: 5e6,
    accn: '0000000001-26-000001',
    form: '10-K',
    filed: '2026-11-03',
  };
  const results = await checkFile('sec/companyfacts_AAPL.json', {
    facts: { 'us-gaap': { Revenues: { units: { USD: [fact] } } } },
  });
  expect(results.at(-1)).toMatchObject({ status: 'failed', message: 'expected 114,477, got 5' });
});

test('a directory without a recording of an endpoint in use is an error', async () => {
  await expect(checkFile('other/file.json', {})).rejects.toThrow(
    'has no recording of an endpoint in use',
  );
});
