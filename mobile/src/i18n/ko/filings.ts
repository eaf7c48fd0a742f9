import type { filings as english } from '../en/filings';

export const filings: typeof english = {
  title: '공시',
  allTypes: '전체',
  amendedType: '{{typeName}} · 정정',
  scopes: {
    label: '대상 종목',
    pool: { KR: '선정 {{poolSize}}', US: '대형주 {{poolSize}}' },
    watchlist: '관심',
    all: '전체 종목',
  },
  clearStock: '{{name}}, 종목 필터 해제',
  locked: '{{dayCount}}일 이전 공시',
  empty: {
    recent: '최근 {{dayCount}}일 동안 공시가 없어요.',
    ever: '아직 공시가 없어요.',
    showAllTypes: '모든 유형 보기',
    showAllStocks: '전체 종목 보기',
  },
  watchlist: {
    guestTitle: '로그인하고 내 종목을 담아 보세요',
    message: '관심 종목의 공시를 여기에 모아 드려요.',
  },
  errorTitle: '공시를 불러오지 못했어요',
  nextPageFailed: '공시를 더 불러오지 못했어요',
};
