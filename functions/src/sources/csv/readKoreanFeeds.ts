import type { NewsItem } from '@yukgak/domain/documents/feeds';
import { MARKET_FLOW_CODE, type InvestorFlow } from '@yukgak/domain/documents/market';
import { index } from 'd3-array';
import { buildDartViewerUrl } from '../../filings/dartViewerUrl';
import type { MarketHistory } from '../marketHistory';
import type { SourceFiling } from '../marketSource';
import {
  KOREAN_AMOUNT_UNIT,
  KOREAN_FILINGS,
  KOREAN_MARKET_FLOWS,
  KOREAN_NEWS,
  KOREAN_STOCK_FLOWS,
} from './koreanTables';
import { readCsvTable } from './readCsvTable';
import { scaleAmount } from './statements';

/** A row without a code is from an unlisted filer. */
export function readKoreanFilings(directory: string): SourceFiling[] {
  return readCsvTable(directory, KOREAN_FILINGS).flatMap(
    ({ receipt_no: receiptNo, code, report_name: title, date }) =>
      code === null
        ? []
        : {
            receiptNo,
            code,
            title,
            date,
            url: buildDartViewerUrl(receiptNo),
            secForm: null,
          },
  );
}

export function readKoreanNews(directory: string): NewsItem[] {
  return readCsvTable(directory, KOREAN_NEWS).map((row) => ({
    code: row.code,
    headline: row.headline,
    source: row.source,
    publishedAt: row.published_at,
    url: row.url,
  }));
}

export function readMarketFlows(directory: string): InvestorFlow[] {
  return readCsvTable(directory, KOREAN_MARKET_FLOWS)
    .filter((row) => row.market === 'KOSPI')
    .map((row) => ({
      code: MARKET_FLOW_CODE,
      date: row.date,
      foreign: scaleAmount(row.foreign_net, KOREAN_AMOUNT_UNIT),
      institution: scaleAmount(row.institution_net, KOREAN_AMOUNT_UNIT),
      individual: scaleAmount(row.individual_net, KOREAN_AMOUNT_UNIT),
      otherCorp: scaleAmount(row.other_corporation_net, KOREAN_AMOUNT_UNIT),
      isEstimated: false,
    }));
}

/** The file counts shares, which are valued at the day's close; a day without one is left out. */
export function readStockFlows(directory: string, market: MarketHistory): InvestorFlow[] {
  const pricesByCode = new Map(
    market.securities.map(({ security, prices }) => [
      security.code,
      index(prices, (price) => price.date),
    ]),
  );
  return readCsvTable(directory, KOREAN_STOCK_FLOWS).flatMap((row) => {
    const { code, date } = row;
    const close = pricesByCode.get(code)?.get(date)?.close;
    if (close === undefined) return [];
    const foreign = scaleAmount(row.foreign_net_shares, close);
    const institution = scaleAmount(row.institution_net_shares, close);
    const individual = scaleAmount(row.individual_net_shares, close);
    const hasResidual = foreign !== null && institution !== null && individual !== null;
    const otherCorp = hasResidual ? 0 - foreign - institution - individual : null;
    return { code, date, foreign, institution, individual, otherCorp, isEstimated: true };
  });
}
