import type { IsoDate } from '../dates';
import { createParts, PART_IDS } from '../parts';
import type { HistoryPoint } from './stocks';

/**
 * `stockHistories/{code}`: the PRO window, oldest first. The points are one JSON string of tuples,
 * because as maps they would be the slowest write of a publish.
 */
export interface StockHistory {
  code: string;
  date: IsoDate;
  history: string;
}

type HistoryTuple = [
  date: IsoDate,
  total: number,
  parts: number[],
  close: number,
  isBackfilled: boolean,
];

export function encodeHistory(points: HistoryPoint[]): string {
  const tuples = points.map(({ date, total, parts, close, isBackfilled }): HistoryTuple => [
    date,
    total,
    PART_IDS.map((partId) => parts[partId]),
    close,
    isBackfilled,
  ]);
  return JSON.stringify(tuples);
}

export function decodeHistory(encodedHistory: string): HistoryPoint[] {
  const tuples: HistoryTuple[] = JSON.parse(encodedHistory);
  return tuples.map(([date, total, partValues, close, isBackfilled]) => ({
    date,
    total,
    parts: createParts((partId) => Number(partValues[PART_IDS.indexOf(partId)])),
    close,
    isBackfilled,
  }));
}
