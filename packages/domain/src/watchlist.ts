import { millisecondsInDay } from 'date-fns/constants';
import type { ScreenerRow } from './documents/screener';
import type { WatchItem } from './documents/users';
import type { TierLimits } from './limits';

type WatchDayCount = TierLimits['watchDayCount'];

export interface TrackedScore {
  total: number | null;
  /** Null unless the stock has a score at both ends of the period. */
  change: number | null;
}

/** `change` is the change since the stock was added. */
export interface WatchEntry extends WatchItem, TrackedScore {
  /** Undefined for a stock that is no longer listed. */
  stock: ScreenerRow | undefined;
}

interface ScoreSummary {
  averageTotal: number | null;
  averageChange: number | null;
}

export const WATCH_SORT_KEYS = ['addedAt', 'total', 'change'] as const;
export type WatchSortKey = (typeof WATCH_SORT_KEYS)[number];

/** An expired item is hidden but stays on the server, so subscribing restores it. */
export function isWatchItemVisible(
  { addedAt }: Pick<WatchItem, 'addedAt'>,
  watchDayCount: WatchDayCount,
  currentTime: number,
): boolean {
  return watchDayCount === null || currentTime - addedAt <= watchDayCount * millisecondsInDay;
}

/** Clamped, because `addedAt` is the server's time and the device's clock may be behind it. */
export function countDaysLeft(addedAt: number, watchDayCount: number, currentTime: number): number {
  const elapsedDayCount = Math.floor((currentTime - addedAt) / millisecondsInDay);
  return Math.min(watchDayCount, Math.max(0, watchDayCount - elapsedDayCount));
}

export function createWatchEntry(item: WatchItem, stock: ScreenerRow | undefined): WatchEntry {
  const total = stock?.total ?? null;
  const change = total === null || item.scoreAtAdd === null ? null : total - item.scoreAtAdd;
  return { ...item, stock, total, change };
}

/** Largest first; entries without a value come last. */
export function sortWatchEntries(entries: WatchEntry[], sortKey: WatchSortKey): WatchEntry[] {
  const getValue = (entry: WatchEntry): number => entry[sortKey] ?? Number.MIN_SAFE_INTEGER;
  return [...entries].sort(
    (first, second) => getValue(second) - getValue(first) || (first.code < second.code ? -1 : 1),
  );
}

function computeKnownMean(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length === 0
    ? null
    : knownValues.reduce((sum, value) => sum + value) / knownValues.length;
}

export function summarizeScores(scores: TrackedScore[]): ScoreSummary {
  return {
    averageTotal: computeKnownMean(scores.map(({ total }) => total)),
    averageChange: computeKnownMean(scores.map(({ change }) => change)),
  };
}
