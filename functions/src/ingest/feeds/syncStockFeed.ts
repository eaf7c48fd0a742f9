import { getPreviousTradingDay } from '@yukgak/domain/calendar';
import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { NewsItem } from '@yukgak/domain/documents/feeds';
import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import { chunk, shuffle } from 'es-toolkit';
import { publishNews, readListedStocks } from '../../publish/publishFeeds';
import { fetchEach } from '../fetchEach';
import type { FeedCursor, StockFeedName } from '../lease';
import { createRotation, WEEKLY_ROTATION_PERIOD } from '../rotation';
import { assertBeforeDeadline, type Run } from '../run';

const BATCH_SIZE = 100;
const FINISHED_INDEX = -1;
/** Older articles were stored by an earlier sync, across a holiday week too. */
const RECENT_NEWS_DAY_COUNT = 10;

interface StockFeed<TItem> {
  name: StockFeedName;
  fetchItems(stock: ScreenerRow, cursor: FeedCursor): Promise<TItem[]>;
  publishItems(items: TItem[]): Promise<unknown>;
}

function openCursor({ region, lease }: Run, name: StockFeedName, date: IsoDate): FeedCursor {
  const cursor = lease.checkpoint[name];
  if (cursor?.date === date) return cursor;
  const isContinuous =
    cursor?.date === getPreviousTradingDay(region, date) && cursor.nextIndex === FINISHED_INDEX;
  return { date, isFullSync: !isContinuous, nextIndex: 0 };
}

/**
 * Runs once after each day's scores: the pool first, then a fifth of the other stocks. A stock that
 * fails waits for its next turn.
 */
export async function syncStockFeed<TItem>(run: Run, feed: StockFeed<TItem>): Promise<void> {
  const { firestore, lease, logger, region } = run;
  const date = lease.checkpoint.publishedDate;
  if (!date) return;
  const cursor = openCursor(run, feed.name, date);
  if (cursor.nextIndex === FINISHED_INDEX) return;

  const isInRotation = createRotation({ region, date }, WEEKLY_ROTATION_PERIOD);
  const isDaily = ({ isInPool, rank }: ScreenerRow): boolean => isInPool || rank !== null;
  const stocks = [...(await readListedStocks(firestore, region)).values()]
    .filter(({ unscoredReason }) => unscoredReason !== 'delisted')
    .filter((stock) => cursor.isFullSync || isDaily(stock) || isInRotation(stock.code))
    .sort((left, right) => Number(isDaily(right)) - Number(isDaily(left)));

  let { nextIndex } = cursor;
  let failureCount = 0;
  for (const batch of chunk(stocks.slice(nextIndex), BATCH_SIZE)) {
    // In a fixed order, a run of codes that the portal lacks would pass for an outage on every retry.
    const { results, errors, isInterrupted } = await fetchEach(run, shuffle(batch), (stock) =>
      feed.fetchItems(stock, cursor),
    );
    await feed.publishItems(results.flat());
    assertBeforeDeadline(run);
    if (isInterrupted) throw errors[0];
    nextIndex += batch.length;
    failureCount += errors.length;
    await lease.saveCheckpoint({ [feed.name]: { ...cursor, nextIndex } });
  }
  await lease.saveCheckpoint({ [feed.name]: { ...cursor, nextIndex: FINISHED_INDEX } });
  logger.info('Feed synced', {
    region,
    date,
    name: feed.name,
    stockCount: nextIndex,
    failureCount,
  });
}

export function syncNews(
  run: Run,
  fetchNews: (stock: ScreenerRow) => Promise<NewsItem[]>,
): Promise<void> {
  return syncStockFeed(run, {
    name: 'news',
    async fetchItems(stock, { date, isFullSync }) {
      const oldestDate = addDays(date, -RECENT_NEWS_DAY_COUNT);
      const items = await fetchNews(stock);
      return items.filter(({ publishedAt }) => isFullSync || publishedAt >= oldestDate);
    },
    publishItems: (items) => publishNews(run.firestore, items),
  });
}
