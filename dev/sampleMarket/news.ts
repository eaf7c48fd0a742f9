import { getKoreanTime, type IsoDate } from '@yukgak/domain/dates';
import type { NewsItem } from '@yukgak/domain/documents/feeds';
import { isListed, type Company } from './company';
import { createRandom } from './random';

const PUBLISHERS = ['샘플경제', '예시일보', '모의증권신문', '견본비즈', '가상투데이'];

/** Each follows the company's name. The portal's US news is in Korean too. */
const HEADLINES = [
  ', 신규 생산라인 가동… "하반기 공급 확대"',
  ', 해외 고객사와 장기 공급 협의',
  ', R&D 투자 늘린다… 연구 인력 확충',
  ', 주주환원 정책 재검토 착수',
  ', 원가 부담에 수익성 방어 과제',
  ', 기관 투자자 대상 기업설명회 개최',
  ', 차세대 제품 공개… 내년 양산 목표',
  ', 조직 개편 단행… 신사업 부문 신설',
  ', 환율 변동에 실적 전망 엇갈려',
  ', 동남아 시장 진출 본격화',
  ', 경쟁 심화 속 점유율 지키기 나서',
  ', 지속가능경영 보고서 발간',
  ', 비핵심 자산 매각 검토',
  ', 업황 회복 기대와 재고 부담 교차',
];

export function createNews(seed: number, company: Company, dates: IsoDate[]): NewsItem[] {
  const { code, nameKo } = company.security;
  const dailyProbability = Math.max(0.03, 0.9 / (1 + company.index / 60));
  return dates.flatMap((date) => {
    const random = createRandom(seed, code, 'news', date);
    if (!isListed(company, date) || !random.drawBoolean(dailyProbability)) return [];
    const time = getKoreanTime(date, 9) + random.drawInteger(0, 9 * 60) * 60_000;
    return {
      code,
      headline: nameKo + random.drawItem(HEADLINES),
      source: random.drawItem(PUBLISHERS),
      publishedAt: new Date(time).toISOString(),
      url: `https://news.example.com/${code}/${date}`,
    };
  });
}
