import type { IsoDate } from '@yukgak/domain/dates';
import type { IndustryId, Market, Region } from '@yukgak/domain/markets';

// The input of scoring. Amounts are whole currency units, and null means unknown, never zero.
// Every fact carries the date on which it became public. Dated series are oldest first; the order
// of securities and of reports is free.

export interface Security {
  code: string;
  name: string;
  nameKo: string;
  market: Market;
  industryId: IndustryId | null;
  isFinancial: boolean;
  kind: 'commonShare' | 'preferredShare' | 'spac' | 'fund';
  /** For a preferred share, the code of its common share. */
  commonShareCode: string | null;
  exchangeFlag: 'administrativeIssue' | 'investmentCaution' | null;
  /** The first date on which the security is no longer listed. */
  delistedDate: IsoDate | null;
}

export interface DailyPrice {
  date: IsoDate;
  /** Not adjusted for splits. */
  close: number;
  /** The exchange's reference price. It differs from the previous close after a split. */
  basePrice: number;
  /** Zero on a halted day. */
  volume: number;
  tradingValue: number;
  marketCap: number | null;
}

/** One version of one quarter. An amendment is another entry with a later `filedDate`. */
export interface Report {
  periodEnd: IsoDate;
  filedDate: IsoDate;
  receiptNo: string | null;
  url: string | null;
  basis: 'consolidated' | 'separate' | null;
  currency: string;
}

/** Three-month amounts. */
export interface IncomeStatement extends Report {
  revenue: number | null;
  operatingProfit: number | null;
  /** Stands in for operating profit at US companies that report none. */
  preTaxIncome: number | null;
  netIncome: number | null;
}

export interface BalanceSheet extends Report {
  totalAssets: number | null;
  totalLiabilities: number | null;
  totalEquity: number | null;
  currentAssets: number | null;
  currentLiabilities: number | null;
}

/** The owners' share, in the trading currency. A later `publishedDate` replaces an earlier one. */
export interface PerShareFigures {
  periodEnd: IsoDate;
  publishedDate: IsoDate;
  /** The date whose share count the figures are stated on. */
  splitBasisDate: IsoDate;
  /** For the quarter. */
  eps: number | null;
  /** For the four quarters to `periodEnd`, where a source gives that instead of each quarter. */
  trailingEps: number | null;
  bps: number | null;
}

export interface FiscalYearEstimate {
  fiscalYearEnd: IsoDate;
  operatingProfit: number | null;
  netIncome: number | null;
}

/** The consensus on one date, in the trading currency. No fiscal years means no coverage. */
export interface EstimateSnapshot {
  date: IsoDate;
  fiscalYears: FiscalYearEstimate[];
}

export interface EarningsAnnouncement {
  periodEnd: IsoDate;
  announcedDate: IsoDate;
  /** The first announced profit and the last estimate of the same measure before it. */
  actual: number;
  estimate: number;
}

export interface DatedValue {
  date: IsoDate;
  value: number;
}

export interface SecurityHistory {
  security: Security;
  prices: DailyPrice[];
  incomeStatements: IncomeStatement[];
  balanceSheets: BalanceSheet[];
  perShareFigures: PerShareFigures[];
  estimates: EstimateSnapshot[];
  /** Mean target prices, each on the split basis of its own date. */
  targetPrices: DatedValue[];
  announcements: EarningsAnnouncement[];
}

export interface IndexQuote {
  date: IsoDate;
  close: number;
  tradingValue: number;
  marketCap: number;
}

/** The inputs of the market indexes. A series that a source lacks is empty. */
export interface MarketIndicators {
  kospi: IndexQuote[];
  /** Foreign plus institutional net buying on KOSPI, in KRW. */
  netBuying: DatedValue[];
  /** Three-year BBB- corporate yield minus the treasury yield, in percentage points. */
  creditSpread: DatedValue[];
  krwPerUsd: DatedValue[];
  newsSentiment: DatedValue[];
}

export interface PopularityRanking {
  date: IsoDate;
  /** Most popular first. */
  codes: string[];
}

export interface MarketHistory {
  region: Region;
  /** US: only companies that file 10-Q reports, one share class each. */
  securities: SecurityHistory[];
  /** Korea only. */
  indicators: MarketIndicators | null;
  /** US only. Without a ranking for a date, popularity is trading value. */
  popularity: PopularityRanking[];
}
