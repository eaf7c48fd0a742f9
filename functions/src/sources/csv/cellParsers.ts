import { isIsoDate, type IsoDate } from '@yukgak/domain/dates';
import { decodeHTMLStrict } from 'entities';
import { memoize } from 'es-toolkit';

/** Receives a trimmed cell. Throws an error whose message states what was expected. */
export type CellParser<TValue> = (cell: string) => TValue;

const KOREAN_CODE_LENGTH = 6;

function createPatternParser(pattern: RegExp, expectation: string): CellParser<string> {
  return (cell) => {
    if (!pattern.test(cell)) throw new Error(`expected ${expectation}`);
    return cell;
  };
}

/** An empty cell means unknown. */
export function allowEmpty<TValue>(parseCell: CellParser<TValue>): CellParser<TValue | null> {
  return (cell) => (cell === '' ? null : parseCell(cell));
}

export function createChoiceParser<const TChoice extends string>(
  choices: TChoice[],
): CellParser<TChoice> {
  return (cell) => {
    const choice = choices.find((candidate) => candidate.toLowerCase() === cell.toLowerCase());
    if (choice === undefined) throw new Error(`expected one of ${choices.join(', ')}`);
    return choice;
  };
}

/** Plain text on one line, with HTML entities decoded once. */
export function parseText(cell: string): string {
  const text = decodeHTMLStrict(cell)
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (text === '') throw new Error('expected text');
  return text;
}

export function parseNumber(cell: string): number {
  const value = Number(cell);
  if (!/^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?$/i.test(cell) || !Number.isFinite(value)) {
    throw new Error('expected a number such as 1234.5');
  }
  return value;
}

export function parsePositiveNumber(cell: string): number {
  const value = parseNumber(cell);
  if (value <= 0) throw new Error('expected a number above 0');
  return value;
}

/** Korean prices are whole won, so a fraction reveals a thousands separator such as `10.850`. */
export function parseKoreanPrice(cell: string): number {
  const value = parsePositiveNumber(cell);
  if (!Number.isInteger(value)) throw new Error('expected whole KRW with no thousands separator');
  return value;
}

export function parseNonNegativeNumber(cell: string): number {
  const value = parseNumber(cell);
  if (value < 0) throw new Error('expected a number of 0 or more');
  return value;
}

/** Memoized, because a price file repeats each date thousands of times. */
export const parseDate: CellParser<IsoDate> = memoize((cell: string) => {
  if (!isIsoDate(cell)) throw new Error('expected an existing date as YYYY-MM-DD');
  return cell;
});

/** Restores the leading zeros that a spreadsheet drops from a numeric code. */
export function parseKoreanCode(cell: string): string {
  if (!/^(?:[0-9A-Z]{6}|\d{1,5})$/.test(cell)) {
    throw new Error('expected a stock code of 6 digits or capital letters');
  }
  return cell.padStart(KOREAN_CODE_LENGTH, '0');
}

export const parseTicker = createPatternParser(
  /^[A-Z][A-Z0-9.-]{0,9}$/,
  'a ticker such as AAPL or BRK.B',
);
export const parseReceiptNumber = createPatternParser(/^\d{14}$/, 'a receipt number of 14 digits');
export const parseMonth = createPatternParser(/^\d{4}-(?:0[1-9]|1[0-2])$/, 'a month as YYYY-MM');
export const parseQuarter = createPatternParser(/^\d{4}Q[1-4]$/, 'a quarter such as 2026Q3');
export const parseEstimatePeriod = createPatternParser(
  /^(?:\d{4}Q[1-4]|FY\d{4}-(?:0[1-9]|1[0-2]))$/,
  'a quarter such as 2026Q3 or a fiscal year such as FY2026-12',
);

/** Converts `YYYY-MM-DD HH:mm` in Korean time to ISO 8601 in UTC. Seconds and a `T` are allowed. */
export function parseKoreanTime(cell: string): string {
  const [, date = '', hour = '', minutes = ''] =
    /^(.{10})[ T]([01]?\d|2[0-3])((?::[0-5]\d){1,2})$/.exec(cell) ?? [];
  if (!isIsoDate(date)) throw new Error('expected a time as YYYY-MM-DD HH:mm');
  return new Date(`${date}T${hour.padStart(2, '0')}${minutes}+09:00`).toISOString();
}
