import { listTradingDays } from '@yukgak/domain/calendar';
import { getWeekday } from '@yukgak/domain/dates';
import { range } from 'es-toolkit';

type Cell = string | number;

const PRICE_RANGE = { startDate: '2026-08-03', endDate: '2026-11-30' };
const QUARTER_MONTHS = '2024-12 2025-03 2025-06 2025-09 2025-12 2026-03 2026-06 2026-09'.split(' ');
const INDUSTRY_GROUPS = ['반도체와반도체장비', '화학', '식품'];

/** A repeatable value from 0 to 1 that differs by stock and by step. */
function getNoise(stockIndex: number, step: number): number {
  return Math.abs(Math.sin((stockIndex + 1) * 12.9898 + step * 78.233) * 43_758.5453) % 1;
}

function formatCsv(header: string, rows: Cell[][]): string {
  return `${[header, ...rows.map((cells) => cells.join(','))].join('\n')}\n`;
}

/** `000010`, `000020` and so on. */
export function getTestCode(stockIndex: number): string {
  return String(10 * (stockIndex + 1)).padStart(6, '0');
}

/** A fictional Korean market in which every stock is scored from September to 2026-11-30. */
export function createKoreanCsvFiles(stockCount: number): Record<string, string> {
  const dates = listTradingDays('KR', PRICE_RANGE);
  const fridays = dates.filter((date) => getWeekday(date) === 5);
  const createRows = (getRows: (code: string, index: number) => Cell[][]): Cell[][] =>
    range(stockCount).flatMap((index) => getRows(getTestCode(index), index));
  const getClose = (index: number, step: number): number =>
    Math.round(9_000 + 2_000 * getNoise(index, step));
  const getProfit = (index: number, step: number): number =>
    Math.round(80 + 40 * getNoise(index, step));

  return {
    'kr_listing.csv': formatCsv(
      'code,name,name_english,market,section,industry_portal',
      createRows((code, index) => [
        [
          code,
          `가상${index}`,
          `SAMPLE ${index} CORP.`,
          'KOSPI',
          '',
          INDUSTRY_GROUPS[index % 3] ?? '',
        ],
      ]),
    ),
    'kr_prices_daily.csv': formatCsv(
      'date,code,close,base_price,volume,trading_value,listed_shares',
      createRows((code, index) =>
        dates.map((date, step) => {
          const close = getClose(index, step);
          return [date, code, close, getClose(index, step - 1), 1_000, 1_000 * close, 50_000_000];
        }),
      ),
    ),
    'kr_earnings_quarterly.csv': formatCsv(
      'code,period_end,revenue,operating_profit,net_income,eps,bps',
      createRows((code, index) =>
        QUARTER_MONTHS.map((month, step) => {
          const profit = getProfit(index, step);
          return [code, month, 12 * profit, profit, profit - 20, 2 * profit, 8_000 + 100 * index];
        }),
      ),
    ),
    'kr_financials_quarterly.csv': formatCsv(
      'code,basis,quarter,revenue,total_assets,total_liabilities,total_equity,current_assets,current_liabilities',
      createRows((code, index) => [
        [
          code,
          'consolidated',
          '2026Q2',
          1_200,
          9_000,
          5_000 - index,
          4_000 + index,
          3_000.5,
          2_000,
        ],
      ]),
    ),
    'kr_consensus_weekly.csv': formatCsv(
      'snapshot_date,code,period,operating_profit,net_income',
      createRows((code, index) =>
        fridays.map((date, step) => [date, code, 'FY2026-12', 4 * getProfit(index, step), 300]),
      ),
    ),
    'kr_target_prices_weekly.csv': formatCsv(
      'snapshot_date,code,target_price',
      createRows((code, index) =>
        fridays.map((date, step) => [date, code, 3_000 + getClose(index, step)]),
      ),
    ),
  };
}
