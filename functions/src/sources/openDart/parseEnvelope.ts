import { z } from 'zod';
import { decodeJson, validateValue } from '../http/parseJson';
import { SourceError, type SourceErrorReason } from '../sourceError';

const SUCCESS_STATUS = '000';
const NO_DATA_STATUS = '013';

/** Any other status, such as 800 (maintenance), can clear on a retry. */
const REASONS_BY_STATUS: Record<string, SourceErrorReason> = {
  '010': 'accessDenied',
  '011': 'accessDenied',
  '012': 'accessDenied',
  '901': 'accessDenied',
  '020': 'quotaExceeded',
  '014': 'rejectedRequest',
  '021': 'rejectedRequest',
  '100': 'rejectedRequest',
  '101': 'rejectedRequest',
};

export const statusSchema = z.object({ status: z.string(), message: z.string() });

export function createStatusError({ status, message }: z.output<typeof statusSchema>): SourceError {
  return new SourceError(
    REASONS_BY_STATUS[status] ?? 'unavailable',
    `status ${status}, ${message}`,
  );
}

/** OpenDART reports errors inside HTTP 200. Null is its "no data" status. */
export function parseEnvelope<TOutput>(
  schema: z.ZodType<TOutput>,
  body: Uint8Array,
): TOutput | null {
  const json = decodeJson(body);
  const envelope = validateValue(statusSchema, json);
  if (envelope.status === NO_DATA_STATUS) return null;
  if (envelope.status !== SUCCESS_STATUS) throw createStatusError(envelope);
  return validateValue(schema, json);
}
