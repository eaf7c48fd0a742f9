import { group, max } from 'd3-array';
import { buildKoreanSecurities } from '../listing/koreanSecurities';
import type { DailyPrice, MarketHistory, MarketIndicators, Security } from '../marketHistory';
import { createTargetPrices, sortByDate } from './datedSeries';
import { createKoreanFundamentals } from './koreanFundamentals';
import {
  KOREAN_AMOUNT_UNIT,
  KOREAN_CONSENSUS,
  KOREAN_EARNINGS,
  KOREAN_FINANCIALS,
  KOREAN_INDEX,
  KOREAN_LISTING,
  KOREAN_MARKET_FLOWS,
  KOREAN_PRICES,
  KOREAN_REPORT_DATES,
  KOREAN_TARGET_PRICES,
} from './koreanTables';
import type { CsvRow } from './parseCsvTable';
import { readCsvTable } from './readCsvTable';

function groupByCode<TRow extends { code: string }>(rows: TRow[]): Map<string, TRow[]> {
  return group(rows, (row) => row.code);
}

function readSecurities(directory: string): Security[] {
  return buildKoreanSecurities(
    readCsvTable(directory, KOREAN_LISTING).map((row) => ({
      code: row.code,
      nameKo: row.name,
      registeredEnglishName: row.name_english,
      market: row.market === 'KOSPI' ? 'KOSPI' : 'KOSDAQ',
      section: row.section,
      industryGroup: row.industry_portal,
    })),
  );
}

/** A day without a close is left out. */
function createPrices(rows: CsvRow<typeof KOREAN_PRICES>[]): DailyPrice[] {
  return sortByDate(rows).flatMap((row) =>
    row.close === null
      ? []
      : {
          date: row.date,
          close: row.close,
          basePrice: row.base_price,
          volume: row.volume,
          tradingValue: row.trading_value,
          marketCap: row.listed_shares && row.listed_shares * row.close,
        },
  );
}

function readIndicators(directory: string): MarketIndicators {
  const selectKospiRows = <TRow extends { market: string; date: string }>(rows: TRow[]): TRow[] =>
    sortByDate(rows.filter((row) => row.market === 'KOSPI'));
  return {
    kospi: selectKospiRows(readCsvTable(directory, KOREAN_INDEX)).map((row) => ({
      date: row.date,
      close: row.close,
      tradingValue: row.trading_value,
      marketCap: row.market_cap,
    })),
    netBuying: selectKospiRows(readCsvTable(directory, KOREAN_MARKET_FLOWS)).flatMap(
      ({ date, foreign_net: foreign, institution_net: institution }) =>
        foreign === null || institution === null
          ? []
          : { date, value: (foreign + institution) * KOREAN_AMOUNT_UNIT },
    ),
    creditSpread: [],
    krwPerUsd: [],
    newsSentiment: [],
  };
}

/** Rows of a code that the listing lacks are validated and then ignored. */
export function readKoreanMarket(directory: string): MarketHistory {
  const securities = readSecurities(directory);
  const priceRows = readCsvTable(directory, KOREAN_PRICES);
  const prices = groupByCode(priceRows);
  const earnings = groupByCode(readCsvTable(directory, KOREAN_EARNINGS));
  const financials = groupByCode(readCsvTable(directory, KOREAN_FINANCIALS));
  const reportDates = groupByCode(readCsvTable(directory, KOREAN_REPORT_DATES));
  const consensus = groupByCode(readCsvTable(directory, KOREAN_CONSENSUS));
  const targetPrices = groupByCode(readCsvTable(directory, KOREAN_TARGET_PRICES));
  const splitBasisDate = max(priceRows, (row) => row.date) ?? '';

  return {
    region: 'KR',
    securities: securities.map((security) => {
      const { code, isFinancial } = security;
      const rows = {
        earnings: earnings.get(code) ?? [],
        financials: financials.get(code) ?? [],
        reportDates: reportDates.get(code) ?? [],
        consensus: consensus.get(code) ?? [],
      };
      return {
        security,
        prices: createPrices(prices.get(code) ?? []),
        targetPrices: createTargetPrices(targetPrices.get(code) ?? []),
        ...createKoreanFundamentals(rows, { isFinancial, splitBasisDate }),
      };
    }),
    indicators: readIndicators(directory),
    popularity: [],
  };
}
