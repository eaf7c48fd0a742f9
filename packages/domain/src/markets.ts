export const REGIONS = ['KR', 'US'] as const;
export type Region = (typeof REGIONS)[number];

export type Market = 'KOSPI' | 'KOSDAQ' | 'US';
export type UsGroup = 'popular' | 'quality';
export type Language = 'en' | 'ko';

export function getRegion(market: Market): Region {
  return market === 'US' ? 'US' : 'KR';
}

export const INDUSTRY_IDS = [
  'semiconductors',
  'itHardware',
  'software',
  'media',
  'pharma',
  'healthcare',
  'automobiles',
  'electrical',
  'industrials',
  'materials',
  'energy',
  'construction',
  'finance',
  'consumer',
  'services',
] as const;
export type IndustryId = (typeof INDUSTRY_IDS)[number];

export const INDUSTRY_NAMES: Record<IndustryId, Record<Language, string>> = {
  semiconductors: { en: 'Semiconductors', ko: '반도체' },
  itHardware: { en: 'IT hardware', ko: 'IT 하드웨어' },
  software: { en: 'Software', ko: '소프트웨어' },
  media: { en: 'Media, telecom', ko: '미디어·통신' },
  pharma: { en: 'Pharma, biotech', ko: '제약·바이오' },
  healthcare: { en: 'Medical care', ko: '의료기기' },
  automobiles: { en: 'Automobiles', ko: '자동차' },
  electrical: { en: 'Batteries, electrical', ko: '2차전지·전기' },
  industrials: { en: 'Machinery', ko: '기계·조선' },
  materials: { en: 'Materials', ko: '화학·소재' },
  energy: { en: 'Energy', ko: '에너지' },
  construction: { en: 'Construction', ko: '건설·부동산' },
  finance: { en: 'Finance', ko: '금융·지주' },
  consumer: { en: 'Consumer', ko: '소비재' },
  services: { en: 'Retail, transport', ko: '유통·운송' },
};

/** The region that hosts the Cloud Functions; the app addresses callables there. */
export const FUNCTIONS_REGION = 'asia-northeast3';
