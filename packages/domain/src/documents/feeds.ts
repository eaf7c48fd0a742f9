import type { IsoDate } from '../dates';
import type { Region } from '../markets';

export const FILING_TYPES = {
  earnings: 1,
  periodicReport: 2,
  contract: 3,
  financing: 4,
  shareholderReturn: 5,
  ownership: 6,
  investment: 7,
  risk: 8,
  other: 9,
} as const;
export type FilingType = (typeof FILING_TYPES)[keyof typeof FILING_TYPES];

/** `filings/{receiptNo}` */
export interface Filing {
  receiptNo: string;
  code: string;
  region: Region;
  corpName: string;
  corpNameKo: string;
  title: string;
  type: FilingType;
  date: IsoDate;
  url: string;
  isInPool: boolean;
  isAmendment: boolean;
}

/** `news/{code}_{hash of url}` */
export interface NewsItem {
  code: string;
  headline: string;
  source: string;
  /** ISO 8601 in UTC, as `Date.toISOString` writes it. */
  publishedAt: string;
  url: string;
}
