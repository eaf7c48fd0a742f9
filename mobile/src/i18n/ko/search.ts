import type { search as english } from '../en/search';

export const search: typeof english = {
  prompt: '종목명, 코드, 초성 검색',
  comparePrompt: '비교할 종목 검색',
  clearText: '검색어 지우기',
  clearRecent: '전체 삭제',
  sections: { recent: '최근 검색', largest: '시가총액 상위' },
  empty: {
    title: '‘{{text}}’ 검색 결과가 없어요',
    message: '한글·영문 종목명, 005930 같은 코드, ㅅㅅㅈㅈ 같은 초성으로 찾아보세요.',
  },
};
