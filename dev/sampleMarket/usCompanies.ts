import { INDUSTRY_IDS } from '@yukgak/domain/markets';
import { drawCharacteristics, type Company } from './company';
import { drawCompanyName } from './names';
import { createRandom, drawUnique, type Random } from './random';
import type { Timeline } from './timeline';

const CLASS_B_INDEX = 5;
const UNCOVERED_INDEX = 9;

/** The name's initial and three more of its letters. */
function drawTicker(random: Random, name: string): string {
  const letters = [...name.toUpperCase().replace(/[^A-Z]/g, '')];
  const indexes = [1, 2, 3].map(() => random.drawInteger(1, letters.length - 1));
  return [0, ...indexes.sort((left, right) => left - right)]
    .map((index) => letters[index])
    .join('');
}

export function createUsCompanies({ seed }: Timeline, count: number): Company[] {
  const usedKeys = new Set<string>();
  return Array.from({ length: count }, (_, index): Company => {
    const random = createRandom(seed, 'US', index);
    const industryId = INDUSTRY_IDS[index] ?? random.drawItem(INDUSTRY_IDS);
    const isFinancial = industryId === 'finance';
    const names = drawUnique(
      usedKeys,
      () => drawCompanyName(random, 'US', industryId),
      ({ name }) => name,
    );
    const ticker = drawUnique(usedKeys, () => drawTicker(random, names.name), String);
    return {
      index,
      security: {
        code: index === CLASS_B_INDEX ? `${ticker.slice(0, 3)}.B` : ticker,
        ...names,
        market: 'US',
        industryId,
        isFinancial,
        kind: 'commonShare',
        commonShareCode: null,
        exchangeFlag: null,
        delistedDate: null,
      },
      initialMarketCap: 3.4e12 / (index + 1) ** 0.85,
      initialPrice: Math.exp(random.drawNormal(5, 0.6)),
      hasCoverage: index !== UNCOVERED_INDEX,
      basis: 'consolidated',
      reportingCurrency: 'USD',
      ...drawCharacteristics(random, index, isFinancial),
      fiscalYearEndMonth: random.drawItem([12, 12, 12, 12, 9, 6, 1]),
    };
  });
}
