import { describe, expect, it } from 'vitest';
import { readKoreanMarket } from './readKoreanMarket';
import { createKoreanCsvFiles } from './testing/createCsvFiles';
import { writeCsvDirectory } from './testing/writeCsvDirectory';

const FILES: Record<string, string> = {
  ...createKoreanCsvFiles(1),
  'kr_report_dates.csv': 'code,period_end,announced_date,filed_date,receipt_no\n',
};
const Q3_REPORT_DATES = {
  kr_report_dates: ['000010,2026-09,2026-10-29,2026-11-16,20261116000001'],
};

/** Replaces the rows of the named tables, and reads the only security. */
function readSecurity(rowsByTable: Record<string, string[]>) {
  const files = { ...FILES };
  for (const [table, rows] of Object.entries(rowsByTable)) {
    files[`${table}.csv`] = [FILES[`${table}.csv`]?.split('\n')[0], ...rows].join('\n');
  }
  return readKoreanMarket(writeCsvDirectory(files)).securities[0];
}

describe('prices', () => {
  it('are sorted by date and keep the reference price of a split', () => {
    const history = readSecurity({
      kr_prices_daily: [
        '2026-11-03,000010,27700,21800,5,9,250',
        '2026-11-02,000010,54400,54000,5,9,100',
      ],
    });
    expect(history?.prices).toMatchObject([
      { date: '2026-11-02', close: 54_400, marketCap: 5_440_000 },
      { date: '2026-11-03', close: 27_700, basePrice: 21_800, marketCap: 6_925_000 },
    ]);
  });

  it('leave out a day without a close', () => {
    expect(readSecurity({ kr_prices_daily: ['2026-11-02,000010,,900,0,0,100'] })?.prices).toEqual(
      [],
    );
  });

  it('cannot hold a zero close', () => {
    expect(() => readSecurity({ kr_prices_daily: ['2026-11-02,000010,0,900,0,0,100'] })).toThrow(
      'line 2: column "close": expected a number above 0',
    );
  });
});

describe('statements', () => {
  it('are in KRW and public from their filing date', () => {
    const history = readSecurity({
      kr_earnings_quarterly: ['000010,2026-09,12.5,-1,,30,'],
      ...Q3_REPORT_DATES,
    });
    expect(history?.incomeStatements).toMatchObject([
      {
        periodEnd: '2026-09-30',
        filedDate: '2026-11-16',
        receiptNo: '20261116000001',
        revenue: 1_250_000_000,
        operatingProfit: -100_000_000,
        netIncome: null,
      },
    ]);
  });

  it.each([
    ['2026-03', '2026-05-15'],
    ['2025-12', '2026-03-31'],
    ['2026-02', '2026-04-14'],
  ])('of %s without a filing date are public from %s', (month, expectedDate) => {
    const history = readSecurity({ kr_earnings_quarterly: [`000010,${month},1,1,1,,`] });
    expect(history?.incomeStatements[0]?.filedDate).toBe(expectedDate);
  });

  it('are separate only for a quarter without a consolidated balance sheet', () => {
    const history = readSecurity({
      kr_financials_quarterly: [
        '000010,separate,2026Q1,,1,1,1,,',
        '000010,consolidated,2026Q1,,2,1,1,,',
        '000010,separate,2026Q2,,3,1,1,,',
      ],
    });
    expect(history?.balanceSheets).toMatchObject([
      { basis: 'consolidated', totalAssets: 2e8 },
      { basis: 'separate', totalAssets: 3e8 },
    ]);
  });
});

describe('a company that reports in USD', () => {
  const rows = {
    kr_earnings_quarterly: [
      '000010,2026-03,14000,900,700,,',
      '000010,2026-06,15400,950,720,,',
      '000010,2026-09,12,1,1,,',
    ],
    kr_financials_quarterly: [
      '000010,consolidated,2026Q1,10,80,30,50,,',
      '000010,consolidated,2026Q2,11,82,31,51,,',
    ],
  };

  it('has its balance sheets marked as USD', () => {
    expect(readSecurity(rows)?.balanceSheets.map(({ currency }) => currency)).toEqual([
      'USD',
      'USD',
    ]);
  });

  it('has no amounts for a quarter that was left unconverted', () => {
    const revenues = readSecurity(rows)?.incomeStatements.map(({ revenue }) => revenue);
    expect(revenues).toEqual([14_000e8, 15_400e8, null]);
  });
});

describe('consensus', () => {
  it('holds only the fiscal years in a snapshot', () => {
    const history = readSecurity({
      kr_consensus_weekly: ['2026-10-02,000010,2026Q3,10,8', '2026-10-02,000010,FY2027-03,40,'],
    });
    expect(history?.estimates).toEqual([
      {
        date: '2026-10-02',
        fiscalYears: [{ fiscalYearEnd: '2027-03-31', operatingProfit: 40e8, netIncome: null }],
      },
    ]);
  });

  it("pairs a result with its own quarter's last estimate before the announcement", () => {
    const history = readSecurity({
      kr_earnings_quarterly: ['000010,2026-09,100,37,20,,'],
      kr_consensus_weekly: [
        '2026-10-16,000010,2026Q3,25,',
        '2026-10-23,000010,2026Q3,28,',
        '2026-10-23,000010,2026Q4,39,',
        '2026-10-29,000010,2026Q3,37,',
      ],
      ...Q3_REPORT_DATES,
    });
    expect(history?.announcements).toEqual([
      { periodEnd: '2026-09-30', announcedDate: '2026-10-29', actual: 37e8, estimate: 28e8 },
    ]);
  });

  it('compares net income for a bank that is estimated without operating profit', () => {
    const history = readSecurity({
      kr_listing: ['000010,가상은행,,KOSPI,,은행'],
      kr_earnings_quarterly: ['000010,2026-09,,37,20,,'],
      kr_consensus_weekly: ['2026-10-23,000010,2026Q3,,18'],
    });
    expect(history?.announcements).toMatchObject([{ actual: 20e8, estimate: 18e8 }]);
  });
});
