import { describe, expect, test } from 'vitest';
import { createReplayProviders } from '../check/createReplayProviders';

const CODE = '100010';
const EOK = 100_000_000;

function createProvider(createBody: (searchParams: URLSearchParams) => unknown) {
  return createReplayProviders(async (request) =>
    Response.json(createBody(new URL(request.url).searchParams)),
  ).consensus;
}

describe('fetchEstimates', () => {
  function fetchEstimates(...rows: object[]) {
    return createProvider(() => ({ JsonData: rows })).fetchEstimates(CODE);
  }

  test('gives the estimated years in KRW, by their own year ends', async () => {
    const estimates = await fetchEstimates(
      { YYMM: '2026.03(A)', OP: '900.0', NP: '700.0' },
      { YYMM: '2027.03(E)', OP: '1,100.1', NP: '-0.3' },
    );
    expect(estimates).toEqual([
      { fiscalYearEnd: '2027-03-31', operatingProfit: 110_010_000_000, netIncome: -30_000_000 },
    ]);
  });

  test('reads empty estimate rows as no coverage', async () => {
    expect(await fetchEstimates({ YYMM: '2026.12(E)', OP: '', NP: '' })).toEqual([]);
  });

  test('reads an empty table as an unknown code', async () => {
    expect(await fetchEstimates()).toBeNull();
  });

  test('does not read a changed period format as no coverage', async () => {
    await expect(fetchEstimates({ YYMM: '2026.12E', OP: '10.0', NP: '8.0' })).rejects.toThrow(
      'JsonData.0.YYMM',
    );
  });
});

describe('fetchEarlierEstimates', () => {
  function createHistory(updatedDate: string, values: object) {
    return {
      JsonData: [
        {
          ACC_CD: '121500',
          DT: updatedDate,
          VAL1: 9,
          VAL2: null,
          VAL3: null,
          VAL4: null,
          ...values,
        },
      ],
    };
  }

  test('reads 0 and null as no estimate', async () => {
    const provider = createProvider(() => createHistory('20261130', { VAL2: 0, VAL3: 120 }));
    expect(await provider.fetchEarlierEstimates(CODE, ['2026-12-31'])).toEqual([
      {
        date: '2026-10-31',
        fiscalYears: [{ fiscalYearEnd: '2026-12-31', operatingProfit: 120 * EOK, netIncome: null }],
      },
    ]);
  });

  test('leaves out a year that the provider no longer updates', async () => {
    const provider = createProvider((searchParams) =>
      createHistory(searchParams.get('yymm') === '202612' ? '20261125' : '20261130', { VAL2: 5 }),
    );
    expect(await provider.fetchEarlierEstimates(CODE, ['2026-12-31', '2027-12-31'])).toMatchObject([
      { date: '2026-11-23', fiscalYears: [{ fiscalYearEnd: '2027-12-31' }] },
    ]);
  });

  test('fails when the rows have other account codes', async () => {
    const provider = createProvider(() => createHistory('20261130', { ACC_CD: '999999' }));
    await expect(provider.fetchEarlierEstimates(CODE, ['2026-12-31'])).rejects.toThrow(
      'no row has ACC_CD',
    );
  });
});

describe('fetchAnnouncements', () => {
  function fetchAnnouncements(actuals: object, estimates: object) {
    const emptyCells = { FY_2: '', FY_1: '', FY0: '', FY1: '' };
    const tableData = {
      tableHeaderData: [
        { CNS_FY_2: '2025/12', CNS_FY_1: '2026/03', CNS_FY0: '2026/06', CNS_FY1: '2026/09' },
      ],
      tableData: [
        { QTR: '1개월전(E)', ...emptyCells, FY0: '99.0' },
        { QTR: '분기실적(A)', ...emptyCells, FY0_S: '2026/07/28', ...actuals },
        { QTR: '발표직전(E)', ...emptyCells, FY0_S: -1, ...estimates },
      ],
    };
    return createProvider(() => ({ tableData })).fetchAnnouncements(CODE, 'operatingProfit');
  }

  test("pairs Q2's actual of 0.37 with Q2's estimate of 0.28, not with Q3's 0.39", async () => {
    // (0.37 - 0.28) / 0.28 is a beat of 32%.
    expect(await fetchAnnouncements({ FY0: '0.37' }, { FY0: '0.28', FY1: '0.39' })).toEqual([
      {
        periodEnd: '2026-06-30',
        announcedDate: '2026-07-28',
        actual: 37_000_000,
        estimate: 28_000_000,
      },
    ]);
  });

  test('leaves out a quarter that had no estimate', async () => {
    expect(await fetchAnnouncements({ FY0: '10.0' }, {})).toEqual([]);
  });

  test('leaves out a quarter without an announcement date', async () => {
    expect(await fetchAnnouncements({ FY0: '10.0', FY0_S: '' }, { FY0: '9.0' })).toEqual([]);
  });

  test('gives nothing for a company that has no row for the last estimate', async () => {
    expect(await fetchAnnouncements({ FY0: '10.0' }, { QTR: '3개월전(E)' })).toEqual([]);
  });

  test('fails when the estimate row has another label', async () => {
    await expect(fetchAnnouncements({ FY0: '10.0' }, { QTR: '직전(E)' })).rejects.toThrow(
      'expected rows',
    );
  });
});
