import { MARKET_FLOW_CODE, type InvestorFlow } from '@yukgak/domain/documents/market';
import type { SecurityHistory } from '@yukgak/functions/sources/marketHistory';
import { escapeUTF8 } from 'entities';
import { compact, groupBy, keyBy, sortBy, uniqBy } from 'es-toolkit';
import { Hono } from 'hono';
import { getIndustryCodes } from './industryCodes';
import {
  findKoreanStock,
  findLatest,
  getKoreanSessionDate,
  isListed,
  listPublishedNews,
  type ServedMarket,
} from './servedMarket';
import {
  formatDate,
  formatMonth,
  formatNumber,
  formatSeoulTime,
  parseDate,
  slicePage,
} from './wireFormats';

const TABLE_QUARTER_COUNT = 5;
const EMPTY_INVESTOR_CODES = ['9001', '2000', '3000', '3100', '4000', '5000', '6000', '7000'];

function createFinanceTable(stock: SecurityHistory, date: string): object {
  const published = sortBy(stock.perShareFigures, ['periodEnd', 'publishedDate']).filter(
    (figures) => figures.publishedDate <= date,
  );
  const columns = Object.entries(
    keyBy(published, (figures) => formatMonth(figures.periodEnd)),
  ).slice(-TABLE_QUARTER_COUNT);
  const createRow = (title: string, field: 'eps' | 'bps'): object => ({
    title,
    columns: Object.fromEntries(
      columns.map(([key, figures]) => [key, { value: formatNumber(figures[field]), cx: null }]),
    ),
  });
  return {
    trTitleList: columns.map(([key]) => ({ key, isConsensus: 'N' })),
    rowList: [createRow('EPS', 'eps'), createRow('BPS', 'bps')],
  };
}

/** The Korean paths of m.stock.naver.com. */
export function createNaverMobileRoutes(market: ServedMarket): Hono {
  const { securities } = market.histories.KR;
  const routes = new Hono();

  routes.get('/api/stocks/industry', (context) => {
    const codes = compact(securities.map(({ security }) => getIndustryCodes(security)));
    const groups = uniqBy(codes, ({ groupNumber }) => groupNumber).map((group) => ({
      no: group.groupNumber,
      name: group.groupName,
    }));
    return context.json({ groups: [...groups, { no: 25, name: '기타' }] });
  });

  routes.get('/api/stocks/industry/:groupNumber', (context) => {
    const groupNumber = Number(context.req.param('groupNumber'));
    const date = getKoreanSessionDate(market);
    const members = securities
      .filter((stock) => getIndustryCodes(stock.security)?.groupNumber === groupNumber)
      .filter((stock) => isListed(stock, date))
      .map(({ security }) => ({ itemCode: security.code, stockEndType: 'stock' }));
    const { page, pageSize } = context.req.query();
    const stocks = slicePage(members, Number(page), Number(pageSize));
    if (stocks.length === 0 && page !== '1') return context.notFound();
    return context.json({ stocks, totalCount: members.length });
  });

  routes.get('/api/stock/:code/integration', (context) => {
    const stock = findKoreanStock(market, context.req.param('code'));
    if (stock === undefined) return context.json({ code: 'StockConflict' }, 409);
    const target = findLatest(stock.targetPrices, getKoreanSessionDate(market));
    return context.json({
      consensusInfo: target
        ? { createDate: target.date, priceTargetMean: formatNumber(target.value) }
        : null,
    });
  });

  routes.get('/api/stock/:code/finance/quarter', (context) => {
    const stock = findKoreanStock(market, context.req.param('code'));
    const financeInfo = stock ? createFinanceTable(stock, getKoreanSessionDate(market)) : null;
    return context.json({ financeInfo });
  });

  routes.get('/api/news/stock/:code', (context) => {
    const news = listPublishedNews(market, context.req.param('code'));
    const items = news.slice(0, Number(context.req.query('pageSize'))).map((item) => ({
      officeName: item.source,
      datetime: formatSeoulTime(item.publishedAt).slice(0, 12),
      title: `${escapeUTF8(item.headline.slice(0, 20))}...`,
      titleFull: escapeUTF8(item.headline),
      mobileNewsUrl: item.url,
    }));
    return context.json(items.map((item) => ({ total: 1, items: [item] })));
  });

  return routes;
}

/** The Korean paths of stock.naver.com. */
export function createNaverStockRoutes(market: ServedMarket): Hono {
  const flowsByCode = groupBy(market.feeds.flows, (flow) => flow.code);
  const marketFlowsByDate = keyBy(flowsByCode[MARKET_FLOW_CODE] ?? [], (flow) => flow.date);
  // The index needs a longer history than the feed has; there, the total counts as foreign.
  const marketFlows = (market.histories.KR.indicators?.netBuying ?? []).map(
    ({ date, value }) =>
      marketFlowsByDate[date] ?? {
        date,
        foreign: value,
        institution: 0,
        individual: -value,
        otherCorp: 0,
      },
  );
  const routes = new Hono();

  routes.get('/api/domestic/market/trend/daily', (context) => {
    const { bizdate, startIdx, pageSize } = context.req.query();
    const [endDate, sessionDate] = [parseDate(bizdate), getKoreanSessionDate(market)];
    const flows = marketFlows
      .filter(({ date }) => date <= endDate && date <= sessionDate)
      .reverse();
    const content = slicePage(flows, Number(startIdx) + 1, Number(pageSize)).map((flow) => ({
      bizdate: formatDate(flow.date),
      netAmounts: Object.entries({
        ...Object.fromEntries(EMPTY_INVESTOR_CODES.map((code) => [code, 0])),
        9000: flow.foreign,
        1000: flow.institution,
        8000: flow.individual,
        7100: flow.otherCorp,
      }).map(([investorGubun, amount]) => ({ investorGubun, diffValue: String(amount ?? '') })),
    }));
    return context.json({ content });
  });

  routes.get('/api/stockSecurity/investor-trend/v2/domestic/:code', (context) => {
    const code = context.req.param('code');
    const prices = findKoreanStock(market, code)?.prices ?? [];
    const sessionDate = getKoreanSessionDate(market);
    const flows: InvestorFlow[] = (flowsByCode[code] ?? []).filter(
      ({ date }) => date <= sessionDate,
    );
    const items = flows
      .reverse()
      .slice(0, Number(context.req.query('size')))
      .flatMap((flow) => {
        const close = findLatest(prices, flow.date)?.close;
        if (close === undefined) return [];
        const formatShares = (amount: number | null): string =>
          amount === null ? '' : String(Math.round(amount / close));
        const krx = {
          foreignNetVolume: formatShares(flow.foreign),
          organizationNetVolume: formatShares(flow.institution),
          individualNetVolume: formatShares(flow.individual),
          regularMarketClosingPrice: String(close),
        };
        return { localTradedAt: flow.date, krx, nxt: null };
      });
    return context.json({ items });
  });

  return routes;
}
