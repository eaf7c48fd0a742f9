import type { Language } from './markets';
import type { PartId } from './parts';

export const PART_NAMES: Record<PartId, Record<Language, string>> = {
  consensus: { en: 'Consensus', ko: '컨센서스' },
  qAccel: { en: 'Quarterly acceleration', ko: '분기 가속' },
  valueGap: { en: 'Valuation gap', ko: '밸류 갭' },
  surprise: { en: 'Earnings surprise', ko: '어닝 서프라이즈' },
  soundness: { en: 'Financial soundness', ko: '재무 건전성' },
  priceAppeal: { en: 'Price attractiveness', ko: '가격 매력' },
};
