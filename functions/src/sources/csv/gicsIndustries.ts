import type { IndustryId } from '@yukgak/domain/markets';
import type { IndustryClassification } from '../listing/industryGroups';

const INDUSTRY_BY_SECTOR = new Map<string, IndustryId>([
  ['Information Technology', 'itHardware'],
  ['Communication Services', 'media'],
  ['Health Care', 'healthcare'],
  ['Industrials', 'industrials'],
  ['Materials', 'materials'],
  ['Energy', 'energy'],
  ['Utilities', 'energy'],
  ['Real Estate', 'construction'],
  ['Financials', 'finance'],
  ['Consumer Discretionary', 'consumer'],
  ['Consumer Staples', 'consumer'],
]);

/** Sub-industries that belong elsewhere than their sector does. The first match wins. */
const INDUSTRY_BY_SUB_INDUSTRY: [RegExp, IndustryId][] = [
  [/REITs|^Real Estate|^Construction (&|Materials)|Building|Homebuilding/, 'construction'],
  [/Semiconductor/, 'semiconductors'],
  [/Software|^IT Consulting|^Internet Services|^Interactive Media|^Data Processing/, 'software'],
  [/Pharmaceuticals|Biotechnology|^Life Sciences/, 'pharma'],
  [/^Automobile|^Automotive Parts/, 'automobiles'],
  [/Electrical/, 'electrical'],
  [/^Consumer Electronics/, 'itHardware'],
  [
    /Retail$|^(Food |Trading Companies & )?Distributors|Airlines|Logistics|(Rail|Ground) Transportation|^Hotels|Restaurants|Casinos|(Support|Employment|Consulting|Facilities|Consumer) Services/,
    'services',
  ],
];

/** Fee businesses in the financial sector, whose revenue and balance sheets are ordinary. */
const NON_FINANCIAL_SUB_INDUSTRY = /Payment Processing|Exchanges & Data|Insurance Brokers/;

export function classifyGicsIndustry(sector: string, subIndustry: string): IndustryClassification {
  const [, subIndustryId] =
    INDUSTRY_BY_SUB_INDUSTRY.find(([pattern]) => pattern.test(subIndustry)) ?? [];
  return {
    industryId: subIndustryId ?? INDUSTRY_BY_SECTOR.get(sector) ?? null,
    isFinancial: sector === 'Financials' && !NON_FINANCIAL_SUB_INDUSTRY.test(subIndustry),
  };
}
