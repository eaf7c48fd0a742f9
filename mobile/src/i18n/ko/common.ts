import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: '육각',
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  retry: '다시 시도',
  undo: '되돌리기',
  loading: '불러오는 중',
  seeAll: '전체 보기',
  seePro: 'PRO 보기',
  search: '검색',
  findStock: '종목 찾기',
  settings: '설정',
  noData: '데이터가 없어요.',
  needsPro: '{{label}}, PRO 전용',
  disclaimer: '참고용 정보이며 매수·매도 권유가 아닙니다.',
  disclaimerFull:
    '모든 정보는 참고용이며 매수·매도를 권유하거나 수익을 보장하지 않습니다. 투자 판단과 그 책임은 이용자 본인에게 있습니다.',
  tabs: { Home: '홈', Discover: '발굴', Market: '시장', Watchlist: '관심' },
  regions: { label: '국가', KR: '한국', US: '미국' },
  change: { up: '{{value}} 상승', down: '{{value}} 하락', flat: '변동 없음' },
  error: {
    title: '불러오지 못했어요',
    message: '인터넷 연결을 확인하고 다시 시도해 주세요.',
    unsupportedSchema: '최신 점수를 보려면 앱을 업데이트해 주세요.',
  },
  offline: {
    title: '오프라인 상태예요',
    message: '인터넷에 연결되면 바로 불러올게요.',
    lastUpdated: '마지막 업데이트 {{date}}',
    refreshFailed: '새로 고치지 못했어요',
  },
  crash: {
    title: '문제가 생겼어요',
    message: '다시 시작해 주세요. 설정과 관심 종목은 그대로 있어요.',
    restart: '다시 시작',
  },
};
