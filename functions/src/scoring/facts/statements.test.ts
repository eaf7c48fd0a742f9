import { describe, expect, it } from 'vitest';
import { buildBalanceSheet, buildIncome } from '../testing/buildMarket';
import { measureStock } from '../testing/measureStock';

describe('statement metrics', () => {
  const incomeStatements = buildIncome({
    operatingProfit: [200, 130, 120, 110, 100, 100, 100, -10],
    revenue: [1500, 1200, 1000, 1000, 1000, 1000],
  });

  it('measures acceleration and growth against a year earlier', () => {
    expect(measureStock({ incomeStatements })).toMatchObject({
      // ((200 − 100) − (130 − 100)) / 10,000
      profitAcceleration: 0.007,
      revenueGrowth: 0.5,
      revenueAcceleration: 0.3,
    });
  });

  it('standardizes the newest change by the sample deviation of the changes', () => {
    // Changes 100, 30, 20, 120: the mean is 67.5 and the deviation √(7,475 / 3) = 49.9166.
    expect(measureStock({ incomeStatements }).standardizedSurprise).toBeCloseTo(2.00334, 5);
  });

  it('measures soundness', () => {
    expect(measureStock({ incomeStatements })).toMatchObject({
      equityRatio: 0.4,
      // (200 + 130 + 120 + 110) / 10,000
      profitability: 0.056,
      profitableQuarterRatio: 0.875,
      currentRatio: 1.5,
    });
  });

  it('measures a financial company on equity, without revenue or leverage', () => {
    expect(measureStock({ incomeStatements, isFinancial: true })).toMatchObject({
      profitability: 0.14,
      revenueGrowth: NaN,
      revenueAcceleration: NaN,
      equityRatio: NaN,
      currentRatio: NaN,
    });
  });

  it('uses net income for a financial company that reports no operating profit', () => {
    const statements = buildIncome({
      operatingProfit: [null, null, null, null],
      netIncome: [5, -5, 5, 5],
    });
    expect(
      measureStock({ incomeStatements: statements, isFinancial: true }).profitableQuarterRatio,
    ).toBe(0.75);
  });

  it('has no revenue growth from a negative revenue', () => {
    const statements = buildIncome({
      operatingProfit: [1, 1, 1, 1, 1],
      revenue: [100, 1, 1, 1, -50],
    });
    expect(measureStock({ incomeStatements: statements }).revenueGrowth).toBeNaN();
  });

  it.each([
    ['2026-06-01', 1],
    ['2026-08-01', -0.4],
  ])('counts an amendment from its own date: %s gives %d', (date, expected) => {
    const [quarter, , , , yearEarlier] = buildIncome({ operatingProfit: [1, 1, 1, 1, 1] });
    const statements = [
      { ...quarter, periodEnd: '2026-03-31', filedDate: '2026-05-15', revenue: 200 },
      { ...quarter, periodEnd: '2026-03-31', filedDate: '2026-08-01', revenue: 60 },
      { ...yearEarlier, periodEnd: '2025-03-31', filedDate: '2025-05-15', revenue: 100 },
    ];
    expect(measureStock({ incomeStatements: statements }, date).revenueGrowth).toBe(expected);
  });

  it('ignores statements whose newest quarter ended over nine months ago', () => {
    expect(measureStock({ incomeStatements }, '2027-07-05')).toMatchObject({
      revenueGrowth: NaN,
      equityRatio: NaN,
      bookYield: NaN,
    });
  });

  it('prefers consolidated statements to separate ones', () => {
    const separate = buildIncome(
      { operatingProfit: [1, 1, 1, 1, 1], revenue: [9000] },
      { basis: 'separate' },
    );
    expect(
      measureStock({ incomeStatements: [...separate, ...incomeStatements] }).revenueGrowth,
    ).toBe(0.5);
  });

  it('never compares a consolidated quarter with a separate one', () => {
    const mixed = incomeStatements.map((statement, index) =>
      index < 2 ? statement : { ...statement, basis: 'separate' as const },
    );
    expect(measureStock({ incomeStatements: mixed })).toMatchObject({
      revenueGrowth: NaN,
      profitability: NaN,
    });
  });

  it('divides separate income by separate assets', () => {
    const values = measureStock({
      incomeStatements: buildIncome({ operatingProfit: [50, 50, 50, 50] }, { basis: 'separate' }),
      balanceSheets: [
        buildBalanceSheet(),
        buildBalanceSheet({ basis: 'separate', totalAssets: 2000 }),
      ],
    });
    expect(values.profitability).toBe(0.1);
  });

  it.each([
    ['a March year end', '2026-03-31', '2025-03-31'],
    ['a 53-week year', '2026-10-03', '2025-09-27'],
  ])('pairs quarters by their own dates for %s, across gaps', (_, periodEnd, earlierPeriodEnd) => {
    const [quarter] = buildIncome({ operatingProfit: [1] });
    const statements = [
      { ...quarter, periodEnd: earlierPeriodEnd, revenue: 100 },
      { ...quarter, periodEnd, revenue: 125 },
    ];
    expect(measureStock({ incomeStatements: statements }).revenueGrowth).toBe(0.25);
  });

  it('forms no ratio across two currencies', () => {
    const values = measureStock({
      incomeStatements,
      balanceSheets: [buildBalanceSheet({ currency: 'USD' })],
    });
    expect(values).toMatchObject({ profitability: NaN, profitAcceleration: NaN, equityRatio: 0.4 });
  });

  it('gives a company that reports in USD the same metrics as one that reports in KRW', () => {
    const values = measureStock({
      incomeStatements: incomeStatements.map((statement) => ({ ...statement, currency: 'USD' })),
      balanceSheets: [buildBalanceSheet({ currency: 'USD' })],
    });
    expect(values).toEqual(measureStock({ incomeStatements }));
  });
});

describe('earnings surprise', () => {
  const announcement = {
    periodEnd: '2026-09-30',
    announcedDate: '2026-10-28',
    actual: 37,
    estimate: 28,
  };

  it('compares the actual with the estimate of its own quarter', () => {
    expect(measureStock({ announcements: [announcement] }).profitSurprise).toBeCloseTo(0.3214, 4);
  });

  it('divides by at least 0.25% of market cap', () => {
    // (6 − 1) / 25
    expect(
      measureStock({ announcements: [{ ...announcement, actual: 6, estimate: 1 }] }).profitSurprise,
    ).toBe(0.2);
  });

  it.each(['2026-10-27', '2027-03-18'])(
    'is missing before the announcement and after 140 days: %s',
    (date) => {
      expect(measureStock({ announcements: [announcement] }, date).profitSurprise).toBeNaN();
    },
  );

  it('is missing once a later quarter is reported', () => {
    const announcements = [
      { ...announcement, periodEnd: '2026-06-30', announcedDate: '2026-08-10' },
    ];
    expect(measureStock({ announcements }).profitSurprise).toBeNaN();
  });
});
