import Papa from 'papaparse';
import type { CellParser } from './cellParsers';
import { CsvError } from './csvError';

type Columns = Record<string, CellParser<unknown>>;

export interface CsvTable<TColumns extends Columns = Columns> {
  /** The file name without `.csv` or `.csv.gz`. */
  name: string;
  isOptional?: boolean;
  /** By header name. A file may order them freely and hold others, which are ignored. */
  columns: TColumns;
  /** The columns that identify a row; a second row with the same values is an error. */
  keyColumns: string[];
}

export type CsvRow<TTable extends CsvTable> = {
  [TName in keyof TTable['columns']]: ReturnType<TTable['columns'][TName]>;
};

const QUOTED_TEXT_MAXIMUM_LENGTH = 80;

export function defineCsvTable<TColumns extends Columns>(
  table: CsvTable<TColumns> & { keyColumns: NoInfer<keyof TColumns>[] },
): CsvTable<TColumns> {
  return table;
}

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function quoteText(text: string): string {
  return JSON.stringify(text.slice(0, QUOTED_TEXT_MAXIMUM_LENGTH));
}

function findColumnIndex(header: string[], columnName: string): number {
  const index = header.indexOf(columnName);
  if (index === -1) {
    throw new Error(`missing column "${columnName}" in the header ${quoteText(header.join(','))}`);
  }
  if (header.lastIndexOf(columnName) !== index) throw new Error(`duplicate column "${columnName}"`);
  return index;
}

function createRowParser<TTable extends CsvTable>(
  table: TTable,
  headerCells: string[],
): (cells: string[]) => CsvRow<TTable> {
  const header = headerCells.map((cell) => cell.trim().toLowerCase().replaceAll(' ', '_'));
  const columns = Object.entries(table.columns).map(([name, parseCell]) => ({
    name,
    parseCell,
    index: findColumnIndex(header, name),
  }));
  const seenKeys = new Set<string>();

  return (cells) => {
    if (cells.length !== header.length) {
      throw new Error(`expected ${header.length} fields as in the header, found ${cells.length}`);
    }
    const row: Record<string, unknown> = {};
    for (const { name, parseCell, index } of columns) {
      const cell = cells[index]?.trim() ?? '';
      try {
        row[name] = parseCell(cell);
      } catch (error) {
        throw new Error(`column "${name}": ${getErrorMessage(error)}, found ${quoteText(cell)}`, {
          cause: error,
        });
      }
    }
    if (table.keyColumns.length > 0) {
      const key = table.keyColumns.map((name) => row[name]).join(', ');
      if (seenKeys.has(key)) throw new Error(`duplicate ${table.keyColumns.join(', ')}: ${key}`);
      seenKeys.add(key);
    }
    return row as CsvRow<TTable>;
  };
}

/** Throws a `CsvError` that names `filePath` at the first invalid line. */
export function parseCsvTable<TTable extends CsvTable>(
  table: TTable,
  text: string,
  filePath: string,
): CsvRow<TTable>[] {
  // One kind of line break lets a file mix them, as one that was appended to on Windows does.
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const rows: CsvRow<TTable>[] = [];
  let parseRow: ((cells: string[]) => CsvRow<TTable>) | undefined;
  let rowOffset = 0;

  Papa.parse<string[]>(normalizedText, {
    // Header names hold no punctuation, so the first separator in the file is the delimiter.
    delimiter: /[,;\t]/.exec(normalizedText)?.[0] ?? ',',
    newline: '\n',
    step: ({ data: cells, errors: [syntaxError], meta }) => {
      try {
        if (syntaxError) throw new Error(syntaxError.message.toLowerCase());
        if (cells.some((cell) => cell.trim() !== '')) {
          if (parseRow) rows.push(parseRow(cells));
          else parseRow = createRowParser(table, cells);
        }
      } catch (error) {
        const lineNumber = normalizedText.slice(0, rowOffset).split('\n').length;
        throw new CsvError(filePath, lineNumber, getErrorMessage(error));
      }
      rowOffset = meta.cursor;
    },
  });

  if (!parseRow) throw new CsvError(filePath, 1, 'missing header row');
  return rows;
}
