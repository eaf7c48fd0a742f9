import type { IndustryId } from '@yukgak/domain/markets';
import type { Security } from '@yukgak/functions/sources/marketHistory';

export interface IndustryCodes {
  groupNumber: number;
  groupName: string;
  sicCode: number;
}

/** One of the portal's groups and one SIC code for each industry. */
const CODES_BY_INDUSTRY: Record<IndustryId, IndustryCodes> = {
  semiconductors: { groupNumber: 278, groupName: '반도체와반도체장비', sicCode: 3674 },
  itHardware: { groupNumber: 282, groupName: '전자장비와기기', sicCode: 3571 },
  software: { groupNumber: 287, groupName: '소프트웨어', sicCode: 7372 },
  media: { groupNumber: 285, groupName: '방송과엔터테인먼트', sicCode: 4841 },
  pharma: { groupNumber: 261, groupName: '제약', sicCode: 2834 },
  healthcare: { groupNumber: 281, groupName: '건강관리장비와용품', sicCode: 3841 },
  automobiles: { groupNumber: 273, groupName: '자동차', sicCode: 3711 },
  electrical: { groupNumber: 283, groupName: '전기제품', sicCode: 3690 },
  industrials: { groupNumber: 299, groupName: '기계', sicCode: 3531 },
  materials: { groupNumber: 272, groupName: '화학', sicCode: 2821 },
  energy: { groupNumber: 313, groupName: '석유와가스', sicCode: 2911 },
  construction: { groupNumber: 279, groupName: '건설', sicCode: 1531 },
  finance: { groupNumber: 301, groupName: '은행', sicCode: 6021 },
  consumer: { groupNumber: 268, groupName: '식품', sicCode: 2080 },
  services: { groupNumber: 264, groupName: '백화점과일반상점', sicCode: 5331 },
};

const CONGLOMERATE_CODES = { groupNumber: 276, groupName: '복합기업', sicCode: 6719 };

export function getIndustryCodes({ industryId, isFinancial }: Security): IndustryCodes | null {
  if (industryId === 'finance' && !isFinancial) return CONGLOMERATE_CODES;
  return industryId && CODES_BY_INDUSTRY[industryId];
}
