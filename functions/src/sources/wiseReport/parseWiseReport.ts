import { addDays, type IsoDate } from '@yukgak/domain/dates';
import { z } from 'zod';
import { parseJson, validateValue } from '../http/parseJson';
import { dateSchema, monthEndSchema, nullableNumberSchema } from '../http/wireValues';
import type { EarningsAnnouncement, EstimateSnapshot, FiscalYearEstimate } from '../marketHistory';
import { SourceError } from '../sourceError';

const KRW_PER_EOK = 100_000_000;
const OPERATING_PROFIT_ACCOUNT = '121500';
const NET_INCOME_ACCOUNT = '122710';
const ACTUAL_ROW = '분기실적(A)';
const LAST_ESTIMATE_ROW = '발표직전(E)';
const EARLIER_ESTIMATE_ROW_PATTERN = /^\d개월전\(E\)$/;
const ANNOUNCED_COLUMNS = ['FY_2', 'FY_1', 'FY0'];

/** Three months, one month and one week before `DT`, with a month taken as 30 days. */
const LOOKBACK_COLUMNS = [
  { column: 'VAL4', dayCount: 90 },
  { column: 'VAL3', dayCount: 30 },
  { column: 'VAL2', dayCount: 7 },
] as const;

const amountSchema = nullableNumberSchema.transform((eok) =>
  eok === null ? null : Math.round(eok * KRW_PER_EOK),
);

/** The provider writes 0 for "no estimate", which would otherwise read as a revision of 100%. */
const estimateSchema = amountSchema.transform((amount) => amount || null);

const periodsSchema = z.object({
  JsonData: z.array(
    z.object({
      YYMM: z.string().regex(/\(\w\)$/, 'expected a period such as 2026.12(E)'),
      OP: estimateSchema,
      NP: estimateSchema,
    }),
  ),
});

const historySchema = z.object({
  JsonData: z.array(
    z.object({
      ACC_CD: z.string(),
      DT: dateSchema,
      VAL2: estimateSchema,
      VAL3: estimateSchema,
      VAL4: estimateSchema,
    }),
  ),
});

const surpriseSchema = z.object({
  tableData: z.object({
    tableData: z.array(z.looseObject({ QTR: z.string() })),
    tableHeaderData: z.array(z.looseObject({})),
  }),
});

const announcedDateSchema = z.union([z.literal(['', null]), dateSchema]);

function hasEstimate(estimate: FiscalYearEstimate): boolean {
  return estimate.operatingProfit !== null || estimate.netIncome !== null;
}

/** `flag=2` */
export function parseEstimates(body: Uint8Array): FiscalYearEstimate[] | null {
  const rows = parseJson(periodsSchema, body).JsonData;
  if (rows.length === 0) return null;
  return rows
    .filter((row) => row.YYMM.endsWith('(E)'))
    .map((row) => ({
      fiscalYearEnd: validateValue(monthEndSchema, row.YYMM),
      operatingProfit: row.OP,
      netIncome: row.NP,
    }))
    .filter(hasEstimate);
}

export interface EstimateHistory {
  /** It stays in the past once the provider stops updating the fiscal year. */
  updatedDate: IsoDate;
  snapshots: EstimateSnapshot[];
}

/** `flag=4` */
export function parseEstimateHistory(
  body: Uint8Array,
  fiscalYearEnd: IsoDate,
): EstimateHistory | null {
  const rows = parseJson(historySchema, body).JsonData;
  if (rows.length === 0) return null;
  const operatingProfitRow = rows.find((row) => row.ACC_CD === OPERATING_PROFIT_ACCOUNT);
  const netIncomeRow = rows.find((row) => row.ACC_CD === NET_INCOME_ACCOUNT);
  const updatedDate = (operatingProfitRow ?? netIncomeRow)?.DT;
  if (updatedDate === undefined) {
    const accounts = `${OPERATING_PROFIT_ACCOUNT} or ${NET_INCOME_ACCOUNT}`;
    throw new SourceError('invalidResponse', `no row has ACC_CD ${accounts}`);
  }
  const snapshots = LOOKBACK_COLUMNS.flatMap(({ column, dayCount }) => {
    const estimate = {
      fiscalYearEnd,
      operatingProfit: operatingProfitRow?.[column] ?? null,
      netIncome: netIncomeRow?.[column] ?? null,
    };
    if (!hasEstimate(estimate)) return [];
    return [{ date: addDays(updatedDate, -dayCount), fiscalYears: [estimate] }];
  });
  return { updatedDate, snapshots };
}

function readField<TValue>(
  row: object | undefined,
  key: string,
  schema: z.ZodType<TValue>,
): TValue {
  return validateValue(z.object({ [key]: schema }), row)[key] as TValue;
}

/** `flag=5`. Its own surprise percentages are ignored: some have the wrong sign for a loss. */
export function parseAnnouncements(body: Uint8Array): EarningsAnnouncement[] {
  const { tableData: rows, tableHeaderData: headers } = parseJson(surpriseSchema, body).tableData;
  const actualRow = rows.find((row) => row.QTR === ACTUAL_ROW);
  const estimateRow = rows.find((row) => row.QTR === LAST_ESTIMATE_ROW);
  if (actualRow === undefined || estimateRow === undefined) {
    // A company without quarterly estimates can lack a row, but an unknown label is a new format.
    const otherRows = rows.filter((row) => row !== actualRow && row !== estimateRow);
    if (otherRows.every((row) => EARLIER_ESTIMATE_ROW_PATTERN.test(row.QTR))) return [];
    throw new SourceError(
      'invalidResponse',
      `expected rows ${ACTUAL_ROW} and ${LAST_ESTIMATE_ROW}`,
    );
  }
  return ANNOUNCED_COLUMNS.flatMap((column) => {
    const actual = readField(actualRow, column, amountSchema);
    const estimate = readField(estimateRow, column, estimateSchema);
    if (actual === null || estimate === null) return [];
    const periodEnd = readField(headers[0], `CNS_${column}`, monthEndSchema);
    const announcedDate = readField(actualRow, `${column}_S`, announcedDateSchema);
    return announcedDate ? [{ periodEnd, announcedDate, actual, estimate }] : [];
  });
}
