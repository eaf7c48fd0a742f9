import type { SecurityHistory } from '@yukgak/functions/sources/marketHistory';
import { escapeUTF8 } from 'entities';
import { keyBy, sortBy } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { Hono } from 'hono';
import { listFiscalReports, type FiscalReport } from './fiscalReports';
import { inferFiscalYearEndMonth, listAccountRows } from './openDartRows';
import { getLastKoreanFilingDate, SERVER_CREDENTIALS, type ServedMarket } from './servedMarket';
import { formatDate, formatNumber, parseDate, slicePage } from './wireFormats';

const SUCCESS = { status: '000', message: '정상' };
const NO_DATA = { status: '013', message: '조회된 데이타가 없습니다.' };
const UNREGISTERED_KEY = { status: '010', message: '등록되지 않은 인증키입니다.' };
const FISCAL_QUARTERS: Record<string, number> = { 11013: 1, 11012: 2, 11014: 3, 11011: 4 };

/** One company in 200 has no revenue row in its summary, as happens at the source. */
const MISSING_REVENUE = { interval: 200, offset: 7 };
/** Beside consolidated statements, the summary has separate ones with other amounts. */
const SEPARATE_AMOUNT_RATIO = 0.5;

interface Corporation {
  corpCode: string;
  stock: SecurityHistory;
  hasSummaryRevenue: boolean;
}

function createListBody(list: object[]): object {
  return list.length === 0 ? NO_DATA : { ...SUCCESS, list };
}

function createCorpCodeArchive(corporations: Corporation[]): Uint8Array<ArrayBuffer> {
  const entries = [
    { corpCode: '00000001', nameKo: '비상장기업', code: ' ' },
    ...corporations.map(({ corpCode, stock }) => ({ corpCode, ...stock.security })),
  ].map(
    ({ corpCode, nameKo, code }) =>
      `<list><corp_code>${corpCode}</corp_code><corp_name>${escapeUTF8(nameKo)}</corp_name>` +
      `<stock_code>${code}</stock_code><modify_date>20260102</modify_date></list>`,
  );
  const xml = `<?xml version="1.0" encoding="UTF-8"?>\n<result>${entries.join('\n')}</result>`;
  return new Uint8Array(zipSync({ 'CORPCODE.xml': strToU8(xml) }));
}

function listSummaryRows(corporation: Corporation, report: FiscalReport): object[] {
  const { receiptNo, basis, currency, periodEnd } = report.statement;
  const ratios = basis === 'separate' ? { OFS: 1 } : { OFS: SEPARATE_AMOUNT_RATIO, CFS: 1 };
  const endDate = formatDate(periodEnd, '.');
  const spans = {
    BS: `${endDate} 현재`,
    IS: `${formatDate(report.fiscalYearStart, '.')} ~ ${endDate}`,
  };
  const rows = listAccountRows(report).filter(
    (row) => corporation.hasSummaryRevenue || row.name !== '매출액',
  );
  return Object.entries(ratios).flatMap(([division, ratio]) =>
    rows.map((row) => ({
      rcept_no: receiptNo,
      corp_code: corporation.corpCode,
      stock_code: corporation.stock.security.code,
      fs_div: division,
      sj_div: row.section,
      account_nm: row.name,
      thstrm_dt: spans[row.section],
      thstrm_amount: formatNumber(row.amount * ratio),
      thstrm_add_amount: row.yearToDate === null ? undefined : formatNumber(row.yearToDate * ratio),
      currency,
    })),
  );
}

export function createOpenDartRoutes(market: ServedMarket): Hono {
  const corporations = market.histories.KR.securities
    .map((stock, index) => ({
      corpCode: String(100_000 + index).padStart(8, '0'),
      stock,
      hasSummaryRevenue: index % MISSING_REVENUE.interval !== MISSING_REVENUE.offset,
    }))
    .filter(({ stock }) => stock.security.kind !== 'preferredShare');
  const corporationsByCorpCode = keyBy(corporations, ({ corpCode }) => corpCode);
  const corporationsByCode = keyBy(corporations, ({ stock }) => stock.security.code);
  const filings = sortBy(market.feeds.filings, ['date', 'receiptNo']).reverse();

  /** Only the latest amendment is served. */
  function findReport(
    { stock }: Corporation,
    query: Record<string, string>,
  ): FiscalReport | undefined {
    const lastFilingDate = getLastKoreanFilingDate(market);
    return listFiscalReports(stock, inferFiscalYearEndMonth(stock)).findLast(
      ({ statement, fiscalQuarter }) =>
        statement.filedDate <= lastFilingDate &&
        statement.periodEnd.slice(0, 4) === query.bsns_year &&
        fiscalQuarter === FISCAL_QUARTERS[query.reprt_code ?? ''],
    );
  }

  const routes = new Hono();

  routes.use(async (context, next) => {
    if (context.req.query('crtfc_key') === SERVER_CREDENTIALS.openDartKey) return next();
    if (context.req.path.endsWith('.json')) return context.json(UNREGISTERED_KEY);
    const { status, message } = UNREGISTERED_KEY;
    return context.text(`<result><status>${status}</status><message>${message}</message></result>`);
  });

  routes.get('/api/corpCode.xml', (context) => context.body(createCorpCodeArchive(corporations)));

  routes.get('/api/list.json', (context) => {
    const query = context.req.query();
    const [startDate, endDate] = [parseDate(query.bgn_de), parseDate(query.end_de)];
    const lastFilingDate = getLastKoreanFilingDate(market);
    const marketName = query.corp_cls === 'Y' ? 'KOSPI' : 'KOSDAQ';
    const matches = filings.filter(
      ({ code, date }) =>
        date >= startDate &&
        date <= endDate &&
        date <= lastFilingDate &&
        corporationsByCode[code]?.stock.security.market === marketName,
    );
    const pageSize = Number(query.page_count);
    const list = slicePage(matches, Number(query.page_no), pageSize).map((filing) => ({
      corp_code: corporationsByCode[filing.code]?.corpCode,
      stock_code: filing.code,
      corp_cls: query.corp_cls,
      report_nm: `${filing.title}              `,
      rcept_no: filing.receiptNo,
      rcept_dt: formatDate(filing.date),
    }));
    return context.json({
      ...createListBody(list),
      total_page: Math.ceil(matches.length / pageSize),
    });
  });

  routes.get('/api/fnlttMultiAcnt.json', (context) => {
    const query = context.req.query();
    const list = (query.corp_code ?? '').split(',').flatMap((corpCode) => {
      const corporation = corporationsByCorpCode[corpCode];
      const report = corporation && findReport(corporation, query);
      return report ? listSummaryRows(corporation, report) : [];
    });
    return context.json(createListBody(list));
  });

  routes.get('/api/fnlttSinglAcntAll.json', (context) => {
    const query = context.req.query();
    const corporation = corporationsByCorpCode[query.corp_code ?? ''];
    const report = corporation && findReport(corporation, query);
    if (!report || (report.statement.basis === 'separate') !== (query.fs_div === 'OFS')) {
      return context.json(NO_DATA);
    }
    const list = listAccountRows(report).map((row) => ({
      rcept_no: report.statement.receiptNo,
      sj_div: row.section === 'IS' ? 'CIS' : 'BS',
      account_id: row.id,
      thstrm_amount: String(row.amount),
      thstrm_add_amount: String(row.yearToDate ?? ''),
    }));
    return context.json(createListBody(list));
  });

  return routes;
}
