import { isIsoDate, type IsoDate } from '@yukgak/domain/dates';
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
    const choice = choices.find((candidate) => candidate === cell);
    if (choice === undefined) throw new Error(`expected one of ${choices.join(', ')}`);
    return choice;
  };
}

export function parseText(cell: string): string {
  if (cell === '') throw new Error('expected text');
  return cell.normalize();
}

export function parseNumber(cell: string): number {
  const value = Number(cell);
  if (!/^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?$/i.test(cell) || !Number.isFinite(value)) {
    throw new Error('expected a number with a decimal point and no thousands separator');
  }
  return value;
}

export function parsePositiveNumber(cell: string): number {
  const value = parseNumber(cell);
  if (value <= 0) throw new Error('expected a number above 0');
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

/** Converts `YYYY-MM-DD HH:mm` in Korean time to ISO 8601 in UTC. */
export function parseKoreanTime(cell: string): string {
  if (!/^.{10} (?:[01]\d|2[0-3]):[0-5]\d$/.test(cell) || !isIsoDate(cell.slice(0, 10))) {
    throw new Error('expected a time as YYYY-MM-DD HH:mm');
  }
  return new Date(`${cell.replace(' ', 'T')}+09:00`).toISOString();
}
