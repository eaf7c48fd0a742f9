import { FILING_TYPES } from '@yukgak/domain/documents/feeds';
import { classifyFilingTitle } from '@yukgak/functions/filings/classifyFilingTitle';
import { scoreDay } from '@yukgak/functions/scoring/scoreDay';
import { describe, expect, it } from 'vitest';
import { createSampleSource } from './createSampleSource';

const END_DATE = '2026-11-20';
const LAST_DAY = { startDate: END_DATE, endDate: END_DATE };
const OPTIONS = { seed: 1, endDate: END_DATE, koreanStockCount: 60, usStockCount: 12 };

describe('createSampleSource', () => {
  it('gives other facts for another seed only', async () => {
    const loadHistory = (seed: number) =>
      createSampleSource({ ...OPTIONS, seed }).loadMarketHistory('US', LAST_DAY);
    expect(await loadHistory(1)).toEqual(await loadHistory(1));
    expect(await loadHistory(1)).not.toEqual(await loadHistory(2));
  });

  it.each(['KR', 'US'] as const)('scores a %s date the same in any range', async (region) => {
    const source = createSampleSource(OPTIONS);
    const date = '2026-11-10';
    const narrow = await source.loadMarketHistory(region, { startDate: date, endDate: date });
    const wide = await source.loadMarketHistory(region, { ...LAST_DAY, startDate: '2026-08-03' });
    expect(scoreDay(narrow, date, null)).toEqual(scoreDay(wide, date, null));
  });

  it('gives a date the same filings in any range', async () => {
    const source = createSampleSource(OPTIONS);
    const filings = await source.loadFilings('KR', { ...LAST_DAY, startDate: '2026-11-02' });
    expect(await source.loadFilings('KR', LAST_DAY)).toEqual(
      filings.filter(({ date }) => date === END_DATE),
    );
  });

  it('gives every security of the full market its own code and names', async () => {
    const source = createSampleSource({ seed: 1, endDate: END_DATE });
    const securities = [
      ...(await source.loadMarketHistory('KR', LAST_DAY)).securities,
      ...(await source.loadMarketHistory('US', LAST_DAY)).securities,
    ];
    for (const field of ['code', 'name', 'nameKo'] as const) {
      expect(new Set(securities.map(({ security }) => security[field])).size).toBe(2_700 + 520);
    }
  });

  it('holds the kinds of security that have no score', async () => {
    const history = await createSampleSource(OPTIONS).loadMarketHistory('KR', LAST_DAY);
    const reasons = scoreDay(history, END_DATE, null).stocks.map((stock) => stock.unscoredReason);
    expect(reasons).toEqual(
      expect.arrayContaining([
        'preferredShare',
        'spac',
        'fund',
        'halted',
        'newListing',
        'delisted',
      ]),
    );
  });

  it('has Korean filings of every type, each with its own receipt number', async () => {
    const range = { ...LAST_DAY, startDate: '2026-10-01' };
    const filings = await createSampleSource(OPTIONS).loadFilings('KR', range);
    const types = filings.map(({ title }) => classifyFilingTitle(title).type);
    expect(new Set(types)).toEqual(new Set(Object.values(FILING_TYPES)));
    expect(new Set(filings.map(({ receiptNo }) => receiptNo)).size).toBe(filings.length);
  });
});
