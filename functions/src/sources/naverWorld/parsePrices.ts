import type { DateRange } from '@yukgak/domain/dates';
import { round } from 'es-toolkit';
import { z } from 'zod';
import { parseJson, validateValue } from '../http/parseJson';
import { dateSchema, nullableNumberSchema, numberSchema, sortByDate } from '../http/wireValues';
import type { DailyPrice } from '../marketHistory';
import type { StockPrice, UsStock } from '../providers';

const PRICE_DECIMAL_COUNT = 4;

const quotesSchema = z.object({
  datas: z.array(z.looseObject({ reutersCode: z.string(), marketStatus: z.string() })),
});

const closedQuoteSchema = z.object({
  // New York time, so its first ten characters are the session's date.
  localTradedAt: dateSchema,
  closePriceRaw: nullableNumberSchema,
  compareToPreviousClosePriceRaw: nullableNumberSchema,
  accumulatedTradingVolumeRaw: nullableNumberSchema,
  accumulatedTradingValueRaw: nullableNumberSchema,
  marketValueFullRaw: nullableNumberSchema,
});

const chartSchema = z.array(
  z.object({
    localDate: dateSchema,
    closePrice: nullableNumberSchema,
    accumulatedTradingVolume: numberSchema,
  }),
);

export function parseClosingPrices(body: Uint8Array, stocks: UsStock[]): StockPrice[] {
  return parseJson(quotesSchema, body).datas.flatMap((row) => {
    const stock = stocks.find((candidate) => candidate.portalCode === row.reutersCode);
    // Before the open, the row has the new day's date beside the previous day's price.
    if (stock === undefined || row.marketStatus !== 'CLOSE') return [];
    const quote = validateValue(closedQuoteSchema, row);
    const { closePriceRaw: close, compareToPreviousClosePriceRaw: change } = quote;
    const { accumulatedTradingVolumeRaw: volume, accumulatedTradingValueRaw: tradingValue } = quote;
    if (!close || change === null || volume === null || tradingValue === null) return [];
    return {
      code: stock.code,
      date: quote.localTradedAt,
      close,
      basePrice: round(close - change, PRICE_DECIMAL_COUNT),
      volume,
      tradingValue,
      marketCap: quote.marketValueFullRaw,
    };
  });
}

export function parsePriceHistory(body: Uint8Array, range: DateRange): DailyPrice[] {
  const sessions = parseJson(chartSchema, body).flatMap((row) =>
    row.closePrice
      ? { date: row.localDate, close: row.closePrice, volume: row.accumulatedTradingVolume }
      : [],
  );
  return sortByDate(sessions)
    .map((session, index, sortedSessions) => ({
      ...session,
      basePrice: sortedSessions[index - 1]?.close ?? session.close,
      tradingValue: Math.round(session.close * session.volume),
      marketCap: null,
    }))
    .filter(({ date }) => date >= range.startDate && date <= range.endDate);
}
