import type { IsoDate } from '@yukgak/domain/dates';
import { median } from 'd3-array';
import { partition } from 'es-toolkit';
import type { MarketHistory } from './marketHistory';

const MINIMUM_SHARE_OF_USUAL_COUNT = 0.9;
const NEIGHBOR_DATE_COUNT = 5;

interface PriceDates {
  completeDates: IsoDate[];
  /** Far fewer securities have a close than on the dates around. Scoring would call them halted. */
  incompleteDates: IsoDate[];
}

/** The dates on which any security has a close, oldest first. */
export function listPriceDates({ securities }: MarketHistory): PriceDates {
  const countsByDate = new Map<IsoDate, number>();
  for (const { prices } of securities) {
    for (const { date } of prices) countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  }
  const dates = [...countsByDate.keys()].sort();
  const getCount = (date: IsoDate): number => countsByDate.get(date) ?? 0;
  const [completeDates, incompleteDates] = partition(dates, (date) => {
    const index = dates.indexOf(date);
    const neighbors = dates.slice(
      Math.max(0, index - NEIGHBOR_DATE_COUNT),
      index + NEIGHBOR_DATE_COUNT + 1,
    );
    return getCount(date) >= MINIMUM_SHARE_OF_USUAL_COUNT * (median(neighbors, getCount) ?? 0);
  });
  return { completeDates, incompleteDates };
}
