import type { DateRange, IsoDate } from '@yukgak/domain/dates';
import type { Filing, NewsItem } from '@yukgak/domain/documents/feeds';
import type { InvestorFlow } from '@yukgak/domain/documents/market';
import type { Region } from '@yukgak/domain/markets';
import type { MarketHistory } from './marketHistory';

/** What scoring reads. Implemented by the stored live inputs, a CSV directory and the sample market. */
export interface MarketSource {
  /** The dates with closing prices, oldest first. */
  listTradingDates(region: Region): Promise<IsoDate[]>;
  /** The facts needed to score every date in `range`. It may hold later facts; scoring ignores them. */
  loadMarketHistory(region: Region, range: DateRange): Promise<MarketHistory>;
}

/** A filing before classification. For the US, `title` starts with the form and lists any 8-K items. */
export interface SourceFiling extends Pick<
  Filing,
  'receiptNo' | 'code' | 'title' | 'date' | 'url'
> {
  secForm: { form: string; items: string[] } | null;
}

/** What is shown beside the scores. Text is plain: each source decodes HTML entities, once. */
export interface FeedSource {
  loadFilings(region: Region, range: DateRange): Promise<SourceFiling[]>;
  loadNews(region: Region, range: DateRange): Promise<NewsItem[]>;
  /** Korea only: the market's flow and each stock's. */
  loadInvestorFlows(range: DateRange): Promise<InvestorFlow[]>;
}
