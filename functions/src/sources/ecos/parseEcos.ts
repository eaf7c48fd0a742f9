import { z } from 'zod';
import { decodeJson, validateValue } from '../http/parseJson';
import { dateSchema, nullableNumberSchema } from '../http/wireValues';
import type { DatedValue } from '../marketHistory';
import { SourceError, type SourceErrorReason } from '../sourceError';

const NO_DATA_CODE = 'INFO-200';

/** Any other code is a server error or a timeout. */
const REASONS_BY_CODE: Record<string, SourceErrorReason> = {
  'INFO-100': 'accessDenied',
  'ERROR-602': 'quotaExceeded',
  'ERROR-100': 'rejectedRequest',
  'ERROR-101': 'rejectedRequest',
  'ERROR-301': 'rejectedRequest',
};

const errorSchema = z.object({ RESULT: z.object({ CODE: z.string(), MESSAGE: z.string() }) });

const pageSchema = z.object({
  StatisticSearch: z.object({
    list_total_count: z.number(),
    row: z.array(
      z.object({ ITEM_CODE1: z.string(), TIME: dateSchema, DATA_VALUE: nullableNumberSchema }),
    ),
  }),
});

export function parseSeriesPage(
  body: Uint8Array,
  itemCode: string,
): { values: DatedValue[]; totalCount: number } {
  const json = decodeJson(body);
  const error = errorSchema.safeParse(json).data?.RESULT;
  if (error?.CODE === NO_DATA_CODE) return { values: [], totalCount: 0 };
  if (error !== undefined) {
    const reason = REASONS_BY_CODE[error.CODE] ?? 'unavailable';
    throw new SourceError(reason, `${error.CODE}, ${error.MESSAGE}`);
  }
  const page = validateValue(pageSchema, json).StatisticSearch;
  const values = page.row.flatMap(({ ITEM_CODE1, TIME: date, DATA_VALUE: value }) =>
    ITEM_CODE1 === itemCode && value !== null ? [{ date, value }] : [],
  );
  return { values, totalCount: page.list_total_count };
}
