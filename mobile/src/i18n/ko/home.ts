import type { home as english } from '../en/home';

export const home: typeof english = {
  scoreDate: '{{date}} 종가 기준',
  stale: '{{date}} 기준 점수예요. 최신 정보와 다를 수 있어요.',
  loadFailed: '오늘의 점수를 불러오지 못했어요',
  topStocks: '오늘의 상위 {{count}}',
  rankedCount: '{{poolSize}}종목 중',
  us: {
    title: '미국 종목',
    groupLabel: '그룹',
    all: '전체',
    captions: {
      all: '실적 추정치 없이 따로 매겨서 한국 점수와 비교할 수 없어요.',
      popular: '투자자들이 가장 많이 찾는 미국 종목이에요.',
      quality: '그 밖의 미국 대형주 중 재무 건전성과 성장성으로 고른 종목이에요.',
    },
  },
  movers: {
    title: '점수 급변',
    period: '{{region}} · {{previousDate}} 대비 {{date}} 점수 변화가 큰 순서예요',
    locked: 'PRO로 {{count}}개까지 보기',
    loadFailed: '전체 목록을 불러오지 못했어요',
    emptyTitle: '크게 바뀐 점수가 없어요',
    emptyMessage: '다음 거래일이 끝나면 점수 변화를 볼 수 있어요.',
  },
};
