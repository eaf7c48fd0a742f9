import type { IsoDate } from '@yukgak/domain/dates';
import type { DailyPrice } from '../sources/marketHistory';

/** A split, reverse split or rights issue: prices before `date` are multiplied by `factor`. */
export interface Split {
  date: IsoDate;
  factor: number;
}

export function listSplits(prices: DailyPrice[]): Split[] {
  const splits: Split[] = [];
  let previousClose = 0;
  for (const { date, close, basePrice } of prices) {
    if (basePrice !== previousClose && basePrice > 0 && previousClose > 0) {
      splits.push({ date, factor: basePrice / previousClose });
    }
    if (close > 0) previousClose = close;
  }
  return splits;
}

export function combineSplits(splits: Split[], fromDate: IsoDate, toDate: IsoDate): number {
  if (fromDate > toDate) return 1 / combineSplits(splits, toDate, fromDate);
  return splits.reduce(
    (product, { date, factor }) => (date > fromDate && date <= toDate ? product * factor : product),
    1,
  );
}

/**
 * The factor that converts a per-share value from the split basis of `fromDate` to that of
 * `toDate`, in either direction: 0.5 across a two-for-one split. `prices` is oldest first.
 */
export function getSplitFactor(prices: DailyPrice[], fromDate: IsoDate, toDate: IsoDate): number {
  return combineSplits(listSplits(prices), fromDate, toDate);
}
