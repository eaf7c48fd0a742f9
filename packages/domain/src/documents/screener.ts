import type { IsoDate } from '../dates';
import type { Region } from '../markets';
import { createParts, PART_IDS, type Parts } from '../parts';
import type { RevisionDirection } from './scores';
import type { Stock, UnscoredReason } from './stocks';

/** `total` and `parts` are null for a stock without a score on the screener's date. */
export interface ScreenerRow extends Stock {
  total: number | null;
  parts: Parts | null;
  rank: number | null;
  /** As in `DailyScore`. A list shows it for a stock without a rank. */
  topPercent: number | null;
  delta: number | null;
  isInPool: boolean;
  unscoredReason: UnscoredReason | null;
  marketCap: number | null;
  /** Ratios: 0.1 is 10%. */
  revenueGrowth: number | null;
  debtRatio: number | null;
  /** Korea: the profit estimate's direction over four weeks. US: the target price's. */
  revisionDirection: RevisionDirection | null;
}

/** `screeners/{region}`. The rows are one JSON string of tuples, 40% of their size as maps. */
export interface Screener {
  region: Region;
  date: IsoDate;
  rows: string;
}

type ScreenerTuple = [
  code: string,
  name: string,
  nameKo: string,
  market: ScreenerRow['market'],
  industryId: ScreenerRow['industryId'],
  usGroup: ScreenerRow['usGroup'],
  total: number | null,
  parts: number[] | null,
  rank: number | null,
  delta: number | null,
  isInPool: number,
  unscoredReason: UnscoredReason | null,
  marketCap: number | null,
  revenueGrowth: number | null,
  debtRatio: number | null,
  revisionDirection: RevisionDirection | null,
  topPercent: number | null,
];

function encodeRow(row: ScreenerRow): ScreenerTuple {
  const { parts } = row;
  return [
    row.code,
    row.name,
    row.nameKo,
    row.market,
    row.industryId,
    row.usGroup,
    row.total,
    parts && PART_IDS.map((partId) => parts[partId]),
    row.rank,
    row.delta,
    Number(row.isInPool),
    row.unscoredReason,
    row.marketCap,
    row.revenueGrowth,
    row.debtRatio,
    row.revisionDirection,
    row.topPercent,
  ];
}

function decodeRow(tuple: ScreenerTuple): ScreenerRow {
  const partValues = tuple[7];
  return {
    code: tuple[0],
    name: tuple[1],
    nameKo: tuple[2],
    market: tuple[3],
    industryId: tuple[4],
    usGroup: tuple[5],
    total: tuple[6],
    parts: partValues && createParts((partId) => Number(partValues[PART_IDS.indexOf(partId)])),
    rank: tuple[8],
    delta: tuple[9],
    isInPool: tuple[10] === 1,
    unscoredReason: tuple[11],
    marketCap: tuple[12],
    revenueGrowth: tuple[13],
    debtRatio: tuple[14],
    revisionDirection: tuple[15],
    topPercent: tuple[16],
  };
}

export function encodeScreenerRows(rows: ScreenerRow[]): string {
  return JSON.stringify(rows.map(encodeRow));
}

export function decodeScreenerRows(encodedRows: string): ScreenerRow[] {
  const tuples: ScreenerTuple[] = JSON.parse(encodedRows);
  return tuples.map(decodeRow);
}
