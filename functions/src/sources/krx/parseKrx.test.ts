import { describe, expect, test } from 'vitest';
import { encodeJson } from '../../testing/encodeJson';
import { parseKospiQuote, parseListings, parsePrices } from './parseKrx';

const DATE = '2026-08-21';

function createPriceRow(overrides: object = {}) {
  return {
    BAS_DD: '20260821',
    ISU_CD: '0126E0',
    TDD_CLSPRC: '27700',
    CMPPREVDD_PRC: '5900',
    ACC_TRDVOL: '10',
    ACC_TRDVAL: '277000',
    MKTCAP: '27700000',
    ...overrides,
  };
}

function parseListing(overrides: object) {
  const row = {
    ISU_SRT_CD: '100010',
    ISU_ABBRV: '가나전자',
    ISU_ENG_NM: 'Gana Electronics',
    SECUGRP_NM: '주권',
    KIND_STKCERT_TP_NM: '보통주',
    SECT_TP_NM: '',
    ...overrides,
  };
  return parseListings(encodeJson({ OutBlock_1: [row] }), 'KOSDAQ')?.[0];
}

function parsePriceRows(...rows: object[]) {
  return parsePrices(encodeJson({ OutBlock_1: rows }), DATE);
}

describe('parsePrices', () => {
  test('takes the base price from the change, so that a split is not a loss', () => {
    expect(parsePriceRows(createPriceRow())).toEqual([
      {
        code: '0126E0',
        date: DATE,
        close: 27_700,
        basePrice: 21_800,
        volume: 10,
        tradingValue: 277_000,
        marketCap: 27_700_000,
      },
    ]);
  });

  test("one stock's invalid row does not fail the market", () => {
    const prices = parsePriceRows(createPriceRow({ ISU_CD: 'K7' }), createPriceRow());
    expect(prices).toMatchObject([{ code: '0126E0' }]);
  });

  test('keeps the close of a halted stock', () => {
    const row = createPriceRow({
      TDD_OPNPRC: '0',
      CMPPREVDD_PRC: '0',
      ACC_TRDVOL: '0',
      ACC_TRDVAL: '0',
    });
    expect(parsePriceRows(row)).toMatchObject([{ close: 27_700, volume: 0 }]);
  });

  test('drops a row without a close and keeps the others', () => {
    expect(
      parsePriceRows(createPriceRow({ ISU_CD: '100010', TDD_CLSPRC: '-' }), createPriceRow()),
    ).toHaveLength(1);
  });

  test('has no data when the table is empty', () => {
    expect(parsePriceRows()).toBeNull();
  });

  test('does not read a table without any close as a holiday', () => {
    expect(() => parsePriceRows(createPriceRow({ TDD_CLSPRC: '-' }))).toThrow('no row has a price');
  });

  test('rejects the rows of another date', () => {
    expect(() => parsePriceRows(createPriceRow({ BAS_DD: '20260820' }))).toThrow(
      'OutBlock_1.0.BAS_DD: expected the requested date 2026-08-21',
    );
  });

  test('reports a refusal that arrives inside HTTP 200', () => {
    const body = encodeJson({ respCode: '401', respMsg: 'Unauthorized API Call' });
    expect(() => parsePrices(body, DATE)).toThrow('accessDenied');
  });
});

describe('parseListings', () => {
  test.each([
    [{ ISU_ABBRV: '가나리츠' }, 'commonShare'],
    [{ SECUGRP_NM: '부동산투자회사' }, 'fund'],
    [{ ISU_ABBRV: '가나스팩1호', SECT_TP_NM: '관리종목(소속부없음)' }, 'spac'],
    [{ ISU_SRT_CD: '10001K', KIND_STKCERT_TP_NM: '종류주권' }, 'preferredShare'],
  ])('classifies %j as %s', (overrides, kind) => {
    expect(parseListing(overrides)?.kind).toBe(kind);
  });

  test('marks a depositary receipt as a foreign issuer', () => {
    expect(parseListing({ SECUGRP_NM: '주식예탁증권' })).toMatchObject({
      kind: 'commonShare',
      isForeignIssuer: true,
    });
  });

  test.each([
    ['가나화재', 'GanaFire&MarineInsurance', 'Gana Fire & Marine Insurance'],
    ['GN전자', 'GNELECTRONICS', 'GN Electronics'],
    ['가나텍', 'GaNaTek Co.,Ltd.', 'GaNaTek'],
  ])('names %s, listed as %s, %s', (nameKo, listedName, expected) => {
    expect(parseListing({ ISU_ABBRV: nameKo, ISU_ENG_NM: listedName })?.name).toBe(expected);
  });
});

test('parseKospiQuote fails when no row has the exact index name', () => {
  const body = encodeJson({ OutBlock_1: [{ IDX_NM: '코스피 200', CLSPRC_IDX: '900.1' }] });
  expect(() => parseKospiQuote(body, DATE)).toThrow('no row has IDX_NM 코스피');
});
