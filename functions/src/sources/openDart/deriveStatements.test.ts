import fc from 'fast-check';
import { sum } from 'es-toolkit';
import { expect, test } from 'vitest';
import { encodeJson } from '../../testing/encodeJson';
import { deriveStatements } from './deriveStatements';
import type { FinancialReport, FiscalQuarter } from './financialReport';
import { parseMissingAmounts, parseReports } from './parseReports';

const CALENDAR_YEAR = {
  1: { thstrm_dt: '2025.01.01 ~ 2025.03.31', rcept_no: '20250515000001' },
  2: { thstrm_dt: '2025.01.01 ~ 2025.06.30', rcept_no: '20250814000001' },
  3: { thstrm_dt: '2025.01.01 ~ 2025.09.30', rcept_no: '20251114000001' },
  4: { thstrm_dt: '2025.01.01 ~ 2025.12.31', rcept_no: '20260320000001' },
};

/** A report whose rows are operating profit, unless `overrides` say otherwise. */
function createReports(
  fiscalQuarter: FiscalQuarter,
  yearToDate: number,
  ...overrides: object[]
): FinancialReport[] {
  const amount = yearToDate.toLocaleString('en-US');
  const row = {
    corp_code: '00000010',
    stock_code: '100010',
    fs_div: 'CFS',
    sj_div: 'IS',
    account_nm: '영업이익',
    currency: 'KRW',
    ...CALENDAR_YEAR[fiscalQuarter],
    ...(fiscalQuarter === 4
      ? { thstrm_amount: amount }
      : { thstrm_amount: '-', thstrm_add_amount: amount }),
  };
  const list = (overrides.length > 0 ? overrides : [{}]).map((override) => ({
    ...row,
    ...override,
  }));
  return parseReports(encodeJson({ status: '000', message: '정상', list }), fiscalQuarter);
}

function deriveIncome(...reports: FinancialReport[][]) {
  return deriveStatements(reports.flat()).incomeStatements;
}

function deriveProfits(totals: number[]) {
  const reports = totals.map((total, index) => createReports((index + 1) as FiscalQuarter, total));
  return deriveIncome(...reports).map((statement) => statement.operatingProfit);
}

test('year-to-date 10, 25, 45, 70 gives quarters 10, 15, 20, 25', () => {
  expect(deriveProfits([10, 25, 45, 70])).toEqual([10, 15, 20, 25]);
});

test('any four quarters are recovered from their running totals', () => {
  const amounts = fc.array(fc.integer({ min: -1e14, max: 1e14 }), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(amounts, (quarters) => {
      expect(deriveProfits(quarters.map((_, index) => sum(quarters.slice(0, index + 1))))).toEqual(
        quarters,
      );
    }),
    { seed: 5, numRuns: 100 },
  );
});

test('a reported three-month amount is preferred to a difference', () => {
  const statements = deriveIncome(
    createReports(1, 10),
    createReports(2, 25, { thstrm_amount: '14' }),
  );
  expect(statements.at(-1)?.operatingProfit).toBe(14);
});

test('a year without its third quarter gives no fourth quarter', () => {
  expect(deriveIncome(createReports(4, 70))).toEqual([]);
});

test('consolidated statements are preferred to separate ones', () => {
  const reports = createReports(1, 10, { fs_div: 'OFS', thstrm_add_amount: '4' }, {});
  expect(deriveIncome(reports)).toMatchObject([{ basis: 'consolidated', operatingProfit: 10 }]);
});

test('without consolidated statements, the separate ones are used and labelled', () => {
  const statements = deriveIncome(
    createReports(3, 45, { fs_div: 'OFS' }),
    createReports(4, 70, { fs_div: 'OFS' }),
  );
  expect(statements).toMatchObject([{ basis: 'separate', operatingProfit: 25 }]);
});

test('separate nine months are never subtracted from a consolidated year', () => {
  expect(deriveIncome(createReports(3, 45, { fs_div: 'OFS' }), createReports(4, 70))).toEqual([]);
});

test('amounts keep their reporting currency', () => {
  expect(deriveIncome(createReports(1, 10, { currency: 'USD' }))).toMatchObject([
    { currency: 'USD', operatingProfit: 10 },
  ]);
});

test('nine months in KRW are never subtracted from a year in USD', () => {
  expect(deriveIncome(createReports(3, 45), createReports(4, 70, { currency: 'USD' }))).toEqual([]);
});

test('a fiscal year that ends in March is paired by its own dates', () => {
  const statements = deriveIncome(
    createReports(3, 45, { thstrm_dt: '2024.04.01 ~ 2024.12.31', rcept_no: '20250214000001' }),
    createReports(3, 900, { thstrm_dt: '2025.04.01 ~ 2025.12.31', rcept_no: '20260213000001' }),
    createReports(4, 70, { thstrm_dt: '2024.04.01 ~ 2025.03.31', rcept_no: '20250620000001' }),
  );
  expect(statements).toMatchObject([
    { periodEnd: '2025-03-31', filedDate: '2025-06-20', operatingProfit: 25 },
  ]);
});

test('an amendment is another version with its own date', () => {
  const statements = deriveIncome(
    createReports(1, 100),
    createReports(1, 60, { rcept_no: '20250801000001' }),
  );
  expect(statements).toMatchObject([
    { filedDate: '2025-05-15', operatingProfit: 100 },
    { filedDate: '2025-08-01', operatingProfit: 60 },
  ]);
});

test('a fourth quarter ignores an amendment of the third that was filed after the year', () => {
  const amendment = createReports(3, 40, { rcept_no: '20260601000001' });
  expect(deriveIncome(createReports(3, 45), amendment, createReports(4, 70))).toMatchObject([
    { filedDate: '2026-03-20', operatingProfit: 25 },
  ]);
});

test('a fourth quarter is dated by the later of its two reports', () => {
  const amendment = createReports(3, 40, { rcept_no: '20260601000001' });
  expect(deriveIncome(amendment, createReports(4, 70))).toMatchObject([
    { filedDate: '2026-06-01', operatingProfit: 30 },
  ]);
});

test('net income, which the summary lists twice, is counted once', () => {
  const netIncome = { account_nm: '당기순이익(손실)' };
  expect(deriveIncome(createReports(1, 10, netIncome, netIncome))[0]?.netIncome).toBe(10);
});

test('a balance sheet is never a difference', () => {
  const assets = { sj_div: 'BS', account_nm: '자산총계' };
  const reports = [
    ...createReports(3, 0, { ...assets, thstrm_dt: '2025.09.30 현재', thstrm_amount: '500' }),
    ...createReports(4, 0, { ...assets, thstrm_dt: '2025.12.31 현재', thstrm_amount: '520' }),
  ];
  expect(deriveStatements(reports).balanceSheets.map((sheet) => sheet.totalAssets)).toEqual([
    500, 520,
  ]);
});

test.each([
  ['the same version', CALENDAR_YEAR[4].rcept_no, 300],
  ['a later version', '20260601000001', null],
])('full statements of %s (%s) give a revenue of %s', (_name, receiptNo, expected) => {
  const list = [
    {
      rcept_no: receiptNo,
      sj_div: 'CIS',
      account_id: 'ifrs-full_Revenue',
      thstrm_amount: '300',
      thstrm_add_amount: '',
    },
  ];
  const body = encodeJson({ status: '000', message: '정상', list });
  const reports = createReports(4, 70).map((report) => parseMissingAmounts(body, report));
  expect(reports).toMatchObject([{ yearToDate: { revenue: expected, operatingProfit: 70 } }]);
});

test("one company's unreadable date leaves the rest of its batch intact", () => {
  const reports = createReports(1, 10, { corp_code: '00000020', thstrm_dt: '제 1 기' }, {});
  expect(reports.map(({ corpCode }) => corpCode)).toEqual(['00000010']);
});

test('a batch without any readable date is a failure', () => {
  expect(() => createReports(1, 10, { thstrm_dt: '제 1 기' })).toThrow('list.0.thstrm_dt');
});
