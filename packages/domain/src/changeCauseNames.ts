import type { ChangeCause } from './documents/scores';
import type { Language } from './markets';

export const CHANGE_CAUSE_NAMES: Record<ChangeCause, Record<Language, string>> = {
  peerChange: { en: 'Other stocks moved', ko: '다른 종목의 변화' },
  poolChange: { en: 'The ranked stocks changed', ko: '선정 종목 교체' },
  newReport: { en: 'A new report was filed', ko: '새 보고서 반영' },
  earningsAnnouncement: { en: 'Earnings were announced', ko: '실적 발표 반영' },
  estimateChange: { en: 'Analysts changed estimates', ko: '애널리스트 추정치 변경' },
  priceChange: { en: 'The price moved', ko: '주가 변동' },
  windowShift: { en: 'Older data dropped out', ko: '오래된 데이터 제외' },
};
