import { describe, expect, it } from 'vitest';

import type { ScreenerRow } from '../documents/screener';
import { buildScreenerRow } from '../testing/buildScreenerRow';
import { buildSearchIndex, searchStocks } from './searchStocks';

function buildRow(code: string, name: string, nameKo: string, marketCap: number): ScreenerRow {
  return buildScreenerRow({ code, name, nameKo, marketCap });
}

const index = buildSearchIndex([
  [
    buildRow('263810', 'Sangshin Electronics', '상신전자', 5e10),
    buildRow('009150', 'Samsung Electro-Mechanics', '삼성전기', 2e13),
    buildRow('005935', 'Samsung Electronics Pref', '삼성전자우', 6e13),
    buildRow('005930', 'Samsung Electronics', '삼성전자', 6e14),
    buildRow('000660', 'SK hynix', 'SK하이닉스', 5e14),
    buildRow('034730', 'SK', 'SK', 1e13),
    buildRow('035420', 'NAVER', 'NAVER', 4e13),
    buildRow('033780', 'KT&G', 'KT&G', 1.5e13),
    buildRow('0126Z0', 'Micro Rail', '로고스', 5e12),
    buildScreenerRow({ code: '999990', name: 'A*B <b>[x](y)|', total: null, marketCap: null }),
  ],
  [
    buildRow('MSFT', 'Microsoft', '마이크로소프트', 3e12),
    buildRow('BRK.B', 'Berkshire Hathaway', '버크셔 해서웨이', 1e12),
  ],
]);

function searchCodes(query: string): string[] {
  return searchStocks(index, query).map(({ code }) => code);
}

describe('searchStocks', () => {
  it.each([
    ['initial consonants', 'ㅅㅅㅈㅈ'],
    ['a syllable that is still being composed', '삼성저'],
    ['a consonant that is still attached to the previous syllable', '삼성젅'],
    ['decomposed Hangul', '삼성전자'.normalize('NFD')],
    ['an English name with stray spaces', ' samsung '],
    ['a code', '005930'],
    ['an alias', '삼전'],
  ])('lists Samsung Electronics first for %s', (_description, query) => {
    expect(searchCodes(query)[0]).toBe('005930');
  });

  it.each([
    ['네이버', '035420'],
    ['0126z0', '0126Z0'],
    ['brk.b', 'BRK.B'],
    ['버크셔해서', 'BRK.B'],
    ['kt&g', '033780'],
    ['skㅎㅇ', '000660'],
    ['하이닉스', '000660'],
    ['ㄺㅅ', '0126Z0'],
  ])('finds %s', (query, expectedCode) => {
    expect(searchCodes(query)).toEqual([expectedCode]);
  });

  it('ranks an exact name above a larger company that starts with it', () => {
    expect(searchCodes('sk').slice(0, 2)).toEqual(['034730', '000660']);
  });

  it('ranks a prefix above a larger company that only contains the query', () => {
    expect(searchCodes('로')).toEqual(['0126Z0', 'MSFT']);
  });

  it('compares size within each region, not across currencies', () => {
    expect(searchCodes('micro')).toEqual(['MSFT', '0126Z0']);
  });

  it('finds a stock that has no score', () => {
    expect(searchCodes('999990')).toEqual(['999990']);
  });

  it('finds a name that holds markup characters by typing it as it is', () => {
    expect(searchCodes('A*B <b>[x](y)|')).toEqual(['999990']);
  });

  it('does not match across the end of one name and the start of the next', () => {
    expect(searchCodes('005930samsung')).toEqual([]);
  });

  it.each(['', '   ', '.*', '|'])('returns nothing for %j', (query) => {
    expect(searchCodes(query)).toEqual([]);
  });
});
