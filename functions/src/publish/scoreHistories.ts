import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { HistoryPoint } from '@yukgak/domain/documents/stocks';
import { TIER_LIMITS, type Tier } from '@yukgak/domain/limits';
import { group } from 'd3-array';
import { round } from 'es-toolkit';
import { hasCurrentScore, type ScoredDay } from '../scoring/scoredDay';
import { combineSplits, listSplits, type Split } from '../scoring/splitBasis';
import type { MarketHistory } from '../sources/marketHistory';

/** One day's point of every scored stock, with the close as traded. */
export type DayPoints = [code: string, point: HistoryPoint][];

export interface StockSplit extends Split {
  code: string;
}

const ADJUSTED_CLOSE_DECIMALS = 4;

/** The first date of the tier's history window that ends on `endDate`. */
export function getHistoryStartDate(tier: Tier, endDate: IsoDate): IsoDate {
  return addDays(endDate, 1 - TIER_LIMITS[tier].historyDayCount);
}

export function createDayPoints(day: ScoredDay): DayPoints {
  return day.stocks.filter(hasCurrentScore).map(({ code, score }) => {
    const { date, total, parts, close, isBackfilled } = score;
    return [code, { date, total, parts, close, isBackfilled }];
  });
}

/** The changes of split basis within the longest history window that ends on `date`. */
export function listRecentSplits(history: MarketHistory, date: IsoDate): StockSplit[] {
  const startDate = getHistoryStartDate('pro', date);
  return history.securities.flatMap(({ security: { code }, prices }) =>
    listSplits(prices)
      .filter((split) => split.date > startDate && split.date <= date)
      .map((split) => ({ ...split, code })),
  );
}

/** Each stock's points in the order of `days`, with closes on the split basis of `date`. */
export function buildHistories(
  days: DayPoints[],
  splits: StockSplit[],
  date: IsoDate,
): Map<string, HistoryPoint[]> {
  const splitsByCode = group(splits, (split) => split.code);
  const histories = new Map<string, HistoryPoint[]>();
  for (const [code, point] of days.flat()) {
    const factor = combineSplits(splitsByCode.get(code) ?? [], point.date, date);
    const history = histories.get(code) ?? [];
    history.push({ ...point, close: round(point.close * factor, ADJUSTED_CLOSE_DECIMALS) });
    histories.set(code, history);
  }
  return histories;
}
