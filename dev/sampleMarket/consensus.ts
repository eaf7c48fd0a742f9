import type { IsoDate } from '@yukgak/domain/dates';
import type {
  DailyPrice,
  DatedValue,
  EarningsAnnouncement,
  EstimateSnapshot,
  FiscalYearEstimate,
} from '@yukgak/functions/sources/marketHistory';
import { sum } from 'd3-array';
import { getSplitMultiple, SPLIT_RATIO, type Company } from './company';
import { NET_INCOME_RATIO, type Quarter } from './quarters';
import { createRandom } from './random';
import { roundEstimate, roundToDecimals, roundToMultiple } from './rounding';
import type { Timeline } from './timeline';

const DAILY_REVISION_PROBABILITY = 0.14;

interface FiscalYear {
  fiscalYearEnd: IsoDate;
  filedDate: IsoDate;
  revenue: number;
  operatingProfit: number;
}

function listFiscalYears(quarters: Quarter[]): FiscalYear[] {
  return quarters.flatMap(({ fiscalQuarter, periodEnd, filedDate }, index) => {
    if (fiscalQuarter !== 4) return [];
    const yearQuarters = quarters.slice(index - 3, index + 1);
    return {
      fiscalYearEnd: periodEnd,
      filedDate,
      revenue: sum(yearQuarters, ({ revenue }) => revenue),
      operatingProfit: sum(yearQuarters, ({ operatingProfit }) => operatingProfit),
    };
  });
}

function estimateFiscalYear(company: Company, year: FiscalYear, bias: number): FiscalYearEstimate {
  const scale = Math.max(Math.abs(year.operatingProfit), 0.04 * year.revenue);
  const profit = year.operatingProfit + bias * scale;
  // Analysts estimate only net income for some financial companies.
  const hasOperatingProfit = !company.security.isFinancial || company.index % 2 === 0;
  return {
    fiscalYearEnd: year.fiscalYearEnd,
    operatingProfit: hasOperatingProfit ? roundEstimate(profit) : null,
    netIncome: roundEstimate(profit * NET_INCOME_RATIO),
  };
}

/** Revisions come in runs, and follow each earnings surprise. Targets trail the price. */
export function createConsensus(
  { seed, region }: Timeline,
  company: Company,
  quarters: Quarter[],
  prices: DailyPrice[],
): { estimates: EstimateSnapshot[]; targetPrices: DatedValue[] } {
  const estimates: EstimateSnapshot[] = [];
  const targetPrices: DatedValue[] = [];
  if (!company.hasCoverage) return { estimates, targetPrices };

  const random = createRandom(seed, company.security.code, 'consensus');
  const years = listFiscalYears(quarters);
  const surprises = new Map(quarters.map((quarter) => [quarter.announcedDate, quarter.surprise]));
  const targetPremium =
    region === 'KR' ? random.drawUniform(1.12, 1.5) : random.drawUniform(1, 1.3);
  let unsplitTarget = company.initialPrice * targetPremium;
  let bias = 0;
  let momentum = 0;

  for (const { date, close } of prices) {
    const splitMultiple = getSplitMultiple(company, date);
    const surprise = surprises.get(date);
    if (surprise !== undefined || random.drawBoolean(DAILY_REVISION_PROBABILITY)) {
      momentum = 0.6 * momentum + random.drawNormal(0, 0.012) + 0.25 * (surprise ?? 0);
      bias = 0.98 * bias + momentum;
      const fairTarget = close * splitMultiple * targetPremium;
      unsplitTarget += 0.15 * (fairTarget - unsplitTarget) + 0.5 * momentum * unsplitTarget;
    }
    targetPrices.push({
      date,
      value:
        region === 'KR'
          ? roundToMultiple(unsplitTarget, SPLIT_RATIO) / splitMultiple
          : roundToDecimals(unsplitTarget, 2),
    });
    if (region === 'US') continue;
    const firstIndex = years.findIndex(({ filedDate }) => filedDate > date);
    estimates.push({
      date,
      fiscalYears: years
        .slice(firstIndex, firstIndex + 2)
        .map((year) => estimateFiscalYear(company, year, bias)),
    });
  }
  return { estimates, targetPrices };
}

export function createAnnouncements(
  { region, endDate }: Timeline,
  company: Company,
  quarters: Quarter[],
): EarningsAnnouncement[] {
  if (region === 'US' || !company.hasCoverage) return [];
  return quarters
    .filter(({ announcedDate }) => announcedDate <= endDate)
    .map(({ periodEnd, announcedDate, operatingProfit, surprise }) => ({
      periodEnd,
      announcedDate,
      actual: roundEstimate(operatingProfit),
      estimate: roundEstimate(operatingProfit - surprise * Math.abs(operatingProfit)),
    }));
}
