import { FILING_TYPES } from '@yukgak/domain/documents/feeds';
import { expect, it } from 'vitest';
import { classifyFilingTitle } from './classifyFilingTitle';

it.each<[string, keyof typeof FILING_TYPES]>([
  ['연결재무제표기준영업(잠정)실적(공정공시)', 'earnings'],
  ['분기보고서 (2026.09)', 'periodicReport'],
  ['단일판매ㆍ공급계약체결', 'contract'],
  ['주요사항보고서(유상증자결정)', 'financing'],
  ['증권발행실적보고서', 'financing'],
  ['소액공모실적보고서', 'financing'],
  ['타인에대한담보제공결정', 'financing'],
  ['현금ㆍ현물배당결정', 'shareholderReturn'],
  ['신탁계약에의한취득상황보고서', 'shareholderReturn'],
  ['최대주주변경을수반하는주식양수도계약체결', 'ownership'],
  ['최대주주변경을수반하는주식담보제공계약체결', 'ownership'],
  ['기타시장안내(최대주주의 의무보유 관련)', 'ownership'],
  ['주요사항보고서(회사합병결정)', 'investment'],
  ['증권신고서(합병)', 'investment'],
  ['주권관련사채권의취득결정', 'investment'],
  ['주권매매거래정지해제(감자 주권 변경상장)', 'risk'],
  ['풍문또는보도에대한해명', 'risk'],
  ['사채원리금미지급발생', 'risk'],
  ['유동성공급계약의체결', 'other'],
  ['투자판단관련주요경영사항(임상시험결과)', 'other'],
  ['주주총회소집공고', 'other'],
  ['', 'other'],
])('classifies %j as %s', (title, expectedType) => {
  expect(classifyFilingTitle(title)).toEqual({
    type: FILING_TYPES[expectedType],
    isAmendment: false,
  });
});

it('reads a bracketed prefix as an amendment', () => {
  expect(classifyFilingTitle(' [기재정정] 사업 보고서  ')).toEqual({
    type: FILING_TYPES.periodicReport,
    isAmendment: true,
  });
});

it('does not read brackets inside a title as an amendment', () => {
  expect(classifyFilingTitle('대규모기업집단현황공시[분기별공시]').isAmendment).toBe(false);
});
