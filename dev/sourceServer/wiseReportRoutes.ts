import { addDays, type IsoDate } from '@yukgak/domain/dates';
import type { SecurityHistory } from '@yukgak/functions/sources/marketHistory';
import { round } from 'es-toolkit';
import { Hono } from 'hono';
import {
  findKoreanStock,
  findLatest,
  getKoreanSessionDate,
  type ServedMarket,
} from './servedMarket';
import { formatDate, formatMonth, formatNumber } from './wireFormats';

const LOOKBACK_DAY_COUNTS = { VAL1: 0, VAL2: 7, VAL3: 30, VAL4: 90, VAL5: 365 };
const HISTORY_ACCOUNTS = { 121500: 'operatingProfit', 122710: 'netIncome' } as const;
const ANNOUNCED_COLUMNS = ['FY0', 'FY_1', 'FY_2'];

/** The provider's unit is 100,000,000 KRW, with one decimal. */
function convertToEok(amount: number | null | undefined): number | null {
  return amount === null || amount === undefined ? null : round(amount / 1e8, 1);
}

function formatEok(amount: number | null | undefined): string {
  return formatNumber(convertToEok(amount), '');
}

function listPeriodRows(stock: SecurityHistory, date: IsoDate): object[] {
  const year = Number(date.slice(0, 4));
  const fiscalYears = findLatest(stock.estimates, date)?.fiscalYears ?? [];
  const estimateRows = fiscalYears.map((estimate) => ({
    YYMM: `${formatMonth(estimate.fiscalYearEnd, '.')}(E)`,
    OP: formatEok(estimate.operatingProfit),
    NP: formatEok(estimate.netIncome),
  }));
  return [
    { YYMM: `${year - 2}.12(A)`, OP: '100.0', NP: '80.0' },
    ...estimateRows,
    { YYMM: `${year + 3}.12(E)`, OP: '', NP: '' },
  ];
}

function listHistoryRows(stock: SecurityHistory, date: IsoDate, month = ''): object[] {
  return Object.entries(HISTORY_ACCOUNTS).map(([accountCode, field]) => {
    const values = Object.entries(LOOKBACK_DAY_COUNTS).map(([column, dayCount]) => {
      const estimate = findLatest(stock.estimates, addDays(date, -dayCount))?.fiscalYears.find(
        ({ fiscalYearEnd }) => formatMonth(fiscalYearEnd) === month,
      );
      return [column, convertToEok(estimate?.[field]) ?? 0];
    });
    return { ACC_CD: accountCode, DT: formatDate(date), ...Object.fromEntries(values) };
  });
}

/** A market history holds one measure per company, so every account gives the same table. */
function createSurpriseTable(stock: SecurityHistory | undefined, date: IsoDate): object {
  const announcements = (stock?.announcements ?? []).filter((entry) => entry.announcedDate <= date);
  const header: Record<string, string> = {};
  const actualRow: Record<string, string> = { QTR: '분기실적(A)' };
  const estimateRow: Record<string, string> = { QTR: '발표직전(E)' };
  ANNOUNCED_COLUMNS.forEach((column, index) => {
    const announcement = announcements.at(-1 - index);
    header[`CNS_${column}`] = formatMonth(announcement?.periodEnd ?? '', '/');
    actualRow[column] = formatEok(announcement?.actual);
    actualRow[`${column}_S`] = formatDate(announcement?.announcedDate ?? '', '/');
    estimateRow[column] = formatEok(announcement?.estimate);
  });
  return { tableData: [actualRow, estimateRow], tableHeaderData: [header] };
}

export function createWiseReportRoutes(market: ServedMarket): Hono {
  return new Hono().get('/v3/company/ajax/c1050001_data.aspx', (context) => {
    const { cmp_cd: code, flag, yymm } = context.req.query();
    const stock = findKoreanStock(market, code);
    const date = getKoreanSessionDate(market);
    if (flag === '5') return context.json({ tableData: createSurpriseTable(stock, date) });
    if (stock?.security.kind !== 'commonShare') return context.json({ JsonData: [] });
    const rows = flag === '2' ? listPeriodRows(stock, date) : listHistoryRows(stock, date, yymm);
    return context.json({ JsonData: rows });
  });
}
