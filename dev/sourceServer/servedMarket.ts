import { getNextTradingDay, getPreviousTradingDay } from '@yukgak/domain/calendar';
import { getKoreanDate, getKoreanTime, type IsoDate } from '@yukgak/domain/dates';
import type { NewsItem } from '@yukgak/domain/documents/feeds';
import type { InvestorFlow } from '@yukgak/domain/documents/market';
import type { Region } from '@yukgak/domain/markets';
import type { Clock } from '@yukgak/functions/dependencies';
import type { MarketHistory, SecurityHistory } from '@yukgak/functions/sources/marketHistory';
import type { SourceFiling } from '@yukgak/functions/sources/marketSource';
import type { SourceCredentials } from '@yukgak/functions/sources/sourceSettings';
import { millisecondsInHour } from 'date-fns/constants';

/** Hours in Seoul. */
const EXCHANGE_RELEASE_HOUR = 8;
const FILING_HOUR = 9;
const US_CLOSE_HOUR = 6;

export const SERVER_CREDENTIALS: SourceCredentials = {
  krxKey: 'stand-in-krx-key',
  openDartKey: 'stand-in-open-dart-key',
  ecosKey: 'stand-in-ecos-key',
  secContact: 'Yukgak tests operator@example.com',
};

/** Every fact, future ones included. The routes reveal each when the clock reaches its release. */
export interface ServedMarket {
  histories: Record<Region, MarketHistory>;
  /** Of both regions. */
  feeds: { filings: SourceFiling[]; news: NewsItem[]; flows: InvestorFlow[] };
  getCurrentTime: Clock;
}

function getDateHoursAgo(market: ServedMarket, hourCount: number): IsoDate {
  return getKoreanDate(market.getCurrentTime() - hourCount * millisecondsInHour);
}

export function isReleasedByExchange(market: ServedMarket, date: IsoDate): boolean {
  const releaseTime = getKoreanTime(getNextTradingDay('KR', date), EXCHANGE_RELEASE_HOUR);
  return market.getCurrentTime() >= releaseTime;
}

/** The portal, the consensus provider and the central bank show the previous trading day. */
export function getKoreanSessionDate(market: ServedMarket): IsoDate {
  return getPreviousTradingDay('KR', getDateHoursAgo(market, 0));
}

export function getLastKoreanFilingDate(market: ServedMarket): IsoDate {
  return getDateHoursAgo(market, FILING_HOUR);
}

/** The last US session that has closed. */
export function getUsSessionDate(market: ServedMarket): IsoDate {
  return getPreviousTradingDay('US', getDateHoursAgo(market, US_CLOSE_HOUR));
}

export function isListed({ security, prices }: SecurityHistory, date: IsoDate): boolean {
  const hasStarted = prices.some((price) => price.date <= date);
  return hasStarted && (security.delistedDate === null || date < security.delistedDate);
}

export function findLatest<TFact extends { date: IsoDate }>(
  facts: TFact[],
  date: IsoDate,
): TFact | undefined {
  return facts.findLast((fact) => fact.date <= date);
}

export function findKoreanStock(market: ServedMarket, code = ''): SecurityHistory | undefined {
  return market.histories.KR.securities.find(({ security }) => security.code === code);
}

/** Newest first. */
export function listPublishedNews(market: ServedMarket, code: string): NewsItem[] {
  const currentTime = new Date(market.getCurrentTime()).toISOString();
  return market.feeds.news
    .filter((item) => item.code === code && item.publishedAt <= currentTime)
    .sort((first, second) => second.publishedAt.localeCompare(first.publishedAt));
}
