import { z } from 'zod';
import { buildDartViewerUrl } from '../../filings/dartViewerUrl';
import { createRowsSchema, dateSchema, koreanCodeSchema, textSchema } from '../http/wireValues';
import type { KoreanFiling } from '../providers';
import type { FiscalQuarter, ReportPeriod } from './financialReport';
import { parseEnvelope } from './parseEnvelope';

const PERIODIC_TITLE_PATTERN = /^(?:\[[^\]]*\]\s*)*(분기|반기|사업)보고서\s*\((\d{4})\.\d{2}\)/;

/** A quarterly title fits either fiscal quarter, depending on when the company's year ends. */
const FISCAL_QUARTERS_BY_TITLE: Record<string, FiscalQuarter[]> = {
  분기: [1, 3],
  반기: [2],
  사업: [4],
};

export const receiptNoSchema = z.string().regex(/^\d{14}$/, 'expected 14 digits');

// `flr_nm` is left out on purpose: it can be a private person's name.
const pageSchema = z.object({
  total_page: z.number(),
  list: createRowsSchema(
    z.object({
      corp_code: z.string(),
      stock_code: z.string(),
      report_nm: textSchema,
      rcept_no: receiptNoSchema,
      rcept_dt: dateSchema,
    }),
  ),
});

export interface FilingsPage {
  filings: KoreanFiling[];
  pageCount: number;
}

function listReportPeriods(title: string): ReportPeriod[] {
  const [, kind = '', year] = PERIODIC_TITLE_PATTERN.exec(title) ?? [];
  const fiscalQuarters = FISCAL_QUARTERS_BY_TITLE[kind] ?? [];
  return fiscalQuarters.map((fiscalQuarter) => ({ year: Number(year), fiscalQuarter }));
}

export function parseFilingsPage(body: Uint8Array): FilingsPage {
  const page = parseEnvelope(pageSchema, body);
  if (page === null) return { filings: [], pageCount: 0 };
  const filings = page.list
    .filter((row) => koreanCodeSchema.safeParse(row.stock_code).success)
    .map((row) => ({
      receiptNo: row.rcept_no,
      code: row.stock_code,
      corpCode: row.corp_code,
      title: row.report_nm,
      date: row.rcept_dt,
      url: buildDartViewerUrl(row.rcept_no),
      secForm: null,
      reportPeriods: listReportPeriods(row.report_nm),
    }));
  return { filings, pageCount: page.total_page };
}
