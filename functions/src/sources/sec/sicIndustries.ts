import type { IndustryId } from '@yukgak/domain/markets';
import type { IndustryClassification } from '../listing/industryGroups';

/** Inclusive ranges of SIC codes. The first match wins, so exceptions precede their division. */
const SIC_RANGES: [firstCode: number, lastCode: number, industryId: IndustryId][] = [
  [2833, 2836, 'pharma'],
  [2840, 2844, 'consumer'], // Soap and cosmetics
  [3021, 3021, 'consumer'], // Footwear
  [3559, 3559, 'semiconductors'], // Special machinery: the large filers make wafer equipment
  [3570, 3579, 'itHardware'],
  [3630, 3639, 'consumer'], // Household appliances
  [3674, 3674, 'semiconductors'],
  [3650, 3679, 'itHardware'],
  [3710, 3716, 'automobiles'],
  [3750, 3751, 'automobiles'],
  [3812, 3812, 'industrials'], // Defence electronics
  [3826, 3826, 'healthcare'], // Laboratory instruments
  [3840, 3851, 'healthcare'],
  [4950, 4959, 'services'], // Waste management
  [5047, 5047, 'healthcare'], // Medical wholesale
  [5122, 5122, 'healthcare'], // Drug wholesale
  [6324, 6324, 'healthcare'], // Health plans, whose statements read like an operating company's
  [6792, 6792, 'energy'], // Oil royalties
  [6798, 6798, 'construction'], // REITs
  [7310, 7319, 'media'], // Advertising
  [7370, 7379, 'software'],
  [8731, 8731, 'pharma'], // Contract research

  [100, 999, 'consumer'],
  [1000, 1199, 'materials'],
  [1200, 1399, 'energy'],
  [1400, 1499, 'materials'],
  [1500, 1799, 'construction'],
  [2000, 2399, 'consumer'],
  [2400, 2499, 'materials'],
  [2500, 2599, 'consumer'],
  [2600, 2699, 'materials'],
  [2700, 2799, 'media'],
  [2800, 2899, 'materials'],
  [2900, 2999, 'energy'],
  [3000, 3099, 'materials'],
  [3100, 3199, 'consumer'],
  [3200, 3399, 'materials'],
  [3400, 3599, 'industrials'],
  [3600, 3699, 'electrical'],
  [3700, 3799, 'industrials'],
  [3800, 3899, 'itHardware'],
  [3900, 3999, 'consumer'],
  [4000, 4599, 'services'],
  [4600, 4699, 'energy'],
  [4700, 4799, 'services'],
  [4800, 4899, 'media'],
  [4900, 4999, 'energy'],
  [5000, 5999, 'services'],
  [6000, 6499, 'finance'],
  [6500, 6599, 'construction'],
  [6700, 6799, 'finance'],
  [7000, 7799, 'services'],
  [7800, 7899, 'media'],
  [7900, 7999, 'services'],
  [8000, 8099, 'healthcare'],
  [8100, 8999, 'services'],
];

export function classifySicCode(sicCode: number | null): IndustryClassification {
  const range = SIC_RANGES.find(
    ([firstCode, lastCode]) => sicCode !== null && sicCode >= firstCode && sicCode <= lastCode,
  );
  const industryId = range?.[2] ?? null;
  return { industryId, isFinancial: industryId === 'finance' };
}
