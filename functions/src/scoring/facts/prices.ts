import type { IsoDate } from '@yukgak/domain/dates';
import type { DailyPrice } from '../../sources/marketHistory';
import { findIndexOnOrBefore } from './datedSeries';

/** A stock's sessions up to a date: `prices[lastIndex]` is the newest one with a close. */
export interface PriceWindow {
  prices: DailyPrice[];
  lastIndex: number;
}

export function getPriceWindow(prices: DailyPrice[], date: IsoDate): PriceWindow {
  let lastIndex = findIndexOnOrBefore(prices, date);
  while (prices[lastIndex]?.close === 0) lastIndex--;
  return { prices, lastIndex };
}

export function getDailyReturn({ close, basePrice }: DailyPrice): number {
  return close / basePrice - 1;
}

/** The mean of up to `sessionCount` closes, on the split basis of the newest. */
export function computeMeanClose({ prices, lastIndex }: PriceWindow, sessionCount: number): number {
  let sum = 0;
  let closeCount = 0;
  let splitFactor = 1;
  let laterBasePrice = 0;
  for (let index = lastIndex; index > lastIndex - sessionCount; index--) {
    const price = prices[index];
    if (!price) break;
    if (!(price.close > 0)) continue;
    if (laterBasePrice > 0) splitFactor *= laterBasePrice / price.close;
    sum += price.close * splitFactor;
    closeCount++;
    laterBasePrice = price.basePrice;
  }
  return sum / closeCount;
}

/** The returns of the last `sessionCount` sessions, without halted days. */
export function listDailyReturns(
  { prices, lastIndex }: PriceWindow,
  sessionCount: number,
): number[] {
  const returns: number[] = [];
  for (let index = Math.max(0, lastIndex - sessionCount + 1); index <= lastIndex; index++) {
    const price = prices[index];
    if (price && price.volume > 0 && price.basePrice > 0) returns.push(getDailyReturn(price));
  }
  return returns;
}
