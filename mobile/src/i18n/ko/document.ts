import type { document as english } from '../en/document';

export const document: typeof english = {
  openExternally: '브라우저에서 열기',
  openFailed: '브라우저를 열지 못했어요.',
  previousPage: '이전 페이지',
  loading: '문서를 불러오는 중',
  errorTitle: '문서를 불러오지 못했어요',
  unsupportedLink: {
    title: '열 수 없는 링크예요',
    message: '육각에서는 웹 페이지만 열 수 있어요.',
  },
};
