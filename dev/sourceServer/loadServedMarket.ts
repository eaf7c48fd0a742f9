import type { DateRange } from '@yukgak/domain/dates';
import type { FeedSource, MarketSource } from '@yukgak/functions/sources/marketSource';
import type { ServedMarket } from './servedMarket';

/** What `startSourceServer` needs to serve every day of `range`. */
export async function loadServedMarket(
  source: MarketSource & FeedSource,
  range: DateRange,
): Promise<Omit<ServedMarket, 'getCurrentTime'>> {
  return {
    histories: {
      KR: await source.loadMarketHistory('KR', range),
      US: await source.loadMarketHistory('US', range),
    },
    feeds: {
      filings: [
        ...(await source.loadFilings('KR', range)),
        ...(await source.loadFilings('US', range)),
      ],
      news: [...(await source.loadNews('KR', range)), ...(await source.loadNews('US', range))],
      flows: await source.loadInvestorFlows(range),
    },
  };
}
