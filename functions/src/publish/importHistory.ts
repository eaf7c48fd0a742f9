import type { IsoDate } from '@yukgak/domain/dates';
import { REGIONS, type Region } from '@yukgak/domain/markets';
import type { Firestore } from 'firebase-admin/firestore';
import type { FeedSource, MarketSource } from '../sources/marketSource';
import { listPriceDates } from '../sources/priceDates';
import { backfillHistory, type BackfillOptions } from './backfillHistory';
import { PublishError } from './publishError';
import { publishFilings, publishInvestorFlows, publishNews } from './publishFeeds';
import type { PublishProgress } from './writeRecords';

interface ImportOptions extends Omit<BackfillOptions, 'onProgress' | 'onIncompleteDate'> {
  onIncompleteDate?: (date: IsoDate, region: Region) => void;
  onProgress?: (progress: PublishProgress & { region: Region }) => void;
}

/**
 * Backfills both regions and publishes their feeds. All of `source` is loaded first, so invalid input
 * writes nothing. Returns the dates written in each region.
 */
export async function importHistory(
  firestore: Firestore,
  source: MarketSource & FeedSource,
  { onProgress, onIncompleteDate, ...options }: ImportOptions,
): Promise<Record<Region, IsoDate[]>> {
  const { range, republishDates = [] } = options;
  const regionInputs = await Promise.all(
    REGIONS.map(async (region) => ({
      region,
      history: await source.loadMarketHistory(region, range),
      filings: await source.loadFilings(region, range),
      news: await source.loadNews(region, range),
    })),
  );
  const flows = await source.loadInvestorFlows(range);

  const dates = regionInputs
    .flatMap(({ history }) => listPriceDates(history).completeDates)
    .filter((date) => date >= range.startDate && date <= range.endDate);
  const rangeText = `from ${range.startDate} to ${range.endDate}`;
  if (dates.length === 0) throw new PublishError(`The source has no prices ${rangeText}.`);
  const unknownDate = republishDates.find((date) => !dates.includes(date));
  if (unknownDate) {
    throw new PublishError(
      `Cannot republish ${unknownDate}: it is not a trading day ${rangeText}.`,
    );
  }

  const writtenDates: Record<Region, IsoDate[]> = { KR: [], US: [] };
  for (const { region, history, filings, news } of regionInputs) {
    writtenDates[region] = await backfillHistory(firestore, history, {
      ...options,
      onProgress: (progress) => onProgress?.({ ...progress, region }),
      onIncompleteDate: (date) => onIncompleteDate?.(date, region),
    });
    await publishFilings(firestore, region, filings);
    await publishNews(firestore, news);
  }
  await publishInvestorFlows(firestore, flows);
  return writtenDates;
}
