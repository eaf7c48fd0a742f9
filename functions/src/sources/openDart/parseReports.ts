import { groupBy, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { buildDartViewerUrl } from '../../filings/dartViewerUrl';
import { validateValue } from '../http/parseJson';
import { createRowsSchema, dateSchema, nullableNumberSchema } from '../http/wireValues';
import type {
  BalanceAmounts,
  FinancialReport,
  FiscalQuarter,
  IncomeAmounts,
  ReportAmounts,
} from './financialReport';
import { parseEnvelope } from './parseEnvelope';
import { receiptNoSchema } from './parseFilings';

// Each account by its names in the summary, then by its ids in the full statements, best first.
const INCOME_ACCOUNTS: Record<keyof IncomeAmounts, string[]> = {
  revenue: ['매출액', 'ifrs-full_Revenue'],
  operatingProfit: [
    '영업이익',
    '영업이익(손실)',
    'dart_OperatingIncomeLoss',
    'ifrs-full_ProfitLossFromOperatingActivities',
  ],
  netIncome: ['당기순이익(손실)', '당기순이익', 'ifrs-full_ProfitLoss'],
};
const BALANCE_ACCOUNTS: Record<keyof BalanceAmounts, string[]> = {
  totalAssets: ['자산총계', 'ifrs-full_Assets'],
  totalLiabilities: ['부채총계', 'ifrs-full_Liabilities'],
  totalEquity: ['자본총계', 'ifrs-full_Equity'],
  currentAssets: ['유동자산', 'ifrs-full_CurrentAssets'],
  currentLiabilities: ['유동부채', 'ifrs-full_CurrentLiabilities'],
};

const amountRowSchema = z.object({
  rcept_no: receiptNoSchema,
  sj_div: z.string(),
  thstrm_amount: nullableNumberSchema,
  thstrm_add_amount: nullableNumberSchema.optional(),
});
type AmountRow = z.output<typeof amountRowSchema> & { account: string };

/** `2025.06.30 현재` on a balance sheet, `2025.01.01 ~ 2025.06.30` on an income statement. */
const spanSchema = z
  .string()
  .transform((text) => text.split('~').map((date) => date.trim()))
  .pipe(z.tuple([dateSchema], dateSchema));

const summaryRowSchema = amountRowSchema
  .extend({
    corp_code: z.string(),
    stock_code: z.string(),
    fs_div: z.enum(['CFS', 'OFS']),
    account_nm: z.string(),
    thstrm_dt: spanSchema,
    currency: z.string(),
  })
  .transform((row) => ({ ...row, account: row.account_nm }));
type SummaryRow = z.output<typeof summaryRowSchema>;

const fullRowSchema = amountRowSchema
  .extend({ account_id: z.string() })
  .transform((row) => ({ ...row, account: row.account_id }));

/** The first match only: the summary lists net income twice. */
function findRow(rows: AmountRow[], sections: string[], accounts: string[]): AmountRow | undefined {
  return accounts.flatMap((account) =>
    rows.filter((row) => row.account === account && sections.includes(row.sj_div)),
  )[0];
}

function extractAmounts(rows: AmountRow[], fiscalQuarter: FiscalQuarter): ReportAmounts {
  const incomeRows = mapValues(INCOME_ACCOUNTS, (accounts) =>
    findRow(rows, ['IS', 'CIS'], accounts),
  );
  const current = mapValues(incomeRows, (row) => row?.thstrm_amount ?? null);
  const balance = mapValues(
    BALANCE_ACCOUNTS,
    (accounts) => findRow(rows, ['BS'], accounts)?.thstrm_amount ?? null,
  );
  // `thstrm_amount` covers twelve months in an annual report and three in the others.
  if (fiscalQuarter === 4) {
    return { quarter: mapValues(current, () => null), yearToDate: current, balance };
  }
  const yearToDate = mapValues(
    incomeRows,
    (row, account) => row?.thstrm_add_amount ?? (fiscalQuarter === 1 ? current[account] : null),
  );
  return { quarter: current, yearToDate, balance };
}

function buildReport(companyRows: SummaryRow[], fiscalQuarter: FiscalQuarter): FinancialReport[] {
  const { CFS, OFS } = groupBy(companyRows, (row) => row.fs_div);
  const rows: SummaryRow[] = CFS ?? OFS;
  const [firstRow] = rows;
  if (firstRow === undefined) return [];
  const [startDate, endDate] = rows.find((row) => row.sj_div === 'IS')?.thstrm_dt ?? [];
  return [
    {
      code: firstRow.stock_code,
      corpCode: firstRow.corp_code,
      fiscalQuarter,
      fiscalYearStart: startDate ?? null,
      periodEnd: endDate ?? firstRow.thstrm_dt[0],
      filedDate: validateValue(dateSchema, firstRow.rcept_no.slice(0, 8)),
      receiptNo: firstRow.rcept_no,
      url: buildDartViewerUrl(firstRow.rcept_no),
      basis: firstRow.fs_div === 'CFS' ? 'consolidated' : 'separate',
      currency: firstRow.currency,
      ...extractAmounts(rows, fiscalQuarter),
    },
  ];
}

/** `fnlttMultiAcnt`: the summary accounts of several companies. */
export function parseReports(body: Uint8Array, fiscalQuarter: FiscalQuarter): FinancialReport[] {
  const rows =
    parseEnvelope(z.object({ list: createRowsSchema(summaryRowSchema) }), body)?.list ?? [];
  return Object.values(groupBy(rows, (row) => row.corp_code)).flatMap((companyRows) =>
    buildReport(companyRows, fiscalQuarter),
  );
}

function fillAmounts<TAccount extends string>(
  amounts: Record<TAccount, number | null>,
  fallbacks: Record<TAccount, number | null>,
): Record<TAccount, number | null> {
  return mapValues(amounts, (amount, account) => amount ?? fallbacks[account]);
}

/** `fnlttSinglAcntAll`: `report` with its null amounts filled, if `body` is of the same version. */
export function parseMissingAmounts(body: Uint8Array, report: FinancialReport): FinancialReport {
  const rows = parseEnvelope(z.object({ list: createRowsSchema(fullRowSchema) }), body)?.list ?? [];
  const versionRows = rows.filter((row) => row.rcept_no === report.receiptNo);
  const amounts = extractAmounts(versionRows, report.fiscalQuarter);
  return {
    ...report,
    quarter: fillAmounts(report.quarter, amounts.quarter),
    yearToDate: fillAmounts(report.yearToDate, amounts.yearToDate),
    balance: fillAmounts(report.balance, amounts.balance),
  };
}
