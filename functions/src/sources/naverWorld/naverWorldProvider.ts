import { addDays, type DateRange } from '@yukgak/domain/dates';
import { chunk, uniqBy } from 'es-toolkit';
import type { HttpClient, SourceRequest } from '../http/httpClient';
import { formatCompactDate } from '../http/wireValues';
import type { DailyPrice } from '../marketHistory';
import { parseTargetPrice } from '../naver/parseTargetPrice';
import type { StockPrice, UsExchange, UsListing, UsPortalProvider, UsStock } from '../providers';
import { SourceError } from '../sourceError';
import { parseListingsPage, parsePopularCodes, parsePortalCode } from './parseLists';
import { parseClosingPrices, parsePriceHistory } from './parsePrices';
import { parseNews, parsePerShareFigures } from './parseStock';

const LIST_PAGE_SIZE = 100;
const NEWS_PAGE_SIZE = 20;
const QUOTE_BATCH_SIZE = 20;
/** Longer than any market closure, so that the first requested day has a previous close. */
const HISTORY_MARGIN_DAY_COUNT = 7;

/** An unknown code is HTTP 409. */
function createNoData<TResult>(result: TResult): SourceRequest<TResult>['noData'] {
  return { status: 409, bodyIncludes: '', result };
}

export function createNaverWorldProvider(
  clients: Record<'naverWorld' | 'naverPolling' | 'naverMobile' | 'naverStock', HttpClient>,
): UsPortalProvider {
  const { naverWorld, naverPolling, naverMobile, naverStock } = clients;

  async function fetchLargestListings(exchange: UsExchange, count: number): Promise<UsListing[]> {
    const endpoint = `stock/exchange/${exchange}/marketValue`;
    const listings: UsListing[] = [];
    for (let pageNumber = 1; pageNumber <= Math.ceil(count / LIST_PAGE_SIZE); pageNumber += 1) {
      const page = await naverWorld.fetchResult({
        endpoint,
        path: `/${endpoint}`,
        searchParams: { page: pageNumber, pageSize: LIST_PAGE_SIZE },
        parseBody: (body) => {
          const parsedPage = parseListingsPage(body);
          if (pageNumber === 1 && parsedPage.listings.length === 0) {
            throw new SourceError(
              'invalidResponse',
              'the first page has no stock with marketValueRaw',
            );
          }
          return parsedPage;
        },
      });
      listings.push(...page.listings);
      if (page.rowCount < LIST_PAGE_SIZE) break;
    }
    return uniqBy(listings, (listing) => listing.code).slice(0, count);
  }

  async function fetchClosingPrices(stocks: UsStock[]): Promise<StockPrice[]> {
    const prices: StockPrice[] = [];
    for (const batch of chunk(stocks, QUOTE_BATCH_SIZE)) {
      const portalCodes = batch.map((stock) => encodeURIComponent(stock.portalCode));
      const batchPrices = await naverPolling.fetchResult({
        endpoint: 'realtime/worldstock/stock',
        path: `/api/realtime/worldstock/stock/${portalCodes.join(',')}`,
        parseBody: (body) => parseClosingPrices(body, batch),
      });
      prices.push(...batchPrices);
    }
    return prices;
  }

  function fetchPriceHistory(stock: UsStock, range: DateRange): Promise<DailyPrice[]> {
    return naverWorld.fetchResult({
      endpoint: `chart/foreign/item/${stock.portalCode}/day`,
      path: `/chart/foreign/item/${encodeURIComponent(stock.portalCode)}/day`,
      searchParams: {
        startDateTime: `${formatCompactDate(addDays(range.startDate, -HISTORY_MARGIN_DAY_COUNT))}0000`,
        endDateTime: `${formatCompactDate(addDays(range.endDate, 1))}0000`,
      },
      parseBody: (body) => parsePriceHistory(body, range),
      noData: createNoData([]),
    });
  }

  return {
    fetchLargestListings,
    fetchPortalCode: (code) =>
      naverMobile.fetchResult({
        endpoint: `search/autoComplete ${code}`,
        path: '/front-api/search/autoComplete',
        searchParams: { query: code, target: 'stock' },
        parseBody: (body) => parsePortalCode(body, code),
      }),
    fetchClosingPrices,
    fetchPriceHistory,
    fetchTargetPrice: ({ portalCode }) =>
      naverWorld.fetchResult({
        endpoint: `stock/${portalCode}/integration`,
        path: `/stock/${encodeURIComponent(portalCode)}/integration`,
        parseBody: parseTargetPrice,
        noData: createNoData(null),
      }),
    fetchPerShareFigures: ({ portalCode }, date) =>
      naverWorld.fetchResult({
        endpoint: `stock/${portalCode}/basic`,
        path: `/stock/${encodeURIComponent(portalCode)}/basic`,
        parseBody: (body) => parsePerShareFigures(body, date),
        noData: createNoData([]),
      }),
    fetchPopularCodes: () =>
      naverStock.fetchResult({
        endpoint: 'aggregate/foreignPopularStock',
        path: '/api/stockSecurity/aggregate/foreignPopularStock',
        searchParams: { size: LIST_PAGE_SIZE },
        parseBody: parsePopularCodes,
      }),
    fetchNews: ({ code, portalCode }) =>
      naverWorld.fetchResult({
        endpoint: `news/worldStock/${portalCode}`,
        path: `/news/worldStock/${encodeURIComponent(portalCode)}`,
        searchParams: { pageSize: NEWS_PAGE_SIZE, page: 1 },
        parseBody: (body) => parseNews(body, code),
        noData: createNoData([]),
      }),
  };
}
