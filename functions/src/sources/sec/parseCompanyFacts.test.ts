import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeJson } from '../../testing/encodeJson';
import { parseCompanyFacts } from './parseCompanyFacts';

const CONTRACT_REVENUE = 'RevenueFromContractWithCustomerExcludingAssessedTax';

const FIRST_QUARTER = {
  start: '2025-01-01',
  end: '2025-03-31',
  form: '10-Q',
  filed: '2025-05-01',
  val: 10,
};
const NINE_MONTHS = {
  start: '2025-01-01',
  end: '2025-09-30',
  form: '10-Q',
  filed: '2025-11-01',
  val: 45,
};
const YEAR = { start: '2025-01-01', end: '2025-12-31', form: '10-K', filed: '2026-02-10', val: 70 };
const BALANCE = { end: '2025-03-31', form: '10-Q', filed: '2025-05-01' };

function parseFacts(factsByConcept: Record<string, { filed: string; [field: string]: unknown }[]>) {
  const concepts = mapValues(factsByConcept, (facts) => ({
    units: {
      USD: facts.map((fact) => ({
        accn: `0000000001-26-${fact.filed.replaceAll('-', '').slice(2)}`,
        ...fact,
      })),
    },
  }));
  return parseCompanyFacts(encodeJson({ facts: { 'us-gaap': concepts } }), 1, '2020-01-01');
}

function listRevenues(factsByConcept: Parameters<typeof parseFacts>[0]) {
  return parseFacts(factsByConcept).incomeStatements.map(({ periodEnd, filedDate, revenue }) => [
    periodEnd,
    filedDate,
    revenue,
  ]);
}

test('the fourth quarter is the year minus the nine months', () => {
  expect(listRevenues({ Revenues: [NINE_MONTHS, YEAR] })).toEqual([
    ['2025-12-31', '2026-02-10', 25],
  ]);
});

test('a year of 12-, 12-, 12- and 16-week quarters is recognized', () => {
  const facts = [
    { ...FIRST_QUARTER, start: '2024-09-02', end: '2024-11-24', filed: '2024-12-20' },
    { ...NINE_MONTHS, start: '2024-09-02', end: '2025-05-11', filed: '2025-06-05' },
    { ...YEAR, start: '2024-09-02', end: '2025-08-31', filed: '2025-10-08' },
  ];
  expect(listRevenues({ Revenues: facts })).toEqual([
    ['2024-11-24', '2024-12-20', 10],
    ['2025-08-31', '2025-10-08', 25],
  ]);
});

test('a subtraction stays within one concept', () => {
  const facts = { Revenues: [{ ...YEAR, val: 99 }], [CONTRACT_REVENUE]: [NINE_MONTHS, YEAR] };
  expect(listRevenues(facts)).toEqual([['2025-12-31', '2026-02-10', 25]]);
});

test('the concept is chosen per period', () => {
  const facts = { Revenues: [FIRST_QUARTER], [CONTRACT_REVENUE]: [NINE_MONTHS, YEAR] };
  expect(listRevenues(facts).map(([, , revenue]) => revenue)).toEqual([10, 25]);
});

test('a value that a later filing repeats is not a new version', () => {
  expect(
    listRevenues({ Revenues: [FIRST_QUARTER, { ...FIRST_QUARTER, filed: '2026-05-01' }] }),
  ).toHaveLength(1);
});

test('a restated value counts from its own filing date', () => {
  const amendment = { ...FIRST_QUARTER, form: '10-Q/A', filed: '2025-08-01', val: 6 };
  expect(listRevenues({ Revenues: [amendment, FIRST_QUARTER] })).toEqual([
    ['2025-03-31', '2025-05-01', 10],
    ['2025-03-31', '2025-08-01', 6],
  ]);
});

test('nine months restated after the annual report are not subtracted from it', () => {
  const facts = {
    Revenues: [NINE_MONTHS, YEAR, { ...NINE_MONTHS, filed: '2026-11-01', val: 30 }],
    NetIncomeLoss: [{ ...YEAR, filed: '2026-12-01' }],
  };
  expect(listRevenues(facts)).toEqual([['2025-12-31', '2026-02-10', 25]]);
});

test('a proxy statement is ignored', () => {
  expect(listRevenues({ NetIncomeLoss: [{ ...FIRST_QUARTER, form: 'DEF 14A' }] })).toEqual([]);
});

test('twelve trailing months in a 10-Q are not a fiscal year', () => {
  expect(listRevenues({ Revenues: [NINE_MONTHS, { ...YEAR, form: '10-Q' }] })).toEqual([]);
});

test('the order of the facts does not matter', () => {
  const facts = [
    FIRST_QUARTER,
    { ...FIRST_QUARTER, filed: '2026-05-01', val: 9 },
    NINE_MONTHS,
    YEAR,
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(facts, { minLength: facts.length }), (shuffledFacts) => {
      expect(parseFacts({ Revenues: shuffledFacts })).toEqual(parseFacts({ Revenues: facts }));
    }),
    { seed: 5, numRuns: 30 },
  );
});

test('without a Liabilities concept, liabilities are the total minus equity', () => {
  const facts = {
    LiabilitiesAndStockholdersEquity: [{ ...BALANCE, val: 100 }],
    StockholdersEquity: [{ ...BALANCE, val: -20 }],
  };
  expect(parseFacts(facts).balanceSheets).toMatchObject([
    { totalAssets: 100, totalLiabilities: 120, totalEquity: -20 },
  ]);
});

test('equity alone is not a balance sheet', () => {
  expect(parseFacts({ StockholdersEquity: [{ ...BALANCE, val: 50 }] }).balanceSheets).toEqual([]);
});

test('a filer without US GAAP facts has no statements', () => {
  expect(parseCompanyFacts(encodeJson({ facts: { 'ifrs-full': {} } }), 1, '2020-01-01')).toEqual({
    incomeStatements: [],
    balanceSheets: [],
  });
});
