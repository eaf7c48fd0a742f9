import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createRowsSchema,
  dateSchema,
  formatCompactDate,
  koreanCodeSchema,
  monthEndSchema,
  nullableNumberSchema,
  seoulTimeSchema,
  textSchema,
} from './wireValues';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

describe('nullableNumberSchema', () => {
  test.each([
    ['+4,513,767', 4_513_767],
    ['-.96', -0.96],
    ['12.85배', 12.85],
    ['22,292원', 22_292],
    ['0', 0],
    [' 7 ', 7],
    [1.5, 1.5],
  ])('reads %j as %d', (input, expected) => {
    expect(nullableNumberSchema.parse(input)).toBe(expected);
  });

  test.each(['', '-', 'N/A', null])('reads %j as missing, not as zero', (input) => {
    expect(nullableNumberSchema.parse(input)).toBeNull();
  });

  test.each(['1조 2,345억', '0x10', '1e3', 'Infinity', ',', undefined, true])(
    'rejects %j',
    (input) => {
      expect(nullableNumberSchema.safeParse(input).success).toBe(false);
    },
  );

  test('reads back any safe integer written with commas', () => {
    fc.assert(
      fc.property(fc.maxSafeInteger(), (value) => {
        expect(nullableNumberSchema.parse(value.toLocaleString('en-US'))).toBe(value);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never gives NaN or Infinity', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789,.+-e 배') });
    fc.assert(
      fc.property(texts, (text) => {
        expect(Number.isFinite(nullableNumberSchema.safeParse(text).data ?? 0)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('dateSchema', () => {
  test('reads back any date in each of the notations', () => {
    const dates = fc
      .date({ min: new Date('1990-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    fc.assert(
      fc.property(dates, (date) => {
        const texts = [
          formatCompactDate(date),
          `${date.replaceAll('-', '.')} 현재`,
          date.replaceAll('-', '/'),
        ];
        expect(texts.map((text) => dateSchema.parse(text))).toEqual([date, date, date]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps the local date of a New York time', () => {
    expect(dateSchema.parse('2026-10-14T20:00:00-04:00')).toBe('2026-10-14');
  });

  test.each(['20260230', '202608', '202608201', ''])('rejects %j', (text) => {
    expect(dateSchema.safeParse(text).success).toBe(false);
  });
});

test.each([
  ['202606', '2026-06-30'],
  ['2028.02(E)', '2028-02-29'],
  ['2026/12', '2026-12-31'],
])('monthEndSchema reads %s as %s', (text, expected) => {
  expect(monthEndSchema.parse(text)).toBe(expected);
});

test('seoulTimeSchema puts 08:00 in Seoul on the previous day in UTC', () => {
  expect(seoulTimeSchema.parse('202609240800')).toBe('2026-09-23T23:00:00.000Z');
});

test('textSchema decodes entities once and leaves the rest literal', () => {
  expect(textSchema.parse('S&T &amp;amp; &quot;<b>*x*</b>&quot;  &copy=1 ')).toBe(
    'S&T &amp; "<b>*x*</b>" &copy=1',
  );
});

test.each(['0126Z0', '0126E0', '005930'])('koreanCodeSchema keeps %s as text', (code) => {
  expect(koreanCodeSchema.parse(code)).toBe(code);
});

describe('createRowsSchema', () => {
  const schema = createRowsSchema(koreanCodeSchema);

  test('leaves out an invalid row', () => {
    expect(schema.parse(['100010', null, '0126E0'])).toEqual(['100010', '0126E0']);
  });

  test('names the invalid rows when they are the majority', () => {
    expect(schema.safeParse(['100010', 1, 2]).error?.issues).toMatchObject([
      { path: [1] },
      { path: [2] },
    ]);
  });
});
