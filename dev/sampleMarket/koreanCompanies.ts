import type { IsoDate } from '@yukgak/domain/dates';
import { INDUSTRY_IDS } from '@yukgak/domain/markets';
import type { Security } from '@yukgak/functions/sources/marketHistory';
import { drawCharacteristics, type Company } from './company';
import { drawBrand, drawCompanyName } from './names';
import { createRandom, drawUnique, getItem, type Random } from './random';
import type { Timeline } from './timeline';

/** The special cases start at this index and repeat, each time with earlier dates. */
const FIRST_SPECIAL_INDEX = 12;
const SPECIAL_CASE_PERIOD = 120;

interface CaseContext {
  companies: Company[];
  random: Random;
  repetition: number;
  /** The date `sessionCount` sessions before the end, in the first repetition. */
  getDate(sessionCount: number): IsoDate;
}

type Overrides = Partial<Omit<Company, 'security'>> & { security?: Partial<Security> };

function createPreferredShare({ companies, repetition }: CaseContext): Overrides {
  const issuerIndex = Math.max(0, repetition - 1) * SPECIAL_CASE_PERIOD + Math.min(repetition, 1);
  const { security, initialMarketCap, initialPrice } = getItem(companies, issuerIndex);
  return {
    initialMarketCap: initialMarketCap / 12,
    initialPrice: initialPrice * 0.7,
    hasCoverage: false,
    security: {
      ...security,
      code: `${security.code.slice(0, 5)}5`,
      name: `${security.name} (1P)`,
      nameKo: `${security.nameKo}우`,
      kind: 'preferredShare',
      commonShareCode: security.code,
    },
  };
}

function createSpac({ random, repetition }: CaseContext): Overrides {
  const { name, nameKo } = drawBrand(random, 'KR');
  return {
    initialMarketCap: 1.2e10,
    initialPrice: 2_050,
    dailyVolatility: 0.002,
    beta: 0,
    hasCoverage: false,
    security: {
      name: `${name} SPAC No. ${repetition + 1}`,
      nameKo: `${nameKo}스팩${repetition + 1}호`,
      market: 'KOSDAQ',
      industryId: null,
      isFinancial: false,
      kind: 'spac',
    },
  };
}

function createReit({ random, repetition }: CaseContext): Overrides {
  const { name, nameKo } = drawBrand(random, 'KR');
  return {
    initialMarketCap: 4e11,
    initialPrice: 4_800,
    hasCoverage: false,
    security: {
      name: `${name} REIT No. ${repetition + 1}`,
      nameKo: `${nameKo}제${repetition + 1}호리츠`,
      market: 'KOSPI',
      industryId: 'construction',
      isFinancial: false,
      kind: 'fund',
    },
  };
}

const SPECIAL_CASES: ((context: CaseContext) => Overrides)[] = [
  () => ({ operatingMargin: -0.08 }),
  () => ({ hasCoverage: false }),
  ({ getDate }) => ({ splitDate: getDate(2), initialPrice: 420_000 }),
  ({ getDate }) => ({ amendmentDate: getDate(1) }),
  () => ({ fiscalYearEndMonth: 3 }),
  () => ({ basis: 'separate' }),
  () => ({ reportingCurrency: 'USD' }),
  ({ repetition }) => ({ security: { code: `${String(126 + repetition).padStart(4, '0')}Z0` } }),
  createPreferredShare,
  createSpac,
  createReit,
  ({ getDate }) => ({ haltStartDate: getDate(3), initialMarketCap: 9e10 }),
  ({ getDate }) => ({ haltStartDate: getDate(30), haltEndDate: getDate(24) }),
  ({ getDate }) => ({ listedDate: getDate(9), hasCoverage: false, initialMarketCap: 3e11 }),
  ({ getDate }) => ({
    initialMarketCap: 3e10,
    hasCoverage: false,
    security: { delistedDate: getDate(1) },
  }),
  () => ({
    initialMarketCap: 4e10,
    operatingMargin: -0.2,
    equityRatio: -0.1,
    hasCoverage: false,
    security: { market: 'KOSDAQ', exchangeFlag: 'administrativeIssue' },
  }),
  () => ({
    initialMarketCap: 5e10,
    hasCoverage: false,
    security: { market: 'KOSDAQ', exchangeFlag: 'investmentCaution' },
  }),
];

function getCoverageProbability(index: number): number {
  if (index < 400) return 0.95;
  return index < 1_300 ? 0.5 : 0.02;
}

function drawCompany(random: Random, index: number, usedKeys: Set<string>): Company {
  // The largest companies take the industries in turn, so that a small market has them all.
  const industryId = INDUSTRY_IDS[index - 1] ?? random.drawItem(INDUSTRY_IDS);
  const isFinancial = industryId === 'finance';
  const names = drawUnique(
    usedKeys,
    () => drawCompanyName(random, 'KR', industryId),
    ({ name }) => name,
  );
  const code = drawUnique(
    usedKeys,
    () => `${String(random.drawInteger(10, 99_999)).padStart(5, '0')}0`,
    String,
  );
  const initialMarketCap = Math.max(2e10, 3.6e14 / (index + 1) ** 1.12);
  return {
    index,
    security: {
      code,
      ...names,
      market: index < 10 || random.drawBoolean(index < 500 ? 0.68 : 0.27) ? 'KOSPI' : 'KOSDAQ',
      industryId,
      isFinancial,
      kind: 'commonShare',
      commonShareCode: null,
      exchangeFlag: null,
      delistedDate: null,
    },
    initialMarketCap,
    initialPrice: (initialMarketCap / 1e3) ** 0.5 * Math.exp(random.drawNormal(-0.2, 0.55)),
    hasCoverage: index < 10 || random.drawBoolean(getCoverageProbability(index)),
    basis: 'consolidated',
    reportingCurrency: 'KRW',
    ...drawCharacteristics(random, index, isFinancial),
  };
}

export function createKoreanCompanies({ seed, sessions }: Timeline, count: number): Company[] {
  const usedKeys = new Set<string>();
  const companies: Company[] = [];
  for (let index = 0; index < count; index++) {
    const random = createRandom(seed, 'KR', index);
    const company = drawCompany(random, index, usedKeys);
    const repetition = Math.floor(index / SPECIAL_CASE_PERIOD);
    const overrides = SPECIAL_CASES[(index % SPECIAL_CASE_PERIOD) - FIRST_SPECIAL_INDEX]?.({
      companies,
      random,
      repetition,
      getDate: (sessionCount) =>
        getItem(sessions, -1 - sessionCount - ((4 * repetition) % 100)).date,
    });
    companies.push({
      ...company,
      ...overrides,
      security: { ...company.security, ...overrides?.security },
    });
  }
  return companies;
}
