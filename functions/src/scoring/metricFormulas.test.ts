import { describe, expect, it } from 'vitest';
import { getScoringDates } from './facts/scoringDates';
import { collectStockFacts } from './facts/stockFacts';
import { computeMetricValues } from './metricFormulas';
import {
  buildBalanceSheet,
  buildEstimates,
  buildIncome,
  buildPerShareFigures,
  buildPrices,
  buildRevisedEstimates,
  buildStock,
  changeLastPrice,
  DATE,
  FOUR_WEEKS_AGO,
  repeatClose,
  type StockChanges,
} from './testing/buildMarket';

function measureStock(changes: StockChanges, date = DATE) {
  return computeMetricValues(collectStockFacts(buildStock('A', changes), getScoringDates(date)));
}

describe('consensus metrics', () => {
  it('blends two fiscal years by the days left in the first', () => {
    const date = '2027-01-17';
    const estimates = [buildEstimates(date, { '2027-03-31': 100, '2028-03-31': 150 })];
    // 73 days left: (0.2 × 100 + 0.8 × 150) / 10,000
    expect(measureStock({ estimates }, date).forwardEarningsYield).toBe(0.014);
  });

  it('compares with the snapshots of 4 and 12 weeks earlier', () => {
    const estimates = [
      buildEstimates('2026-09-07', { '2026-12-31': 400 }),
      ...buildRevisedEstimates(500, 600),
    ];
    expect(measureStock({ estimates })).toMatchObject({
      profitRevision4w: 0.2,
      profitRevision12w: 0.5,
    });
  });

  it('divides a revision by at least 1% of market cap', () => {
    // (11 − 1) / 100
    expect(measureStock({ estimates: buildRevisedEstimates(1, 11) }).profitRevision4w).toBe(0.1);
  });

  it('blends a revision only when both dates have the second year', () => {
    const estimates = [
      buildEstimates(FOUR_WEEKS_AGO, { '2026-12-31': 500 }),
      buildEstimates(DATE, { '2026-12-31': 500, '2027-12-31': 900 }),
    ];
    expect(measureStock({ estimates }).profitRevision4w).toBe(0);
  });

  it.each([
    ['2026-10-23', 0.2],
    ['2026-10-22', NaN],
  ])('accepts a snapshot at most 10 days old: %s gives %d', (earlierDate, expected) => {
    const estimates = [
      buildEstimates(earlierDate, { '2026-12-31': 500 }),
      buildEstimates(DATE, { '2026-12-31': 600 }),
    ];
    expect(measureStock({ estimates }).profitRevision4w).toBe(expected);
  });

  it('uses net income on both dates when a financial company lacks operating profit on one', () => {
    const fiscalYearEnd = '2026-12-31';
    const estimates = [
      {
        date: FOUR_WEEKS_AGO,
        fiscalYears: [{ fiscalYearEnd, operatingProfit: null, netIncome: 200 }],
      },
      { date: DATE, fiscalYears: [{ fiscalYearEnd, operatingProfit: 900, netIncome: 220 }] },
    ];
    expect(measureStock({ estimates, isFinancial: true }).profitRevision4w).toBe(0.1);
  });

  it('measures the target price against its past and against the close', () => {
    const targetPrices = [
      { date: FOUR_WEEKS_AGO, value: 1200 },
      { date: DATE, value: 1500 },
    ];
    expect(measureStock({ targetPrices })).toMatchObject({
      targetRevision4w: 0.25,
      targetUpside: 0.5,
    });
  });
});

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

describe('price metrics', () => {
  it('divides four quarters of EPS and the newest BPS by the close', () => {
    expect(
      measureStock({ perShareFigures: buildPerShareFigures([40, 30, 20, 10, 999]) }),
    ).toMatchObject({
      trailingEarningsYield: 0.1,
      bookYield: 0.5,
    });
  });

  it('has no trailing yield from three quarters', () => {
    expect(
      measureStock({ perShareFigures: buildPerShareFigures([40, 30, 20]) }).trailingEarningsYield,
    ).toBeNaN();
  });

  it('averages at most 120 closes', () => {
    const prices = buildPrices([
      ...repeatClose(9000, 10),
      ...repeatClose(1500, 60),
      ...repeatClose(500, 60),
    ]);
    expect(measureStock({ prices }).priceToAverage).toBe(0.5);
  });

  it('leaves halted days out of volatility', () => {
    const prices = buildPrices([100, 100, 110, 99]).map((price, index) =>
      index < 2 ? { ...price, volume: 0 } : price,
    );
    // The sample deviation of +10% and −10%.
    expect(measureStock({ prices }).volatility).toBeCloseTo(0.141421, 6);
  });

  it('puts closes, targets and per-share values on one basis after a split', () => {
    const values = measureStock({
      prices: changeLastPrice(buildPrices(repeatClose(1000)), { close: 500, basePrice: 500 }),
      targetPrices: [
        { date: FOUR_WEEKS_AGO, value: 1200 },
        { date: DATE, value: 600 },
      ],
    });
    expect(values).toMatchObject({
      priceToAverage: 1,
      volatility: 0,
      targetRevision4w: 0,
      trailingEarningsYield: 0.04,
      bookYield: 0.5,
    });
  });

  it('converts figures that were restated for a later split back to the scoring date', () => {
    const values = measureStock(
      {
        prices: changeLastPrice(buildPrices(repeatClose(1000)), { close: 500, basePrice: 500 }),
        perShareFigures: buildPerShareFigures([5, 5, 5, 5], { splitBasisDate: DATE }),
      },
      '2026-11-27',
    );
    expect(values.trailingEarningsYield).toBe(0.04);
  });
});
