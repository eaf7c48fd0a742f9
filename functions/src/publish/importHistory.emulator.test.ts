import { expect, it } from 'vitest';
import { createCsvSource } from '../sources/csv/createCsvSource';
import { createKoreanCsvFiles } from '../sources/csv/testing/createCsvFiles';
import { writeCsvDirectory, type CsvFiles } from '../sources/csv/testing/writeCsvDirectory';
import { createTestFirestore } from '../testing/createTestFirestore';
import { importHistory } from './importHistory';
import { readCollection, readDatabase, SMALL_POOL } from './testing/publishedMarket';

const OPTIONS = { ...SMALL_POOL, range: { startDate: '2026-11-27', endDate: '2026-11-30' } };

const createSource = (files: CsvFiles = {}) =>
  createCsvSource(writeCsvDirectory({ ...createKoreanCsvFiles(10), ...files }));

it('publishes the trading days of the range', async () => {
  expect(await importHistory(createTestFirestore(), createSource(), OPTIONS)).toEqual({
    KR: ['2026-11-27', '2026-11-30'],
    US: [],
  });
});

it('publishes filings after the stocks that they name', async () => {
  const firestore = createTestFirestore();
  const filings = 'date,receipt_no,code,report_name\n2026-11-27,20261127000001,000010,분기보고서';
  await importHistory(firestore, createSource({ 'kr_filings.csv': filings }), OPTIONS);
  expect(await readCollection(firestore, 'filings')).toMatchObject([{ corpNameKo: '가상0' }]);
});

it('overwrites only the dates named for republishing', async () => {
  const firestore = createTestFirestore();
  await importHistory(firestore, createSource(), OPTIONS);
  const options = { ...OPTIONS, republishDates: ['2026-11-27'] };
  expect((await importHistory(firestore, createSource(), options)).KR).toEqual(['2026-11-27']);
});

it.each<[string, CsvFiles, object, string]>([
  [
    'the last file that it reads is invalid',
    { 'kr_investor_flows_stock_daily.csv': 'date,code\n' },
    {},
    'kr_investor_flows_stock_daily.csv, line 1: missing column',
  ],
  [
    'the other region is invalid',
    { 'us_listing.csv': Buffer.from([0xff, 0xfe]) },
    {},
    'us_listing.csv, line 1: not valid UTF-8',
  ],
  ['a date to republish has no prices', {}, { republishDates: ['2026-11-28'] }, 'Cannot republish'],
  [
    'the range has no prices',
    {},
    { range: { startDate: '2026-12-01', endDate: '2026-12-04' } },
    'no prices from 2026-12-01 to 2026-12-04',
  ],
])('writes nothing when %s', async (_description, files, options, expectedMessage) => {
  const firestore = createTestFirestore();
  await expect(
    importHistory(firestore, createSource(files), { ...OPTIONS, ...options }),
  ).rejects.toThrow(expectedMessage);
  expect(await readDatabase(firestore)).toEqual({});
});
