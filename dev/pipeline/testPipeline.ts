import type { IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import type { Clock } from '@yukgak/functions/dependencies';
import { createScheduledFunctions } from '@yukgak/functions/ingest/createScheduledFunctions';
import type { Logger } from '@yukgak/functions/ingest/run';
import { publishDay } from '@yukgak/functions/publish/publishDay';
import { getLatestPublishedDate } from '@yukgak/functions/publish/publishedDays';
import { createLiveProviders } from '@yukgak/functions/sources/createLiveProviders';
import { createTestFirestore } from '@yukgak/functions/testing/createTestFirestore';
import type { Firestore } from 'firebase-admin/firestore';
import { onTestFinished, vi, type Mock } from 'vitest';
import { startSourceServer, type SourceServer } from '../sourceServer/startSourceServer';
import { exportDatabase, importDatabase, readScores, type Documents } from './documents';
import type { TestMarket } from './testMarket';

const MINIMUM_POOL_SIZE = 10;

export interface LogEntry {
  level: keyof Logger;
  message: string;
  [field: string]: unknown;
}

/** The production functions and adapters, on an emulator database and the stand-in server. */
export interface TestPipeline {
  firestore: Firestore;
  server: SourceServer;
  clock: Clock;
  logger: Logger;
  /** Runs a region's scheduled function at `seoulTime` (`2026-08-13 08:00`) and returns its log. */
  invoke(region: Region, seoulTime: string): Promise<LogEntry[]>;
  /** Awaited before each request to a source. */
  beforeRequest: Mock<() => unknown>;
  advanceClock(duration: number): void;
  getPublishedDate(region: Region): Promise<IsoDate | null>;
}

async function createPipeline(market: TestMarket, documents: Documents): Promise<TestPipeline> {
  const firestore = createTestFirestore();
  await importDatabase(firestore, documents);
  let currentTime = 0;

  const clock = (): number => currentTime;
  const server = await startSourceServer({ ...market, getCurrentTime: clock });
  const { credentials, connection } = server.settings;

  const log: LogEntry[] = [];
  const logger: Logger = {
    info: (message, fields) => log.push({ level: 'info', message, ...fields }),
    warn: (message, fields) => log.push({ level: 'warn', message, ...fields }),
    error: (message, fields) => log.push({ level: 'error', message, ...fields }),
  };
  const beforeRequest = vi.fn<() => unknown>();
  const fetch: typeof connection.fetch = async (request, options) => {
    await beforeRequest();
    return connection.fetch(request, options);
  };
  const { runKoreanPipeline, runUsPipeline } = createScheduledFunctions({
    firestore,
    clock,
    logger,
    pushSender: null,
    minimumPoolSize: MINIMUM_POOL_SIZE,
    createProviders: (onDroppedRows) =>
      createLiveProviders({ credentials, connection: { ...connection, fetch }, onDroppedRows }),
  });

  return {
    firestore,
    server,
    clock,
    logger,
    async invoke(region, seoulTime) {
      const scheduleTime = `${seoulTime.replace(' ', 'T')}:00+09:00`;
      currentTime = Date.parse(scheduleTime);
      const firstIndex = log.length;
      await (region === 'KR' ? runKoreanPipeline : runUsPipeline).run({ scheduleTime });
      return log.slice(firstIndex);
    },
    beforeRequest,
    advanceClock(duration) {
      currentTime += duration;
    },
    getPublishedDate: (region) => getLatestPublishedDate(firestore, region),
  };
}

/** A pipeline for the current test, on a database that holds `documents`. */
export async function startPipeline(
  market: TestMarket,
  documents: Documents = {},
): Promise<TestPipeline> {
  const pipeline = await createPipeline(market, documents);
  onTestFinished(() => pipeline.server.close());
  return pipeline;
}

export function listErrors(log: LogEntry[]): LogEntry[] {
  return log.filter(({ level }) => level === 'error');
}

/** The database after a region's first load, which publishes 2026-08-12. Tests start from copies. */
export async function runFirstLoad(market: TestMarket, region: Region): Promise<Documents> {
  const pipeline = await createPipeline(market, {});
  try {
    const [error] = listErrors(await pipeline.invoke(region, '2026-08-13 08:00'));
    if (error) throw new Error(`The first load failed: ${JSON.stringify(error)}`);
    return await exportDatabase(pipeline.firestore);
  } finally {
    await pipeline.server.close();
  }
}

/** The scores of `dates`, published straight from the market with no HTTP and no stored inputs. */
export async function publishDirectly(
  market: TestMarket,
  region: Region,
  dates: IsoDate[],
  backfilledDates: IsoDate[] = [],
): Promise<Documents> {
  const firestore = createTestFirestore();
  for (const date of dates) {
    await publishDay(firestore, market.histories[region], date, {
      isBackfilled: backfilledDates.includes(date),
      minimumPoolSize: MINIMUM_POOL_SIZE,
    });
  }
  return readScores(firestore);
}
