import { addDays, type IsoDate } from '@yukgak/domain/dates';
import { REGIONS } from '@yukgak/domain/markets';
import { sendScoreAlerts } from '@yukgak/functions/alerts/sendScoreAlerts';
import type { Clock, PushSender } from '@yukgak/functions/dependencies';
import { buildWeeklyDigests } from '@yukgak/functions/digests/buildWeeklyDigests';
import { findLatestPublishedWeek } from '@yukgak/functions/digests/publishedWeek';
import { publishDay } from '@yukgak/functions/publish/publishDay';
import {
  publishFilings,
  publishInvestorFlows,
  publishNews,
} from '@yukgak/functions/publish/publishFeeds';
import type { FeedSource, MarketSource } from '@yukgak/functions/sources/marketSource';
import type { Firestore } from 'firebase-admin/firestore';

interface PublishDependencies {
  firestore: Firestore;
  pushSender: PushSender;
  clock: Clock;
}

/** Publishes what follows `publishedDate`, through the next Korean trading day, and returns that day. */
export async function publishNextDay(
  dependencies: PublishDependencies,
  source: MarketSource & FeedSource,
  publishedDate: IsoDate,
): Promise<IsoDate> {
  const { firestore } = dependencies;
  const endDate = (await source.listTradingDates('KR')).find((date) => date > publishedDate);
  if (!endDate) throw new Error(`The data has no trading day after ${publishedDate}.`);
  const range = { startDate: addDays(publishedDate, 1), endDate };

  for (const region of REGIONS) {
    const history = await source.loadMarketHistory(region, range);
    const dates = await source.listTradingDates(region);
    for (const date of dates.filter(
      (candidate) => candidate > publishedDate && candidate <= endDate,
    )) {
      await publishDay(firestore, history, date);
      await sendScoreAlerts(dependencies, region, date);
    }
    await publishFilings(firestore, region, await source.loadFilings(region, range));
    await publishNews(firestore, await source.loadNews(region, range));
  }
  await publishInvestorFlows(firestore, await source.loadInvestorFlows(range));

  const weekOf = await findLatestPublishedWeek(firestore);
  if (weekOf) await buildWeeklyDigests(dependencies, weekOf);
  return endDate;
}
