import type { paywall as english } from '../en/paywall';

export const paywall: typeof english = {
  title: 'PRO로 더 깊게 보세요',
  activeTitle: 'PRO를 이용하고 있어요',
  free: '무료',
  gateTitle: 'PRO에서 볼 수 있어요',
  comparison: '{{label}}. 무료: {{free}}. PRO: {{pro}}.',
  limits: {
    historyDayCount: '점수·주가 이력',
    revisionCount: '컨센서스 상향·하향',
    moverCount: '점수 급변 종목',
    minimumRangeWidth: '최소 점수 구간',
    filingDayCount: '공시',
    watchDayCount: '관심 종목 보관',
    hasScoreTracking: '타임라인·주간 리포트',
    hasStockFlow: '종목별 수급',
  },
  values: {
    days: '{{value}}일',
    count: '{{value}}개',
    points: '{{value}}점',
    all: '전체',
    noLimit: '무제한',
    included: '포함',
    excluded: '미포함',
  },
  plans: { label: '요금제', monthly: '월간', yearly: '연간' },
  renewal: {
    monthly: '스토어에서 해지하기 전까지 매월 {{price}}에 자동 갱신돼요.',
    yearly: '스토어에서 해지하기 전까지 매년 {{price}}에 자동 갱신돼요.',
  },
  plansErrorTitle: '요금제를 불러오지 못했어요',
  subscribe: '구독하기',
  restore: '구매 복원',
  offline: '오프라인에서는 구독하거나 복원할 수 없어요.',
  results: {
    purchased: 'PRO를 시작했어요',
    restored: '이 계정에서 PRO를 쓸 수 있어요',
    nothingToRestore: '복원할 구독이 없어요.',
    cancelled: '구매를 취소했어요. 결제되지 않았어요.',
    failed: '처리하지 못했어요. 이미 결제됐다면 구매 복원을 눌러 주세요.',
    receiptInUse: '다른 육각 계정에 연결된 구독이에요. 그 계정으로 로그인해 주세요.',
    unavailable: '구독은 아직 판매하지 않아요.',
  },
  subscription: {
    manage: '구독 관리',
    freePlan: '무료 이용 중',
    activeUntil: '{{date}}까지 PRO',
    endedOn: '{{date}}에 PRO 종료',
    afterExpiry: 'PRO가 끝나면 무료 한도로 돌아가고, 데이터는 지워지지 않아요.',
    openStore: '스토어에서 변경·해지',
  },
  legal: {
    terms: {
      title: '이용약관',
      sections: {
        service: {
          heading: '서비스의 성격',
          body: '육각은 공개된 데이터로 종목 점수를 계산하는 참고용 서비스입니다. 매수·매도를 권유하거나 수익을 보장하지 않습니다. 데이터는 늦거나 틀릴 수 있으며 투자 판단과 책임은 이용자 본인에게 있습니다.',
        },
        payment: {
          heading: '결제와 갱신',
          body: '구매를 확인하면 스토어 계정으로 결제됩니다. 이용 기간이 끝나기 24시간 전까지 해지하지 않으면 같은 기간과 금액으로 갱신됩니다.',
        },
        cancellation: {
          heading: '해지와 환불',
          body: '스토어의 구독 설정에서 언제든 해지할 수 있고, 결제한 기간이 끝날 때까지 PRO를 이용할 수 있습니다. 환불은 스토어 정책을 따릅니다. 앱이나 계정을 삭제해도 구독은 해지되지 않습니다.',
        },
        expiry: {
          heading: '계정과 구독 종료',
          body: '구독 하나는 육각 계정 하나에서만 쓸 수 있습니다. 구독이 끝나면 무료 한도가 적용되며, 관심 종목과 주간 요약은 다시 구독할 때를 위해 보관됩니다.',
        },
      },
    },
    privacy: {
      title: '개인정보 처리방침',
      sections: {
        collection: {
          heading: '보관하는 정보',
          body: '둘러보는 데에는 계정이 필요 없습니다. 가입하면 이메일, 관심 종목, 알림 설정과 언어, 받은 알림, 주간 요약, 구독 기록과 알림에 필요한 푸시 토큰을 보관합니다. 카드 정보는 받지 않습니다.',
        },
        purpose: {
          heading: '이용 목적',
          body: '로그인, 알림과 주간 요약 발송, PRO 제공에만 씁니다. 광고나 추적 도구를 쓰지 않고 정보를 판매하지 않습니다.',
        },
        storage: {
          heading: '보관 장소',
          body: 'Google Firebase에 저장과 처리를 위탁합니다. 화면 설정, 저장한 조건, 최근 검색은 기기에만 남습니다.',
        },
        deletion: {
          heading: '삭제',
          body: '설정 › 계정 삭제를 누르면 계정과 데이터가 즉시 삭제됩니다. 삭제된 계정에 다시 기록되지 않도록 무작위 ID만 남깁니다.',
        },
      },
    },
  },
};
