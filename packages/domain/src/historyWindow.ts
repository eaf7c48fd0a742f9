import { listTradingDays } from './calendar';
import { addDays, countDaysBetween, type IsoDate } from './dates';
import type { HistoryPoint } from './documents/stocks';
import type { Region } from './markets';

export interface HistoryDay {
  date: IsoDate;
  /** Null for a trading day before the stock's history begins. */
  point: HistoryPoint | null;
}

/** Longer than any run of weekends and exchange holidays. */
const MAXIMUM_DOCUMENT_AGE_DAYS = 7;

/**
 * The window counts back from today, as the tier's limit does, but never reaches past what the
 * document stores. An outdated document keeps its whole window, so that its chart is not empty.
 */
export function getHistoryStartDate(
  documentDate: IsoDate,
  today: IsoDate,
  dayCount: number,
): IsoDate {
  const ageDays = countDaysBetween(documentDate, today);
  const isCurrent = ageDays > 0 && ageDays <= MAXIMUM_DOCUMENT_AGE_DAYS;
  return isCurrent ? addDays(today, -dayCount) : addDays(documentDate, 1 - dayCount);
}

/**
 * The chart's days from `startDate` on, oldest first; empty when none of them has a score. Trading
 * days before the first stored point are kept, so that a short history is not stretched to fill the
 * window.
 */
export function listHistoryDays(
  history: readonly HistoryPoint[],
  region: Region,
  startDate: IsoDate,
): HistoryDay[] {
  const points = history.filter((point) => point.date >= startDate);
  const firstDate = points[0]?.date;
  if (firstDate === undefined) return [];
  const earlierDates = listTradingDays(region, { startDate, endDate: addDays(firstDate, -1) });
  return [
    ...earlierDates.map((date) => ({ date, point: null })),
    ...points.map((point) => ({ date: point.date, point })),
  ];
}

const AXIS_STEP = 10;
/** Keeps a one-point move from filling the chart's height. */
const AXIS_MARGIN = 3;

/** Multiples of ten around `totals`, within 0–100. */
export function getScoreAxisRange(totals: readonly number[]): { minimum: number; maximum: number } {
  return {
    minimum: Math.max(0, Math.floor((Math.min(...totals) - AXIS_MARGIN) / AXIS_STEP) * AXIS_STEP),
    maximum: Math.min(100, Math.ceil((Math.max(...totals) + AXIS_MARGIN) / AXIS_STEP) * AXIS_STEP),
  };
}
