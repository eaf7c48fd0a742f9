import {
  allowEmpty,
  parseDate,
  parseNonNegativeNumber,
  parseNumber,
  parsePositiveNumber,
  parseQuarter,
  parseText,
  parseTicker,
} from './cellParsers';
import { defineCsvTable } from './parseCsvTable';
import { BALANCE_SHEET_COLUMNS, INCOME_COLUMNS } from './statements';

export const US_LISTING = defineCsvTable({
  name: 'us_listing',
  columns: {
    ticker: parseTicker,
    name: parseText,
    name_korean: allowEmpty(parseText),
    sector: allowEmpty(parseText),
    sub_industry: allowEmpty(parseText),
    cik: parsePositiveNumber,
  },
  keyColumns: ['ticker'],
});

export const US_PRICES = defineCsvTable({
  name: 'us_prices_daily',
  columns: {
    date: parseDate,
    ticker: parseTicker,
    close: parsePositiveNumber,
    volume: parseNonNegativeNumber,
  },
  keyColumns: ['date', 'ticker'],
});

export const US_EARNINGS = defineCsvTable({
  name: 'us_earnings_quarterly',
  columns: {
    ticker: parseTicker,
    period_end: parseDate,
    ...INCOME_COLUMNS,
    eps: allowEmpty(parseNumber),
  },
  keyColumns: ['ticker', 'period_end'],
});

export const US_FINANCIALS = defineCsvTable({
  name: 'us_financials_quarterly',
  columns: { ticker: parseTicker, quarter: parseQuarter, ...BALANCE_SHEET_COLUMNS },
  keyColumns: ['ticker', 'quarter'],
});

export const US_TARGET_PRICES = defineCsvTable({
  name: 'us_target_prices_weekly',
  columns: {
    snapshot_date: parseDate,
    ticker: parseTicker,
    target_price: allowEmpty(parsePositiveNumber),
  },
  keyColumns: ['snapshot_date', 'ticker'],
});
