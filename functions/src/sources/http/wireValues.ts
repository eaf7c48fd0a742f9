import { isIsoDate, type IsoDate } from '@yukgak/domain/dates';
import { decodeHTMLStrict } from 'entities';
import { z } from 'zod';
import { recordDroppedRow } from './droppedRows';

const MISSING_MARKS = ['', '-', 'N/A'];
const NUMBER_PATTERN = /^([+-]?(?:\d[\d,]*(?:\.\d+)?|\.\d+))\s*[배원%]?$/;
const SEOUL_TIME_PATTERN = /^(\d{4})(\d{2})(\d{2})(\d{2})(\d{2})(\d{2})?$/;

function parseNumberText(text: string): number | null {
  if (MISSING_MARKS.includes(text)) return null;
  return Number(NUMBER_PATTERN.exec(text)?.[1]?.replaceAll(',', ''));
}

/**
 * `"+4,513,767"`, `"-.96"`, `"12.85배"` or a JSON number; the marks for "missing" give null. The key
 * must be present, so that a renamed field is an error and not a market without data.
 */
export const nullableNumberSchema = z
  .union([z.string(), z.number(), z.null()], { error: 'expected a number or numeric text' })
  .transform((value) => (typeof value === 'string' ? parseNumberText(value.trim()) : value))
  .pipe(z.number({ error: 'expected numeric text' }).nullable());

export const numberSchema = nullableNumberSchema.pipe(z.number());

export const koreanCodeSchema = z.string().regex(/^[0-9][0-9A-Z]{5}$/, 'expected a stock code');

/** `20260820`, `2026.08.20`, `2026/08/20` or `2026-08-20`, with or without text after it. */
export const dateSchema = z
  .string()
  .transform((text) => text.replace(/^(\d{4})[./-]?(\d{2})[./-]?(\d{2})(?!\d).*$/, '$1-$2-$3'))
  .refine(isIsoDate, 'expected a date');

/** `202606`, `2026.06` or `2026/06`, with or without text after it, as the month's last day. */
export const monthEndSchema = z
  .string()
  .transform((text) => /^(\d{4})[./]?(0[1-9]|1[0-2])(?!\d)/.exec(text)?.slice(1).map(Number))
  .pipe(z.tuple([z.number(), z.number()], { error: 'expected a year and a month' }))
  .transform(([year, month]) => new Date(Date.UTC(year, month, 0)).toISOString().slice(0, 10));

/** `YYYYMMDDHHmm` in Seoul, with or without seconds, as ISO 8601 in UTC. */
export const seoulTimeSchema = z
  .string()
  .regex(SEOUL_TIME_PATTERN, 'expected YYYYMMDDHHmm')
  .transform((text) =>
    Date.parse(text.padEnd(14, '0').replace(SEOUL_TIME_PATTERN, '$1-$2-$3T$4:$5:$6+09:00')),
  )
  .pipe(z.number({ error: 'expected a time that exists' }))
  .transform((time) => new Date(time).toISOString());

/** Plain text: HTML entities decoded once, and runs of whitespace collapsed. */
export const textSchema = z
  .string()
  .transform((text) => decodeHTMLStrict(text).replace(/\s+/g, ' ').trim());

/**
 * A list without its invalid rows, so that one company's row cannot fail a whole market. When most
 * rows are invalid the format has changed, and the list fails with their issues.
 */
export function createRowsSchema<TRow>(rowSchema: z.ZodType<TRow>): z.ZodType<TRow[]> {
  return z
    .array(z.unknown())
    .transform((rows) => {
      const validRows = rows.filter((row) => {
        const { success, error } = rowSchema.safeParse(row);
        if (error) recordDroppedRow(error);
        return success;
      });
      return validRows.length >= rows.length / 2 ? validRows : rows;
    })
    .pipe(z.array(rowSchema));
}

export function formatCompactDate(date: IsoDate): string {
  return date.replaceAll('-', '');
}

export function sortByDate<TItem extends { date: IsoDate }>(items: TItem[]): TItem[] {
  return items.toSorted((first, second) => first.date.localeCompare(second.date));
}
