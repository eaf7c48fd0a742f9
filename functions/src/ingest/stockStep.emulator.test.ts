import type { IsoDate } from '@yukgak/domain/dates';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { SourceError } from '../sources/sourceError';
import type { DayRun } from './run';
import { runStockStep, type StockStep } from './stockStep';
import { createTestDay } from './testing/createTestDay';

const STOCKS = range(20).map((index) => ({ code: `S${index}` }));

let day: DayRun;

beforeEach(() => {
  day = createTestDay();
});

async function runStep(
  date: IsoDate,
  failingCodes: string[],
  options: Partial<StockStep<{ code: string }>> & { isCurrent?: boolean } = {},
) {
  const { isCurrent = true, ...stepOptions } = options;
  const requestedCodes: string[] = [];
  const result = await runStockStep(
    { ...day, date, isCurrent },
    {
      name: 'estimates',
      stocks: STOCKS,
      isDue: () => false,
      async fetchFacts(stocks) {
        const codes = stocks.map(({ code }) => code);
        requestedCodes.push(...codes);
        if (codes.some((code) => failingCodes.includes(code))) {
          throw new SourceError('unavailable', 'HTTP 500');
        }
        return Object.fromEntries(codes.map((code) => [code, {}]));
      },
      ...stepOptions,
    },
  );
  return { ...result, requestedCodes };
}

describe('runStockStep', () => {
  it('asks again on the same day only for the stock that failed', async () => {
    await runStep('2026-08-12', ['S3']);
    expect(await runStep('2026-08-12', [])).toMatchObject({
      requestedCodes: ['S3'],
      pendingCount: 0,
    });
  });

  it('keeps a stock that failed due on the next day', async () => {
    await runStep('2026-08-12', []);
    await runStep('2026-08-13', ['S3'], { isDue: () => true });
    expect(await runStep('2026-08-14', [])).toMatchObject({ requestedCodes: ['S3'] });
  });

  it('retries a failed batch stock by stock', async () => {
    expect(await runStep('2026-08-12', ['S3'], { batchSize: 5 })).toMatchObject({
      pendingCount: 5,
    });
    expect(await runStep('2026-08-12', ['S3'], { batchSize: 5 })).toMatchObject({
      pendingCount: 1,
    });
  });

  it.each([
    { date: '2026-08-13', staleCount: 0 },
    { date: '2026-08-14', staleCount: 1 },
  ])(
    'counts $staleCount stale on $date after an answer on 2026-08-03',
    async ({ date, staleCount }) => {
      await runStep('2026-08-03', []);
      expect(await runStep(date, ['S3'], { isDue: () => true })).toMatchObject({ staleCount });
    },
  );

  it('asks a source without history nothing about a missed day', async () => {
    const result = await runStep('2026-08-12', [], { isCurrent: false, isCurrentOnly: true });
    expect(result).toMatchObject({ requestedCodes: [], pendingCount: 20 });
  });
});
