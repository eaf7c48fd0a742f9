import { ascending } from 'd3-array';
import type { ScoredDay, ScoredStock } from '../scoring/scoredDay';

/**
 * Adds the stocks of `previousDay` that the source no longer lists, as delisted. Otherwise their
 * pages would go on showing an old score as the current one.
 */
export function keepUnlistedStocks(day: ScoredDay, previousDay: ScoredDay | null): ScoredDay {
  const listedCodes = new Set(day.stocks.map(({ code }) => code));
  const unlistedStocks = (previousDay?.stocks ?? [])
    .filter(({ code }) => !listedCodes.has(code))
    .map((stock): ScoredStock => ({
      ...stock,
      date: day.date,
      unscoredReason: 'delisted',
      isInPool: false,
      usGroup: null,
      priceChange: null,
      change: null,
      moverRank: null,
      revisionDirection: null,
    }));
  const stocks = [...day.stocks, ...unlistedStocks];
  return { ...day, stocks: stocks.sort((first, second) => ascending(first.code, second.code)) };
}
