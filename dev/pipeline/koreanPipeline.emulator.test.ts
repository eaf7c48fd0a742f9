import type { AlertPreference } from '@yukgak/domain/documents/users';
import { requestRerun } from '@yukgak/functions/ingest/requestRerun';
import { KOREAN_PIPELINE } from '@yukgak/functions/ingest/korea/koreanPipeline';
import type { Report } from '@yukgak/functions/sources/marketHistory';
import { pickBy } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  exportDatabase,
  readAppSnapshot,
  readDocuments,
  readScores,
  type Documents,
} from './documents';
import { createTestMarket, holdValues, mapSecurities, type TestMarket } from './testMarket';
import {
  listErrors,
  publishDirectly,
  runFirstLoad,
  startPipeline,
  type TestPipeline,
} from './testPipeline';

let market: TestMarket;
let firstLoad: Documents;

beforeAll(async () => {
  market = await createTestMarket();
  firstLoad = await runFirstLoad(market, 'KR');
});

describe('the Korean pipeline', () => {
  it('gives the scores of the direct source through a deadline, a split and a holiday', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    for (const date of ['2026-08-14', '2026-08-18', '2026-08-19', '2026-08-20']) {
      expect(listErrors(await pipeline.invoke('KR', `${date} 08:00`))).toEqual([]);
    }
    const dates = ['2026-08-12', '2026-08-13', '2026-08-14', '2026-08-18', '2026-08-19'];
    expect(await readScores(pipeline.firestore)).toEqual(
      await publishDirectly(market, 'KR', dates),
    );
  });

  it('publishes filings, news, flows and access windows on the first morning', () => {
    const collectionNames = Object.keys(firstLoad).map((path) => path.split('/')[0]);
    expect(collectionNames).toEqual(expect.arrayContaining(['filings', 'news', 'config']));
    expect(firstLoad).toHaveProperty(['investorFlow/MARKET_2026-08-12']);
    expect(firstLoad).toHaveProperty(['investorFlow/0126Z0_2026-08-12']);
  });

  it('fetches the consensus and the statements before the release, and publishes after it', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    await pipeline.invoke('KR', '2026-08-14 06:00');
    const { wiseReport, krx } = pipeline.server.getRequestCounts();
    expect(wiseReport).toBeGreaterThan(0);
    expect(krx).toBe(0);
    expect(await pipeline.getPublishedDate('KR')).toBe('2026-08-12');

    await pipeline.invoke('KR', '2026-08-14 08:00');
    expect(pipeline.server.getRequestCounts()).toMatchObject({ wiseReport, krx: 5 });
    expect(await pipeline.getPublishedDate('KR')).toBe('2026-08-13');
  });

  it('writes no records on a weekend or a holiday, and still moves the access windows', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    await pipeline.invoke('KR', '2026-08-14 09:00');
    const readRecords = async () =>
      pickBy(
        await exportDatabase(pipeline.firestore),
        (_, path) => !/^(config|pipelineRuns)/.test(path),
      );
    const records = await readRecords();
    const windows = await readDocuments(pipeline.firestore, ['config']);

    for (const date of ['2026-08-15', '2026-08-17']) await pipeline.invoke('KR', `${date} 08:00`);
    expect(await readRecords()).toEqual(records);
    expect(await readDocuments(pipeline.firestore, ['config'])).not.toEqual(windows);
  });

  it('waits on an empty trading day, and calls it closed only when a later day has rows', async () => {
    const closedMarket = mapSecurities(market, ({ prices }) => ({
      prices: prices.filter(({ date }) => date !== '2026-08-13'),
    }));
    const pipeline = await startPipeline(closedMarket, firstLoad);
    expect(listErrors(await pipeline.invoke('KR', '2026-08-14 09:00'))).toMatchObject([
      { message: 'Prices not released', date: '2026-08-13' },
    ]);

    await pipeline.invoke('KR', '2026-08-18 08:00');
    expect(await pipeline.getPublishedDate('KR')).toBe('2026-08-14');
    expect(Object.keys(await readScores(pipeline.firestore)).join()).not.toContain('2026-08-13');
  });

  it('catches up three missed days in order, from the last stored estimates', async () => {
    // OpenDART serves only a report's newest version, so the amendment of the 18th is left out.
    const isOriginal = ({ filedDate }: Report) => filedDate !== '2026-08-18';
    const steadyMarket = mapSecurities(market, ({ estimates, targetPrices, ...history }) => ({
      incomeStatements: history.incomeStatements.filter(isOriginal),
      balanceSheets: history.balanceSheets.filter(isOriginal),
      estimates: holdValues(estimates, (date) => (date < '2026-08-12' ? date : '2026-08-12')),
      targetPrices: targetPrices.filter(
        ({ date }) => date === '2026-08-12' || date === '2026-08-19',
      ),
    }));
    const pipeline = await startPipeline(steadyMarket, firstLoad);
    expect(listErrors(await pipeline.invoke('KR', '2026-08-20 08:00'))).toEqual([]);
    const missedDates = ['2026-08-13', '2026-08-14', '2026-08-18'];
    const dates = ['2026-08-12', ...missedDates, '2026-08-19'];
    expect(await readScores(pipeline.firestore)).toEqual(
      await publishDirectly(steadyMarket, 'KR', dates, missedDates),
    );
  });
});

describe('notifications', () => {
  function buildAlerts(): Documents {
    const alerts = market.histories.KR.securities.map(
      ({ security: { code } }): [string, AlertPreference] => [
        `users/reader/alerts/${code}`,
        { userId: 'reader', code, threshold: 1, enabled: true, pushToken: null, language: 'ko' },
      ],
    );
    return Object.fromEntries(alerts);
  }

  async function listNotificationIds({ firestore }: TestPipeline): Promise<string[]> {
    const { docs } = await firestore.collection('users/reader/notifications').get();
    return docs.map(({ id }) => id);
  }

  it('alerts a user once after a publish', async () => {
    const pipeline = await startPipeline(market, { ...firstLoad, ...buildAlerts() });
    await pipeline.invoke('KR', '2026-08-14 08:00');
    await pipeline.invoke('KR', '2026-08-14 08:10');
    expect(await listNotificationIds(pipeline)).toEqual(['KR_2026-08-13']);
  });

  it('alerts for the newest caught-up day only, when an undeclared closure follows it', async () => {
    const closedMarket = mapSecurities(market, ({ prices }) => ({
      prices: prices.filter(({ date }) => date !== '2026-08-18'),
    }));
    const pipeline = await startPipeline(closedMarket, { ...firstLoad, ...buildAlerts() });
    await pipeline.invoke('KR', '2026-08-19 08:00');
    expect(await listNotificationIds(pipeline)).toEqual(['KR_2026-08-14']);
  });

  it("builds a subscriber's digest once the week's last trading day is published", async () => {
    const pipeline = await startPipeline(market, {
      ...firstLoad,
      'entitlements/reader': { expiresAt: Timestamp.fromDate(new Date('2026-12-31')) },
    });
    const digest = pipeline.firestore.doc('users/reader/digests/2026-08-10');
    await pipeline.invoke('KR', '2026-08-14 08:00');
    expect((await digest.get()).exists).toBe(false);
    await pipeline.invoke('KR', '2026-08-18 08:00');
    expect((await digest.get()).data()).toMatchObject({ endDate: '2026-08-14' });
  });
});

describe('a rerun', () => {
  it('replaces a wrong day with refetched prices, and scores the later day again', async () => {
    const wrongMarket = mapSecurities(market, ({ prices, security }) => ({
      prices: prices.map((price) =>
        price.date === '2026-08-13' && security.code === '0126Z0' ? { ...price, close: 10 } : price,
      ),
    }));
    const wrongPipeline = await startPipeline(wrongMarket, firstLoad);
    await wrongPipeline.invoke('KR', '2026-08-14 08:00');
    await wrongPipeline.invoke('KR', '2026-08-18 08:00');
    const dates = ['2026-08-12', '2026-08-13', '2026-08-14'];
    const expectedScores = await publishDirectly(market, 'KR', dates, ['2026-08-13']);
    const path = 'dailyScores/0126Z0_2026-08-13';
    const wrongScores = await readScores(wrongPipeline.firestore);
    expect(wrongScores[path]?.parts).not.toEqual(expectedScores[path]?.parts);

    await requestRerun(wrongPipeline, KOREAN_PIPELINE, { date: '2026-08-13', refetch: true });
    const pipeline = await startPipeline(market, await exportDatabase(wrongPipeline.firestore));
    expect(listErrors(await pipeline.invoke('KR', '2026-08-18 08:10'))).toEqual([]);
    expect(await readScores(pipeline.firestore)).toEqual(expectedScores);
  });

  it('scores a frozen day again without asking any source', async () => {
    const pipeline = await startPipeline(market, firstLoad);
    const snapshot = await readAppSnapshot(pipeline.firestore);
    await requestRerun(pipeline, KOREAN_PIPELINE, { date: '2026-08-12', refetch: false });
    const log = await pipeline.invoke('KR', '2026-08-13 08:10');
    expect(log).toContainEqual(expect.objectContaining({ outcome: 'published' }));
    expect(new Set(Object.values(pipeline.server.getRequestCounts()))).toEqual(new Set([0]));
    expect(await readAppSnapshot(pipeline.firestore)).toEqual(snapshot);
  });

  it.each(['2026-08-11', '2026-08-14'])(
    'is refused for %s, which was never scored',
    async (date) => {
      const pipeline = await startPipeline(market, firstLoad);
      await expect(
        requestRerun(pipeline, KOREAN_PIPELINE, { date, refetch: true }),
      ).rejects.toThrow(`The KR pipeline has neither scored ${date} nor reached it.`);
    },
  );
});
