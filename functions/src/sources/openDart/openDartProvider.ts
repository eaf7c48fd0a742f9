import type { DateRange } from '@yukgak/domain/dates';
import { chunk, uniqBy } from 'es-toolkit';
import type { HttpClient } from '../http/httpClient';
import { formatCompactDate, sortByDate } from '../http/wireValues';
import type { FilingsProvider, KoreanFiling, KoreanMarket } from '../providers';
import { SourceError } from '../sourceError';
import type { FinancialReport, FiscalQuarter, ReportPeriod } from './financialReport';
import { parseCorpCodes } from './parseCorpCodes';
import { parseFilingsPage } from './parseFilings';
import { parseMissingAmounts, parseReports } from './parseReports';

const FILINGS_PAGE_SIZE = 100;
export const REPORT_BATCH_SIZE = 50;
const CORP_CLASSES: Record<KoreanMarket, string> = { KOSPI: 'Y', KOSDAQ: 'K' };
export const REPORT_CODES: Record<FiscalQuarter, string> = {
  1: '11013',
  2: '11012',
  3: '11014',
  4: '11011',
};

export function createOpenDartProvider(client: HttpClient, key: string): FilingsProvider {
  function fetchEndpoint<TResult>(
    endpoint: string,
    searchParams: Record<string, string | number>,
    parseBody: (body: Uint8Array) => TResult,
  ): Promise<TResult> {
    return client.fetchResult({
      endpoint,
      path: `/api/${endpoint}`,
      searchParams: { crtfc_key: key, ...searchParams },
      parseBody,
    });
  }

  async function fetchFilings(market: KoreanMarket, range: DateRange): Promise<KoreanFiling[]> {
    const filings: KoreanFiling[] = [];
    for (let pageNumber = 1, pageCount = 1; pageNumber <= pageCount; pageNumber += 1) {
      const searchParams = {
        bgn_de: formatCompactDate(range.startDate),
        end_de: formatCompactDate(range.endDate),
        corp_cls: CORP_CLASSES[market],
        page_no: pageNumber,
        page_count: FILINGS_PAGE_SIZE,
      };
      const page = await fetchEndpoint('list.json', searchParams, parseFilingsPage);
      filings.push(...page.filings);
      pageCount = page.pageCount;
    }
    // A filing that arrives between two requests pushes a row onto the next page.
    return sortByDate(uniqBy(filings, (filing) => filing.receiptNo));
  }

  async function fetchBatches(
    corpCodes: string[],
    period: ReportPeriod,
    batchSize: number,
  ): Promise<FinancialReport[]> {
    const reports: FinancialReport[] = [];
    for (const batch of chunk(corpCodes, batchSize))
      reports.push(...(await fetchBatch(batch, period)));
    return reports;
  }

  async function fetchBatch(corpCodes: string[], period: ReportPeriod): Promise<FinancialReport[]> {
    const searchParams = {
      corp_code: corpCodes.join(','),
      bsns_year: period.year,
      reprt_code: REPORT_CODES[period.fiscalQuarter],
    };
    try {
      return await fetchEndpoint('fnlttMultiAcnt.json', searchParams, (body) =>
        parseReports(body, period.fiscalQuarter),
      );
    } catch (error) {
      // A redirect means that the batch is too large, or, for a single company, a block.
      const isRedirect = error instanceof SourceError && error.reason === 'redirected';
      if (!isRedirect) throw error;
      if (corpCodes.length === 1)
        throw new SourceError('accessDenied', error.detail, error.endpoint);
      return fetchBatches(corpCodes, period, Math.ceil(corpCodes.length / 2));
    }
  }

  function fetchMissingAmounts(report: FinancialReport): Promise<FinancialReport> {
    const searchParams = {
      corp_code: report.corpCode,
      bsns_year: report.periodEnd.slice(0, 4),
      reprt_code: REPORT_CODES[report.fiscalQuarter],
      fs_div: report.basis === 'consolidated' ? 'CFS' : 'OFS',
    };
    return fetchEndpoint('fnlttSinglAcntAll.json', searchParams, (body) =>
      parseMissingAmounts(body, report),
    );
  }

  return {
    fetchCorpCodes: () => fetchEndpoint('corpCode.xml', {}, parseCorpCodes),
    fetchFilings,
    fetchReports: (corpCodes, period) => fetchBatches(corpCodes, period, REPORT_BATCH_SIZE),
    fetchMissingAmounts,
  };
}
