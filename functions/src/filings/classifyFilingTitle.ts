import { FILING_TYPES, type Filing, type FilingType } from '@yukgak/domain/documents/feeds';

export type FilingClassification = Pick<Filing, 'type' | 'isAmendment'>;

/** Such as `[기재정정]`. */
const PREFIXES = /^(?:\[[^\]]*\])+/;

/** `keywords` is a whitespace-separated list of regular expressions. */
function createRule(type: FilingType, keywords: string): { type: FilingType; pattern: RegExp } {
  return { type, pattern: new RegExp(keywords.trim().split(/\s+/).join('|')) };
}

/** The first match wins, so the exceptions to a later rule's keywords come first. */
const TITLE_RULES = [
  createRule(FILING_TYPES.ownership, '^기타시장안내.*(의무보유|보호예수)'),
  createRule(
    FILING_TYPES.risk,
    `거래정지 관리종목 상장폐지 상장적격성 불성실공시 횡령 배임 회생 부도 파산 소송 영업정지 조회공시
     제출기한연장 중대재해 풍문또는보도 투자유의 기타시장안내 벌금 과징금 압류 가처분 소제기 해산사유
     의견부적정 의견거절 자본잠식 매출액미달 회계처리기준위반 거래손실 원리금(연체|미지급) 관계인집회 거래중단
     생산중단 생산재개 재해발생`,
  ),
  createRule(
    FILING_TYPES.other,
    '유동성공급계약 경영지배인 임상(시험|\\d) 품목허가 국책(연구)?과제',
  ),
  createRule(
    FILING_TYPES.investment,
    '증권신고서\\((합병|분할|주식의포괄적) 증권발행실적보고서\\(합병 사채권의(취득|처분)',
  ),
  createRule(
    FILING_TYPES.earnings,
    '\\(잠정\\)실적 매출액또는손익구조 영업실적등에대한전망 결산실적',
  ),
  createRule(
    FILING_TYPES.shareholderReturn,
    '배당 자기주식 주식소각 기업가치제고 주주환원 신탁계약해지결과 신탁계약에의한취득',
  ),
  createRule(
    FILING_TYPES.financing,
    `증자 감자 사채 전환가액 전환청구 교환가액 교환청구 신주인수권 주식분할 주식병합 증권발행 증권신고서
     투자설명서 일괄신고 소액공모 ^철회신고서 차입 채무보증 채무인수 금전대여 자금대여 에대한담보제공
     받은담보 취득후재매각 증권예탁증권`,
  ),
  createRule(FILING_TYPES.ownership, '대량보유 특정증권등 최대주주 공개매수 경영권변경'),
  createRule(
    FILING_TYPES.investment,
    `합병 회사분할 주식교환 양수 양도 타법인주식 시설투자 유형자산 에대한출자 주식의(취득|처분) 지분인수
     자회사(편입|탈퇴) 부동산(취득|처분|매수|매도)`,
  ),
  createRule(FILING_TYPES.contract, '단일판매 공급계약 기술이전 기술도입 특허권 투자판단관련'),
  createRule(FILING_TYPES.periodicReport, '사업보고서 반기보고서 분기보고서 감사보고서'),
];

/** Classifies a Korean filing by its DART title. docs/filing-types.md describes the types. */
export function classifyFilingTitle(title: string): FilingClassification {
  const compactTitle = title.normalize().replace(/\s/g, '');
  const subject = compactTitle.replace(PREFIXES, '');
  const rule = TITLE_RULES.find(({ pattern }) => pattern.test(subject));
  return { type: rule?.type ?? FILING_TYPES.other, isAmendment: subject !== compactTitle };
}
