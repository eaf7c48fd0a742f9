import { listTradingDays } from '@yukgak/domain/calendar';
import type { Industry } from '@yukgak/domain/documents/market';
import type { DailyScore, Revision } from '@yukgak/domain/documents/scores';
import { decodeHistory, type StockHistory } from '@yukgak/domain/documents/stockHistory';
import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { mean } from 'd3-array';
import { once, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import type { MarketHistory } from '../sources/marketHistory';
import { createTestFirestore } from '../testing/createTestFirestore';
import { backfillHistory } from './backfillHistory';
import { publishDay } from './publishDay';
import {
  createChangedMarket,
  createTestMarket,
  FIRST_CODE,
  readCollection,
  readDatabase,
  readDocument,
  SMALL_POOL,
} from './testing/publishedMarket';

const END_DATE = '2026-11-30';
const LAST_DATES = ['2026-11-26', '2026-11-27', END_DATE];
const LAST_DATES_OPTIONS = { ...SMALL_POOL, range: { startDate: '2026-11-26', endDate: END_DATE } };

async function backfillLastDates(market: MarketHistory): Promise<Firestore> {
  const firestore = createTestFirestore();
  await backfillHistory(firestore, market, LAST_DATES_OPTIONS);
  return firestore;
}

describe('after more than 60 days', () => {
  const getFirestore = once(async () => {
    const firestore = createTestFirestore();
    const range = { startDate: '2026-09-30', endDate: END_DATE };
    await backfillHistory(firestore, createTestMarket(), { ...SMALL_POOL, range });
    return firestore;
  });

  it('the public stock document holds the trading days of the last 14', async () => {
    const stock = await readDocument<StockDocument>(await getFirestore(), `stocks/${FIRST_CODE}`);
    expect(stock.history.map(({ date }) => date)).toEqual(
      listTradingDays('KR', { startDate: '2026-11-17', endDate: END_DATE }),
    );
  });

  it('the PRO history holds the trading days of the last 60', async () => {
    const { history } = await readDocument<StockHistory>(
      await getFirestore(),
      `stockHistories/${FIRST_CODE}`,
    );
    expect(decodeHistory(history).map(({ date }) => date)).toEqual(
      listTradingDays('KR', { startDate: '2026-10-02', endDate: END_DATE }),
    );
  });

  it("a history point repeats that day's published score", async () => {
    const firestore = await getFirestore();
    const { history } = await readDocument<StockHistory>(firestore, `stockHistories/${FIRST_CODE}`);
    const score = await readDocument<DailyScore>(firestore, `dailyScores/${FIRST_CODE}_2026-10-02`);
    const { date, total, parts, close } = score;
    expect(decodeHistory(history)[0]).toEqual({ date, total, parts, close, isBackfilled: true });
  });

  it("an industry's change is measured from the scores of four weeks earlier", async () => {
    const firestore = await getFirestore();
    const stocks = await readCollection<StockDocument>(firestore, 'stocks');
    const changes = await Promise.all(
      stocks
        .filter(({ industryId }) => industryId === 'materials')
        .map(async ({ code, score }) => {
          const earlier = await readDocument<DailyScore>(
            firestore,
            `dailyScores/${code}_2026-11-02`,
          );
          return Number(score?.total) - earlier.total;
        }),
    );
    const industry = await readDocument<Industry>(firestore, 'industries/materials');
    expect(industry.change4w).toBeCloseTo(Number(mean(changes)), 1);
  });

  it('each week keeps the revisions of its last trading day', async () => {
    const revisions = await readCollection<Revision>(await getFirestore(), 'revisions');
    // 2026-10-09 is a holiday.
    expect(uniq(revisions.map(({ date }) => date.slice(5))).join(' ')).toBe(
      '10-02 10-08 10-16 10-23 10-30 11-06 11-13 11-20 11-27 11-30',
    );
  });
});

it('gives the same documents as publishing day by day', async () => {
  const expectedFirestore = createTestFirestore();
  for (const date of LAST_DATES) {
    await publishDay(expectedFirestore, createTestMarket(), date, {
      ...SMALL_POOL,
      isBackfilled: true,
    });
  }
  expect(await readDatabase(await backfillLastDates(createTestMarket()))).toEqual(
    await readDatabase(expectedFirestore),
  );
});

it('reports progress for the days that are not published yet', async () => {
  const firestore = createTestFirestore();
  await publishDay(firestore, createTestMarket(), '2026-11-27', SMALL_POOL);
  const reports: object[] = [];
  await backfillHistory(firestore, createTestMarket(), {
    ...LAST_DATES_OPTIONS,
    onProgress: (progress) => reports.push(progress),
  });
  expect(reports).toEqual([
    { date: '2026-11-26', completedDayCount: 1, dayCount: 2 },
    { date: END_DATE, completedDayCount: 2, dayCount: 2 },
  ]);
});

it('writes no read model when a later day is refused', async () => {
  const firestore = createTestFirestore();
  const market = createTestMarket();
  for (const { security } of market.securities.slice(0, 5)) security.delistedDate = END_DATE;
  await expect(backfillHistory(firestore, market, LAST_DATES_OPTIONS)).rejects.toThrow(END_DATE);
  expect(await readCollection(firestore, 'stocks')).toEqual([]);
});

describe('a date on which many prices are missing', () => {
  function createMarketWithGap(): MarketHistory {
    const market = createTestMarket();
    for (const { prices } of market.securities.slice(0, 15)) prices.splice(-2, 1);
    return market;
  }

  it('is reported', async () => {
    const reportedDates: string[] = [];
    await backfillHistory(createTestFirestore(), createMarketWithGap(), {
      ...LAST_DATES_OPTIONS,
      onIncompleteDate: (date) => reportedDates.push(date),
    });
    expect(reportedDates).toEqual(['2026-11-27']);
  });

  it('is passed over by the next delta', async () => {
    const firestore = await backfillLastDates(createMarketWithGap());
    expect(await readDocument(firestore, `stocks/${FIRST_CODE}`)).toMatchObject({
      date: END_DATE,
      change: { previousDate: '2026-11-26' },
    });
  });
});

describe('a close of 54,400, then 27,700 with a change of +5,900', () => {
  const createSplitMarket = () =>
    createChangedMarket(({ prices }) => {
      for (const price of prices) {
        const isSplitDate = price.date === END_DATE;
        price.close = isSplitDate ? 27_700 : 54_400;
        price.basePrice = isSplitDate ? 21_800 : 54_400;
      }
    });

  it('leaves no cliff in the history', async () => {
    const firestore = await backfillLastDates(createSplitMarket());
    const stock = await readDocument<StockDocument>(firestore, `stocks/${FIRST_CODE}`);
    expect(stock.history.map(({ close }) => close)).toEqual([21_800, 21_800, 27_700]);
  });

  it('is a gain of 27%', async () => {
    const firestore = await backfillLastDates(createSplitMarket());
    const stock = await readDocument<StockDocument>(firestore, `stocks/${FIRST_CODE}`);
    expect(stock.priceChange).toBeCloseTo(5_900 / 21_800);
  });

  it('leaves the earlier daily score at its traded close', async () => {
    const firestore = await backfillLastDates(createSplitMarket());
    const score = await readDocument<DailyScore>(firestore, `dailyScores/${FIRST_CODE}_2026-11-27`);
    expect(score.close).toBe(54_400);
  });
});
