import { beforeAll, describe, expect, it } from 'vitest';
import type { Fault } from '../sourceServer/faults';
import { readAppSnapshot, readDocuments, readScores, type Documents } from './documents';
import { createTestMarket, holdValues, mapSecurities, type TestMarket } from './testMarket';
import { listErrors, publishDirectly, runFirstLoad, startPipeline } from './testPipeline';

let market: TestMarket;
let firstLoad: Documents;
let twoDayScores: Documents;

beforeAll(async () => {
  market = await createTestMarket();
  firstLoad = await runFirstLoad(market, 'US');
  twoDayScores = await publishDirectly(market, 'US', ['2026-08-12', '2026-08-13']);
});

describe('the US pipeline', () => {
  it('gives the scores of the direct source on the first day and the following ones', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    for (const time of ['2026-08-14 07:00', '2026-08-15 07:00', '2026-08-18 07:00']) {
      expect(listErrors(await pipeline.invoke('US', time))).toEqual([]);
    }
    const dates = ['2026-08-12', '2026-08-13', '2026-08-14', '2026-08-17'];
    expect(await readScores(pipeline.firestore)).toEqual(
      await publishDirectly(market, 'US', dates),
    );
  });

  it('lists one share class of each company that files 10-Q reports', () => {
    const stockPaths = Object.keys(firstLoad).filter((path) => path.startsWith('stocks/'));
    const expectedPaths = market.histories.US.securities.map(
      ({ security }) => `stocks/${security.code}`,
    );
    expect(stockPaths.sort()).toEqual(expectedPaths.sort());
  });

  it('publishes filings and news after the scores', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    await pipeline.invoke('US', '2026-08-15 07:00');
    const filings = await readDocuments(pipeline.firestore, ['filings']);
    const expectedPaths = market.feeds.filings
      .filter(({ secForm, date }) => secForm && date <= '2026-08-14')
      .map(({ receiptNo }) => `filings/${receiptNo}`);
    expect(expectedPaths).not.toEqual([]);
    expect(Object.keys(filings)).toEqual(expect.arrayContaining(expectedPaths));
    expect(await readDocuments(pipeline.firestore, ['news'])).not.toEqual({});
  });

  it('catches up three missed days from the price history', async () => {
    const steadyMarket = mapSecurities(market, ({ targetPrices }) => ({
      targetPrices: holdValues(targetPrices, () => '2026-08-12'),
    }));
    const pipeline = await startPipeline(steadyMarket, firstLoad);
    expect(listErrors(await pipeline.invoke('US', '2026-08-19 07:00'))).toEqual([]);
    const missedDates = ['2026-08-13', '2026-08-14', '2026-08-17'];
    const dates = ['2026-08-12', ...missedDates, '2026-08-18'];
    expect(await readScores(pipeline.firestore)).toEqual(
      await publishDirectly(steadyMarket, 'US', dates, missedDates),
    );
  });

  it("stores each day's target prices while an earlier day waits", async () => {
    const pipeline = await startPipeline(market, firstLoad);
    pipeline.server.injectFault({ host: 'secFiles', kind: 'accessDenied' });
    for (const date of ['2026-08-14', '2026-08-15']) await pipeline.invoke('US', `${date} 09:00`);
    expect(await pipeline.getPublishedDate('US')).toBe('2026-08-12');

    pipeline.server.clearFaults();
    expect(listErrors(await pipeline.invoke('US', '2026-08-18 07:00'))).toEqual([]);
    const missedDates = ['2026-08-13', '2026-08-14'];
    expect(await readScores(pipeline.firestore)).toEqual(
      await publishDirectly(
        market,
        'US',
        ['2026-08-12', ...missedDates, '2026-08-17'],
        missedDates,
      ),
    );
  });

  it('treats a weekday without prices as closed once a later day has them', async () => {
    const closedMarket = mapSecurities(market, ({ prices }) => ({
      prices: prices.filter(({ date }) => date !== '2026-08-13'),
    }));
    const pipeline = await startPipeline(closedMarket, firstLoad);
    await pipeline.invoke('US', '2026-08-14 07:00');
    expect(await pipeline.getPublishedDate('US')).toBe('2026-08-12');

    const log = await pipeline.invoke('US', '2026-08-15 07:00');
    expect(log).toContainEqual(
      expect.objectContaining({ message: 'Market closed', date: '2026-08-13' }),
    );
    expect(await pipeline.getPublishedDate('US')).toBe('2026-08-14');
  });

  it('takes the closes from the price history when the batch quotes are refused', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    pipeline.server.injectFault({ host: 'naverPolling', kind: 'accessDenied' });
    await pipeline.invoke('US', '2026-08-14 07:00');
    expect(await readScores(pipeline.firestore)).toEqual(twoDayScores);
  });

  it.each<Fault>([
    { host: 'naverWorld', kind: 'halfUniverse' },
    { host: 'secFiles', kind: 'tooManyRequests' },
  ])('keeps the snapshot during $kind at $host, and then recovers', async (fault) => {
    const pipeline = await startPipeline(market, firstLoad);
    const snapshot = await readAppSnapshot(pipeline.firestore);
    pipeline.server.injectFault(fault);
    const log = await pipeline.invoke('US', '2026-08-14 07:00');
    expect(listErrors(log)).toContainEqual(expect.objectContaining({ taskName: 'scores' }));
    expect(await readAppSnapshot(pipeline.firestore)).toEqual(snapshot);

    pipeline.server.clearFaults();
    await pipeline.invoke('US', '2026-08-14 07:20');
    expect(await readScores(pipeline.firestore)).toEqual(twoDayScores);
  });

  it('sends the SEC nothing for 15 minutes after it refuses a request', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    pipeline.server.injectFault({ host: 'secFiles', kind: 'tooManyRequests' });
    await pipeline.invoke('US', '2026-08-14 07:00');
    await pipeline.invoke('US', '2026-08-14 07:10');
    expect(pipeline.server.getRequestCounts()).toMatchObject({ secFiles: 1, secData: 0 });
  });
});
