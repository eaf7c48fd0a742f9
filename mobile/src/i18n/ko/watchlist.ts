import type { watchlist as english } from '../en/watchlist';

export const watchlist: typeof english = {
  title: '관심 종목',
  add: '관심 종목에 추가',
  remove: '관심 종목에서 삭제',
  removeStock: '{{name}} 관심 종목에서 삭제',
  added: '관심 종목에 담았어요',
  addFailed: '관심 종목에 담지 못했어요. 다시 시도해 주세요.',
  removed: '관심 종목에서 삭제했어요',
  removeFailed: '삭제하지 못해서 관심 종목에 그대로 있어요.',
  offline: '오프라인에서는 관심 종목을 바꿀 수 없어요.',
  errorTitle: '관심 종목을 불러오지 못했어요',
  guest: {
    title: '내 종목의 점수를 지켜보세요',
    message: '로그인하고 종목을 담으면 그날부터 점수가 얼마나 바뀌었는지 보여 드려요.',
  },
  empty: {
    title: '별을 눌러 관심 종목을 담아 보세요.',
    message: '담은 날부터 점수가 얼마나 바뀌었는지 보여 드려요.',
    hiddenMessage:
      '예전에 담은 종목은 숨겨졌을 뿐 그대로 있어요. 다시 담거나 PRO로 되살릴 수 있어요.',
  },
  summary: { count: '담은 종목', averageTotal: '평균 점수', averageChange: '담은 뒤 변화' },
  sort: { label: '정렬', addedAt: '최근순', total: '점수순', change: '변화순' },
  edit: '편집',
  done: '완료',
  dayChange: '전일 대비',
  addedAt: '담을 때 {{total}}점',
  addedUnscored: '담을 때 점수 없음',
  daysLeft_one: '{{count}}일 남음',
  daysLeft_other: '{{count}}일 남음',
  hidden_one: '{{dayCount}}일이 지나 숨겨진 {{count}}종목',
  hidden_other: '{{dayCount}}일이 지나 숨겨진 {{count}}종목',
  digests: '주간 요약과 리포트',
  timeline: {
    title: '점수 변화 타임라인',
    errorTitle: '타임라인을 불러오지 못했어요',
    locked: '관심 종목의 점수가 날마다 얼마나, 왜 바뀌었는지 볼 수 있어요.',
    empty: {
      title: '아직 점수 변화가 없어요',
      message: '관심 종목의 점수가 바뀌면 그 이유와 함께 여기에 보여 드려요.',
    },
    end: '최근 {{count}}일의 변화를 모두 봤어요.',
  },
};
