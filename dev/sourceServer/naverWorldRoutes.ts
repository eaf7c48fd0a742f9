import { getNextTradingDay } from '@yukgak/domain/calendar';
import { getKoreanTime } from '@yukgak/domain/dates';
import { getSplitFactor } from '@yukgak/functions/scoring/splitBasis';
import type { SourceHost } from '@yukgak/functions/sources/sourceSettings';
import { escapeUTF8 } from 'entities';
import { keyBy, orderBy, round } from 'es-toolkit';
import { Hono } from 'hono';
import {
  findLatest,
  getUsSessionDate,
  isListed,
  listPublishedNews,
  type ServedMarket,
} from './servedMarket';
import { listUsTickers, type UsTicker } from './usTickers';
import {
  formatDate,
  formatMonth,
  formatNumber,
  formatSeoulTime,
  parseDate,
  slicePage,
} from './wireFormats';

/** In Seoul, when quotes start to carry the next session's date. */
const PRE_OPEN_HOUR = 17;
const UNKNOWN_CODE_BODY = { message: 'Not Exist Master' };

function describeTicker({ code, portalCode, kind, stock }: UsTicker): object {
  return {
    symbolCode: code.replace('.', ' '),
    reutersCode: portalCode,
    stockName: stock.security.nameKo,
    stockNameEng: `${stock.security.name} Inc`,
    stockEndType: kind === 'etf' ? 'etf' : 'stock',
  };
}

function createQuote(market: ServedMarket, ticker: UsTicker): object[] {
  const sessionDate = getUsSessionDate(market);
  const price = findLatest(ticker.stock.prices, sessionDate);
  if (price === undefined) return [];
  const nextDate = getNextTradingDay('US', sessionDate);
  const isClosed = market.getCurrentTime() < getKoreanTime(nextDate, PRE_OPEN_HOUR);
  const quote = {
    ...describeTicker(ticker),
    marketStatus: isClosed ? 'CLOSE' : 'PREOPEN',
    localTradedAt: isClosed ? `${price.date}T16:00:00-04:00` : `${nextDate}T04:00:00-04:00`,
    closePriceRaw: String(price.close),
    compareToPreviousClosePriceRaw: String(isClosed ? round(price.close - price.basePrice, 4) : 0),
    accumulatedTradingVolumeRaw: String(isClosed ? price.volume : 0),
    accumulatedTradingValueRaw: String(isClosed ? price.tradingValue : 0),
    marketValueFullRaw: String(price.marketCap ?? ''),
  };
  return [quote];
}

function createWorldRoutes(market: ServedMarket, tickers: UsTicker[]): Hono {
  const tickersByPortalCode = keyBy(tickers, (ticker) => ticker.portalCode);
  const routes = new Hono();

  function addTickerRoute(
    path: string,
    createBody: (ticker: UsTicker, date: string, query: Record<string, string>) => object,
  ): void {
    routes.get(path, (context) => {
      const ticker = tickersByPortalCode[context.req.param('portalCode') ?? ''];
      if (ticker === undefined) return context.json(UNKNOWN_CODE_BODY, 409);
      return context.json(createBody(ticker, getUsSessionDate(market), context.req.query()));
    });
  }

  routes.get('/stock/exchange/:exchange/marketValue', (context) => {
    const date = getUsSessionDate(market);
    const rows = tickers
      .filter(
        ({ exchange, stock }) =>
          exchange === context.req.param('exchange') && isListed(stock, date),
      )
      .map((ticker) => {
        const marketCap = findLatest(ticker.stock.prices, date)?.marketCap ?? 0;
        return {
          ticker,
          marketCap: ticker.kind === 'primaryClass' ? marketCap : Math.round(marketCap / 2),
        };
      });
    const { page, pageSize } = context.req.query();
    const stocks = slicePage(
      orderBy(rows, ['marketCap'], ['desc']),
      Number(page),
      Number(pageSize),
    ).map(({ ticker, marketCap }) => ({
      ...describeTicker(ticker),
      marketValueRaw: String(marketCap),
    }));
    return context.json({ stocks, totalCount: rows.length });
  });

  addTickerRoute('/stock/:portalCode/integration', ({ stock }, date) => {
    const target = findLatest(stock.targetPrices, date);
    return {
      consensusInfo: target
        ? { createDate: target.date, priceTargetMean: formatNumber(target.value) }
        : null,
    };
  });

  addTickerRoute('/stock/:portalCode/basic', ({ stock }, date) => {
    const figures = stock.perShareFigures.findLast(({ publishedDate }) => publishedDate <= date);
    const keyDesc = figures && `${formatMonth(figures.periodEnd, '.')}.`;
    return {
      stockItemTotalInfos: [
        { code: 'marketValue', value: '1조 2,345억 USD' },
        { code: 'eps', keyDesc, value: formatNumber(figures?.trailingEps, 'N/A') },
        { code: 'bps', keyDesc, value: formatNumber(figures?.bps, 'N/A') },
      ],
    };
  });

  addTickerRoute('/chart/foreign/item/:portalCode/day', ({ stock }, sessionDate, query) => {
    const [startDate, endDate] = [parseDate(query.startDateTime), parseDate(query.endDateTime)];
    return stock.prices
      .filter(({ date }) => date >= startDate && date <= endDate && date <= sessionDate)
      .map(({ date, close, volume }) => ({
        localDate: formatDate(date),
        closePrice: round(close * getSplitFactor(stock.prices, date, sessionDate), 4),
        accumulatedTradingVolume: volume,
      }));
  });

  addTickerRoute('/news/worldStock/:portalCode', ({ code }, _date, query) =>
    listPublishedNews(market, code)
      .slice(0, Number(query.pageSize))
      .map((item) => ({
        oid: 'sample',
        aid: `${code}-${formatSeoulTime(item.publishedAt)}`,
        tit: escapeUTF8(item.headline),
        ohnm: item.source,
        dt: formatSeoulTime(item.publishedAt),
      })),
  );

  return routes;
}

type NaverHost = Extract<SourceHost, `naver${string}`>;

/** The US paths of each of the portal's hosts. */
export function createNaverWorldRoutes(market: ServedMarket): Record<NaverHost, Hono> {
  const tickers = listUsTickers(market);
  return {
    naverWorld: createWorldRoutes(market, tickers),
    naverPolling: new Hono().get('/api/realtime/worldstock/stock/:portalCodes', (context) => {
      const portalCodes = context.req.param('portalCodes').split(',');
      const requested = tickers.filter((ticker) => portalCodes.includes(ticker.portalCode));
      return context.json({ datas: requested.flatMap((ticker) => createQuote(market, ticker)) });
    }),
    naverMobile: new Hono().get('/front-api/search/autoComplete', (context) => {
      const items = tickers
        .filter(({ code }) => code.startsWith(context.req.query('query') ?? ''))
        .map(({ code, portalCode }) => ({ code, reutersCode: portalCode, nationCode: 'USA' }));
      return context.json({ isSuccess: true, result: { items } });
    }),
    naverStock: new Hono().get('/api/stockSecurity/aggregate/foreignPopularStock', (context) => {
      const codes =
        findLatest(market.histories.US.popularity, getUsSessionDate(market))?.codes ?? [];
      const ranking = [
        ...tickers.filter(({ kind }) => kind === 'etf' || kind === 'adr'),
        ...codes.flatMap((code) => tickers.filter((ticker) => ticker.code === code)),
      ];
      const items = ranking
        .slice(0, Number(context.req.query('size')))
        .map((ticker) => ({ itemCode: ticker.portalCode, price: describeTicker(ticker) }));
      return context.json({ items });
    }),
  };
}
