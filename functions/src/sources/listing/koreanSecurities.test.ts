import { expect, it } from 'vitest';
import { buildKoreanSecurities, type KoreanListing } from './koreanSecurities';

const LISTING: KoreanListing = {
  code: '0126Z0',
  nameKo: '가상전자',
  registeredEnglishName: 'SAMPLE ELECTRONICS CO., LTD.',
  market: 'KOSDAQ',
  section: null,
  industryGroup: '반도체와반도체장비',
};

it.each<[Partial<KoreanListing>, object]>([
  [{}, { code: '0126Z0', kind: 'commonShare', industryId: 'semiconductors', isFinancial: false }],
  [{ nameKo: '가상스팩3호' }, { kind: 'spac' }],
  [{ nameKo: '가상리츠' }, { kind: 'fund' }],
  [{ nameKo: '메리츠가상' }, { kind: 'commonShare' }],
  [{ registeredEnglishName: 'Sample Infrastructure Fund' }, { kind: 'fund' }],
  [{ registeredEnglishName: null }, { name: '가상전자' }],
  [{ section: '관리종목(소속부없음)' }, { exchangeFlag: 'administrativeIssue' }],
  [{ section: '투자주의환기종목(소속부없음)' }, { exchangeFlag: 'investmentCaution' }],
  [{ industryGroup: '은행' }, { industryId: 'finance', isFinancial: true }],
  [{ industryGroup: '복합기업' }, { industryId: 'finance', isFinancial: false }],
  [{ industryGroup: '기타' }, { industryId: null, isFinancial: false }],
])('reads a listing with %j', (overrides, expected) => {
  expect(buildKoreanSecurities([{ ...LISTING, ...overrides }])).toMatchObject([expected]);
});

it('describes a preferred share by its common share', () => {
  const preferredListing = {
    ...LISTING,
    code: '0126Z7',
    nameKo: '가상전자2우B',
    registeredEnglishName: null,
    industryGroup: null,
  };
  expect(buildKoreanSecurities([preferredListing, LISTING])[0]).toMatchObject({
    kind: 'preferredShare',
    commonShareCode: '0126Z0',
    name: 'Sample Electronics Pref. 2B',
    industryId: 'semiconductors',
  });
});
