import { describe, expect, it } from 'vitest';
import { publishDay } from '../../publish/publishDay';
import { createTestMarket, SMALL_POOL } from '../../publish/testing/publishedMarket';
import { SourceError } from '../../sources/sourceError';
import { createTestDay } from '../testing/createTestDay';
import { syncNews } from './syncStockFeed';

const DATE = '2026-11-27';
const STOCK_COUNT = 10;

describe('syncStockFeed', () => {
  it('finishes the day when the only stock of its last batch fails', async () => {
    const run = createTestDay();
    await publishDay(run.firestore, createTestMarket(STOCK_COUNT), DATE, SMALL_POOL);
    await run.lease.saveCheckpoint({
      publishedDate: DATE,
      news: { date: DATE, isFullSync: true, nextIndex: STOCK_COUNT - 1 },
    });
    await syncNews(run, () => Promise.reject(new SourceError('rejectedRequest', 'HTTP 404')));
    expect(run.logger.info).toHaveBeenCalledWith(
      'Feed synced',
      expect.objectContaining({ failureCount: 1 }),
    );
  });
});
