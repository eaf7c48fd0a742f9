import { describe, expect, it } from 'vitest';
import {
  buildEstimates,
  buildPerShareFigures,
  buildPrices,
  buildRevisedEstimates,
  changeLastPrice,
  DATE,
  FOUR_WEEKS_AGO,
  repeatClose,
} from './testing/buildMarket';
import { measureStock } from './testing/measureStock';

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
