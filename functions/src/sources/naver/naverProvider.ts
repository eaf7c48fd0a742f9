import type { IsoDate } from '@yukgak/domain/dates';
import type { InvestorFlow } from '@yukgak/domain/documents/market';
import { uniq, uniqBy } from 'es-toolkit';
import type { HttpClient } from '../http/httpClient';
import { formatCompactDate, sortByDate } from '../http/wireValues';
import type { PortalProvider } from '../providers';
import { parseMarketFlows, parseStockFlows } from './parseFlows';
import { parseIndustryGroups, parseIndustryMembers } from './parseIndustries';
import { parseNews } from './parseNews';
import { parsePerShareFigures } from './parsePerShareFigures';
import { parseTargetPrice } from './parseTargetPrice';

const MAX_PAGE_SIZE = 100;
const NEWS_PAGE_SIZE = 20;

export function createNaverProvider(
  clients: Record<'naverMobile' | 'naverStock', HttpClient>,
): PortalProvider {
  const { naverMobile, naverStock } = clients;

  async function fetchIndustryMembers(groupNumber: number): Promise<string[]> {
    const codes: string[] = [];
    // A page past the end can be HTTP 404, so `totalCount` ends the loop.
    for (let pageNumber = 1, pageCount = 1; pageNumber <= pageCount; pageNumber += 1) {
      const page = await naverMobile.fetchResult({
        endpoint: `stocks/industry/${groupNumber}`,
        path: `/api/stocks/industry/${groupNumber}`,
        searchParams: { page: pageNumber, pageSize: MAX_PAGE_SIZE },
        parseBody: parseIndustryMembers,
      });
      codes.push(...page.codes);
      pageCount = Math.ceil(page.totalCount / MAX_PAGE_SIZE);
    }
    return uniq(codes).sort();
  }

  async function fetchMarketFlows(endDate: IsoDate, dayCount: number): Promise<InvestorFlow[]> {
    const pageSize = Math.min(dayCount, MAX_PAGE_SIZE);
    const flows: InvestorFlow[] = [];
    for (let pageIndex = 0; pageIndex * pageSize < dayCount; pageIndex += 1) {
      const page = await naverStock.fetchResult({
        endpoint: 'market/trend/daily',
        path: '/api/domestic/market/trend/daily',
        searchParams: {
          tradeType: 'KRX',
          marketType: 'KOSPI',
          bizdate: formatCompactDate(endDate),
          startIdx: pageIndex,
          pageSize,
        },
        parseBody: parseMarketFlows,
      });
      flows.push(...page.filter((flow) => flow.date <= endDate));
      if (page.length < pageSize) break;
    }
    return sortByDate(uniqBy(flows, (flow) => flow.date)).slice(-dayCount);
  }

  return {
    fetchIndustryGroups: () =>
      naverMobile.fetchResult({
        endpoint: 'stocks/industry',
        path: '/api/stocks/industry',
        searchParams: { page: 1, pageSize: MAX_PAGE_SIZE },
        parseBody: parseIndustryGroups,
      }),
    fetchIndustryMembers,
    fetchTargetPrice: (code) =>
      naverMobile.fetchResult({
        endpoint: `stock/${code}/integration`,
        path: `/api/stock/${encodeURIComponent(code)}/integration`,
        parseBody: parseTargetPrice,
        noData: { status: 409, bodyIncludes: 'StockConflict', result: null },
      }),
    fetchPerShareFigures: (code, date) =>
      naverMobile.fetchResult({
        endpoint: `stock/${code}/finance/quarter`,
        path: `/api/stock/${encodeURIComponent(code)}/finance/quarter`,
        parseBody: (body) => parsePerShareFigures(body, date),
      }),
    fetchMarketFlows,
    fetchStockFlows: (code, dayCount) =>
      naverStock.fetchResult({
        endpoint: `investor-trend/v2/domestic/${code}`,
        path: `/api/stockSecurity/investor-trend/v2/domestic/${encodeURIComponent(code)}`,
        searchParams: { exchangeType: 'krx', size: dayCount },
        parseBody: (body) => parseStockFlows(body, code),
      }),
    fetchNews: (stock) =>
      naverMobile.fetchResult({
        endpoint: `news/stock/${stock.code}`,
        path: `/api/news/stock/${encodeURIComponent(stock.code)}`,
        searchParams: { pageSize: NEWS_PAGE_SIZE, page: 1 },
        parseBody: (body) => parseNews(body, stock),
      }),
  };
}
