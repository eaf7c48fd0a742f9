import {
  allowEmpty,
  createChoiceParser,
  parseDate,
  parseEstimatePeriod,
  parseKoreanCode,
  parseKoreanPrice,
  parseKoreanTime,
  parseMonth,
  parseNonNegativeNumber,
  parseNumber,
  parsePositiveNumber,
  parseQuarter,
  parseReceiptNumber,
  parseText,
} from './cellParsers';
import { defineCsvTable } from './parseCsvTable';
import { BALANCE_SHEET_COLUMNS, INCOME_COLUMNS } from './statements';

/** Korean statements, estimates and market flows are in 억원. */
export const KOREAN_AMOUNT_UNIT = 1e8;

const parseIndexMarket = createChoiceParser(['KOSPI', 'KOSDAQ']);

export const KOREAN_LISTING = defineCsvTable({
  name: 'kr_listing',
  columns: {
    code: parseKoreanCode,
    name: parseText,
    name_english: allowEmpty(parseText),
    market: createChoiceParser(['KOSPI', 'KOSDAQ', 'KOSDAQ GLOBAL']),
    section: allowEmpty(parseText),
    industry_portal: allowEmpty(parseText),
  },
  keyColumns: ['code'],
});

export const KOREAN_PRICES = defineCsvTable({
  name: 'kr_prices_daily',
  columns: {
    date: parseDate,
    code: parseKoreanCode,
    close: allowEmpty(parseKoreanPrice),
    base_price: parseKoreanPrice,
    volume: parseNonNegativeNumber,
    trading_value: parseNonNegativeNumber,
    listed_shares: allowEmpty(parsePositiveNumber),
  },
  keyColumns: ['date', 'code'],
});

export const KOREAN_EARNINGS = defineCsvTable({
  name: 'kr_earnings_quarterly',
  columns: {
    code: parseKoreanCode,
    period_end: parseMonth,
    ...INCOME_COLUMNS,
    eps: allowEmpty(parseNumber),
    bps: allowEmpty(parseNumber),
  },
  keyColumns: ['code', 'period_end'],
});

export const KOREAN_FINANCIALS = defineCsvTable({
  name: 'kr_financials_quarterly',
  columns: {
    code: parseKoreanCode,
    basis: createChoiceParser(['consolidated', 'separate']),
    quarter: parseQuarter,
    revenue: allowEmpty(parseNumber),
    ...BALANCE_SHEET_COLUMNS,
  },
  keyColumns: ['code', 'basis', 'quarter'],
});

export const KOREAN_REPORT_DATES = defineCsvTable({
  name: 'kr_report_dates',
  isOptional: true,
  columns: {
    code: parseKoreanCode,
    period_end: parseMonth,
    announced_date: parseDate,
    filed_date: parseDate,
    receipt_no: allowEmpty(parseReceiptNumber),
  },
  keyColumns: ['code', 'period_end'],
});

export const KOREAN_CONSENSUS = defineCsvTable({
  name: 'kr_consensus_weekly',
  columns: {
    snapshot_date: parseDate,
    code: parseKoreanCode,
    period: parseEstimatePeriod,
    operating_profit: allowEmpty(parseNumber),
    net_income: allowEmpty(parseNumber),
  },
  keyColumns: ['snapshot_date', 'code', 'period'],
});

export const KOREAN_TARGET_PRICES = defineCsvTable({
  name: 'kr_target_prices_weekly',
  columns: {
    snapshot_date: parseDate,
    code: parseKoreanCode,
    target_price: allowEmpty(parsePositiveNumber),
  },
  keyColumns: ['snapshot_date', 'code'],
});

export const KOREAN_INDEX = defineCsvTable({
  name: 'kr_index_daily',
  isOptional: true,
  columns: {
    date: parseDate,
    market: parseIndexMarket,
    close: parsePositiveNumber,
    trading_value: parseNonNegativeNumber,
    market_cap: parsePositiveNumber,
  },
  keyColumns: ['date', 'market'],
});

export const KOREAN_MARKET_FLOWS = defineCsvTable({
  name: 'kr_investor_flows_market_daily',
  isOptional: true,
  columns: {
    date: parseDate,
    market: parseIndexMarket,
    foreign_net: allowEmpty(parseNumber),
    institution_net: allowEmpty(parseNumber),
    individual_net: allowEmpty(parseNumber),
    other_corporation_net: allowEmpty(parseNumber),
  },
  keyColumns: ['date', 'market'],
});

export const KOREAN_STOCK_FLOWS = defineCsvTable({
  name: 'kr_investor_flows_stock_daily',
  isOptional: true,
  columns: {
    date: parseDate,
    code: parseKoreanCode,
    foreign_net_shares: allowEmpty(parseNumber),
    institution_net_shares: allowEmpty(parseNumber),
    individual_net_shares: allowEmpty(parseNumber),
  },
  keyColumns: ['date', 'code'],
});

export const KOREAN_FILINGS = defineCsvTable({
  name: 'kr_filings',
  isOptional: true,
  columns: {
    date: parseDate,
    receipt_no: parseReceiptNumber,
    code: allowEmpty(parseKoreanCode),
    report_name: parseText,
  },
  keyColumns: ['receipt_no'],
});

export const KOREAN_NEWS = defineCsvTable({
  name: 'kr_news',
  isOptional: true,
  columns: {
    published_at: parseKoreanTime,
    code: parseKoreanCode,
    source: parseText,
    headline: parseText,
    url: String,
  },
  keyColumns: [],
});
