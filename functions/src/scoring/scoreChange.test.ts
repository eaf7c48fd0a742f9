import { describe, expect, it } from 'vitest';
import type { SecurityHistory } from '../sources/marketHistory';
import { summarizeIndustries } from './industries';
import { scoreDay } from './scoreDay';
import {
  buildBalanceSheet,
  buildEstimates,
  buildMarket,
  buildPeers,
  buildPerShareFigures,
  buildPrices,
  buildStock,
  changeLastPrice,
  DATE,
  getStock,
  PREVIOUS_DATE,
  repeatClose,
  type StockChanges,
} from './testing/buildMarket';

const STEADY_PRICES = buildPrices(repeatClose(1000));
const FISCAL_YEAR_END = '2026-12-31';

function buildWeeklyEstimates(profitsByDate: Record<string, number>) {
  return Object.entries(profitsByDate).map(([date, profit]) =>
    buildEstimates(date, { [FISCAL_YEAR_END]: profit }),
  );
}

/** Nine peers whose metrics are spread evenly around those of the default stock. */
function buildSpreadPeers(getChanges: (index: number) => StockChanges = () => ({})) {
  return buildPeers(9, (index) => ({
    perShareFigures: buildPerShareFigures([5.5 + index, 10, 10, 10]),
    balanceSheets: [buildBalanceSheet({ totalEquity: 3550 + 100 * index })],
    estimates: buildWeeklyEstimates({ '2026-10-30': 500, '2026-11-27': 455 + 10 * index }),
    announcements: [
      { periodEnd: '2026-09-30', announcedDate: '2026-11-01', actual: 95 + index, estimate: 100 },
    ],
    ...getChanges(index),
  }));
}

function scoreTwoDays(stocks: SecurityHistory[]) {
  const market = buildMarket(stocks);
  const previous = scoreDay(market, PREVIOUS_DATE, null);
  return { market, previous, day: scoreDay(market, DATE, previous) };
}

function findContribution(part: string, changes: StockChanges, peers = buildSpreadPeers()) {
  const { day } = scoreTwoDays([buildStock('A', changes), ...peers]);
  return getStock(day, 'A').change?.contributions.find(
    (contribution) => contribution.part === part,
  );
}

const AMENDED_BALANCE_SHEETS = [
  buildBalanceSheet(),
  buildBalanceSheet({ filedDate: DATE, receiptNo: 'amendment', totalEquity: 9000 }),
];

describe('the change of a score', () => {
  it('splits the delta into weighted parts and a rounding remainder', () => {
    const { day } = scoreTwoDays([
      buildStock('A', { balanceSheets: AMENDED_BALANCE_SHEETS }),
      ...buildSpreadPeers(),
    ]);
    // Soundness goes from sixth of ten (55) to first (95): 15 × 40.
    expect(getStock(day, 'A').change).toMatchObject({
      previousDate: PREVIOUS_DATE,
      delta: 6,
      contributions: [
        {
          part: 'soundness',
          hundredths: 600,
          cause: 'newReport',
          report: { receiptNo: 'amendment' },
        },
      ],
      roundingHundredths: 0,
    });
  });

  it('is absent across a change of method version', () => {
    const { market, previous } = scoreTwoDays(buildPeers(2));
    expect(
      getStock(scoreDay(market, DATE, { ...previous, methodVersion: 0 }), 'P000').change,
    ).toBeNull();
  });

  it('is absent on the first scored day', () => {
    const { day } = scoreTwoDays([
      buildStock('A', { prices: buildPrices(repeatClose(1000, 20)) }),
      ...buildPeers(2),
    ]);
    expect(getStock(day, 'A').change).toBeNull();
  });
});

describe('the cause of a change', () => {
  it('is an estimate change when a new estimate arrived', () => {
    const estimates = buildWeeklyEstimates({ '2026-10-30': 500, '2026-11-27': 500, [DATE]: 700 });
    expect(findContribution('consensus', { estimates })?.cause).toBe('estimateChange');
  });

  it('is a window shift when only the estimate of four weeks ago changed', () => {
    const estimates = buildWeeklyEstimates({
      '2026-10-30': 300,
      '2026-11-02': 500,
      '2026-11-27': 500,
      [DATE]: 500,
    });
    expect(findContribution('consensus', { estimates })?.cause).toBe('windowShift');
  });

  it('is an announcement on the day of a surprise', () => {
    const announcements = [
      { periodEnd: '2026-09-30', announcedDate: DATE, actual: 200, estimate: 100 },
    ];
    expect(findContribution('surprise', { announcements })?.cause).toBe('earningsAnnouncement');
  });

  it('is the price when it outweighs a small new figure', () => {
    const perShareFigures = [
      ...buildPerShareFigures([10, 10, 10, 10]),
      ...buildPerShareFigures([10.1], { publishedDate: DATE }),
    ];
    const prices = changeLastPrice(STEADY_PRICES, { close: 800 });
    expect(findContribution('valueGap', { prices, perShareFigures })?.cause).toBe('priceChange');
  });

  it('is the report when the price barely moved', () => {
    const perShareFigures = [
      ...buildPerShareFigures([10, 10, 10, 10]),
      ...buildPerShareFigures([90], { publishedDate: DATE }),
    ];
    const prices = changeLastPrice(STEADY_PRICES, { close: 999 });
    expect(findContribution('valueGap', { prices, perShareFigures })).toMatchObject({
      cause: 'newReport',
      report: { periodEnd: '2026-09-30' },
    });
  });

  it('is the peers when the stock itself is unchanged', () => {
    const peers = buildSpreadPeers((index) =>
      index < 3
        ? {
            balanceSheets: AMENDED_BALANCE_SHEETS.map((sheet, version) =>
              version === 0 ? { ...sheet, totalEquity: 100 } : sheet,
            ),
          }
        : {},
    );
    expect(findContribution('soundness', {}, peers)).toMatchObject({
      hundredths: -450,
      cause: 'peerChange',
    });
  });

  it('is the peers when the stock moved to another industry', () => {
    const peers = [
      ...buildPeers(10),
      ...buildPeers(10, (index) => ({
        code: `E${index}`,
        industryId: 'energy',
        perShareFigures: buildPerShareFigures([90, 90, 90, 90]),
      })),
    ];
    const previous = scoreDay(buildMarket([buildStock('A'), ...peers]), PREVIOUS_DATE, null);
    const day = scoreDay(
      buildMarket([buildStock('A', { industryId: 'energy' }), ...peers]),
      DATE,
      previous,
    );
    expect(getStock(day, 'A').change?.contributions).toMatchObject([
      { part: 'valueGap', cause: 'peerChange' },
    ]);
  });

  it('is the pool when a member left it', () => {
    const prices = changeLastPrice(STEADY_PRICES, { volume: 0 });
    const peers = buildSpreadPeers((index) => (index === 0 ? { prices } : {}));
    expect(findContribution('soundness', {}, peers)?.cause).toBe('poolChange');
  });
});

describe('sharp movers', () => {
  it('orders ranked stocks by the size of their change, then by rank', () => {
    const { day } = scoreTwoDays([
      buildStock('A', { balanceSheets: AMENDED_BALANCE_SHEETS }),
      ...buildSpreadPeers(),
    ]);
    const movers = day.stocks
      .filter(({ moverRank }) => moverRank !== null)
      .sort((stock, other) => Number(stock.moverRank) - Number(other.moverRank));
    // A passes four peers, each of which loses 1.5 points before rounding. A later code ranks higher.
    expect(movers.map(({ code, change }) => `${code} ${change?.delta}`)).toEqual([
      'A 6',
      'P006 -2',
      'P005 -2',
      'P008 -1',
      'P007 -1',
    ]);
  });

  it('leaves out a stock without a rank', () => {
    const stock = buildStock('A', {
      balanceSheets: AMENDED_BALANCE_SHEETS,
      exchangeFlag: 'investmentCaution',
    });
    const { day } = scoreTwoDays([stock, ...buildSpreadPeers()]);
    expect(getStock(day, 'A').change?.delta).toBeGreaterThan(0);
    expect(getStock(day, 'A').moverRank).toBeNull();
  });
});

describe('industries', () => {
  const cheap = { perShareFigures: buildPerShareFigures([90, 10, 10, 10]) };
  const { previous, day } = scoreTwoDays([
    buildStock('A', { industryId: 'energy', balanceSheets: AMENDED_BALANCE_SHEETS }),
    buildStock('B', { ...cheap, industryId: 'energy', prices: buildPrices(repeatClose(1000, 20)) }),
    buildStock('C', { ...cheap, industryId: 'energy', exchangeFlag: 'investmentCaution' }),
    ...buildPeers(2),
  ]);

  it('averages pool members, and measures the change of those scored on both dates', () => {
    // A: 50 → 0.15 × 88 + 0.2 × 38 + 0.65 × 50 = 53. B, new: 0.15 × 38 + 0.2 × 88 + 0.65 × 50 = 56.
    expect(summarizeIndustries(day, previous).find(({ id }) => id === 'energy')).toMatchObject({
      avgScore: 54.5,
      change4w: 3,
      memberCount: 2,
    });
  });

  it('lists all 15, with nulls where there is no member or no earlier day', () => {
    const industries = summarizeIndustries(day, null);
    expect(industries).toHaveLength(15);
    expect(industries[0]).toMatchObject({ avgScore: null, memberCount: 0 });
    expect(industries.every(({ change4w }) => change4w === null)).toBe(true);
  });
});
