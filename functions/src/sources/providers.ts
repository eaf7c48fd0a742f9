import type { DateRange, IsoDate } from '@yukgak/domain/dates';
import type { NewsItem } from '@yukgak/domain/documents/feeds';
import type { InvestorFlow } from '@yukgak/domain/documents/market';
import type { Market } from '@yukgak/domain/markets';
import type { IndustryClassification } from './listing/industryGroups';
import type {
  DailyPrice,
  DatedValue,
  EarningsAnnouncement,
  EstimateSnapshot,
  FiscalYearEstimate,
  IndexQuote,
  PerShareFigures,
  Security,
  SecurityHistory,
} from './marketHistory';
import type { SourceFiling } from './marketSource';
import type { FinancialReport, ReportPeriod } from './openDart/financialReport';

// One interface per live source. A method sends one request unless its comment says otherwise.
// Null or an empty list means that the source answered and has no data; a failed request rejects
// with a `SourceError`. Calls wait in a rate-limited queue per host, so any number may be pending.
// Dated series are oldest first.

export type KoreanMarket = Exclude<Market, 'US'>;
export type Statements = Pick<SecurityHistory, 'incomeStatements' | 'balanceSheets'>;

export interface ExchangeListing extends Omit<
  Security,
  'industryId' | 'isFinancial' | 'delistedDate'
> {
  isForeignIssuer: boolean;
}

export interface StockPrice extends DailyPrice {
  code: string;
}

/** KRX Open API. Null is a closed day or a day not yet released: the two look the same. */
export interface ExchangeProvider {
  fetchListings(market: KoreanMarket, date: IsoDate): Promise<ExchangeListing[] | null>;
  fetchPrices(market: KoreanMarket, date: IsoDate): Promise<StockPrice[] | null>;
  fetchKospiQuote(date: IsoDate): Promise<IndexQuote | null>;
}

export interface KoreanFiling extends SourceFiling {
  corpCode: string;
  /** What to pass to `fetchReports` for a periodic report or its amendment; otherwise empty. */
  reportPeriods: ReportPeriod[];
}

/** OpenDART. */
export interface FilingsProvider {
  /** Corp codes by stock code, delisted companies included. */
  fetchCorpCodes(): Promise<Record<string, string>>;
  /** One request per 100 filings. `range` spans at most three months. */
  fetchFilings(market: KoreanMarket, range: DateRange): Promise<KoreanFiling[]>;
  /** One request per 50 companies: the newest version of each report that exists. */
  fetchReports(corpCodes: string[], period: ReportPeriod): Promise<FinancialReport[]>;
  /** Fills the null amounts from the full statements, for a company whose summary lacks revenue. */
  fetchMissingAmounts(report: FinancialReport): Promise<FinancialReport>;
}

export interface IndustryGroup {
  groupNumber: number;
  name: string;
  /** Null for a group that the industry table does not know. */
  classification: IndustryClassification | null;
}

/** Naver, Korean stocks. */
export interface PortalProvider {
  /** Without the group that holds ETFs and ETNs. */
  fetchIndustryGroups(): Promise<IndustryGroup[]>;
  /** Stock codes; one request per 100. */
  fetchIndustryMembers(groupNumber: number): Promise<string[]>;
  /** The current mean target price, with the date on which the portal computed it. */
  fetchTargetPrice(code: string): Promise<DatedValue | null>;
  /** The last five reported quarters. The table has no dates, so `date` is their published date and split basis. */
  fetchPerShareFigures(code: string, date: IsoDate): Promise<PerShareFigures[]>;
  /** KOSPI as a whole, the last `dayCount` trading days up to `endDate`; one request per 100. */
  fetchMarketFlows(endDate: IsoDate, dayCount: number): Promise<InvestorFlow[]>;
  /** The last `dayCount` (at most 200) trading days, estimated from share counts. */
  fetchStockFlows(code: string, dayCount: number): Promise<InvestorFlow[]>;
  /** The latest articles, those that name the company first. */
  fetchNews(stock: Pick<Security, 'code' | 'nameKo'>): Promise<NewsItem[]>;
}

export type ProfitMeasure = 'operatingProfit' | 'netIncome';

/** WiseReport. Its figures are those of the previous trading day. */
export interface ConsensusProvider {
  /** Every estimated fiscal year. Empty means no coverage; null, a code that the provider does not know. */
  fetchEstimates(code: string): Promise<FiscalYearEstimate[] | null>;
  /**
   * The provider's own values of one week, one month and three months ago, where it has any.
   * One request per fiscal year.
   */
  fetchEarlierEstimates(code: string, fiscalYearEnds: IsoDate[]): Promise<EstimateSnapshot[]>;
  /** Of the last three announced quarters, those that had an estimate. */
  fetchAnnouncements(code: string, measure: ProfitMeasure): Promise<EarningsAnnouncement[]>;
}

/** ECOS. One request per 1,000 rows of a series. */
export interface CentralBankProvider {
  /** Reads two series. */
  fetchCreditSpreads(range: DateRange): Promise<DatedValue[]>;
  fetchExchangeRates(range: DateRange): Promise<DatedValue[]>;
  /** Released weekly, 7 to 13 days late. */
  fetchNewsSentiment(range: DateRange): Promise<DatedValue[]>;
}

export const US_EXCHANGES = ['NASDAQ', 'NYSE'] as const;
export type UsExchange = (typeof US_EXCHANGES)[number];

export interface UsStock {
  /** The ticker, with a dot before a share class: `BRK.B`. */
  code: string;
  /** The portal's own code (`AAPL.O`, `BRKb`), which cannot be derived from the ticker. */
  portalCode: string;
}

export interface UsListing {
  code: string;
  /** Null when the list omits it; `fetchPortalCode` finds it. */
  portalCode: string | null;
  name: string | null;
  nameKo: string;
  marketCap: number;
}

/** Naver, US stocks. */
export interface UsPortalProvider {
  /** The `count` largest, ADRs and every share class included, ETFs not; one request per 100. */
  fetchLargestListings(exchange: UsExchange, count: number): Promise<UsListing[]>;
  fetchPortalCode(code: string): Promise<string | null>;
  /** The latest session of the stocks whose market is closed now; one request per 20. */
  fetchClosingPrices(stocks: UsStock[]): Promise<StockPrice[]>;
  /** On today's split basis and without market cap. End `range` on a session that has closed. */
  fetchPriceHistory(stock: UsStock, range: DateRange): Promise<DailyPrice[]>;
  fetchTargetPrice(stock: UsStock): Promise<DatedValue | null>;
  /** Trailing EPS and BPS, with `date` as their published date and split basis. */
  fetchPerShareFigures(stock: UsStock, date: IsoDate): Promise<PerShareFigures[]>;
  /** Up to 100 tickers, most popular first, without ETFs. */
  fetchPopularCodes(): Promise<string[]>;
  fetchNews(stock: UsStock): Promise<NewsItem[]>;
}

export interface SecCompany extends IndustryClassification {
  name: string;
  filesQuarterlyReports: boolean;
  /** Within the requested range. */
  filings: SourceFiling[];
  /** Of the newest 10-Q, 10-K or amendment of one. The statements change only when this does. */
  latestReportReceiptNo: string | null;
}

/** SEC EDGAR. Null is a CIK that the SEC does not know. */
export interface SecProvider {
  /** CIKs by ticker. The share classes of one company have the same CIK. */
  fetchCiks(): Promise<Record<string, number>>;
  fetchCompany(stock: { code: string; cik: number }, range: DateRange): Promise<SecCompany | null>;
  /** Every version of the quarters that end on or after `startDate`. The body is 1 to 9 MB. */
  fetchStatements(cik: number, startDate: IsoDate): Promise<Statements | null>;
}

export interface Providers {
  exchange: ExchangeProvider;
  filings: FilingsProvider;
  portal: PortalProvider;
  consensus: ConsensusProvider;
  centralBank: CentralBankProvider;
  usPortal: UsPortalProvider;
  sec: SecProvider;
}
