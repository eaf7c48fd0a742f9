import type { revisions as english } from '../en/revisions';

export const revisions: typeof english = {
  title: '컨센서스 변화',
  comparison: '4주 전 대비',
  explanation: '연간 영업이익 추정치를 4주 전과 비교해요. 수준이 아닌 방향을 보여 드려요.',
  directions: { up: '상향', flat: '유지', down: '하향' },
  countsSummary: '상향 {{up}}개, 유지 {{flat}}개, 하향 {{down}}개',
  lists: { up: '상향 상위', down: '하향 상위' },
  empty: {
    up: '추정치가 오른 선정 종목이 없어요.',
    down: '추정치가 내린 선정 종목이 없어요.',
  },
  errorTitle: '컨센서스 변화를 불러오지 못했어요',
  estimateChange: '4주 전 {{earlier}}, 지금 {{later}}',
  locked: 'PRO로 {{listLength}}개까지 보기',
};
