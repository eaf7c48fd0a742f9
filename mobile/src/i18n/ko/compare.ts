import type { compare as english } from '../en/compare';

export const compare: typeof english = {
  title: '종목 비교',
  add: '종목 추가',
  remove: '{{name}} 빼기',
  hint: '종목을 하나 더 추가하면 나란히 비교할 수 있어요.',
  parts: '여섯 항목',
  hexagonSummary: '{{names}}의 여섯 항목을 겹쳐 그린 그림. 값은 아래 표에 있어요.',
  imputedNote: '* 데이터 없음, 중립 50점',
  mixedRegions: '한국과 미국 종목은 순위를 따로 매겨서 점수를 서로 비교할 수 없어요.',
  notFound: '없는 종목이에요',
  failed: '불러오지 못했어요',
};
