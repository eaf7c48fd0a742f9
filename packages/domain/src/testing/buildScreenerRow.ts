import type { ScreenerRow } from '../documents/screener';
import { createParts } from '../parts';

/** A ranked KOSPI stock whose six parts all equal its total. */
export function buildScreenerRow(overrides: Partial<ScreenerRow> = {}): ScreenerRow {
  const { code = '000001', total = 50 } = overrides;
  return {
    code,
    name: `Company ${code}`,
    nameKo: `회사 ${code}`,
    market: 'KOSPI',
    industryId: 'semiconductors',
    usGroup: null,
    total,
    parts: total === null ? null : createParts(() => total),
    rank: total === null ? null : 1,
    topPercent: total === null ? null : 1,
    delta: total === null ? null : 0,
    isInPool: total !== null,
    unscoredReason: total === null ? 'insufficientData' : null,
    marketCap: 1e12,
    revenueGrowth: 0.05,
    debtRatio: 0.8,
    revisionDirection: 'flat',
    ...overrides,
  };
}
