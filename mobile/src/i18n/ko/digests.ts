import type { digests as english } from '../en/digests';

export const digests: typeof english = {
  title: '주간 요약',
  reportTitle: '주간 리포트',
  locked: '관심 종목의 한 주 점수 변화와 그 배경이 된 공시·추정치, 시장 흐름을 매주 정리해 드려요.',
  errorTitle: '주간 요약을 불러오지 못했어요',
  reportErrorTitle: '리포트를 불러오지 못했어요',
  counts: '상승 {{upCount}} · 하락 {{downCount}} · 보합 {{flatCount}}',
  week: '{{startDate}} – {{endDate}}',
  stockCount: '종목 수',
  weekChange: '주간 변화',
  marketOnly: '한 주의 시장',
  open: '{{week}} 리포트',
  empty: {
    title: '첫 주간 요약을 준비하고 있어요',
    message: '한 주의 마지막 거래일이 지나면 관심 종목을 모두 정리해 드려요.',
  },
  missing: { title: '이 주의 리포트가 없어요', action: '주간 요약 전체 보기' },
};
