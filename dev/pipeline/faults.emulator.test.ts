import { beforeAll, describe, expect, it, vi } from 'vitest';
import type { Fault } from '../sourceServer/faults';
import { SERVER_CREDENTIALS } from '../sourceServer/servedMarket';
import { readAppSnapshot, readScores, type Documents } from './documents';
import { createTestMarket, holdValues, mapSecurities, type TestMarket } from './testMarket';
import {
  listErrors,
  publishDirectly,
  runFirstLoad,
  startPipeline,
  type TestPipeline,
} from './testPipeline';

const DATES = ['2026-08-12', '2026-08-13'];

const CHECKPOINT_COLLECTIONS = ['pipelineRuns', 'jobCheckpoints'];

let market: TestMarket;
let firstLoad: Documents;
let undisturbedScores: Documents;

beforeAll(async () => {
  market = await createTestMarket();
  firstLoad = await runFirstLoad(market, 'KR');
  undisturbedScores = await publishDirectly(market, 'KR', DATES);
});

/** Ends the invocation after it commits a stored value that no earlier invocation has written. */
function crashAfterEachNewValue({ firestore, logger }: TestPipeline): Set<string> {
  const writtenPaths = new Set<string>();
  const runTransaction = firestore.runTransaction.bind(firestore);
  vi.spyOn(firestore, 'runTransaction').mockImplementation(async (update, options) => {
    const previousCount = writtenPaths.size;
    const result = await runTransaction(async (transaction) => {
      const set = vi.spyOn(transaction, 'set');
      const value = await update(transaction);
      for (const [reference] of set.mock.calls) {
        if (!CHECKPOINT_COLLECTIONS.includes(reference.parent.id)) writtenPaths.add(reference.path);
      }
      return value;
    }, options);
    if (writtenPaths.size > previousCount) throw new Error('Crash');
    return result;
  });
  vi.spyOn(logger, 'error').mockImplementation((message) => {
    throw new Error(message);
  });
  return writtenPaths;
}

describe('a fault in a source that the scores need', () => {
  it.each<Fault>([
    { host: 'krx', kind: 'tooManyRequests' },
    { host: 'openDart', kind: 'serverError' },
    { host: 'krx', kind: 'timeout', urlIncludes: 'stk_bydd_trd' },
    { host: 'krx', kind: 'truncatedBody', urlIncludes: 'base_info' },
    { host: 'krx', kind: 'oversizedBody', urlIncludes: 'kospi_dd_trd' },
    { host: 'openDart', kind: 'errorBody' },
    { host: 'krx', kind: 'loginPage' },
    { host: 'krx', kind: 'changedField' },
    { host: 'krx', kind: 'halfUniverse', urlIncludes: 'bydd_trd' },
    { host: 'krx', kind: 'halfUniverse', urlIncludes: 'base_info' },
  ])('$kind at $host keeps the snapshot whole, and the next run recovers', async (fault) => {
    const pipeline = await startPipeline(market, firstLoad);
    const snapshot = await readAppSnapshot(pipeline.firestore);
    pipeline.server.injectFault(fault);
    const log = await pipeline.invoke('KR', '2026-08-14 08:00');
    expect(listErrors(log)).toContainEqual(expect.objectContaining({ taskName: 'scores' }));
    expect(JSON.stringify(log)).not.toContain(SERVER_CREDENTIALS.openDartKey);
    expect(await readAppSnapshot(pipeline.firestore)).toEqual(snapshot);

    pipeline.server.clearFaults();
    expect(listErrors(await pipeline.invoke('KR', '2026-08-14 08:20'))).toEqual([]);
    expect(await readScores(pipeline.firestore)).toEqual(undisturbedScores);
  });
});

describe('an outage of the exchange and the filings system for several days', () => {
  it("loses no day's estimates or target prices", async () => {
    const pipeline = await startPipeline(market, firstLoad);
    pipeline.server.injectFault({ host: 'krx', kind: 'serverError' });
    pipeline.server.injectFault({ host: 'openDart', kind: 'serverError' });
    for (const date of ['2026-08-14', '2026-08-18']) await pipeline.invoke('KR', `${date} 08:45`);
    expect(await pipeline.getPublishedDate('KR')).toBe('2026-08-12');

    pipeline.server.clearFaults();
    expect(listErrors(await pipeline.invoke('KR', '2026-08-18 08:55'))).toEqual([]);
    expect(await readScores(pipeline.firestore)).toEqual(
      await publishDirectly(market, 'KR', [...DATES, '2026-08-14'], ['2026-08-13']),
    );
  });
});

describe('an invalid row', () => {
  it('is logged with its endpoint and cause', async () => {
    const invalidMarket = mapSecurities(market, ({ prices, security }) => ({
      prices: prices.map((price) =>
        price.date === '2026-08-13' && security.code === '0126Z0'
          ? { ...price, close: NaN }
          : price,
      ),
    }));
    const pipeline = await startPipeline(invalidMarket, firstLoad);
    expect(await pipeline.invoke('KR', '2026-08-14 08:00')).toContainEqual({
      level: 'warn',
      message: 'Invalid rows dropped',
      region: 'KR',
      endpoint: expect.stringMatching(/^krx .*bydd_trd/),
      rowCount: 1,
      cause: expect.stringContaining('TDD_CLSPRC: expected numeric text'),
    });
  });
});

describe('a day that the publisher refuses', () => {
  it('is retried on its own morning, and then does not hold back the next day', async () => {
    const haltedMarket = mapSecurities(market, ({ prices }) => ({
      prices: prices.map((price) =>
        price.date === '2026-08-13' ? { ...price, volume: 0 } : price,
      ),
    }));
    const pipeline = await startPipeline(haltedMarket, firstLoad);
    expect(listErrors(await pipeline.invoke('KR', '2026-08-14 08:00'))).toMatchObject([
      { taskName: 'scores', cause: expect.stringContaining('PublishError') },
    ]);
    expect(await pipeline.getPublishedDate('KR')).toBe('2026-08-12');

    expect(listErrors(await pipeline.invoke('KR', '2026-08-18 08:00'))).toMatchObject([
      { message: 'Missed day refused', date: '2026-08-13' },
    ]);
    expect(await pipeline.getPublishedDate('KR')).toBe('2026-08-14');
  });
});

describe('a fault in a source that the scores can do without', () => {
  it('publishes the scores while news, flows and the central bank are down', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    pipeline.server.injectFault({ host: 'ecos', kind: 'hostDown' });
    pipeline.server.injectFault({ host: 'naverStock', kind: 'serverError' });
    pipeline.server.injectFault({ host: 'naverMobile', kind: 'emptyBody', urlIncludes: '/news/' });
    const log = await pipeline.invoke('KR', '2026-08-14 08:00');
    const failedTaskNames = listErrors(log).map(({ taskName }) => taskName);
    expect(failedTaskNames).toEqual(['marketFlows', 'news', 'stockFlows']);
    expect(await readScores(pipeline.firestore)).toEqual({
      ...undisturbedScores,
      'marketIndex/2026-08-13': expect.objectContaining({ sentiment: expect.any(Number) }),
    });
  });

  it('asks again for estimates that failed before the release', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    pipeline.server.injectFault({ host: 'wiseReport', kind: 'emptyBody' });
    await pipeline.invoke('KR', '2026-08-14 06:00');
    pipeline.server.clearFaults();
    await pipeline.invoke('KR', '2026-08-14 08:00');
    expect(await readScores(pipeline.firestore)).toEqual(undisturbedScores);
  });

  describe('falls back to the last estimates', () => {
    let fallbackScores: Documents;
    beforeAll(async () => {
      const steadyMarket = mapSecurities(market, ({ estimates }) => ({
        estimates: holdValues(estimates, (date) => (date < '2026-08-12' ? date : '2026-08-12')),
      }));
      fallbackScores = await publishDirectly(steadyMarket, 'KR', DATES);
    });

    it('when the provider fails', async () => {
      const pipeline = await startPipeline(market, firstLoad);
      pipeline.server.injectFault({ host: 'wiseReport', kind: 'emptyBody', urlIncludes: 'flag=2' });
      await pipeline.invoke('KR', '2026-08-14 08:00');
      expect(await readScores(pipeline.firestore)).toEqual(fallbackScores);
    });

    it('when the provider says that no company has coverage', async () => {
      const uncoveredMarket = mapSecurities(market, () => ({ estimates: [] }));
      const pipeline = await startPipeline(uncoveredMarket, firstLoad);
      await pipeline.invoke('KR', '2026-08-14 08:00');
      expect(await readScores(pipeline.firestore)).toEqual(fallbackScores);
    });
  });

  it('publishes nothing once the last estimates are over 10 days old', async () => {
    const { 'inputs/KR/estimates/2026-08-12': estimates = {}, ...otherDocuments } = firstLoad;
    const documents = { ...otherDocuments, 'inputs/KR/estimates/2026-07-31': estimates };
    const pipeline = await startPipeline(market, documents);
    pipeline.server.injectFault({ host: 'wiseReport', kind: 'serverError' });
    expect(listErrors(await pipeline.invoke('KR', '2026-08-14 08:00'))).toMatchObject([
      { cause: expect.stringContaining('estimates lacks') },
    ]);

    const log = await pipeline.invoke('KR', '2026-08-15 08:00');
    expect(log).toContainEqual(expect.objectContaining({ message: 'Missed day left unscored' }));
    expect(await pipeline.getPublishedDate('KR')).toBe('2026-08-12');
  });
});

describe('an interrupted run', () => {
  it('resumes after a crash at each step', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    const writtenPaths = crashAfterEachNewValue(pipeline);
    const hasCrashed = () =>
      pipeline.invoke('KR', '2026-08-14 08:00').then(
        () => false,
        () => true,
      );

    while (await hasCrashed()) {
      const expectedDate = writtenPaths.has('homeSnapshots/KR') ? '2026-08-13' : '2026-08-12';
      expect(await pipeline.getPublishedDate('KR')).toBe(expectedDate);
    }
    expect(writtenPaths).toContain('inputs/KR/estimates/2026-08-13');
    expect(writtenPaths).toContain('inputs/KR/freeze/2026-08-13');
    expect(await readScores(pipeline.firestore)).toEqual(undisturbedScores);
  });

  it('stops at its deadline and repeats no request when it resumes', async () => {
    const [undisturbed, slow] = await Promise.all([
      startPipeline(market, firstLoad),
      startPipeline(market, firstLoad),
    ]);
    await undisturbed.invoke('KR', '2026-08-14 06:00');
    slow.beforeRequest.mockImplementation(() => slow.advanceClock(60_000));
    const log = await slow.invoke('KR', '2026-08-14 06:00');
    expect(log.at(-1)).toMatchObject({ message: 'Deadline reached' });
    expect(slow.clock()).toBeLessThan(Date.parse('2026-08-14T06:30+09:00'));

    slow.beforeRequest.mockReset();
    await slow.invoke('KR', '2026-08-14 06:30');
    expect(slow.server.getRequestCounts()).toEqual(undisturbed.server.getRequestCounts());
  });

  it('lets only one of two overlapping invocations work', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    pipeline.beforeRequest.mockImplementationOnce(() => pipeline.invoke('KR', '2026-08-14 08:10'));
    expect(await pipeline.invoke('KR', '2026-08-14 08:00')).toContainEqual(
      expect.objectContaining({ message: 'Lease held by another invocation' }),
    );
    expect(pipeline.server.getRequestCounts().krx).toBe(5);
    expect(await readScores(pipeline.firestore)).toEqual(undisturbedScores);
  });

  it('takes over the lease of a killed invocation once it expires', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    const leaseExpiryTime = Date.parse('2026-08-14T08:30+09:00');
    await pipeline.firestore.doc('pipelineRuns/KR').update({ leaseExpiryTime });
    await pipeline.invoke('KR', '2026-08-14 08:20');
    expect(await pipeline.getPublishedDate('KR')).toBe('2026-08-12');
    await pipeline.invoke('KR', '2026-08-14 08:30');
    expect(await pipeline.getPublishedDate('KR')).toBe('2026-08-13');
  });
});
