import type { IsoDate } from '@yukgak/domain/dates';
import { millisecondsInHour } from 'date-fns/constants';

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 4 });

export function formatNumber(value: number | null | undefined, missingMark = '-'): string {
  return value === null || value === undefined ? missingMark : numberFormat.format(value);
}

export function formatDate(date: IsoDate, separator = ''): string {
  return date.replaceAll('-', separator);
}

export function formatMonth(date: IsoDate, separator = ''): string {
  return formatDate(date.slice(0, 7), separator);
}

/** `YYYYMMDDHHmmss` in Seoul. */
export function formatSeoulTime(isoTime: string): string {
  const shiftedTime = new Date(Date.parse(isoTime) + 9 * millisecondsInHour);
  return shiftedTime.toISOString().replace(/\D/g, '').slice(0, 14);
}

/** From `YYYYMMDD`, with or without a time after it. */
export function parseDate(text = ''): IsoDate {
  return `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6, 8)}`;
}

/** `pageNumber` starts at 1. */
export function slicePage<TItem>(items: TItem[], pageNumber: number, pageSize: number): TItem[] {
  return items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
}
