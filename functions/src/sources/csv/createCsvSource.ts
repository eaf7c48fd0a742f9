import { getKoreanDate, type DateRange, type IsoDate } from '@yukgak/domain/dates';
import type { Region } from '@yukgak/domain/markets';
import { memoize } from 'es-toolkit';
import type { MarketHistory } from '../marketHistory';
import type { FeedSource, MarketSource } from '../marketSource';
import { listPriceDates } from '../priceDates';
import { CsvError } from './csvError';
import { KOREAN_LISTING, KOREAN_PRICES } from './koreanTables';
import { findCsvFile } from './readCsvTable';
import {
  readKoreanFilings,
  readKoreanNews,
  readMarketFlows,
  readStockFlows,
} from './readKoreanFeeds';
import { readKoreanMarket } from './readKoreanMarket';
import { readUsMarket } from './readUsMarket';
import { US_LISTING, US_PRICES } from './usTables';

function isInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** A directory may leave one region out, but not both. */
function readMarket(directory: string, region: Region): MarketHistory {
  const hasKorea = [KOREAN_LISTING, KOREAN_PRICES].some((table) => findCsvFile(directory, table));
  const hasUs = [US_LISTING, US_PRICES].some((table) => findCsvFile(directory, table));
  if (!hasKorea && !hasUs) {
    throw new CsvError(
      directory,
      null,
      'expected a directory with kr_listing.csv or us_listing.csv',
    );
  }
  if (region === 'KR' && hasKorea) return readKoreanMarket(directory);
  if (region === 'US' && hasUs) return readUsMarket(directory);
  return { region, securities: [], indicators: null, popularity: [] };
}

/**
 * Reads the files described in docs/csv-format.md, each when it is first needed. Every method
 * rejects with a `CsvError` on invalid input.
 */
export function createCsvSource(directory: string): MarketSource & FeedSource {
  const getMarket = memoize((region: Region) => readMarket(directory, region));
  const getFilings = memoize((region: Region) =>
    region === 'KR' ? readKoreanFilings(directory) : [],
  );
  const getNews = memoize((region: Region) => (region === 'KR' ? readKoreanNews(directory) : []));

  return {
    listTradingDates: async (region) => listPriceDates(getMarket(region)).completeDates,
    loadMarketHistory: async (region) => getMarket(region),
    loadFilings: async (region, range) =>
      getFilings(region).filter(({ date }) => isInRange(date, range)),
    loadNews: async (region, range) =>
      getNews(region).filter(({ publishedAt }) =>
        isInRange(getKoreanDate(Date.parse(publishedAt)), range),
      ),
    loadInvestorFlows: async (range) =>
      [...readMarketFlows(directory), ...readStockFlows(directory, getMarket('KR'))].filter(
        ({ date }) => isInRange(date, range),
      ),
  };
}
