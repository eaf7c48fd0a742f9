import { expect, test } from 'vitest';
import { encodeJson } from '../../testing/encodeJson';
import { parseCiks, parseCompany } from './parseSubmissions';

const RANGE = { startDate: '2026-11-01', endDate: '2026-11-30' };

function parseSubmissions(overrides: object = {}, columnOverrides: object = {}) {
  const recent = {
    accessionNumber: ['0000000012-26-000002', '0000000012-26-000001'],
    filingDate: ['2026-11-05', '2026-08-05'],
    form: ['8-K', '10-Q'],
    items: ['2.02,9.01', ''],
    primaryDocument: ['xsl/report.htm', 'quarter.htm'],
    ...columnOverrides,
  };
  const body = encodeJson({
    name: 'EXAMPLE WORKS CORP /DE/',
    sic: '3674',
    filings: { recent },
    ...overrides,
  });
  return parseCompany(body, { code: 'ABC.B', cik: 12 }, RANGE);
}

test('a company has its filings within the range and its latest report from any date', () => {
  expect(parseSubmissions()).toEqual({
    name: 'Example Works',
    industryId: 'semiconductors',
    isFinancial: false,
    filesQuarterlyReports: true,
    latestReportReceiptNo: '0000000012-26-000001',
    filings: [
      {
        receiptNo: '0000000012-26-000002',
        code: 'ABC.B',
        title: '8-K (2.02, 9.01)',
        date: '2026-11-05',
        url: 'https://www.sec.gov/Archives/edgar/data/12/000000001226000002/xsl/report.htm',
        secForm: { form: '8-K', items: ['2.02', '9.01'] },
      },
    ],
  });
});

test('a foreign issuer files no quarterly reports', () => {
  expect(parseSubmissions({}, { form: ['6-K', '20-F'] }).filesQuarterlyReports).toBe(false);
});

test('only an 8-K has items', () => {
  expect(parseSubmissions({}, { form: ['EFFECT', '10-Q'] }).filings[0]?.secForm?.items).toEqual([]);
});

test('columns of different lengths are rejected', () => {
  expect(() => parseSubmissions({}, { form: ['8-K'] })).toThrow(
    'expected parallel arrays of one length',
  );
});

test.each([
  ['2834', 'pharma', false],
  ['2821', 'materials', false],
  ['6021', 'finance', true],
  ['6324', 'healthcare', false],
  ['6798', 'construction', false],
  ['9995', null, false],
  ['', null, false],
])('SIC code %j is in %s', (sic, industryId, isFinancial) => {
  expect(parseSubmissions({ sic })).toMatchObject({ industryId, isFinancial });
});

test("the SEC's ABC-B is ABC.B", () => {
  expect(parseCiks(encodeJson({ 0: { cik_str: 12, ticker: 'ABC-B' } }))).toEqual({ 'ABC.B': 12 });
});
