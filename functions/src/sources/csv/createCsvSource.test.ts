import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { mapKeys, mapValues, omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createCsvSource } from './createCsvSource';
import { MAXIMUM_FILE_BYTES } from './readCsvTable';
import { createKoreanCsvFiles } from './testing/createCsvFiles';
import { writeCsvDirectory, type CsvFiles } from './testing/writeCsvDirectory';

const RANGE = { startDate: '2026-11-02', endDate: '2026-11-30' };
const CLEAN_FILES = createKoreanCsvFiles(3);

const createSource = (files: CsvFiles) =>
  createCsvSource(writeCsvDirectory({ ...CLEAN_FILES, ...files }));
const loadMarket = (files: CsvFiles) =>
  createCsvSource(writeCsvDirectory(files)).loadMarketHistory('KR', RANGE);

describe('files as spreadsheets save them', () => {
  it.each<[string, (text: string) => string]>([
    ['leading zeros dropped', (text) => text.replace(/\b0000(?=\d0\b)/g, '')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['semicolons', (text) => text.replaceAll(',', ';')],
    ['blank rows', (text) => `\n${text.replaceAll('\n', '\n\n,,,\n')}`],
  ])('gives the same market with %s', async (_description, transform) => {
    const files = mapValues(CLEAN_FILES, transform);
    expect(files).not.toEqual(CLEAN_FILES);
    expect(await loadMarket(files)).toEqual(await loadMarket(CLEAN_FILES));
  });

  it('gives the same market from gzipped files', async () => {
    const files = mapKeys(
      mapValues(CLEAN_FILES, (text) => gzipSync(text)),
      (_bytes, name) => `${name}.gz`,
    );
    expect(await loadMarket(files)).toEqual(await loadMarket(CLEAN_FILES));
  });
});

describe('invalid directories', () => {
  const filesWithoutPrices = omit(CLEAN_FILES, ['kr_prices_daily.csv']);

  it('names the file and line that is not UTF-8', async () => {
    // 0xB0 0xA1 is 가 in the Korean Windows code page.
    const listing = Buffer.from('code,name\n000010,a\n000020,\xB0\xA1\n', 'latin1');
    await expect(loadMarket({ ...CLEAN_FILES, 'kr_listing.csv': listing })).rejects.toThrow(
      /kr_listing\.csv, line 3: not valid UTF-8/,
    );
  });

  it('names the file and the missing column', async () => {
    await expect(loadMarket({ ...CLEAN_FILES, 'kr_listing.csv': 'code,name\n' })).rejects.toThrow(
      /kr_listing\.csv, line 1: missing column "name_english"/,
    );
  });

  it('names a missing file', async () => {
    await expect(loadMarket(filesWithoutPrices)).rejects.toThrow(
      'kr_prices_daily.csv: file not found',
    );
  });

  it('refuses to choose between a plain and a gzipped file', async () => {
    await expect(loadMarket({ ...CLEAN_FILES, 'kr_listing.csv.gz': '' })).rejects.toThrow(
      'both exist',
    );
  });

  it('names a truncated gzip file', async () => {
    const prices = gzipSync('date,code\n'.repeat(100)).subarray(0, 20);
    await expect(
      loadMarket({ ...filesWithoutPrices, 'kr_prices_daily.csv.gz': prices }),
    ).rejects.toThrow('kr_prices_daily.csv.gz: unreadable');
  });

  it('refuses a file over the size limit', async () => {
    const directory = writeCsvDirectory(CLEAN_FILES);
    truncateSync(join(directory, 'kr_listing.csv'), MAXIMUM_FILE_BYTES + 1);
    await expect(createCsvSource(directory).listTradingDates('KR')).rejects.toThrow(
      'kr_listing.csv: larger than the limit of 128 MiB',
    );
  });

  it('refuses a gzip file that expands past the size limit', async () => {
    const member = gzipSync(Buffer.alloc(MAXIMUM_FILE_BYTES / 16));
    const prices = Buffer.concat(Array.from({ length: 17 }, () => member));
    await expect(
      loadMarket({ ...filesWithoutPrices, 'kr_prices_daily.csv.gz': prices }),
    ).rejects.toThrow('larger than the limit of 128 MiB');
  });

  it('refuses a directory without a listing', async () => {
    await expect(loadMarket({})).rejects.toThrow('expected a directory with kr_listing.csv');
  });
});

it('has no trading dates for a region that the directory leaves out', async () => {
  expect(await createSource({}).listTradingDates('US')).toEqual([]);
});

describe('feeds', () => {
  it('loads the filings of listed filers in the range, linked to the viewer', async () => {
    const source = createSource({
      'kr_filings.csv': `date,receipt_no,code,report_name
        2026-10-30,20261030000001,000010,주식소각결정
        2026-11-02,20261102000002,000010,분기보고서
        2026-11-02,20261102000003,,감사보고서`,
    });
    expect(await source.loadFilings('KR', RANGE)).toEqual([
      {
        receiptNo: '20261102000002',
        code: '000010',
        title: '분기보고서',
        date: '2026-11-02',
        url: 'https://dart.fss.or.kr/dsaf001/main.do?rcpNo=20261102000002',
        secForm: null,
      },
    ]);
  });

  it('selects news by its Korean date', async () => {
    const source = createSource({
      'kr_news.csv': `published_at,code,source,headline,url
        2026-11-01 23:59,000010,Wire,Before,https://example.com/1
        2026-11-02 00:01,000010,Wire,R&amp;D,https://example.com/2?a=1&amp;b=2`,
    });
    expect(await source.loadNews('KR', RANGE)).toEqual([
      {
        code: '000010',
        headline: 'R&D',
        source: 'Wire',
        publishedAt: '2026-11-01T15:01:00.000Z',
        url: 'https://example.com/2?a=1&amp;b=2',
      },
    ]);
  });

  it("values a stock's net shares at the close, with other corporations as the residual", async () => {
    const source = createSource({
      'kr_prices_daily.csv': `date,code,close,base_price,volume,trading_value,listed_shares
        2026-11-02,000010,1000,1000,50,50000,100`,
      'kr_investor_flows_stock_daily.csv': `date,code,foreign_net_shares,institution_net_shares,individual_net_shares
        2026-11-02,000010,10,-4,-5`,
    });
    expect(await source.loadInvestorFlows(RANGE)).toMatchObject([
      {
        foreign: 10_000,
        institution: -4_000,
        individual: -5_000,
        otherCorp: -1_000,
        isEstimated: true,
      },
    ]);
  });

  it("converts KOSPI's flow to KRW and leaves KOSDAQ's out", async () => {
    const source = createSource({
      'kr_investor_flows_market_daily.csv': `date,market,foreign_net,institution_net,individual_net,other_corporation_net
        2026-11-02,KOSPI,3,-1,-2,
        2026-11-02,KOSDAQ,1,1,1,-3`,
    });
    expect(await source.loadInvestorFlows(RANGE)).toMatchObject([
      { code: 'MARKET', foreign: 3e8, institution: -1e8, otherCorp: null, isEstimated: false },
    ]);
  });
});
