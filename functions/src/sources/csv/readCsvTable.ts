import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { CsvError } from './csvError';
import { parseCsvTable, type CsvRow, type CsvTable } from './parseCsvTable';

const MAXIMUM_FILE_MEBIBYTES = 128;
/** Applies after decompression too. It holds about four years of prices for 2,800 stocks. */
export const MAXIMUM_FILE_BYTES = MAXIMUM_FILE_MEBIBYTES * 2 ** 20;
const SIZE_LIMIT_REASON = `larger than the limit of ${MAXIMUM_FILE_MEBIBYTES} MiB`;

export function findCsvFile(directory: string, table: CsvTable): string | undefined {
  const filePaths = ['.csv', '.csv.gz']
    .map((extension) => join(directory, table.name + extension))
    .filter((filePath) => existsSync(filePath));
  if (filePaths.length > 1) {
    throw new CsvError(filePaths.join(' and '), null, 'both exist; keep one of them');
  }
  return filePaths[0];
}

function readBytes(filePath: string): Buffer {
  if (statSync(filePath).size > MAXIMUM_FILE_BYTES) {
    throw new CsvError(filePath, null, SIZE_LIMIT_REASON);
  }
  try {
    const bytes = readFileSync(filePath);
    return filePath.endsWith('.gz')
      ? gunzipSync(bytes, { maxOutputLength: MAXIMUM_FILE_BYTES })
      : bytes;
  } catch (error) {
    const reason = error instanceof RangeError ? SIZE_LIMIT_REASON : `unreadable (${error})`;
    throw new CsvError(filePath, null, reason);
  }
}

function readText(filePath: string): string {
  const bytes = readBytes(filePath);
  const text = new TextDecoder().decode(bytes);
  if (!isUtf8(bytes)) {
    const lineNumber = text.slice(0, text.indexOf('\uFFFD')).split('\n').length;
    throw new CsvError(filePath, lineNumber, 'not valid UTF-8; save the file as "CSV UTF-8"');
  }
  return text;
}

/** An optional table without a file has no rows. */
export function readCsvTable<TTable extends CsvTable>(
  directory: string,
  table: TTable,
): CsvRow<TTable>[] {
  const filePath = findCsvFile(directory, table);
  if (filePath) return parseCsvTable(table, readText(filePath), filePath);
  if (table.isOptional) return [];
  throw new CsvError(join(directory, `${table.name}.csv`), null, 'file not found, nor as .csv.gz');
}
