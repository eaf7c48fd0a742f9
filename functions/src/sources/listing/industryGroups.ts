import { INDUSTRY_IDS, type IndustryId } from '@yukgak/domain/markets';
import type { Security } from '../marketHistory';

export type IndustryClassification = Pick<Security, 'industryId' | 'isFinancial'>;

/** Conglomerates (복합기업) are shown under finance, but their statements are industrial. */
const FINANCIAL_GROUPS = ['창업투자', '은행', '손해보험', '기타금융', '증권', '생명보험', '카드'];

/** The finance portal's industry groups, by name. */
const GROUPS_BY_INDUSTRY: Record<IndustryId, string[]> = {
  semiconductors: ['반도체와반도체장비'],
  itHardware: [
    '디스플레이장비및부품',
    '전자장비와기기',
    '핸드셋',
    '컴퓨터와주변기기',
    '통신장비',
    '전자제품',
    '디스플레이패널',
    '사무용전자제품',
  ],
  software: ['IT서비스', '소프트웨어', '양방향미디어와서비스', '인터넷과카탈로그소매'],
  media: [
    '게임엔터테인먼트',
    '방송과엔터테인먼트',
    '광고',
    '출판',
    '무선통신서비스',
    '다각화된통신서비스',
  ],
  pharma: ['제약', '생명과학도구및서비스', '생물공학'],
  healthcare: ['건강관리장비와용품', '건강관리기술', '건강관리업체및서비스'],
  automobiles: ['자동차부품', '자동차'],
  electrical: ['전기제품', '전기장비'],
  industrials: ['우주항공과국방', '조선', '기계'],
  materials: ['화학', '철강', '포장재', '종이와목재', '비철금속'],
  energy: ['에너지장비및서비스', '가스유틸리티', '석유와가스', '전기유틸리티', '복합유틸리티'],
  construction: ['건설', '부동산', '건축자재', '건축제품'],
  finance: ['복합기업', ...FINANCIAL_GROUPS],
  consumer: [
    '화장품',
    '식품',
    '레저용장비와제품',
    '섬유,의류,신발,호화품',
    '담배',
    '가정용품',
    '가정용기기와용품',
    '가구',
    '음료',
    '문구류',
  ],
  services: [
    '백화점과일반상점',
    '판매업체',
    '교육서비스',
    '운송인프라',
    '식품과기본식료품소매',
    '항공사',
    '호텔,레스토랑,레저',
    '해운사',
    '상업서비스와공급품',
    '항공화물운송과물류',
    '전문소매',
    '도로와철도운송',
    '무역회사와판매업체',
    '다각화된소비자서비스',
  ],
};

/** A missing or unknown `groupName` gives no industry and counts as non-financial. */
export function classifyIndustryGroup(groupName: string | null): IndustryClassification {
  const name = groupName?.replace(/\s/g, '') ?? '';
  return {
    industryId: INDUSTRY_IDS.find((id) => GROUPS_BY_INDUSTRY[id].includes(name)) ?? null,
    isFinancial: FINANCIAL_GROUPS.includes(name),
  };
}
