import type { IsoDate } from '../dates';
import type { Region } from '../markets';
import type { PartId, Parts } from '../parts';
import type { TagId } from '../tags';

/** `dailyScores/{code}_{date}` */
export interface DailyScore {
  code: string;
  region: Region;
  date: IsoDate;
  total: number;
  parts: Parts;
  /** Parts without any measured metric; each holds the neutral 50. */
  imputedParts: PartId[];
  summary: string;
  summaryKo: string;
  shortSummary: string;
  shortSummaryKo: string;
  tags: TagId[];
  /** Korea: 1–500 within the pool. US: 1–100 among the cards. Otherwise null. */
  rank: number | null;
  /** The percent of pool stocks at or above this total, 1–100: "top N%". */
  topPercent: number;
  /** The day's close, not adjusted for later splits. */
  close: number;
  methodVersion: number;
  isBackfilled: boolean;
}

/** The filed report that a figure came from. */
export interface ReportReference {
  receiptNo: string | null;
  url: string | null;
  periodEnd: IsoDate;
  filedDate: IsoDate;
  /** Null when the source does not say. */
  basis: 'consolidated' | 'separate' | null;
}

export type ChangeCause =
  | 'peerChange'
  | 'poolChange'
  | 'newReport'
  | 'earningsAnnouncement'
  | 'estimateChange'
  | 'priceChange'
  | 'windowShift';

export interface PartContribution {
  part: PartId;
  /** Part weight × change of the part, in hundredths of a point. */
  hundredths: number;
  cause: ChangeCause;
  /** Set when `cause` is `newReport`. */
  report: ReportReference | null;
}

export interface ScoreChange {
  previousDate: IsoDate;
  delta: number;
  /** Changed parts, largest magnitude first. With `roundingHundredths` they sum to 100 × `delta`. */
  contributions: PartContribution[];
  roundingHundredths: number;
}

/** `scoreDeltas/{code}_{date}`, written only for a non-zero delta. */
export interface ScoreDelta extends ScoreChange {
  code: string;
  name: string;
  nameKo: string;
  region: Region;
  date: IsoDate;
  total: number;
  /** 1–20 for the day's sharp movers. */
  moverRank: number | null;
}

export type RevisionDirection = 'up' | 'down' | 'flat';

/** `revisions/{code}_{weekOf}`: the week's latest comparison. Estimates are in KRW. */
export interface Revision {
  code: string;
  name: string;
  nameKo: string;
  weekOf: IsoDate;
  date: IsoDate;
  fiscalYearEnd: IsoDate;
  estNow: number;
  est4wAgo: number;
  /** Percent: 23.3 means +23.3%. */
  pctChange: number;
  direction: RevisionDirection;
  /** 1–20 within the list of its direction. */
  listRank: number | null;
}

export type RevisionCounts = Record<RevisionDirection, number>;
