import type { DateRange } from '@yukgak/domain/dates';
import { zip } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '../http/parseJson';
import {
  createRowsSchema,
  dateSchema,
  nullableNumberSchema,
  sortByDate,
  textSchema,
} from '../http/wireValues';
import { cleanCompanyName } from '../listing/companyNames';
import type { SourceFiling } from '../marketSource';
import type { SecCompany } from '../providers';
import { usCodeSchema } from '../usCode';
import { accessionNumberSchema, getFilingUrl, isPeriodicForm } from './secFilings';
import { classifySicCode } from './sicIndustries';

/** EDGAR appends the state of incorporation to some names: `COSTCO WHOLESALE CORP /NEW`. */
const STATE_SUFFIX = /\s*\/[A-Z]{2,3}\/?$/;

const tickersSchema = z
  .record(z.string(), z.unknown())
  .transform((entries): unknown => Object.values(entries))
  .pipe(createRowsSchema(z.object({ cik_str: z.number(), ticker: usCodeSchema })))
  .refine((entries) => entries.length > 0, 'expected at least one ticker');

const submissionsSchema = z.object({
  name: textSchema,
  sic: nullableNumberSchema,
  filings: z.object({
    recent: z
      .object({
        accessionNumber: z.array(accessionNumberSchema),
        filingDate: z.array(dateSchema),
        form: z.array(z.string()),
        items: z.array(z.string()),
        primaryDocument: z.array(z.string()),
      })
      .refine(
        (columns) => new Set(Object.values(columns).map((column) => column.length)).size === 1,
        'expected parallel arrays of one length',
      ),
  }),
});

export function parseCiks(body: Uint8Array): Record<string, number> {
  const entries = parseJson(tickersSchema, body);
  return Object.fromEntries(entries.map((entry) => [entry.ticker, entry.cik_str]));
}

export function parseCompany(
  body: Uint8Array,
  stock: { code: string; cik: number },
  range: DateRange,
): SecCompany {
  const company = parseJson(submissionsSchema, body);
  const { accessionNumber, filingDate, form, items, primaryDocument } = company.filings.recent;
  // `zip` is typed for up to four arrays.
  const filings = zip(accessionNumber, filingDate, form, zip(items, primaryDocument)).map(
    ([receiptNo, date, formName, [itemList, documentPath]]) => {
      // On other forms the column holds dates or form names.
      const itemNumbers = formName.startsWith('8-K') ? (itemList.match(/\d\.\d{2}/g) ?? []) : [];
      return {
        receiptNo,
        code: stock.code,
        title: itemNumbers.length > 0 ? `${formName} (${itemNumbers.join(', ')})` : formName,
        date,
        url: getFilingUrl(stock.cik, receiptNo, documentPath),
        secForm: { form: formName, items: itemNumbers },
      } satisfies SourceFiling;
    },
  );
  return {
    name: cleanCompanyName(company.name.replace(STATE_SUFFIX, '')),
    ...classifySicCode(company.sic),
    filesQuarterlyReports: form.includes('10-Q'),
    filings: sortByDate(
      filings.filter(({ date }) => date >= range.startDate && date <= range.endDate),
    ),
    latestReportReceiptNo:
      filings.find(({ secForm }) => isPeriodicForm(secForm.form))?.receiptNo ?? null,
  };
}
