import type { HomeSnapshot } from '@yukgak/domain/documents/home';
import type { DailyScore, Revision, ScoreDelta } from '@yukgak/domain/documents/scores';
import { decodeScreenerRows, type Screener } from '@yukgak/domain/documents/screener';
import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { range } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { afterEach, describe, expect, it, vi } from 'vitest';
import type { MarketHistory } from '../sources/marketHistory';
import { createTestFirestore } from '../testing/createTestFirestore';
import { publishDay } from './publishDay';
import { getLatestPublishedDate } from './publishedDays';
import {
  createChangedMarket,
  createTestMarket,
  FIRST_CODE,
  readCollection,
  readDatabase,
  readDocument,
  SMALL_POOL,
} from './testing/publishedMarket';

const THURSDAY = '2026-11-26';
const FRIDAY = '2026-11-27';
const STOCK_PATH = `stocks/${FIRST_CODE}`;

async function publishDays(market: MarketHistory, dates: string[]): Promise<Firestore> {
  const firestore = createTestFirestore();
  for (const date of dates) await publishDay(firestore, market, date, SMALL_POOL);
  return firestore;
}

const createHaltedMarket = () =>
  createChangedMarket(({ prices }) =>
    prices.filter(({ date }) => date === FRIDAY).forEach((price) => (price.volume = 0)),
  );

afterEach(() => vi.restoreAllMocks());

describe('a published day', () => {
  it('has the top 100 stocks as cards, in rank order', async () => {
    const firestore = await publishDays(createTestMarket(110), [FRIDAY]);
    const home = await readDocument<HomeSnapshot>(firestore, 'homeSnapshots/KR');
    expect(home.cards.map(({ rank }) => rank)).toEqual(range(1, 101));
  });

  it('shows only the five largest movers on Home', async () => {
    const firestore = await publishDays(createTestMarket(), [THURSDAY, FRIDAY]);
    const home = await readDocument<HomeSnapshot>(firestore, 'homeSnapshots/KR');
    const movers = await firestore.collection('scoreDeltas').orderBy('moverRank').get();
    expect(movers.size).toBeGreaterThan(5);
    expect(home.movers.map(({ code }) => code)).toEqual(
      movers.docs.slice(0, 5).map((mover) => mover.get('code')),
    );
  });

  it('has a delta for exactly the totals that changed', async () => {
    const firestore = await publishDays(createTestMarket(), [THURSDAY, FRIDAY]);
    const scores = await readCollection<DailyScore>(firestore, 'dailyScores');
    const expectedDeltas = scores
      .map(({ code, total }, index) => ({ code, delta: total - (scores[index - 1]?.total ?? NaN) }))
      .filter(({ delta }, index) => scores[index]?.date === FRIDAY && delta !== 0);
    expect(await readCollection<ScoreDelta>(firestore, 'scoreDeltas')).toMatchObject(
      expectedDeltas,
    );
  });

  it('has a schema version in every document', async () => {
    const database = await readDatabase(await publishDays(createTestMarket(), [THURSDAY, FRIDAY]));
    expect(Object.keys(database).length).toBeGreaterThan(100);
    for (const document of Object.values(database))
      expect(document).toHaveProperty('schemaVersion', 1);
  });

  it.each(['0126Z0', '0126E0', 'BRK.B'])('keeps the code %s as text', async (code) => {
    const market = createChangedMarket(({ security }) => (security.code = code));
    const firestore = await publishDays(market, [FRIDAY]);
    expect(await readDocument(firestore, `dailyScores/${code}_${FRIDAY}`)).toMatchObject({ code });
  });

  it("drops the week's revision of a stock that lost its estimates", async () => {
    const firestore = await publishDays(createTestMarket(), [THURSDAY]);
    await publishDay(
      firestore,
      createChangedMarket((stock) => (stock.estimates = [])),
      FRIDAY,
      SMALL_POOL,
    );
    const revisions = await readCollection<Revision>(firestore, 'revisions');
    expect(revisions.map(({ date }) => date)).toEqual(Array(19).fill(FRIDAY));
  });
});

describe('a stock that stops trading', () => {
  it('keeps its last score and price while halted', async () => {
    const firestore = await publishDays(createHaltedMarket(), [THURSDAY, FRIDAY]);
    const stock = await readDocument<StockDocument>(firestore, STOCK_PATH);
    expect(stock).toMatchObject({
      date: FRIDAY,
      unscoredReason: 'halted',
      score: { date: THURSDAY },
    });
    expect(stock.close).toBeGreaterThan(0);
  });

  it('has no total in the screener while halted', async () => {
    const firestore = await publishDays(createHaltedMarket(), [THURSDAY, FRIDAY]);
    const { rows } = await readDocument<Screener>(firestore, 'screeners/KR');
    expect(decodeScreenerRows(rows)[0]).toMatchObject({
      code: FIRST_CODE,
      total: null,
      rank: null,
    });
  });

  it('keeps its last score as delisted when the source no longer lists it', async () => {
    const market = createTestMarket();
    const firestore = await publishDays(market, [THURSDAY]);
    await publishDay(
      firestore,
      { ...market, securities: market.securities.slice(1) },
      FRIDAY,
      SMALL_POOL,
    );
    expect(await readDocument(firestore, STOCK_PATH)).toMatchObject({
      date: FRIDAY,
      unscoredReason: 'delisted',
      score: { date: THURSDAY },
    });
  });
});

describe('publishing a date again', () => {
  it('changes nothing, even when the inputs changed', async () => {
    const firestore = await publishDays(createTestMarket(), [FRIDAY]);
    const expectedDatabase = await readDatabase(firestore);
    expect(await publishDay(firestore, createHaltedMarket(), FRIDAY, SMALL_POOL)).toBe('skipped');
    expect(await readDatabase(firestore)).toEqual(expectedDatabase);
  });

  it('leaves no trace of the first result with republish', async () => {
    const firestore = await publishDays(createTestMarket(), [THURSDAY, FRIDAY]);
    await publishDay(firestore, createHaltedMarket(), FRIDAY, { ...SMALL_POOL, republish: true });
    const expectedFirestore = await publishDays(createHaltedMarket(), [THURSDAY, FRIDAY]);
    expect(await readDatabase(firestore)).toEqual(await readDatabase(expectedFirestore));
  });
});

it('does not replace newer documents when an earlier date is published', async () => {
  const firestore = await publishDays(createTestMarket(), [FRIDAY, THURSDAY]);
  const paths = [
    'homeSnapshots/KR',
    'screeners/KR',
    STOCK_PATH,
    `revisions/${FIRST_CODE}_2026-11-23`,
  ];
  for (const path of paths)
    expect(await readDocument(firestore, path)).toHaveProperty('date', FRIDAY);
});

describe.each(['dailyScores', 'stocks'])('after a failed write to %s', (collectionName) => {
  async function publishWithFailure(): Promise<Firestore> {
    const firestore = await publishDays(createTestMarket(), [THURSDAY]);
    const getDocument = firestore.doc.bind(firestore);
    vi.spyOn(firestore, 'doc').mockImplementation((path) => {
      if (path.startsWith(`${collectionName}/`)) throw new Error('unavailable');
      return getDocument(path);
    });
    await expect(publishDay(firestore, createTestMarket(), FRIDAY, SMALL_POOL)).rejects.toThrow(
      'unavailable',
    );
    vi.restoreAllMocks();
    return firestore;
  }

  it('Home still shows the previous date', async () => {
    expect(await getLatestPublishedDate(await publishWithFailure(), 'KR')).toBe(THURSDAY);
  });

  it("a retry completes the first attempt's result, even from changed inputs", async () => {
    const firestore = await publishWithFailure();
    await publishDay(firestore, createHaltedMarket(), FRIDAY, SMALL_POOL);
    const expectedFirestore = await publishDays(createTestMarket(), [THURSDAY, FRIDAY]);
    expect(await readDatabase(firestore)).toEqual(await readDatabase(expectedFirestore));
  });
});

describe('a refused day writes nothing', () => {
  async function expectRefusal(market: MarketHistory, options: object, expectedMessage: RegExp) {
    const firestore = await publishDays(createTestMarket(), [THURSDAY]);
    const expectedDatabase = await readDatabase(firestore);
    await expect(publishDay(firestore, market, FRIDAY, options)).rejects.toThrow(expectedMessage);
    expect(await readDatabase(firestore)).toEqual(expectedDatabase);
  }

  it('when no stock traded', async () => {
    const market = createTestMarket();
    for (const { prices } of market.securities) prices.splice(-2);
    await expectRefusal(market, SMALL_POOL, /no stock has a close on that date/);
  });

  it('when the pool is not full', async () => {
    await expectRefusal(createTestMarket(), {}, /pool holds 20 stocks, expected at least 500/);
  });

  it('when many stocks are missing from the listing', async () => {
    await expectRefusal(
      createTestMarket(15),
      SMALL_POOL,
      /15 stocks are listed, under 90% of the 20/,
    );
  });

  it('when many stocks have no price', async () => {
    const market = createTestMarket();
    for (const { prices } of market.securities.slice(0, 5)) prices.splice(-2);
    await expectRefusal(market, SMALL_POOL, /15 stocks are scored, under 90% of the 20/);
  });

  it('when a document would pass the size limit', async () => {
    const market = createTestMarket();
    for (const { security } of market.securities) security.nameKo = '가'.repeat(20_000);
    await expectRefusal(market, SMALL_POOL, /screeners\/KR would be \d+ bytes; .* is 1048576/);
  });

  it('when a code is not a valid document id', async () => {
    const market = createChangedMarket(({ security }) => {
      Object.assign(security, { code: 'A/B', kind: 'fund' });
    });
    await expectRefusal(market, SMALL_POOL, /"A\/B" is not a valid document id/);
  });
});
