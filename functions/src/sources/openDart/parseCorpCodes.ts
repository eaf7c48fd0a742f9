import { sortBy } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { unzipSync } from 'fflate';
import { z } from 'zod';
import { decodeText, validateValue } from '../http/parseJson';
import { SourceError } from '../sourceError';
import { createStatusError, statusSchema } from './parseEnvelope';

const FILE_NAME = 'CORPCODE.xml';
const MAX_FILE_BYTES = 128 * 2 ** 20;
const ZIP_SIGNATURE = 'PK';

// Without this option, the code 005930 becomes the number 5930.
const xmlParser = new XMLParser({ parseTagValue: false });

const entrySchema = z.object({
  corp_code: z.string().regex(/^\d{8}$/),
  stock_code: z.string(),
  modify_date: z.string(),
});

/** Corp codes by stock code. In place of the archive, an error arrives as plain XML. */
export function parseCorpCodes(body: Uint8Array): Record<string, string> {
  if (decodeText(body.subarray(0, 2)) !== ZIP_SIGNATURE) {
    const errorSchema = z.object({ result: statusSchema });
    throw createStatusError(validateValue(errorSchema, xmlParser.parse(decodeText(body))).result);
  }
  const file = unzipSync(body, { filter: (entry) => entry.originalSize <= MAX_FILE_BYTES })[
    FILE_NAME
  ];
  if (file === undefined) {
    throw new SourceError('invalidResponse', `no ${FILE_NAME} of at most ${MAX_FILE_BYTES} bytes`);
  }
  // Only 4,000 of the 120,000 entries have a stock code, so the others are never parsed.
  const entries = decodeText(file)
    .split(/<\/?list>/)
    .filter((entry) => /<stock_code>\w/.test(entry))
    .map((entry) => validateValue(entrySchema, xmlParser.parse(entry)));
  if (entries.length === 0) throw new SourceError('invalidResponse', 'no entry has a stock_code');
  // Where a stock code was reused, the entry modified last wins.
  return Object.fromEntries(
    sortBy(entries, ['modify_date']).map((entry) => [entry.stock_code, entry.corp_code]),
  );
}
