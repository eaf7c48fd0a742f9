import type { DatedValue } from '@yukgak/functions/sources/marketHistory';
import { Hono } from 'hono';
import { getKoreanSessionDate, SERVER_CREDENTIALS, type ServedMarket } from './servedMarket';
import { formatDate, parseDate } from './wireFormats';

const TREASURY_YIELD = 2.875;
const PATH = '/api/StatisticSearch/:key/json/kr/:firstRow/:lastRow/:table/D/:start/:end/:item';

export function createEcosRoutes(market: ServedMarket): Hono {
  const {
    creditSpread = [],
    krwPerUsd = [],
    newsSentiment = [],
  } = market.histories.KR.indicators ?? {};
  const seriesByCode: Record<string, DatedValue[]> = {
    '817Y002/010200000': creditSpread.map(({ date }) => ({ date, value: TREASURY_YIELD })),
    '817Y002/010320000': creditSpread.map(({ date, value }) => ({
      date,
      value: TREASURY_YIELD + value,
    })),
    '731Y001/0000001': krwPerUsd,
    '523Y001/A001': newsSentiment,
  };

  return new Hono().get(PATH, (context) => {
    const { key, firstRow, lastRow, table, start, end, item } = context.req.param();
    if (key !== SERVER_CREDENTIALS.ecosKey) {
      return context.json({ RESULT: { CODE: 'INFO-100', MESSAGE: '인증키가 유효하지 않습니다.' } });
    }
    const sessionDate = getKoreanSessionDate(market);
    const values = (seriesByCode[`${table}/${item}`] ?? []).filter(
      ({ date }) => date >= parseDate(start) && date <= parseDate(end) && date <= sessionDate,
    );
    if (values.length === 0) {
      return context.json({ RESULT: { CODE: 'INFO-200', MESSAGE: '해당하는 데이터가 없습니다.' } });
    }
    const row = values.slice(Number(firstRow) - 1, Number(lastRow)).map(({ date, value }) => ({
      STAT_CODE: table,
      ITEM_CODE1: item,
      TIME: formatDate(date),
      DATA_VALUE: value.toFixed(3),
    }));
    return context.json({ StatisticSearch: { list_total_count: values.length, row } });
  });
}
