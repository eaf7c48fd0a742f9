import type { IsoDate } from '@yukgak/domain/dates';
import type { DailyPrice } from '../sources/marketHistory';

/** The factor that puts a price from before `price.date` on the split basis of `price.date`. */
export function getDailySplitFactor(previousPrice: DailyPrice, price: DailyPrice): number {
  const factor = price.basePrice / previousPrice.close;
  return factor > 0 && Number.isFinite(factor) ? factor : 1;
}

/**
 * The factor that converts a per-share value from the split basis of `fromDate` to that of
 * `toDate`, in either direction: 0.5 across a two-for-one split. `prices` is oldest first.
 */
export function getSplitFactor(prices: DailyPrice[], fromDate: IsoDate, toDate: IsoDate): number {
  if (fromDate > toDate) return 1 / getSplitFactor(prices, toDate, fromDate);
  let factor = 1;
  for (let index = prices.length - 1; index > 0; index--) {
    const price = prices[index];
    const previousPrice = prices[index - 1];
    if (!price || !previousPrice || price.date <= fromDate) break;
    if (price.basePrice !== previousPrice.close && price.date <= toDate) {
      factor *= getDailySplitFactor(previousPrice, price);
    }
  }
  return factor;
}
