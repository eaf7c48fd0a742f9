import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  display: '화면',
  textSize: { label: '글자 크기', S: '작은 글자', M: '보통 글자', L: '큰 글자' },
  colorMode: {
    label: '등락 색상',
    kr: '한국식',
    west: '서양식',
    up: { kr: '상승 빨강', west: '상승 초록' },
    down: { kr: '하락 파랑', west: '하락 빨강' },
  },
  appearance: { label: '화면 모드', system: '시스템', light: '라이트', dark: '다크' },
  language: { label: '언어', system: '시스템', ko: '한국어', en: 'English' },
  about: '앱 정보',
  version: '버전',
  dataSources: {
    title: '데이터 출처',
    introduction: '육각은 공개된 데이터만 사용해요. 주가는 실시간이 아닌 종가예요.',
    korea: {
      exchange: { name: '한국거래소 통계정보', use: '상장 종목, 종가, 시가총액, 코스피 지수' },
      filings: { name: '금융감독원 전자공시시스템(DART)', use: '재무제표와 공시' },
      portal: {
        name: '네이버 증권·에프앤가이드',
        use: '애널리스트 추정치, 업종, 투자자별 매매, 뉴스 제목',
      },
      centralBank: { name: '한국은행 경제통계시스템(ECOS)', use: '금리, 환율, 뉴스심리지수' },
    },
    us: {
      filings: { name: '미국 증권거래위원회(EDGAR)', use: '재무제표와 공시' },
      portal: { name: '네이버 증권', use: '종가, 목표주가, 인기 순위, 뉴스 제목' },
    },
    scheduleTitle: '업데이트 시간',
    schedule:
      '한국 점수는 다음 거래일 아침 장이 열리기 전에, 미국 점수는 미국 장이 끝난 뒤에 나와요. 공시는 매시간 모아요. 출처의 데이터가 늦거나 정정될 수 있으니 중요한 숫자는 공시 원문에서 확인해 주세요.',
  },
  disclaimer: {
    title: '투자 유의사항',
    sections: {
      reference: {
        title: '참고용 정보예요',
        body: '육각의 모든 정보는 참고용이에요. 투자 자문이 아니며, 어떤 종목의 매수나 매도도 권유하지 않아요.',
      },
      returns: {
        title: '수익을 보장하지 않아요',
        body: '점수는 공개된 사실을 다른 종목과 비교한 순위일 뿐 예측이 아니에요. 점수가 높은 종목도 하락할 수 있고, 원금 손실이 생길 수 있어요.',
      },
      accuracy: {
        title: '데이터가 늦거나 틀릴 수 있어요',
        body: '외부 출처의 데이터를 자동으로 처리해요. 지연되거나 빠지거나 나중에 정정될 수 있어요.',
      },
      responsibility: {
        title: '판단은 본인의 몫이에요',
        body: '모든 투자 판단과 그 결과에 대한 책임은 이용자 본인에게 있어요.',
      },
    },
  },
  licenses: {
    title: '오픈소스 라이선스',
    introduction: '육각은 아래 라이브러리와 글꼴로 만들었어요.',
  },
};
