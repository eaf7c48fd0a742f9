import type { IsoDate } from '@yukgak/domain/dates';
import type { MarketHistory } from './marketHistory';

/** The dates on which any security has a close, oldest first. */
export function listPriceDates({ securities }: MarketHistory): IsoDate[] {
  const dates = new Set<IsoDate>();
  for (const { prices } of securities) for (const { date } of prices) dates.add(date);
  return [...dates].sort();
}
