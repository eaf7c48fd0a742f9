import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import {
  allowEmpty,
  parseDate,
  parseKoreanCode,
  parseKoreanPrice,
  parseKoreanTime,
  parseNumber,
  parseText,
} from './cellParsers';
import { CsvError } from './csvError';
import { defineCsvTable, parseCsvTable } from './parseCsvTable';

const TABLE = defineCsvTable({
  name: 'test',
  columns: { code: parseKoreanCode, amount: allowEmpty(parseNumber), note: String },
  keyColumns: ['code'],
});
const PROPERTY_OPTIONS = { seed: 20_260_330, numRuns: 200 };

const parse = (text: string) => parseCsvTable(TABLE, text, 'test.csv');

describe('parseCsvTable', () => {
  it('finds columns by name, in any order and case, and ignores the others', () => {
    expect(parse('Note,extra,AMOUNT,code\nx,y,1.5,005930')).toEqual([
      { code: '005930', amount: 1.5, note: 'x' },
    ]);
  });

  it('reads an empty number as unknown, not as zero', () => {
    expect(parse('code,amount,note\n005930,,x')[0]?.amount).toBeNull();
  });

  it.each([
    ['', 'line 1: missing header row'],
    ['code,note\n', 'line 1: missing column "amount" in the header "code,note"'],
    ['code,amount,note,code\n', 'line 1: duplicate column "code"'],
    ['code,amount,note\n005930,1\n', 'line 2: expected 3 fields as in the header, found 2'],
    ['code,amount,note\n005930,1,"x\n', 'line 2: quoted field unterminated'],
    ['code,amount,note\n005930,1,x\n5930,2,y\n', 'line 3: duplicate code: 005930'],
    [
      'code;amount;note\n005930;1,5;x\n',
      'line 2: column "amount": expected a number such as 1234.5, found "1,5"',
    ],
  ])('rejects %j', (text, expectedMessage) => {
    expect(() => parse(text)).toThrow(`test.csv, ${expectedMessage}`);
  });

  it('counts blank rows and quoted line breaks in the line number', () => {
    expect(() => parse('code,amount,note\r\n\r\n005930,1,"a\r\nb"\r\nbad,1,x')).toThrow('line 5:');
  });

  it('returns the written rows for any delimiter, line break and quoting', () => {
    const rowArbitrary = fc.record({
      code: fc.stringMatching(/^[0-9A-Z]{6}$/),
      amount: fc.option(fc.double({ noNaN: true, noDefaultInfinity: true }).map((n) => n + 0)),
      note: fc.string({ unit: fc.constantFrom(...',;\t"\n 가a') }).map((note) => note.trim()),
    });
    const formatArbitrary = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n'),
      quotes: fc.boolean(),
    });
    const rowsArbitrary = fc.uniqueArray(rowArbitrary, {
      selector: (row) => row.code,
      minLength: 1,
    });
    fc.assert(
      fc.property(rowsArbitrary, formatArbitrary, (rows, format) => {
        expect(parse(Papa.unparse(rows, format))).toEqual(rows);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('names the line of an invalid row wherever it is', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('\n', ',,\n', 'valid')), (kinds) => {
        const lines = kinds.map((kind, index) => (kind === 'valid' ? `${index},1,x\n` : kind));
        expect(() => parse(`code,amount,note\n${lines.join('')}999999,NaN,x\n`)).toThrow(
          new CsvError(
            'test.csv',
            lines.length + 2,
            'column "amount": expected a number such as 1234.5, found "NaN"',
          ),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('cell parsers', () => {
  it.each(['0126Z0', '0126E0', '005930'])('keeps the code %s as text', (code) => {
    expect(parseKoreanCode(code)).toBe(code);
  });

  it('rejects a code that a spreadsheet turned into scientific notation', () => {
    expect(() => parseKoreanCode('1.26E+02')).toThrow('expected a stock code');
  });

  it.each(['NaN', 'Infinity', '1e999', '0x10', '1,234', '12원', ''])(
    'rejects %j as a number',
    (cell) => expect(() => parseNumber(cell)).toThrow('expected a number'),
  );

  it.each(['10.850', '0', '-5'])('rejects %s as a Korean price', (cell) => {
    expect(() => parseKoreanPrice(cell)).toThrow('expected');
  });

  it.each(['2026-02-30', '03/08/2026', '46237'])('rejects %s as a date', (cell) => {
    expect(() => parseDate(cell)).toThrow('expected an existing date');
  });

  it.each(['2026-11-11 08:05', '2026-11-11 8:05', '2026-11-11T08:05:00'])(
    'reads %s as Korean time',
    (cell) => expect(parseKoreanTime(cell)).toBe('2026-11-10T23:05:00.000Z'),
  );

  it('decodes entities once', () => {
    expect(parseText('R&amp;D &amp;lt;1&amp;gt; S&P&copy')).toBe('R&D &lt;1&gt; S&P&copy');
  });

  it('keeps markup literal', () => {
    expect(parseText('<b>*a*</b> [x](y) |')).toBe('<b>*a*</b> [x](y) |');
  });

  it('turns line breaks, control characters and no-break spaces into one space', () => {
    expect(parseText('a\n\tb\u00a0c\u0000')).toBe('a b c');
  });
});
