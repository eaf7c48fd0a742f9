import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { ScreenerRow } from '../documents/screener';
import { INDUSTRY_IDS } from '../markets';
import { createParts, PART_IDS } from '../parts';
import { buildScreenerRow } from '../testing/buildScreenerRow';
import { DEFAULT_CONDITIONS, type Conditions, type SortId } from './criteria';
import { createPresetCriteria } from './presets';
import { countByTotal, filterByConditions, filterByRange, sortRows } from './screenRows';
import type { ScoredRow } from './screenRows';

const NO_CONDITIONS: Conditions = { ...DEFAULT_CONDITIONS, isRankedOnly: false };

/** Builds one row per entry, coded A, B, C and so on, and filters them. */
function selectRows(
  rowOverrides: Partial<ScreenerRow>[],
  conditions: Partial<Conditions> = {},
): ScoredRow[] {
  const rows = rowOverrides.map((overrides, index) =>
    buildScreenerRow({ code: 'ABCDEFGH'.charAt(index), ...overrides }),
  );
  return filterByConditions(rows, { ...NO_CONDITIONS, ...conditions });
}

function joinCodes(rows: ScreenerRow[]): string {
  return rows.map(({ code }) => code).join('');
}

describe('filterByConditions', () => {
  it('leaves out stocks without a score', () => {
    expect(joinCodes(selectRows([{ total: null }, { total: 0 }]))).toBe('B');
  });

  it('requires growth strictly above the threshold', () => {
    const rows = [{ revenueGrowth: 0.1 }, { revenueGrowth: 0.1001 }];
    expect(joinCodes(selectRows(rows, { revenueGrowthAbove: 0.1 }))).toBe('B');
  });

  it('fails a stock with no revenue on any growth condition', () => {
    expect(selectRows([{ revenueGrowth: null }], { revenueGrowthAbove: -0.5 })).toEqual([]);
  });

  it('applies a growth threshold of zero', () => {
    const rows = [{ revenueGrowth: -0.2 }, { revenueGrowth: 0.2 }];
    expect(joinCodes(selectRows(rows, { revenueGrowthAbove: 0 }))).toBe('B');
  });

  it('requires a debt ratio strictly below the threshold', () => {
    const rows = [{ debtRatio: 1 }, { debtRatio: 0.99 }];
    expect(joinCodes(selectRows(rows, { debtRatioBelow: 1 }))).toBe('B');
  });

  it('fails a stock with negative equity, which has no debt ratio, on a debt condition', () => {
    expect(selectRows([{ debtRatio: null }], { debtRatioBelow: 2 })).toEqual([]);
  });

  it('matches the direction of estimates', () => {
    const rows = selectRows(
      [{ revisionDirection: 'up' }, { revisionDirection: 'down' }, { revisionDirection: null }],
      { revisionDirection: 'down' },
    );
    expect(joinCodes(rows)).toBe('B');
  });

  it.each([
    ['KR', 'AB'],
    ['KOSDAQ', 'B'],
    ['US', 'C'],
  ] as const)('matches the market filter %s', (market, expectedCodes) => {
    const rows = selectRows([{ market: 'KOSPI' }, { market: 'KOSDAQ' }, { market: 'US' }], {
      market,
    });
    expect(joinCodes(rows)).toBe(expectedCodes);
  });

  it('keeps only ranked stocks on request', () => {
    expect(joinCodes(selectRows([{ rank: null }, { rank: 500 }], { isRankedOnly: true }))).toBe(
      'B',
    );
  });

  it('matches the industry', () => {
    const rows = selectRows([{ industryId: null }, { industryId: 'energy' }], {
      industryId: 'energy',
    });
    expect(joinCodes(rows)).toBe('B');
  });

  it('requires every part minimum, inclusively', () => {
    const parts = createParts(() => 80);
    const rows = selectRows([{ parts }, { parts: { ...parts, soundness: 59 } }], {
      partMinimums: { surprise: 80, soundness: 60 },
    });
    expect(joinCodes(rows)).toBe('A');
  });

  it('never raises the count when a condition is added', () => {
    const scores = fc.integer({ min: 0, max: 100 });
    const ratios = fc.double({ min: -1, max: 3, noNaN: true });
    const industryIds = fc.constantFrom(...INDUSTRY_IDS.slice(0, 3));
    const rows = fc.array(
      fc.record({
        total: fc.option(scores),
        rank: fc.option(fc.integer({ min: 1, max: 500 })),
        market: fc.constantFrom('KOSPI', 'KOSDAQ'),
        industryId: fc.option(industryIds),
        revenueGrowth: fc.option(ratios),
        debtRatio: fc.option(ratios),
        revisionDirection: fc.constantFrom('up', 'flat', 'down', null),
      }),
      { minLength: 30 },
    );
    const conditionLists = fc
      .tuple(
        fc.record({ market: fc.constantFrom('KOSPI', 'KOSDAQ') }),
        fc.constant({ isRankedOnly: true }),
        fc.record({ industryId: industryIds }),
        fc.record({ revenueGrowthAbove: ratios }),
        fc.record({ debtRatioBelow: ratios }),
        fc.record({ revisionDirection: fc.constantFrom('up', 'down') }),
        fc.record({ partMinimums: fc.dictionary(fc.constantFrom(...PART_IDS), scores) }),
      )
      .chain((conditions) =>
        fc.shuffledSubarray<Partial<Conditions>>(conditions, { minLength: 1 }),
      );

    fc.assert(
      fc.property(rows, conditionLists, (rowOverrides, conditionList) => {
        let conditions: Partial<Conditions> = {};
        for (const condition of conditionList) {
          const previousCount = selectRows(rowOverrides, conditions).length;
          conditions = { ...conditions, ...condition };
          expect(selectRows(rowOverrides, conditions).length).toBeLessThanOrEqual(previousCount);
        }
      }),
      { seed: 20_260_330 },
    );
  });
});

describe('filterByRange', () => {
  it('includes both bounds', () => {
    const rows = selectRows([{ total: 69 }, { total: 70 }, { total: 75 }, { total: 76 }]);
    expect(joinCodes(filterByRange(rows, { minimum: 70, maximum: 75 }))).toBe('BC');
  });
});

describe('sortRows', () => {
  const rows = selectRows([
    { total: 40, delta: null, revenueGrowth: null, debtRatio: null, marketCap: null },
    { total: 60, delta: -3, revenueGrowth: -0.4, debtRatio: 0, marketCap: 9 },
    { total: 80, delta: 5, revenueGrowth: 0.3, debtRatio: 2, marketCap: 1 },
  ]);

  it.each<[SortId, string]>([
    ['total', 'CBA'],
    ['rise', 'CBA'],
    ['fall', 'BCA'],
    ['revenueGrowth', 'CBA'],
    ['debtRatio', 'BCA'],
    ['marketCap', 'BCA'],
  ])('orders by %s, with a missing figure last', (sortId, expectedCodes) => {
    expect(joinCodes(sortRows(rows, sortId))).toBe(expectedCodes);
  });

  it('breaks ties by rank, with unranked stocks last', () => {
    const tiedRows = selectRows([{ rank: null }, { rank: 12 }, { rank: 11 }]);
    expect(joinCodes(sortRows(tiedRows, 'total'))).toBe('CBA');
  });
});

describe('countByTotal', () => {
  it('counts the rows at each total from 0 to 100', () => {
    const counts = countByTotal(selectRows([{ total: 0 }, { total: 100 }, { total: 100 }]));
    expect(counts).toEqual([1, ...new Array(99).fill(0), 2]);
  });
});

describe('createPresetCriteria', () => {
  it('keeps the market and scope, and drops the other conditions', () => {
    const current: Conditions = { ...NO_CONDITIONS, market: 'US', debtRatioBelow: 1 };
    expect(createPresetCriteria('estimatesRaised', current).conditions).toEqual({
      ...NO_CONDITIONS,
      market: 'US',
      revisionDirection: 'up',
    });
  });
});
