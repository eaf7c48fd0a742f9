import type { methodology as english } from '../en/methodology';

export const methodology: typeof english = {
  title: '점수 산정 방법',
  headline: '여섯 항목, 하나의 점수',
  introduction:
    '거래일마다 종목별로 0~100점을 매겨요. 공개된 사실을 다른 종목과 비교한 순위이고, 예측이 아니에요.',
  stepsTitle: '점수가 나오기까지',
  steps: {
    pool: {
      title: '순위를 매길 {{poolSize}}종목을 골라요',
      body: '규모가 크거나 애널리스트가 분석하는 회사예요. 고를 때 점수는 보지 않아요. 나머지 종목은 이 {{poolSize}}종목과 비교해 순위 없이 점수만 매겨요.',
    },
    metrics: {
      title: '{{metricCount}}가지 지표를 계산해요',
      body: '지표는 백분위로 바꿔요. 90이면 열 종목 중 아홉보다 낫다는 뜻이에요. 그날까지 공개된 데이터만 써요.',
    },
    parts: {
      title: '여섯 항목으로 묶어요',
      body: '항목도 0~100의 백분위예요. 데이터가 없는 지표나 항목은 0점이 아니라 중립인 {{neutralPart}}점으로 계산해요.',
    },
    total: {
      title: '비중을 곱해 더해요',
      body: '반올림한 합계가 점수이고, 상위 {{cardCount}}종목이 홈에 나와요. 동점이면 재무 건전성이 높은 쪽이 앞서요. 점수는 50점 근처에 몰리니 순위도 함께 보세요.',
    },
  },
  partsTitle: '여섯 항목',
  partsNote: '점수 내 비중',
  partLabel: '{{name}}, 점수의 {{weight}}%',
  partQuestions: {
    consensus: '애널리스트가 추정치를 올리고 있나요?',
    qAccel: '성장이 빨라지고 있나요?',
    valueGap: '같은 업종보다 싼가요?',
    surprise: '지난 분기 실적이 기대를 넘었나요?',
    soundness: '재무가 튼튼한가요?',
    priceAppeal: '주가가 과열되지 않고 안정적인가요?',
  },
  metricWeight: '항목의 {{weight}}%',
  metrics: {
    profitRevision4w: '향후 1년 영업이익 추정치가 4주 동안 얼마나 바뀌었는지 봐요.',
    profitRevision12w: '같은 변화를 12주 기준으로 봐요.',
    targetRevision4w: '평균 목표주가가 4주 동안 얼마나 바뀌었는지 봐요.',
    profitAcceleration: '전년 대비 이익 증가분이 직전 분기보다 커졌는지 회사 규모에 견줘 봐요.',
    revenueAcceleration: '이번 분기 매출 증가율에서 직전 분기 증가율을 빼요.',
    revenueGrowth: '최근 분기 매출을 전년 같은 분기와 비교해요.',
    forwardEarningsYield: '향후 1년 예상 이익 대비 주가예요. 낮을수록 유리하고 적자는 맨 뒤예요.',
    trailingEarningsYield: '최근 4개 분기 이익 대비 주가예요. 낮을수록 유리하고 적자는 맨 뒤예요.',
    bookYield: '순자산 대비 주가예요. 낮을수록 유리해요.',
    profitSurprise: '발표한 이익을 발표 직전 예상치와 비교해요.',
    standardizedSurprise: '전년 대비 이익 변화를 평소 변동 폭과 비교해요.',
    equityRatio: '총자산에서 자기자본이 차지하는 비율이에요.',
    profitability: '최근 4개 분기 순이익을 총자산으로 나눠요. 금융회사는 자기자본으로 나눠요.',
    profitableQuarterRatio: '최근 최대 8개 분기 중 영업흑자를 낸 비율이에요.',
    currentRatio: '1년 안에 갚을 부채 대비 유동자산이에요.',
    targetUpside: '주가가 평균 목표주가보다 얼마나 낮은지 봐요.',
    priceToAverage: '종가를 120거래일 평균과 비교해요.',
    volatility: '60거래일 동안 주가가 하루하루 얼마나 출렁였는지 봐요.',
  },
  lowerIsBetter: '낮을수록 유리해요.',
  comparisonGroups: {
    pool: '선정 종목 전체와 비교',
    industry: '같은 업종과 비교',
    sector: '금융·비금융을 나눠 비교',
  },
  notesTitle: '알아 두세요',
  notes: {
    changes: {
      title: '뉴스가 없어도 점수는 바뀌어요',
      body: '상대 평가라서 다른 종목이 움직이면 점수도 움직여요. 어느 항목이 왜 바뀌었는지는 종목 화면에서 볼 수 있어요.',
    },
    unscored: {
      title: '점수가 없는 종목도 있어요',
      body: '우선주, 스팩, 펀드, 거래가 없었거나 새로 상장한 종목과 데이터가 부족한 회사는 검색은 되지만 점수 대신 그 이유를 보여 드려요.',
    },
    us: {
      title: '미국 점수는 따로 매겨요',
      body: '미국 종목은 실적 추정치 없이 미국 종목끼리만 비교해요. 한국 종목의 점수와 견주지 마세요.',
    },
    history: {
      title: '지난 점수는 그대로 둬요',
      body: '기록은 {{historyStartDate}}부터예요. 정정 보고서는 제출한 날부터 반영하고, 나중에 계산한 날은 차트에 따로 표시해요.',
    },
    limits: {
      title: '비중은 판단으로 정했어요',
      body: '과거 수익률로 검증한 값이 아니에요. 점수가 높다고 주가가 오르는 것은 아니에요.',
    },
  },
  version: '산정 방법 버전 {{version}}',
};
